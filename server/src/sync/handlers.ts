import {compress} from 'hono/compress';
import {requireUser} from '../auth/requireUser.js';
import type {Dependencies} from '../dependencies.js';
import type {App} from '../http/context.js';
import {exportAccount, pullPage} from './pull.js';
import {exportRoute, syncRoute} from './routes.js';

export function addSyncHandlers(app: App, dependencies: Dependencies): void {
  const {database, rateLimiter} = dependencies;
  const middleware = requireUser(dependencies);
  app.use(syncRoute.path, compress());
  app.use(exportRoute.path, compress());

  app.openapi({...syncRoute, middleware}, async context => {
    const since = Number(context.req.valid('query').since);
    return context.json(
      await pullPage(database, context.var.userId, since),
      200,
    );
  });

  app.openapi({...exportRoute, middleware}, async context => {
    const {userId} = context.var;
    await rateLimiter.consume('exportByUser', userId);
    const accountExport = await exportAccount(database, userId);
    context.header(
      'Content-Disposition',
      'attachment; filename="pelletry-export.json"',
    );
    return context.json(accountExport, 200);
  });
}
