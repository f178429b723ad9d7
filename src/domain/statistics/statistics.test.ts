import {
  buildAdjustment,
  buildBagType,
  buildConsumption,
  buildProfile,
  buildPurchase,
  buildTransfer,
  CELLAR,
} from '@dev/testing/recordBuilders';
import {createMonth, parseIsoDate} from '../calendar';
import {calculateDailyRate} from '../dailyRate';
import {filterByKind, mergeEntries} from '../entries';
import type {Entry} from '../records';
import {getGapBefore, getPeriod, getSeason, type Period} from '../season';
import {calculateStock} from '../stock';
import {calculateStatistics} from './statistics';
import {getCentsPerBag, getCentsPerKg} from './totals';

// Expected values were calculated from these entries in exact fractions, without the code under test.
const TODAY = parseIsoDate('2027-01-11');
const PROFILE = buildProfile({annualBudget: 1000});
const IN_CELLAR = {locationId: CELLAR.id};
const SMALL_IN_CELLAR = {
  ...IN_CELLAR,
  bagTypeId: buildBagType({name: 'Small', weightKg: 10}).id,
  weightKgPerBag: 10,
};
const ENTRIES = [
  buildPurchase('2025-07-10', {bags: 40, totalPrice: 240, supplier: 'mill'}),
  buildConsumption('2025-11-10', {bags: 8}),
  buildPurchase('2025-12-05', {
    ...IN_CELLAR,
    bags: 10,
    totalPrice: 75,
    supplier: 'Shop',
  }),
  buildConsumption('2025-12-15', {...IN_CELLAR, bags: 10}),
  buildConsumption('2026-01-11', {bags: 7}),
  buildConsumption('2026-01-25', {bags: 8}),
  buildConsumption('2026-03-03', {bags: 5}),
  buildConsumption('2026-05-04', {bags: 1}),
  buildPurchase('2026-07-08', {bags: 60, totalPrice: 378, supplier: 'Mill'}),
  buildConsumption('2026-10-12', {bags: 6}),
  buildConsumption('2026-11-09', {bags: 10.5}),
  buildPurchase('2026-12-02', {...SMALL_IN_CELLAR, bags: 20, totalPrice: 110}),
  buildPurchase('2026-12-20', {bags: 10, totalPrice: 81, supplier: 'Shop'}),
  buildConsumption('2026-12-22', {...SMALL_IN_CELLAR, bags: 12}),
  buildConsumption('2027-01-01', {bags: 4}),
  buildConsumption('2027-01-10', {...IN_CELLAR, bags: 4}),
];

function getStatistics(period: Period | null, extraEntries: Entry[] = []) {
  const entries = mergeEntries(ENTRIES, extraEntries);
  const purchases = filterByKind(entries, 'purchase');
  const consumptions = filterByKind(entries, 'consumption');
  const pace = {
    today: TODAY,
    period: getPeriod(TODAY, PROFILE),
    stockGrams: calculateStock(entries).grams,
    dailyRate: calculateDailyRate(consumptions, TODAY),
  };
  return calculateStatistics({purchases, consumptions}, PROFILE, pace, period);
}

