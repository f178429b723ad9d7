import {createFakeServices} from '@dev/fakes/createFakeServices';
import {FakeClock} from '@dev/fakes/FakeClock';
import {openTestStore} from '@dev/testing/openTestStore';
import {
  buildAdjustment,
  buildConsumption,
  buildDailyConsumptions,
  buildPurchase,
} from '@dev/testing/recordBuilders';
import {parseIsoDate} from '@domain/calendar';
import {
  selectDailyRate,
  selectRestock,
  selectRunOut,
  selectStock,
} from './stockSelectors';

const TODAY = parseIsoDate('2027-01-11');

async function createState(entries, now?) {
  const services = createFakeServices({clock: new FakeClock(now)});
  return (await openTestStore(entries, services)).getState();
}

/** Two bags on each of 14 days, with `stockBags` left. */
function buildSteadyUse(lastDay, stockBags) {
  return [
    buildPurchase(lastDay - 20, {bags: 28 + stockBags}),
    ...buildDailyConsumptions(lastDay, 14, {bags: 2}),
  ];
}

describe('stock', () => {
  test('50 bags of 18.144 kg less 100 half bags is exactly 0 kg', async () => {
    const state = await createState([
      buildPurchase(TODAY - 100, {bags: 50, weightKgPerBag: 18.144}),
      ...buildDailyConsumptions(TODAY, 100, {
        bags: 0.5,
        weightKgPerBag: 18.144,
      }),
    ]);
    expect(selectStock(state)).toMatchObject({bags: 0, grams: 0});
  });
});

describe('daily rate', () => {
  test('counts the 28th day back and not the 29th', async () => {
    const state = await createState(
      [28, 27, 1].map(days => buildConsumption(TODAY - days)),
    );
    expect(selectDailyRate(state)).toEqual({grams: 30_000, dayCount: 27});
  });

  test('leaves out an entry dated tomorrow', async () => {
    const state = await createState(buildDailyConsumptions(TODAY + 1, 11));
    expect(selectDailyRate(state)).toEqual({grams: 150_000, dayCount: 10});
  });

  test('is not changed by a correction', async () => {
    const state = await createState([
      ...buildSteadyUse(TODAY, 40),
      buildAdjustment(TODAY, {bags: -5}),
    ]);
    expect(selectDailyRate(state)).toEqual({grams: 420_000, dayCount: 14});
  });
});

describe('run-out date', () => {
  test.each([
    ['today', TODAY],
    ['yesterday', TODAY - 1],
  ])(
    'is in 20 days for 600 kg after 30 kg a day ending %s',
    async (_label, lastDay) => {
      const state = await createState(buildSteadyUse(lastDay, 40));
      expect(selectRunOut(state)).toMatchObject({
        day: TODAY + 20,
        urgency: 'low',
      });
    },
  );

  test('is in 147 days after three of 66 bags today', async () => {
    const state = await createState([
      buildPurchase(TODAY, {bags: 66}),
      ...[TODAY, TODAY, TODAY].map(day => buildConsumption(day)),
    ]);
    expect(selectRunOut(state)).toMatchObject({
      daysLeft: 147,
      outlastsSeason: true,
    });
  });

  test.each([
    [31, 'normal'],
    [30, 'low'],
    [15, 'low'],
    [14, 'critical'],
  ])('with %d days left has the urgency %s', async (daysLeft, urgency) => {
    const state = await createState(buildSteadyUse(TODAY, 2 * daysLeft));
    expect(selectRunOut(state)).toMatchObject({daysLeft, urgency});
  });

  test('is absent on 1 October with entries from last winter only', async () => {
    const state = await createState(
      [
        buildPurchase('2025-10-01', {bags: 200}),
        ...buildDailyConsumptions('2026-04-01', 150),
      ],
      '2026-10-01T12:00',
    );
    expect(selectRunOut(state)).toEqual({status: 'noRecentUse'});
  });

  test('is absent for negative stock', async () => {
    const state = await createState(buildSteadyUse(TODAY, -2));
    expect(selectRunOut(state)).toEqual({status: 'outOfStock'});
  });

  test('is absent off season, even without stock', async () => {
    const state = await createState(
      buildSteadyUse(TODAY, 0),
      '2027-05-01T00:00',
    );
    expect(selectRunOut(state)).toEqual({status: 'offSeason'});
  });

  test('needs three consumptions', async () => {
    const state = await createState([
      buildPurchase(TODAY, {bags: 9}),
      buildConsumption(TODAY),
    ]);
    expect(selectRunOut(state)).toEqual({
      status: 'notEnoughData',
      missingEntryCount: 2,
    });
  });
});

describe('restock suggestion', () => {
  test('covers the 109 days to 30 April at the latest price', async () => {
    const state = await createState(buildSteadyUse(TODAY, 40));
    expect(selectRestock(state)).toEqual({bags: 178, costCents: 124_600});
  });

  test('is absent when stock is exactly enough', async () => {
    expect(
      selectRestock(await createState(buildSteadyUse(TODAY, 218))),
    ).toBeNull();
  });

  test('takes no price from free bags', async () => {
    const state = await createState([
      ...buildSteadyUse(TODAY, 39),
      buildPurchase(TODAY, {totalPrice: 0}),
    ]);
    expect(selectRestock(state).costCents).toBe(124_600);
  });
});
