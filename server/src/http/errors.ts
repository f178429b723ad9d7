import {z} from '@hono/zod-openapi';

const ERRORS = {
  validation_failed: [400, 'The request has invalid fields'],
  invalid_code: [400, 'The code is incorrect'],
  code_expired: [400, 'The code has expired or has no attempts left'],
  registration_expired: [400, 'The registration is unknown or has ended'],
  unauthorized: [401, 'The access token is missing, invalid or expired'],
  invalid_credentials: [401, 'Email or password incorrect'],
  session_expired: [401, 'The refresh token is invalid, expired or revoked'],
  server_restored: [401, 'The session ended when a backup was restored'],
  wrong_password: [403, 'The password is incorrect'],
  record_limit_reached: [403, 'The account has reached its record limit'],
  not_found: [404, 'No route matches the method and path'],
  record_in_use: [409, 'Entries refer to the record'],
  payload_too_large: [413, 'The request body exceeds the size limit'],
  unsupported_media_type: [415, 'Content-Type must be application/json'],
  unknown_reference: [422, 'The entry refers to an unknown record'],
  rate_limited: [429, 'Rate limit exceeded; retry after Retry-After seconds'],
  internal_error: [500, 'Internal server error'],
  service_unavailable: [503, 'The database or mail server is unavailable'],
} as const;

export type ErrorCode = keyof typeof ERRORS;
type ErrorStatus = (typeof ERRORS)[ErrorCode][0];

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
    message: z.string(),
    fields: z
      .record(z.string(), z.string())
      .optional()
      .describe('The cause for each rejected field, by field name'),
  })
  .openapi('ApiError');

interface ErrorDetails {
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly status: ErrorStatus;

  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    const [status, message] = ERRORS[code];
    super(message, {cause: details.cause});
    this.status = status;
  }
}

export function getErrorStatus(code: ErrorCode): ErrorStatus {
  return ERRORS[code][0];
}
