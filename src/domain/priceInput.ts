import {toCents} from './units';

export type PriceBasis = 'total' | 'perBag';

/** The total that a rounded price per bag was derived from. */
export interface ExactTotal {
  bags: number;
  cents: number;
}

export interface PriceInput {
  price: number;
  priceBasis: PriceBasis;
  /** Null once the user types a price. */
  exactTotal: ExactTotal | null;
}

/** Only a price per bag that was typed, or whose bags changed, is multiplied: 360.00 for 66 bags is not 66 × 5.45. */
export function getTotalCents(
  {price, priceBasis, exactTotal}: PriceInput,
  bags: number,
): number {
  if (priceBasis === 'total') {
    return toCents(price);
  }
  return exactTotal?.bags === bags ? exactTotal.cents : toCents(price) * bags;
}
