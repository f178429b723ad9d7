import {omitPosition} from '@domain/entries';
import type {StoredRecord} from '@domain/records';
import {buildProfile, GARAGE, STANDARD_BAG} from './recordBuilders';

/** Adds a profile, `STANDARD_BAG` and `GARAGE`, each unless `records` has one of that kind. */
export function completeHousehold(
  records: readonly StoredRecord[],
): StoredRecord[] {
  const missingRecords = [buildProfile(), STANDARD_BAG, GARAGE].filter(
    ({kind}) => !records.some(record => record.kind === kind),
  );
  return [...missingRecords, ...records.map(omitPosition)];
}
