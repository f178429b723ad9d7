import {screen} from '@testing-library/react-native';
import {FakeServer} from '@dev/fakeServer/FakeServer';
import {launchSignedOut} from '@dev/testing/accountFixture';
import {pressButton, typeText} from '@dev/testing/entryActions';
import {launchApp} from '@dev/testing/renderApp';

const EMAIL = 'new@example.com';
const CODE_LABEL = '6-digit code';

async function openCodeScreen() {
  const server = new FakeServer();
  const services = await launchSignedOut(server);
  await typeText('Email', EMAIL);
  await pressButton('Create account');
  await typeText('Password', 'test-password');
  await typeText('Confirm password', 'test-password');
  await pressButton('Create account');
  await screen.findByLabelText(CODE_LABEL);
  return {server, services, code: server.getMailedCode(EMAIL)};
}

async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}

test.each([
  ['the code', code => code],
  [
    'a code pasted with spaces',
    code => ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  ],
])('%s submits itself and opens onboarding', async (_name, formatCode) => {
  const {code} = await openCodeScreen();

  await typeText(CODE_LABEL, formatCode(code));

  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

test('a code pasted after typed digits replaces them', async () => {
  const {code} = await openCodeScreen();
  await typeText(CODE_LABEL, '12');

  await typeText(CODE_LABEL, `12${code}`);

  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

test.each([
  ['invalid_code', /^This code is incorrect/],
  ['code_expired', /^This code has expired/],
])('%s is shown under the code', async (failureCode, message) => {
  const {server, code} = await openCodeScreen();
  server.refusal = {code: failureCode};

  await typeText(CODE_LABEL, code);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the screen and its countdown survive a restart', async () => {
  const {services} = await openCodeScreen();
  services.clock.advanceTime(10_000);

  await restartApp(services);

  expect(screen.getByText('Send a new code in 20 s')).toBeOnTheScreen();
});

test('a new code can be requested after the countdown', async () => {
  const {server, services} = await openCodeScreen();
  services.clock.advanceTime(30_000);
  await screen.findByText('Send a new code', {}, {timeout: 5000});

  await pressButton('Send a new code');

  expect(await screen.findByText('Send a new code in 30 s')).toBeOnTheScreen();
  expect(server.requestLines).toContain('POST /auth/resend');
});

test('after Back, a restart opens Welcome', async () => {
  const {services} = await openCodeScreen();
  await pressButton('Back');

  await restartApp(services);

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});
