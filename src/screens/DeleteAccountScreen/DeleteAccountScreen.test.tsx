import {screen} from '@testing-library/react-native';
import {FakeServer} from '@dev/fakeServer/FakeServer';
import {launchSignedOut, submitSignIn} from '@dev/testing/accountFixture';
import {openTab, pressButton, typeText} from '@dev/testing/entryActions';
import {CREDENTIALS} from '@dev/testing/syncFixture';

async function openDeleteAccount() {
  const server = new FakeServer();
  server.createAccount(CREDENTIALS.password, {
    email: CREDENTIALS.email,
    onboardingDone: true,
  });
  await launchSignedOut(server);
  await submitSignIn(CREDENTIALS);
  await openTab('Settings');
  await pressButton('Delete account');
  return server;
}

async function submitDeletion(word, password = CREDENTIALS.password) {
  await typeText('Type DELETE', word);
  await typeText('Password', password);
  await pressButton('Delete my account');
}

test('the word and the password delete the account', async () => {
  await openDeleteAccount();

  await submitDeletion('DELETE ');

  expect(await screen.findByText(/have been deleted/)).toBeOnTheScreen();
});

test('another word sends no request', async () => {
  const server = await openDeleteAccount();

  await submitDeletion('yes');

  expect(await screen.findByText('Type DELETE to confirm')).toBeOnTheScreen();
  expect(server.requestLines).not.toContain('DELETE /account');
});

test('a wrong password is shown under its field', async () => {
  await openDeleteAccount();

  await submitDeletion('DELETE', 'wrong-password');

  expect(
    await screen.findByText('This password is incorrect'),
  ).toBeOnTheScreen();
});

test('an unreachable server refuses the deletion with a message', async () => {
  const server = await openDeleteAccount();
  server.isOffline = true;

  await submitDeletion('DELETE');

  expect(
    await screen.findByText(/^Your account can’t be deleted/),
  ).toBeOnTheScreen();
});
