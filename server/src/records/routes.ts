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
      request: {params, query: z.object({updatedAt: timestampSchema})},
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
