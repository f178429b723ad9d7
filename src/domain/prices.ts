import type {Purchase} from './records';
import {getEntryGrams, toCents} from './units';

/** Returns what `grams` cost at the price per kg of `purchase`, unrounded. */
export function getCostCents(grams: number, purchase: Purchase): number {
  return (grams * toCents(purchase.totalPrice)) / getEntryGrams(purchase);
}

/** Returns the latest purchase that has a price. Free bags say nothing about what the next ones cost. */
export function findLatestPricedPurchase(
  purchases: readonly Purchase[],
): Purchase | null {
  return purchases.filter(purchase => purchase.totalPrice > 0).at(-1) ?? null;
}
