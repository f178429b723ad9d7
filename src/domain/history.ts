import {containsDay, type Day, type DayRange} from './calendar';
import {listLocationIds} from './entries';
import type {Entry} from './records';
import {getEntryGrams} from './units';

/** A null field matches every entry. */
export interface HistoryFilter {
  kind: 'purchase' | 'consumption' | null;
  locationId: string | null;
  range: DayRange | null;
}

export interface DayHeader {
  kind: 'dayHeader';
  day: Day;
  /** The sum of the day's consumptions that match the filter. */
  burnedGrams: number;
}

export type HistoryRow = DayHeader | Entry;

function matchesFilter(
  entry: Entry,
  {kind, locationId, range}: HistoryFilter,
): boolean {
  return (
    (kind === null || entry.kind === kind) &&
    (range === null || containsDay(range, entry.day)) &&
    (locationId === null || listLocationIds(entry).includes(locationId))
  );
}

/** Returns the matching entries newest first, with a header before each day. */
export function buildHistoryRows(
  entries: readonly Entry[],
  filter: HistoryFilter,
): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let header: DayHeader | null = null;
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index] as Entry;
    if (!matchesFilter(entry, filter)) {
      continue;
    }
    if (header === null || header.day !== entry.day) {
      header = {kind: 'dayHeader', day: entry.day, burnedGrams: 0};
      rows.push(header);
    }
    if (entry.kind === 'consumption') {
      header.burnedGrams += getEntryGrams(entry);
    }
    rows.push(entry);
  }
  return rows;
}
