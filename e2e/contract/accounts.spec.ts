import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {apiTest as test, createCredentials} from '../support/apiFixtures';
import {matchError} from './matchError';

function createOtherCode(code) {
  return code === '000000' ? '111111' : '000000';
}

test('health answers GET and HEAD', async ({api}) => {
  expect(await api.send('GET', '/health')).toEqual({
    status: 200,
    body: {status: 'ok'},
  });
  expect((await api.send('HEAD', '/health')).status).toBe(200);
});

test('an unknown route is not_found', async ({api}) => {
  expect(await api.send('GET', '/unknown')).toEqual(
    matchError(404, 'not_found'),
  );
});

test('the mailed code creates an account with the default profile', async ({
  api,
  readCode,
}) => {
  const credentials = createCredentials();
  const registration = await api.call('POST', '/auth/register', {
    ...credentials,
    locale: 'fr-CH',
  });
  const code = await readCode(credentials.email);

  const {profile} = await api.call('POST', '/auth/verify', {
    ...registration,
    code,
  });

  expect(profile).toMatchObject({
    email: credentials.email,
    locale: 'fr',
    currency: 'EUR',
    weightUnit: 'kg',
    seasonStartMonth: 10,
    seasonEndMonth: 4,
    annualBudget: null,
    onboardingDone: false,
  });
});

test('a short password is refused with its field', async ({api}) => {
  const response = await api.send('POST', '/auth/register', {
    ...createCredentials(),
    password: 'short',
  });

  expect(response).toEqual(matchError(400, 'validation_failed'));
  expect(Object.keys(response.body.fields)).toEqual(['password']);
});

test('a wrong code is invalid_code', async ({api, readCode}) => {
  const credentials = createCredentials();
  const registration = await api.call('POST', '/auth/register', credentials);
  const code = createOtherCode(await readCode(credentials.email));

  const response = await api.send('POST', '/auth/verify', {
    ...registration,
    code,
  });

  expect(response).toEqual(matchError(400, 'invalid_code'));
});

test('a code works once', async ({api, readCode}) => {
  const credentials = createCredentials();
  const registration = await api.call('POST', '/auth/register', credentials);
  const input = {...registration, code: await readCode(credentials.email)};
  await api.call('POST', '/auth/verify', input);

  expect(await api.send('POST', '/auth/verify', input)).toEqual(
    matchError(400, 'code_expired'),
  );
});

test('resending for an unknown registration is registration_expired', async ({
  api,
}) => {
  const response = await api.send('POST', '/auth/resend', {
    registrationId: randomUUID(),
  });

  expect(response).toEqual(matchError(400, 'registration_expired'));
});

test('registering a taken address is accepted like any other', async ({
  api,
  createAccount,
}) => {
  const {email, password} = await createAccount();

  const response = await api.send('POST', '/auth/register', {email, password});

  expect(response).toEqual({
    status: 202,
    body: {registrationId: expect.any(String)},
  });
});

test('sign-in ignores the case and padding of the address', async ({
  api,
  createAccount,
}) => {
  const {email, password} = await createAccount();

  const {profile} = await api.call('POST', '/auth/login', {
    email: ` ${email.toUpperCase()} `,
    password,
  });

  expect(profile.email).toBe(email);
});

test('a wrong password is invalid_credentials', async ({
  api,
  createAccount,
}) => {
  const {email} = await createAccount();

  const response = await api.send('POST', '/auth/login', {
    email,
    password: 'wrong-password',
  });

  expect(response).toEqual(matchError(401, 'invalid_credentials'));
});

test('a data route without a token is unauthorized', async ({api}) => {
  expect(await api.send('GET', '/sync')).toEqual(
    matchError(401, 'unauthorized'),
  );
});

test('a refresh whose response was lost can be repeated', async ({
  api,
  createAccount,
}) => {
  const {refreshToken} = (await createAccount()).seed.tokens;
  await api.call('POST', '/auth/refresh', {refreshToken});

  const {accessToken} = await api.call('POST', '/auth/refresh', {refreshToken});

  expect((await api.withToken(accessToken).send('GET', '/sync')).status).toBe(
    200,
  );
});

test('sign-out revokes both tokens', async ({api, createAccount}) => {
  const account = await createAccount();
  const {refreshToken} = account.seed.tokens;

  await api.call('POST', '/auth/logout', {refreshToken});

  expect(await account.api.send('GET', '/sync')).toEqual(
    matchError(401, 'unauthorized'),
  );
  expect(await api.send('POST', '/auth/refresh', {refreshToken})).toEqual(
    matchError(401, 'session_expired'),
  );
});

test('a reset sets the password and ends all sessions', async ({
  api,
  createAccount,
  readCode,
}) => {
  const {email, api: userApi} = await createAccount();
  const password = 'another-password';
  await api.call('POST', '/auth/forgot', {email});

  await api.call('POST', '/auth/reset', {
    email,
    code: await readCode(email),
    password,
  });

  expect(
    (await api.send('POST', '/auth/login', {email, password})).status,
  ).toBe(200);
  expect((await userApi.send('GET', '/sync')).status).toBe(401);
});

test('deleting the account needs its password', async ({createAccount}) => {
  const {api} = await createAccount();

  const response = await api.send('DELETE', '/account', {
    password: 'wrong-password',
  });

  expect(response).toEqual(matchError(403, 'wrong_password'));
});

test('a deleted account cannot sign in', async ({api, createAccount}) => {
  const {email, password, api: userApi} = await createAccount();

  await userApi.call('DELETE', '/account', {password});

  expect(
    (await api.send('POST', '/auth/login', {email, password})).status,
  ).toBe(401);
});
