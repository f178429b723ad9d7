import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount} from '../../test/accounts.js';
import type {ApiClient} from '../../test/apiClient.js';
import {
  BAG_TYPE_ID,
  buildInput,
  deleteRecord,
  getTimestamp,
  LOCATION_ID,
  pullPage,
  putCatalog,
  putRecord,
} from '../../test/records.js';
import {setUpServer, startSecondServer} from '../../test/testServer.js';
import {ENTITY_NAMES} from './schemas.js';

const server = setUpServer();
const id = randomUUID();
let api: ApiClient;

beforeEach(async () => {
  ({api} = await createAccount(server));
  await putCatalog(api);
});

describe.each(ENTITY_NAMES)('%s', entity => {
  test('a write returns and syncs exactly the fields that were sent', async () => {
    const expected = {id, ...buildInput(entity)};

    const response = await putRecord(api, entity, {id, syncState: 'pending'});

    expect(response.body).toEqual(expected);
    expect((await pullPage(api))[entity]).toContainEqual(expected);
  });

  test('a delete replaces the record with a tombstone', async () => {
    const tombstone = {entity, id, updatedAt: getTimestamp(1), deleted: true};
    await putRecord(api, entity, {id});

    const response = await deleteRecord(api, entity, id);

    const page = await pullPage(api);
    expect(response.body).toEqual(tombstone);
    expect(page.deletions).toEqual([tombstone]);
    expect(page[entity].map(record => record.id)).not.toContain(id);
  });
});

describe('conflicts', () => {
  const putVersion = (bags: number, second: number) =>
    putRecord(api, 'purchases', {id, bags, updatedAt: getTimestamp(second)});
  const deleteVersion = (second: number) =>
    deleteRecord(api, 'purchases', id, getTimestamp(second));

  test.each([
    ['a newer write wins', 6, 2],
    ['an older write loses', 4, 1],
    ['a write with the same updatedAt loses', 5, 1],
  ])('%s', async (_title, second, expectedBags) => {
    await putVersion(1, 5);

    expect((await putVersion(2, second)).body.bags).toBe(expectedBags);
  });

  test('updatedAt is compared as an instant, whatever its offset', async () => {
    await putVersion(1, 5);

    const {body} = await putRecord(api, 'purchases', {
      id,
      bags: 2,
      updatedAt: '2025-01-15T09:00:00+02:00',
    });

    expect(body.bags).toBe(1);
  });

  test('a delete with the same updatedAt loses and returns the record', async () => {
    const {body: record} = await putVersion(1, 5);

    expect((await deleteVersion(5)).body).toEqual(record);
  });

  test('a write that is not newer than an unseen id’s tombstone loses', async () => {
    const {body: tombstone} = await deleteVersion(5);

    expect((await putVersion(1, 5)).body).toEqual(tombstone);
  });

  test('a newer write undoes a delete', async () => {
    await deleteVersion(5);

    await putVersion(1, 6);

    expect(await pullPage(api)).toMatchObject({
      purchases: [{id}],
      deletions: [],
    });
  });

  test('a replayed write is not pulled again', async () => {
    await putVersion(1, 5);
    const {cursor} = await pullPage(api);

    await putVersion(1, 5);

    expect((await pullPage(api, cursor)).purchases).toEqual([]);
  });

  test('an edit that omits the note clears it', async () => {
    await putRecord(api, 'purchases', {id, note: 'Wet pallet'});

    const {body} = await putRecord(api, 'purchases', {
      id,
      note: undefined,
      updatedAt: getTimestamp(1),
    });

    expect(body.note).toBeNull();
  });
});

describe.each([
  ['locations', LOCATION_ID],
  ['bagTypes', BAG_TYPE_ID],
] as const)('references to %s', (entity, referenceId) => {
  test('a delete is refused while an entry refers to the record', async () => {
    await putRecord(api, 'consumptions');

    const response = await deleteRecord(api, entity, referenceId);

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'record_in_use'},
    });
    expect((await pullPage(api)).deletions).toEqual([]);
  });

  test('a delete succeeds after the last entry is deleted', async () => {
    await putRecord(api, 'consumptions', {id});
    await deleteRecord(api, 'consumptions', id);

    expect((await deleteRecord(api, entity, referenceId)).body.deleted).toBe(
      true,
    );
  });

  test('a late entry restores the record 1 ms after its tombstone', async () => {
    await deleteRecord(api, entity, referenceId, '2025-02-01T00:00:00.000Z');
    const {cursor} = await pullPage(api);

    await putRecord(api, 'purchases', {id});

    expect(await pullPage(api, cursor)).toMatchObject({
      [entity]: [
        buildInput(entity, {
          id: referenceId,
          updatedAt: '2025-02-01T00:00:00.001Z',
        }),
      ],
      purchases: [{id}],
    });
  });

  test('an entry that loses its conflict restores nothing', async () => {
    await deleteRecord(api, 'purchases', id);
    await deleteRecord(api, entity, referenceId);

    await putRecord(api, 'purchases', {id});

    expect((await pullPage(api)).deletions).toHaveLength(2);
  });
});

test('a transfer restores both of its locations', async () => {
  for (const location of (await pullPage(api)).locations) {
    await deleteRecord(api, 'locations', location.id);
  }

  await putRecord(api, 'transfers');

  expect((await pullPage(api)).locations).toHaveLength(2);
});

test('an entry restores a location whose delete arrived before its write', async () => {
  await deleteRecord(api, 'locations', id);
  await putRecord(api, 'locations', {id, name: 'Shed'});

  await putRecord(api, 'purchases', {locationId: id});

  expect((await pullPage(api)).locations).toContainEqual(
    expect.objectContaining({id, name: 'Shed'}),
  );
});

test('an entry with an unknown reference changes nothing', async () => {
  await deleteRecord(api, 'locations', LOCATION_ID);
  const pageBefore = await pullPage(api);

  const response = await putRecord(api, 'purchases', {bagTypeId: id});

  expect(response.status).toBe(422);
  expect(await pullPage(api)).toEqual(pageBefore);
});

test('a tombstone for an unseen id counts towards the record limit', async () => {
  const limitedServer = await startSecondServer(server, {
    MAX_RECORDS_PER_ACCOUNT: '4',
  });
  const limitedApi = limitedServer.api.withHeaders(api.headers);

  await deleteRecord(limitedApi, 'purchases', id);

  expect((await putRecord(limitedApi, 'purchases')).status).toBe(403);
});

describe('at the record limit', () => {
  beforeEach(async () => {
    const limitedServer = await startSecondServer(server, {
      MAX_RECORDS_PER_ACCOUNT: '4',
    });
    api = limitedServer.api.withHeaders(api.headers);
    await putRecord(api, 'purchases', {id});
  });

  test('a new record is refused', async () => {
    expect(await putRecord(api, 'purchases')).toMatchObject({
      status: 403,
      body: {code: 'record_limit_reached'},
    });
  });

  test('a tombstone for an unseen id is refused', async () => {
    expect((await deleteRecord(api, 'purchases', randomUUID())).status).toBe(
      403,
    );
  });

  test('an existing record can be deleted and written again', async () => {
    await deleteRecord(api, 'purchases', id);

    const response = await putRecord(api, 'purchases', {
      id,
      updatedAt: getTimestamp(2),
    });

    expect(response.body).toMatchObject({id, updatedAt: getTimestamp(2)});
  });
});
