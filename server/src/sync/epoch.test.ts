import {beforeEach, expect, test} from 'vitest';
import {
  createAccount,
  PASSWORD,
  register,
  requestReset,
  type TestAccount,
} from '../../test/accounts.js';
import {pullPage} from '../../test/records.js';
import {setUpServer} from '../../test/testServer.js';
import type {Tokens} from '../auth/schemas.js';
import {sessions} from '../database/tables/accounts.js';
import {rotateEpoch} from './epoch.js';

const SERVER_RESTORED = {status: 401, body: {code: 'server_restored'}};

const server = setUpServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(server);
});

function refresh({refreshToken}: Tokens) {
  return server.api.post<Tokens>('/auth/refresh', {refreshToken});
}

/** Returns a function that restores the sessions and rotates the epoch. */
async function backUpSessions() {
  const rows = await server.database.select().from(sessions);
  return async () => {
    await server.database.delete(sessions);
    await server.database.insert(sessions).values(rows);
    await rotateEpoch(server.database);
  };
}

test('a phone that signs in after a rotation pulls a new epoch', async () => {
  const {epoch: previousEpoch} = await pullPage(account.api);

  await rotateEpoch(server.database);

  const {body} = await server.api.post<Tokens>('/auth/login', {
    email: account.email,
    password: PASSWORD,
  });
  const {epoch} = await pullPage(server.api.withToken(body.accessToken));
  expect(epoch).not.toBe(previousEpoch);
});

test('a token that is newer than the backup gets server_restored', async () => {
  const restoreBackup = await backUpSessions();
  const {body: tokens} = await refresh(account);

  await restoreBackup();

  expect(await refresh(tokens)).toMatchObject(SERVER_RESTORED);
});

test('a session that was revoked after the backup stays revoked', async () => {
  const restoreBackup = await backUpSessions();
  await server.api.post('/auth/logout', {refreshToken: account.refreshToken});

  await restoreBackup();

  expect(await refresh(account)).toMatchObject(SERVER_RESTORED);
});

test('a token that was rotated out before the backup stays invalid', async () => {
  await refresh((await refresh(account)).body);
  const restoreBackup = await backUpSessions();

  await restoreBackup();

  expect(await refresh(account)).toMatchObject(SERVER_RESTORED);
});

test('a rotation revokes access tokens', async () => {
  await rotateEpoch(server.database);

  expect((await account.api.get('/sync')).status).toBe(401);
});

test('a rotation invalidates reset codes', async () => {
  const request = await requestReset(server, account.email);

  await rotateEpoch(server.database);

  expect((await server.api.post('/auth/reset', request)).status).toBe(400);
});

test('a rotation invalidates verification codes', async () => {
  const request = await register(server);

  await rotateEpoch(server.database);

  expect((await server.api.post('/auth/verify', request)).status).toBe(400);
});
