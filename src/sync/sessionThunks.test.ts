import {
  buildConsumption,
  buildDailyConsumptions,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {SimulatedPhone} from '@dev/testing/SimulatedPhone';
import {
  advanceTime,
  CREDENTIALS,
  flushPromises,
  installFakeTimeouts,
  OTHER_CREDENTIALS,
  rejectAsOffline,
  setUpSync,
} from '@dev/testing/syncFixture';
import {flushStorage, updateLocalSettings} from '@store/storageThunks';
import {signOut} from './accountThunks';

installFakeTimeouts();

async function expireSession({server, phone}) {
  server.revokeAllSessions();
  await phone.sync();
  await flushPromises();
}

test.each(['{"userId":', '{}', '7'])(
  'the stored session %s opens signed out',
  async text => {
    const {phone} = await setUpSync();
    phone.keyValueStorage.valuesByKey.set('session', text);

    await phone.restart();

    expect(phone.session.status).toBe('signedOut');
  },
);

test('a stored code request without an email is ignored', async () => {
  const phone = new SimulatedPhone(rejectAsOffline);
  phone.keyValueStorage.valuesByKey.set('codeRequest', '{}');

  await phone.restart();

  expect(phone.session.codeRequest).toBeNull();
});

test('a kill right after sign-in is followed by a restore', async () => {
  const {server, phone} = await setUpSync();
  const {valuesByKey} = phone.keyValueStorage;
  const session = valuesByKey.get('session');
  valuesByKey.clear();
  valuesByKey.set('session', session);
  server.isOffline = true;

  await phone.restart();

  expect(phone.settings.isRestoring).toBe(true);
});

test("a failed sign-out and sign-in do not upload an entry to the second user's account", async () => {
  const {phone, addPhone} = await setUpSync();
  phone.save(
    {...STANDARD_BAG, name: 'Premium'},
    {...GARAGE, name: 'Shed'},
    buildConsumption('2027-01-10'),
  );
  await flushPromises();
  phone.keyValueStorage.writeError = new Error('Disk full');
  await phone.store.dispatch(signOut());
  await expect(phone.signIn(OTHER_CREDENTIALS)).rejects.toThrow('Disk full');

  await phone.restart();
  await phone.sync();

  expect((await addPhone(OTHER_CREDENTIALS)).household.entries).toEqual([]);
});

test('a token in the keychain without local data opens signed out', async () => {
  const {phone} = await setUpSync();
  phone.keyValueStorage.valuesByKey.clear();

  await phone.restart();

  expect(phone.session.status).toBe('signedOut');
});

describe('when the session expires with five pending entries', () => {
  async function setUpExpiredSession() {
    const fixture = await setUpSync();
    fixture.phone.save(...buildDailyConsumptions('2027-01-10', 5));
    await expireSession(fixture);
    fixture.server.requestLines.length = 0;
    return fixture;
  }

  test('the user is signed out and told why', async () => {
    const {phone} = await setUpExpiredSession();

    expect(phone.session).toMatchObject({
      status: 'signedOut',
      notice: 'expired',
      email: CREDENTIALS.email,
    });
  });

  test('another user sees and uploads none of them', async () => {
    const {server, phone} = await setUpExpiredSession();

    await phone.signInAndSync(OTHER_CREDENTIALS);

    expect(phone.household.entries).toEqual([]);
    expect(server.requestLines.filter(line => line.startsWith('PUT'))).toEqual(
      [],
    );
  });

  test('they sync when the first user returns', async () => {
    const {phone, addPhone} = await setUpExpiredSession();
    await phone.signInAndSync(OTHER_CREDENTIALS);
    await phone.store.dispatch(signOut());

    await phone.signInAndSync(CREDENTIALS);

    expect((await addPhone()).household.entries).toHaveLength(5);
  });
});

describe('when a restored backup ends the session', () => {
  async function setUpLostEntry() {
    const fixture = await setUpSync();
    const {server, phone} = fixture;
    const snapshot = server.createSnapshot();
    phone.save(buildConsumption('2027-01-10'));
    await phone.sync();
    server.restoreSnapshot(snapshot);
    await phone.sync();
    await flushPromises();
    return fixture;
  }

  test('the user is signed out', async () => {
    const {phone} = await setUpLostEntry();

    expect(phone.session.status).toBe('signedOut');
  });

  test('an entry that the backup lacks survives a sign-out before the next sync', async () => {
    const {server, phone, addPhone} = await setUpLostEntry();
    server.refusal = {code: 'service_unavailable', pattern: /^(GET|PUT)/};
    await phone.signInAndSync(CREDENTIALS);
    await phone.store.dispatch(signOut());
    server.refusal = null;

    await phone.signInAndSync(CREDENTIALS);

    expect((await addPhone()).household.entries).toHaveLength(1);
  });
});

test('the reminder is still on after an expired session', async () => {
  const {server, phone} = await setUpSync();
  await phone.store.dispatch(updateLocalSettings({reminderLeadDays: 14}));
  await expireSession({server, phone});

  await phone.signInAndSync(CREDENTIALS);

  expect(phone.settings.reminderLeadDays).toBe(14);
});

test('an entry that exists in memory only survives an expired session', async () => {
  const {server, phone, addPhone} = await setUpSync();
  phone.keyValueStorage.writeError = new Error('Disk full');
  phone.save(buildConsumption('2027-01-10'));
  await expireSession({server, phone});

  phone.keyValueStorage.writeError = null;
  await phone.store.dispatch(flushStorage());
  await advanceTime(2000);
  await phone.signInAndSync(CREDENTIALS);

  expect((await addPhone()).household.entries).toHaveLength(1);
});
