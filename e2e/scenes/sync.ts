import {
  buildDailyConsumptions,
  buildPurchase,
} from '@dev/testing/recordBuilders';
import {pressButton} from '../support/accountSteps';
import {TODAY} from '../support/dates';
import {goOffline} from '../support/phone';
import type {Scene} from '../support/scene';

const PURCHASE = buildPurchase(TODAY - 130, {bags: 180});

function buildFailedEntries(entryCount: number): Scene['records'] {
  const syncFailure = {code: 'validation_failed', attemptCount: 1};
  return [
    PURCHASE,
    ...buildDailyConsumptions(TODAY, entryCount, {
      syncState: 'failed',
      syncFailure,
    }),
  ];
}

export const scenes: Scene[] = [
  {
    name: 'offline',
    records: [PURCHASE],
    async runSteps({page, t}) {
      await goOffline(page);
      await page.getByText(t('sync:banner.offline')).waitFor();
    },
  },
  {name: 'failed', records: buildFailedEntries(2)},
  {
    name: 'unreachable',
    records: buildFailedEntries(2),
    async runSteps({page, t}) {
      await page.route('**/api/**', route => route.fulfill({status: 503}));
      await pressButton(page, t('actions.retry'));
      await page.getByText(t('sync:banner.unreachable')).waitFor();
    },
  },
  {
    name: 'upload',
    records: buildFailedEntries(120),
    async runSteps({page, t}) {
      // Requests after the first batch stay unanswered.
      await page.route('**/api/consumptions/*', () => undefined);
      await page.route('**/api/consumptions/*', route => route.continue(), {
        times: 50,
      });
      await pressButton(page, t('actions.retry'));
      await page
        .getByText(t('sync:progress.upload', {done: 50, total: 120}))
        .waitFor();
    },
  },
  {
    name: 'unreadable-data',
    records: [PURCHASE],
    settings: {hasUnreadableData: true},
  },
];
