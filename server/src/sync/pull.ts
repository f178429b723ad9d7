import {eq} from 'drizzle-orm';
import {
  runTransaction,
  type Database,
  type Queryable,
} from '../database/client.js';
import {users} from '../database/tables/accounts.js';
import {syncEpoch} from '../database/tables/system.js';
import {ApiError} from '../http/errors.js';
import {getProfile, profileColumns} from '../profile/queries.js';
import {
  countChanges,
  groupRecords,
  readChanges,
  readRecordChanges,
} from './changeLog.js';
import type {AccountExport, SyncPage} from './schemas.js';

const PAGE_SIZE = 1000;

/** Without one snapshot, a write between two tables' reads could be skipped. */
function readInSnapshot<Result>(
  database: Database,
  callback: (snapshot: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, callback, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

export function pullPage(
  database: Database,
  userId: string,
  since: number,
): Promise<SyncPage> {
  return readInSnapshot(database, async snapshot => {
    const [account] = await snapshot
      .select({
        profile: profileColumns,
        profileChangeStamp: users.profileChangeStamp,
        lastChangeStamp: users.lastChangeStamp,
        epoch: syncEpoch.epoch,
      })
      .from(users)
      .crossJoin(syncEpoch)
      .where(eq(users.id, userId));
    if (!account) {
      throw new ApiError('unauthorized');
    }

    // A cursor beyond the last stamp predates the restore of a backup.
    const afterStamp = since > account.lastChangeStamp ? 0 : since;
    const changes =
      afterStamp === account.lastChangeStamp
        ? []
        : await readChanges(snapshot, {userId, afterStamp}, PAGE_SIZE);
    const fullPageStamp = changes[PAGE_SIZE - 1]?.changeStamp;
    const remainingCount = fullPageStamp
      ? await countChanges(snapshot, {userId, afterStamp: fullPageStamp})
      : 0;
    const hasMore = remainingCount > 0;

    return {
      profile: account.profileChangeStamp > afterStamp ? account.profile : null,
      ...groupRecords(changes),
      deletions: changes
        .filter(change => 'deletion' in change)
        .map(change => change.deletion),
      cursor: String(hasMore ? fullPageStamp : account.lastChangeStamp),
      hasMore,
      remainingCount: hasMore ? remainingCount : undefined,
      epoch: account.epoch,
    };
  });
}

export function exportAccount(
  database: Database,
  userId: string,
): Promise<AccountExport> {
  return readInSnapshot(database, async snapshot => ({
    exportedAt: new Date().toISOString(),
    profile: await getProfile(snapshot, userId),
    ...groupRecords(await readRecordChanges(snapshot, {userId, afterStamp: 0})),
  }));
}
