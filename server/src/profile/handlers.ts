import {requireUser} from '../auth/requireUser.js';
import type {Dependencies} from '../dependencies.js';
import type {App} from '../http/context.js';
import {runAccountWrite} from '../sync/changeStamps.js';
import {putProfile} from './queries.js';
import {putProfileRoute} from './routes.js';

export function addProfileHandlers(app: App, dependencies: Dependencies): void {
  const middleware = requireUser(dependencies);

  app.openapi({...putProfileRoute, middleware}, async context => {
    const profile = await runAccountWrite(
      dependencies.database,
      context.var.userId,
      write => putProfile(write, context.req.valid('json')),
    );
    return context.json(profile, 200);
  });
}
