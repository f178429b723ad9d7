import {beforeEach, describe, expect, test} from 'vitest';
import {
  createAccount,
  PASSWORD,
  type TestAccount,
} from '../../test/accounts.js';
import {advanceTime, dumpRows} from '../../test/databaseState.js';
import {setUpServer} from '../../test/testServer.js';
import type {Tokens} from './schemas.js';

const DAY_MINUTES = 24 * 60;

const server = setUpServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(server);
});

function refresh({refreshToken}: Tokens) {
  return server.api.post<Tokens>('/auth/refresh', {refreshToken});
}

async function getSyncStatus({accessToken}: Tokens) {
  return (await server.api.withToken(accessToken).get('/sync')).status;
}

test('the database holds no token or password in clear text', async () => {
  const [familySecret, tokenSecret] = account.refreshToken.split('.');

  const dump = (await dumpRows(server)).join('\n');

  for (const secret of [
    account.accessToken,
    familySecret,
    tokenSecret,
    PASSWORD,
  ]) {
    expect(dump).not.toContain(secret);
  }
});

test('an access token expires after 15 minutes', async () => {
  await advanceTime(server, 15);

  expect(await getSyncStatus(account)).toBe(401);
});

describe('refresh', () => {
  test('gives a working access token after a summer without use', async () => {
    await advanceTime(server, 200 * DAY_MINUTES);

    expect(await getSyncStatus((await refresh(account)).body)).toBe(200);
  });

  test('is refused after a year without use', async () => {
    await advanceTime(server, 366 * DAY_MINUTES);

    expect(await refresh(account)).toMatchObject({
      status: 401,
      body: {code: 'session_expired'},
    });
  });

  test('refuses an access token', async () => {
    expect(
      await refresh({...account, refreshToken: account.accessToken}),
    ).toMatchObject({body: {code: 'session_expired'}});
  });

  test('rotates the refresh token', async () => {
    expect((await refresh(account)).body.refreshToken).not.toBe(
      account.refreshToken,
    );
  });

  test.each([0, 1])(
    'can be repeated, and the phone may keep response %i',
    async index => {
      const responses = [await refresh(account), await refresh(account)];

      expect((await refresh(responses[index]!.body)).status).toBe(200);
    },
  );

  test('revokes the family when a token is reused after its successor', async () => {
    const {body: successor} = await refresh(account);
    const {body: latest} = await refresh(successor);

    expect((await refresh(account)).status).toBe(401);

    expect((await refresh(latest)).status).toBe(401);
    expect(await getSyncStatus(latest)).toBe(401);
  });
});

describe('logout', () => {
  const logOut = () =>
    server.api.post('/auth/logout', {refreshToken: account.refreshToken});

  test('revokes both tokens at once', async () => {
    await logOut();

    expect(await getSyncStatus(account)).toBe(401);
    expect((await refresh(account)).status).toBe(401);
  });

  test('leaves other phones signed in', async () => {
    const {body: otherPhone} = await server.api.post<Tokens>('/auth/login', {
      email: account.email,
      password: PASSWORD,
    });

    await logOut();

    expect(await getSyncStatus(otherPhone)).toBe(200);
  });

  test('is idempotent', async () => {
    await logOut();

    expect((await logOut()).status).toBe(204);
  });
});
