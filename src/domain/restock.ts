import {getCostCents} from './prices';
import type {BagType, Purchase} from './records';
import type {Pace} from './runOut';
import {toGrams} from './units';

export interface Restock {
  bags: number;
  /** At the latest price. Null without a purchase. */
  costCents: number | null;
}

/** Returns the bags to buy to reach season end at the daily rate, or null if none are needed. */
export function suggestRestock(
  {today, period, stockGrams, dailyRate}: Pace,
  bagType: BagType | null,
  latestPurchase: Purchase | null,
): Restock | null {
  if (period.kind === 'gap' || !dailyRate || !bagType) {
    return null;
  }
  const bagGrams = toGrams(bagType.weightKg);
  const remainingDays = period.lastDay - today;
  const bags = Math.ceil(
    (dailyRate.grams * remainingDays - stockGrams * dailyRate.dayCount) /
      (dailyRate.dayCount * bagGrams),
  );
  if (bags <= 0) {
    return null;
  }
  return {
    bags,
    costCents: latestPurchase && getCostCents(bags * bagGrams, latestPurchase),
  };
}
