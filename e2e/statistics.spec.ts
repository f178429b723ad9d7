import {
  buildConsumption,
  buildProfile,
  buildPurchase,
} from '@dev/testing/recordBuilders';
import {expect} from '@playwright/test';
import {test} from './support/fixtures';

async function openStatistics(page) {
  await page.getByRole('tab', {name: 'Statistics'}).click();
}

test('Acceptance check 6: Season crossing the new year', async ({openApp}) => {
  const page = await openApp(
    [
      buildProfile({seasonStartMonth: 9, seasonEndMonth: 5}),
      buildConsumption('2024-12-10', {bags: 2}),
      buildConsumption('2025-02-10', {bags: 3}),
    ],
    {now: '2025-03-01T12:00'},
  );

  await openStatistics(page);

  await expect(
    page.getByRole('button', {name: 'Period: 2024–25'}),
  ).toBeVisible();
  await expect(page.getByTestId('totals-card')).toContainText('5 bags');
  const bars = page.getByTestId('consumption-card').getByRole('button');
  await expect(bars).toHaveCount(9);
  await expect(bars.nth(0)).toHaveAccessibleName(/^September/);
  await expect(bars.nth(3)).toHaveAccessibleName('December: 30 kg · 2 bags');
  await expect(bars.nth(5)).toHaveAccessibleName('February: 45 kg · 3 bags');
});

test('Acceptance check 7: Year-over-year comparison', async ({openApp}) => {
  const page = await openApp([
    buildConsumption('2023-10-10', {bags: 2}),
    buildConsumption('2023-12-10', {bags: 6}),
    buildConsumption('2024-10-10', {bags: 3}),
    buildConsumption('2024-12-10', {bags: 5}),
  ]);

  await openStatistics(page);

  const card = page.getByTestId('year-over-year-card');
  await expect(
    card.getByRole('button', {name: /^December/}),
  ).toHaveAccessibleName('December: 2024–25 · 75 kg, 2023–24 · 90 kg');
  await expect(card.locator('path')).toHaveCount(2);
  const [previousXs, currentXs] = await card
    .locator('path')
    .evaluateAll(paths =>
      paths.map(path => path.getAttribute('d')!.match(/(?<=[ML])\S+/g)!),
    );
  expect(previousXs).toHaveLength(7);
  expect(currentXs).toEqual(previousXs.slice(0, 3));
});

test('Acceptance check 12: Budget gauge', async ({openApp}) => {
  const page = await openApp([
    buildProfile({annualBudget: 1000}),
    buildPurchase('2024-11-04', {bags: 110, totalPrice: 750}),
  ]);

  await openStatistics(page);

  await expect(
    page.getByRole('img', {name: '75% of the budget spent'}),
  ).toHaveText('75%');
});

test('a tap on a bar shows its exact figure', async ({openApp}) => {
  const page = await openApp([
    buildConsumption('2024-11-10', {bags: 2.5}),
    buildConsumption('2024-12-10', {bags: 6}),
  ]);
  await openStatistics(page);
  const card = page.getByTestId('consumption-card');

  await card.getByRole('button', {name: /^November/}).click();

  await expect(card.getByText('37.5 kg · 2.5 bags')).toBeVisible();
});
