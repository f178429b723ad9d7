import {and, eq} from 'drizzle-orm';
import {runTransaction} from '../database/client.js';
import {
  passwordResets,
  registrations,
  users,
} from '../database/tables/accounts.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {clearRateLimits} from '../limits/rateLimiter.js';
import {getProfile, profileColumns} from '../profile/queries.js';
import type {LoginInput, Session} from './schemas.js';
import {verifyPassword} from './secrets.js';
import {createSession} from './sessions.js';
import {findUserByEmail} from './users.js';

/** Returns the matching password hash, or undefined. Limits failed attempts. */
async function checkCredentials(
  {database, rateLimiter}: Dependencies,
  {email, password}: LoginInput,
): Promise<string | undefined> {
  await rateLimiter.consume('passwordByEmail', email);
  const user = await findUserByEmail(database, email);
  if (!(await verifyPassword(user?.passwordHash, password))) {
    return undefined;
  }
  await clearRateLimits(database, email, ['passwordByEmail']);
  return user?.passwordHash;
}

export async function logIn(
  dependencies: Dependencies,
  input: LoginInput,
): Promise<Session> {
  const passwordHash = await checkCredentials(dependencies, input);
  if (!passwordHash) {
    throw new ApiError('invalid_credentials');
  }
  return runTransaction(dependencies.database, async transaction => {
    // A password reset since the check must not leave this session behind.
    const [profile] = await transaction
      .select(profileColumns)
      .from(users)
      .where(
        and(eq(users.email, input.email), eq(users.passwordHash, passwordHash)),
      )
      .for('share');
    if (!profile) {
      throw new ApiError('invalid_credentials');
    }
    return {...(await createSession(transaction, profile.id)), profile};
  });
}

export async function deleteAccount(
  dependencies: Dependencies,
  userId: string,
  password: string,
): Promise<void> {
  const {email} = await getProfile(dependencies.database, userId);
  if (!(await checkCredentials(dependencies, {email, password}))) {
    throw new ApiError('wrong_password', {
      fields: {password: 'Incorrect password'},
    });
  }
  await runTransaction(dependencies.database, async transaction => {
    await transaction
      .delete(passwordResets)
      .where(eq(passwordResets.email, email));
    await transaction
      .delete(registrations)
      .where(eq(registrations.email, email));
    // Cascades to sessions, records and tombstones.
    await transaction.delete(users).where(eq(users.id, userId));
    await clearRateLimits(transaction, email);
    await clearRateLimits(transaction, userId);
  });
}
