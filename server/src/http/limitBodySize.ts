import type {MiddlewareHandler} from 'hono';
import {bodyLimit} from 'hono/body-limit';
import {ApiError} from './errors.js';

const MAX_BODY_BYTES = 16 * 1024;

const limitStream = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    const fields = {body: `At most ${MAX_BODY_BYTES} bytes`};
    throw new ApiError('payload_too_large', {fields});
  },
});

export const limitBodySize: MiddlewareHandler = async (context, next) => {
  // Skips `bodyLimit`, and its costly web stream, when Content-Length fits.
  if (Number(context.req.header('Content-Length')) <= MAX_BODY_BYTES) {
    return next();
  }
  // Hono handles the errors of `next` itself, so these come from the stream.
  return limitStream(context, next).catch((error: unknown) => {
    throw error instanceof ApiError
      ? error
      : new ApiError('validation_failed', {fields: {body: 'Incomplete body'}});
  });
};
