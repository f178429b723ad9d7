import type {ErrorHandler} from 'hono';
import {HTTPException} from 'hono/http-exception';
import type {ZodError} from 'zod';
import {isDatabaseOutage} from '../database/client.js';
import type {AppEnv} from './context.js';
import {ApiError} from './errors.js';

export function toValidationError(error: ZodError): ApiError {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  return new ApiError('validation_failed', {fields});
}

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Hono's validators throw these for a body that they cannot parse.
  if (error instanceof HTTPException && error.status === 415) {
    const fields = {'Content-Type': 'Expected application/json'};
    return new ApiError('unsupported_media_type', {fields});
  }
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError('validation_failed', {fields: {body: error.message}});
  }
  return new ApiError(
    isDatabaseOutage(error) ? 'service_unavailable' : 'internal_error',
  );
}

export const handleError: ErrorHandler<AppEnv> = (error, context) => {
  const {code, message, status, details} = toApiError(error);
  if (details.retryAfterSeconds) {
    context.header('Retry-After', String(details.retryAfterSeconds));
  }
  if (code === 'unauthorized') {
    context.header('WWW-Authenticate', 'Bearer');
  }
  return context.json({code, message, fields: details.fields}, status);
};
