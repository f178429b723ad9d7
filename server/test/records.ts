import {randomUUID} from 'node:crypto';
import type {EntityName, RecordInput} from '../src/records/schemas.js';
import type {SyncPage} from '../src/sync/schemas.js';
import type {ApiClient, ApiResponse} from './apiClient.js';

// Every account uses the same ids, so any query without a user id misbehaves.
export const BAG_TYPE_ID = '00000000-0000-4000-8000-000000000001';
export const LOCATION_ID = '00000000-0000-4000-8000-000000000002';
const SECOND_LOCATION_ID = '00000000-0000-4000-8000-000000000003';

export function getTimestamp(secondCount: number): string {
  return new Date(Date.UTC(2025, 0, 15, 8, 0, secondCount)).toISOString();
}

const at = getTimestamp(0);
const entry = {bagTypeId: BAG_TYPE_ID, weightKgPerBag: 15, note: null};

const DEFAULT_FIELDS: Record<EntityName, object> = {
  bagTypes: {name: 'Standard', weightKg: 15, archived: false},
  locations: {name: 'Garage', archived: false},
  purchases: {
    ...entry,
    date: '2025-01-15',
    locationId: LOCATION_ID,
    bags: 66,
    totalPrice: 462,
    supplier: null,
  },
  consumptions: {...entry, at, locationId: LOCATION_ID, bags: 1.5},
  transfers: {
    ...entry,
    at,
    fromLocationId: LOCATION_ID,
    toLocationId: SECOND_LOCATION_ID,
    bags: 10,
  },
  adjustments: {...entry, at, locationId: LOCATION_ID, bags: -2.5},
};

export const PROFILE_INPUT = {
  currency: 'CHF',
  locale: 'de',
  seasonStartMonth: 9,
  seasonEndMonth: 5,
  annualBudget: 1016.93,
  onboardingDone: true,
  weightUnit: 'lb',
  updatedAt: at,
};

export function buildInput(entity: EntityName, overrides = {}): RecordInput {
  return {
    ...DEFAULT_FIELDS[entity],
    createdAt: at,
    updatedAt: at,
    ...overrides,
  };
}

type WriteResponse = ApiResponse<Record<string, unknown>>;

/** Puts a valid record; `overrides` replace its fields or its random id. */
export function putRecord(
  api: ApiClient,
  entity: EntityName,
  {
    id = randomUUID(),
    ...overrides
  }: {id?: string; [field: string]: unknown} = {},
): Promise<WriteResponse> {
  return api.send(
    'PUT',
    `/${entity.toLowerCase()}/${id}`,
    buildInput(entity, overrides),
  );
}

export function deleteRecord(
  api: ApiClient,
  entity: EntityName,
  id: string,
  updatedAt = getTimestamp(1),
): Promise<WriteResponse> {
  return api.send(
    'DELETE',
    `/${entity.toLowerCase()}/${id}?updatedAt=${updatedAt}`,
  );
}

/** Puts the bag type and the two locations that entries refer to by default. */
export async function putCatalog(api: ApiClient): Promise<void> {
  await putRecord(api, 'bagTypes', {id: BAG_TYPE_ID});
  await putRecord(api, 'locations', {id: LOCATION_ID});
  await putRecord(api, 'locations', {id: SECOND_LOCATION_ID});
}

export async function pullPage(api: ApiClient, since = '0'): Promise<SyncPage> {
  const {status, body} = await api.get<SyncPage>(`/sync?since=${since}`);
  if (status !== 200) {
    throw new Error(`GET /sync?since=${since} returned ${status}`);
  }
  return body;
}

/** Calls `task` with each index below `count`, `workerCount` at a time. */
export async function runConcurrently(
  count: number,
  workerCount: number,
  task: (index: number) => Promise<unknown>,
): Promise<void> {
  let nextIndex = 0;
  async function runWorker(): Promise<void> {
    while (nextIndex < count) {
      await task(nextIndex++);
    }
  }
  await Promise.all(Array.from({length: workerCount}, runWorker));
}
