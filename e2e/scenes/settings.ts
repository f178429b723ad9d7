import {buildDemoHousehold} from '@dev/demo/household';
import {
  buildBagType,
  buildLocation,
  buildProfile,
  buildPurchase,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {TODAY} from '../support/dates';
import {goOffline} from '../support/phone';
import type {Scene, SceneContext} from '../support/scene';

const DEMO_RECORDS = buildDemoHousehold(TODAY);
const LONG_NAME = 'Bayerwald Premium ENplus A1 XL';
const CATALOG_RECORDS = [
  STANDARD_BAG,
  buildBagType({name: LONG_NAME, weightKg: 18.144}),
  buildBagType({name: 'Budget', weightKg: 10, archived: true}),
  GARAGE,
  CELLAR,
  buildLocation({name: 'Shed', archived: true}),
  buildPurchase(TODAY - 3, {bags: 1320}),
];

/** Opens Settings, then presses the buttons whose names start with `names`, in order. */
async function openPath(
  {page, t}: SceneContext,
  ...names: string[]
): Promise<void> {
  await page.getByRole('tab', {name: t('tabs.settings')}).click();
  for (const name of names) {
    await page.getByRole('button', {name: new RegExp(`^${name}`)}).click();
  }
}

function createScene(
  name: string,
  records: Scene['records'],
  listNames: (t: SceneContext['t']) => string[],
  runLastSteps?: Scene['runSteps'],
): Scene {
  return {
    name,
    records,
    async runSteps(context) {
      await openPath(context, ...listNames(context.t));
      await runLastSteps?.(context);
    },
  };
}

export const scenes: Scene[] = [
  createScene('tab', DEMO_RECORDS, () => []),
  createScene(
    'offline',
    [],
    () => [],
    ({page}) => goOffline(page),
  ),
  createScene('language', [], t => [t('settings:rows.language')]),
  createScene('bag-types', CATALOG_RECORDS, t => [t('settings:bagType.title')]),
  createScene('bag-type-edit', CATALOG_RECORDS, t => [
    t('settings:bagType.title'),
    'Standard',
  ]),
  createScene('bag-type-unused', CATALOG_RECORDS, t => [
    t('settings:bagType.title'),
    LONG_NAME,
  ]),
  createScene(
    'bag-type-duplicate',
    CATALOG_RECORDS,
    t => [t('settings:bagType.title'), t('settings:bagType.add')],
    async ({page, t}) => {
      await page.getByLabel(t('settings:catalog.name')).fill('budget');
      await page.getByRole('button', {name: t('actions.save')}).click();
    },
  ),
  createScene(
    'weight-change',
    CATALOG_RECORDS,
    t => [t('settings:bagType.title'), 'Standard'],
    async ({page, t}) => {
      await page.getByRole('radio', {name: '10 kg'}).click();
      await page.getByRole('button', {name: t('actions.save')}).click();
    },
  ),
  createScene('locations', CATALOG_RECORDS, t => [
    t('settings:location.title'),
  ]),
  createScene('locations-none-active', [{...GARAGE, archived: true}], t => [
    t('settings:location.title'),
  ]),
  createScene('location-new', [], t => [
    t('settings:location.title'),
    t('settings:location.add'),
  ]),
  createScene('location-last', [], t => [
    t('settings:location.title'),
    'Garage',
  ]),
  createScene('location-archive', CATALOG_RECORDS, t => [
    t('settings:location.title'),
    'Garage',
    t('settings:catalog.archive'),
  ]),
  createScene('season', [], t => [t('settings:season.title')]),
  createScene(
    'season-one-month',
    [buildProfile({seasonStartMonth: 1, seasonEndMonth: 1})],
    t => [t('settings:season.title')],
  ),
  createScene(
    'season-whole-year',
    [buildProfile({seasonStartMonth: 7, seasonEndMonth: 6})],
    t => [t('settings:season.title')],
  ),
  createScene('budget', DEMO_RECORDS, t => [t('settings:budget.title')]),
  createScene('budget-empty', [], t => [t('settings:budget.title')]),
  createScene('currency', [], t => [t('settings:currency.title')]),
  createScene(
    'currency-no-match',
    [],
    t => [t('settings:currency.title')],
    ({page, t}) => page.getByLabel(t('settings:currency.search')).fill('zzz'),
  ),
  createScene('privacy', [], t => [t('settings:privacy.title')]),
];
