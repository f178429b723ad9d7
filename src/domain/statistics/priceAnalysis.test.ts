import {buildPurchase} from '@dev/testing/recordBuilders';
import {DEFAULT_SEASON_MONTHS} from '../season';
import {analyzePrices} from './priceAnalysis';

/** Each row is a date, the price of one 10 kg bag, and a supplier. */
function analyzeRows(...rows: [string, number, string?][]) {
  const purchases = rows.map(([date, totalPrice, supplier = null]) =>
    buildPurchase(date, {weightKgPerBag: 10, totalPrice, supplier}),
  );
  return analyzePrices(purchases, DEFAULT_SEASON_MONTHS);
}

describe('price trend', () => {
  it('weights the purchases of a month by kg', () => {
    const purchases = [
      buildPurchase('2026-10-01', {bags: 9, totalPrice: 54}),
      buildPurchase('2026-10-20', {bags: 1, totalPrice: 21}),
    ];
    expect(analyzePrices(purchases, DEFAULT_SEASON_MONTHS).trend).toMatchObject(
      [{centsPerKg: 50}],
    );
  });

  it('includes free bags', () => {
    const {trend} = analyzeRows(['2026-10-01', 5], ['2026-10-02', 0]);
    expect(trend).toMatchObject([{centsPerKg: 25}]);
  });
});

describe('price change', () => {
  it('is null when all earlier bags were free', () => {
    const {change} = analyzeRows(['2026-10-01', 0], ['2026-11-01', 5]);
    expect(change).toBeNull();
  });
});

describe('supplier prices', () => {
  it('merges names that differ in case or spacing, under the latest spelling', () => {
    const {suppliers} = analyzeRows(
      ['2026-10-01', 4, 'valleytimber'],
      ['2026-10-02', 7, 'Garden centre'],
      ['2026-10-03', 5, 'VALLEY TIMBER'],
      ['2026-10-04', 6, ' Valley  Timber '],
    );
    expect(suppliers).toMatchObject([
      {name: 'Valley Timber', centsPerKg: 50, bags: 3},
      {name: 'Garden centre', centsPerKg: 70, bags: 1},
    ]);
  });

  it('is empty with one named supplier', () => {
    const {suppliers} = analyzeRows(
      ['2026-10-01', 4, 'Valley Timber'],
      ['2026-10-02', 5],
      ['2026-10-03', 6, ' '],
    );
    expect(suppliers).toEqual([]);
  });
});

describe('cheapest month', () => {
  it('compares months within their own year, whatever the inflation', () => {
    const {cheapestMonth} = analyzeRows(
      ['2022-12-01', 2],
      ['2025-07-01', 4],
      ['2025-12-01', 5],
      ['2026-07-01', 8],
      ['2026-12-01', 10],
    );
    expect(cheapestMonth?.monthOfYear).toBe(7);
    expect(cheapestMonth?.savingRatio).toBeCloseTo(0.2);
  });

  it('is null with one year of purchases', () => {
    const {cheapestMonth} = analyzeRows(['2026-07-01', 4], ['2026-12-01', 5]);
    expect(cheapestMonth).toBeNull();
  });

  it('is null when every month costs the same', () => {
    const {cheapestMonth} = analyzeRows(
      ['2025-07-01', 5],
      ['2025-12-01', 5],
      ['2026-07-01', 6],
      ['2026-12-01', 6],
    );
    expect(cheapestMonth).toBeNull();
  });
});
