import {getFailureCode} from '@api/ApiFailure';
import type {SendRequest} from '@api/apiTypes';
import {fetchRecordPage, type RecordPage} from '@api/recordApi';
import {listRecords} from '@domain/household';
import type {AppThunk} from '@store/createStore';
import {selectLocalSettings} from '@store/householdSelectors';
import {storeRecords, updateLocalSettings} from '@store/storageThunks';
import {syncProgressed} from '@store/syncSlice';
import {applyChanges} from './applyChanges';
import {mergeRecord} from './mergeRecord';
import {markPending} from './syncStates';

const FIRST_CURSOR = '0';

/*
 * Records and settings that are staged before the next `await` are written in
 * one transaction, so the stored cursor is never ahead of the stored records.
 */

/**
 * The server may lack anything that this phone holds, so every record becomes
 * pending. The pull from the first cursor then settles those that the server
 * has, and the next push sends the rest.
 */
function startEpoch(epoch: string): AppThunk {
  return (dispatch, getState) => {
    const records = listRecords(getState().household);
    void dispatch(storeRecords(records.map(markPending)));
    void dispatch(
      updateLocalSettings({syncPosition: {cursor: FIRST_CURSOR, epoch}}),
    );
  };
}

function storePage(page: RecordPage): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const {records, cursor, epoch, hasMore} = page;
    const {isRestoring} = selectLocalSettings(getState());
    void dispatch(applyChanges(records, mergeRecord));
    return dispatch(
      updateLocalSettings({
        syncPosition: {cursor, epoch},
        isRestoring: isRestoring && hasMore,
      }),
    );
  };
}

function pullPages(sendRequest: SendRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let doneCount = 0;
    for (;;) {
      const {syncPosition} = selectLocalSettings(getState());
      const since = syncPosition?.cursor ?? FIRST_CURSOR;
      const page = await fetchRecordPage(sendRequest, since);
      if (page.epoch !== syncPosition?.epoch) {
        dispatch(startEpoch(page.epoch));
        if (since !== FIRST_CURSOR) {
          continue;
        }
      }
      await dispatch(storePage(page));
      if (!page.hasMore) {
        return;
      }
      doneCount += page.records.length;
      const totalCount = doneCount + page.remainingCount;
      dispatch(syncProgressed({direction: 'download', doneCount, totalCount}));
    }
  };
}

/** Pulls and stores every page after the stored cursor, or all pages if the server refuses that cursor. */
export function pullRecords(sendRequest: SendRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(pullPages(sendRequest));
    } catch (error) {
      const {syncPosition} = selectLocalSettings(getState());
      if (getFailureCode(error) !== 'validation_failed' || !syncPosition) {
        throw error;
      }
      await dispatch(
        updateLocalSettings({
          syncPosition: {...syncPosition, cursor: FIRST_CURSOR},
        }),
      );
      await dispatch(pullPages(sendRequest));
    }
  };
}
