import {and, eq, sql, type SQL} from 'drizzle-orm';
import {users} from '../database/tables/accounts.js';
import {tombstones} from '../database/tables/records.js';
import type {AccountWrite} from '../sync/changeStamps.js';
import type {Entity} from './entities.js';
import type {ApiRecord, RecordInput} from './schemas.js';

export interface RecordKey {
  entity: Entity;
  id: string;
}

export interface Tombstone {
  updatedAt: string;
  fields: RecordInput | null;
}

function matchRecord(userId: string, {entity, id}: RecordKey): SQL | undefined {
  return and(eq(entity.table.userId, userId), eq(entity.table.id, id));
}

function matchTombstone(
  userId: string,
  {entity, id}: RecordKey,
): SQL | undefined {
  return and(
    eq(tombstones.userId, userId),
    eq(tombstones.entity, entity.name),
    eq(tombstones.id, id),
  );
}

export async function findRecord(
  {transaction, userId}: AccountWrite,
  key: RecordKey,
): Promise<ApiRecord | undefined> {
  const [record] = await transaction
    .select(key.entity.apiColumns)
    .from(key.entity.table)
    .where(matchRecord(userId, key));
  return record as ApiRecord | undefined;
}

export async function findTombstone(
  {transaction, userId}: AccountWrite,
  key: RecordKey,
): Promise<Tombstone | undefined> {
  const [tombstone] = await transaction
    .select({updatedAt: tombstones.updatedAt, fields: tombstones.fields})
    .from(tombstones)
    .where(matchTombstone(userId, key));
  return tombstone;
}

export async function saveRecord(
  {transaction, userId, changeStamp}: AccountWrite,
  {entity, id}: RecordKey,
  input: RecordInput,
): Promise<ApiRecord> {
  const {table, apiColumns} = entity;
  const fields = Object.fromEntries(
    Object.keys(apiColumns).map(name => [name, input[name] ?? null]),
  );
  const row = {...fields, id, userId, changeStamp};
  const [record] = await transaction
    .insert(table)
    .values(row)
    .onConflictDoUpdate({target: [table.userId, table.id], set: row})
    .returning(apiColumns);
  return record as ApiRecord;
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

export async function removeRecord(
  {transaction, userId}: AccountWrite,
  key: RecordKey,
): Promise<void> {
  await transaction.delete(key.entity.table).where(matchRecord(userId, key));
}

export async function removeTombstone(
  {transaction, userId}: AccountWrite,
  key: RecordKey,
): Promise<void> {
  await transaction.delete(tombstones).where(matchTombstone(userId, key));
}

export async function incrementRecordCount({
  transaction,
  userId,
}: AccountWrite): Promise<number> {
  const [row] = await transaction
    .update(users)
    .set({recordCount: sql`${users.recordCount} + 1`})
    .where(eq(users.id, userId))
    .returning({recordCount: users.recordCount});
  return row?.recordCount ?? 0;
}
