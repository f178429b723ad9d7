import {getTableName, inArray} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {hashSecret} from '../auth/secrets.js';
import type {Config} from '../config.js';
import type {Database, Queryable} from '../database/client.js';
import {rateLimits} from '../database/tables/system.js';
import {ApiError} from '../http/errors.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

const RULE_NAMES = [
  'authByAddress',
  'mailByAddress',
  'mailByEmail',
  'hourlyCodeByEmail',
  'dailyCodeByEmail',
  'passwordByEmail',
  'dataByUser',
  'exportByUser',
] as const;

type RuleName = (typeof RULE_NAMES)[number];

export interface RateLimiter {
  /** Counts one request, and throws `rate_limited` above the rule's limit. */
  consume(rule: RuleName, subject: string): Promise<void>;
}

function getKey(rule: RuleName, subject: string): string {
  return `${rule}:${hashSecret(subject)}`;
}

export function createRateLimiter(
  config: Config,
  database: Database,
): RateLimiter {
  const createRule = (points: number, duration: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      points,
      duration,
      keyPrefix: '',
      storeClient: database.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  const rules: Record<RuleName, RateLimiterPostgres> = {
    authByAddress: createRule(config.RATE_LIMIT_AUTH_PER_HOUR, HOUR_SECONDS),
    mailByAddress: createRule(config.RATE_LIMIT_MAIL_PER_HOUR, HOUR_SECONDS),
    mailByEmail: createRule(10, HOUR_SECONDS),
    // A run of typing errors costs an hour; only sustained guessing costs a day.
    hourlyCodeByEmail: createRule(20, HOUR_SECONDS),
    dailyCodeByEmail: createRule(50, DAY_SECONDS),
    passwordByEmail: createRule(10, 15 * MINUTE_SECONDS),
    dataByUser: createRule(config.RATE_LIMIT_DATA_PER_HOUR, HOUR_SECONDS),
    exportByUser: createRule(30, HOUR_SECONDS),
  };

  return {
    async consume(rule, subject) {
      try {
        await rules[rule].consume(getKey(rule, subject));
      } catch (cause) {
        if (cause instanceof RateLimiterRes) {
          const retryAfterSeconds = Math.max(
            1,
            Math.ceil(cause.msBeforeNext / 1000),
          );
          throw new ApiError('rate_limited', {retryAfterSeconds});
        }
        throw new ApiError('service_unavailable', {cause});
      }
    },
  };
}

export async function clearRateLimits(
  database: Queryable,
  subject: string,
  rules: readonly RuleName[] = RULE_NAMES,
): Promise<void> {
  const keys = rules.map(rule => getKey(rule, subject));
  await database.delete(rateLimits).where(inArray(rateLimits.key, keys));
}
