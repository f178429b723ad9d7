import {buildDemoHousehold} from '@dev/demo/household';
import {
  buildAdjustment,
  buildConsumption,
  buildLocation,
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
} from '@dev/testing/recordBuilders';
import {TODAY} from '../support/dates';
import {dragLeft} from '../support/gestures';
import {goOffline} from '../support/phone';
import type {Scene, SceneContext} from '../support/scene';

const SHED = buildLocation({name: 'Shed behind the old farmhouse'});
const MIXED_RECORDS = [
  GARAGE,
  CELLAR,
  SHED,
  buildPurchase(TODAY - 400, {
    locationId: SHED.id,
    bags: 1980,
    totalPrice: 13_840.2,
    supplier: 'Agricultural cooperative of the upper valley',
  }),
  buildAdjustment(TODAY - 1, {bags: -2, note: 'Damp after the storm'}),
  buildPurchase(TODAY - 1, {bags: 60, supplier: 'Valley Timber'}),
  buildTransfer(TODAY, {bags: 10}),
  buildConsumption(TODAY, {bags: 0.5}),
];

async function openHistory({page, t}: SceneContext): Promise<void> {
  await page.getByRole('tab', {name: t('tabs.history')}).click();
  await page.getByRole('heading', {name: t('tabs.history')}).waitFor();
}

export const scenes: Scene[] = [
  {name: 'list', records: buildDemoHousehold(TODAY), runSteps: openHistory},
  {name: 'all-kinds', records: MIXED_RECORDS, runSteps: openHistory},
  {name: 'empty', runSteps: openHistory},
  {
    name: 'no-match',
    records: MIXED_RECORDS,
    async runSteps(context) {
      const {page, t} = context;
      await openHistory(context);
      await page
        .getByRole('radio', {name: t('history:filters.purchases')})
        .click();
      await page
        .getByRole('button', {name: t('history:filters.allLocations')})
        .click();
      await page.getByRole('radio', {name: CELLAR.name}).click();
      await page.getByRole('dialog').waitFor({state: 'hidden'});
    },
  },
  {
    name: 'swipe',
    records: MIXED_RECORDS,
    async runSteps(context) {
      await openHistory(context);
      await dragLeft(context.page.getByTestId('history-entry').first(), 120);
    },
  },
  {
    name: 'offline-undo',
    records: MIXED_RECORDS,
    async runSteps(context) {
      const {page, t} = context;
      await goOffline(page);
      await page
        .getByRole('button', {name: t('stock:quickBurn.button')})
        .click();
      await openHistory(context);
      await dragLeft(page.getByTestId('history-entry').nth(1), 180);
      await page.mouse.up();
      await page.getByText(t('entries:form.deleted')).waitFor();
    },
  },
  {
    name: 'failed',
    records: MIXED_RECORDS,
    async runSteps(context) {
      const {page, t} = context;
      await page.route('**/api/consumptions/*', route =>
        route.fulfill({status: 400, json: {code: 'validation_failed'}}),
      );
      await page
        .getByRole('button', {name: t('stock:quickBurn.button')})
        .click();
      await openHistory(context);
      await page.getByRole('button', {name: t('sync:record.retry')}).waitFor();
    },
  },
];
