import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, test} from 'vitest';
import {createAccount} from '../../test/accounts.js';
import type {ApiClient} from '../../test/apiClient.js';
import {beginBlockingTransaction} from '../../test/blockingTransaction.js';
import {
  deleteRecord,
  getTimestamp,
  pullPage,
  putCatalog,
  putRecord,
  runConcurrently,
} from '../../test/records.js';
import {setUpServer, startSecondServer} from '../../test/testServer.js';
import {ENTITY_NAMES} from '../records/schemas.js';
import {
  accountExportSchema,
  syncPageSchema,
  type AccountExport,
  type SyncPage,
} from './schemas.js';

const server = setUpServer();

async function createClient() {
  const {api} = await createAccount(server);
  await putCatalog(api);
  return api;
}

function getIds(page: SyncPage) {
  return [...ENTITY_NAMES, 'deletions' as const].flatMap(key =>
    page[key].map(change => change.id),
  );
}

/** Cycles through every table, the tombstones included. */
function writeChange(api: ApiClient, index: number, id = randomUUID()) {
  const entity = ENTITY_NAMES[index % (ENTITY_NAMES.length + 1)];
  return entity
    ? putRecord(api, entity, {id})
    : deleteRecord(api, 'purchases', id);
}

test('a late upload is pulled although its updatedAt is old', async () => {
  const api = await createClient();
  const {cursor} = await pullPage(api);

  const {body} = await putRecord(api, 'consumptions', {
    updatedAt: getTimestamp(-3600),
  });

  expect(getIds(await pullPage(api, cursor))).toEqual([body.id]);
});

test('a pull with nothing new is empty and keeps the cursor', async () => {
  const api = await createClient();
  const {cursor} = await pullPage(api);

  const page = await pullPage(api, cursor);

  expect(getIds(page)).toEqual([]);
  expect(page).toMatchObject({cursor, hasMore: false, profile: null});
});

test('a cursor from the future hides nothing', async () => {
  const api = await createClient();

  expect(await pullPage(api, '9'.repeat(18))).toEqual(await pullPage(api));
});

test('a pull sees nothing that commits between its reads of two tables', async () => {
  const {api, profile} = await createAccount(server);
  const transaction = await beginBlockingTransaction(
    server,
    `lock table tombstones;
     insert into tombstones (user_id, entity, id, updated_at, change_stamp)
     values ('${profile.id}', 'purchases', gen_random_uuid(), now(), 2)`,
  );

  const page = pullPage(api);
  await transaction.waitUntilBlocking();
  await transaction.commit();

  expect((await page).deletions).toEqual([]);
});

test.each(['-1', 'abc', '9'.repeat(19)])('since=%s is refused', async since => {
  const {api} = await createAccount(server);

  expect((await api.get(`/sync?since=${since}`)).body.fields).toHaveProperty(
    'since',
  );
});

describe('with 1,050 changes', () => {
  let api: ApiClient;

  beforeAll(async () => {
    api = await createClient();
    await runConcurrently(1047, 4, index => writeChange(api, index));
  }, 180_000);

  test('the first page holds 1,000 and counts the rest', async () => {
    const page = await pullPage(api);

    expect(getIds(page)).toHaveLength(1000);
    expect(page).toMatchObject({hasMore: true, remainingCount: 50});
  });

  test('the second page holds the rest and is the last', async () => {
    const firstPage = await pullPage(api);

    const page = await pullPage(api, firstPage.cursor);

    expect(new Set([...getIds(firstPage), ...getIds(page)]).size).toBe(1050);
    expect(page.hasMore).toBe(false);
    expect(page).not.toHaveProperty('remainingCount');
  });

  test('a page conforms to its schema', async () => {
    const page = await pullPage(api);

    expect(syncPageSchema.parse(page)).toEqual(page);
  });

  test('a page is compressed', async () => {
    expect((await api.get('/sync')).headers.get('Content-Encoding')).toBe(
      'gzip',
    );
  });

  test('the export holds all 901 live records', async () => {
    const {body} = await api.get<AccountExport>('/export');

    expect(accountExportSchema.parse(body)).toEqual(body);
    expect(
      ENTITY_NAMES.flatMap(name => body[name].map(({id}) => id)),
    ).toHaveLength(901);
  });
});

test(
  'a paging reader misses no row of 16 writers on two servers',
  {timeout: 180_000},
  async () => {
    const api = await createClient();
    const secondApi = (await startSecondServer(server)).api.withHeaders(
      api.headers,
    );
    const writtenIds = Array.from({length: 1600}, () => randomUUID());
    const pulledIds = new Set<string>();
    let isWriting = true;

    const writes = runConcurrently(writtenIds.length, 16, index =>
      writeChange(index % 2 ? api : secondApi, index, writtenIds[index]),
    ).finally(() => (isWriting = false));
    for (let cursor = '0', isDone = false; !isDone;) {
      const wasWriting = isWriting;
      const page = await pullPage(api, cursor);
      getIds(page).forEach(id => pulledIds.add(id));
      cursor = page.cursor;
      isDone = !wasWriting && !page.hasMore;
    }
    await writes;

    expect(writtenIds.filter(id => !pulledIds.has(id))).toEqual([]);
  },
);
