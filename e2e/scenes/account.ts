import type {Page} from '@playwright/test';
import {buildDailyConsumptions} from '@dev/testing/recordBuilders';
import {
  getField,
  pressButton,
  requestPasswordReset,
  signIn,
  submitRegistration,
} from '../support/accountSteps';
import {createCredentials} from '../support/apiFixtures';
import {TODAY} from '../support/dates';
import {goOffline, restartApp} from '../support/phone';
import type {Scene, SceneContext} from '../support/scene';

const SYNC_URL = '**/api/sync*';

/** Serves the first page as one of many, and never answers the request for the second. */
async function stallAfterFirstPage(page: Page): Promise<void> {
  await page.route(SYNC_URL, async route => {
    if (route.request().url().endsWith('since=0')) {
      const json = await (await route.fetch()).json();
      await route.fulfill({json: {...json, hasMore: true, remainingCount: 2}});
    }
  });
}

async function openSetting(
  {page, t}: SceneContext,
  row: 'signOut' | 'deleteAccount',
): Promise<void> {
  await page.getByRole('tab', {name: t('tabs.settings')}).click();
  await pressButton(page, t(`settings:rows.${row}`));
}

const signedOutScenes: Scene[] = [
  {name: 'welcome'},
  {
    name: 'welcome-wrong-password',
    async runSteps({page, t, account}) {
      await signIn(page, {...account, password: 'wrong-password'}, t);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'welcome-offline',
    async runSteps({page, t, account}) {
      await goOffline(page);
      await signIn(page, account, t);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'create',
    runSteps: ({page, t}) =>
      pressButton(page, t('account:createAccount.title')),
  },
  {
    name: 'create-errors',
    async runSteps({page, t}) {
      await pressButton(page, t('account:createAccount.title'));
      await getField(page, t('account:fields.confirmPassword')).fill('pellets');
      await pressButton(page, t('account:createAccount.title'));
    },
  },
  {
    name: 'code',
    async runSteps({page, t}) {
      await submitRegistration(page, createCredentials(), t);
      await getField(page, t('account:fields.code')).fill('482');
    },
  },
  {
    name: 'code-wrong',
    async runSteps({page, t, account}) {
      await submitRegistration(page, account, t);
      await getField(page, t('account:fields.code')).fill('482913');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'forgot-password',
    runSteps: ({page, t}) =>
      pressButton(page, t('account:forgotPassword.title')),
  },
  {
    name: 'reset-password',
    runSteps: ({page, t, account}) =>
      requestPasswordReset(page, account.email, t),
  },
  {
    name: 'restore',
    async runSteps({page, t, account}) {
      await stallAfterFirstPage(page);
      await signIn(page, account, t);
      await page.locator('[aria-valuenow]').waitFor();
    },
  },
  {
    name: 'restore-offline',
    async runSteps({page, t, account}) {
      await page.route(SYNC_URL, route => route.abort());
      await signIn(page, account, t);
      await page.getByText(t('account:restore.unreachable.message')).waitFor();
      await goOffline(page);
      await page.getByText(t('account:restore.offline.title')).waitFor();
    },
  },
  {
    name: 'restore-unreachable',
    async runSteps({page, t, account}) {
      await page.route(SYNC_URL, route => route.fulfill({status: 503}));
      await signIn(page, account, t);
      await page.getByText(t('account:restore.unreachable.message')).waitFor();
    },
  },
];

export const scenes: Scene[] = [
  ...signedOutScenes.map(scene => ({...scene, isSignedOut: true})),
  {name: 'sign-out', runSteps: context => openSetting(context, 'signOut')},
  {
    name: 'sign-out-unsynced',
    records: buildDailyConsumptions(TODAY, 3, {
      syncState: 'failed',
      syncFailure: {code: 'refused', attemptCount: 1},
    }),
    async runSteps(context) {
      await goOffline(context.page);
      await openSetting(context, 'signOut');
    },
  },
  {name: 'delete', runSteps: context => openSetting(context, 'deleteAccount')},
  {
    name: 'delete-offline',
    async runSteps(context) {
      const {page, t, account} = context;
      await goOffline(page);
      await openSetting(context, 'deleteAccount');
      await getField(
        page,
        t('account:deleteAccount.confirmation', {word: 'DELETE'}),
      ).fill('DELETE');
      await getField(page, t('account:fields.password')).fill(account.password);
      await pressButton(page, t('account:deleteAccount.submit'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'session-expired',
    async runSteps({page}) {
      await page.evaluate(() => window.previewServices.tokenStore.clear());
      await restartApp(page);
      await page.getByRole('alert').waitFor();
    },
  },
];
