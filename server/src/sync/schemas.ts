import {z} from '@hono/zod-openapi';
import {timestampSchema} from '../http/fieldSchemas.js';
import {profileSchema} from '../profile/schemas.js';
import {deletionSchema, recordListsSchema} from '../records/schemas.js';

export const syncQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,18}$/, 'Expected 0 or the cursor of a previous page')
    .default('0')
    .describe('0 for everything, or the cursor of the previous page'),
});

export const syncPageSchema = z
  .object({
    profile: z
      .union([profileSchema, z.null()])
      .describe('Null when unchanged since `since`'),
    ...recordListsSchema.shape,
    deletions: z.array(deletionSchema),
    cursor: z.string().describe('Opaque; the `since` of the next request'),
    hasMore: z.boolean(),
    remainingCount: z
      .int()
      .optional()
      .describe('Records and deletions after this page; only when hasMore'),
    epoch: z.string().describe('Opaque; changes when a backup is restored'),
  })
  .openapi('SyncPage');

export const accountExportSchema = z
  .object({
    exportedAt: timestampSchema,
    profile: profileSchema,
    ...recordListsSchema.shape,
  })
  .openapi('AccountExport');

export type SyncPage = z.infer<typeof syncPageSchema>;
export type AccountExport = z.infer<typeof accountExportSchema>;
