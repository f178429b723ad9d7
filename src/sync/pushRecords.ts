import {getFailureCode} from '@api/ApiFailure';
import type {SendRequest} from '@api/apiTypes';
import {writeRecord} from '@api/recordApi';
import type {StoredRecord} from '@domain/records';
import {createVersion} from '@domain/versions';
import type {AppThunk} from '@store/createStore';
import {storeRecords} from '@store/storageThunks';
import {selectUnsyncedRecords} from '@store/syncSelectors';
import {syncProgressed} from '@store/syncSlice';
import {applyChanges} from './applyChanges';
import {mergeRecord} from './mergeRecord';
import {createWriteQueues, type InterruptionCounts} from './pushOrder';
import {collectReferencedIds} from './references';
import {applyWriteFailure, isRefusal} from './syncStates';

const CONCURRENT_REQUEST_COUNT = 4;
export const MIN_BATCH_SIZE = 50;
/** Storing a batch costs one pass over all entries, so this bound keeps an upload linear. */
const MAX_BATCH_COUNT = 100;

interface WriteResult {
  id: string;
  sent: StoredRecord;
  winner?: StoredRecord;
  error?: unknown;
}

function isInterruption({winner, error}: WriteResult): boolean {
  const code = getFailureCode(error);
  return !winner && !(code && isRefusal(code));
}

/** Starts no further request after an interruption, and waits for those in flight. */
async function writeBatch(
  sendRequest: SendRequest,
  records: readonly StoredRecord[],
): Promise<WriteResult[]> {
  const queue = [...records];
  const results: WriteResult[] = [];
  async function drainQueue(): Promise<void> {
    for (let sent = queue.shift(); sent; sent = queue.shift()) {
      const result: WriteResult = {id: sent.id, sent};
      try {
        result.winner = await writeRecord(sendRequest, sent);
      } catch (error) {
        result.error = error;
      }
      results.push(result);
      if (isInterruption(result)) {
        queue.length = 0;
      }
    }
  }
  await Promise.all(Array.from({length: CONCURRENT_REQUEST_COUNT}, drainQueue));
  return results;
}

function resolveWrite(
  local: StoredRecord | undefined,
  {sent, winner, error}: WriteResult,
): StoredRecord {
  if (winner) {
    return mergeRecord(local, winner);
  }
  const code = getFailureCode(error);
  const current = local ?? sent;
  const isEditedInFlight = current.updatedAt !== sent.updatedAt;
  return code && !isEditedInFlight ? applyWriteFailure(current, code) : current;
}

/** Undeletes the bag types and locations that unsynced entries use, as the server does when such an entry arrives. */
function restoreReferencedItems(): AppThunk {
  return (dispatch, getState) => {
    const referencedIds = collectReferencedIds(
      selectUnsyncedRecords(getState()),
    );
    const items = getState().household.tombstones.flatMap(tombstone => {
      const {id, deletedItem, updatedAt} = tombstone;
      return deletedItem && referencedIds.has(id)
        ? createVersion(deletedItem, tombstone, Date.parse(updatedAt))
        : [];
    });
    if (items.length > 0) {
      void dispatch(storeRecords(items));
    }
  };
}

/**
 * Writes the records that are pending now. If a failure other than a refusal
 * interrupts it, it updates `interruptionCounts` and rejects.
 */
export function pushRecords(
  sendRequest: SendRequest,
  interruptionCounts: InterruptionCounts,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(restoreReferencedItems());
    const records = selectUnsyncedRecords(getState()).filter(
      record => record.syncState === 'pending',
    );
    const totalCount = records.length;
    const batchSize = Math.max(
      MIN_BATCH_SIZE,
      Math.ceil(totalCount / MAX_BATCH_COUNT),
    );
    let doneCount = 0;
    for (const queue of createWriteQueues(records, interruptionCounts)) {
      while (queue.length > 0) {
        const batch = queue.splice(0, batchSize);
        const results = await writeBatch(sendRequest, batch);
        await dispatch(applyChanges(results, resolveWrite));
        const interruptions = results.filter(isInterruption);
        for (const {id} of interruptions) {
          interruptionCounts.set(id, (interruptionCounts.get(id) ?? 0) + 1);
        }
        if (interruptions[0]) {
          throw interruptions[0].error;
        }
        doneCount += batch.length;
        if (totalCount > batchSize) {
          dispatch(
            syncProgressed({direction: 'upload', doneCount, totalCount}),
          );
        }
      }
    }
  };
}
