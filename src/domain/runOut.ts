import type {Day} from './calendar';
import {MIN_CONSUMPTION_COUNT, type DailyRate} from './dailyRate';
import type {Period} from './season';

const CRITICAL_DAYS_LEFT = 14;
const LOW_DAYS_LEFT = 30;

export type Urgency = 'normal' | 'low' | 'critical';

export type RunOut =
  | {status: 'noEntries' | 'offSeason' | 'outOfStock' | 'noRecentUse'}
  | {status: 'notEnoughData'; missingEntryCount: number}
  | {
      status: 'estimated';
      day: Day;
      daysLeft: number;
      urgency: Urgency;
      outlastsSeason: boolean;
    };

/** What the run-out date and the restock suggestion are calculated from. */
export interface Pace {
  today: Day;
  /** The period that contains `today`. */
  period: Period;
  stockGrams: number;
  dailyRate: DailyRate | null;
}

export function getUrgency(daysLeft: number): Urgency {
  if (daysLeft <= CRITICAL_DAYS_LEFT) {
    return 'critical';
  }
  return daysLeft <= LOW_DAYS_LEFT ? 'low' : 'normal';
}

export function estimateRunOut(
  {today, period, stockGrams, dailyRate}: Pace,
  counts: {entryCount: number; consumptionCount: number},
): RunOut {
  if (counts.entryCount === 0) {
    return {status: 'noEntries'};
  }
  if (period.kind === 'gap') {
    return {status: 'offSeason'};
  }
  if (stockGrams <= 0) {
    return {status: 'outOfStock'};
  }
  const missingEntryCount = MIN_CONSUMPTION_COUNT - counts.consumptionCount;
  if (missingEntryCount > 0) {
    return {status: 'notEnoughData', missingEntryCount};
  }
  if (!dailyRate) {
    return {status: 'noRecentUse'};
  }
  const daysLeft = Math.floor(
    (stockGrams * dailyRate.dayCount) / dailyRate.grams,
  );
  return {
    status: 'estimated',
    day: today + daysLeft,
    daysLeft,
    urgency: getUrgency(daysLeft),
    outlastsSeason: today + daysLeft >= period.lastDay,
  };
}
