import {createFakeServices} from '@dev/fakes/createFakeServices';
import {createFetchAdapter} from '@dev/fakes/fakeHttpAdapters';
import {FakeTokenStore} from '@dev/fakes/FakeTokenStore';
import {FakeServer} from '@dev/fakeServer/FakeServer';
import {createAuthorizedClient} from './authorizedClient';

function setUpClient(createFetch = server => server.fetch) {
  const server = new FakeServer();
  const {profile, ...tokens} = server.createAccount('test-password', {
    email: 'home@example.com',
  });
  const tokenStore = new FakeTokenStore(tokens);
  const httpAdapter = createFetchAdapter(createFetch(server));
  const sendRequest = createAuthorizedClient(
    createFakeServices({tokenStore, httpAdapter}),
  );
  const pull = () => sendRequest('get', '/sync', {query: {since: '0'}});
  return {server, tokenStore, tokens, pull};
}

test('six requests that get 401 at once share one refresh', async () => {
  const {server, pull} = setUpClient();
  server.expireAccessTokens();

  await Promise.all(Array.from({length: 6}, pull));

  expect(
    server.requestLines.filter(line => line === 'POST /auth/refresh'),
  ).toHaveLength(1);
});

test('refreshed tokens are saved in the token store', async () => {
  const {server, tokenStore, tokens, pull} = setUpClient();
  server.expireAccessTokens();

  await pull();

  expect(tokenStore.tokens.refreshToken).not.toBe(tokens.refreshToken);
});

test('a refresh that failed on the server is tried again by the next request', async () => {
  const {server, pull} = setUpClient();
  server.expireAccessTokens();
  server.refusal = {code: 'service_unavailable', pattern: /refresh/};
  await expect(pull()).rejects.toMatchObject({code: 'unreachable'});

  server.refusal = null;

  await expect(pull()).resolves.toMatchObject({hasMore: false});
});

test('a locked keychain is read again by the next request', async () => {
  const {tokenStore, pull} = setUpClient();
  jest.spyOn(tokenStore, 'load').mockRejectedValueOnce(new Error('Locked'));
  await expect(pull()).rejects.toThrow('Locked');

  await expect(pull()).resolves.toMatchObject({hasMore: false});
});

test('a keychain that fails five times in a row is an expired session', async () => {
  const {tokenStore, pull} = setUpClient();
  jest.spyOn(tokenStore, 'load').mockRejectedValue(new Error('Key lost'));
  for (let index = 0; index < 4; index++) {
    await expect(pull()).rejects.toThrow('Key lost');
  }

  await expect(pull()).rejects.toMatchObject({code: 'session_expired'});
});

test('an empty token store is an expired session', async () => {
  const {tokenStore, pull} = setUpClient();
  tokenStore.tokens = null;

  await expect(pull()).rejects.toMatchObject({code: 'session_expired'});
});

test.each([
  [200, 'unreachable'],
  [403, 'refused'],
  [429, 'rate_limited'],
  [502, 'unreachable'],
])("a proxy's HTML page with status %i is %s", async (status, code) => {
  const {pull} = setUpClient(
    () => async () => new Response('<html></html>', {status}),
  );

  await expect(pull()).rejects.toMatchObject({code});
});
