import {sql, type SQL} from 'drizzle-orm';
import {
  check,
  customType,
  type AnyPgColumn,
  type CheckBuilder,
} from 'drizzle-orm/pg-core';
import type {NumberRange} from '../../records/fieldLimits.js';

/** A timestamp that is read and written as ISO 8601 in UTC, like the API's. */
export const isoTimestamp = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

function isInRange(value: SQL | AnyPgColumn, {min, max}: NumberRange): SQL {
  return sql`${value} between ${min} and ${max}`.inlineParams();
}

export function checkRange(
  column: AnyPgColumn,
  range: NumberRange,
): CheckBuilder {
  return check(`${column.name}_range`, isInRange(column, range));
}

export function checkLength(
  column: AnyPgColumn,
  range: NumberRange,
): CheckBuilder {
  const length = sql`char_length(${column})`;
  return check(`${column.name}_length`, isInRange(length, range));
}
