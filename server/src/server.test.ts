import {describe, expect, test} from 'vitest';
import {createAccount, generateEmail, PASSWORD} from '../test/accounts.js';
import {beginBlockingTransaction} from '../test/blockingTransaction.js';
import {putRecord, runConcurrently} from '../test/records.js';
import {startTcpProxy} from '../test/tcpProxy.js';
import {
  setUpServer,
  startSecondServer,
  type TestServer,
} from '../test/testServer.js';

const server = setUpServer();

/** Starts a write that waits for the account's lock until `releaseLock`. */
async function startBlockedWrite(targetServer: TestServer) {
  const {api, profile} = await createAccount(targetServer);
  const transaction = await beginBlockingTransaction(
    server,
    `select from users where id = '${profile.id}' for update`,
  );
  const response = putRecord(api, 'locations');
  await transaction.waitUntilBlocking();
  return {response, releaseLock: () => transaction.commit()};
}

test('stopping lets a request in progress finish', async () => {
  const secondServer = await startSecondServer(server);
  const {response, releaseLock} = await startBlockedWrite(secondServer);

  const stopResult = secondServer.stop();
  await releaseLock();

  expect((await response).status).toBe(200);
  await stopResult;
});

describe('during a database outage', () => {
  async function startProxiedServer() {
    const proxy = await startTcpProxy(server.environment.DATABASE_URL!);
    return {
      proxy,
      proxiedServer: await startSecondServer(server, {DATABASE_URL: proxy.url}),
    };
  }

  test.each([
    ['GET', '/health'],
    ['GET', '/sync'],
    ['POST', '/auth/login'],
  ])('%s %s answers 503', async (method, path) => {
    const {proxy, proxiedServer} = await startProxiedServer();
    const {api} = await createAccount(proxiedServer);

    proxy.setAvailable(false);

    expect(await api.send(method, path)).toMatchObject({
      status: 503,
      body: {code: 'service_unavailable'},
    });
  });

  test('a write that loses its connection answers 503', async () => {
    const {proxy, proxiedServer} = await startProxiedServer();
    const {response} = await startBlockedWrite(proxiedServer);

    proxy.setAvailable(false);

    expect((await response).status).toBe(503);
  });

  test('the server recovers from repeated outages without leaking connections', async () => {
    const {proxy, proxiedServer} = await startProxiedServer();
    const {api} = await createAccount(proxiedServer);
    const pool = proxiedServer.database.$client;

    await runConcurrently(200, 8, index => {
      proxy.setAvailable(index % 10 !== 9);
      return putRecord(api, 'locations');
    });
    proxy.setAvailable(true);

    await expect
      .poll(async () => (await putRecord(api, 'locations')).status, {
        timeout: 20_000,
      })
      .toBe(200);
    expect(pool.idleCount).toBe(pool.totalCount);
  });
});

test('register answers 503 during a mail outage', async () => {
  const proxy = await startTcpProxy(server.mailbox.url);
  const {api} = await startSecondServer(server, {SMTP_URL: proxy.url});

  proxy.setAvailable(false);

  expect(
    (
      await api.post('/auth/register', {
        email: generateEmail(),
        password: PASSWORD,
      })
    ).status,
  ).toBe(503);
});
