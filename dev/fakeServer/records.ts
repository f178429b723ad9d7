import {createApiError} from './errors';
import type {
  Account,
  ApiRecord,
  Entity,
  Row,
  Schemas,
  ServerState,
} from './state';

const REFERENCED_ENTITIES: Record<string, Entity> = {
  bagTypeId: 'bagTypes',
  locationId: 'locations',
  fromLocationId: 'locations',
  toLocationId: 'locations',
};

function listReferencedKeys(record: ApiRecord | null): string[] {
  return Object.entries(record ?? {})
    .filter(([field]) => field in REFERENCED_ENTITIES)
    .map(([field, id]) => `${REFERENCED_ENTITIES[field]}/${id}`);
}

function storeRow(
  state: ServerState,
  {rows}: Account,
  row: Omit<Row, 'cursor'>,
): Row {
  const key = `${row.entity}/${row.id}`;
  const storedRow = {...row, cursor: state.createCursor()};
  rows.delete(key);
  rows.set(key, storedRow);
  return storedRow;
}

function restoreReferences(
  state: ServerState,
  account: Account,
  record: ApiRecord,
): void {
  const rows = listReferencedKeys(record).map(key => account.rows.get(key));
  if (rows.some(row => !row?.record)) {
    throw createApiError('unknown_reference');
  }
  for (const row of rows) {
    if (row?.isDeleted) {
      const updatedAt = new Date(Date.parse(row.updatedAt) + 1).toISOString();
      storeRow(state, account, {...row, updatedAt, isDeleted: false});
    }
  }
}

/** Returns the row that won. On a tie that is the stored one. */
export function putRecord(
  state: ServerState,
  account: Account,
  entity: Entity,
  record: ApiRecord,
): Row {
  const {id, updatedAt} = record;
  const storedRow = account.rows.get(`${entity}/${id}`);
  if (storedRow && storedRow.updatedAt >= updatedAt) {
    return storedRow;
  }
  restoreReferences(state, account, record);
  return storeRow(state, account, {
    entity,
    id,
    updatedAt,
    record,
    isDeleted: false,
  });
}

/** Returns the row that won. On a tie that is the stored one. */
export function deleteRecord(
  state: ServerState,
  account: Account,
  deletion: Pick<Row, 'entity' | 'id' | 'updatedAt'>,
): Row {
  const key = `${deletion.entity}/${deletion.id}`;
  const storedRow = account.rows.get(key);
  if (storedRow && storedRow.updatedAt >= deletion.updatedAt) {
    return storedRow;
  }
  const isInUse = [...account.rows.values()].some(
    row => !row.isDeleted && listReferencedKeys(row.record).includes(key),
  );
  if (isInUse) {
    throw createApiError('record_in_use');
  }
  const record = storedRow?.record ?? null;
  return storeRow(state, account, {...deletion, record, isDeleted: true});
}

export function serializeRow(row: Row): ApiRecord | Schemas['Deletion'] {
  const {entity, id, updatedAt, record} = row;
  return record && !row.isDeleted
    ? {...record, updatedAt}
    : {entity, id, updatedAt, deleted: true};
}
