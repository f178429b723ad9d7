import {z} from '@hono/zod-openapi';
import {
  createDecimalSchema,
  idSchema,
  timestampSchema,
} from '../http/fieldSchemas.js';
import {FIELD_LIMITS} from '../records/fieldLimits.js';

export const LOCALES = ['en', 'fr', 'it', 'de', 'es'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;

/** Returns the primary subtag: `fr` for `fr-CH` or `fr_CH`. */
export function getLanguage(languageTag: string): string {
  return languageTag.toLowerCase().replace(/[-_].*/, '');
}

const month = z.int().min(FIELD_LIMITS.month.min).max(FIELD_LIMITS.month.max);
const weightUnit = z.enum(WEIGHT_UNITS);

export const profileInputSchema = z
  .object({
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .describe('ISO 4217 code'),
    locale: z.preprocess(
      value => (typeof value === 'string' ? getLanguage(value) : value),
      z.enum(LOCALES),
    ),
    seasonStartMonth: month,
    seasonEndMonth: month,
    annualBudget: createDecimalSchema(FIELD_LIMITS.annualBudget, 2).nullable(),
    onboardingDone: z.boolean(),
    weightUnit: weightUnit.default('kg'),
    updatedAt: timestampSchema,
  })
  .openapi('ProfileInput');

export const profileSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    ...profileInputSchema.shape,
    weightUnit,
    createdAt: timestampSchema,
  })
  .openapi('Profile');

export type Locale = (typeof LOCALES)[number];
export type Profile = z.infer<typeof profileSchema>;
export type ProfileInput = z.infer<typeof profileInputSchema>;
