import {expect} from '@playwright/test';
import {
  buildConsumption,
  buildDailyConsumptions,
  buildPurchase,
} from '@dev/testing/recordBuilders';
import {pressButton} from './support/accountSteps';
import {TODAY} from './support/dates';
import {getHistoryEntries, openTab, swipeToDelete} from './support/entrySteps';
import {test} from './support/fixtures';
import {dragLeft} from './support/gestures';
import {restartApp} from './support/phone';

const RECORDS = [buildPurchase(TODAY - 1, {bags: 66}), buildConsumption(TODAY)];

async function openHistory(openApp, records = RECORDS) {
  const page = await openApp(records);
  await openTab(page, 'History');
  return page;
}

test('Acceptance check 9: Delete with undo', async ({openApp}) => {
  const page = await openHistory(openApp);
  const consumption = page.getByRole('button', {name: /^Burned/});

  await swipeToDelete(consumption);
  await expect(consumption).toBeHidden();
  await pressButton(page, 'Undo');

  await expect(consumption).toBeVisible();
  await openTab(page, 'Stock');
  await expect(page.getByTestId('stock-total')).toContainText('975 kg');
});

test('a delete is final after five seconds', async ({openApp}) => {
  const page = await openHistory(openApp);
  await swipeToDelete(getHistoryEntries(page).first());
  await expect(page.getByRole('button', {name: 'Undo'})).toBeVisible();

  await page.clock.fastForward(5000);
  await expect(page.getByRole('button', {name: 'Undo'})).toBeHidden();
  await restartApp(page);

  await expect(page.getByTestId('stock-total')).toContainText('990 kg');
});

test('a short swipe neither deletes nor opens the entry', async ({openApp}) => {
  const page = await openHistory(openApp);
  const entry = page.getByRole('button', {name: /^Burned/});
  await entry.hover();
  const restingBox = await entry.boundingBox();

  await dragLeft(entry, 50);
  await page.mouse.up();

  await expect.poll(() => entry.boundingBox()).toEqual(restingBox);
  await expect(page.getByText(/Entry deleted|Edit consumption/)).toHaveCount(0);
});

test('a recycled row is not left swiped', async ({openApp}) => {
  const page = await openHistory(openApp, buildDailyConsumptions(TODAY, 80));

  await swipeToDelete(page.getByRole('button', {name: /Today/}));
  await swipeToDelete(page.getByRole('button', {name: /Yesterday/}));
  await page.mouse.wheel(0, 3000);

  const leftEdges = await getHistoryEntries(page).evaluateAll(rows =>
    rows.map(row => row.getBoundingClientRect().left),
  );
  expect(new Set(leftEdges).size).toBe(1);
});
