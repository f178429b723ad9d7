import {findRecords} from '@domain/household';
import type {StoredRecord} from '@domain/records';
import type {AppThunk} from '@store/createStore';
import {storeRecords} from '@store/storageThunks';

/**
 * Stores what `resolve` returns for each change and the current local record
 * with its id. The store is updated before the first `await`, in one action.
 */
export function applyChanges<Change extends {id: string}>(
  changes: readonly Change[],
  resolve: (local: StoredRecord | undefined, change: Change) => StoredRecord,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const localById = findRecords(
      getState().household,
      changes.map(change => change.id),
    );
    const changedRecords = changes
      .map(change => resolve(localById.get(change.id), change))
      .filter(record => record !== localById.get(record.id));
    if (changedRecords.length > 0) {
      await dispatch(storeRecords(changedRecords));
    }
  };
}
