import {defineConfig} from '@playwright/test';
import type {BackendOptions} from './e2e/support/apiFixtures';
import {findChromium} from './e2e/support/findChromium';

// Record builders run in Node, so it needs the phones' time zone.
process.env.TZ = 'Europe/Paris';

export default defineConfig<object, BackendOptions>({
  testDir: 'e2e',
  tsconfig: 'tsconfig.json',
  globalSetup: require.resolve('./e2e/support/previewBundle'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 20_000,
    hasTouch: true,
    launchOptions: {executablePath: findChromium()},
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: process.env.TZ,
    viewport: {width: 390, height: 844},
  },
  projects: [
    {name: 'app', testMatch: /e2e\/[^/]+\.spec\.ts/},
    {
      name: 'accessibility',
      testMatch: 'sceneRunners/accessibility.spec.ts',
      use: {backendKind: 'fake'},
    },
    {name: 'contract-real', testMatch: 'contract/*.spec.ts'},
    {
      name: 'contract-fake',
      testMatch: 'contract/*.spec.ts',
      use: {backendKind: 'fake'},
    },
  ],
});
