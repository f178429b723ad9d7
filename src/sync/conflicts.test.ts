import {HeldNetwork} from '@dev/testing/HeldNetwork';
import {
  buildConsumption,
  buildDailyConsumptions,
  buildPurchase,
  CELLAR,
  GARAGE,
} from '@dev/testing/recordBuilders';
import {
  CREDENTIALS,
  flushPromises,
  installFakeTimeouts,
  setUpSync,
} from '@dev/testing/syncFixture';
import {deleteRecords} from '@store/recordThunks';

installFakeTimeouts();

const ENTRY = buildConsumption('2027-01-10');
const CELLAR_PURCHASE = buildPurchase('2027-01-10', {locationId: CELLAR.id});

async function setUpTwoPhones(...records) {
  const {server, phone: first, addPhone} = await setUpSync();
  first.save(...records);
  await first.sync();
  return {server, first, second: await addPhone(), addPhone};
}

async function syncInTurn(...phones) {
  for (const phone of phones) {
    expect(await phone.sync()).toBe(true);
  }
}

function listLocationNames(phone) {
  return phone.household.locations.map(location => location.name).sort();
}

test('an entry logged before another phone last pulled still reaches it', async () => {
  const {first, second} = await setUpTwoPhones();
  first.clock.setTime('2027-01-11T08:00');
  first.save(ENTRY);
  second.clock.setTime('2027-01-11T09:00');
  second.save(buildConsumption('2027-01-11'));
  await second.sync();
  first.clock.setTime('2027-01-11T10:00');

  await syncInTurn(first, second);

  expect(second.findRecord(ENTRY.id)).toMatchObject({kind: 'consumption'});
});

test('a deleted entry is absent after a reinstall', async () => {
  const {first, addPhone} = await setUpTwoPhones(ENTRY);
  first.store.dispatch(deleteRecords([ENTRY.id]));
  await first.sync();

  expect((await addPhone()).household.entries).toEqual([]);
});

test('an edit beats the version it was made from, whose clock was an hour fast', async () => {
  const {first, second} = await setUpTwoPhones();
  first.clock.advanceTime(3_600_000);
  first.save({...ENTRY, bags: 2});
  await syncInTurn(first, second);

  second.save({...ENTRY, bags: 3});
  await syncInTurn(second, first);

  expect(first.findRecord(ENTRY.id).bags).toBe(3);
  expect(second.findRecord(ENTRY.id).bags).toBe(3);
});

test("on a tie both phones keep the server's version", async () => {
  const {first, second} = await setUpTwoPhones(ENTRY);
  first.save({...ENTRY, bags: 2});
  second.save({...ENTRY, bags: 3});

  await syncInTurn(first, second);

  expect(second.findRecord(ENTRY.id)).toMatchObject({
    bags: 2,
    syncState: 'synced',
  });
});

test('an edit made while its PUT is in flight reaches the server', async () => {
  const {server, first, second} = await setUpTwoPhones();
  const network = new HeldNetwork(server.fetch);
  first.fetch = network.fetch;
  first.save(ENTRY);
  const result = first.sync();
  await flushPromises();

  first.save({...ENTRY, bags: 3});
  first.fetch = server.fetch;
  await network.deliverAllMessages();
  await result;
  await second.sync();

  expect(second.findRecord(ENTRY.id).bags).toBe(3);
});

test('a retry after a lost response gives one entry', async () => {
  const {server, first, second} = await setUpTwoPhones();
  first.fetch = (url, init) =>
    server
      .fetch(url, init)
      .then(() => Promise.reject(new TypeError('Connection reset')));
  first.save(ENTRY);
  await first.sync();

  first.fetch = server.fetch;
  await syncInTurn(first, second);

  expect(first.household.entries).toHaveLength(1);
  expect(second.household.entries).toHaveLength(1);
});

test.each(['delete', 'purchase'])(
  'a location deleted on one phone and used on another survives when the %s syncs first',
  async firstChange => {
    const {first, second} = await setUpTwoPhones(CELLAR);
    first.store.dispatch(deleteRecords([CELLAR.id]));
    second.save(CELLAR_PURCHASE);

    await (firstChange === 'delete'
      ? syncInTurn(first, second, first)
      : syncInTurn(second, first, second));

    expect(listLocationNames(first)).toEqual(['Cellar', 'Garage']);
    expect(first.household.entries).toHaveLength(1);
    expect(second.listLiveRecords()).toEqual(first.listLiveRecords());
  },
);

