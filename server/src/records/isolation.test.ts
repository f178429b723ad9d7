import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  createAccount,
  PASSWORD,
  type TestAccount,
} from '../../test/accounts.js';
import {
  deleteRecord,
  getTimestamp,
  PROFILE_INPUT,
  pullPage,
  putCatalog,
  putRecord,
} from '../../test/records.js';
import {setUpServer} from '../../test/testServer.js';
import type {SyncPage} from '../sync/schemas.js';
import {ENTITY_NAMES} from './schemas.js';

const server = setUpServer();
const id = randomUUID();
let userA: TestAccount;
let userB: TestAccount;
let pageOfUserA: SyncPage;

beforeEach(async () => {
  [userA, userB] = await Promise.all([
    createAccount(server),
    createAccount(server),
  ]);
  await Promise.all([putCatalog(userA.api), putCatalog(userB.api)]);
  for (const entity of ENTITY_NAMES) {
    await putRecord(userA.api, entity, {id});
  }
  pageOfUserA = await pullPage(userA.api);
});

describe.each(ENTITY_NAMES)(
  'user B, with the id of one of user A’s %s',
  entity => {
    test('cannot read it by losing a conflict', async () => {
      const updatedAt = getTimestamp(-1);

      const {body} = await putRecord(userB.api, entity, {id, updatedAt});

      expect(body.updatedAt).toBe(updatedAt);
    });

    test('cannot change it', async () => {
      await putRecord(userB.api, entity, {id, updatedAt: getTimestamp(1)});

      expect(await pullPage(userA.api)).toEqual(pageOfUserA);
    });

    test('cannot delete it', async () => {
      await putRecord(userB.api, entity, {id});

      await deleteRecord(userB.api, entity, id);

      expect(await pullPage(userA.api)).toEqual(pageOfUserA);
    });
  },
);

test.each([
  ['purchases', 'locationId'],
  ['purchases', 'bagTypeId'],
  ['consumptions', 'locationId'],
  ['consumptions', 'bagTypeId'],
  ['transfers', 'fromLocationId'],
  ['transfers', 'toLocationId'],
  ['transfers', 'bagTypeId'],
  ['adjustments', 'locationId'],
  ['adjustments', 'bagTypeId'],
] as const)(
  '%s.%s cannot refer to another user’s record',
  async (entity, field) => {
    const {status, body} = await putRecord(userB.api, entity, {[field]: id});

    expect(status).toBe(422);
    expect(body.fields).toHaveProperty(field);
  },
);

test('an entry cannot restore another user’s deleted location', async () => {
  await deleteRecord(userA.api, 'locations', id);

  expect(
    (await putRecord(userB.api, 'purchases', {locationId: id})).status,
  ).toBe(422);
});

test.each(['/sync?since=0', '/export'])(
  '%s holds nothing of another user',
  async path => {
    await deleteRecord(userA.api, 'purchases', id);

    const {body} = await userB.api.get<SyncPage>(path);

    expect(body.profile?.email).toBe(userB.email);
    expect(JSON.stringify(body)).not.toContain(id);
  },
);

test('user ids in a profile body are ignored', async () => {
  const userId = userA.profile.id;

  await userB.api.send('PUT', '/profile', {
    ...PROFILE_INPUT,
    id: userId,
    userId,
  });

  expect(await pullPage(userA.api)).toEqual(pageOfUserA);
});

test('deleting an account leaves other accounts intact', async () => {
  await userB.api.send('DELETE', '/account', {password: PASSWORD});

  expect(await pullPage(userA.api)).toEqual(pageOfUserA);
});
