import {expect} from '@playwright/test';
import {Client} from 'pg';
import {buildDailyConsumptions} from '@dev/testing/recordBuilders';
import {SimulatedPhone} from '@dev/testing/SimulatedPhone';
import type {Schemas} from '@api/apiTypes';
import {selectUnsyncedRecords} from '@store/syncSelectors';
import {apiTest} from './support/apiFixtures';
import {startRealBackend, type RealBackend} from './support/backends';
import {TODAY} from './support/dates';

const ENTRY_COUNT = 2000;

// A backend of its own, because these tests break it.
const test = apiTest.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const backend = await startRealBackend();
      await provide(backend);
      await backend.stop();
    },
    {scope: 'worker', timeout: 180_000},
  ],
});

/** Terminates the server's connections until one of them was inside a transaction. */
async function cutDatabaseConnections({databaseUrl}: RealBackend) {
  const client = new Client({connectionString: databaseUrl});
  await client.connect();
  await expect
    .poll(
      async () => {
        const {rows} = await client.query(
          `SELECT xact_start, pg_terminate_backend(pid) FROM pg_stat_activity
           WHERE datname = current_database() AND pid <> pg_backend_pid()
             AND backend_type = 'client backend'`,
        );
        return rows.some(row => row.xact_start);
      },
      {intervals: [100], timeout: 60_000},
    )
    .toBe(true);
  await client.end();
}

const OUTAGES = {
  'the server is killed': (backend: RealBackend) =>
    backend.killAndRestartServer(),
  'PostgreSQL connections are cut': cutDatabaseConnections,
};

for (const [name, causeOutage] of Object.entries(OUTAGES)) {
  test(`an upload of 2,000 entries loses and duplicates none when ${name}`, async ({
    backend,
    createAccount,
  }) => {
    test.slow();
    const account = await createAccount();
    const phone = new SimulatedPhone(fetch, backend.url);
    const countUnsynced = () =>
      selectUnsyncedRecords(phone.store.getState()).length;
    await phone.signIn({email: account.email, password: account.password});
    await phone.sync();
    const entries = phone.save(...buildDailyConsumptions(TODAY, ENTRY_COUNT));
    const firstAttempt = phone.sync();
    await expect
      .poll(countUnsynced, {intervals: [20], timeout: 120_000})
      .toBeLessThan(ENTRY_COUNT * 0.75);

    await causeOutage(backend as RealBackend);

    expect(await firstAttempt).toBe(false);
    await expect.poll(countUnsynced, {timeout: 240_000}).toBe(0);
    await phone.stop();
    const {consumptions} = await account.api.call<Schemas['AccountExport']>(
      'GET',
      '/export',
    );
    const expectedIds = entries.map(entry => entry.id).sort();
    expect(consumptions.map(entry => entry.id).sort()).toEqual(expectedIds);
    expect(phone.household.entries).toHaveLength(ENTRY_COUNT);
  });
}
