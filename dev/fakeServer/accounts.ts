import {randomUUID} from 'node:crypto';
import type {Context} from 'hono';
import {createApiError} from './errors';
import type {Account, Schemas, ServerState} from './state';

export function createAccount(
  state: ServerState,
  password: string,
  profile: Partial<Schemas['Profile']> & {email: string},
): Account {
  const account: Account = {
    password,
    profile: {
      id: randomUUID(),
      currency: 'EUR',
      locale: 'en',
      weightUnit: 'kg',
      seasonStartMonth: 10,
      seasonEndMonth: 4,
      annualBudget: null,
      onboardingDone: false,
      createdAt: new Date().toISOString(),
      updatedAt: new Date(0).toISOString(),
      ...profile,
    },
    profileCursor: state.createCursor(),
    rows: new Map(),
    resetCode: null,
  };
  state.database.accountsByEmail.set(profile.email, account);
  return account;
}

/** The epoch prefix tells a revoked token from one that a restore has ended. */
export function createTokens(state: ServerState): Schemas['Tokens'] {
  return {
    accessToken: randomUUID(),
    refreshToken: `${state.epoch}.${randomUUID()}`,
  };
}

export function startSession(
  state: ServerState,
  {profile}: Account,
): Schemas['Session'] {
  const {accessToken, refreshToken} = createTokens(state);
  state.database.sessions.push({
    email: profile.email,
    accessToken,
    refreshTokens: [refreshToken],
  });
  return {accessToken, refreshToken, profile};
}

export function revokeSessions({database}: ServerState, email: string): void {
  database.sessions = database.sessions.filter(
    session => session.email !== email,
  );
}

export function authenticateRequest(
  {database}: ServerState,
  context: Context,
): Account {
  const token = context.req.header('Authorization')?.replace('Bearer ', '');
  const session = database.sessions.find(other => other.accessToken === token);
  const account = session && database.accountsByEmail.get(session.email);
  if (!account) {
    throw createApiError('unauthorized');
  }
  return account;
}
