import {buildLargeHousehold} from '@dev/bench/largeHousehold';
import {createFakeServices} from '@dev/fakes/createFakeServices';
import {openTestStore, reopenTestStore} from '@dev/testing/openTestStore';
import {
  buildConsumption,
  buildDailyConsumptions,
  buildPurchase,
  USER_ID,
} from '@dev/testing/recordBuilders';
import {MAX_LENGTHS} from '@domain/limits';
import {createStore} from './createStore';
import {selectEntries, selectLocalSettings} from './householdSelectors';
import {
  flushStorage,
  openHousehold,
  storeRecords,
  updateLocalSettings,
} from './storageThunks';

const DAY = '2027-01-11';
const KEY_PREFIX = `user:${USER_ID}:`;

let services;
let storage;

beforeEach(() => {
  services = createFakeServices();
  storage = services.keyValueStorage;
});

async function restartAndGetState() {
  return (await reopenTestStore(services)).getState();
}

test('50,000 entries are all there after a restart', async () => {
  await openTestStore(buildLargeHousehold(50_000), services);
  expect(selectEntries(await restartAndGetState())).toHaveLength(50_000);
});

test('no value passes 256 kB, even if all text needs escaping', async () => {
  const note = '\u0001'.repeat(MAX_LENGTHS.note);
  const supplier = '\u0001'.repeat(MAX_LENGTHS.supplier);
  await openTestStore(
    Array.from({length: 300}, () => buildPurchase(DAY, {note, supplier})),
    services,
  );
  const byteCounts = [...storage.valuesByKey.values()].map(text =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(256_000);
});

test('saving one entry writes one value, whatever the history', async () => {
  const store = await openTestStore(buildLargeHousehold(5000), services);
  await store.dispatch(storeRecords([buildConsumption(DAY)]));
  expect(Object.keys(storage.writes.at(-1))).toHaveLength(1);
});

test('the day and time of an entry are not stored', async () => {
  await openTestStore([buildConsumption(DAY)], services);
  expect(storage.valuesByKey.get(`${KEY_PREFIX}records:0`)).not.toMatch(
    /"day"|"time"/,
  );
});

test('another user loads none of the records', async () => {
  await openTestStore([buildPurchase(DAY)], services);
  const store = createStore(services);
  await store.dispatch(openHousehold('another-user'));
  expect(selectEntries(store.getState())).toEqual([]);
});

describe('a failed write', () => {
  let store;

  beforeEach(async () => {
    store = await openTestStore([], services);
    storage.writeError = new Error('Disk full');
    await store.dispatch(storeRecords([buildPurchase(DAY)]));
  });

  test('is reported', () => {
    expect(store.getState().storage.hasWriteFailed).toBe(true);
  });

  test('is repeated by the next flush', async () => {
    storage.writeError = null;
    await store.dispatch(flushStorage());
    expect(selectEntries(await restartAndGetState())).toHaveLength(1);
  });
});

describe('a failed read', () => {
  test('is reported', async () => {
    storage.readError = new Error('Database locked');
    expect((await restartAndGetState()).storage.status).toBe('readFailed');
  });

  test('allows no write', async () => {
    storage.readError = new Error('Database locked');
    const store = await reopenTestStore(services);
    expect(() => store.dispatch(storeRecords([buildPurchase(DAY)]))).toThrow(
      'householdStorage is null',
    );
  });
});

test('data in a newer format is not opened', async () => {
  storage.valuesByKey.set(`${KEY_PREFIX}formatVersion`, '2');
  expect((await restartAndGetState()).storage.status).toBe('newerFormat');
});

describe('an unreadable chunk', () => {
  const TRUNCATED_TEXT = '[{"id":"';

  beforeEach(async () => {
    const store = await openTestStore(
      buildDailyConsumptions(DAY, 150),
      services,
    );
    await store.dispatch(
      updateLocalSettings({syncPosition: {cursor: '9', epoch: 'epoch'}}),
    );
    storage.valuesByKey.set(`${KEY_PREFIX}records:1`, TRUNCATED_TEXT);
  });

  test('leaves the other chunks readable', async () => {
    expect(selectEntries(await restartAndGetState())).toHaveLength(97);
  });

  test('is reported, and makes the next pull start over', async () => {
    expect(selectLocalSettings(await restartAndGetState())).toMatchObject({
      hasUnreadableData: true,
      syncPosition: null,
    });
  });

  test('keeps its text after later writes', async () => {
    const store = await reopenTestStore(services);
    await store.dispatch(storeRecords([buildPurchase(DAY)]));
    expect([...storage.valuesByKey.values()]).toContain(TRUNCATED_TEXT);
  });
});
