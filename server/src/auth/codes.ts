import {randomInt} from 'node:crypto';
import {and, gt, lt, sql, type SQL} from 'drizzle-orm';
import {addToNow} from '../database/client.js';
import type {
  passwordResets,
  registrations,
} from '../database/tables/accounts.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {hashSecret} from './secrets.js';

export const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

interface NewCode {
  code: string;
  columns: {codeHash: string; attemptCount: number; expiresAt: SQL};
}

export function generateCode(): NewCode {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = addToNow(`${CODE_LIFETIME_MINUTES} minutes`);
  return {
    code,
    columns: {codeHash: hashSecret(code), attemptCount: 0, expiresAt},
  };
}

/**
 * Throws unless `code` is that of the row matching `condition`, and returns
 * the row's email. The attempt is counted first and outside any transaction,
 * so that neither concurrent requests nor a rollback gain further attempts.
 */
export async function checkCode(
  {database, rateLimiter}: Dependencies,
  table: typeof registrations | typeof passwordResets,
  condition: SQL,
  code: string,
): Promise<string> {
  const [row] = await database
    .update(table)
    .set({attemptCount: sql`${table.attemptCount} + 1`})
    .where(
      and(
        condition,
        gt(table.expiresAt, sql`now()`),
        lt(table.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning({email: table.email, codeHash: table.codeHash});
  if (!row) {
    throw new ApiError('code_expired');
  }
  await rateLimiter.consume('hourlyCodeByEmail', row.email);
  await rateLimiter.consume('dailyCodeByEmail', row.email);
  if (row.codeHash !== hashSecret(code)) {
    throw new ApiError('invalid_code', {fields: {code: 'Incorrect code'}});
  }
  return row.email;
}
