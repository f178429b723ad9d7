import {getLocalDay} from '@domain/calendar';
import {listLocationIds} from '@domain/entries';
import type {Entry, EntryFields} from '@domain/records';
import {hasColumn} from './columns';
import type {ImportSettings} from './types';

const MILLISECONDS_PER_MINUTE = 60_000;

/** A file has wall-clock times, and spreadsheets drop the seconds when they save it again. */
function getLocalMinute(time: number): number {
  return (
    Math.floor(time / MILLISECONDS_PER_MINUTE) -
    new Date(time).getTimezoneOffset()
  );
}

/**
 * Returns a function that tells whether the household already has an entry.
 * Each existing entry matches once, so two identical rows need two entries.
 * Only what the file states is compared: a sheet without times matches entries
 * that were logged at any time of that day.
 */
export function createDuplicateMatcher(
  existingEntries: readonly Entry[],
  {mapping, locationId, bagTypeId}: ImportSettings,
  {keysById, hasTimes}: {keysById: Map<string, string>; hasTimes: boolean},
): (entry: EntryFields, time: number) => boolean {
  const hasLocations = (mapping.location ?? locationId) !== undefined;
  const hasBagTypes = (mapping.bagType ?? bagTypeId) !== undefined;
  const hasWeights = hasColumn(mapping, 'bagWeight');
  const hasPrices = hasColumn(mapping, 'totalPrice', 'bagPrice');
  const getDateKey = hasTimes ? getLocalMinute : getLocalDay;

  function getKey(entry: EntryFields, time: number): string {
    const isPurchase = entry.kind === 'purchase';
    return [
      entry.kind,
      isPurchase ? entry.date : getDateKey(time),
      entry.bags,
      hasLocations && listLocationIds(entry).join(),
      hasBagTypes && keysById.get(entry.bagTypeId),
      hasWeights && entry.weightKgPerBag,
      hasPrices && isPurchase && entry.totalPrice,
    ].join('\n');
  }

  const countsByKey = new Map<string, number>();
  for (const entry of existingEntries) {
    const key = getKey(entry, entry.time);
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }

  function takeMatch(key: string): boolean {
    const count = countsByKey.get(key) ?? 0;
    if (count > 0) {
      countsByKey.set(key, count - 1);
    }
    return count > 0;
  }

  // The sheet may have gained a price since its purchase was imported without one.
  return (entry, time) =>
    takeMatch(getKey(entry, time)) ||
    (entry.kind === 'purchase' &&
      takeMatch(getKey({...entry, totalPrice: 0}, time)));
}
