import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '@dev/fakes/createFakeServices';
import {FakeDeviceLocale} from '@dev/fakes/FakeDeviceLocale';
import {USER_ID} from '@dev/testing/recordBuilders';
import {launchApp, renderApp} from '@dev/testing/renderApp';

async function relaunchApp(services) {
  screen.unmount();
  await launchApp(services);
}

test('a signed-in user opens on the Stock tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', {name: 'Stock'})).toBeSelected();
});

test('unreadable storage shows a failure that can be retried', async () => {
  const services = await renderApp();
  services.keyValueStorage.readError = new Error('Disk I/O error');
  await relaunchApp(services);
  expect(screen.getByText('Couldn’t open your records')).toBeOnTheScreen();

  services.keyValueStorage.readError = null;
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByRole('tab', {name: 'Stock'})).toBeSelected();
});

test('data from a newer release asks for an update', async () => {
  const services = await renderApp();
  await services.keyValueStorage.setMany({
    [`user:${USER_ID}:formatVersion`]: '999',
  });

  await relaunchApp(services);

  expect(screen.getByText('Update Pelletry')).toBeOnTheScreen();
});

test("without a profile, the language is the phone's", async () => {
  const services = createFakeServices({
    deviceLocale: new FakeDeviceLocale(['nl-BE', 'fr-BE']),
  });
  services.keyValueStorage.readError = new Error('Disk I/O error');

  await launchApp(services);

  expect(screen.getByText('Impossible d’ouvrir vos données')).toBeOnTheScreen();
});
