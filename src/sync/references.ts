import {isEntryRecord, listLocationIds} from '@domain/entries';
import type {StoredRecord} from '@domain/records';

/** Returns the ids of the bag types and locations that the entries among `records` use. */
export function collectReferencedIds(
  records: readonly StoredRecord[],
): Set<string> {
  return new Set(
    records
      .filter(isEntryRecord)
      .flatMap(entry => [entry.bagTypeId, ...listLocationIds(entry)]),
  );
}
