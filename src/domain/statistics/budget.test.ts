import {buildProfile, buildPurchase} from '@dev/testing/recordBuilders';
import {parseIsoDate} from '../calendar';
import type {Purchase} from '../records';
import type {Pace} from '../runOut';
import {getPeriod} from '../season';
import {calculateBudget} from './budget';

const PROFILE = buildProfile({annualBudget: 1000});
const PALLET = buildPurchase('2026-10-05', {bags: 66, totalPrice: 462});

/** Defaults to 600 kg in stock and 30 kg a day. */
function getBudget(
  purchases: Purchase[],
  date: string,
  paceOverrides: Partial<Pace> = {},
  profile = PROFILE,
) {
  const today = parseIsoDate(date);
  return calculateBudget(purchases, 2026, profile, {
    today,
    period: getPeriod(today, profile),
    stockGrams: 600_000,
    dailyRate: {grams: 420_000, dayCount: 14},
    ...paceOverrides,
  });
}

describe('spending', () => {
  it('includes the purchases of the gap before the season', () => {
    const julyPurchase = buildPurchase('2026-07-10', {totalPrice: 792});
    expect(getBudget([julyPurchase, PALLET], '2027-01-11')).toMatchObject({
      spentCents: 125_400,
      preSeasonCents: 79_200,
    });
  });

  it('excludes the previous season and the following gap', () => {
    const purchases = [
      buildPurchase('2026-04-30'),
      buildPurchase('2027-05-01'),
    ];
    expect(getBudget(purchases, '2027-06-01').spentCents).toBe(0);
  });

  it.each([null, 0])('has no budget when annualBudget is %p', annualBudget => {
    const profile = buildProfile({annualBudget});
    expect(getBudget([], '2027-01-11', {}, profile).budgetCents).toBeNull();
  });
});

describe('projection', () => {
  it('expects no further spending when stock covers the remaining days', () => {
    expect(getBudget([PALLET], '2027-04-10').projection).toMatchObject({
      remainingDays: 20,
      projectedCents: 74_200,
      storedCents: 28_000,
      expectedCents: 46_200,
    });
  });

  it('counts only the stock that the season still needs', () => {
    const {projection} = getBudget([PALLET], '2027-04-10', {
      stockGrams: 900_000,
    });
    expect(projection).toMatchObject({storedCents: 28_000});
  });

  it('treats negative stock as empty', () => {
    const {projection} = getBudget([PALLET], '2027-04-10', {
      stockGrams: -30_000,
    });
    expect(projection).toMatchObject({storedCents: 0, expectedCents: 74_200});
  });

  it('skips free bags when it takes the latest price', () => {
    const gift = buildPurchase('2027-01-02', {totalPrice: 0});
    expect(getBudget([PALLET, gift], '2027-04-10').projection).toMatchObject({
      projectedCents: 74_200,
    });
  });

  it.each([
    ['finished', [PALLET], '2027-05-01', {}],
    ['notStarted', [], '2026-09-30', {}],
    ['noDailyRate', [PALLET], '2027-01-11', {dailyRate: null}],
    ['noPrice', [], '2027-01-11', {}],
  ])('has the status %s', (status, purchases, date, paceOverrides) => {
    expect(getBudget(purchases, date, paceOverrides).projection).toEqual({
      status,
    });
  });
});
