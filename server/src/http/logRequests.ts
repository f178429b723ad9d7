import type {MiddlewareHandler} from 'hono';
import type {Logger} from 'pino';
import {summarizeError} from '../logging.js';
import type {AppEnv} from './context.js';
import {ApiError} from './errors.js';

/** Logs one line for each request, without its query, headers or body. */
export function logRequests(logger: Logger): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    const {error} = context;
    const entry = {
      requestId: context.get('requestId'),
      method: context.req.method,
      path: context.req.path,
      status: context.res.status,
      errorCode: error instanceof ApiError ? error.code : undefined,
      userId: context.get('userId'),
      durationMs: Math.round(performance.now() - startTime),
    };
    if (entry.status >= 500) {
      logger.error({...entry, error: summarizeError(error)}, 'request failed');
    } else {
      logger.info(entry, 'request');
    }
  };
}
