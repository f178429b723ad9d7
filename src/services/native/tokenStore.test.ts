import {createTokenStore} from './tokenStore';

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

function setUpTokenStore() {
  const credentialsByService = new Map();
  const keychain = {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getGenericPassword: async ({service}) =>
      credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({service}) =>
      credentialsByService.delete(service),
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      credentialsByService.set(service, {username, password});
      return {service, storage: 'keychain'};
    }),
  };
  return {tokenStore: createTokenStore(keychain), keychain};
}

test('loads the tokens that were saved', async () => {
  const {tokenStore} = setUpTokenStore();

  await tokenStore.save(TOKENS);

  expect(await tokenStore.load()).toEqual(TOKENS);
});

test('loads null after clearing', async () => {
  const {tokenStore} = setUpTokenStore();
  await tokenStore.save(TOKENS);

  await tokenStore.clear();

  expect(await tokenStore.load()).toBeNull();
});

test('binds the tokens to this device, without a biometric prompt', async () => {
  const {tokenStore, keychain} = setUpTokenStore();

  await tokenStore.save(TOKENS);

  expect(keychain.setGenericPassword.mock.lastCall[2]).toEqual({
    service: 'app.pelletry.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain reports a failed write', async () => {
  const {tokenStore, keychain} = setUpTokenStore();
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(tokenStore.save(TOKENS)).rejects.toThrow('setGenericPassword');
});
