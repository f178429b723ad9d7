import {createRoute, z} from '@hono/zod-openapi';
import {apiErrorSchema} from '../http/errors.js';
import {describeResponse} from '../http/routeParts.js';

export const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Check the server and its database; also answers HEAD',
  responses: {
    200: describeResponse(z.object({status: z.literal('ok')}), 'Available'),
    503: describeResponse(apiErrorSchema, 'service_unavailable'),
  },
});