test("a refused delete does not undo another phone's rename", async () => {
  const {first, second} = await setUpTwoPhones(CELLAR);
  second.save({...CELLAR, name: 'Basement'}, CELLAR_PURCHASE);
  first.clock.advanceTime(60_000);
  first.store.dispatch(deleteRecords([CELLAR.id]));

  await syncInTurn(second, first);

  expect(listLocationNames(first)).toEqual(['Basement', 'Garage']);
});

test("deletes of a location's last entry and then of the location both sync", async () => {
  const {first, second} = await setUpTwoPhones(CELLAR, CELLAR_PURCHASE);
  first.store.dispatch(deleteRecords([CELLAR_PURCHASE.id]));
  first.store.dispatch(deleteRecords([CELLAR.id]));

  await syncInTurn(first, second);

  expect(second.household.entries).toEqual([]);
  expect(listLocationNames(second)).toEqual(['Garage']);
});

test('undoing a delete restores a location that the server never had', async () => {
  const {first, second} = await setUpTwoPhones();
  first.save(CELLAR, CELLAR_PURCHASE);
  const deletedEntries = first.store.dispatch(
    deleteRecords([CELLAR_PURCHASE.id]),
  );
  first.store.dispatch(deleteRecords([CELLAR.id]));
  await first.sync();

  first.save(...deletedEntries);
  await syncInTurn(first, second);

  expect(listLocationNames(second)).toEqual(['Cellar', 'Garage']);
  expect(second.household.entries).toHaveLength(1);
});

test('entries that arrive pages before their location are kept', async () => {
  const {phone, addPhone} = await setUpSync(2);
  phone.save(...buildDailyConsumptions('2027-01-10', 5));
  await phone.sync();
  phone.save({...GARAGE, name: 'Carport'});
  await phone.sync();

  expect((await addPhone()).listLiveRecords()).toEqual(phone.listLiveRecords());
});

describe('after the server is restored from an older backup', () => {
  async function setUpRestore(changeData, backedUpEntries = [ENTRY]) {
    const fixture = await setUpTwoPhones(...backedUpEntries);
    const snapshot = fixture.server.createSnapshot();
    changeData(fixture.first);
    await fixture.first.sync();
    fixture.server.restoreSnapshot(snapshot);
    return fixture;
  }

  /** The first sync finds that the restore has ended the session. */
  async function signInAgain(phone) {
    await phone.sync();
    await flushPromises();
    await phone.signInAndSync(CREDENTIALS);
  }

  test('a phone gives it the missing entries back', async () => {
    const {first, addPhone} = await setUpRestore(phone =>
      phone.save(CELLAR, CELLAR_PURCHASE),
    );

    await signInAgain(first);

    expect((await addPhone()).household.entries).toHaveLength(2);
  });

  test('an entry deleted since the backup stays deleted', async () => {
    const {first, second} = await setUpRestore(phone =>
      phone.store.dispatch(deleteRecords([ENTRY.id])),
    );

    await signInAgain(second);
    await signInAgain(first);
    await second.sync();

    expect(second.household.entries).toEqual([]);
  });

  test('a new entry at a location that the backup lacks syncs', async () => {
    const {first} = await setUpRestore(phone => phone.save(CELLAR));
    first.save(CELLAR_PURCHASE);

    await signInAgain(first);

    expect(first.findRecord(CELLAR_PURCHASE.id).syncState).toBe('synced');
  });

  test('a long history that the backup holds is not uploaded again', async () => {
    const {server, first} = await setUpRestore(
      phone => phone.save(CELLAR),
      buildDailyConsumptions('2027-01-10', 60),
    );
    server.requestLines.length = 0;

    await signInAgain(first);

    expect(server.requestLines.filter(line => line.startsWith('PUT'))).toEqual([
      `PUT /locations/${CELLAR.id}`,
    ]);
  });
});
