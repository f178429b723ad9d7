import {HeldNetwork} from '@dev/testing/HeldNetwork';
import {
  buildConsumption,
  buildDailyConsumptions,
} from '@dev/testing/recordBuilders';
import {
  advanceTime,
  flushPromises,
  installFakeTimeouts,
  rejectAsOffline,
  setUpSync,
} from '@dev/testing/syncFixture';
import {deleteRecords} from '@store/recordThunks';
import {
  selectBackupStatus,
  selectConnectionProblem,
} from '@store/syncSelectors';

installFakeTimeouts();

test('a save is followed by a sync', async () => {
  const {phone} = await setUpSync();
  const [{id}] = phone.save(buildConsumption('2027-01-10'));

  await advanceTime(300);

  expect(phone.findRecord(id).syncState).toBe('synced');
});

test('a delete is followed by a sync', async () => {
  const {server, phone} = await setUpSync();
  const [{id}] = phone.save(buildConsumption('2027-01-10'));
  await phone.sync();

  phone.store.dispatch(deleteRecords([id]));
  await advanceTime(300);

  expect(server.requestLines).toContain(`DELETE /consumptions/${id}`);
});

test('a reconnect starts a sync without waiting for the backoff', async () => {
  const {server, phone} = await setUpSync();
  server.isOffline = true;
  phone.connectivity.setOnline(false);
  const [{id}] = phone.save(buildConsumption('2027-01-10'));
  await phone.sync();

  server.isOffline = false;
  phone.connectivity.setOnline(true);
  await flushPromises();

  expect(phone.findRecord(id).syncState).toBe('synced');
});

test('a reconnect resets the backoff', async () => {
  const {server, phone} = await setUpSync();
  server.isOffline = true;
  phone.connectivity.setOnline(false);
  const [{id}] = phone.save(buildConsumption('2027-01-10'));
  await advanceTime(600_000);
  phone.connectivity.setOnline(true);
  await flushPromises();

  server.isOffline = false;
  await advanceTime(2000);

  expect(phone.findRecord(id).syncState).toBe('synced');
});

test('a stored entry is pushed at the launch after a kill', async () => {
  const {server, phone} = await setUpSync();
  const [{id}] = phone.save(buildConsumption('2027-01-10'));
  await flushPromises();

  await phone.restart();
  await flushPromises();

  expect(server.requestLines).toEqual([`PUT /consumptions/${id}`, 'GET /sync']);
});

test('sync succeeds while the phone wrongly reports no connection', async () => {
  const {phone} = await setUpSync();
  phone.connectivity.setOnline(false);
  phone.save(buildConsumption('2027-01-10'));

  await advanceTime(300);

  expect(selectBackupStatus(phone.store.getState())).toBe('backedUp');
  expect(selectConnectionProblem(phone.store.getState())).toBeNull();
});

test('a response that arrives after the connection is lost does not hide that', async () => {
  const {server, phone} = await setUpSync();
  const network = new HeldNetwork(server.fetch);
  phone.fetch = network.fetch;
  const result = phone.sync();
  await flushPromises();
  phone.fetch = rejectAsOffline;
  phone.connectivity.setOnline(false);

  await network.deliverAllMessages();
  await result;

  expect(selectConnectionProblem(phone.store.getState())).toBe('offline');
});

test('concurrent calls write each entry once', async () => {
  const {server, phone} = await setUpSync();
  phone.save(buildConsumption('2027-01-10'));

  await Promise.all([phone.sync(), phone.sync(), phone.sync()]);

  expect(
    server.requestLines.filter(line => line.startsWith('PUT')),
  ).toHaveLength(1);
});

test('a call during a pull resolves only after a later pull', async () => {
  const {server, phone, addPhone} = await setUpSync();
  const otherPhone = await addPhone();
  const network = new HeldNetwork(server.fetch);
  phone.fetch = network.fetch;
  void phone.sync();
  await flushPromises();
  await network.deliverMessage();
  otherPhone.save(buildConsumption('2027-01-10'));
  await otherPhone.sync();

  const result = phone.sync();
  phone.fetch = server.fetch;
  await network.deliverMessage();
  await result;

  expect(phone.household.entries).toHaveLength(1);
});

test('a large upload reports rising progress', async () => {
  const {phone} = await setUpSync();
  phone.save(...buildDailyConsumptions('2027-01-10', 120));
  const doneCounts = new Set();
  phone.store.subscribe(() =>
    doneCounts.add(phone.store.getState().sync.progress?.doneCount),
  );

  await phone.sync();

  expect([...doneCounts]).toEqual([undefined, 50, 100, 120]);
});

test('a sync that changes nothing leaves the records untouched', async () => {
  const {phone} = await setUpSync();
  const {household} = phone;

  await phone.sync();

  expect(phone.household).toBe(household);
});

test('a stopped sync schedules no retry', async () => {
  const {phone} = await setUpSync();
  phone.fetch = rejectAsOffline;
  void phone.sync();

  await phone.stop();

  expect(jest.getTimerCount()).toBe(0);
});
