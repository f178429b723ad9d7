import {randomUUID} from 'node:crypto';
import {connect} from 'node:net';
import {describe, expect, test} from 'vitest';
import {
  createAccount,
  generateEmail,
  PASSWORD,
  register,
} from '../test/accounts.js';
import {deleteRecord, getTimestamp, putRecord} from '../test/records.js';
import {setUpServer, startSecondServer} from '../test/testServer.js';
import type {Session} from './auth/schemas.js';
import {ENTITY_NAMES} from './records/schemas.js';

const server = setUpServer();

test.each(['GET', 'HEAD'])('%s /health needs no token', async method => {
  expect((await server.api.send(method, '/health')).status).toBe(200);
});

test.each([
  ['GET', '/sync'],
  ['GET', '/export'],
  ['PUT', '/profile'],
  ['DELETE', '/account'],
  ...ENTITY_NAMES.flatMap(entity => [
    ['PUT', `/${entity.toLowerCase()}/1`],
    ['DELETE', `/${entity.toLowerCase()}/1`],
  ]),
])('%s %s needs a valid token', async (method, path) => {
  const expected = {status: 401, body: {code: 'unauthorized'}};

  expect(await server.api.send(method, path)).toMatchObject(expected);
  expect(
    await server.api.withToken('unknown').send(method, path),
  ).toMatchObject(expected);
});

test('an unknown route is a JSON 404', async () => {
  expect((await server.api.get('/unknown')).body.code).toBe('not_found');
});

test.each([
  ['malformed JSON', '{"email":', 400],
  ['no body', undefined, 400],
  ['null', 'null', 400],
  ['an array', '[]', 400],
  ['an oversized body', {email: 'x'.repeat(20_000)}, 413],
])(
  '%s is refused, naming the body',
  async (_title, requestBody, expectedStatus) => {
    const {status, body} = await server.api.post('/auth/login', requestBody);

    expect(status).toBe(expectedStatus);
    expect(body.fields).toHaveProperty('body');
  },
);

test('an oversized body without Content-Length is refused', async () => {
  const response = await fetch(`${server.api.baseUrl}/auth/login`, {
    method: 'POST',
    body: new Blob(['x'.repeat(20_000)]).stream(),
    duplex: 'half',
  });

  expect(response.status).toBe(413);
});

test('an interrupted chunked body is not logged as a server error', async () => {
  const {api, logLines} = await startSecondServer(server);
  const socket = connect(Number(new URL(api.baseUrl).port), '127.0.0.1');

  socket.end(
    'POST /auth/login HTTP/1.1\r\nHost: localhost\r\nTransfer-Encoding: chunked\r\n\r\n1\r\n{\r\n',
  );

  await expect
    .poll(() => logLines.join(''), {timeout: 20_000})
    .toContain('"status":400');
});

test('another media type is refused', async () => {
  const api = server.api.withHeaders({'Content-Type': 'text/plain'});

  expect((await api.post('/auth/login', {})).body.code).toBe(
    'unsupported_media_type',
  );
});

test('a missing Content-Type is refused, naming the header', async () => {
  const response = await fetch(`${server.api.baseUrl}/auth/login`, {
    method: 'POST',
    body: new Blob(['{}']),
  });

  expect(await response.json()).toHaveProperty(['fields', 'Content-Type']);
});

test.each(['/health', '/unknown'])(
  'the response to %s has security headers',
  async path => {
    const {headers} = await server.api.get(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age') as string,
    });
  },
);

test.each([
  [{}, null],
  [{CORS_ORIGINS: 'https://other.example'}, null],
  [
    {CORS_ORIGINS: 'https://other.example, https://app.example'},
    'https://app.example',
  ],
])('with %j, the allowed origin is %s', async (overrides, expectedOrigin) => {
  const {api} = await startSecondServer(server, overrides);

  const {headers} = await api
    .withHeaders({Origin: 'https://app.example'})
    .get('/health');

  expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
});

describe('logs', () => {
  test('carry the request id of the response', async () => {
    const {headers} = await server.api.get('/health');

    expect(JSON.parse(server.logLines.at(-1) ?? '')).toMatchObject({
      requestId: headers.get('X-Request-Id'),
      path: '/health',
      status: 200,
    });
  });

  test('hold no email, password, code, token or query value', async () => {
    const email = generateEmail();
    const verification = await register(server, email);
    const {body: session} = await server.api.post<Session>(
      '/auth/verify',
      verification,
    );
    await deleteRecord(
      server.api.withToken(session.accessToken),
      'purchases',
      randomUUID(),
      getTimestamp(1),
    );

    const log = server.logLines.join('');

    for (const secret of [
      email,
      PASSWORD,
      session.accessToken,
      session.refreshToken,
      getTimestamp(1),
    ]) {
      expect(log).not.toContain(secret);
    }
    expect(log).not.toMatch(new RegExp(`\\b${verification.code}\\b`));
  });

  test('hold the code of a failed query, and not its parameters', async () => {
    const {api} = await createAccount(server);
    await server.database.$client.query(
      "alter table locations add check (name <> 'Private name')",
    );

    const {body} = await putRecord(api, 'locations', {name: 'Private name'});

    expect(body).toEqual({
      code: 'internal_error',
      message: 'Internal server error',
    });
    expect(server.logLines.at(-1)).toContain('"code":"23514"');
    expect(server.logLines.at(-1)).not.toContain('Private name');
  });
});
