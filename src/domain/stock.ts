import type {EntryFields} from './records';
import {toGrams} from './units';

export interface Quantity {
  bags: number;
  grams: number;
}

export interface HoldingKey {
  locationId: string;
  bagTypeId: string;
}

/** The stock of one bag type at one location. */
export type Holding = HoldingKey & Quantity;

export interface Stock extends Quantity {
  /** One for each pair of location and bag type that has entries, including empty ones. */
  holdings: Holding[];
}

/** Calls `onChange` with the signed number of bags for each location that `entry` changes. */
export function forEachStockChange(
  entry: EntryFields,
  onChange: (locationId: string, bags: number, entry: EntryFields) => void,
): void {
  if (entry.kind === 'transfer') {
    onChange(entry.fromLocationId, -entry.bags, entry);
    onChange(entry.toLocationId, entry.bags, entry);
  } else {
    const bags = entry.kind === 'consumption' ? -entry.bags : entry.bags;
    onChange(entry.locationId, bags, entry);
  }
}

function sumQuantities(quantities: readonly Quantity[]): Quantity {
  const sum = {bags: 0, grams: 0};
  for (const {bags, grams} of quantities) {
    sum.bags += bags;
    sum.grams += grams;
  }
  return sum;
}

export function calculateStock(entries: readonly EntryFields[]): Stock {
  const holdings: Holding[] = [];
  const holdingsByLocationId = new Map<string, Map<string, Holding>>();

  function getOrCreateHolding(locationId: string, bagTypeId: string): Holding {
    const holdingsByBagTypeId =
      holdingsByLocationId.get(locationId) ?? new Map<string, Holding>();
    let holding = holdingsByBagTypeId.get(bagTypeId);
    if (!holding) {
      holding = {locationId, bagTypeId, bags: 0, grams: 0};
      holdings.push(holding);
      holdingsByBagTypeId.set(bagTypeId, holding);
      holdingsByLocationId.set(locationId, holdingsByBagTypeId);
    }
    return holding;
  }

  function addBags(locationId: string, bags: number, entry: EntryFields): void {
    const holding = getOrCreateHolding(locationId, entry.bagTypeId);
    holding.bags += bags;
    holding.grams += bags * toGrams(entry.weightKgPerBag);
  }

  entries.forEach(entry => forEachStockChange(entry, addBags));
  return {...sumQuantities(holdings), holdings};
}

/** Sums the holdings that match `filter`. An omitted id matches all. */
export function getStockQuantity(
  stock: Stock,
  filter: Partial<HoldingKey>,
): Quantity {
  return sumQuantities(
    stock.holdings.filter(
      ({locationId, bagTypeId}) =>
        (filter.locationId ?? locationId) === locationId &&
        (filter.bagTypeId ?? bagTypeId) === bagTypeId,
    ),
  );
}
