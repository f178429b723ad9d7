import {OpenAPIHono} from '@hono/zod-openapi';
import {cors} from 'hono/cors';
import {requestId} from 'hono/request-id';
import {secureHeaders} from 'hono/secure-headers';
import {addAuthHandlers} from './auth/handlers.js';
import type {Dependencies} from './dependencies.js';
import {addHealthHandlers} from './health/handlers.js';
import type {App, AppEnv} from './http/context.js';
import {handleError, toValidationError} from './http/errorHandling.js';
import {ApiError} from './http/errors.js';
import {limitBodySize} from './http/limitBodySize.js';
import {logRequests} from './http/logRequests.js';
import {addProfileHandlers} from './profile/handlers.js';
import {addRecordHandlers} from './records/handlers.js';
import {addSyncHandlers} from './sync/handlers.js';

function addMiddleware(app: App, {config, logger}: Dependencies): void {
  app.use(requestId());
  app.use(logRequests(logger));
  app.use(secureHeaders());
  app.use(async (context, next) => {
    context.header('Cache-Control', 'no-store');
    await next();
  });
  if (config.CORS_ORIGINS.length > 0) {
    app.use(
      cors({
        origin: config.CORS_ORIGINS,
        exposeHeaders: ['Retry-After', 'X-Request-Id'],
        maxAge: 600,
      }),
    );
  }
  app.use(limitBodySize);
}

export function createApp(dependencies: Dependencies): App {
  const app = new OpenAPIHono<AppEnv>({
    defaultHook: result => {
      if (!result.success) {
        throw toValidationError(result.error);
      }
    },
  });
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });
  app.onError(handleError);
  app.notFound(context => handleError(new ApiError('not_found'), context));

  addMiddleware(app, dependencies);
  addHealthHandlers(app, dependencies);
  addAuthHandlers(app, dependencies);
  addProfileHandlers(app, dependencies);
  addRecordHandlers(app, dependencies);
  addSyncHandlers(app, dependencies);
  return app;
}
