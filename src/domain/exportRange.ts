import type {Day, DayRange} from './calendar';
import type {Entry} from './records';
import {getPeriod, getSeason, type Period, type SeasonMonths} from './season';

/** Returns the season that contains `today` or, off season, the one that ended last. */
export function getLatestSeason(today: Day, months: SeasonMonths): Period {
  const period = getPeriod(today, months);
  return period.kind === 'season'
    ? period
    : getSeason(period.seasonYear - 1, months);
}

/** Returns the days from the first entry to the last, or `today` without entries. */
export function getEntryRange(entries: readonly Entry[], today: Day): DayRange {
  return {
    firstDay: entries[0]?.day ?? today,
    lastDay: entries.at(-1)?.day ?? today,
  };
}
