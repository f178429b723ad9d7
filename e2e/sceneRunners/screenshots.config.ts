import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';
import type {BackendOptions} from '../support/apiFixtures';
import type {SceneOptions} from './sceneTest';

const SMALL_PHONE = {width: 320, height: 568};

export default defineConfig<SceneOptions, BackendOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: 'screenshots.spec.ts',
  tsconfig: '../../tsconfig.json',
  use: {
    ...baseConfig.use,
    backendKind: 'fake',
    deviceScaleFactor: 2,
    isMobile: true,
  },
  projects: [
    {name: 'light'},
    {name: 'dark', use: {colorScheme: 'dark'}},
    {name: 'small', use: {viewport: SMALL_PHONE}},
    {
      name: 'tablet',
      use: {viewport: {width: 820, height: 1180}, deviceScaleFactor: 1},
    },
    {
      name: 'german',
      use: {language: 'de', locale: 'de-DE', viewport: SMALL_PHONE},
    },
    {name: 'large-text', use: {fontScale: 2}},
  ],
});
