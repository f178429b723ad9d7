import type {Day} from './calendar';
import type {Entry} from './records';
import {forEachStockChange, type HoldingKey} from './stock';

export interface LowestStock {
  bags: number;
  /** The first day that ends with `bags`. */
  day: Day;
  /** True if `bags` is also the stock after all entries. */
  isCurrent: boolean;
}

/**
 * Returns the lowest stock of a holding from `firstDay` onward, which is the
 * most that an entry on that day can take. It compares the ends of days,
 * because a purchase has no time of day.
 */
export function findLowestStock(
  entries: readonly Entry[],
  {locationId, bagTypeId}: HoldingKey,
  firstDay: Day,
): LowestStock {
  let lowest = {bags: Infinity, day: firstDay};
  let day = firstDay;
  let bags = 0;

  function closeDay(): void {
    if (bags < lowest.bags) {
      lowest = {bags, day};
    }
  }

  function addBags(changedLocationId: string, changedBags: number): void {
    if (changedLocationId === locationId) {
      bags += changedBags;
    }
  }

  for (const entry of entries) {
    if (entry.day > day) {
      closeDay();
      day = entry.day;
    }
    if (entry.bagTypeId === bagTypeId) {
      forEachStockChange(entry, addBags);
    }
  }
  closeDay();
  return {...lowest, isCurrent: lowest.bags === bags};
}
