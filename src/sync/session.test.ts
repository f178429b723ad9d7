import {HeldNetwork} from '@dev/testing/HeldNetwork';
import {
  buildConsumption,
  buildDailyConsumptions,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {SimulatedPhone} from '@dev/testing/SimulatedPhone';
import {
  CREDENTIALS,
  flushPromises,
  installFakeTimeouts,
  rejectAsOffline,
  setUpSync,
} from '@dev/testing/syncFixture';
import {deleteRecords, updateProfile} from '@store/recordThunks';
import {deleteAccount, fetchAccountExport, signOut} from './accountThunks';

installFakeTimeouts();

const OTHER_USER = {email: 'other@example.com', password: 'other-password'};

function getSession(phone) {
  return phone.store.getState().session;
}

function getStoredText(phone) {
  return [...phone.keyValueStorage.valuesByKey.values()].join();
}

async function signInAndSync(phone, credentials = CREDENTIALS) {
  await phone.signIn(credentials);
  await phone.sync();
}

async function setUpTwoUsers() {
  const fixture = await setUpSync();
  fixture.server.createAccount(OTHER_USER.password, {email: OTHER_USER.email});
  return fixture;
}

test('a token in the keychain without local data opens signed out', async () => {
  const {phone} = await setUpSync();
  phone.keyValueStorage.valuesByKey.clear();

  await phone.restart();

  expect(getSession(phone).status).toBe('signedOut');
});

test('an unreadable session opens signed out', async () => {
  const {phone} = await setUpSync();
  phone.keyValueStorage.valuesByKey.set('session', '{"userId":');

  await phone.restart();

  expect(getSession(phone).status).toBe('signedOut');
});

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
    await signInAndSync(phone);
    await phone.restart();
    await flushPromises();
    return {server, phone};
  }

  test('is still unfinished after a restart', async () => {
    const {phone} = await setUpInterruptedRestore();

    expect(phone.store.getState().storage.settings.isRestoring).toBe(true);
  });

  test('resumes after its last stored page', async () => {
    const {server, phone} = await setUpInterruptedRestore();
    server.requestLines.length = 0;

    phone.fetch = server.fetch;
    await phone.sync();

    expect(server.requestLines).toEqual(['GET /sync', 'GET /sync']);
    expect(phone.household.entries).toHaveLength(5);
    expect(phone.store.getState().storage.settings.isRestoring).toBe(false);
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

describe('signing out', () => {
  test('leaves nothing on a synced phone', async () => {
    const {phone} = await setUpSync();

    await phone.store.dispatch(signOut());

    expect(phone.keyValueStorage.valuesByKey.size).toBe(0);
    expect(phone.tokenStore.tokens).toBeNull();
  });

  test('revokes the session', async () => {
    const {server, phone} = await setUpSync();

    await phone.store.dispatch(signOut());
    await flushPromises();

    expect(server.requestLines).toEqual(['POST /auth/logout']);
  });

  test('and in again restores everything', async () => {
    const {phone} = await setUpSync();
    phone.save(...buildDailyConsumptions('2027-01-10', 3));
    await phone.sync();
    const expected = phone.listLiveRecords();

    await phone.store.dispatch(signOut());
    await signInAndSync(phone);

    expect(phone.listLiveRecords()).toEqual(expected);
  });

  test('keeps only unsynced entries, with their location and bag type', async () => {
    const {phone} = await setUpSync();
    const [, syncedEntry] = phone.save(CELLAR, buildConsumption('2027-01-09'));
    await phone.sync();
    const [pendingEntry] = phone.save(buildConsumption('2027-01-10'));

    await phone.store.dispatch(signOut());

    const records = [pendingEntry, GARAGE, STANDARD_BAG, CELLAR, syncedEntry];
    expect(records.filter(({id}) => getStoredText(phone).includes(id))).toEqual(
      [pendingEntry, GARAGE, STANDARD_BAG],
    );
  });

  test('offline keeps a delete and a settings change for the next sign-in', async () => {
    const {server, phone, addPhone} = await setUpSync();
    const [entry] = phone.save(buildConsumption('2027-01-10'));
    await phone.sync();
    phone.store.dispatch(deleteRecords([entry.id]));
    phone.store.dispatch(updateProfile({currency: 'CHF'}));

    server.isOffline = true;
    await phone.store.dispatch(signOut());
    server.isOffline = false;
    await signInAndSync(phone);

    expect((await addPhone()).household).toMatchObject({
      entries: [],
      profile: {currency: 'CHF'},
    });
  });

  test('is refused while a change exists in memory only', async () => {
    const {phone} = await setUpSync();
    phone.keyValueStorage.writeError = new Error('Disk full');
    phone.save(buildConsumption('2027-01-10'));

    await expect(phone.store.dispatch(signOut())).rejects.toThrow('Disk full');

    expect(phone.household.entries).toHaveLength(1);
  });

  test("keeps a late response out of the next user's data", async () => {
    const {server, phone, addPhone} = await setUpTwoUsers();
    const otherPhone = await addPhone();
    otherPhone.save(buildConsumption('2027-01-10'));
    await otherPhone.sync();
    const network = new HeldNetwork(server.fetch);
    phone.fetch = network.fetch;
    void phone.sync();
    await flushPromises();
    phone.fetch = server.fetch;

    await phone.store.dispatch(signOut());
    await signInAndSync(phone, OTHER_USER);
    await network.deliverAllMessages();
    await flushPromises();

    expect(phone.listLiveRecords()).toMatchObject([{email: OTHER_USER.email}]);
  });
});

describe('when the session expires with five pending entries', () => {
  async function setUpExpiredSession() {
    const fixture = await setUpTwoUsers();
    fixture.phone.save(...buildDailyConsumptions('2027-01-10', 5));
    fixture.server.revokeAllSessions();
    await fixture.phone.sync();
    await flushPromises();
    fixture.server.requestLines.length = 0;
    return fixture;
  }

  test('the user is signed out and told why', async () => {
    const {phone} = await setUpExpiredSession();

    expect(getSession(phone)).toMatchObject({
      status: 'signedOut',
      notice: 'expired',
      email: CREDENTIALS.email,
    });
  });

  test('another user sees and uploads none of them', async () => {
    const {server, phone} = await setUpExpiredSession();

    await signInAndSync(phone, OTHER_USER);

    expect(phone.household.entries).toEqual([]);
    expect(server.requestLines.filter(line => line.startsWith('PUT'))).toEqual(
      [],
    );
  });

  test('they sync when the first user returns', async () => {
    const {phone, addPhone} = await setUpExpiredSession();
    await signInAndSync(phone, OTHER_USER);
    await phone.store.dispatch(signOut());

    await signInAndSync(phone);

    expect((await addPhone()).household.entries).toHaveLength(5);
  });
});

test('a session that a restored backup lacks keeps synced records for the next sign-in', async () => {
  const {server, addPhone} = await setUpSync();
  const snapshot = server.createSnapshot();
  const phone = await addPhone();
  phone.save(buildConsumption('2027-01-10'));
  await phone.sync();
  server.restoreSnapshot(snapshot);
  await phone.sync();
  await flushPromises();
  expect(getSession(phone).status).toBe('signedOut');

  await signInAndSync(phone);

  expect((await addPhone()).household.entries).toHaveLength(1);
});

describe('deleting the account', () => {
  test('clears the phone, pending entries included', async () => {
    const {phone} = await setUpSync();
    phone.save(buildConsumption('2027-01-10'));
    void phone.sync();

    await phone.store.dispatch(deleteAccount(CREDENTIALS.password));

    expect(phone.keyValueStorage.valuesByKey.size).toBe(0);
    expect(phone.tokenStore.tokens).toBeNull();
  });

  test('clears another phone at its next sync', async () => {
    const {phone, addPhone} = await setUpSync();
    const otherPhone = await addPhone();
    await phone.store.dispatch(deleteAccount(CREDENTIALS.password));

    await otherPhone.sync();
    await flushPromises();

    expect(otherPhone.keyValueStorage.valuesByKey.size).toBe(0);
  });

  test('with a wrong password leaves the sync running', async () => {
    const {phone} = await setUpSync();

    await expect(
      phone.store.dispatch(deleteAccount('wrong')),
    ).rejects.toMatchObject({code: 'wrong_password'});

    expect(await phone.sync()).toBe(true);
  });
});

test("the account's export includes an entry that was still pending", async () => {
  const {phone} = await setUpSync();
  const [{id}] = phone.save(buildConsumption('2027-01-10'));

  const accountExport = await phone.store.dispatch(fetchAccountExport());

  expect(accountExport.consumptions).toMatchObject([{id}]);
});
