import {
  openNewEntry,
  pickDate,
  pressButton,
  readStoredEntries,
  selectRadio,
  typeText,
} from '@dev/testing/entryActions';
import {
  buildBagType,
  buildConsumption,
  buildPurchase,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {formatIsoDate} from '@domain/calendar';
import {screen} from '@testing-library/react-native';

/** The records say 22 bags, and the last one was burned three days ago. */
const ENTRIES = [
  buildPurchase('2026-12-01', {bags: 23}),
  buildConsumption('2027-01-08'),
];

async function openCount(countText) {
  const services = await renderApp({records: [GARAGE, CELLAR, ...ENTRIES]});
  await openNewEntry('Count stock');
  if (countText !== undefined) {
    await typeText('Bags in Garage now', countText);
  }
  return services;
}

async function saveCount(services) {
  await pressButton('Save count');
  return (await readStoredEntries(services))
    .slice(ENTRIES.length)
    .map(({kind, day, bags}) => [kind, formatIsoDate(day), bags]);
}

it('spreads burned bags over the days since the last consumption', async () => {
  const services = await openCount('17.5');

  expect(await saveCount(services)).toEqual([
    ['consumption', '2027-01-09', 1.5],
    ['consumption', '2027-01-10', 1.5],
    ['consumption', '2027-01-11', 1.5],
  ]);
});

it('spreads them from a date that the user picks', async () => {
  const services = await openCount('16');
  await pickDate(/^Burned since/, new Date(2027, 0, 10));

  expect(await saveCount(services)).toEqual([
    ['consumption', '2027-01-10', 3],
    ['consumption', '2027-01-11', 3],
  ]);
});

it('removes all spread entries with one Undo', async () => {
  const services = await openCount('16');
  await pressButton('Save count');
  await pressButton('Undo');

  expect(await readStoredEntries(services)).toEqual(ENTRIES);
});

it('corrects a shortfall with another cause', async () => {
  const services = await openCount('16');
  await selectRadio(/^Something else/);

  expect(await saveCount(services)).toEqual([['adjustment', '2027-01-11', -6]]);
});

it('corrects a surplus', async () => {
  const services = await openCount('25');

  expect(await saveCount(services)).toEqual([['adjustment', '2027-01-11', 3]]);
});

it('stores nothing when the records are right', async () => {
  const services = await openCount();

  expect(await saveCount(services)).toEqual([]);
  expect(screen.getByText('Your records were right')).toBeOnTheScreen();
});

it('refuses an emptied count instead of reading it as zero', async () => {
  const services = await openCount('');

  expect(await saveCount(services)).toEqual([]);
  expect(screen.getByText('Enter a number')).toBeOnTheScreen();
});

it('starts from the records of the selected location', async () => {
  await openCount();
  await pressButton(/^Location/);
  await selectRadio('Cellar');

  expect(screen.getByLabelText('Bags in Cellar now')).toHaveDisplayValue('0');
});

it('spreads a second bag type over the same days as the first', async () => {
  const oakBag = buildBagType({name: 'Oak'});
  await renderApp({
    records: [
      STANDARD_BAG,
      oakBag,
      ...ENTRIES,
      buildPurchase('2026-11-01', {bagTypeId: oakBag.id, bags: 10}),
    ],
  });
  await openNewEntry('Count stock');
  await typeText('Bags in Garage (Standard) now', '19');
  await pressButton('Save and count Garage (Oak)');
  await typeText('Bags in Garage (Oak) now', '7');

  expect(screen.getByText('Spread over the last 3 days')).toBeOnTheScreen();
});

it('offers an archived bag type in stock when opened from a location card', async () => {
  const oldBag = buildBagType({name: 'Old', archived: true});
  await renderApp({
    records: [
      STANDARD_BAG,
      oldBag,
      ...ENTRIES,
      buildPurchase('2026-11-01', {bagTypeId: oldBag.id, bags: 4}),
    ],
  });
  await pressButton(/^Garage, /);
  await pressButton(/^Count stock/);
  await pressButton(/^Bag type/);
  await selectRadio(/^Old \(archived\)/);

  expect(screen.getByText('Your records say 4')).toBeOnTheScreen();
});

it('says that it could not sync', async () => {
  await openCount();

  expect(await screen.findByText(/^Could not sync/)).toBeOnTheScreen();
});

it('asks before discarding a typed count', async () => {
  await openCount('16');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('takes opening stock for each location and bag type in turn', async () => {
  const premiumBag = buildBagType({name: 'Premium'});
  const services = await renderApp({
    records: [GARAGE, CELLAR, STANDARD_BAG, premiumBag],
  });
  await pressButton('I already have bags at home');
  await typeText('Bags in Garage (Standard) now', '40');
  await pressButton('Save and count Garage (Premium)');
  await typeText('Bags in Garage (Premium) now', '0');
  await pressButton('Save and count Cellar (Standard)');
  services.clock.advanceTime(1000);
  await typeText('Bags in Cellar (Standard) now', '5');
  await pressButton('Save count');

  expect(await readStoredEntries(services)).toMatchObject([
    {bags: 40, locationId: GARAGE.id, bagTypeId: STANDARD_BAG.id},
    {bags: 5, locationId: CELLAR.id, bagTypeId: STANDARD_BAG.id},
  ]);
});
