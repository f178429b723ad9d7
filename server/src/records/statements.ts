import {and, eq, exists, sql, type SQL} from 'drizzle-orm';
import type {PgPreparedQuery, PreparedQueryConfig} from 'drizzle-orm/pg-core';
import type {Queryable} from '../database/client.js';
import {users} from '../database/tables/accounts.js';
import {tombstones} from '../database/tables/records.js';
import type {Entity} from './entities.js';

type Statement = PgPreparedQuery<PreparedQueryConfig & {execute: unknown[]}>;

const USER_ID = sql.placeholder('userId');

export const COUNT_INCREMENT = {recordCount: sql`${users.recordCount} + 1`};

export function matchRecord(
  {table}: Entity,
  idPlaceholder = 'id',
): SQL | undefined {
  return and(
    eq(table.userId, USER_ID),
    eq(table.id, sql.placeholder(idPlaceholder)),
  );
}

export function matchTombstone({name}: Entity): SQL | undefined {
  return and(
    eq(tombstones.userId, USER_ID),
    eq(tombstones.entity, name),
    eq(tombstones.id, sql.placeholder('id')),
  );
}

function prepareFind(connection: Queryable, entity: Entity): Statement {
  const referenceChecks = Object.entries(entity.references).map(
    ([field, target]) => {
      const condition = matchRecord(target, field);
      const query = connection.select().from(target.table).where(condition);
      return [field, exists(query)] as const;
    },
  );
  return connection
    .select({
      record: entity.apiColumns,
      tombstone: {updatedAt: tombstones.updatedAt, fields: tombstones.fields},
      recordCount: users.recordCount,
      referenceExists: Object.fromEntries(referenceChecks),
    })
    .from(users)
    .leftJoin(entity.table, matchRecord(entity))
    .leftJoin(tombstones, matchTombstone(entity))
    .where(eq(users.id, USER_ID))
    .prepare(`find_${entity.name}`);
}

/**
 * Round trips and query building dominate the cost of a PUT, so it reads with
 * one prepared statement and writes with one.
 */
export function prepareStatements(
  connection: Queryable,
  entity: Entity,
): Record<'find' | 'insert' | 'upsert', Statement> {
  const {name, table, apiColumns} = entity;
  const columnNames = [...Object.keys(apiColumns), 'userId', 'changeStamp'];
  const row = Object.fromEntries(
    columnNames.map(column => [column, sql.placeholder(column)]),
  );
  const countUpdate = connection
    .$with('count_update')
    .as(
      connection
        .update(users)
        .set(COUNT_INCREMENT)
        .where(eq(users.id, USER_ID)),
    );
  return {
    find: prepareFind(connection, entity),
    insert: connection
      .with(countUpdate)
      .insert(table)
      .values(row)
      .returning(apiColumns)
      .prepare(`insert_${name}`),
    upsert: connection
      .insert(table)
      .values(row)
      .onConflictDoUpdate({target: [table.userId, table.id], set: row})
      .returning(apiColumns)
      .prepare(`upsert_${name}`),
  };
}
