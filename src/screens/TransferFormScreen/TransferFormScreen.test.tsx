import {
  openEntry,
  openNewEntry,
  pressButton,
  readStoredEntries,
  selectRadio,
  typeText,
} from '@dev/testing/entryActions';
import {
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {screen} from '@testing-library/react-native';

const RECORDS = [GARAGE, CELLAR, buildPurchase('2026-10-01', {bags: 66})];

async function openForm(records = RECORDS) {
  const services = await renderApp({records});
  await openNewEntry('Move bags');
  return services;
}

it('moves bags from the stocked location to the other', async () => {
  const services = await openForm();
  await typeText('Bags to move', '10');
  await pressButton('Save move');

  expect((await readStoredEntries(services)).at(-1)).toMatchObject({
    kind: 'transfer',
    bags: 10,
    fromLocationId: GARAGE.id,
    toLocationId: CELLAR.id,
  });
});

it.each([/^From Cellar/, /^To Garage/])(
  'swaps the locations on selecting %s',
  async name => {
    await openForm();
    await selectRadio(name);

    expect(screen.getByRole('radio', {name: /^From Cellar/})).toBeChecked();
    expect(screen.getByRole('radio', {name: /^To Garage/})).toBeChecked();
  },
);

it('warns when the source holds fewer bags', async () => {
  await openForm();
  await typeText('Bags to move', '70');

  expect(
    screen.getByText('Garage has 66 bags. This takes it to −4.'),
  ).toBeOnTheScreen();
});

it('has the user add a second location, then moves bags to it', async () => {
  await openForm([GARAGE, buildPurchase('2026-10-01')]);
  await pressButton('Add location');
  await typeText('Name', 'Shed');
  await pressButton(/^Save/);

  expect(screen.getByRole('radio', {name: /^To Shed/})).toBeChecked();
});

it('edits a move to a location that is now archived', async () => {
  const transfer = buildTransfer('2026-10-02');
  const services = await renderApp({
    records: [GARAGE, {...CELLAR, archived: true}, transfer],
  });
  await openEntry(/^Moved/);
  await typeText('Bags to move', '4');
  await pressButton('Save changes');

  expect(await readStoredEntries(services)).toMatchObject([
    {id: transfer.id, at: transfer.at, bags: 4, toLocationId: CELLAR.id},
  ]);
});
