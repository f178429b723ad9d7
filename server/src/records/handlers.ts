import {requireUser} from '../auth/requireUser.js';
import type {Dependencies} from '../dependencies.js';
import type {App} from '../http/context.js';
import {runAccountWrite} from '../sync/changeStamps.js';
import {ENTITIES} from './entities.js';
import {recordRoutes} from './routes.js';
import {deleteRecord, putRecord} from './writes.js';

export function addRecordHandlers(app: App, dependencies: Dependencies): void {
  const {database, config} = dependencies;
  const middleware = requireUser(dependencies);

  for (const {entity: entityName, putRoute, deleteRoute} of recordRoutes) {
    const entity = ENTITIES[entityName];

    app.openapi({...putRoute, middleware}, async context => {
      const key = {entity, id: context.req.valid('param').id};
      const input = context.req.valid('json');
      const version = await runAccountWrite(
        database,
        context.var.userId,
        write => putRecord(write, key, input, config.MAX_RECORDS_PER_ACCOUNT),
      );
      return context.json(version, 200);
    });

    app.openapi({...deleteRoute, middleware}, async context => {
      const key = {entity, id: context.req.valid('param').id};
      const {updatedAt} = context.req.valid('query');
      const version = await runAccountWrite(
        database,
        context.var.userId,
        write =>
          deleteRecord(write, key, updatedAt, config.MAX_RECORDS_PER_ACCOUNT),
      );
      return context.json(version, 200);
    });
  }
}
