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

/** Skips `bodyLimit`, and its costly web stream, when Content-Length fits. */
export const limitBodySize: MiddlewareHandler = (context, next) =>
  Number(context.req.header('Content-Length')) <= MAX_BODY_BYTES
    ? next()
    : limitStream(context, next);
