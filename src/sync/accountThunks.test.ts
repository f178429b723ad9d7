import {HeldNetwork} from '@dev/testing/HeldNetwork';
import {
  buildConsumption,
  buildDailyConsumptions,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {
  CREDENTIALS,
  flushPromises,
  installFakeTimeouts,
  OTHER_CREDENTIALS,
  setUpSync,
} from '@dev/testing/syncFixture';
import {deleteRecords, updateProfile} from '@store/recordThunks';
import {deleteAccount, fetchAccountExport, signOut} from './accountThunks';

installFakeTimeouts();

function getStoredText(phone) {
  return [...phone.keyValueStorage.valuesByKey.values()].join();
}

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
    await phone.signInAndSync(CREDENTIALS);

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
    await phone.signInAndSync(CREDENTIALS);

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
    const {server, phone, addPhone} = await setUpSync();
    const otherPhone = await addPhone();
    otherPhone.save(buildConsumption('2027-01-10'));
    await otherPhone.sync();
    const network = new HeldNetwork(server.fetch);
    phone.fetch = network.fetch;
    void phone.sync();
    await flushPromises();
    phone.fetch = server.fetch;

    await phone.store.dispatch(signOut());
    await phone.signInAndSync(OTHER_CREDENTIALS);
    await network.deliverAllMessages();
    await flushPromises();

    expect(phone.listLiveRecords()).toMatchObject([
      {email: OTHER_CREDENTIALS.email},
    ]);
  });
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
