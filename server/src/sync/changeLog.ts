import {and, eq, gt, type SQL} from 'drizzle-orm';
import type {Queryable} from '../database/client.js';
import {tombstones} from '../database/tables/records.js';
import {ENTITIES, type Entity, type VersionTable} from '../records/entities.js';
import {
  ENTITY_NAMES,
  type Deletion,
  type EntityName,
  type RecordLists,
} from '../records/schemas.js';

interface ChangeRange {
  userId: string;
  afterStamp: number;
}

interface RecordChange {
  changeStamp: number;
  entityName: EntityName;
  record: unknown;
}

interface DeletionChange {
  changeStamp: number;
  deletion: Deletion;
}

type Change = RecordChange | DeletionChange;

function matchRange(table: VersionTable, range: ChangeRange): SQL | undefined {
  return and(
    eq(table.userId, range.userId),
    gt(table.changeStamp, range.afterStamp),
  );
}

async function readEntityChanges(
  snapshot: Queryable,
  {name, table, apiColumns}: Entity,
  range: ChangeRange,
  limit?: number,
): Promise<RecordChange[]> {
  const query = snapshot
    .select({changeStamp: table.changeStamp, record: apiColumns})
    .from(table)
    .where(matchRange(table, range))
    .orderBy(table.changeStamp);
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(row => ({
    changeStamp: Number(row.changeStamp),
    entityName: name,
    record: row.record,
  }));
}

/** Reads live records, at most `limit` of each entity. */
export async function readRecordChanges(
  snapshot: Queryable,
  range: ChangeRange,
  limit?: number,
): Promise<RecordChange[]> {
  const changesByEntity = [];
  for (const entity of Object.values(ENTITIES)) {
    changesByEntity.push(
      await readEntityChanges(snapshot, entity, range, limit),
    );
  }
  return changesByEntity.flat();
}

async function readDeletionChanges(
  snapshot: Queryable,
  range: ChangeRange,
  limit: number,
): Promise<DeletionChange[]> {
  const {changeStamp, entity, id, updatedAt} = tombstones;
  const rows = await snapshot
    .select({changeStamp, key: {entity, id, updatedAt}})
    .from(tombstones)
    .where(matchRange(tombstones, range))
    .orderBy(changeStamp)
    .limit(limit);
  return rows.map(row => ({
    changeStamp: row.changeStamp,
    deletion: {...row.key, deleted: true},
  }));
}

/** Reads the first `limit` changes of all tables together, oldest first. */
export async function readChanges(
  snapshot: Queryable,
  range: ChangeRange,
  limit: number,
): Promise<Change[]> {
  const changes = [
    ...(await readRecordChanges(snapshot, range, limit)),
    ...(await readDeletionChanges(snapshot, range, limit)),
  ];
  return changes
    .sort((left, right) => left.changeStamp - right.changeStamp)
    .slice(0, limit);
}

export async function countChanges(
  snapshot: Queryable,
  range: ChangeRange,
): Promise<number> {
  const recordTables = Object.values(ENTITIES).map(entity => entity.table);
  let changeCount = 0;
  for (const table of [...recordTables, tombstones]) {
    changeCount += await snapshot.$count(table, matchRange(table, range));
  }
  return changeCount;
}

export function groupRecords(changes: Change[]): RecordLists {
  const recordChanges = changes.filter(change => 'record' in change);
  const lists = ENTITY_NAMES.map(name => [
    name,
    recordChanges
      .filter(change => change.entityName === name)
      .map(change => change.record),
  ]);
  return Object.fromEntries(lists) as RecordLists;
}
