import {z} from '@hono/zod-openapi';
import type {NumberRange} from '../records/fieldLimits.js';

export const idSchema = z.guid().toLowerCase().openapi({format: 'uuid'});

/** Accepts any UTC offset and yields UTC with millisecond precision. */
export const timestampSchema = z.iso
  .datetime({offset: true, abort: true})
  .refine(value => {
    const year = new Date(value).getUTCFullYear();
    return year >= 1970 && year <= 9999;
  }, 'Expected a year from 1970 to 9999')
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

/** Avoids `multipleOf`, which validators evaluate inexactly for 0.01. */
export function createDecimalSchema(
  range: NumberRange,
  decimalCount: number,
): z.ZodNumber {
  const rule = `At most ${decimalCount} decimals`;
  return createNumberSchema(range)
    .refine(value => Number(value.toFixed(decimalCount)) === value, rule)
    .describe(rule);
}
