import {z} from '@hono/zod-openapi';
import type {NumberRange} from '../records/fieldLimits.js';

export const idSchema = z.guid().toLowerCase().openapi({format: 'uuid'});

/** Leaves room for the millisecond that restoring a record adds. */
const TIMESTAMP_LIMIT = Date.parse('9999-12-31T00:00:00Z');

/** Accepts any UTC offset and yields UTC with millisecond precision. */
export const timestampSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Expected a timestamp such as 2027-01-11T09:00:00+01:00',
  })
  .refine(value => {
    const time = Date.parse(value);
    return time >= 0 && time < TIMESTAMP_LIMIT;
  }, 'Expected a date from 1970-01-01 to 9999-12-30')
  .overwrite(value => new Date(value).toISOString());

/** PostgreSQL can store neither NUL nor an unpaired surrogate. */
export const textSchema = z
  .string()
  .refine(
    value => !value.includes('\0') && !/\p{Surrogate}/u.test(value),
    'Expected text without NUL or unpaired surrogates',
  );

export function createNumberSchema({min, max}: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

/**
 * Avoids `multipleOf`, which validators evaluate inexactly for 0.01. Tolerates
 * the floating-point error of a product such as 66 * 7.1; the column rounds it.
 */
export function createDecimalSchema(
  range: NumberRange,
  decimalCount: number,
): z.ZodNumber {
  const rule = `At most ${decimalCount} decimals`;
  return createNumberSchema(range)
    .refine(
      value => Math.abs(Number(value.toFixed(decimalCount)) - value) < 1e-9,
      rule,
    )
    .describe(rule);
}
