import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {StoredRecord} from '@domain/records';
import type {en} from '@i18n/locales/en';
import type {LocalSettings} from '@storage/localSettings';
import type {Account} from './apiFixtures';

type Namespace = keyof typeof en;

export interface SceneContext {
  page: Page;
  /** Translates into the variant's language, such as `t('tabs.history')` or `t('stock:title')`. */
  t: TFunction<['common', ...Namespace[]]>;
  /** Exists on the server even when the phone is signed out. */
  account: Account;
  readCode: (email: string) => Promise<string>;
}

/** One state of one screen, for screenshots and the accessibility test. */
export interface Scene {
  name: string;
  /** Completed by `completeHousehold`. */
  records?: readonly StoredRecord[];
  settings?: Partial<LocalSettings>;
  /** Defaults to `NOW`. */
  now?: string;
  isSignedOut?: boolean;
  /** Leads from the first screen to the state, and waits until that is visible. */
  runSteps?: (context: SceneContext) => Promise<void>;
}
