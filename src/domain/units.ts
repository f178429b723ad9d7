import type {WeightUnit} from './records';

const GRAMS_PER_UNIT: Record<WeightUnit, number> = {kg: 1000, lb: 453.59237};
const CENTS_PER_UNIT = 100;

export function toGrams(weight: number, unit: WeightUnit = 'kg'): number {
  return Math.round(weight * GRAMS_PER_UNIT[unit]);
}

export function fromGrams(grams: number, unit: WeightUnit = 'kg'): number {
  return grams / GRAMS_PER_UNIT[unit];
}

/** Returns the weight with the fewest decimals that converts back to `grams`: 40 lb for 18,144 g, not 40.001. */
export function getShortestWeight(grams: number, unit: WeightUnit): number {
  const weight = fromGrams(grams, unit);
  return (
    [0, 1, 2, 3]
      .map(decimalCount => Number(weight.toFixed(decimalCount)))
      .find(roundedWeight => toGrams(roundedWeight, unit) === grams) ?? weight
  );
}

export function toCents(amount: number): number {
  return Math.round(amount * CENTS_PER_UNIT);
}

export function fromCents(cents: number): number {
  return cents / CENTS_PER_UNIT;
}

/** The result is a multiple of 0.5, which floating point adds without error. */
export function getEntryGrams(entry: {
  bags: number;
  weightKgPerBag: number;
}): number {
  return entry.bags * toGrams(entry.weightKgPerBag);
}
