import type {Day} from './calendar';
import {sliceEntries} from './entries';
import type {Entry} from './records';
import {
  getGapBefore,
  getPeriod,
  getSeason,
  type Period,
  type SeasonMonths,
} from './season';

/** Identifies a period across changes of the season months, for example "season-2026". */
export function getPeriodKey(period: Period): string {
  return `${period.kind}-${period.seasonYear}`;
}

/** Lists the seasons and gaps that contain an entry or `today`, newest first. */
export function listPeriods(
  entries: readonly Entry[],
  today: Day,
  months: SeasonMonths,
): Period[] {
  const firstDay = Math.min(entries[0]?.day ?? today, today);
  const lastDay = Math.max(entries.at(-1)?.day ?? today, today);
  const firstYear = getPeriod(firstDay, months).seasonYear;
  const lastYear = getPeriod(lastDay, months).seasonYear;
  const periods: Period[] = [];
  for (let year = lastYear; year >= firstYear; year--) {
    periods.push(getSeason(year, months), getGapBefore(year, months));
  }
  const currentKey = getPeriodKey(getPeriod(today, months));
  return periods.filter(
    period =>
      getPeriodKey(period) === currentKey ||
      sliceEntries(entries, period).length > 0,
  );
}
