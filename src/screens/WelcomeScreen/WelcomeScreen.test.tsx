import {act, fireEvent, screen} from '@testing-library/react-native';
import {FakeServer} from '@dev/fakeServer/FakeServer';
import {launchSignedOut, submitSignIn} from '@dev/testing/accountFixture';
import {HeldNetwork} from '@dev/testing/HeldNetwork';
import {launchApp} from '@dev/testing/renderApp';
import {CREDENTIALS} from '@dev/testing/syncFixture';

async function openWelcome(profile = {onboardingDone: true}) {
  const server = new FakeServer();
  server.createAccount(CREDENTIALS.password, {
    email: CREDENTIALS.email,
    ...profile,
  });
  return {server, services: await launchSignedOut(server)};
}

test('an email with capitals and spaces signs in', async () => {
  await openWelcome();

  await submitSignIn({...CREDENTIALS, email: ' Home@Example.com '});

  expect(await screen.findByRole('tab', {name: 'Stock'})).toBeSelected();
});

test('an account without finished onboarding opens it', async () => {
  await openWelcome({onboardingDone: false});

  await submitSignIn(CREDENTIALS);

  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

test.each([
  [{email: ''}, 'Enter your email address'],
  [{email: 'home@example'}, 'Enter an address like name@example.com'],
  [{password: ''}, 'Enter your password'],
  [{password: 'wrong-password'}, 'Email or password incorrect'],
])('%j shows "%s"', async (values, message) => {
  await openWelcome();

  await submitSignIn({...CREDENTIALS, ...values});

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['service_unavailable', /^Can’t reach the server/],
  ['rate_limited', 'Too many attempts. Try again in 1 minute.'],
])('%s is explained', async (code, message) => {
  const {server} = await openWelcome();
  server.refusal = {code};

  await submitSignIn(CREDENTIALS);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the return key during a sign-in sends no second request', async () => {
  const server = new FakeServer();
  const network = new HeldNetwork(server.fetch);
  await launchSignedOut(network);
  await submitSignIn(CREDENTIALS);

  await act(async () =>
    fireEvent(screen.getByLabelText('Password'), 'submitEditing'),
  );
  await act(() => network.deliverAllMessages());

  expect(server.requestLines).toEqual(['POST /auth/login']);
});

test('an expired session returns here with a notice and the email', async () => {
  const {server, services} = await openWelcome();
  await submitSignIn(CREDENTIALS);
  await screen.findByRole('tab', {name: 'Stock'});
  server.revokeAllSessions();

  screen.unmount();
  await launchApp(services);

  expect(
    await screen.findByText(/^Your session has expired/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.email);
});
