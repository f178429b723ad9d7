import type {Dependencies} from '../dependencies.js';
import type {App} from '../http/context.js';
import {ApiError} from '../http/errors.js';
import {getEpoch} from '../sync/epoch.js';
import {healthRoute} from './routes.js';

export function addHealthHandlers(app: App, {database}: Dependencies): void {
  app.openapi(healthRoute, async context => {
    // Reading a table also detects a database that has not been migrated.
    await getEpoch(database).catch((cause: unknown) => {
      throw new ApiError('service_unavailable', {cause});
    });
    return context.json({status: 'ok' as const}, 200);
  });
}
