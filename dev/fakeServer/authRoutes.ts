import {randomUUID} from 'node:crypto';
import {Hono} from 'hono';
import {LANGUAGES} from '@domain/records';
import {
  authenticateRequest,
  createAccount,
  createTokens,
  revokeSessions,
  startSession,
} from './accounts';
import {createApiError} from './errors';
import {readBody} from './readBody';
import type {ServerState} from './state';

/** Codes and tokens never expire here, and nothing is rate limited; use a refusal for those responses. */
export function createAuthRoutes(state: ServerState): Hono {
  const routes = new Hono();

  routes.post('/auth/register', async context => {
    const {email, password, locale} = await readBody(context, 'RegisterInput');
    const registrationId = randomUUID();
    const isTaken = state.database.accountsByEmail.has(email);
    state.database.registrationsById.set(registrationId, {
      email,
      password,
      locale: LANGUAGES.find(other => locale?.startsWith(other)) ?? 'en',
      code: isTaken ? null : state.mailCode(email),
    });
    return context.json({registrationId}, 202);
  });

  routes.post('/auth/resend', async context => {
    const {registrationId} = await readBody(context, 'Registration');
    const registration = state.database.registrationsById.get(registrationId);
    if (!registration) {
      throw createApiError('registration_expired');
    }
    registration.code &&= state.mailCode(registration.email);
    return context.body(null, 202);
  });

  routes.post('/auth/verify', async context => {
    const {registrationId, code} = await readBody(context, 'VerifyInput');
    const {accountsByEmail, registrationsById} = state.database;
    const registration = registrationsById.get(registrationId);
    if (!registration) {
      throw createApiError('code_expired');
    }
    const {email, password, locale} = registration;
    if (code !== registration.code || accountsByEmail.has(email)) {
      throw createApiError('invalid_code');
    }
    registrationsById.delete(registrationId);
    const account = createAccount(state, password, {email, locale});
    return context.json(startSession(state, account));
  });

  routes.post('/auth/login', async context => {
    const {email, password} = await readBody(context, 'LoginInput');
    const account = state.database.accountsByEmail.get(email);
    if (account?.password !== password) {
      throw createApiError('invalid_credentials');
    }
    return context.json(startSession(state, account));
  });

  routes.post('/auth/refresh', async context => {
    const {refreshToken} = await readBody(context, 'RefreshInput');
    const session = state.database.sessions.find(other =>
      other.refreshTokens.includes(refreshToken),
    );
    if (!session) {
      const isRestored = state.previousEpochs.some(epoch =>
        refreshToken.startsWith(epoch),
      );
      throw createApiError(isRestored ? 'server_restored' : 'session_expired');
    }
    const tokens = createTokens(state);
    session.accessToken = tokens.accessToken;
    session.refreshTokens = [tokens.refreshToken, refreshToken];
    return context.json(tokens);
  });

  routes.post('/auth/logout', async context => {
    const {refreshToken} = await readBody(context, 'RefreshInput');
    state.database.sessions = state.database.sessions.filter(
      session => !session.refreshTokens.includes(refreshToken),
    );
    return context.body(null, 204);
  });

  routes.post('/auth/forgot', async context => {
    const {email} = await readBody(context, 'ForgotInput');
    const account = state.database.accountsByEmail.get(email);
    if (account) {
      account.resetCode = state.mailCode(email);
    }
    return context.body(null, 202);
  });

  routes.post('/auth/reset', async context => {
    const {email, code, password} = await readBody(context, 'ResetInput');
    const account = state.database.accountsByEmail.get(email);
    if (account?.resetCode !== code) {
      throw createApiError('invalid_code');
    }
    account.password = password;
    account.resetCode = null;
    revokeSessions(state, email);
    return context.body(null, 204);
  });

  routes.delete('/account', async context => {
    const account = authenticateRequest(state, context);
    const {password} = await readBody(context, 'DeleteAccountInput');
    if (password !== account.password) {
      throw createApiError('wrong_password');
    }
    revokeSessions(state, account.profile.email);
    state.database.accountsByEmail.delete(account.profile.email);
    return context.body(null, 204);
  });

  return routes;
}
