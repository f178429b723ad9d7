import {buildDemoHousehold} from '@dev/demo/household';
import {
  buildConsumption,
  buildDailyConsumptions,
  buildProfile,
  buildPurchase,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import type {Profile, StoredRecord} from '@domain/records';
import {TODAY} from '../support/dates';
import {goOffline} from '../support/phone';
import type {Scene, SceneContext} from '../support/scene';

const DEMO_RECORDS = [
  ...buildDemoHousehold(TODAY),
  STANDARD_BAG,
  buildPurchase(TODAY - 30, {bags: 20, totalPrice: 138}),
];
const SUPPLIERS = [
  'Valley Timber',
  'Garden centre',
  'Agricultural cooperative of the upper valley and its villages',
  'Sawmill',
  'Hardware store',
  'Online order',
];

function buildDemoWithProfile(overrides: Partial<Profile>): StoredRecord[] {
  return [buildProfile(overrides), ...DEMO_RECORDS.slice(1)];
}

/** A boiler's ten years, with five-digit figures. */
function buildTenYears(): StoredRecord[] {
  const firstDay = TODAY - 3480;
  const purchases = Array.from({length: 39}, (_, index) =>
    buildPurchase(firstDay + index * 91, {
      bags: 200,
      totalPrice: 900 + index * 14 + (index % 4) * 90,
      supplier: SUPPLIERS[index % SUPPLIERS.length],
    }),
  );
  const consumptions = Array.from({length: 497}, (_, index) =>
    buildConsumption(firstDay + index * 7, {
      bags: Math.round(
        16 - 12 * Math.cos(index / 8.3) + 3 * Math.sin(index / 5.1),
      ),
    }),
  );
  return [...purchases, ...consumptions];
}

type Step = (context: SceneContext) => Promise<void>;

function createScene(
  name: string,
  setup: Pick<Scene, 'records' | 'now'>,
  ...steps: Step[]
): Scene {
  return {
    ...setup,
    name,
    async runSteps(context) {
      const {page, t} = context;
      await page.getByRole('tab', {name: t('tabs.statistics')}).click();
      // The lower cards mount after the first ones.
      await page
        .getByTestId('price-trend-card')
        .or(page.getByText(t('statistics:empty.title'), {exact: true}))
        .waitFor();
      for (const step of steps) {
        await step(context);
      }
    },
  };
}

const openSelector: Step = async ({page, t}) => {
  const name = t('statistics:periodSelector.label', {period: ''});
  await page.getByRole('button', {name}).click();
  await page.getByRole('radiogroup').waitFor();
};

/** Index 0 is all time; the periods follow, newest first. */
function selectPeriod(optionIndex: number): Step {
  return async context => {
    await openSelector(context);
    await context.page.getByRole('radio').nth(optionIndex).click();
    await context.page.getByRole('radiogroup').waitFor({state: 'hidden'});
  };
}

/** A `buttonIndex` of -1 is the card's last button. */
function pressButton(cardTestId: string, buttonIndex: number): Step {
  return ({page}) =>
    page.getByTestId(cardTestId).getByRole('button').nth(buttonIndex).click();
}

const demo = {records: DEMO_RECORDS};
const tenYears = buildTenYears();

export const scenes: Scene[] = [
  createScene('season', demo),
  createScene('summer-purchases-only', {records: buildDemoHousehold(TODAY)}),
  createScene('selector', demo, openSelector),
  createScene('off-season', demo, selectPeriod(2)),
  createScene('past-season', demo, selectPeriod(3)),
  createScene('year-over-year', demo, pressButton('year-over-year-card', 3)),
  createScene('explain-burned-cost', demo, pressButton('totals-card', -1)),
  createScene('explain-comparison', demo, pressButton('consumption-card', -1)),
  createScene('explain-projection', demo, pressButton('budget-card', 0)),
  createScene(
    'explain-cheapest-month',
    demo,
    pressButton('price-trend-card', -1),
  ),
  createScene('offline', demo, ({page}) => goOffline(page)),
  createScene('summer', {
    records: buildDemoHousehold(TODAY - 170),
    now: '2024-07-27T12:00',
  }),
  createScene('over-budget-in-pounds', {
    records: buildDemoWithProfile({
      annualBudget: 500,
      weightUnit: 'lb',
      currency: 'USD',
    }),
  }),
  createScene('budget-at-risk', {
    records: buildDemoWithProfile({annualBudget: 730}),
  }),
  createScene('twelve-months', {
    records: [
      buildProfile({
        seasonStartMonth: 7,
        seasonEndMonth: 6,
        annualBudget: 12_000,
      }),
      ...tenYears,
    ],
  }),
  createScene('ten-years', {records: tenYears}, selectPeriod(0)),
  createScene('empty', {}),
  createScene('purchases-only', {
    records: [buildPurchase(TODAY - 3, {bags: 66})],
  }),
  createScene('consumption-only', {records: buildDailyConsumptions(TODAY, 5)}),
];
