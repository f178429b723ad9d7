import {lt, sql} from 'drizzle-orm';
import {addToNow, type Queryable} from './client.js';
import {
  accessTokens,
  passwordResets,
  registrations,
  sessions,
} from './tables/accounts.js';
import {rateLimits} from './tables/system.js';

export async function purgeExpiredRows(database: Queryable): Promise<void> {
  for (const table of [accessTokens, sessions, passwordResets]) {
    await database.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
  // A registration outlives its code, so that the user can request another.
  await database
    .delete(registrations)
    .where(lt(registrations.expiresAt, addToNow('-1 day')));
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
