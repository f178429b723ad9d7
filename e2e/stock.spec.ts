import {
  buildDailyConsumptions,
  buildPurchase,
} from '@dev/testing/recordBuilders';
import {parseIsoDate} from '@domain/calendar';
import {expect} from '@playwright/test';
import {TODAY} from './support/dates';
import {test} from './support/fixtures';
import {restartApp} from './support/phone';

const AMBER = 'rgb(255, 201, 60)';
const ORANGE_TEXT = 'rgb(176, 74, 5)';
const PALLET = buildPurchase(TODAY - 1, {bags: 66, totalPrice: 462});

/** 30 kg on each of 14 days, with 600 kg left. */
function buildSteadyUse(today) {
  return [
    buildPurchase(today - 14, {bags: 68}),
    ...buildDailyConsumptions(today, 14, {bags: 2}),
  ];
}

test('Acceptance check 3: Quick "burned" button', async ({openApp}) => {
  const page = await openApp([PALLET]);

  await page
    .getByRole('button', {name: '−1 bag burned'})
    .click({clickCount: 3});

  await expect(page.getByTestId('stock-total')).toContainText('63 bags');
  await page.getByRole('tab', {name: 'History'}).click();
  const amounts = page
    .getByText('−1 bag', {exact: true})
    .filter({visible: true});
  await expect(amounts).toHaveCount(3);
  for (const amount of await amounts.all()) {
    await expect(amount).toHaveCSS('color', ORANGE_TEXT);
  }
});

for (const [date, expected] of [
  ['2024-10-01', 'Mon 21 Oct'],
  ['2024-12-20', 'Thu 9 Jan'],
  ['2025-01-13', 'Sun 2 Feb'],
  ['2025-04-30', 'Tue 20 May'],
]) {
  test(`Acceptance check 4: Run-out estimate, on ${date}`, async ({
    openApp,
  }) => {
    const page = await openApp(buildSteadyUse(parseIsoDate(date)), {
      now: `${date}T12:00`,
    });

    await expect(
      page.getByRole('button', {name: `Runs out, ${expected}`}),
    ).toBeVisible();
    await expect(page.getByTestId('stock-badge')).toContainText('20 days left');
    await expect(page.getByTestId('stock-badge')).toHaveCSS(
      'background-color',
      AMBER,
    );
  });
}

test('a burned bag survives a restart', async ({openApp}) => {
  const page = await openApp([PALLET]);
  await page.getByRole('button', {name: '−1 bag burned'}).click();
  await expect(page.getByTestId('stock-total')).toContainText('65 bags');

  await restartApp(page);

  await expect(page.getByTestId('stock-total')).toContainText('65 bags');
});

test('the season ends at midnight without a restart', async ({openApp}) => {
  const page = await openApp(buildSteadyUse(parseIsoDate('2025-04-30')), {
    now: '2025-04-30T23:50',
  });
  await expect(page.getByTestId('stock-badge')).toContainText('20 days left');

  await page.clock.fastForward('11:00');

  await expect(page.getByTestId('stock-badge')).toContainText('Off season');
});

test('signing out cancels the low-stock reminder', async ({openApp}) => {
  const page = await openApp(buildSteadyUse(TODAY));
  const countReminders = () =>
    page.evaluate(() => window.previewServices.notifications.scheduled.length);
  await page.getByRole('button', {name: 'Outlook'}).click();
  await page.getByRole('button', {name: 'Remind me'}).click();
  await page.getByRole('radio', {name: '14 days before'}).click();
  await expect.poll(countReminders).toBe(1);
  await page.getByRole('button', {name: 'Back'}).click();

  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.getByRole('button', {name: 'Sign out'}).last().click();

  await expect.poll(countReminders).toBe(0);
});
