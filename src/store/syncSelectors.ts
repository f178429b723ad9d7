import {listUnsyncedRecords} from '@domain/household';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from './createStore';

type ConnectionProblem = 'offline' | 'unreachable';
export type BackupStatus = 'backedUp' | 'syncing' | 'waiting';

/** Pending and failed records, deletes included. */
export const selectUnsyncedRecords = createSelector(
  [(state: RootState) => state.household],
  listUnsyncedRecords,
);

export const selectFailedRecords = createSelector(
  [selectUnsyncedRecords],
  records => records.filter(record => record.syncState === 'failed'),
);

export function selectPendingCount(state: RootState): number {
  return (
    selectUnsyncedRecords(state).length - selectFailedRecords(state).length
  );
}

export function selectConnectionProblem({
  sync: {isOnline, lastOutcome, progress},
}: RootState): ConnectionProblem | null {
  if (lastOutcome === 'succeeded' || progress) {
    return null;
  }
  if (!isOnline) {
    return 'offline';
  }
  return lastOutcome === 'unreachable' ? 'unreachable' : null;
}

export function selectBackupStatus(state: RootState): BackupStatus {
  if (selectUnsyncedRecords(state).length === 0) {
    return 'backedUp';
  }
  const isBlocked =
    selectConnectionProblem(state) || state.sync.lastOutcome === 'rateLimited';
  return isBlocked || selectPendingCount(state) === 0 ? 'waiting' : 'syncing';
}
