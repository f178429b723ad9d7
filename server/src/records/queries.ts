import {eq} from 'drizzle-orm';
import {memoize, type Queryable} from '../database/client.js';
import {users} from '../database/tables/accounts.js';
import {tombstones} from '../database/tables/records.js';
import type {AccountWrite} from '../sync/changeStamps.js';
import type {Entity} from './entities.js';
import type {ApiRecord, RecordInput} from './schemas.js';
import {
  COUNT_INCREMENT,
  matchRecord,
  matchTombstone,
  prepareStatements,
} from './statements.js';

export interface RecordKey {
  entity: Entity;
  id: string;
}

interface Tombstone {
  updatedAt: string;
  fields: RecordInput | null;
}

interface StoredState {
  /** At most one of `record` and `tombstone` exists. */
  record: ApiRecord | null;
  tombstone: Tombstone | null;
  /** The account's records and tombstones. */
  recordCount: number;
  /** Whether each reference field of the input names a record. */
  referenceExists?: Record<string, boolean>;
}

const getStatements = memoize((connection: Queryable) =>
  memoize((entity: Entity) => prepareStatements(connection, entity)),
);

/** Gives every placeholder a value: null for a field that `input` lacks. */
function getParameters(
  {userId, changeStamp}: AccountWrite,
  {entity, id}: RecordKey,
  input?: RecordInput,
): Record<string, unknown> {
  const fields = Object.fromEntries(
    Object.keys(entity.apiColumns).map(name => [name, input?.[name] ?? null]),
  );
  return {...fields, id, userId, changeStamp};
}

export async function getStoredState(
  write: AccountWrite,
  key: RecordKey,
  input?: RecordInput,
): Promise<StoredState> {
  const {find} = getStatements(write.transaction)(key.entity);
  const [state] = await find.execute(getParameters(write, key, input));
  return state as StoredState;
}

/** `isNew` marks an id that the account never had, which adds to its count. */
export async function saveRecord(
  write: AccountWrite,
  key: RecordKey,
  input: RecordInput,
  {isNew}: {isNew: boolean},
): Promise<ApiRecord> {
  const {insert, upsert} = getStatements(write.transaction)(key.entity);
  const statement = isNew ? insert : upsert;
  const [record] = await statement.execute(getParameters(write, key, input));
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
}: AccountWrite): Promise<void> {
  await transaction
    .update(users)
    .set(COUNT_INCREMENT)
    .where(eq(users.id, userId));
}
