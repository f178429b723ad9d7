import {createReadStream} from 'node:fs';
import {expect} from '@playwright/test';
import type {
  BrowserContext,
  BrowserContextOptions,
  Page,
} from '@playwright/test';
import type {Session} from '@dev/api/accounts';
import type {ApiClient} from '@dev/api/ApiClient';
import {startPreviewServer} from '@dev/servers/previewServer';
import type {PhoneSeed} from '@dev/testing/seedPhone';
import type {StoredRecord} from '@domain/records';
import type {LocalSettings} from '@storage/localSettings';
import {apiTest} from './apiFixtures';
import type {Account} from './apiFixtures';
import {NOW} from './dates';
import {launchApp} from './phone';

export interface PhoneOptions extends BrowserContextOptions {
  /** The time at launch, from which the clock runs on. It must not be in the future. */
  now?: string;
  settings?: Partial<LocalSettings>;
  /** The system's text size; 2 is 200%. */
  fontScale?: number;
}

interface PhoneFixtures {
  /** Opens a new phone. With `account`, it is signed in and holds the records that the account was created with. */
  openPhone: (account?: Account, options?: PhoneOptions) => Promise<Page>;
  /** Creates an account with `records`, and opens a phone that is signed in to it. */
  openApp: (
    records?: readonly StoredRecord[],
    options?: PhoneOptions,
  ) => Promise<Page>;
}

/** Each phone has a session of its own. */
async function createSeed(
  api: ApiClient,
  {email, password, seed}: Account,
  settings?: Partial<LocalSettings>,
): Promise<PhoneSeed> {
  const {profile, ...tokens} = await api.call<Session>('POST', '/auth/login', {
    email,
    password,
  });
  return {...seed, tokens, settings: {...seed.settings, ...settings}};
}

export const test = apiTest.extend<PhoneFixtures, {previewUrl: string}>({
  previewUrl: [
    async ({backend}, provide) => {
      const preview = await startPreviewServer({
        port: 0,
        api: backend,
        serveBundle: (_request, response) =>
          createReadStream(String(process.env.PREVIEW_BUNDLE_FILE)).pipe(
            response,
          ),
      });
      await provide(preview.url);
      await preview.stop();
    },
    {scope: 'worker'},
  ],
  openPhone: async ({api, browser, previewUrl}, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (account, options = {}) => {
      const {now = NOW, settings, fontScale = 1, ...contextOptions} = options;
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', webError => uncaughtErrors.push(webError.error()));
      await context.clock.install({time: new Date(now)});
      const url = new URL(`/?fontScale=${fontScale}`, previewUrl);
      return launchApp(
        context,
        url,
        account && (await createSeed(api, account, settings)),
      );
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
  openApp: ({createAccount, openPhone}, provide) =>
    provide(async (records, options) =>
      openPhone(await createAccount(records), options),
    ),
});
