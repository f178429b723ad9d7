import {eq, sql} from 'drizzle-orm';
import {
  memoize,
  runTransaction,
  type Database,
  type Queryable,
} from '../database/client.js';
import {users} from '../database/tables/accounts.js';
import {ApiError} from '../http/errors.js';

/** A transaction that holds the lock on one user's row until it commits. */
export interface AccountWrite {
  transaction: Queryable;
  userId: string;
  /** This write's position in the account's change log, in microseconds. */
  changeStamp: number;
}

const CLOCK_MICROSECONDS = sql`(extract(epoch from clock_timestamp()) * 1000000)::bigint`;

const prepareStampUpdate = memoize((connection: Queryable) =>
  connection
    .update(users)
    .set({
      lastChangeStamp: sql`greatest(${users.lastChangeStamp} + 1, ${CLOCK_MICROSECONDS})`,
    })
    .where(eq(users.id, sql.placeholder('userId')))
    .returning({changeStamp: users.lastChangeStamp})
    .prepare('take_change_stamp'),
);

/**
 * Locks the user's row. Stamps therefore become visible in ascending order,
 * and a reader's cursor cannot pass a write that has yet to commit.
 */
export async function takeChangeStamp(
  transaction: Queryable,
  userId: string,
): Promise<AccountWrite> {
  const [row] = await prepareStampUpdate(transaction).execute({userId});
  if (!row) {
    throw new ApiError('unauthorized');
  }
  return {transaction, userId, changeStamp: row.changeStamp};
}

export function runAccountWrite<Result>(
  database: Database,
  userId: string,
  callback: (write: AccountWrite) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async transaction =>
    callback(await takeChangeStamp(transaction, userId)),
  );
}
