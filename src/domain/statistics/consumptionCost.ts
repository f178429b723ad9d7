import type {DayRange} from '../calendar';
import {sliceEntries} from '../entries';
import type {Purchase} from '../records';
import {getEntryGrams, toCents} from '../units';
import {sumPurchases, type Ledger, type Spending} from './totals';

type PriceBasis = Omit<Spending, 'bags'>;

/** The purchases of one bag type so far, in total and at each location. */
interface BagTypeBasis extends PriceBasis {
  byLocationId: Map<string, PriceBasis>;
}

function addPurchase(
  basis: PriceBasis | undefined,
  purchase: Purchase,
): PriceBasis {
  return {
    cents: (basis?.cents ?? 0) + toCents(purchase.totalPrice),
    grams: (basis?.grams ?? 0) + getEntryGrams(purchase),
  };
}

function recordPurchase(
  basesByBagTypeId: Map<string, BagTypeBasis>,
  purchase: Purchase,
): void {
  const {bagTypeId, locationId} = purchase;
  const basis = basesByBagTypeId.get(bagTypeId);
  const byLocationId = basis?.byLocationId ?? new Map<string, PriceBasis>();
  byLocationId.set(
    locationId,
    addPurchase(byLocationId.get(locationId), purchase),
  );
  basesByBagTypeId.set(bagTypeId, {
    ...addPurchase(basis, purchase),
    byLocationId,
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
  const basesByBagTypeId = new Map<string, BagTypeBasis>();
  let purchaseIndex = 0;
  let costCents = 0;
  for (const consumption of sliceEntries(consumptions, range)) {
    let purchase = purchases[purchaseIndex];
    while (purchase && purchase.day <= consumption.day) {
      recordPurchase(basesByBagTypeId, purchase);
      purchase = purchases[++purchaseIndex];
    }
    const bagTypeBasis = basesByBagTypeId.get(consumption.bagTypeId);
    const basis =
      bagTypeBasis?.byLocationId.get(consumption.locationId) ??
      bagTypeBasis ??
      overallBasis;
    costCents += (getEntryGrams(consumption) * basis.cents) / basis.grams;
  }
  return costCents;
}
