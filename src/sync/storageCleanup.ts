import {
  listRecords,
  listUnsyncedRecords,
  type Household,
} from '@domain/household';
import type {HouseholdStorage} from '@storage/householdStorage';
import type {LocalSettings} from '@storage/localSettings';
import {collectReferencedIds} from './references';
import {markPending} from './syncStates';

/**
 * Removes the cursor and all records but the unsynced ones and the bag types
 * and locations that those use. The reminder's setting is kept for the next sign-in.
 */
export function removeSyncedData(
  storage: HouseholdStorage,
  household: Household,
  settings: LocalSettings,
): Promise<void> {
  const unsyncedRecords = listUnsyncedRecords(household);
  if (unsyncedRecords.length === 0 && settings.reminderLeadDays === null) {
    return storage.clear();
  }
  const referencedIds = collectReferencedIds(unsyncedRecords);
  for (const record of listRecords(household)) {
    if (record.syncState !== 'synced' || referencedIds.has(record.id)) {
      storage.stageRecords([markPending(record)]);
    } else {
      storage.stageRemovals([record.id]);
    }
  }
  storage.stageSettings({
    ...settings,
    reminder: null,
    syncPosition: null,
    isRestoring: true,
  });
  return storage.flush();
}

/** For a server that has lost data. The phone may hold the only copy, which no later sign-out may remove. */
export function requeueAllRecords(
  storage: HouseholdStorage,
  household: Household,
): Promise<void> {
  storage.stageRecords(listRecords(household).map(markPending));
  return storage.flush();
}
