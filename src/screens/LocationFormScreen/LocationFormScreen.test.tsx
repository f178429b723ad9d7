import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import {pressButton, typeText} from '@dev/testing/entryActions';
import {loadHousehold} from '@dev/testing/loadHousehold';
import {buildPurchase, CELLAR, GARAGE} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {openSettings} from '@dev/testing/settingsSteps';

const STOCKED_RECORDS = [
  GARAGE,
  CELLAR,
  buildPurchase('2027-01-04', {bags: 12}),
];

test('a double tap on Save adds one location', async () => {
  const services = await renderApp();
  await openSettings(/^Locations/, 'Add location');

  await typeText('Name', ' Barn ');
  const saveButton = screen.getByRole('button', {name: 'Save'});
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(
    await screen.findByRole('button', {name: 'Barn, None in stock'}),
  ).toBeVisible();
  expect((await loadHousehold(services)).locations).toHaveLength(2);
});

test('a renamed location keeps its stock', async () => {
  await renderApp({records: STOCKED_RECORDS});
  await openSettings(/^Locations/, /^Garage/);

  await typeText('Name', 'Carport');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {name: 'Carport, 12 bags in stock'}),
  ).toBeVisible();
});

test.each([
  [false, 'You already have a location with this name'],
  [true, /^An archived location has this name/],
])(
  'refuses the name of a location with archived=%s',
  async (archived, expected) => {
    await renderApp({records: [GARAGE, {...CELLAR, archived}]});
    await openSettings(/^Locations/, 'Add location');

    await typeText('Name', 'cellar');
    await pressButton('Save');

    expect(await screen.findByText(expected)).toBeVisible();
  },
);

test('the last active location says why it has neither Archive nor Delete', async () => {
  await renderApp({records: [GARAGE, {...CELLAR, archived: true}]});

  await openSettings(/^Locations/, /^Garage/);

  expect(screen.getByText(/this is your only active one/)).toBeVisible();
  expect(screen.queryByRole('button', {name: /^(Archive|Delete)/})).toBeNull();
});

test('a location with entries cannot be deleted', async () => {
  await renderApp({records: STOCKED_RECORDS});

  await openSettings(/^Locations/, /^Garage/);

  expect(screen.getByText('Can’t be deleted')).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Delete/})).toBeNull();
});

test('Undo brings a deleted location back', async () => {
  const services = await renderApp({records: STOCKED_RECORDS});
  await openSettings(/^Locations/, /^Cellar/, /^Delete/);
  expect((await loadHousehold(services)).locations).toHaveLength(1);

  await pressButton('Undo');

  expect((await loadHousehold(services)).locations).toMatchObject([
    {id: GARAGE.id},
    {id: CELLAR.id},
  ]);
});

test('archiving a location with stock first says what happens to it', async () => {
  const services = await renderApp({records: STOCKED_RECORDS});

  await openSettings(/^Locations/, /^Garage/, /^Archive/);
  expect(screen.getByText(/^Its stock \(12 bags\) still counts/)).toBeVisible();
  await fireEventAsync.press(screen.getByLabelText('Archive'));

  expect(await screen.findByText('“Garage” archived')).toBeOnTheScreen();
  expect((await loadHousehold(services)).locations[0].archived).toBe(true);
});

test('a name typed before archiving is saved, and the location stays archived', async () => {
  const services = await renderApp({records: STOCKED_RECORDS});
  await openSettings(/^Locations/, /^Cellar/);

  await typeText('Name', 'Old cellar');
  await pressButton(/^Archive/);
  await pressButton('Save');
  await screen.findByText('“Old cellar” saved');

  expect((await loadHousehold(services)).locations[1]).toMatchObject({
    name: 'Old cellar',
    archived: true,
  });
});

test('going back asks before discarding a typed name', async () => {
  await renderApp();
  await openSettings(/^Locations/, 'Add location');

  await typeText('Name', 'Barn');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
