import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createAccount} from '../../test/accounts.js';
import type {ApiClient} from '../../test/apiClient.js';
import {
  deleteRecord,
  getTimestamp,
  pullPage,
  putCatalog,
  putRecord,
} from '../../test/records.js';
import {setUpServer} from '../../test/testServer.js';

type Operation = {method: 'put' | 'delete'; second: number};

const server = setUpServer();

function listPermutations<Item>(items: Item[]): Item[][] {
  if (items.length <= 1) {
    return [items];
  }
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map(rest => [item, ...rest]),
  );
}

function applyOperation(
  api: ApiClient,
  id: string,
  {method, second}: Operation,
) {
  const updatedAt = getTimestamp(second);
  return method === 'put'
    ? putRecord(api, 'consumptions', {id, bags: second, updatedAt})
    : deleteRecord(api, 'consumptions', id, updatedAt);
}

const HISTORIES = [
  {methods: ['put', 'delete', 'put', 'put'], expected: {bags: 4}},
  {methods: ['put', 'delete', 'put', 'delete'], expected: {deleted: true}},
] as const;

const DELIVERIES = {
  'one at a time': async (
    api: ApiClient,
    id: string,
    operations: Operation[],
  ) => {
    for (const operation of operations) {
      await applyOperation(api, id, operation);
    }
  },
  concurrently: (api: ApiClient, id: string, operations: Operation[]) =>
    Promise.all(
      operations.map(operation => applyOperation(api, id, operation)),
    ),
};

for (const [deliveryName, deliver] of Object.entries(DELIVERIES)) {
  test.each(HISTORIES)(
    `$methods converges in every order, sent ${deliveryName} and replayed`,
    async ({methods, expected}) => {
      const {api} = await createAccount(server);
      await putCatalog(api);
      const orders = listPermutations(
        methods.map((method, index) => ({method, second: index + 1})),
      );

      for (const operations of orders) {
        await deliver(api, randomUUID(), [...operations, ...operations]);
      }

      const {consumptions, deletions} = await pullPage(api);
      expect([...consumptions, ...deletions]).toMatchObject(
        orders.map(() => ({...expected, updatedAt: getTimestamp(4)})),
      );
    },
  );
}
