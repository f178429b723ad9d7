import {randomUUID} from 'node:crypto';
import {test as baseTest} from '@playwright/test';
import {populateAccount, registerAccount} from '@dev/api/accounts';
import type {Credentials} from '@dev/api/accounts';
import {ApiClient} from '@dev/api/ApiClient';
import {completeHousehold} from '@dev/testing/completeHousehold';
import type {PhoneSeed} from '@dev/testing/seedPhone';
import type {StoredRecord} from '@domain/records';
import {startFakeBackend, startRealBackend} from './backends';
import type {Backend} from './backends';

export interface Account extends Credentials {
  /** Authenticated as this account. */
  api: ApiClient;
  seed: PhoneSeed;
}

export interface BackendOptions {
  backendKind: 'real' | 'fake';
}

interface ApiFixtures {
  api: ApiClient;
  /** Waits for the next code that is mailed to `email`. */
  readCode: (email: string) => Promise<string>;
  /** Registers an account and uploads the synced ones of `records`, completed by `completeHousehold`. */
  createAccount: (records?: readonly StoredRecord[]) => Promise<Account>;
}

/** Returns credentials that no account has yet. */
export function createCredentials(): Credentials {
  return {
    email: `home-${randomUUID().slice(0, 8)}@example.com`,
    password: 'test-password',
  };
}

export const apiTest = baseTest.extend<
  ApiFixtures,
  BackendOptions & {backend: Backend}
>({
  backendKind: ['real', {scope: 'worker', option: true}],
  backend: [
    async ({backendKind}, provide) => {
      const backend = await (backendKind === 'real'
        ? startRealBackend()
        : startFakeBackend());
      await provide(backend);
      await backend.stop();
    },
    {scope: 'worker', timeout: 180_000},
  ],
  api: ({backend}, provide) =>
    provide(new ApiClient(backend.url, backend.fetch)),
  readCode: ({backend}, provide) => provide(backend.mailbox.readCode),
  createAccount: ({api, readCode}, provide) =>
    provide(async (records = []) => {
      const credentials = createCredentials();
      const session = await registerAccount(api, credentials, readCode);
      const seed = await populateAccount(
        api,
        session,
        completeHousehold(records),
      );
      return {...credentials, api: api.withToken(session.accessToken), seed};
    }),
});
