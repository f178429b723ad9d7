import {getCostCents} from '../prices';
import type {BagType, Purchase} from '../records';
import {toGrams} from '../units';
import type {Forecast} from './forecast';

/** The bags to buy to reach the end of the forecast's season. */
export interface Order {
  bags: number;
  mildWinterBags: number;
  coldWinterBags: number;
  /** What a usual winter leaves over. */
  surplusBags: number;
  /** Of `bags` at the latest price. Null without a purchase. */
  costCents: number | null;
}

export function calculateOrder(
  {remainingDemandGrams, spread}: Forecast,
  stockGrams: number,
  bagType: BagType,
  latestPurchase: Purchase | null,
): Order {
  const bagGrams = toGrams(bagType.weightKg);

  function countMissingBags(demandScale: number): number {
    const missingGrams = demandScale * remainingDemandGrams - stockGrams;
    return Math.max(0, Math.ceil(missingGrams / bagGrams));
  }

  const bags = countMissingBags(1);
  return {
    bags,
    mildWinterBags: countMissingBags(1 - spread),
    coldWinterBags: countMissingBags(1 + spread),
    surplusBags: Math.max(
      0,
      Math.floor((stockGrams - remainingDemandGrams) / bagGrams),
    ),
    costCents: latestPurchase && getCostCents(bags * bagGrams, latestPurchase),
  };
}
