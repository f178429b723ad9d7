import {
  createMonth,
  getFirstDay,
  getMonthOfYear,
  listMonths,
  type Day,
  type DayRange,
} from '../calendar';
import type {Period} from '../season';

const DAYS_PER_YEAR = 365;
const JANUARY = 1;
const JULY = 7;
/** Mean temperatures are lowest about 25 days after the solstice. */
const PEAK_DAY_OF_MONTH = 15;
/** With this offset the curve is positive for eight months, as heating degree days are in a temperate climate. */
const FACTOR_OFFSET = 0.5;
/** Hot water and cold evenings keep demand above zero in summer. */
const MIN_FACTOR = 0.1;

/** Returns a coldest day of the year. A season that holds July and not January is southern. */
export function getPeakDay(season: Period): Day {
  const monthsOfYear = listMonths(season).map(getMonthOfYear);
  const isSouthern =
    monthsOfYear.includes(JULY) && !monthsOfYear.includes(JANUARY);
  const peakMonth = createMonth(season.seasonYear, isSouthern ? JULY : JANUARY);
  return getFirstDay(peakMonth) + PEAK_DAY_OF_MONTH - 1;
}

/** Returns the relative heating demand on `day`, from 0.1 to 1.5. */
export function getSeasonalFactor(day: Day, peakDay: Day): number {
  const angle = (2 * Math.PI * (day - peakDay)) / DAYS_PER_YEAR;
  return Math.max(MIN_FACTOR, FACTOR_OFFSET + Math.cos(angle));
}

export function sumFactors(range: DayRange, peakDay: Day): number {
  let sum = 0;
  for (let day = range.firstDay; day <= range.lastDay; day++) {
    sum += getSeasonalFactor(day, peakDay);
  }
  return sum;
}
