import {fireEvent, screen} from '@testing-library/react-native';
import {launchSignedOut, submitSignIn} from '@dev/testing/accountFixture';
import {openTab, pressButton} from '@dev/testing/entryActions';
import {
  buildDailyConsumptions,
  buildPurchase,
} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {CREDENTIALS, setUpSync} from '@dev/testing/syncFixture';

const PENDING_ENTRIES = buildDailyConsumptions('2027-01-10', 3, {
  syncState: 'pending',
});

async function openDialog() {
  await openTab('Settings');
  await pressButton('Sign out');
}

function confirmDialog() {
  fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));
}

test('the dialog syncs a waiting change first', async () => {
  const {server, phone} = await setUpSync();
  await phone.stop();
  await launchSignedOut(server);
  await submitSignIn(CREDENTIALS);
  await openTab('Settings');
  await pressButton(/^Weight unit/);
  fireEvent.press(screen.getByRole('radio', {name: /Pounds/}));

  await pressButton('Sign out');

  expect(
    await screen.findByText(/^Your records are backed up/),
  ).toBeOnTheScreen();
  expect(server.requestLines).toContain('PUT /profile');
});

test('the dialog says how many changes stay on the phone', async () => {
  await renderApp({records: PENDING_ENTRIES});

  await openDialog();

  expect(
    await screen.findByText(/^3 changes aren’t backed up yet/),
  ).toBeOnTheScreen();
});

test('confirming without a server returns to Welcome', async () => {
  await renderApp({records: PENDING_ENTRIES});
  await openDialog();
  await screen.findByText(/^3 changes/);

  confirmDialog();

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
});

test('an Undo toast does not outlive the session', async () => {
  await renderApp({records: [buildPurchase('2027-01-04')]});
  await pressButton(/1 bag burned/);
  await openDialog();
  await screen.findByText(/^1 change isn’t/);

  confirmDialog();

  await screen.findByRole('button', {name: 'Sign in'});
  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});
