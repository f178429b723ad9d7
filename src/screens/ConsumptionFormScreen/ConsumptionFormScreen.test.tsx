import {
  openEntry,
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
  buildDailyConsumptions,
  buildPurchase,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {screen} from '@testing-library/react-native';

const PURCHASE = buildPurchase('2026-09-01', {bags: 10});
const ANY_WARNING = /This takes/;

async function openForm(records) {
  const services = await renderApp({records});
  await openNewEntry('Add consumption');
  return services;
}

it('steps in half bags and saves at the current time', async () => {
  const services = await openForm([PURCHASE]);
  await pressButton('Increase');
  await pressButton('Save consumption');

  expect((await readStoredEntries(services)).at(-1)).toMatchObject({
    kind: 'consumption',
    bags: 1.5,
    at: new Date(2027, 0, 11, 12).toISOString(),
  });
});

it.each([
  ['0.3', 'Enter 0.5 or more'],
  ['1.2', 'Enter whole or half bags, such as 1 or 1.5'],
  ['100.5', 'Enter 100 or less'],
])('refuses %s bags', async (text, error) => {
  await openForm([PURCHASE]);
  await typeText('Bags burned', text);
  await pressButton('Save consumption');

  expect(screen.getByText(error)).toBeOnTheScreen();
});

describe('an archived location that holds bags', () => {
  const records = [
    GARAGE,
    {...CELLAR, archived: true},
    PURCHASE,
    buildPurchase('2026-09-02', {locationId: CELLAR.id}),
  ];

  it('is hidden from the picker', async () => {
    await openForm(records);

    expect(screen.queryByRole('radio', {name: /Cellar/})).toBeNull();
  });

  it('is selected when the form is opened from its card', async () => {
    await renderApp({records});
    await pressButton(/^Cellar \(archived\)/);
    await pressButton(/^Add consumption/);

    expect(
      screen.getByRole('radio', {name: /Cellar \(archived\)/}),
    ).toBeChecked();
  });
});

describe('the bag type', () => {
  const premiumBag = buildBagType({name: 'Premium'});
  const records = [
    GARAGE,
    CELLAR,
    STANDARD_BAG,
    premiumBag,
    PURCHASE,
    buildPurchase('2026-09-02', {
      locationId: CELLAR.id,
      bagTypeId: premiumBag.id,
    }),
  ];

  it('follows the stock of the selected location', async () => {
    await openForm(records);
    await selectRadio(/Cellar/);

    expect(screen.getByText('Premium · 15 kg')).toBeOnTheScreen();
  });

  it('stays once the user has picked it', async () => {
    await openForm(records);
    await pressButton(/^Bag type/);
    await selectRadio(/^Standard/);
    await selectRadio(/Cellar/);

    expect(
      screen.getByText('Cellar (Standard) has 0 bags. This takes it to −1.'),
    ).toBeOnTheScreen();
  });
});

describe('the below-zero warning', () => {
  it('names the stock and the result', async () => {
    await openForm([PURCHASE]);
    await typeText('Bags burned', '10,5');

    expect(
      screen.getByText('Garage has 10 bags. This takes it to −0.5.'),
    ).toBeOnTheScreen();
  });

  it('does not prevent saving', async () => {
    const services = await openForm([]);
    await pressButton('Save consumption');

    expect(await readStoredEntries(services)).toHaveLength(1);
  });

  it('considers the dates after a backdated entry', async () => {
    await openForm([
      PURCHASE,
      buildConsumption('2026-12-01', {bags: 10}),
      buildPurchase('2027-01-04', {bags: 66}),
    ]);
    await typeText('Bags burned', '5');
    await pickDate(/^When/, new Date(2026, 9, 15, 8));

    expect(
      screen.getByText(/^This takes Garage to −5 bags on .*December.*2026/),
    ).toBeOnTheScreen();
  });

  it('leaves the edited entry out of the sum', async () => {
    await renderApp({
      records: [PURCHASE, buildConsumption('2026-12-01', {bags: 10})],
    });
    await openEntry(/^Burned/);

    expect(screen.getByDisplayValue('10')).toBeOnTheScreen();
    expect(screen.queryByText(ANY_WARNING)).toBeNull();
  });

  it('is absent for the last half of 50 bags of 18.144 kg', async () => {
    const weightKgPerBag = 18.144;
    await openForm([
      {...STANDARD_BAG, weightKg: weightKgPerBag},
      buildPurchase('2026-09-01', {bags: 50, weightKgPerBag}),
      ...buildDailyConsumptions('2027-01-10', 99, {bags: 0.5, weightKgPerBag}),
    ]);
    await pressButton('Decrease');

    expect(screen.queryByText(ANY_WARNING)).toBeNull();
  });
});