describe('the running season', () => {
  const season = getSeason(2026, PROFILE);
  const statistics = getStatistics(season);

  it('has totals without the summer purchase', () => {
    expect(statistics.totals).toEqual({
      burned: {bags: 36.5, grams: 487_500},
      purchased: {bags: 30, grams: 350_000, cents: 19_100},
    });
  });

  it('has average prices', () => {
    const {purchased} = statistics.totals;
    expect(getCentsPerBag(purchased)).toBeCloseTo(636.667);
    expect(getCentsPerKg(purchased)).toBeCloseTo(54.571);
  });

  it('has the cost of bags burned', () => {
    expect(statistics.burnedCostCents).toBeCloseTo(22_338.818);
  });

  it('has monthly consumption from October to April', () => {
    expect(statistics.monthlyTotals.map(({burned}) => burned.grams)).toEqual([
      90_000, 157_500, 120_000, 120_000, 0, 0, 0,
    ]);
  });

  it('has monthly purchases', () => {
    expect(
      statistics.monthlyTotals.map(({purchased}) => purchased.bags),
    ).toEqual([0, 0, 30, 0, 0, 0, 0]);
  });

  it('ranks January before December, which it ties with', () => {
    expect(statistics.peakMonths.map(({month}) => month)).toEqual([
      createMonth(2026, 11),
      createMonth(2027, 1),
      createMonth(2026, 12),
    ]);
  });

  it('compares to the previous season up to 11 January', () => {
    expect(statistics.comparison).toMatchObject({
      previous: {grams: 375_000},
      changeRatio: 0.3,
    });
  });

  it('has a curve for each season', () => {
    expect(
      statistics.seasonCurves.map(({months}) => months.map(({grams}) => grams)),
    ).toEqual([
      [90_000, 157_500, 120_000, 120_000, null, null, null],
      [null, 120_000, 150_000, 225_000, 0, 75_000, 0],
    ]);
  });

  it('projects 12 kg a day for 109 days at 0.54 a kg, with 927.5 kg in stock', () => {
    expect(statistics.budget).toMatchObject({
      budgetCents: 100_000,
      spentCents: 56_900,
      preSeasonCents: 37_800,
      projection: {
        projectedCents: 127_532,
        storedCents: 50_085,
        expectedCents: 77_447,
      },
    });
  });

  it('has the price trend of all purchases', () => {
    expect(statistics.prices.trend.map(({centsPerKg}) => centsPerKg)).toEqual(
      [40, 50, 42, 54.571].map(price => expect.closeTo(price)),
    );
  });

  it('compares the price of December to 693.00 for 1,650 kg before it', () => {
    expect(statistics.prices.change).toMatchObject({
      earlierCentsPerKg: 42,
      changeRatio: expect.closeTo(0.29932, 5),
    });
  });

  it('has supplier prices', () => {
    expect(statistics.prices.suppliers).toMatchObject([
      {name: 'Mill', centsPerKg: 41.2},
      {name: 'Shop', centsPerKg: 52},
    ]);
  });

  it('has July as the cheapest month', () => {
    expect(statistics.prices.cheapestMonth).toMatchObject({
      monthOfYear: 7,
      savingRatio: expect.closeTo(0.21885, 5),
    });
  });

  it('is unchanged by a transfer', () => {
    const transfer = buildTransfer('2026-12-01', {bags: 20});
    expect(getStatistics(season, [transfer])).toEqual(statistics);
  });
});

describe('the previous season', () => {
  const statistics = getStatistics(getSeason(2025, PROFILE));

  it('has the cost of bags burned at the prices of that time', () => {
    expect(statistics.burnedCostCents).toBeCloseTo(24_300);
  });

  it('has a final budget', () => {
    expect(statistics.budget).toMatchObject({
      spentCents: 31_500,
      projection: {status: 'finished'},
    });
  });

  it('is unchanged by an adjustment', () => {
    const adjustment = buildAdjustment('2024-12-01', {bags: 20});
    expect(getStatistics(statistics.period, [adjustment])).toEqual(statistics);
  });
});

describe('the gap between the seasons', () => {
  const statistics = getStatistics(getGapBefore(2026, PROFILE));

  it('has its own totals', () => {
    expect(statistics.totals).toMatchObject({
      burned: {grams: 15_000},
      purchased: {cents: 37_800},
    });
  });

  it('omits months without consumption from the peak months', () => {
    expect(statistics.peakMonths).toMatchObject([
      {month: createMonth(2026, 5)},
    ]);
  });

  it('has the budget of the following season', () => {
    expect(statistics.budget.season.seasonYear).toBe(2026);
  });
});

describe('all time', () => {
  const statistics = getStatistics(null);

  it('has the totals of every entry', () => {
    expect(statistics.totals).toEqual({
      burned: {bags: 75.5, grams: 1_072_500},
      purchased: {bags: 140, grams: 2_000_000, cents: 88_400},
    });
  });

  it('has the cost of bags burned', () => {
    expect(statistics.burnedCostCents).toBeCloseTo(47_238.818);
  });

  it('counts each gap with the season that follows it', () => {
    expect(statistics.seasonTotals).toMatchObject([
      {burned: {grams: 570_000}, purchased: {cents: 31_500}},
      {burned: {grams: 502_500}, purchased: {cents: 56_900}},
    ]);
  });
});
