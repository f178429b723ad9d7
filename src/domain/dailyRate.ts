import type {Day} from './calendar';
import {sliceEntries} from './entries';
import type {Consumption} from './records';
import {getEntryGrams} from './units';

export const RATE_WINDOW_DAYS = 28;
export const MIN_CONSUMPTION_COUNT = 3;
const MIN_RATE_DAYS = 7;

/** `grams` per `dayCount` days. It stays a fraction so that callers can divide last. */
export interface DailyRate {
  grams: number;
  dayCount: number;
}

/** Returns null with too few consumptions overall, or none in the window. */
export function calculateDailyRate(
  consumptions: readonly Consumption[],
  today: Day,
): DailyRate | null {
  const recentConsumptions = sliceEntries(consumptions, {
    firstDay: today - RATE_WINDOW_DAYS + 1,
    lastDay: today,
  });
  const [firstConsumption] = recentConsumptions;
  if (!firstConsumption || consumptions.length < MIN_CONSUMPTION_COUNT) {
    return null;
  }
  // Today counts once it has an entry, so the rate does not dip every morning.
  const hasEntryToday = recentConsumptions.at(-1)?.day === today;
  const elapsedDays = today - firstConsumption.day + (hasEntryToday ? 1 : 0);
  return {
    grams: recentConsumptions.reduce(
      (sum, consumption) => sum + getEntryGrams(consumption),
      0,
    ),
    dayCount: Math.max(elapsedDays, MIN_RATE_DAYS),
  };
}

export function getGramsPerDay(rate: DailyRate): number {
  return rate.grams / rate.dayCount;
}
