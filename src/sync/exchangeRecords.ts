import {getFailureCode} from '@api/ApiFailure';
import type {SendRequest} from '@api/apiTypes';
import type {AppThunk} from '@store/createStore';
import {selectPendingCount} from '@store/syncSelectors';
import {pullRecords} from './pullRecords';
import type {InterruptionCounts} from './pushOrder';
import {MIN_BATCH_SIZE, pushRecords} from './pushRecords';

/** A 5xx can be specific to one record or page, so it must not block the other direction. */
function rethrowUnlessUnreachable(error: unknown): void {
  if (getFailureCode(error) !== 'unreachable') {
    throw error;
  }
}

/** Pushes and then pulls. Rejects unless both were completed. */
export function exchangeRecords(
  sendRequest: SendRequest,
  interruptionCounts: InterruptionCounts,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // An upload of several batches can take minutes, which must not delay the pull.
    if (selectPendingCount(getState()) > MIN_BATCH_SIZE) {
      await dispatch(pullRecords(sendRequest)).catch(rethrowUnlessUnreachable);
    }
    try {
      await dispatch(pushRecords(sendRequest, interruptionCounts));
    } catch (error) {
      rethrowUnlessUnreachable(error);
      await dispatch(pullRecords(sendRequest));
      throw error;
    }
    await dispatch(pullRecords(sendRequest));
  };
}
