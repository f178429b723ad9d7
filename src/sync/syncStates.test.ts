import {
  buildConsumption,
  buildDailyConsumptions,
  GARAGE,
} from '@dev/testing/recordBuilders';
import {
  advanceTime,
  flushPromises,
  installFakeTimeouts,
  setUpSync,
} from '@dev/testing/syncFixture';
import {
  selectBackupStatus,
  selectConnectionProblem,
} from '@store/syncSelectors';
import {selectStock} from '@store/stockSelectors';
import {retryRecord} from './syncThunks';

installFakeTimeouts();

function countWrites(server) {
  return server.requestLines.filter(line => line.startsWith('PUT')).length;
}

async function setUpPendingEntry() {
  const fixture = await setUpSync();
  const [{id}] = fixture.phone.save(buildConsumption('2027-01-10'));
  return {...fixture, id, getEntry: () => fixture.phone.findRecord(id)};
}

/** Three 15-second attempts, with backoffs of 2 and 4 seconds between them. */
async function timeOutThreeTimes({server, phone}) {
  server.delayMilliseconds = 60_000;
  void phone.sync();
  for (const milliseconds of [15_000, 2000, 15_000, 4000, 15_000]) {
    await advanceTime(milliseconds);
  }
  server.delayMilliseconds = 0;
}

describe.each([
  ['no connection', server => (server.isOffline = true)],
  ['a 500', server => (server.refusal = {code: 'internal_error'})],
  ['a 503', server => (server.refusal = {code: 'service_unavailable'})],
])('with %s', (_name, breakServer) => {
  test('an entry stays pending and no failure is counted', async () => {
    const {server, phone, getEntry} = await setUpPendingEntry();
    breakServer(server);

    for (let index = 0; index < 5; index++) {
      expect(await phone.sync()).toBe(false);
    }

    expect(getEntry()).toMatchObject({
      syncState: 'pending',
      syncFailure: undefined,
    });
  });

  test('the status says that the server cannot be reached', async () => {
    const {server, phone} = await setUpPendingEntry();
    breakServer(server);

    await phone.sync();

    expect(selectConnectionProblem(phone.store.getState())).toBe('unreachable');
  });
});

test('the delay between attempts doubles', async () => {
  const {server, phone} = await setUpPendingEntry();
  server.refusal = {code: 'internal_error'};
  await phone.sync();
  const requestCounts = [];

  for (const milliseconds of [1999, 1, 3999, 1, 7999, 1]) {
    await advanceTime(milliseconds);
    requestCounts.push(countWrites(server));
  }

  expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
});

test('an outage ends an upload after the requests in flight', async () => {
  const {server, phone} = await setUpSync();
  phone.save(...buildDailyConsumptions('2027-01-10', 200));
  server.refusal = {code: 'internal_error'};

  await phone.sync();

  expect(countWrites(server)).toBe(4);
});

describe('a timeout', () => {
  test('does not occur before 15 seconds', async () => {
    const {server, phone, getEntry} = await setUpPendingEntry();
    server.delayMilliseconds = 14_999;
    void phone.sync();

    await advanceTime(14_999);

    expect(getEntry().syncState).toBe('synced');
  });

  test('leaves the entry pending and is counted', async () => {
    const {server, phone, getEntry} = await setUpPendingEntry();
    server.delayMilliseconds = 60_000;
    void phone.sync();

    await advanceTime(15_000);

    expect(getEntry()).toMatchObject({
      syncState: 'pending',
      syncFailure: {code: 'timeout', attemptCount: 1},
    });
  });

  test('fails the entry the third time', async () => {
    const fixture = await setUpPendingEntry();

    await timeOutThreeTimes(fixture);

    expect(fixture.getEntry()).toMatchObject({
      syncState: 'failed',
      syncFailure: {code: 'timeout', attemptCount: 3},
    });
  });

  test.each([
    ['at launch', phone => phone.restart()],
    ['on reconnect', phone => phone.connectivity.setOnline(true)],
  ])('is retried %s after the entry has failed', async (_name, triggerSync) => {
    const fixture = await setUpPendingEntry();
    await timeOutThreeTimes(fixture);

    await triggerSync(fixture.phone);
    await flushPromises();

    expect(fixture.getEntry().syncState).toBe('synced');
  });
});

test('after a 401 the token is refreshed and the write repeated', async () => {
  const {server, phone, id} = await setUpPendingEntry();
  server.expireAccessTokens();

  await phone.sync();

  expect(server.requestLines).toEqual([
    `PUT /consumptions/${id}`,
    'POST /auth/refresh',
    `PUT /consumptions/${id}`,
    'GET /sync',
  ]);
});

describe('after a 429', () => {
  async function setUpRateLimit() {
    const fixture = await setUpPendingEntry();
    fixture.server.refusal = {code: 'rate_limited'};
    await fixture.phone.sync();
    fixture.server.refusal = null;
    return fixture;
  }

  test('nothing is sent before Retry-After, whatever asks for a sync', async () => {
    const {server, phone} = await setUpRateLimit();

    phone.save(buildConsumption('2027-01-11'));
    phone.connectivity.setOnline(true);
    await phone.sync();
    await advanceTime(29_999);

    expect(server.requestLines).toHaveLength(1);
  });

  test('the entry syncs at Retry-After', async () => {
    const {getEntry} = await setUpRateLimit();

    await advanceTime(30_000);

    expect(getEntry().syncState).toBe('synced');
  });
});

describe('a refused entry', () => {
  async function setUpRefusal() {
    const fixture = await setUpPendingEntry();
    const pattern = new RegExp(fixture.id);
    fixture.server.refusal = {code: 'validation_failed', pattern};
    const [otherEntry] = fixture.phone.save(buildConsumption('2027-01-11'));
    await fixture.phone.sync();
    return {...fixture, otherEntry};
  }

  test('fails at once with the reason', async () => {
    const {getEntry} = await setUpRefusal();

    expect(getEntry()).toMatchObject({
      syncState: 'failed',
      syncFailure: {code: 'validation_failed'},
    });
  });

  test('does not hold back other entries', async () => {
    const {phone, otherEntry} = await setUpRefusal();

    expect(phone.findRecord(otherEntry.id).syncState).toBe('synced');
  });

  test('still counts in stock', async () => {
    const {phone} = await setUpRefusal();

    expect(selectStock(phone.store.getState()).grams).toBe(-30_000);
  });

  test('keeps the status from saying "Backed up"', async () => {
    const {phone} = await setUpRefusal();

    expect(selectBackupStatus(phone.store.getState())).toBe('waiting');
  });

  test('is not retried at launch', async () => {
    const {server, phone, getEntry} = await setUpRefusal();
    server.refusal = null;

    await phone.restart();
    await phone.sync();

    expect(getEntry().syncState).toBe('failed');
  });

  test('syncs when it is retried', async () => {
    const {server, phone, id, getEntry} = await setUpRefusal();
    server.refusal = null;

    await phone.store.dispatch(retryRecord(id));

    expect(getEntry().syncState).toBe('synced');
  });
});

test('retrying an entry also retries the failed location that it needs', async () => {
  const {server, phone} = await setUpSync();
  const [shed] = phone.save({...GARAGE, id: undefined, name: 'Shed'});
  const [entry] = phone.save(
    buildConsumption('2027-01-10', {locationId: shed.id}),
  );
  server.refusal = {code: 'record_limit_reached', pattern: /locations/};
  await phone.sync();
  server.refusal = null;

  await phone.store.dispatch(retryRecord(entry.id));

  expect(phone.findRecord(entry.id).syncState).toBe('synced');
});
