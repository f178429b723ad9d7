import type {Locator} from '@playwright/test';
import {buildDemoHousehold} from '@dev/demo/household';
import {
  buildAdjustment,
  buildBagType,
  buildConsumption,
  buildDailyConsumptions,
  buildLocation,
  buildPurchase,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {TODAY} from '../support/dates';
import {goOffline} from '../support/phone';
import type {Scene, SceneContext} from '../support/scene';

const DEMO_RECORDS = buildDemoHousehold(TODAY);
const UNLOGGED_RECORDS = [
  GARAGE,
  CELLAR,
  buildPurchase(TODAY - 30, {bags: 30}),
  ...buildDailyConsumptions(TODAY - 5, 8),
];
const LONG_LOCATION = buildLocation({name: 'Shed behind the old farmhouse'});
const LONG_BAG_TYPE = buildBagType({name: 'Premium softwood ENplus A1 6mm'});

async function openForm(
  {page, t}: SceneContext,
  kind: 'purchase' | 'consumption' | 'transfer' | 'adjustment',
): Promise<void> {
  await page.getByRole('button', {name: t('stock:addEntry.title')}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: t(`stock:addEntry.${kind}.label`)})
    .click();
  await page.getByRole('button', {name: t('actions.back')}).waitFor();
}

async function openLatestEntry({page, t}: SceneContext): Promise<void> {
  await page.getByRole('tab', {name: t('tabs.history')}).click();
  await page.getByTestId('history-entry').first().click();
  await page.getByRole('button', {name: t('actions.back')}).waitFor();
}

/** A field that keeps the focus would show its text selected. */
async function fillAndBlur(field: Locator, text: string): Promise<void> {
  await field.fill(text);
  await field.blur();
}

function typeBags({page}: SceneContext, text: string): Promise<void> {
  return fillAndBlur(page.getByRole('textbox').first(), text);
}

export const scenes: Scene[] = [
  {
    name: 'purchase',
    records: DEMO_RECORDS,
    async runSteps(context) {
      const {page, t} = context;
      await openForm(context, 'purchase');
      await typeBags(context, '66');
      await fillAndBlur(
        page.getByRole('textbox', {name: t('entries:price.total')}),
        '462',
      );
    },
  },
  {
    name: 'purchase-location-picker',
    records: DEMO_RECORDS,
    async runSteps(context) {
      const {page, t} = context;
      await openForm(context, 'purchase');
      await page
        .getByRole('button', {name: `${t('entries:fields.location')},`})
        .click();
      await page
        .getByRole('button', {name: t('settings:location.add')})
        .waitFor();
    },
  },
  {
    name: 'purchase-errors',
    async runSteps(context) {
      const {page, t} = context;
      await openForm(context, 'purchase');
      await typeBags(context, '2500');
      await page
        .getByRole('button', {name: t('entries:purchase.save')})
        .click();
      await page.getByText(t('validation:required')).waitFor();
    },
  },
  {
    name: 'purchase-edit-long-values',
    records: [
      LONG_LOCATION,
      LONG_BAG_TYPE,
      buildPurchase(TODAY - 40, {
        locationId: LONG_LOCATION.id,
        bagTypeId: LONG_BAG_TYPE.id,
        bags: 1980,
        totalPrice: 13_840.2,
        supplier: 'Agricultural cooperative of the upper valley',
        note: 'Delivered on three pallets, and two of the bags were torn',
      }),
    ],
    runSteps: openLatestEntry,
  },
  {
    name: 'discard',
    async runSteps(context) {
      const {page, t} = context;
      await openForm(context, 'purchase');
      await typeBags(context, '66');
      await page.getByRole('button', {name: t('actions.back')}).click();
      await page.getByText(t('discardChanges.title')).waitFor();
    },
  },
  {
    name: 'consumption-warning',
    records: UNLOGGED_RECORDS,
    async runSteps(context) {
      await openForm(context, 'consumption');
      await typeBags(context, '22.5');
    },
  },
  {
    name: 'consumption-edit',
    records: [buildPurchase(TODAY - 2, {bags: 66}), buildConsumption(TODAY)],
    runSteps: openLatestEntry,
  },
  {
    name: 'move',
    records: DEMO_RECORDS,
    runSteps: context => openForm(context, 'transfer'),
  },
  {
    name: 'move-one-location',
    runSteps: context => openForm(context, 'transfer'),
  },
  {
    name: 'correction',
    records: [buildAdjustment(TODAY, {bags: 40})],
    runSteps: openLatestEntry,
  },
  {
    name: 'count-shortfall',
    records: UNLOGGED_RECORDS,
    async runSteps(context) {
      const {page, t} = context;
      await openForm(context, 'adjustment');
      await typeBags(context, '16');
      await page.getByText(t('entries:count.syncing')).waitFor({
        state: 'hidden',
      });
    },
  },
  {
    name: 'count-surplus-offline',
    records: UNLOGGED_RECORDS,
    async runSteps(context) {
      const {page, t} = context;
      await goOffline(page);
      await openForm(context, 'adjustment');
      await typeBags(context, '25');
      await page.getByText(t('entries:count.syncFailed')).waitFor();
    },
  },
  {
    name: 'opening-stock',
    records: [GARAGE, CELLAR, STANDARD_BAG],
    async runSteps(context) {
      const {page, t} = context;
      await page
        .getByRole('button', {name: t('stock:empty.openingStock')})
        .click();
      await typeBags(context, '40');
      await page.getByText(t('entries:count.syncing')).waitFor({
        state: 'hidden',
      });
    },
  },
];
