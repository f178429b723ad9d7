import {randomUUID} from 'node:crypto';
import type {Session} from '../src/auth/schemas.js';
import type {ApiClient} from './apiClient.js';
import type {Mailbox} from './mailbox.js';

export const PASSWORD = 'correct horse battery';

interface Server {
  api: ApiClient;
  mailbox: Mailbox;
}

export interface TestAccount extends Session {
  email: string;
  /** Sends the account's access token. */
  api: ApiClient;
}

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

/** Returns the body of the registration's verify request. */
export async function register(
  {api, mailbox}: Server,
  email = generateEmail(),
  overrides = {},
): Promise<{registrationId: string; code: string}> {
  const {body} = await api.post<{registrationId: string}>('/auth/register', {
    email,
    password: PASSWORD,
    ...overrides,
  });
  return {...body, code: await mailbox.readCode(email)};
}

export async function createAccount(
  server: Server,
  overrides = {},
): Promise<TestAccount> {
  const email = generateEmail();
  const verification = await register(server, email, overrides);
  const {body} = await server.api.post<Session>('/auth/verify', verification);
  return {...body, email, api: server.api.withToken(body.accessToken)};
}

/** Returns the body of a reset request. */
export async function requestReset(
  {api, mailbox}: Server,
  email: string,
): Promise<{email: string; code: string; password: string}> {
  await api.post('/auth/forgot', {email});
  return {
    email,
    code: await mailbox.readCode(email),
    password: 'a new password',
  };
}
