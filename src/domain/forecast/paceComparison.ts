import {getGramsPerDay, RATE_WINDOW_DAYS} from '../dailyRate';
import {getUrgency, type Pace, type RunOut} from '../runOut';
import type {Day} from '../calendar';
import type {Forecast} from './forecast';
import {getPeakDay, sumFactors} from './seasonalFactor';

/** Smaller differences are within the noise of a four-week window. */
const MIN_NOTABLE_DIFFERENCE = 0.1;
/** About the time that a delivery takes. */
const MIN_NOTABLE_DAYS_SOONER = 7;

/** How the forecast differs from the daily rate, and why: the time of year, or the household's usual use. */
export type PaceDifference =
  'colderAhead' | 'milderAhead' | 'usuallyMore' | 'usuallyLess' | 'none';

export interface EarlyRunOut {
  day: Day;
  isColderAhead: boolean;
}

/** Compares the days from `today` to `lastDay` with the rate window. */
function isColderUntil(lastDay: Day, today: Day, forecast: Forecast): boolean {
  const peakDay = getPeakDay(forecast.season);
  const window = {firstDay: today - RATE_WINDOW_DAYS + 1, lastDay: today};
  return (
    sumFactors({firstDay: today, lastDay}, peakDay) / (lastDay - today + 1) >
    sumFactors(window, peakDay) / RATE_WINDOW_DAYS
  );
}

export function compareWithPace(
  forecast: Forecast,
  {today, period, dailyRate, stockGrams}: Pace,
): PaceDifference {
  if (period.kind === 'gap' || !dailyRate) {
    return 'none';
  }
  const paceGrams = getGramsPerDay(dailyRate) * (period.lastDay - today);
  const forecastGrams = forecast.remainingDemandGrams;
  const agreesOnShortage =
    paceGrams > stockGrams === forecastGrams > stockGrams;
  const isClose =
    Math.abs(forecastGrams - paceGrams) <= MIN_NOTABLE_DIFFERENCE * paceGrams;
  if (isClose && agreesOnShortage) {
    return 'none';
  }
  const isColder = isColderUntil(period.lastDay, today, forecast);
  if (forecastGrams > paceGrams) {
    return isColder ? 'colderAhead' : 'usuallyMore';
  }
  return isColder ? 'usuallyLess' : 'milderAhead';
}

/** Returns the forecast's run-out day if it is clearly before the daily rate's, or is near while that has none. */
export function findEarlyRunOut(
  forecast: Forecast,
  runOut: RunOut,
  today: Day,
): EarlyRunOut | null {
  const day = forecast.runOutDay;
  if (day === null) {
    return null;
  }
  if (runOut.status === 'estimated') {
    const paceDay = Math.min(runOut.day, forecast.season.lastDay);
    return paceDay - day >= MIN_NOTABLE_DAYS_SOONER
      ? {day, isColderAhead: isColderUntil(day, today, forecast)}
      : null;
  }
  const isNear = getUrgency(day - today) !== 'normal';
  return runOut.status === 'noRecentUse' && isNear
    ? {day, isColderAhead: false}
    : null;
}
