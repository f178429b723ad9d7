import {forEachBatch} from '@files/import/forEachBatch';
import {
  listDrafts,
  planImport,
  type ImportPlan,
} from '@files/import/planImport';
import {resolveSettings} from '@files/import/resolveSettings';
import type {ProgressListener} from '@files/import/types';
import type {Formatter} from '@i18n/formatter';
import type {AppThunk} from '@store/createStore';
import {selectToday} from '@store/householdSelectors';
import {deleteRecords, saveRecords} from '@store/recordThunks';
import type {Source, Step} from './steps';

/** Each store update walks the whole household, so these batches are larger than those for reading. */
const STORE_BATCH_SIZE = 4000;

/** Resolves to the next question about `source`, or to its preview. */
export function reviewSource(
  source: Source,
  formatter: Formatter,
  onProgress: ProgressListener,
): AppThunk<Promise<Step>> {
  return async (_dispatch, getState) => {
    const review = {source, ...resolveSettings(source.sheet, source.choices)};
    if (review.missingColumn) {
      return {name: 'columns', review};
    }
    if (review.question) {
      return {name: 'question', review, question: review.question};
    }
    const state = getState();
    const context = {
      household: state.household,
      today: selectToday(state),
      formatter,
    };
    const plan = await planImport(
      source.sheet,
      review.settings,
      context,
      onProgress,
    );
    return {name: 'preview', review, plan};
  };
}

/** Resolves to the ids of the new locations, bag types and entries, in that order. */
export function saveImport(
  plan: ImportPlan,
  onProgress: ProgressListener,
): AppThunk<Promise<string[]>> {
  return async (dispatch, _getState, {services}) => {
    const savedIds: string[] = [];
    await forEachBatch(
      listDrafts(plan, services.clock.getTime()),
      drafts =>
        savedIds.push(...dispatch(saveRecords(drafts)).map(({id}) => id)),
      onProgress,
      STORE_BATCH_SIZE,
    );
    return savedIds;
  };
}

/** Deletes in reverse, so that no entry outlives its location or bag type. */
export function undoImport(
  savedIds: readonly string[],
  onProgress: ProgressListener,
): AppThunk<Promise<void>> {
  return dispatch =>
    forEachBatch(
      [...savedIds].reverse(),
      ids => dispatch(deleteRecords(ids)),
      onProgress,
      STORE_BATCH_SIZE,
    );
}
