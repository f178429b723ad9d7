import {getFirstDay, getMonth, getMonthOfYear, type Month} from '../calendar';
import type {Purchase} from '../records';
import {getPeriod, getSeason, type Period, type SeasonMonths} from '../season';
import {toGrams} from '../units';
import {sumPurchases, type Spending} from './totals';

const MIN_SUPPLIER_COUNT = 2;
/** One cheap month in one year may be a promotion. */
const MIN_SAMPLE_COUNT = 2;
const MIN_SAVING_RATIO = 0.01;

export interface AveragePrice extends Spending {
  centsPerKg: number;
}

export interface MonthlyPrice extends AveragePrice {
  month: Month;
}

export interface SupplierPrice extends AveragePrice {
  /** As spelled in the latest purchase. */
  name: string;
}

/** One month's price beside that of the other months of its season and the gap before it. */
export interface PriceSample {
  season: Period;
  price: MonthlyPrice;
  otherCentsPerKg: number;
}

export interface CheapestMonth {
  /** 1 for January. */
  monthOfYear: number;
  /** 0.12 if its purchases cost 12% less than they would have in the other months. */
  savingRatio: number;
  samples: PriceSample[];
}

/** The latest month's price beside the average of all earlier purchases. */
export interface PriceChange {
  latest: MonthlyPrice;
  earlierCentsPerKg: number;
  changeRatio: number;
}

export interface PriceAnalysis {
  /** One item for each month that has purchases, oldest first. */
  trend: MonthlyPrice[];
  /** Null unless two months have a priced purchase. */
  change: PriceChange | null;
  /** Cheapest first. Empty unless there are suppliers to compare. */
  suppliers: SupplierPrice[];
  cheapestMonth: CheapestMonth | null;
}

function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): [Key, Item[]][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return [...groups];
}

function sumValues<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** `purchases` must not be empty. */
function getAveragePrice(purchases: readonly Purchase[]): AveragePrice {
  const spending = sumPurchases(purchases);
  return {
    ...spending,
    centsPerKg: (spending.cents * toGrams(1)) / spending.grams,
  };
}

/** `prices` must have an item other than `excludedPrice`. */
function getOtherCentsPerKg(
  prices: readonly MonthlyPrice[],
  excludedPrice: MonthlyPrice,
): number {
  const others = prices.filter(price => price !== excludedPrice);
  return (
    (sumValues(others, ({cents}) => cents) * toGrams(1)) /
    sumValues(others, ({grams}) => grams)
  );
}

function getPriceChange(
  monthlyPrices: readonly MonthlyPrice[],
): PriceChange | null {
  const latest = monthlyPrices.at(-1);
  if (!latest || monthlyPrices.length === 1) {
    return null;
  }
  const earlierCentsPerKg = getOtherCentsPerKg(monthlyPrices, latest);
  return {
    latest,
    earlierCentsPerKg,
    changeRatio: latest.centsPerKg / earlierCentsPerKg - 1,
  };
}

function listSupplierPrices(purchases: readonly Purchase[]): SupplierPrice[] {
  const suppliers = groupItems(purchases, ({supplier}) =>
    (supplier ?? '').replace(/\s/g, '').toLowerCase(),
  )
    .filter(([key]) => key !== '')
    .map(([, group]) => ({
      name: (group.at(-1)?.supplier ?? '').replace(/\s+/g, ' ').trim(),
      ...getAveragePrice(group),
    }))
    .sort((first, second) => first.centsPerKg - second.centsPerKg);
  return suppliers.length < MIN_SUPPLIER_COUNT ? [] : suppliers;
}

/** Months are compared within their own year, so that inflation does not favour the months of early years. */
function listPriceSamples(
  monthlyPrices: readonly MonthlyPrice[],
  months: SeasonMonths,
): PriceSample[] {
  return groupItems(
    monthlyPrices,
    ({month}) => getPeriod(getFirstDay(month), months).seasonYear,
  )
    .filter(([, prices]) => prices.length > 1)
    .flatMap(([seasonYear, prices]) => {
      const season = getSeason(seasonYear, months);
      return prices.map(price => ({
        season,
        price,
        otherCentsPerKg: getOtherCentsPerKg(prices, price),
      }));
    });
}

function getSavingRatio(samples: readonly PriceSample[]): number {
  const paidCents = sumValues(samples, ({price}) => price.cents);
  const otherCents = sumValues(
    samples,
    ({price, otherCentsPerKg}) => (price.grams * otherCentsPerKg) / toGrams(1),
  );
  return 1 - paidCents / otherCents;
}

function findCheapestMonth(
  monthlyPrices: readonly MonthlyPrice[],
  months: SeasonMonths,
): CheapestMonth | null {
  const candidates = groupItems(
    listPriceSamples(monthlyPrices, months),
    ({price}) => getMonthOfYear(price.month),
  )
    .filter(([, samples]) => samples.length >= MIN_SAMPLE_COUNT)
    .map(([monthOfYear, samples]) => ({
      monthOfYear,
      savingRatio: getSavingRatio(samples),
      samples,
    }))
    .filter(({savingRatio}) => savingRatio >= MIN_SAVING_RATIO)
    .sort((first, second) => second.savingRatio - first.savingRatio);
  return candidates[0] ?? null;
}

function listMonthlyPrices(purchases: readonly Purchase[]): MonthlyPrice[] {
  return groupItems(purchases, ({day}) => getMonth(day)).map(
    ([month, group]) => ({month, ...getAveragePrice(group)}),
  );
}

/** Averages are weighted by kg. The trend covers all purchases; the comparisons exclude free bags, which have no price to compare. */
export function analyzePrices(
  purchases: readonly Purchase[],
  months: SeasonMonths,
): PriceAnalysis {
  const pricedPurchases = purchases.filter(({totalPrice}) => totalPrice > 0);
  const paidPrices = listMonthlyPrices(pricedPurchases);
  return {
    trend: listMonthlyPrices(purchases),
    change: getPriceChange(paidPrices),
    suppliers: listSupplierPrices(pricedPurchases),
    cheapestMonth: findCheapestMonth(paidPrices, months),
  };
}
