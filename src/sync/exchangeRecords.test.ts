import {
  buildConsumption,
  buildDailyConsumptions,
  CELLAR,
} from '@dev/testing/recordBuilders';
import {
  advanceTime,
  installFakeTimeouts,
  rejectAsOffline,
  setUpSync,
} from '@dev/testing/syncFixture';

installFakeTimeouts();

function failWrites(server, records) {
  const pattern = new RegExp(records.map(({id}) => id).join('|'));
  server.refusal = {code: 'internal_error', pattern};
}

function listPendingIds(phone) {
  return phone
    .listLiveRecords()
    .filter(record => record.syncState === 'pending')
    .map(record => record.id);
}

describe('an entry that always gets a 500', () => {
  test('does not block the entries behind it', async () => {
    const {server, phone} = await setUpSync();
    const entries = phone.save(...buildDailyConsumptions('2027-01-10', 30));
    failWrites(server, entries.slice(0, 4));

    await phone.sync();
    await phone.sync();

    expect(listPendingIds(phone)).toHaveLength(4);
  });

  test('does not block entries that an outage interrupted too', async () => {
    const {server, phone} = await setUpSync();
    const entries = phone.save(...buildDailyConsumptions('2027-01-10', 8));
    server.isOffline = true;
    await phone.sync();
    await phone.sync();
    server.isOffline = false;
    failWrites(server, entries.slice(0, 4));

    await phone.sync();
    await phone.sync();

    expect(listPendingIds(phone)).toHaveLength(4);
  });

  test('does not block the pull', async () => {
    const {server, phone, addPhone} = await setUpSync();
    const otherPhone = await addPhone();
    const [{id}] = otherPhone.save(buildConsumption('2027-01-09'));
    await otherPhone.sync();
    failWrites(server, phone.save(buildConsumption('2027-01-10')));

    await phone.sync();

    expect(phone.findRecord(id)).toBeDefined();
  });
});

test('a location that always gets a 500 blocks only its own entries', async () => {
  const {server, phone} = await setUpSync();
  const [cellar, cellarEntry] = phone.save(
    CELLAR,
    buildConsumption('2027-01-09', {locationId: CELLAR.id}),
    buildConsumption('2027-01-10'),
  );
  failWrites(server, [cellar]);

  await phone.sync();
  await phone.sync();

  expect(listPendingIds(phone)).toEqual([cellar.id, cellarEntry.id].sort());
});

test('a response that does not confirm a write fails the entry', async () => {
  const {server, phone} = await setUpSync();
  const [{id}] = phone.save(buildConsumption('2027-01-10'));
  const staleVersion = {id, updatedAt: '2020-01-01T00:00:00.000Z'};
  phone.fetch = async (url, init) =>
    init.method === 'PUT'
      ? Response.json(staleVersion)
      : server.fetch(url, init);

  await phone.sync();

  expect(phone.findRecord(id).syncState).toBe('failed');
});

describe('a large upload', () => {
  async function setUpLargeUpload() {
    const fixture = await setUpSync();
    fixture.phone.save(...buildDailyConsumptions('2027-01-10', 120));
    return fixture;
  }

  test('is preceded by a pull', async () => {
    const {server, phone} = await setUpLargeUpload();

    await phone.sync();

    expect(server.requestLines[0]).toBe('GET /sync');
  });

  test('is not blocked by a pull that gets a 500', async () => {
    const {server, phone} = await setUpLargeUpload();
    server.refusal = {code: 'internal_error', pattern: /GET/};

    await phone.sync();

    expect(listPendingIds(phone)).toEqual([]);
  });

  test('keeps the shortest backoff while it makes progress', async () => {
    const {server, phone} = await setUpLargeUpload();
    let requestCount = 0;
    phone.fetch = (url, init) =>
      ++requestCount % 30 === 0
        ? rejectAsOffline(url)
        : server.fetch(url, init);
    await phone.sync();

    for (let index = 0; index < 4; index++) {
      await advanceTime(2000);
    }

    expect(listPendingIds(phone)).toEqual([]);
  });
});
