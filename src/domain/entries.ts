import {getLocalDay, parseIsoDate, type Day, type DayRange} from './calendar';
import type {
  Entry,
  EntryFields,
  EntryKind,
  EntryRecord,
  StoredRecord,
} from './records';

/*
 * Every `entries` parameter in this directory is sorted oldest first, as
 * `mergeEntries` returns it.
 */

export type EntryOfKind<Kind extends EntryKind> = Extract<Entry, {kind: Kind}>;

export function isEntryRecord(record: StoredRecord): record is EntryRecord {
  return 'bags' in record;
}

export function addPosition(record: EntryRecord): Entry {
  if (record.kind === 'purchase') {
    const day = parseIsoDate(record.date);
    return {...record, day, time: Date.parse(record.createdAt)};
  }
  const time = Date.parse(record.at);
  return {...record, day: getLocalDay(time), time};
}

/** Returns `record` without the fields that `addPosition` derives. */
export function omitPosition(record: StoredRecord | Entry): StoredRecord {
  if (!('day' in record)) {
    return record;
  }
  const {day, time, ...entryRecord} = record;
  return entryRecord;
}

function compareEntries(first: Entry, second: Entry): number {
  return (
    first.day - second.day ||
    first.time - second.time ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Returns the index of the first entry on or after `day`, by binary search. */
function findFirstIndexFrom(entries: readonly Entry[], day: Day): number {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((entries[middleIndex] as Entry).day < day) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Adds `newEntries`, in any order, to the sorted `entries`. */
export function mergeEntries(
  entries: readonly Entry[],
  newEntries: readonly Entry[],
): Entry[] {
  // Hermes sorts an already sorted array no faster, so only new entries are sorted.
  const sortedNewEntries = [...newEntries].sort(compareEntries);
  let index = findFirstIndexFrom(entries, sortedNewEntries[0]?.day ?? Infinity);
  const merged = entries.slice(0, index);
  for (const newEntry of sortedNewEntries) {
    let entry = entries[index];
    while (entry && compareEntries(entry, newEntry) < 0) {
      merged.push(entry);
      entry = entries[++index];
    }
    merged.push(newEntry);
  }
  return merged.concat(entries.slice(index));
}

export function sliceEntries<Item extends Entry>(
  entries: readonly Item[],
  range: DayRange,
): Item[] {
  return entries.slice(
    findFirstIndexFrom(entries, range.firstDay),
    findFirstIndexFrom(entries, range.lastDay + 1),
  );
}

export function filterByKind<Kind extends EntryKind>(
  entries: readonly Entry[],
  kind: Kind,
): EntryOfKind<Kind>[] {
  return entries.filter(
    (entry): entry is EntryOfKind<Kind> => entry.kind === kind,
  );
}

export function listLocationIds(entry: EntryFields): string[] {
  return entry.kind === 'transfer'
    ? [entry.fromLocationId, entry.toLocationId]
    : [entry.locationId];
}
