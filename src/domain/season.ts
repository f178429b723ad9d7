import {
  createMonth,
  getFirstDay,
  getLastDay,
  getMonth,
  getMonthOfYear,
  getYear,
  listMonths,
  MONTHS_PER_YEAR,
  type Day,
  type DayRange,
} from './calendar';
import type {ProfileFields} from './records';

export type SeasonMonths = Pick<
  ProfileFields,
  'seasonStartMonth' | 'seasonEndMonth'
>;

/** A heating season, or the off-season gap that precedes it. */
export interface Period extends DayRange {
  kind: 'season' | 'gap';
  /** The year in which the season starts. A gap has the year of the season that follows it. */
  seasonYear: number;
}

export const DEFAULT_SEASON_MONTHS: SeasonMonths = {
  seasonStartMonth: 10,
  seasonEndMonth: 4,
};

export function getSeason(seasonYear: number, months: SeasonMonths): Period {
  const {seasonStartMonth, seasonEndMonth} = months;
  const endYear =
    seasonEndMonth < seasonStartMonth ? seasonYear + 1 : seasonYear;
  return {
    kind: 'season',
    seasonYear,
    firstDay: getFirstDay(createMonth(seasonYear, seasonStartMonth)),
    lastDay: getLastDay(createMonth(endYear, seasonEndMonth)),
  };
}

/** Lists the season's months in order. January is 1. */
export function listSeasonMonths(months: SeasonMonths): number[] {
  const anyYear = 2000;
  return listMonths(getSeason(anyYear, months)).map(getMonthOfYear);
}

/** For a twelve-month season the gap is empty: `firstDay` is after `lastDay`. */
export function getGapBefore(seasonYear: number, months: SeasonMonths): Period {
  return {
    kind: 'gap',
    seasonYear,
    firstDay: getSeason(seasonYear - 1, months).lastDay + 1,
    lastDay: getSeason(seasonYear, months).firstDay - 1,
  };
}

/** Returns the season or gap that contains `day`. */
export function getPeriod(day: Day, months: SeasonMonths): Period {
  const monthsSinceStart = getMonth(day) - (months.seasonStartMonth - 1);
  const latestStartYear = Math.floor(monthsSinceStart / MONTHS_PER_YEAR);
  const season = getSeason(latestStartYear, months);
  return day <= season.lastDay
    ? season
    : getGapBefore(latestStartYear + 1, months);
}

/** Returns "2024–25" for a range that crosses the new year, otherwise "2027". */
export function formatYears(range: DayRange): string {
  const firstYear = getYear(getMonth(range.firstDay));
  const lastYear = getYear(getMonth(range.lastDay));
  return firstYear === lastYear
    ? String(firstYear)
    : `${firstYear}–${String(lastYear).slice(-2)}`;
}
