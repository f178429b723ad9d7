import {
  buildConsumption,
  buildDailyConsumptions,
} from '@dev/testing/recordBuilders';
import {SimulatedPhone} from '@dev/testing/SimulatedPhone';
import {
  CREDENTIALS,
  flushPromises,
  installFakeTimeouts,
  rejectAsOffline,
  setUpSync,
} from '@dev/testing/syncFixture';

installFakeTimeouts();

describe('a restore', () => {
  async function setUpInterruptedRestore() {
    const {server, phone: firstPhone} = await setUpSync(2);
    firstPhone.save(...buildDailyConsumptions('2027-01-10', 5));
    await firstPhone.sync();
    server.requestLines.length = 0;
    const phone = new SimulatedPhone((url, init) =>
      server.requestLines.length < 3
        ? server.fetch(url, init)
        : rejectAsOffline(url),
    );
    await phone.signInAndSync(CREDENTIALS);
    await phone.restart();
    await flushPromises();
    return {server, phone};
  }

  test('is still unfinished after a restart', async () => {
    const {phone} = await setUpInterruptedRestore();

    expect(phone.settings.isRestoring).toBe(true);
  });

  test('resumes after its last stored page', async () => {
    const {server, phone} = await setUpInterruptedRestore();
    server.requestLines.length = 0;

    phone.fetch = server.fetch;
    await phone.sync();

    expect(server.requestLines).toEqual(['GET /sync', 'GET /sync']);
    expect(phone.household.entries).toHaveLength(5);
    expect(phone.settings.isRestoring).toBe(false);
  });
});

test('a pulled page and its cursor are stored in one write', async () => {
  const {phone, addPhone} = await setUpSync();
  const otherPhone = await addPhone();
  otherPhone.save(buildConsumption('2027-01-10'));
  await otherPhone.sync();
  phone.keyValueStorage.writes.length = 0;

  await phone.sync();

  expect(phone.keyValueStorage.writes.map(Object.keys)).toEqual([
    [expect.stringContaining('records'), expect.stringContaining('settings')],
  ]);
});

describe('when the server refuses', () => {
  test('the cursor, the pull restarts from the first page', async () => {
    const {server, phone, addPhone} = await setUpSync();
    const otherPhone = await addPhone();
    otherPhone.save(buildConsumption('2027-01-10'));
    await otherPhone.sync();
    server.refusal = {code: 'validation_failed'};
    phone.fetch = (url, init) => {
      if (url.endsWith('since=0')) {
        server.refusal = null;
      }
      return server.fetch(url, init);
    };

    await phone.sync();

    expect(phone.household.entries).toHaveLength(1);
  });

  test('every pull, the sync ends after two requests', async () => {
    const {server, phone} = await setUpSync();
    server.refusal = {code: 'validation_failed'};

    await phone.sync();

    expect(server.requestLines).toEqual(['GET /sync', 'GET /sync']);
  });
});
