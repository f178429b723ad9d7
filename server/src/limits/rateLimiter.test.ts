import {beforeEach, expect, test} from 'vitest';
import {createAccount, generateEmail} from '../../test/accounts.js';
import type {ApiClient} from '../../test/apiClient.js';
import {advanceTime} from '../../test/databaseState.js';
import {setUpServer, startSecondServer} from '../../test/testServer.js';
import {rateLimits} from '../database/tables/system.js';

const ONE_AUTH_REQUEST = {RATE_LIMIT_AUTH_PER_HOUR: '1'};

const server = setUpServer();

beforeEach(async () => {
  await server.database.delete(rateLimits);
});

const logOut = (api: ApiClient) =>
  api.post('/auth/logout', {refreshToken: 'unknown'});
const forgot = (api: ApiClient, email = generateEmail()) =>
  api.post('/auth/forgot', {email});

test('servers share a limit', async () => {
  const firstServer = await startSecondServer(server, ONE_AUTH_REQUEST);
  const secondServer = await startSecondServer(server, ONE_AUTH_REQUEST);

  await logOut(firstServer.api);

  expect((await logOut(secondServer.api)).body.code).toBe('rate_limited');
});

test('a limit lifts after Retry-After seconds', async () => {
  const {api} = await startSecondServer(server, ONE_AUTH_REQUEST);
  await logOut(api);
  const {headers} = await logOut(api);

  await advanceTime(server, Math.ceil(Number(headers.get('Retry-After')) / 60));

  expect((await logOut(api)).status).toBe(204);
});

test.each([
  ['is ignored without a proxy', '0', '192.0.2.1', '192.0.2.2', 429],
  ['separates clients behind a proxy', '1', '192.0.2.1', '192.0.2.2', 204],
  [
    'counts only what the proxy appended',
    '1',
    '192.0.2.8, 192.0.2.1',
    '192.0.2.9, 192.0.2.1',
    429,
  ],
  ['counts an IPv6 /64 as one client', '1', '2001:db8::1', '2001:db8::2', 429],
])(
  'X-Forwarded-For %s',
  async (_title, proxyCount, firstHeader, secondHeader, expectedStatus) => {
    const {api} = await startSecondServer(server, {
      ...ONE_AUTH_REQUEST,
      TRUSTED_PROXY_COUNT: proxyCount,
    });

    await logOut(api.withHeaders({'X-Forwarded-For': firstHeader}));

    expect(
      (await logOut(api.withHeaders({'X-Forwarded-For': secondHeader}))).status,
    ).toBe(expectedStatus);
  },
);

test('mail requests are limited for a client address', async () => {
  const {api} = await startSecondServer(server, {
    RATE_LIMIT_MAIL_PER_HOUR: '1',
  });

  await forgot(api);

  expect((await forgot(api)).status).toBe(429);
});

test('mail requests are limited to 10 for an email', async () => {
  const email = generateEmail();

  const responses = await Promise.all(
    Array.from({length: 11}, () => forgot(server.api, email)),
  );

  expect(responses.filter(({status}) => status === 429)).toHaveLength(1);
});

test('data requests are limited for each user separately', async () => {
  const limitedServer = await startSecondServer(server, {
    RATE_LIMIT_DATA_PER_HOUR: '1',
  });
  const userA = await createAccount(limitedServer);
  const userB = await createAccount(limitedServer);

  await userA.api.get('/sync');

  expect((await userA.api.get('/sync')).status).toBe(429);
  expect((await userB.api.get('/sync')).status).toBe(200);
});
