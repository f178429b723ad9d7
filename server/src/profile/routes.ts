import {createRoute} from '@hono/zod-openapi';
import {
  BEARER_SECURITY,
  BODY_ERRORS,
  describeBody,
  describeErrors,
  describeResponse,
} from '../http/routeParts.js';
import {profileInputSchema, profileSchema} from './schemas.js';

export const putProfileRoute = createRoute({
  method: 'put',
  path: '/profile',
  summary: "Replace the account's settings",
  security: BEARER_SECURITY,
  request: {body: describeBody(profileInputSchema)},
  responses: {
    200: describeResponse(profileSchema, 'The version that won'),
    ...describeErrors(...BODY_ERRORS, 'unauthorized'),
  },
});
