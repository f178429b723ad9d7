import type {StoredRecord} from '@domain/records';
import {HouseholdStorage, NewerFormatError} from '@storage/householdStorage';
import type {LocalSettings} from '@storage/localSettings';
import type {AppThunk, ThunkContext} from './createStore';
import {recordsStored} from './householdReducer';
import {
  loadFailed,
  loadStarted,
  loadSucceeded,
  settingsChanged,
  writeSettled,
} from './storageSlice';

function getOpenStorage({householdStorage}: ThunkContext): HouseholdStorage {
  if (!householdStorage) {
    throw new Error('householdStorage is null: call openHousehold first');
  }
  return householdStorage;
}

export function openHousehold(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    dispatch(loadStarted());
    const storage = new HouseholdStorage(
      context.services.keyValueStorage,
      userId,
    );
    try {
      const household = await storage.load();
      context.householdStorage = storage;
      dispatch(loadSucceeded(household));
    } catch (error) {
      const isNewerFormat = error instanceof NewerFormatError;
      dispatch(loadFailed(isNewerFormat ? 'newerFormat' : 'readFailed'));
    }
  };
}

/** Writes all staged changes. A failure sets `hasWriteFailed` instead of rejecting. */
export function flushStorage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const hasFailed = await getOpenStorage(context)
      .flush()
      .then(
        () => false,
        () => true,
      );
    dispatch(writeSettled({hasFailed}));
  };
}

/** Puts `records` in the store at once, as they are, and then persists them. */
export function storeRecords(
  records: readonly StoredRecord[],
): AppThunk<Promise<void>> {
  return (dispatch, _getState, context) => {
    getOpenStorage(context).stageRecords(records);
    dispatch(recordsStored(records));
    return dispatch(flushStorage());
  };
}

export function updateLocalSettings(
  changes: Partial<LocalSettings>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, context) => {
    const storage = getOpenStorage(context);
    dispatch(settingsChanged(changes));
    storage.stageSettings(getState().storage.settings);
    return dispatch(flushStorage());
  };
}
