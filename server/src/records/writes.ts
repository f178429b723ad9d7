import {isForeignKeyViolation} from '../database/client.js';
import {ApiError} from '../http/errors.js';
import {takeChangeStamp, type AccountWrite} from '../sync/changeStamps.js';
import {
  getStoredState,
  incrementRecordCount,
  removeRecord,
  removeTombstone,
  saveRecord,
  saveTombstone,
  type RecordKey,
} from './queries.js';
import type {ApiRecord, Deletion, RecordInput} from './schemas.js';

// Timestamps are normalized ISO 8601 in UTC, so they compare as strings.
// On a tie the stored version wins.

export async function putRecord(
  write: AccountWrite,
  key: RecordKey,
  input: RecordInput,
  maxRecordCount: number,
): Promise<ApiRecord | Deletion> {
  const {record, tombstone, recordCount, referenceExists} =
    await getStoredState(write, key, input);
  if (record && record.updatedAt >= input.updatedAt) {
    return record;
  }
  if (tombstone && tombstone.updatedAt >= input.updatedAt) {
    if (key.entity.isReferenced && !tombstone.fields) {
      // The deletion came first; this phone's entries may need to restore it.
      await saveTombstone(write, key, {...tombstone, fields: input});
    }
    return toDeletion(key, tombstone.updatedAt);
  }

  const isNew = !record && !tombstone;
  if (isNew) {
    checkRecordLimit(recordCount, maxRecordCount);
  }
  if (tombstone) {
    await removeTombstone(write, key);
  }
  // Each restored record uses up a stamp, so the entry takes a later one.
  let entryWrite = write;
  for (const [field, entity] of Object.entries(key.entity.references)) {
    if (!referenceExists?.[field]) {
      const referenceKey = {entity, id: String(input[field])};
      await restoreReference(entryWrite, referenceKey, field);
      entryWrite = await takeChangeStamp(write.transaction, write.userId);
    }
  }
  return saveRecord(entryWrite, key, input, {isNew});
}

export async function deleteRecord(
  write: AccountWrite,
  key: RecordKey,
  updatedAt: string,
  maxRecordCount: number,
): Promise<ApiRecord | Deletion> {
  const {record, tombstone, recordCount} = await getStoredState(write, key);
  if (record && record.updatedAt >= updatedAt) {
    return record;
  }
  if (tombstone && tombstone.updatedAt >= updatedAt) {
    return toDeletion(key, tombstone.updatedAt);
  }

  if (record) {
    await removeRecord(write, key).catch((error: unknown) => {
      throw isForeignKeyViolation(error)
        ? new ApiError('record_in_use')
        : error;
    });
  } else if (!tombstone) {
    checkRecordLimit(recordCount, maxRecordCount);
    await incrementRecordCount(write);
  }
  await saveTombstone(write, key, {
    updatedAt,
    fields: record ?? tombstone?.fields ?? null,
  });
  return toDeletion(key, updatedAt);
}

function toDeletion({entity, id}: RecordKey, updatedAt: string): Deletion {
  return {entity: entity.name, id, updatedAt, deleted: true};
}

function checkRecordLimit(recordCount: number, maxRecordCount: number): void {
  if (recordCount >= maxRecordCount) {
    throw new ApiError('record_limit_reached');
  }
}

/** Undoes another phone's deletion of a bag type or location that is in use. */
async function restoreReference(
  write: AccountWrite,
  key: RecordKey,
  field: string,
): Promise<void> {
  const {tombstone} = await getStoredState(write, key);
  if (!tombstone?.fields) {
    const fields = {[field]: `Not one of the account's ${key.entity.name}`};
    throw new ApiError('unknown_reference', {fields});
  }
  const updatedAt = new Date(Date.parse(tombstone.updatedAt) + 1).toISOString();
  await removeTombstone(write, key);
  await saveRecord(
    write,
    key,
    {...tombstone.fields, updatedAt},
    {isNew: false},
  );
}
