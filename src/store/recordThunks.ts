import {findRecords} from '@domain/household';
import type {
  DeletableRecord,
  LiveRecord,
  ProfileFields,
  StoredRecord,
} from '@domain/records';
import {
  createTombstone,
  createVersion,
  type RecordDraft,
} from '@domain/versions';
import {v4 as createUuid} from 'uuid';
import type {AppThunk} from './createStore';
import {selectProfile} from './householdSelectors';
import {storeRecords} from './storageThunks';

/**
 * Creates or edits records as pending, and returns them in order. To undo a
 * delete, pass what `deleteRecords` returned.
 */
export function saveRecords(
  drafts: readonly RecordDraft[],
): AppThunk<LiveRecord[]> {
  return (dispatch, getState, {services, sync}) => {
    const time = services.clock.getTime();
    const previousById = findRecords(
      getState().household,
      drafts.flatMap(draft => draft.id ?? []),
    );
    const records = drafts.map(draft => {
      const id = draft.id ?? createUuid();
      return createVersion({...draft, id}, previousById.get(id), time);
    });
    dispatch(storeRecords(records));
    sync?.scheduleSync();
    return records;
  };
}

function isDeletable(record: StoredRecord): record is DeletableRecord {
  return record.kind !== 'profile' && record.kind !== 'tombstone';
}

/** Replaces the records with tombstones, and returns the deleted records. */
export function deleteRecords(
  ids: readonly string[],
): AppThunk<DeletableRecord[]> {
  return (dispatch, getState, {services, sync}) => {
    const time = services.clock.getTime();
    const records = [...findRecords(getState().household, ids).values()].filter(
      isDeletable,
    );
    dispatch(
      storeRecords(records.map(record => createTombstone(record, time))),
    );
    sync?.scheduleSync();
    return records;
  };
}

export function updateProfile(changes: Partial<ProfileFields>): AppThunk {
  return (dispatch, getState) => {
    dispatch(saveRecords([{...selectProfile(getState()), ...changes}]));
  };
}
