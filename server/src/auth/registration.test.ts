import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  createAccount,
  generateEmail,
  getWrongCode,
  PASSWORD,
  register,
} from '../../test/accounts.js';
import {advanceTime, dumpRows} from '../../test/databaseState.js';
import {startTcpProxy} from '../../test/tcpProxy.js';
import {setUpServer, startSecondServer} from '../../test/testServer.js';

const server = setUpServer();

const verify = (body: object) => server.api.post('/auth/verify', body);
const logIn = (email: string, password: string) =>
  server.api.post('/auth/login', {email, password});

async function resend(registrationId: string, email: string) {
  await server.api.post('/auth/resend', {registrationId});
  return {registrationId, code: await server.mailbox.readCode(email)};
}

function guessWrongly(verification: {code: string}, count: number) {
  const code = getWrongCode(verification.code);
  return Promise.all(
    Array.from({length: count}, () => verify({...verification, code})),
  );
}

test('the mailed code creates an account with a working token', async () => {
  const {api} = await createAccount(server);

  expect((await api.get('/sync')).status).toBe(200);
});

test('no account exists before verification', async () => {
  const email = generateEmail();
  await register(server, email);

  expect((await logIn(email, PASSWORD)).status).toBe(401);
});

test('sign-ins that failed before verification do not block the account', async () => {
  const email = generateEmail();
  const verification = await register(server, email);
  await Promise.all(Array.from({length: 10}, () => logIn(email, PASSWORD)));

  await verify(verification);

  expect((await logIn(email, PASSWORD)).status).toBe(200);
});

test('an email that the mail server rejects is not stored', async () => {
  const email = 'anna@example.invalid';

  await server.api.post('/auth/register', {email, password: PASSWORD});

  expect((await dumpRows(server)).join()).not.toContain(email);
});

test('the password is stored as argon2id with m=19456, t=2, p=1', async () => {
  const {email} = await createAccount(server);

  const userRow = (await dumpRows(server)).find(row => row.includes(email));

  expect(userRow).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
});

test.each([
  [7, 400],
  [8, 202],
  [128, 202],
  [129, 400],
])('a password of %i characters gets %i', async (length, expectedStatus) => {
  const body = {email: generateEmail(), password: 'x'.repeat(length)};

  expect((await server.api.post('/auth/register', body)).status).toBe(
    expectedStatus,
  );
});

test.each([
  'anna',
  'anna@example',
  'a@example.com,b@example.com',
  'a\0@example.com',
])('the email %j is refused', async email => {
  const {body} = await server.api.post('/auth/register', {
    email,
    password: PASSWORD,
  });

  expect(body.fields).toHaveProperty('email');
});

test.each([
  ['fr-CH', 'fr'],
  ['DE_at', 'de'],
  ['nl', 'en'],
])(
  'the language tag %s gives the locale %s',
  async (locale, expectedLocale) => {
    expect((await createAccount(server, {locale})).profile.locale).toBe(
      expectedLocale,
    );
  },
);

describe('a code', () => {
  test('is single-use, even with concurrent requests', async () => {
    const verification = await register(server);

    const responses = await Promise.all([
      verify(verification),
      verify(verification),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 400]);
  });

  test.each([
    [14, 200],
    [15, 400],
  ])('after %i minutes gets %i', async (minuteCount, expectedStatus) => {
    const verification = await register(server);

    await advanceTime(server, minuteCount);

    expect((await verify(verification)).status).toBe(expectedStatus);
  });

  test('works on the fifth attempt', async () => {
    const verification = await register(server);

    await guessWrongly(verification, 4);

    expect((await verify(verification)).status).toBe(200);
  });

  test('allows five attempts, even with concurrent requests', async () => {
    const verification = await register(server);

    const responses = await guessWrongly(verification, 12);

    expect(
      responses.filter(({body}) => body.code === 'invalid_code'),
    ).toHaveLength(5);
    expect((await verify(verification)).body.code).toBe('code_expired');
  });
});

describe('resending', () => {
  test('replaces an expired code', async () => {
    const email = generateEmail();
    const {registrationId} = await register(server, email);
    await advanceTime(server, 60);

    const verification = await resend(registrationId, email);

    expect((await verify(verification)).status).toBe(200);
  });

  test('invalidates the previous code', async () => {
    const email = generateEmail();
    const verification = await register(server, email);

    await resend(verification.registrationId, email);

    expect((await verify(verification)).body.code).toBe('invalid_code');
  });

  test('keeps the previous code when the mail cannot be sent', async () => {
    const verification = await register(server);
    const smtpProxy = await startTcpProxy(server.mailbox.url);
    const {api} = await startSecondServer(server, {SMTP_URL: smtpProxy.url});
    smtpProxy.setAvailable(false);

    await api.post('/auth/resend', verification);

    expect((await verify(verification)).status).toBe(200);
  });

  test('refuses an unknown registration', async () => {
    const {body} = await server.api.post('/auth/resend', {
      registrationId: randomUUID(),
    });

    expect(body.code).toBe('registration_expired');
  });
});

describe('the cap on code attempts for an email', () => {
  /** Makes five wrong attempts on each of `codeCount` codes; returns a new one. */
  async function exhaustCodes(email: string, codeCount: number) {
    let verification = await register(server, email);
    for (let index = 0; index < codeCount; index++) {
      await guessWrongly(verification, 5);
      verification = await resend(verification.registrationId, email);
    }
    return verification;
  }

  test('is 20 an hour, and resending does not reset it', async () => {
    const verification = await exhaustCodes(generateEmail(), 4);

    expect((await verify(verification)).status).toBe(429);
  });

  test('lifts an hour after 20 wrong attempts', async () => {
    const email = generateEmail();
    await exhaustCodes(email, 4);

    await advanceTime(server, 60);

    expect((await verify(await register(server, email))).status).toBe(200);
  });

  test('is 50 a day', async () => {
    const email = generateEmail();

    for (const codeCount of [4, 4, 2]) {
      await exhaustCodes(email, codeCount);
      await advanceTime(server, 60);
    }

    expect((await verify(await register(server, email))).status).toBe(429);
  });
});

describe('with two registrations of one email', () => {
  async function registerTwice() {
    const email = generateEmail();
    const first = await register(server, email);
    const second = await register(server, email, {
      password: 'another password',
    });
    return {email, first, second};
  }

  test('a code works only for its own registration', async () => {
    const {first, second} = await registerTwice();

    expect((await verify({...second, code: first.code})).body.code).toBe(
      'invalid_code',
    );
  });

  test('the account gets the password of the verified one', async () => {
    const {email, first} = await registerTwice();

    await verify(first);

    expect((await logIn(email, PASSWORD)).status).toBe(200);
  });

  test('the first verification ends the other', async () => {
    const {first, second} = await registerTwice();

    await verify(first);

    expect((await verify(second)).body.code).toBe('code_expired');
  });
});
