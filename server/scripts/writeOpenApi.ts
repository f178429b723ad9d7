import {writeFileSync} from 'node:fs';
import {OpenAPIHono} from '@hono/zod-openapi';
import * as authRoutes from '../src/auth/routes.js';
import {healthRoute} from '../src/health/routes.js';
import {putProfileRoute} from '../src/profile/routes.js';
import {recordRoutes} from '../src/records/routes.js';
import {exportRoute, syncRoute} from '../src/sync/routes.js';

const app = new OpenAPIHono();
app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
  type: 'http',
  scheme: 'bearer',
});
for (const route of [
  healthRoute,
  authRoutes.registerRoute,
  authRoutes.resendRoute,
  authRoutes.verifyRoute,
  authRoutes.loginRoute,
  authRoutes.refreshRoute,
  authRoutes.logoutRoute,
  authRoutes.forgotRoute,
  authRoutes.resetRoute,
  authRoutes.deleteAccountRoute,
  putProfileRoute,
  ...recordRoutes.flatMap(routes => [routes.putRoute, routes.deleteRoute]),
  syncRoute,
  exportRoute,
]) {
  app.openAPIRegistry.registerPath(route);
}
const specification = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: {title: 'Pelletry API', version: '1.0.0'},
});
writeFileSync('openapi.json', `${JSON.stringify(specification, null, 2)}\n`);
