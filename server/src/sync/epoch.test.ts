import {eq} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import {createAccount, type TestAccount} from '../../test/accounts.js';
import {pullPage} from '../../test/records.js';
import {setUpServer} from '../../test/testServer.js';
import type {Tokens} from '../auth/schemas.js';
import {sessions} from '../database/tables/accounts.js';
import {rotateEpoch} from './epoch.js';

const server = setUpServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(server);
});

function refresh(refreshToken: string) {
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

test('a rotation changes the epoch that phones pull', async () => {
  const {epoch: previousEpoch} = await pullPage(account.api);

  await rotateEpoch(server.database);

  expect((await pullPage(account.api)).epoch).not.toBe(previousEpoch);
});

test('a phone that refreshed after the backup stays signed in', async () => {
  const restoreBackup = await backUpSessions();
  const {body: tokens} = await refresh(account.refreshToken);

  await restoreBackup();

  expect((await refresh(tokens.refreshToken)).status).toBe(200);
});

test('reuse detection resumes after the first refresh', async () => {
  const restoreBackup = await backUpSessions();
  const {body: tokens} = await refresh(account.refreshToken);
  await restoreBackup();

  await refresh(tokens.refreshToken);

  expect((await refresh(account.refreshToken)).status).toBe(401);
});

test('a session that the backup lacks is refused as server_restored', async () => {
  await server.database
    .delete(sessions)
    .where(eq(sessions.userId, account.profile.id));

  await rotateEpoch(server.database);

  expect(await refresh(account.refreshToken)).toMatchObject({
    status: 401,
    body: {code: 'server_restored'},
  });
});
