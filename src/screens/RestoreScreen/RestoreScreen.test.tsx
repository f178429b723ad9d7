import {act, screen} from '@testing-library/react-native';
import {launchSignedOut, submitSignIn} from '@dev/testing/accountFixture';
import {pressButton} from '@dev/testing/entryActions';
import {buildDailyConsumptions} from '@dev/testing/recordBuilders';
import {CREDENTIALS, setUpSync} from '@dev/testing/syncFixture';

/** The account has 9 records, and the server sends 4 a page. */
async function setUpServer() {
  const {server, phone} = await setUpSync(4);
  phone.save(...buildDailyConsumptions('2027-01-10', 7));
  await phone.sync();
  await phone.stop();
  return server;
}

async function failRestore() {
  const server = await setUpServer();
  server.refusal = {code: 'service_unavailable', pattern: /sync/};
  const services = await launchSignedOut(server);
  await submitSignIn(CREDENTIALS);
  await screen.findByText('Can’t reach the server');
  return {server, services};
}

test('a second phone shows progress, and no stock before the last page', async () => {
  const server = await setUpServer();
  await launchSignedOut({
    fetch: (url, init) =>
      /since=[1-9]/.test(url)
        ? new Promise((_, reject) =>
            init.signal.addEventListener('abort', reject),
          )
        : server.fetch(url, init),
  });

  await submitSignIn(CREDENTIALS);

  expect(
    await screen.findByRole('progressbar', {name: 'Restoring 5 of 10'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('tab', {name: 'Stock'})).toBeNull();
});

test('a failed restore can be retried', async () => {
  const {server} = await failRestore();
  server.refusal = null;

  await pressButton('Try again');

  expect(await screen.findByRole('tab', {name: 'Stock'})).toBeSelected();
});

test('without a connection the screen says so', async () => {
  const {services} = await failRestore();

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
