import {and, eq, exists, sql, type SQL} from 'drizzle-orm';
import {memoize, type Queryable} from '../database/client.js';
import {users} from '../database/tables/accounts.js';
import {tombstones} from '../database/tables/records.js';
import type {AccountWrite} from '../sync/changeStamps.js';
import type {Entity} from './entities.js';
import type {ApiRecord, RecordInput} from './schemas.js';

// The statements of every PUT are prepared once for each connection, since
// building and planning them costs more than running them.

export interface RecordKey {
  entity: Entity;
  id: string;
}

interface Tombstone {
  updatedAt: string;
  fields: RecordInput | null;
}

/** At most one of the two exists. */
interface StoredVersion {
  record: ApiRecord | null;
  tombstone: Tombstone | null;
}

const USER_ID = sql.placeholder('userId');

function matchRecord({table}: Entity, idPlaceholder = 'id'): SQL | undefined {
  return and(
    eq(table.userId, USER_ID),
    eq(table.id, sql.placeholder(idPlaceholder)),
  );
}

function matchTombstone({name}: Entity): SQL | undefined {
  return and(
    eq(tombstones.userId, USER_ID),
    eq(tombstones.entity, name),
    eq(tombstones.id, sql.placeholder('id')),
  );
}

const prepareStatements = memoize((connection: Queryable) =>
  memoize((entity: Entity) => {
    const {name, table, apiColumns, references} = entity;
    const {updatedAt, fields} = tombstones;
    const columnNames = [...Object.keys(apiColumns), 'userId', 'changeStamp'];
    const row = Object.fromEntries(
      columnNames.map(column => [column, sql.placeholder(column)]),
    );
    const referenceChecks = Object.entries(references).map(
      ([field, target]) =>
        [
          field,
          exists(
            connection
              .select()
              .from(target.table)
              .where(matchRecord(target, field)),
          ),
        ] as const,
    );
    return {
      findVersion: connection
        .select({record: apiColumns, tombstone: {updatedAt, fields}})
        .from(users)
        .leftJoin(table, matchRecord(entity))
        .leftJoin(tombstones, matchTombstone(entity))
        .where(eq(users.id, USER_ID))
        .prepare(`find_version_${name}`),
      checkReferences: connection
        .select(Object.fromEntries(referenceChecks))
        .from(users)
        .where(eq(users.id, USER_ID))
        .prepare(`check_references_${name}`),
      save: connection
        .insert(table)
        .values(row)
        .onConflictDoUpdate({target: [table.userId, table.id], set: row})
        .returning(apiColumns)
        .prepare(`save_${name}`),
    };
  }),
);

const prepareCountUpdate = memoize((connection: Queryable) =>
  connection
    .update(users)
    .set({recordCount: sql`${users.recordCount} + 1`})
    .where(eq(users.id, USER_ID))
    .returning({recordCount: users.recordCount})
    .prepare('increment_record_count'),
);

export async function findVersion(
  {transaction, userId}: AccountWrite,
  {entity, id}: RecordKey,
): Promise<StoredVersion> {
  const statements = prepareStatements(transaction)(entity);
  const [version] = await statements.findVersion.execute({userId, id});
  return version as StoredVersion;
}

/** Returns the field name and target of each reference that has no record. */
export async function findMissingReferences(
  {transaction, userId}: AccountWrite,
  entity: Entity,
  input: RecordInput,
): Promise<[string, Entity][]> {
  const statements = prepareStatements(transaction)(entity);
  const [existsByField] = await statements.checkReferences.execute({
    ...input,
    userId,
  });
  return Object.entries(entity.references).filter(
    ([field]) => !existsByField?.[field],
  );
}

export async function saveRecord(
  {transaction, userId, changeStamp}: AccountWrite,
  {entity, id}: RecordKey,
  input: RecordInput,
): Promise<ApiRecord> {
  const {save} = prepareStatements(transaction)(entity);
  const fields = Object.fromEntries(
    Object.keys(entity.apiColumns).map(name => [name, input[name] ?? null]),
  );
  const [record] = await save.execute({...fields, id, userId, changeStamp});
  return record as ApiRecord;
}

export async function removeRecord(
  {transaction, userId}: AccountWrite,
  {entity, id}: RecordKey,
): Promise<void> {
  await transaction
    .delete(entity.table)
    .where(matchRecord(entity))
    .execute({userId, id});
}

export async function saveTombstone(
  {transaction, userId, changeStamp}: AccountWrite,
  {entity, id}: RecordKey,
  {updatedAt, fields}: Tombstone,
): Promise<void> {
  const version = {
    updatedAt,
    changeStamp,
    fields: entity.isReferenced ? fields : null,
  };
  await transaction
    .insert(tombstones)
    .values({userId, entity: entity.name, id, ...version})
    .onConflictDoUpdate({
      target: [tombstones.userId, tombstones.entity, tombstones.id],
      set: version,
    });
}

export async function removeTombstone(
  {transaction, userId}: AccountWrite,
  {entity, id}: RecordKey,
): Promise<void> {
  await transaction
    .delete(tombstones)
    .where(matchTombstone(entity))
    .execute({userId, id});
}

export async function incrementRecordCount({
  transaction,
  userId,
}: AccountWrite): Promise<number> {
  const [row] = await prepareCountUpdate(transaction).execute({userId});
  return row?.recordCount ?? 0;
}
