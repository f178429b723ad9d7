import type {FailureCode} from '@api/ApiFailure';
import type {StoredRecord} from '@domain/records';

const MAX_TIMEOUT_COUNT = 3;

/** Failures of the connection or the session, which say nothing about the record. */
const UNCOUNTED_CODES: readonly FailureCode[] = [
  'unreachable',
  'rate_limited',
  'unauthorized',
  'session_expired',
  'server_restored',
];

export function markPending(record: StoredRecord): StoredRecord {
  return {...record, syncState: 'pending', syncFailure: undefined};
}

/** Returns whether the server has rejected the record itself, so that other records can still be pushed. */
export function isRefusal(code: FailureCode): boolean {
  return code !== 'timeout' && !UNCOUNTED_CODES.includes(code);
}

/** Returns whether a failed record is retried at launch and on reconnect. */
export function isRetriedAutomatically({syncFailure}: StoredRecord): boolean {
  // A reference is unknown when its bag type or location timed out.
  return (
    syncFailure?.code === 'timeout' || syncFailure?.code === 'unknown_reference'
  );
}

/** Returns what replaces `record` after its write failed with `code`, or `record` itself. */
export function applyWriteFailure(
  record: StoredRecord,
  code: FailureCode,
): StoredRecord {
  if (UNCOUNTED_CODES.includes(code)) {
    return record;
  }
  if (code === 'record_in_use' && record.kind === 'tombstone') {
    // Pushing the restored item returns the server's current version. Without
    // `deletedItem`, the next pull holds that version and replaces the tombstone.
    return record.deletedItem
      ? markPending(record.deletedItem)
      : {...record, syncState: 'synced'};
  }
  const attemptCount = (record.syncFailure?.attemptCount ?? 0) + 1;
  const hasFailed = isRefusal(code) || attemptCount >= MAX_TIMEOUT_COUNT;
  return {
    ...record,
    syncState: hasFailed ? 'failed' : 'pending',
    syncFailure: {code, attemptCount},
  };
}
