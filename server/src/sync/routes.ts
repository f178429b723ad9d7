import {createRoute} from '@hono/zod-openapi';
import {
  BEARER_SECURITY,
  describeErrors,
  describeResponse,
} from '../http/routeParts.js';
import {
  accountExportSchema,
  syncPageSchema,
  syncQuerySchema,
} from './schemas.js';

export const syncRoute = createRoute({
  method: 'get',
  path: '/sync',
  summary: 'Pull the changes after a cursor',
  security: BEARER_SECURITY,
  request: {query: syncQuerySchema},
  responses: {
    200: describeResponse(syncPageSchema, 'At most 1,000 changes'),
    ...describeErrors('validation_failed', 'unauthorized'),
  },
});

export const exportRoute = createRoute({
  method: 'get',
  path: '/export',
  summary: "Download all of the account's data",
  security: BEARER_SECURITY,
  responses: {
    200: describeResponse(accountExportSchema, 'The profile and all records'),
    ...describeErrors('unauthorized'),
  },
});
