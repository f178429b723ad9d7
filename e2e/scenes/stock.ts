import {buildDemoHousehold} from '@dev/demo/household';
import {
  buildBagType,
  buildConsumption,
  buildDailyConsumptions,
  buildLocation,
  buildPurchase,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {parseIsoDate} from '@domain/calendar';
import {TODAY} from '../support/dates';
import type {Scene, SceneContext} from '../support/scene';

const DEMO = buildDemoHousehold(TODAY);
const SUMMER = {
  now: '2025-07-01T12:00',
  records: buildDemoHousehold(parseIsoDate('2025-07-01')),
};
const ENOUGH = [
  buildPurchase(TODAY - 30, {bags: 150}),
  ...buildDailyConsumptions(TODAY, 30),
];
const TOO_LITTLE_DATA = [
  buildPurchase(TODAY - 1, {bags: 66}),
  buildConsumption(TODAY),
];
const LONG_NAMED = buildLocation({name: 'Old stable behind the orchard'});
const ARCHIVED = buildLocation({name: 'Shed', archived: true});
const SMALL_BAG = buildBagType({
  name: 'Softwood premium ENplus A1',
  weightKg: 10,
});

async function openOutlook({page, t}: SceneContext): Promise<void> {
  await page.getByRole('button', {name: t('forecast:title')}).click();
  await page
    .getByRole('heading', {name: t('forecast:title'), exact: true})
    .waitFor();
}

function openSheet(
  getLabel: (t: SceneContext['t']) => string,
): Scene['runSteps'] {
  return async ({page, t}) => {
    await page.getByRole('button', {name: getLabel(t)}).click();
    await page.getByRole('dialog').waitFor();
  };
}

export const scenes: Scene[] = [
  {name: 'overview', records: DEMO},
  {name: 'empty'},
  {name: 'off-season', ...SUMMER},
  {name: 'enough', records: ENOUGH},
  {name: 'not-enough-data', records: TOO_LITTLE_DATA},
  {
    name: 'no-recent-use',
    records: [
      buildPurchase(TODAY - 90, {bags: 60}),
      ...buildDailyConsumptions(TODAY - 40, 45),
    ],
  },
  {
    name: 'negative',
    records: [
      buildPurchase(TODAY - 20, {bags: 10}),
      ...buildDailyConsumptions(TODAY, 12),
    ],
  },
  {
    name: 'colder-ahead',
    now: '2024-11-01T12:00',
    records: [
      buildPurchase('2024-09-02', {bags: 60}),
      ...buildDailyConsumptions('2024-11-01', 28, {bags: 0.5}),
    ],
  },
  {
    name: 'long-names',
    records: [
      ...[STANDARD_BAG, SMALL_BAG, LONG_NAMED, GARAGE, ARCHIVED],
      ...Array.from({length: 6}, () =>
        buildPurchase(TODAY - 30, {bags: 2000, locationId: LONG_NAMED.id}),
      ),
      buildPurchase(TODAY - 29, {
        bags: 12,
        locationId: LONG_NAMED.id,
        bagTypeId: SMALL_BAG.id,
        weightKgPerBag: 10,
      }),
      buildPurchase(TODAY - 28, {bags: 3, locationId: ARCHIVED.id}),
      ...buildDailyConsumptions(TODAY, 20, {
        bags: 99.5,
        locationId: LONG_NAMED.id,
      }),
    ],
  },
  {
    name: 'burned',
    records: DEMO,
    async runSteps({page, t}) {
      await page
        .getByRole('button', {name: t('stock:quickBurn.button')})
        .click();
      await page.getByRole('button', {name: t('actions.undo')}).waitFor();
    },
  },
  {
    name: 'add-menu',
    records: DEMO,
    runSteps: openSheet(t => t('stock:addEntry.title')),
  },
  {
    name: 'source-picker',
    records: DEMO,
    runSteps: openSheet(t => t('stock:quickBurn.sourceTitle')),
  },
  {
    name: 'explanation',
    records: DEMO,
    runSteps: openSheet(t => t('stock:hero.runsOut')),
  },
  {name: 'outlook', records: DEMO, runSteps: openOutlook},
  {name: 'outlook-off-season', ...SUMMER, runSteps: openOutlook},
  {name: 'outlook-enough', records: ENOUGH, runSteps: openOutlook},
  {name: 'outlook-too-early', records: TOO_LITTLE_DATA, runSteps: openOutlook},
  {
    name: 'outlook-reminder-blocked',
    records: DEMO,
    settings: {reminderLeadDays: 14},
    runSteps: openOutlook,
  },
];
