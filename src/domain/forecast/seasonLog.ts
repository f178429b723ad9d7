import type {Day} from '../calendar';
import {sliceEntries} from '../entries';
import type {Consumption} from '../records';
import type {Period} from '../season';
import {getEntryGrams} from '../units';
import {getPeakDay, sumFactors} from './seasonalFactor';

/** A mild spell or a late weekly total explains a silence of up to two weeks. */
const MAX_ORDINARY_INTERVAL_DAYS = 14;
/** A monthly total that is two weeks late is the longest interval that still counts as logged. */
const MAX_LOGGED_INTERVAL_DAYS = 45;
/** After a long silence, less than half the usual use means absence rather than a late total. */
const MIN_LATE_TOTAL_RATIO = 0.5;

/** What was burned over `dayCount` days whose seasonal factors add up to `factorSum`. */
export interface Usage {
  grams: number;
  dayCount: number;
  factorSum: number;
}

export interface SeasonLog {
  totalGrams: number;
  /** The sum of the seasonal factors of the whole season. */
  factorSum: number;
  /** Oldest first. Each ends on a day with entries and starts after the previous such day. Absences are left out. */
  intervals: Usage[];
}

interface DayTotal {
  day: Day;
  grams: number;
}

function sumByDay(consumptions: readonly Consumption[]): DayTotal[] {
  const totals: DayTotal[] = [];
  let total: DayTotal | undefined;
  for (const consumption of consumptions) {
    if (total?.day !== consumption.day) {
      total = {day: consumption.day, grams: 0};
      totals.push(total);
    }
    total.grams += getEntryGrams(consumption);
  }
  return totals;
}

function getMedianRate(intervals: readonly Usage[]): number {
  const rates = intervals
    .map(({grams, factorSum}) => grams / factorSum)
    .sort((first, second) => first - second);
  return rates[Math.floor(rates.length / 2)] ?? 0;
}

function isAbsence(interval: Usage, intervals: readonly Usage[]): boolean {
  if (interval.dayCount <= MAX_ORDINARY_INTERVAL_DAYS) {
    return false;
  }
  return (
    interval.dayCount > MAX_LOGGED_INTERVAL_DAYS ||
    interval.grams / interval.factorSum <
      MIN_LATE_TOTAL_RATIO * getMedianRate(intervals)
  );
}

/** Nothing says when the very first entry's interval began, so it is taken to be as long as the next one. */
function getFirstLoggedDay(
  [first, second]: readonly DayTotal[],
  season: Period,
  isFirstSeason: boolean,
): Day {
  if (!first || !isFirstSeason) {
    return season.firstDay;
  }
  const dayCount = second ? second.day - first.day : 1;
  return Math.max(season.firstDay, first.day - dayCount + 1);
}

export function sumUsages(usages: readonly Usage[]): Usage {
  const sum = {grams: 0, dayCount: 0, factorSum: 0};
  for (const {grams, dayCount, factorSum} of usages) {
    sum.grams += grams;
    sum.dayCount += dayCount;
    sum.factorSum += factorSum;
  }
  return sum;
}

/**
 * An entry accounts for the days since the previous one, so daily, weekly and
 * monthly logs give the same rate.
 */
export function readSeasonLog(
  consumptions: readonly Consumption[],
  season: Period,
  today: Day,
): SeasonLog {
  const peakDay = getPeakDay(season);
  const seasonConsumptions = sliceEntries(consumptions, {
    firstDay: season.firstDay,
    lastDay: Math.min(season.lastDay, today),
  });
  const dayTotals = sumByDay(seasonConsumptions);
  const isFirstSeason = seasonConsumptions[0] === consumptions[0];
  let firstDay = getFirstLoggedDay(dayTotals, season, isFirstSeason);
  const intervals = dayTotals.map(({day, grams}) => {
    const factorSum = sumFactors({firstDay, lastDay: day}, peakDay);
    const dayCount = day - firstDay + 1;
    firstDay = day + 1;
    return {grams, dayCount, factorSum};
  });
  return {
    totalGrams: sumUsages(intervals).grams,
    factorSum: sumFactors(season, peakDay),
    intervals: intervals.filter(interval => !isAbsence(interval, intervals)),
  };
}
