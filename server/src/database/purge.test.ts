import {expect, test} from 'vitest';
import {
  createAccount,
  generateEmail,
  register,
  requestReset,
} from '../../test/accounts.js';
import {advanceTime, dumpRows} from '../../test/databaseState.js';
import {setUpServer} from '../../test/testServer.js';
import {purgeExpiredRows} from './purge.js';

const server = setUpServer();

test('removes expired codes, registrations, tokens and counters', async () => {
  await requestReset(server, (await createAccount(server)).email);
  await register(server);
  await advanceTime(server, 366 * 24 * 60);

  await purgeExpiredRows(server.database);

  const tableNames = (await dumpRows(server)).map(row => row.split(' ')[0]);
  expect(new Set(tableNames)).toEqual(new Set(['users', 'sync_epoch']));
});

test('keeps a valid session', async () => {
  const {api} = await createAccount(server);

  await purgeExpiredRows(server.database);

  expect((await api.get('/sync')).status).toBe(200);
});

test('keeps a registration whose code expired within a day', async () => {
  const {registrationId} = await register(server, generateEmail());
  await advanceTime(server, 60);

  await purgeExpiredRows(server.database);

  expect((await server.api.post('/auth/resend', {registrationId})).status).toBe(
    202,
  );
});
