import {expect, test} from 'vitest';
import {createAccount, generateEmail, PASSWORD} from '../../test/accounts.js';
import type {ApiClient} from '../../test/apiClient.js';
import {startTcpProxy} from '../../test/tcpProxy.js';
import {setUpServer, startSecondServer} from '../../test/testServer.js';
import {hashPassword, verifyPassword} from './secrets.js';

const server = setUpServer();

type Probe = (
  api: ApiClient,
  email: string,
) => Promise<{status: number; body: unknown}>;

const register = (api: ApiClient, email: string) =>
  api.post<{registrationId: string}>('/auth/register', {
    email,
    password: PASSWORD,
  });

const PROBES: Record<string, Probe> = {
  register: async (api, email) => {
    const {status, body} = await register(api, email);
    return {status, body: Object.keys(body)};
  },
  verify: async (api, email) =>
    api.post('/auth/verify', {
      ...(await register(api, email)).body,
      code: '000000',
    }),
  login: (api, email) => api.post('/auth/login', {email, password: 'wrong'}),
  forgot: (api, email) => api.post('/auth/forgot', {email}),
  reset: async (api, email) => {
    await api.post('/auth/forgot', {email});
    return api.post('/auth/reset', {email, code: '000000', password: PASSWORD});
  },
};

test.each(Object.entries(PROBES))(
  '%s answers alike with and without an account',
  async (_name, sendProbe) => {
    const {email} = await createAccount(server);

    const {status, body} = await sendProbe(server.api, generateEmail());

    expect(await sendProbe(server.api, email)).toMatchObject({status, body});
  },
);

test('registering an existing email mails a notice instead of a code', async () => {
  const {email} = await createAccount(server);

  await register(server.api, email);

  const message = await server.mailbox.readMessage(email);
  expect(message.subject).toBe('You already have a Pelletry account');
  expect(message.text).not.toMatch(/\d{6}/);
});

test('forgot mails nothing to an email without an account', async () => {
  const unknownEmail = generateEmail();

  await server.api.post('/auth/forgot', {email: unknownEmail});
  await createAccount(server);

  expect(server.mailbox.countUnread(unknownEmail)).toBe(0);
});

test('the response to forgot does not depend on mail delivery', async () => {
  const {email} = await createAccount(server);
  const smtpProxy = await startTcpProxy(server.mailbox.url);
  const {api} = await startSecondServer(server, {SMTP_URL: smtpProxy.url});
  smtpProxy.setAvailable(false);

  expect((await api.post('/auth/forgot', {email})).status).toBe(202);
});

test('a password is hashed even without an account', async () => {
  // CPU time, unlike elapsed time, does not depend on the machine's load.
  async function measureCpuTime(passwordHash?: string) {
    const startUsage = process.cpuUsage();
    await verifyPassword(passwordHash, 'wrong');
    const {user, system} = process.cpuUsage(startUsage);
    return user + system;
  }
  const passwordHash = await hashPassword(PASSWORD);

  expect(await measureCpuTime()).toBeGreaterThan(
    (await measureCpuTime(passwordHash)) / 10,
  );
});
