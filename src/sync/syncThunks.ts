import type {StoredRecord, SyncFailure} from '@domain/records';
import type {AppThunk} from '@store/createStore';
import {storeRecords} from '@store/storageThunks';
import {selectFailedRecords} from '@store/syncSelectors';
import {markPending} from './syncStates';

/** Pushes and pulls, and resolves to whether both were completed. Never rejects. */
export function syncNow(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {sync}) => sync?.syncNow() ?? false;
}

export function requeueFailedRecords(
  isIncluded: (record: StoredRecord) => boolean,
): AppThunk {
  return (dispatch, getState) => {
    const records = selectFailedRecords(getState()).filter(isIncluded);
    if (records.length > 0) {
      void dispatch(storeRecords(records.map(markPending)));
    }
  };
}

export function retryFailedRecords(): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(requeueFailedRecords(() => true));
    return dispatch(syncNow());
  };
}

/**
 * Also retries failed bag types and locations, which the record may need.
 * Resolves to the record's failure if it has failed again.
 */
export function retryRecord(
  id: string,
): AppThunk<Promise<SyncFailure | undefined>> {
  return async (dispatch, getState) => {
    dispatch(
      requeueFailedRecords(
        record =>
          record.id === id ||
          record.kind === 'bagType' ||
          record.kind === 'location',
      ),
    );
    await dispatch(syncNow());
    return selectFailedRecords(getState()).find(record => record.id === id)
      ?.syncFailure;
  };
}
