import {eq} from 'drizzle-orm';
import {runTransaction} from '../database/client.js';
import {passwordResets, sessions, users} from '../database/tables/accounts.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {clearRateLimits} from '../limits/rateLimiter.js';
import {renderCodeMessage} from '../mail/messages.js';
import {checkCode, generateCode} from './codes.js';
import type {ResetInput} from './schemas.js';
import {hashPassword} from './secrets.js';
import {findUserByEmail} from './users.js';

export async function startPasswordReset(
  {database, mailer, rateLimiter}: Dependencies,
  email: string,
): Promise<void> {
  await rateLimiter.consume('mailByEmail', email);
  const {code, columns} = generateCode();
  await database
    .insert(passwordResets)
    .values({email, ...columns})
    .onConflictDoUpdate({target: passwordResets.email, set: columns});
  const user = await findUserByEmail(database, email);
  if (user) {
    // Waiting for SMTP would reveal the account by timing or by a failure.
    mailer.sendInBackground(
      email,
      renderCodeMessage('reset', user.locale, code),
    );
  }
}

export async function resetPassword(
  dependencies: Dependencies,
  {email, code, password}: ResetInput,
): Promise<void> {
  const condition = eq(passwordResets.email, email);
  await checkCode(dependencies, passwordResets, condition, code);
  const passwordHash = await hashPassword(password);
  await runTransaction(dependencies.database, async transaction => {
    const {rowCount} = await transaction
      .delete(passwordResets)
      .where(condition);
    const [user] = await transaction
      .update(users)
      .set({passwordHash})
      .where(eq(users.email, email))
      .returning({id: users.id});
    // No row was deleted if a concurrent request used the code first.
    if (rowCount === 0 || !user) {
      throw new ApiError('code_expired');
    }
    await transaction.delete(sessions).where(eq(sessions.userId, user.id));
    await clearRateLimits(transaction, email, ['passwordByEmail']);
  });
}
