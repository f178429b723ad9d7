import {buildDemoHousehold} from '@dev/demo/household';
import {TODAY} from '../support/dates';
import {pressButton} from '../support/accountSteps';
import {openExport, selectOption} from '../support/exportSteps';
import {goOffline} from '../support/phone';
import type {Scene, SceneContext} from '../support/scene';

const records = buildDemoHousehold(TODAY);

function createScene(
  name: string,
  runSteps?: Scene['runSteps'],
  overrides?: Partial<Scene>,
): Scene {
  return {
    name,
    records,
    ...overrides,
    async runSteps(context) {
      await openExport(context.page, context.t);
      await runSteps?.(context);
    },
  };
}

async function pickLastDay(
  {page, t}: SceneContext,
  date: string,
): Promise<void> {
  await selectOption(page, t('export:range.custom'));
  const name = new RegExp(`^${t('export:range.lastDay')},`);
  await page.getByRole('button', {name}).click();
  await page.getByTestId('date-picker').fill(date);
  await page.getByTestId('date-picker').press('Enter');
  await page.getByRole('button', {name}).blur();
}

export const scenes: Scene[] = [
  createScene('season'),
  createScene('off-season', undefined, {now: '2025-06-16T12:00'}),
  createScene('no-entries', undefined, {records: []}),
  createScene('custom-range', context => pickLastDay(context, '2024-12-31')),
  createScene('empty-range', context => pickLastDay(context, '2024-10-01')),
  createScene('reversed-range', context => pickLastDay(context, '2024-09-01')),
  createScene('progress', async ({page, t}) => {
    await page.evaluate(() => {
      window.previewServices.files.writeTemporaryFile = () =>
        new Promise(() => undefined);
    });
    await selectOption(page, 'PDF');
    await pressButton(page, t('export:format.pdf.action'));
    await page.getByText(/^100\s?%$/).waitFor();
  }),
  createScene('json', ({page}) => selectOption(page, 'JSON')),
  createScene('json-offline', async ({page}) => {
    await goOffline(page);
    await selectOption(page, 'JSON');
  }),
  createScene('json-downloading', async ({page, t}) => {
    await page.route('**/api/export', () => undefined);
    await selectOption(page, 'JSON');
    await pressButton(page, t('export:format.json.action'));
  }),
  createScene('failure', async ({page, t}) => {
    await page.route('**/api/export', route => route.fulfill({status: 503}));
    await selectOption(page, 'JSON');
    await pressButton(page, t('export:format.json.action'));
    await page.getByText(t('export:failures.download')).waitFor();
  }),
];
