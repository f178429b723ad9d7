import {and, eq, lt} from 'drizzle-orm';
import type {Queryable} from '../database/client.js';
import {users} from '../database/tables/accounts.js';
import {ApiError} from '../http/errors.js';
import type {AccountWrite} from '../sync/changeStamps.js';
import type {Profile, ProfileInput} from './schemas.js';

export const profileColumns = {
  id: users.id,
  email: users.email,
  currency: users.currency,
  locale: users.locale,
  seasonStartMonth: users.seasonStartMonth,
  seasonEndMonth: users.seasonEndMonth,
  annualBudget: users.annualBudget,
  onboardingDone: users.onboardingDone,
  weightUnit: users.weightUnit,
  createdAt: users.createdAt,
  updatedAt: users.updatedAt,
};

export async function getProfile(
  database: Queryable,
  userId: string,
): Promise<Profile> {
  const [profile] = await database
    .select(profileColumns)
    .from(users)
    .where(eq(users.id, userId));
  if (!profile) {
    throw new ApiError('unauthorized');
  }
  return profile;
}

export async function putProfile(
  {transaction, userId, changeStamp}: AccountWrite,
  input: ProfileInput,
): Promise<Profile> {
  await transaction
    .update(users)
    .set({...input, profileChangeStamp: changeStamp})
    .where(and(eq(users.id, userId), lt(users.updatedAt, input.updatedAt)));
  return getProfile(transaction, userId);
}
