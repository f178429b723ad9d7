import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {runTransaction} from '../database/client.js';
import {registrations, users} from '../database/tables/accounts.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {clearRateLimits} from '../limits/rateLimiter.js';
import {
  renderAccountExistsMessage,
  renderCodeMessage,
} from '../mail/messages.js';
import {profileColumns} from '../profile/queries.js';
import {getLanguage, LOCALES, type Locale} from '../profile/schemas.js';
import {checkCode, generateCode} from './codes.js';
import type {RegisterInput, Session, VerifyInput} from './schemas.js';
import {hashPassword} from './secrets.js';
import {createSession} from './sessions.js';
import {findUserByEmail} from './users.js';

function resolveLocale(languageTag = ''): Locale {
  const language = getLanguage(languageTag);
  return LOCALES.find(locale => locale === language) ?? 'en';
}

/** Only the mailbox's owner learns whether the address has an account. */
async function sendRegistrationMail(
  {database, mailer}: Dependencies,
  {email, locale}: {email: string; locale: Locale},
  code: string,
): Promise<void> {
  const user = await findUserByEmail(database, email);
  const message = user
    ? renderAccountExistsMessage(user.locale)
    : renderCodeMessage('verification', locale, code);
  await mailer.send(email, message);
}

export async function startRegistration(
  dependencies: Dependencies,
  input: RegisterInput,
): Promise<string> {
  await dependencies.rateLimiter.consume('mailByEmail', input.email);
  const {code, columns} = generateCode();
  const registration = {
    id: randomUUID(),
    email: input.email,
    passwordHash: await hashPassword(input.password),
    locale: resolveLocale(input.locale),
    ...columns,
  };
  await sendRegistrationMail(dependencies, registration, code);
  await dependencies.database.insert(registrations).values(registration);
  return registration.id;
}

export async function resendCode(
  dependencies: Dependencies,
  registrationId: string,
): Promise<void> {
  const {database, rateLimiter} = dependencies;
  const condition = eq(registrations.id, registrationId);
  const [registration] = await database
    .select({email: registrations.email, locale: registrations.locale})
    .from(registrations)
    .where(condition);
  if (!registration) {
    throw new ApiError('registration_expired', {
      fields: {registrationId: 'Unknown registration'},
    });
  }
  await rateLimiter.consume('mailByEmail', registration.email);
  const {code, columns} = generateCode();
  // Mailed first, so that a failed delivery leaves the previous code valid.
  await sendRegistrationMail(dependencies, registration, code);
  await database.update(registrations).set(columns).where(condition);
}

export async function verifyRegistration(
  dependencies: Dependencies,
  {registrationId, code}: VerifyInput,
): Promise<Session> {
  const email = await checkCode(
    dependencies,
    registrations,
    eq(registrations.id, registrationId),
    code,
  );
  return runTransaction(dependencies.database, async transaction => {
    const endedRegistrations = await transaction
      .delete(registrations)
      .where(eq(registrations.email, email))
      .returning();
    // Absent if a concurrent verification ended it first.
    const registration = endedRegistrations.find(
      ({id}) => id === registrationId,
    );
    if (!registration) {
      throw new ApiError('code_expired');
    }
    const {passwordHash, locale} = registration;
    const [profile] = await transaction
      .insert(users)
      .values({email, passwordHash, locale})
      .onConflictDoNothing()
      .returning(profileColumns);
    if (!profile) {
      throw new ApiError('code_expired');
    }
    // Sign-ins that failed before the account existed must not block it.
    await clearRateLimits(transaction, email, ['passwordByEmail']);
    return {...(await createSession(transaction, profile.id)), profile};
  });
}
