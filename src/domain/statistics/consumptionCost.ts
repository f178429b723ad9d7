import type {DayRange} from '../calendar';
import {sliceEntries} from '../entries';
import type {Consumption, Purchase} from '../records';
import {getEntryGrams, toCents} from '../units';
import {sumPurchases, type Ledger, type Spending} from './totals';

type PriceBasis = Omit<Spending, 'bags'>;

function getHoldingKey(entry: Purchase | Consumption): string {
  return `${entry.locationId} ${entry.bagTypeId}`;
}

function addPurchase(
  basesByKey: Map<string, PriceBasis>,
  key: string,
  purchase: Purchase,
): void {
  const {cents, grams} = basesByKey.get(key) ?? {cents: 0, grams: 0};
  basesByKey.set(key, {
    cents: cents + toCents(purchase.totalPrice),
    grams: grams + getEntryGrams(purchase),
  });
}

/**
 * Returns the unrounded cost in cents of the consumptions in `range`, or null if there are no purchases.
 * Each consumption takes the first average price per kg that exists: that of its location and bag type
 * up to its day, that of its bag type up to its day, or that of all purchases.
 */
export function calculateConsumptionCost(
  {purchases, consumptions}: Ledger,
  range: DayRange,
): number | null {
  if (purchases.length === 0) {
    return null;
  }
  const overallBasis = sumPurchases(purchases);
  const basesByHolding = new Map<string, PriceBasis>();
  const basesByBagTypeId = new Map<string, PriceBasis>();
  let purchaseIndex = 0;
  let costCents = 0;
  for (const consumption of sliceEntries(consumptions, range)) {
    let purchase = purchases[purchaseIndex];
    while (purchase && purchase.day <= consumption.day) {
      addPurchase(basesByHolding, getHoldingKey(purchase), purchase);
      addPurchase(basesByBagTypeId, purchase.bagTypeId, purchase);
      purchase = purchases[++purchaseIndex];
    }
    const basis =
      basesByHolding.get(getHoldingKey(consumption)) ??
      basesByBagTypeId.get(consumption.bagTypeId) ??
      overallBasis;
    costCents += (getEntryGrams(consumption) * basis.cents) / basis.grams;
  }
  return costCents;
}
