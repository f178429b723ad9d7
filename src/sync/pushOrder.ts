import type {StoredRecord} from '@domain/records';
import {collectReferencedIds} from './references';

/** How often each record's write was interrupted since the last complete sync, by record id. */
export type InterruptionCounts = Map<string, number>;

/**
 * Entries and `onboardingDone` need their bag types and locations, which in
 * turn can be deleted only after their entries. Interrupted writes are
 * deferred, so that a record that always fails does not block the others.
 */
const STAGES = [
  'catalogWrites',
  'otherChanges',
  'deferredCatalogWrites',
  'deferredChanges',
  'catalogDeletes',
] as const;

function getStage(
  record: StoredRecord,
  counts: InterruptionCounts,
): (typeof STAGES)[number] {
  const kind = record.kind === 'tombstone' ? record.deletedKind : record.kind;
  if (kind === 'bagType' || kind === 'location') {
    if (record.kind === 'tombstone') {
      return 'catalogDeletes';
    }
    return counts.has(record.id) ? 'deferredCatalogWrites' : 'catalogWrites';
  }
  const isDeferred =
    kind === 'profile'
      ? counts.size > 0
      : [record.id, ...collectReferencedIds([record])].some(id =>
          counts.has(id),
        );
  return isDeferred ? 'deferredChanges' : 'otherChanges';
}

/** Returns one queue per stage. A queue must be written before the next one starts. */
export function createWriteQueues(
  records: readonly StoredRecord[],
  counts: InterruptionCounts,
): StoredRecord[][] {
  const getCount = ({id}: StoredRecord): number => counts.get(id) ?? 0;
  const queues = STAGES.map((): StoredRecord[] => []);
  for (const record of records) {
    queues[STAGES.indexOf(getStage(record, counts))]?.push(record);
  }
  return queues.map(queue =>
    queue.sort((first, second) => getCount(first) - getCount(second)),
  );
}
