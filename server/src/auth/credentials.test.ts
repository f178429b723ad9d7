import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  createAccount,
  getWrongCode,
  PASSWORD,
  requestReset,
} from '../../test/accounts.js';
import {advanceTime, dumpRows} from '../../test/databaseState.js';
import {deleteRecord, putCatalog, putRecord} from '../../test/records.js';
import {setUpServer} from '../../test/testServer.js';
import {ENTITY_NAMES} from '../records/schemas.js';
import {hashSecret} from './secrets.js';

const server = setUpServer();

const logIn = (email: string, password = PASSWORD) =>
  server.api.post('/auth/login', {email, password});
const reset = (body: object) => server.api.post('/auth/reset', body);

function failLogins(email: string, count: number) {
  return Promise.all(Array.from({length: count}, () => logIn(email, 'wrong')));
}

describe('login', () => {
  test('ignores the case of the email and spaces around it', async () => {
    const {email, profile} = await createAccount(server);

    expect((await logIn(` ${email.toUpperCase()} `)).body).toMatchObject({
      profile,
    });
  });

  test('accepts either Unicode form of an accented password', async () => {
    const {email} = await createAccount(server, {
      password: 'poêle à bois'.normalize('NFC'),
    });

    expect((await logIn(email, 'poêle à bois'.normalize('NFD'))).status).toBe(
      200,
    );
  });

  test('refuses a wrong password', async () => {
    const {email} = await createAccount(server);

    expect(await logIn(email, 'wrong')).toMatchObject({
      status: 401,
      body: {
        code: 'invalid_credentials',
        message: 'Email or password incorrect',
      },
    });
  });

  test('is limited after 10 failures', async () => {
    const {email} = await createAccount(server);

    await failLogins(email, 10);

    expect((await logIn(email)).status).toBe(429);
  });

  test('clears the failures when it succeeds', async () => {
    const {email} = await createAccount(server);
    await failLogins(email, 9);

    await logIn(email);

    expect((await logIn(email)).status).toBe(200);
  });
});

describe('password reset', () => {
  async function prepareReset() {
    const account = await createAccount(server);
    return {account, request: await requestReset(server, account.email)};
  }

  test('replaces the password', async () => {
    const {request} = await prepareReset();

    await reset(request);

    expect((await logIn(request.email, request.password)).status).toBe(200);
    expect((await logIn(request.email, PASSWORD)).status).toBe(401);
  });

  test('revokes every session at once', async () => {
    const {account, request} = await prepareReset();

    await reset(request);

    expect((await account.api.get('/sync')).status).toBe(401);
    expect(
      (
        await server.api.post('/auth/refresh', {
          refreshToken: account.refreshToken,
        })
      ).status,
    ).toBe(401);
  });

  test('lifts the limit on failed logins', async () => {
    const {request} = await prepareReset();
    await failLogins(request.email, 10);

    await reset(request);

    expect((await logIn(request.email, request.password)).status).toBe(200);
  });

  test('accepts a code once, even with concurrent requests', async () => {
    const {request} = await prepareReset();

    const responses = await Promise.all([reset(request), reset(request)]);

    expect(responses.map(({status}) => status).sort()).toEqual([204, 400]);
  });

  test('refuses a code after 15 minutes', async () => {
    const {request} = await prepareReset();

    await advanceTime(server, 15);

    expect((await reset(request)).body.code).toBe('code_expired');
  });

  test('refuses the code after five wrong attempts', async () => {
    const {request} = await prepareReset();

    for (let attempt = 0; attempt < 5; attempt++) {
      await reset({...request, code: getWrongCode(request.code)});
    }

    expect((await reset(request)).body.code).toBe('code_expired');
  });
});

describe('account deletion', () => {
  test('is refused with a wrong password', async () => {
    const {api} = await createAccount(server);

    const response = await api.send('DELETE', '/account', {password: 'wrong'});

    expect(response).toMatchObject({
      status: 403,
      body: {code: 'wrong_password'},
    });
    expect((await api.get('/sync')).status).toBe(200);
  });

  test('revokes the tokens and the credentials at once', async () => {
    const {api, email} = await createAccount(server);

    await api.send('DELETE', '/account', {password: PASSWORD});

    expect((await api.get('/sync')).status).toBe(401);
    expect((await logIn(email)).status).toBe(401);
  });

  test('removes every row of the user', async () => {
    const {api, email, profile, accessToken} = await createAccount(server);
    await putCatalog(api);
    await Promise.all(ENTITY_NAMES.map(entity => putRecord(api, entity)));
    await deleteRecord(api, 'purchases', randomUUID());
    await requestReset(server, email);
    await server.api.post('/auth/register', {email, password: PASSWORD});
    const identifiers = [email, profile.id, accessToken].flatMap(value => [
      value,
      hashSecret(value),
    ]);

    const {status} = await api.send('DELETE', '/account', {password: PASSWORD});

    const rows = await dumpRows(server);
    expect(status).toBe(204);
    expect(
      rows.filter(row => identifiers.some(value => row.includes(value))),
    ).toEqual([]);
  });
});
