import {
  getFirstDay,
  getLastDay,
  getMonth,
  MONTHS_PER_YEAR,
  type Day,
  type DayRange,
  type Month,
} from '../calendar';
import {sliceEntries} from '../entries';
import {getSeason, type Period, type SeasonMonths} from '../season';
import {calculateMonthlyTotals, sumConsumptions, type Ledger} from './totals';

const MAX_SEASON_COUNT = 5;

export interface SeasonCurve {
  season: Period;
  /** `grams` is null for future months and for months before the first consumption. */
  months: {month: Month; grams: number | null}[];
}

export interface RangeConsumption extends DayRange {
  grams: number;
}

export interface SeasonComparison {
  /** False once the season has ended, when whole seasons are compared. */
  isToDate: boolean;
  current: RangeConsumption;
  previous: RangeConsumption;
  /** −0.06 for 6% less than `previous`. */
  changeRatio: number;
}

/** Lists those of the five seasons up to `lastSeasonYear` that have consumption, newest first. */
export function listSeasonCurves(
  ledger: Ledger,
  lastSeasonYear: number,
  months: SeasonMonths,
  today: Day,
): SeasonCurve[] {
  const firstMonth = getMonth(ledger.consumptions[0]?.day ?? today);
  const currentMonth = getMonth(today);
  return Array.from({length: MAX_SEASON_COUNT}, (_, index) =>
    getSeason(lastSeasonYear - index, months),
  )
    .map(season => ({
      season,
      months: calculateMonthlyTotals(ledger, season).map(({month, burned}) => ({
        month,
        grams: month < firstMonth || month > currentMonth ? null : burned.grams,
      })),
    }))
    .filter(curve => curve.months.some(({grams}) => grams));
}

/** 29 February maps to 28 February. */
function subtractYear(day: Day): Day {
  const month = getMonth(day);
  const previousMonth = month - MONTHS_PER_YEAR;
  return Math.min(
    getFirstDay(previousMonth) + day - getFirstDay(month),
    getLastDay(previousMonth),
  );
}

/** Compares a season to the previous one up to the same date. Returns null if either has no consumption by then. */
export function compareToPreviousSeason(
  {consumptions}: Ledger,
  seasonYear: number,
  months: SeasonMonths,
  today: Day,
): SeasonComparison | null {
  function sumRange(firstDay: Day, lastDay: Day): RangeConsumption {
    const range = {firstDay, lastDay};
    const {grams} = sumConsumptions(sliceEntries(consumptions, range));
    return {...range, grams};
  }

  const season = getSeason(seasonYear, months);
  const previousSeason = getSeason(seasonYear - 1, months);
  const isToDate = today <= season.lastDay;
  const current = sumRange(season.firstDay, Math.min(today, season.lastDay));
  const previous = sumRange(
    previousSeason.firstDay,
    isToDate ? subtractYear(today) : previousSeason.lastDay,
  );
  if (current.grams === 0 || previous.grams === 0) {
    return null;
  }
  return {
    isToDate,
    current,
    previous,
    changeRatio: (current.grams - previous.grams) / previous.grams,
  };
}
