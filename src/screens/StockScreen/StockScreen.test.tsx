import {
  buildBagType,
  buildConsumption,
  buildDailyConsumptions,
  buildPurchase,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {launchApp, renderApp} from '@dev/testing/renderApp';
import {parseIsoDate} from '@domain/calendar';
import {act, fireEvent, screen} from '@testing-library/react-native';

const TODAY = parseIsoDate('2027-01-11');
const PALLET = buildPurchase(TODAY - 20, {bags: 66});
const STEADY_USE = [
  buildPurchase(TODAY - 20, {bags: 68}),
  ...buildDailyConsumptions(TODAY, 14, {bags: 2}),
];

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', {name})));
}

function getHero() {
  return screen.getByTestId('stock-total');
}

describe('labels', () => {
  test('without entries, invites the first purchase', async () => {
    await renderApp();
    expect(
      screen.getByText('No stock yet — add your first purchase'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['20 days left', STEADY_USE, undefined],
    ['Off season', STEADY_USE, '2027-07-01T12:00'],
    ['No recent use', STEADY_USE, '2027-03-01T12:00'],
    ['Not enough data', [PALLET], undefined],
    ['Out of stock', [buildConsumption(TODAY)], undefined],
  ])('the badge reads %s', async (label, records, now) => {
    await renderApp({records, now});
    expect(screen.getByTestId('stock-badge')).toHaveTextContent(label, {
      exact: false,
    });
  });

  test('says how many more entries a date needs', async () => {
    await renderApp({records: [PALLET, buildConsumption(TODAY)]});
    expect(screen.getByText('Log 2 more burns')).toBeOnTheScreen();
  });

  test('says when stock is enough to finish the season', async () => {
    await renderApp({
      records: [...STEADY_USE, buildPurchase(TODAY, {bags: 200})],
    });
    expect(screen.getByText('Enough to finish the season')).toBeOnTheScreen();
  });

  test('suggests the bags to buy', async () => {
    await renderApp({records: STEADY_USE});
    expect(
      screen.getByText('Buy 178 bags to reach season end'),
    ).toBeOnTheScreen();
  });

  test('explains the run-out date with the logged weight', async () => {
    await renderApp({records: STEADY_USE});
    await pressButton(/^Runs out/);
    expect(screen.getByText('420 kg')).toBeOnTheScreen();
  });
});

describe('location cards', () => {
  test('negative stock asks to check the records', async () => {
    await renderApp({records: [buildConsumption(TODAY, {bags: 2})]});
    expect(screen.getByText('−2 bags, check records')).toBeOnTheScreen();
  });

  test('an archived location stays while it holds stock', async () => {
    await renderApp({
      records: [
        GARAGE,
        {...CELLAR, archived: true},
        buildPurchase(TODAY, {locationId: CELLAR.id}),
      ],
    });
    expect(
      screen.getByRole('button', {name: /^Cellar \(archived\), 1 bag/}),
    ).toBeOnTheScreen();
  });

  test('an empty archived location is hidden', async () => {
    await renderApp({records: [GARAGE, {...CELLAR, archived: true}, PALLET]});
    expect(screen.queryByText('Cellar')).toBeNull();
  });
});

describe('−1 bag burned', () => {
  test('three taps and one Undo leave 64 of 66 bags', async () => {
    await renderApp({records: [PALLET]});
    await pressButton('−1 bag burned');
    await pressButton('−1 bag burned');
    await pressButton('−1 bag burned');
    await pressButton('Undo');
    expect(getHero()).toHaveTextContent(/64 bags/);
  });

  test('gives haptic feedback', async () => {
    const {haptics} = await renderApp({records: [PALLET]});
    await pressButton('−1 bag burned');
    expect(haptics.impactCount).toBe(1);
  });

  test('warns when it takes a location below zero', async () => {
    await renderApp({records: [buildPurchase(TODAY), buildConsumption(TODAY)]});
    await pressButton('−1 bag burned');
    expect(screen.getByText(/Garage is now below zero/)).toBeOnTheScreen();
  });

  test('remembers the picked location after a restart', async () => {
    const services = await renderApp({records: [GARAGE, CELLAR, PALLET]});
    await pressButton('Take bags from: Garage');
    await act(async () =>
      fireEvent.press(screen.getByRole('radio', {name: /Cellar/})),
    );
    screen.unmount();
    await launchApp(services);
    expect(
      screen.getByRole('button', {name: 'Take bags from: Cellar'}),
    ).toBeOnTheScreen();
  });

  test('burns the picked bag type', async () => {
    const smallBag = buildBagType({name: 'Small', weightKg: 10});
    const smallBags = buildPurchase(TODAY, {
      bags: 5,
      bagTypeId: smallBag.id,
      weightKgPerBag: 10,
    });
    await renderApp({records: [STANDARD_BAG, smallBag, PALLET, smallBags]});
    await pressButton(/^Take bags from/);
    fireEvent.press(screen.getByRole('radio', {name: /Garage · Small/}));
    await pressButton('−1 bag burned');
    expect(getHero()).toHaveTextContent(/1,030 kg/);
  });

  test('a tap right after a slow load adds to all 200 entries', async () => {
    const services = await renderApp({
      records: [
        buildPurchase(TODAY - 300, {bags: 300}),
        ...buildDailyConsumptions(TODAY, 199),
      ],
    });
    screen.unmount();
    const {getMany} = services.keyValueStorage;
    services.keyValueStorage.getMany = keys =>
      new Promise(resolve => setTimeout(() => resolve(getMany(keys)), 100));
    await launchApp(services);
    await pressButton('−1 bag burned');
    screen.unmount();
    await launchApp(services);
    expect(getHero()).toHaveTextContent(/100 bags/);
  });
});

describe('outlook', () => {
  test('in March, says that spring needs fewer bags than the current pace', async () => {
    await renderApp({
      now: '2027-03-01T12:00',
      records: [
        buildPurchase('2027-01-20', {bags: 38}),
        ...buildDailyConsumptions('2027-03-01', 28),
      ],
    });
    expect(
      screen.getByText('Spring is milder, so about 25 bags should be enough.'),
    ).toBeOnTheScreen();
  });

  test('in November, warns that stock runs out sooner than at the current pace', async () => {
    await renderApp({
      now: '2026-11-01T12:00',
      records: [
        buildPurchase('2026-09-01', {bags: 88}),
        ...buildDailyConsumptions('2026-11-01', 28),
      ],
    });
    expect(
      screen.getByText(/^Colder weeks ahead: likely to run out around/),
    ).toBeOnTheScreen();
  });

  test('off season, says how many bags next winter needs', async () => {
    await renderApp({
      now: '2026-07-01T12:00',
      records: [
        buildPurchase('2025-09-01', {bags: 224}),
        ...buildDailyConsumptions('2026-04-30', 212),
      ],
    });
    expect(
      screen.getByText(/^Buy about 20[01] bags for next winter$/),
    ).toBeOnTheScreen();
  });
});
