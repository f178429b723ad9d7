import {getTableName, sql} from 'drizzle-orm';
import {
  check,
  foreignKey,
  primaryKey,
  uniqueIndex,
  type AnyPgColumn,
  type CheckBuilder,
  type ForeignKeyBuilder,
  type IndexBuilder,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import {
  EARLIEST_ENTRY_DATE,
  EARLIEST_ENTRY_INSTANT,
  FIELD_LIMITS,
  type NumberRange,
} from '../../records/fieldLimits.js';
import {checkLength, checkRange} from './columns.js';

export type KeyColumns = Record<'userId' | 'id' | 'changeStamp', AnyPgColumn>;
type EntryColumns = KeyColumns &
  Record<'bagTypeId' | 'weightKgPerBag' | 'note', AnyPgColumn>;

export function defineChangeIndex(table: KeyColumns): IndexBuilder {
  const name = `${getTableName(table.id.table)}_changes`;
  return uniqueIndex(name).on(table.userId, table.changeStamp);
}

export function defineRecordKeys(table: KeyColumns): PgTableExtraConfigValue[] {
  return [
    primaryKey({columns: [table.userId, table.id]}),
    defineChangeIndex(table),
  ];
}

/** Includes the user id, so that no entry can refer to another user's row. */
export function defineReference(
  table: KeyColumns,
  column: AnyPgColumn,
  target: KeyColumns,
): ForeignKeyBuilder {
  return foreignKey({
    name: `${getTableName(column.table)}_${column.name}_fk`,
    columns: [table.userId, column],
    foreignColumns: [target.userId, target.id],
  });
}

export function defineEntryConstraints(
  table: EntryColumns,
  bagTypes: KeyColumns,
): PgTableExtraConfigValue[] {
  return [
    ...defineRecordKeys(table),
    defineReference(table, table.bagTypeId, bagTypes),
    checkRange(table.weightKgPerBag, FIELD_LIMITS.weightKg),
    checkLength(table.note, FIELD_LIMITS.noteLength),
  ];
}

export function checkHalfBags(
  column: AnyPgColumn,
  range: NumberRange,
): CheckBuilder[] {
  return [
    checkRange(column, range),
    check('bags_halves', sql`mod(${column}, 0.5) = 0`),
  ];
}

// The upper date limits depend on the clock, which a constraint must not read.
export function checkEntryDate(column: AnyPgColumn): CheckBuilder {
  return check(
    'date_range',
    sql`${column} >= ${EARLIEST_ENTRY_DATE}`.inlineParams(),
  );
}

export function checkEntryInstant(column: AnyPgColumn): CheckBuilder {
  return check(
    'at_range',
    sql`${column} >= ${EARLIEST_ENTRY_INSTANT}`.inlineParams(),
  );
}
