import type {
  DeletableRecord,
  LiveRecord,
  RecordFields,
  StoredRecord,
  Tombstone,
} from './records';

/** A record to save. Without an `id` it is a new one. */
export type RecordDraft = RecordFields & {id?: string; createdAt?: string};

/** An edit must win against the version it was made from, even if another phone's clock is ahead. */
function getNextUpdatedAt(
  previous: StoredRecord | undefined,
  time: number,
): string {
  const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : time;
  return new Date(Math.max(time, earliestTime)).toISOString();
}

export function createVersion(
  draft: RecordDraft & {id: string},
  previous: StoredRecord | undefined,
  time: number,
): LiveRecord {
  const updatedAt = getNextUpdatedAt(previous, time);
  const previousCreatedAt =
    previous?.kind === 'tombstone' ? undefined : previous?.createdAt;
  return {
    ...draft,
    createdAt: previousCreatedAt ?? draft.createdAt ?? updatedAt,
    updatedAt,
    syncState: 'pending',
    syncFailure: undefined,
  };
}

export function createTombstone(
  record: DeletableRecord,
  time: number,
): Tombstone {
  const isCatalogItem = record.kind === 'bagType' || record.kind === 'location';
  return {
    kind: 'tombstone',
    id: record.id,
    deletedKind: record.kind,
    deletedItem: isCatalogItem ? record : undefined,
    updatedAt: getNextUpdatedAt(record, time),
    syncState: 'pending',
  };
}
