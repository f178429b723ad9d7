import {createRoute, z} from '@hono/zod-openapi';
import {idSchema, timestampSchema} from '../http/fieldSchemas.js';
import {
  BEARER_SECURITY,
  BODY_ERRORS,
  describeBody,
  describeErrors,
  describeResponse,
} from '../http/routeParts.js';
import {
  deletionSchema,
  ENTITY_NAMES,
  inputSchemas,
  recordSchemas,
} from './schemas.js';

const params = z.object({id: idSchema});

const deleteQuery = z.object({
  // In a query string, the unescaped + of a UTC offset is decoded as a space.
  updatedAt: z
    .string()
    .overwrite(value => value.replace(/ (?=\d\d:\d\d$)/, '+'))
    .pipe(timestampSchema)
    .openapi({format: 'date-time'}),
});

export const recordRoutes = ENTITY_NAMES.map(entity => {
  const path = `/${entity.toLowerCase()}/{id}`;
  const winningVersion = describeResponse(
    z.union([recordSchemas[entity], deletionSchema]),
    'The version that won: the record or its tombstone',
  );
  return {
    entity,
    putRoute: createRoute({
      method: 'put',
      path,
      summary: `Create or replace one of the account's ${entity}`,
      security: BEARER_SECURITY,
      request: {params, body: describeBody(inputSchemas[entity])},
      responses: {
        200: winningVersion,
        ...describeErrors(
          ...BODY_ERRORS,
          'unauthorized',
          'record_limit_reached',
          'unknown_reference',
        ),
      },
    }),
    deleteRoute: createRoute({
      method: 'delete',
      path,
      summary: `Delete one of the account's ${entity}`,
      security: BEARER_SECURITY,
      request: {params, query: deleteQuery},
      responses: {
        200: winningVersion,
        ...describeErrors(
          'validation_failed',
          'unauthorized',
          'record_limit_reached',
          'record_in_use',
        ),
      },
    }),
  };
});
