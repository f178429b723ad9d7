import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState, RefreshControl} from 'react-native';
import {FakeConnectivity} from '@dev/fakes/FakeConnectivity';
import {launchSignedOut, submitSignIn} from '@dev/testing/accountFixture';
import {openTab, pressButton} from '@dev/testing/entryActions';
import {
  buildConsumption,
  buildPurchase,
  buildTransfer,
  createSequentialId,
} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {CREDENTIALS, setUpSync} from '@dev/testing/syncFixture';

const PURCHASE = buildPurchase('2027-01-04', {bags: 66});
const REFUSAL_REASON = /didn’t accept a date or an amount/;

async function openSyncedStock() {
  const {server, phone, addPhone} = await setUpSync();
  phone.save(PURCHASE);
  await phone.sync();
  await phone.stop();
  const services = await launchSignedOut(server);
  await submitSignIn(CREDENTIALS);
  await screen.findByText('Backed up');
  return {server, services, addPhone};
}

async function logRefusedBag() {
  const {server} = await openSyncedStock();
  server.refusal = {code: 'validation_failed', pattern: /^PUT/};
  await pressButton(/1 bag burned/);
  await screen.findByText(REFUSAL_REASON);
  return server;
}

test('offline shows the banner', async () => {
  await renderApp({services: {connectivity: new FakeConnectivity(false)}});

  expect(screen.getByText('Offline — will sync')).toBeOnTheScreen();
});

test('an unreachable server is named, with the number of waiting changes', async () => {
  await renderApp({records: [{...PURCHASE, syncState: 'pending'}]});

  expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByText('1 to back up')).toBeOnTheScreen();
});

test('the banner retries a refused entry', async () => {
  const server = await logRefusedBag();
  server.refusal = null;

  await pressButton('Try again');

  expect(await screen.findByText('Backed up')).toBeOnTheScreen();
});

test("an entry's icon retries it, and gives the reason if it fails again", async () => {
  await logRefusedBag();
  await openTab('History');

  await pressButton(/Retry sync/);

  expect(
    await screen.findByText(/^Not backed up\. The server didn’t accept/),
  ).toBeOnTheScreen();
});

test('a failed write is shown until a retry succeeds', async () => {
  const {services} = await openSyncedStock();
  services.keyValueStorage.writeError = new Error('Disk full');
  await pressButton(/1 bag burned/);
  await screen.findByText(/couldn’t be saved on this phone/);
  services.keyValueStorage.writeError = null;

  await pressButton('Try again');

  await waitFor(() =>
    expect(screen.queryByText(/couldn’t be saved on this phone/)).toBeNull(),
  );
});

test('the notice about damaged records can be dismissed', async () => {
  await renderApp({settings: {hasUnreadableData: true}});

  await pressButton('Got it');

  await waitFor(() => expect(screen.queryByText(/damaged/)).toBeNull());
});

test('entries whose location and bag type have not arrived crash no tab', async () => {
  const [locationId, bagTypeId] = [createSequentialId(), createSequentialId()];
  await renderApp({
    records: [
      buildPurchase('2027-01-04', {locationId, bagTypeId, bags: 10}),
      buildConsumption('2027-01-05', {locationId, bagTypeId}),
      buildTransfer('2027-01-06', {fromLocationId: locationId, bagTypeId}),
    ],
  });

  for (const name of ['Statistics', 'Settings', 'History']) {
    await openTab(name);
  }

  expect(await screen.findAllByTestId('history-entry')).toHaveLength(3);
});

test.each([
  [
    'resuming',
    () =>
      AppState.addEventListener.mock.calls
        .filter(([eventName]) => eventName === 'change')
        .forEach(([, listener]) => listener('active')),
  ],
  [
    'pull-to-refresh',
    () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
  ],
])("%s fetches another phone's entry", async (_name, triggerSync) => {
  AppState.addEventListener.mockClear();
  const {addPhone} = await openSyncedStock();
  const otherPhone = await addPhone();
  otherPhone.save(buildPurchase('2027-01-05', {bags: 4}));
  await otherPhone.sync();
  await otherPhone.stop();

  await act(async () => triggerSync());

  expect(await screen.findAllByText('1,050 kg')).not.toHaveLength(0);
});
