import {omitPosition} from '@domain/entries';
import type {StoredRecord} from '@domain/records';
import {buildProfile, GARAGE, STANDARD_BAG} from './recordBuilders';

/** Adds a profile, `STANDARD_BAG` and `GARAGE`, each unless `records` has one of that kind or awaits onboarding. */
export function completeHousehold(
  records: readonly StoredRecord[],
): StoredRecord[] {
  const awaitsOnboarding = records.some(
    record => record.kind === 'profile' && !record.onboardingDone,
  );
  const defaults = awaitsOnboarding
    ? []
    : [buildProfile(), STANDARD_BAG, GARAGE];
  const missingRecords = defaults.filter(
    ({kind}) => !records.some(record => record.kind === kind),
  );
  return [...missingRecords, ...records.map(omitPosition)];
}
