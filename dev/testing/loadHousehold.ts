import {applyRecords, EMPTY_HOUSEHOLD, type Household} from '@domain/household';
import type {Services} from '@services/services';
import {HouseholdStorage} from '@storage/householdStorage';
import {USER_ID} from './recordBuilders';

/** Returns what the app that `renderApp` launched has persisted. */
export async function loadHousehold({
  keyValueStorage,
}: Services): Promise<Household> {
  const {records} = await new HouseholdStorage(keyValueStorage, USER_ID).load();
  return applyRecords(EMPTY_HOUSEHOLD, records);
}
