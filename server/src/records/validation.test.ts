import {randomUUID} from 'node:crypto';
import {beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {createAccount} from '../../test/accounts.js';
import type {ApiClient} from '../../test/apiClient.js';
import {
  deleteRecord,
  LOCATION_ID,
  pullPage,
  putCatalog,
  putRecord,
} from '../../test/records.js';
import {setUpServer} from '../../test/testServer.js';
import type {EntityName} from './schemas.js';

type FieldCase = [entity: EntityName, field: string, value: unknown];

const server = setUpServer();
let api: ApiClient;

beforeAll(async () => {
  ({api} = await createAccount(server));
  await putCatalog(api);
});

test.each<FieldCase>([
  ['bagTypes', 'name', 'x'.repeat(30)],
  ['bagTypes', 'name', `'); drop table users; -- 🔥`],
  ['bagTypes', 'weightKg', 0.5],
  ['bagTypes', 'weightKg', 18.144],
  ['bagTypes', 'weightKg', 100],
  ['purchases', 'bags', 2000],
  ['purchases', 'totalPrice', 0],
  ['purchases', 'totalPrice', 1016.93],
  ['purchases', 'totalPrice', 100_000],
  ['purchases', 'date', '2000-01-01'],
  ['purchases', 'supplier', 'x'.repeat(100)],
  ['purchases', 'note', 'é\n'.repeat(100)],
  ['purchases', 'updatedAt', '1970-01-01T00:00:00.000Z'],
  ['purchases', 'updatedAt', '2199-01-01T00:00:00.000Z'],
  ['consumptions', 'bags', 0.5],
  ['consumptions', 'bags', 100],
  ['consumptions', 'at', '1999-12-31T10:00:00.000Z'],
  ['transfers', 'bags', 2000],
  ['adjustments', 'bags', -100_000],
  ['adjustments', 'bags', 100_000],
])('%s stores %s = %j unchanged', async (entity, field, value) => {
  const {body} = await putRecord(api, entity, {[field]: value});

  expect(body[field]).toBe(value);
});

test.each<FieldCase>([
  ['locations', 'id', 'not-a-uuid'],
  ['locations', 'name', '   '],
  ['locations', 'name', 'x'.repeat(31)],
  ['locations', 'name', 'a\0b'],
  ['locations', 'name', 'a\ud83d'],
  ['locations', 'archived', 'false'],
  ['bagTypes', 'weightKg', 0.499],
  ['bagTypes', 'weightKg', 100.001],
  ['bagTypes', 'weightKg', 18.1441],
  ['purchases', 'bags', 0],
  ['purchases', 'bags', 1.5],
  ['purchases', 'bags', 2001],
  ['purchases', 'bags', '66'],
  ['purchases', 'totalPrice', -0.01],
  ['purchases', 'totalPrice', 1.005],
  ['purchases', 'totalPrice', 1e300],
  ['purchases', 'totalPrice', undefined],
  ['purchases', 'date', '1999-12-31'],
  ['purchases', 'date', '2025-02-29'],
  ['purchases', 'supplier', 'x'.repeat(101)],
  ['purchases', 'note', 'x'.repeat(201)],
  ['purchases', 'note', '\0'],
  ['purchases', 'locationId', null],
  ['purchases', 'updatedAt', 'yesterday'],
  ['purchases', 'updatedAt', '0000-01-01T00:00:00Z'],
  ['purchases', 'updatedAt', '9999-12-31T23:59:59-10:00'],
  ['locations', 'updatedAt', '9999-12-31T23:59:59.999Z'],
  ['consumptions', 'bags', 0.75],
  ['consumptions', 'bags', 100.5],
  ['consumptions', 'at', '2025-01-15T08:00:00'],
  ['consumptions', 'at', '1999-12-31T09:59:59Z'],
  ['transfers', 'bags', 2000.5],
  ['transfers', 'toLocationId', LOCATION_ID],
  ['adjustments', 'bags', 0],
  ['adjustments', 'bags', -100_000.5],
])('%s refuses %s = %j and names the field', async (entity, field, value) => {
  const {cursor} = await pullPage(api);

  const {status, body} = await putRecord(api, entity, {[field]: value});

  expect(status).toBe(400);
  expect(Object.keys(body.fields as object)).toEqual([field]);
  expect((await pullPage(api)).cursor).toBe(cursor);
});

test.each([
  ['purchases', 'date', '2025-03-12', 200],
  ['purchases', 'date', '2025-03-13', 400],
  ['consumptions', 'at', '2025-03-12T23:59:00+14:00', 200],
  ['consumptions', 'at', '2025-03-13T08:00:00+14:00', 400],
] as const)(
  'at 00:00 on 11 March in UTC+14, %s with %s = %s gets %i',
  async (entity, field, value, expectedStatus) => {
    vi.setSystemTime('2025-03-11T00:00:00+14:00');
    onTestFinished(() => void vi.useRealTimers());

    expect((await putRecord(api, entity, {[field]: value})).status).toBe(
      expectedStatus,
    );
  },
);

test('a name is trimmed before its length is checked', async () => {
  const name = 'x'.repeat(30);

  expect(
    (await putRecord(api, 'locations', {name: ` ${name} `})).body.name,
  ).toBe(name);
});

test('an upper-case id is the same record', async () => {
  const id = randomUUID();
  await putRecord(api, 'locations', {id});

  expect((await deleteRecord(api, 'locations', id.toUpperCase())).body.id).toBe(
    id,
  );
});

test('the floating-point error of a computed price is rounded away', async () => {
  const {body} = await putRecord(api, 'purchases', {totalPrice: 66 * 7.1});

  expect(body.totalPrice).toBe(468.6);
});

test('a delete accepts an offset whose + is not escaped', async () => {
  const updatedAt = '2025-01-15T09:00:00+01:00';

  const {body} = await deleteRecord(api, 'purchases', randomUUID(), updatedAt);

  expect(body.updatedAt).toBe('2025-01-15T08:00:00.000Z');
});

test('a delete requires updatedAt', async () => {
  const {body} = await api.send('DELETE', `/purchases/${randomUUID()}`);

  expect(body.fields).toHaveProperty('updatedAt');
});

test.each([
  ["update locations set name = ''", 'name_length'],
  ['update bag_types set weight_kg = 101', 'weight_kg_range'],
  ['update consumptions set bags = 1.2', 'bags_halves'],
  ["update consumptions set at = '1999-01-01'", 'at_range'],
  ['update users set season_end_month = 13', 'season_end_month_range'],
])('the database refuses: %s', async (statement, constraint) => {
  await putRecord(api, 'consumptions');

  await expect(server.database.$client.query(statement)).rejects.toMatchObject({
    constraint,
  });
});
