import {screen} from '@testing-library/react-native';
import {FakeServer} from '@dev/fakeServer/FakeServer';
import {launchSignedOut} from '@dev/testing/accountFixture';
import {pressButton, typeText} from '@dev/testing/entryActions';
import {launchApp} from '@dev/testing/renderApp';

const EMAIL = 'home@example.com';

async function openResetScreen() {
  const server = new FakeServer();
  server.createAccount('old-password', {email: EMAIL, onboardingDone: true});
  const services = await launchSignedOut(server);
  await typeText('Email', EMAIL);
  await pressButton('Forgot password');
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  return {server, services};
}

async function submitReset(code) {
  await typeText('6-digit code', code);
  await typeText('New password', 'new-password');
  await pressButton('Save and sign in');
}

test('the code and a new password sign in, also after a restart', async () => {
  const {server, services} = await openResetScreen();
  screen.unmount();
  await launchApp(services);

  await submitReset(server.getMailedCode(EMAIL));

  expect(await screen.findByRole('tab', {name: 'Stock'})).toBeSelected();
});

test('an incomplete code is refused', async () => {
  await openResetScreen();

  await submitReset('123');

  expect(await screen.findByText('Enter all 6 digits')).toBeOnTheScreen();
});

test('if only the sign-in fails, Welcome says that the password was changed', async () => {
  const {server} = await openResetScreen();
  server.refusal = {code: 'service_unavailable', pattern: /login/};

  await submitReset(server.getMailedCode(EMAIL));

  expect(
    await screen.findByText(/^Your password has been changed/),
  ).toBeOnTheScreen();
});
