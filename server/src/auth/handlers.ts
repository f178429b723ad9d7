import type {Dependencies} from '../dependencies.js';
import type {App} from '../http/context.js';
import {limitByAddress} from '../limits/limitByAddress.js';
import {deleteAccount, logIn} from './credentials.js';
import {resetPassword, startPasswordReset} from './passwordReset.js';
import {
  resendCode,
  startRegistration,
  verifyRegistration,
} from './registration.js';
import {requireUser} from './requireUser.js';
import * as routes from './routes.js';
import {refreshSession, revokeSession} from './sessions.js';

export function addAuthHandlers(app: App, dependencies: Dependencies): void {
  const {database} = dependencies;
  app.use('/auth/*', limitByAddress(dependencies, 'authByAddress'));
  for (const route of [
    routes.registerRoute,
    routes.resendRoute,
    routes.forgotRoute,
  ]) {
    app.use(route.path, limitByAddress(dependencies, 'mailByAddress'));
  }

  app.openapi(routes.registerRoute, async context => {
    const input = context.req.valid('json');
    const registrationId = await startRegistration(dependencies, input);
    return context.json({registrationId}, 202);
  });

  app.openapi(routes.resendRoute, async context => {
    await resendCode(dependencies, context.req.valid('json').registrationId);
    return context.body(null, 202);
  });

  app.openapi(routes.verifyRoute, async context => {
    const input = context.req.valid('json');
    return context.json(await verifyRegistration(dependencies, input), 200);
  });

  app.openapi(routes.loginRoute, async context => {
    const input = context.req.valid('json');
    return context.json(await logIn(dependencies, input), 200);
  });

  app.openapi(routes.refreshRoute, async context => {
    const {refreshToken} = context.req.valid('json');
    return context.json(await refreshSession(database, refreshToken), 200);
  });

  app.openapi(routes.logoutRoute, async context => {
    await revokeSession(database, context.req.valid('json').refreshToken);
    return context.body(null, 204);
  });

  app.openapi(routes.forgotRoute, async context => {
    await startPasswordReset(dependencies, context.req.valid('json').email);
    return context.body(null, 202);
  });

  app.openapi(routes.resetRoute, async context => {
    await resetPassword(dependencies, context.req.valid('json'));
    return context.body(null, 204);
  });

  const middleware = requireUser(dependencies);
  app.openapi({...routes.deleteAccountRoute, middleware}, async context => {
    const {password} = context.req.valid('json');
    await deleteAccount(dependencies, context.var.userId, password);
    return context.body(null, 204);
  });
}
