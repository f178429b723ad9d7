import {createRoute} from '@hono/zod-openapi';
import {
  BEARER_SECURITY,
  BODY_ERRORS,
  describeBody,
  describeErrors,
  describeResponse,
} from '../http/routeParts.js';
import {
  deleteAccountInputSchema,
  forgotInputSchema,
  loginInputSchema,
  refreshInputSchema,
  registerInputSchema,
  registrationSchema,
  resetInputSchema,
  sessionSchema,
  tokensSchema,
  verifyInputSchema,
} from './schemas.js';

export const registerRoute = createRoute({
  method: 'post',
  path: '/auth/register',
  summary: 'Start a registration and mail its code',
  request: {body: describeBody(registerInputSchema)},
  responses: {
    202: describeResponse(registrationSchema, 'A message was sent'),
    ...describeErrors(...BODY_ERRORS),
  },
});

export const resendRoute = createRoute({
  method: 'post',
  path: '/auth/resend',
  summary: "Replace a registration's code and mail it",
  request: {body: describeBody(registrationSchema)},
  responses: {
    202: {description: 'A message was sent'},
    ...describeErrors(...BODY_ERRORS, 'registration_expired'),
  },
});

export const verifyRoute = createRoute({
  method: 'post',
  path: '/auth/verify',
  summary: 'Create the account of a registration and sign in',
  request: {body: describeBody(verifyInputSchema)},
  responses: {
    200: describeResponse(sessionSchema, 'The new session'),
    ...describeErrors(...BODY_ERRORS, 'invalid_code', 'code_expired'),
  },
});

export const loginRoute = createRoute({
  method: 'post',
  path: '/auth/login',
  summary: 'Sign in',
  request: {body: describeBody(loginInputSchema)},
  responses: {
    200: describeResponse(sessionSchema, 'The new session'),
    ...describeErrors(...BODY_ERRORS, 'invalid_credentials'),
  },
});

export const refreshRoute = createRoute({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  request: {body: describeBody(refreshInputSchema)},
  responses: {
    200: describeResponse(tokensSchema, 'The new tokens'),
    ...describeErrors(...BODY_ERRORS, 'session_expired', 'server_restored'),
  },
});

export const logoutRoute = createRoute({
  method: 'post',
  path: '/auth/logout',
  summary: 'Revoke the session of a refresh token',
  request: {body: describeBody(refreshInputSchema)},
  responses: {
    204: {description: 'The session no longer exists'},
    ...describeErrors(...BODY_ERRORS),
  },
});

export const forgotRoute = createRoute({
  method: 'post',
  path: '/auth/forgot',
  summary: 'Mail a password reset code',
  request: {body: describeBody(forgotInputSchema)},
  responses: {
    202: {description: 'A code is sent if the address has an account'},
    ...describeErrors(...BODY_ERRORS),
  },
});

export const resetRoute = createRoute({
  method: 'post',
  path: '/auth/reset',
  summary: 'Set a new password and revoke all sessions',
  request: {body: describeBody(resetInputSchema)},
  responses: {
    204: {description: 'The password was changed'},
    ...describeErrors(...BODY_ERRORS, 'invalid_code', 'code_expired'),
  },
});

export const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/account',
  summary: 'Delete the account and all of its data',
  security: BEARER_SECURITY,
  request: {body: describeBody(deleteAccountInputSchema)},
  responses: {
    204: {description: 'The account was deleted'},
    ...describeErrors(...BODY_ERRORS, 'unauthorized', 'wrong_password'),
  },
});
