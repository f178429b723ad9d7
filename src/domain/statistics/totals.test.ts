import {buildConsumption, buildPurchase} from '@dev/testing/recordBuilders';
import {createMonth, parseIsoDate} from '../calendar';
import {
  calculateMonthlyTotals,
  getCentsPerBag,
  getCentsPerKg,
  sumPurchases,
} from './totals';

describe('sumPurchases', () => {
  it('adds prices in whole cents', () => {
    const purchases = [1016.93, 349.05].map(totalPrice =>
      buildPurchase('2026-10-01', {totalPrice}),
    );
    expect(sumPurchases(purchases).cents).toBe(136_598);
  });
});

describe('average prices', () => {
  it('are weighted by quantity', () => {
    const spending = sumPurchases([
      buildPurchase('2026-10-01', {bags: 9, totalPrice: 54}),
      buildPurchase('2026-10-02', {totalPrice: 18.5, weightKgPerBag: 10}),
    ]);
    expect(getCentsPerBag(spending)).toBe(725);
    expect(getCentsPerKg(spending)).toBe(50);
  });

  it('are null without purchases', () => {
    expect(getCentsPerBag(sumPurchases([]))).toBeNull();
    expect(getCentsPerKg(sumPurchases([]))).toBeNull();
  });
});

describe('calculateMonthlyTotals', () => {
  const ledger = {
    purchases: [],
    consumptions: ['2026-10-14', '2026-10-15', '2026-12-10', '2026-12-11'].map(
      date => buildConsumption(date),
    ),
  };
  const monthlyTotals = calculateMonthlyTotals(ledger, {
    firstDay: parseIsoDate('2026-10-15'),
    lastDay: parseIsoDate('2026-12-10'),
  });

  it('includes months without entries', () => {
    expect(monthlyTotals.map(({month}) => month)).toEqual(
      [10, 11, 12].map(monthOfYear => createMonth(2026, monthOfYear)),
    );
  });

  it('counts only the days of a partial month that are in the range', () => {
    expect(monthlyTotals.map(({burned}) => burned.bags)).toEqual([1, 0, 1]);
  });
});
