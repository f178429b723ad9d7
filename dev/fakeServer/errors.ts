import {HTTPException} from 'hono/http-exception';
import type {Schemas} from './state';

export type ErrorCode = Schemas['ApiError']['code'];

const STATUS_BY_CODE = {
  validation_failed: 400,
  invalid_code: 400,
  code_expired: 400,
  registration_expired: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  session_expired: 401,
  server_restored: 401,
  wrong_password: 403,
  record_limit_reached: 403,
  not_found: 404,
  record_in_use: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  unknown_reference: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const satisfies Record<ErrorCode, number>;

const RETRY_AFTER_SECONDS = 30;

export function createApiError(
  code: ErrorCode,
  fields?: Record<string, string>,
): HTTPException {
  const status = STATUS_BY_CODE[code];
  const headers: Record<string, string> =
    code === 'rate_limited' ? {'Retry-After': `${RETRY_AFTER_SECONDS}`} : {};
  const res = Response.json({code, message: code, fields}, {headers});
  return new HTTPException(status, {res});
}
