import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {LOCALES, WEIGHT_UNITS} from '../../profile/schemas.js';
import {FIELD_LIMITS} from '../../records/fieldLimits.js';
import {checkRange, isoTimestamp} from './columns.js';

export const localeEnum = pgEnum('locale', LOCALES);
export const weightUnitEnum = pgEnum('weight_unit', WEIGHT_UNITS);

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    email: text('email').notNull().unique(),
    passwordHash: text('password_hash').notNull(),
    currency: text('currency').notNull().default('EUR'),
    locale: localeEnum('locale').notNull(),
    seasonStartMonth: smallint('season_start_month').notNull().default(10),
    seasonEndMonth: smallint('season_end_month').notNull().default(4),
    annualBudget: numeric('annual_budget', {
      precision: 9,
      scale: 2,
      mode: 'number',
    }),
    onboardingDone: boolean('onboarding_done').notNull().default(false),
    weightUnit: weightUnitEnum('weight_unit').notNull().default('kg'),
    createdAt: isoTimestamp('created_at')
      .notNull()
      .default(sql`now()`),
    // The default loses against a write from any phone, whatever its clock.
    updatedAt: isoTimestamp('updated_at')
      .notNull()
      .default('1970-01-01T00:00:00.000Z'),
    // The default is above 0, so that a pull from 0 includes the profile.
    profileChangeStamp: bigint('profile_change_stamp', {mode: 'number'})
      .notNull()
      .default(1),
    lastChangeStamp: bigint('last_change_stamp', {mode: 'number'})
      .notNull()
      .default(1),
    // Counts records and tombstones.
    recordCount: integer('record_count').notNull().default(0),
  },
  table => [
    check(
      'email_lower_case',
      sql`${table.email} = lower(${table.email} collate "C")`,
    ),
    check('currency_format', sql`${table.currency} ~ '^[A-Z]{3}$'`),
    checkRange(table.seasonStartMonth, FIELD_LIMITS.month),
    checkRange(table.seasonEndMonth, FIELD_LIMITS.month),
    checkRange(table.annualBudget, FIELD_LIMITS.annualBudget),
  ],
);

/** One row for each refresh token family. */
export const sessions = pgTable(
  'sessions',
  {
    familyHash: text('family_hash').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    lastUsedTokenHash: text('last_used_token_hash'),
    unusedTokenHashes: text('unused_token_hashes').array().notNull(),
    expiresAt: isoTimestamp('expires_at').notNull(),
  },
  table => [index('sessions_user_id').on(table.userId)],
);

export const accessTokens = pgTable(
  'access_tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    familyHash: text('family_hash')
      .notNull()
      .references(() => sessions.familyHash, {onDelete: 'cascade'}),
    expiresAt: isoTimestamp('expires_at').notNull(),
  },
  table => [index('access_tokens_family_hash').on(table.familyHash)],
);

const codeColumns = {
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull().default(0),
  expiresAt: isoTimestamp('expires_at').notNull(),
};

export const registrations = pgTable(
  'registrations',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    email: text('email').notNull(),
    passwordHash: text('password_hash').notNull(),
    locale: localeEnum('locale').notNull(),
    ...codeColumns,
  },
  table => [index('registrations_email').on(table.email)],
);

/** Also holds addresses without an account, so that responses are alike. */
export const passwordResets = pgTable('password_resets', {
  email: text('email').primaryKey(),
  ...codeColumns,
});
