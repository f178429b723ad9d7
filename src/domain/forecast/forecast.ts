import type {Day, DayRange} from '../calendar';
import type {Consumption} from '../records';
import {getPeriod, getSeason, type Period, type SeasonMonths} from '../season';
import {estimateBaseRate, type ForecastBasis} from './baseRate';
import {getPeakDay, getSeasonalFactor} from './seasonalFactor';

/** How far a mild or cold winter departs from the forecast. Earlier seasons narrow the range. */
const SPREAD_WITHOUT_HISTORY = 0.36;
const SPREAD_WITH_HISTORY = 0.3;

export interface Forecast {
  /** The current season, or off season the next one. */
  season: Period;
  /** From today, or off season from the season's start, to its end. */
  range: DayRange;
  /** The running sum of demand at the end of each day of `range`. */
  cumulativeDemandGrams: number[];
  remainingDemandGrams: number;
  /** The share of demand by which a mild or cold winter differs. */
  spread: number;
  /** Null if stock lasts to the end of the season. */
  runOutDay: Day | null;
  basis: ForecastBasis;
}

/** Returns null with too little data. */
export function calculateForecast(
  consumptions: readonly Consumption[],
  stockGrams: number,
  months: SeasonMonths,
  today: Day,
): Forecast | null {
  const {seasonYear} = getPeriod(today, months);
  const baseRate = estimateBaseRate(consumptions, seasonYear, months, today);
  if (!baseRate) {
    return null;
  }
  const season = getSeason(seasonYear, months);
  const peakDay = getPeakDay(season);
  const firstDay = Math.max(today, season.firstDay);
  const cumulativeDemandGrams: number[] = [];
  let remainingDemandGrams = 0;
  for (let day = firstDay; day <= season.lastDay; day++) {
    remainingDemandGrams += baseRate.grams * getSeasonalFactor(day, peakDay);
    cumulativeDemandGrams.push(remainingDemandGrams);
  }
  const runOutIndex = cumulativeDemandGrams.findIndex(
    grams => grams > stockGrams,
  );
  const hasHistory = baseRate.basis.earlierSeasonCount > 0;
  return {
    season,
    range: {firstDay, lastDay: season.lastDay},
    cumulativeDemandGrams,
    remainingDemandGrams,
    spread: hasHistory ? SPREAD_WITH_HISTORY : SPREAD_WITHOUT_HISTORY,
    runOutDay: runOutIndex === -1 ? null : firstDay + runOutIndex,
    basis: baseRate.basis,
  };
}
