import {randomUUID} from 'node:crypto';
import {ApiClient} from '../api/ApiClient';
import {FakeServer} from './FakeServer';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';
const LOCATION = {
  name: 'Garage',
  archived: false,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
};

let server;
let client;

beforeEach(() => {
  server = new FakeServer({pageSize: 2});
  const session = server.createAccount('password', {email: 'user@example.com'});
  client = new ApiClient('https://api.test', server.fetch).withToken(
    session.accessToken,
  );
});

afterEach(() => jest.useRealTimers());

function putLocation() {
  return client.send('PUT', `/locations/${randomUUID()}`, LOCATION);
}

test('rejects requests while offline', async () => {
  server.isOffline = true;

  await expect(putLocation()).rejects.toThrow('Network request failed');
});

test('refuses only the requests that match the pattern', async () => {
  server.refusal = {code: 'record_limit_reached', pattern: /^PUT/};

  expect((await putLocation()).status).toBe(403);
  expect((await client.send('GET', '/sync')).status).toBe(200);
});

test('responds after the delay', async () => {
  jest.useFakeTimers();
  server.delayMilliseconds = 1000;
  const onResponse = jest.fn();
  server.fetch('https://api.test/health').then(onResponse);

  await jest.advanceTimersByTimeAsync(999);
  expect(onResponse).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalled();
});

test('cuts a sync page at the page size', async () => {
  await Promise.all([putLocation(), putLocation(), putLocation()]);

  const {body} = await client.send('GET', '/sync');

  expect(body.locations).toHaveLength(2);
  expect(body).toMatchObject({hasMore: true, remainingCount: 1});
});

test('a restore drops later writes and changes the epoch', async () => {
  const snapshot = server.createSnapshot();
  await putLocation();
  const before = await client.send('GET', '/sync');

  server.restoreSnapshot(snapshot);

  const {accessToken} = await client.call('POST', '/auth/login', {
    email: 'user@example.com',
    password: 'password',
  });
  const after = await client.withToken(accessToken).send('GET', '/sync');
  expect(after.body.locations).toEqual([]);
  expect(after.body.epoch).not.toBe(before.body.epoch);
});

test('a restore ends a session with server_restored', async () => {
  const {refreshToken} = server.createAccount('password', {
    email: 'new@example.com',
  });

  server.restoreSnapshot(server.createSnapshot());

  const {body} = await client.send('POST', '/auth/refresh', {refreshToken});
  expect(body.code).toBe('server_restored');
});
