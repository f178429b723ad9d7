import {
  getFirstDay,
  getLastDay,
  listMonths,
  type DayRange,
  type Month,
} from '../calendar';
import {sliceEntries} from '../entries';
import type {Consumption, Purchase} from '../records';
import type {Quantity} from '../stock';
import {getEntryGrams, toCents, toGrams} from '../units';

/** The only entries that statistics read, each list sorted oldest first. */
export interface Ledger {
  purchases: readonly Purchase[];
  consumptions: readonly Consumption[];
}

export interface Spending extends Quantity {
  cents: number;
}

export interface Totals {
  burned: Quantity;
  purchased: Spending;
}

export interface MonthlyTotals extends Totals {
  month: Month;
}

export function sumConsumptions(
  consumptions: readonly Consumption[],
): Quantity {
  const sum = {bags: 0, grams: 0};
  for (const consumption of consumptions) {
    sum.bags += consumption.bags;
    sum.grams += getEntryGrams(consumption);
  }
  return sum;
}

export function sumPurchases(purchases: readonly Purchase[]): Spending {
  const sum = {bags: 0, grams: 0, cents: 0};
  for (const purchase of purchases) {
    sum.bags += purchase.bags;
    sum.grams += getEntryGrams(purchase);
    sum.cents += toCents(purchase.totalPrice);
  }
  return sum;
}

/** Returns null without bags. */
export function getCentsPerBag({cents, bags}: Spending): number | null {
  return bags === 0 ? null : cents / bags;
}

/** Returns null without weight. */
export function getCentsPerKg({
  cents,
  grams,
}: Omit<Spending, 'bags'>): number | null {
  return grams === 0 ? null : (cents * toGrams(1)) / grams;
}

export function calculateTotals(ledger: Ledger, range: DayRange): Totals {
  return {
    burned: sumConsumptions(sliceEntries(ledger.consumptions, range)),
    purchased: sumPurchases(sliceEntries(ledger.purchases, range)),
  };
}

/** Returns one item for each month that `range` touches. Days outside `range` are not counted. */
export function calculateMonthlyTotals(
  ledger: Ledger,
  range: DayRange,
): MonthlyTotals[] {
  return listMonths(range).map(month => ({
    month,
    ...calculateTotals(ledger, {
      firstDay: Math.max(getFirstDay(month), range.firstDay),
      lastDay: Math.min(getLastDay(month), range.lastDay),
    }),
  }));
}
