import {expect} from '@playwright/test';
import {
  buildConsumption,
  buildProfile,
  buildPurchase,
  CELLAR,
  GARAGE,
} from '@dev/testing/recordBuilders';
import {pressButtons} from './support/accountSteps';
import {TODAY} from './support/dates';
import {openTab} from './support/entrySteps';
import {test} from './support/fixtures';
import {goOffline, goOnline, restartApp} from './support/phone';

const PALLET = buildPurchase(TODAY - 1, {bags: 66, totalPrice: 462});

async function selectOption(page, name) {
  await page.getByRole('radio', {name}).click();
}

function fetchExport(account) {
  return account.api.call('GET', '/export');
}

test('two phones that onboard at once end with one bag type and one location', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount([buildProfile({onboardingDone: false})]);
  const offlinePhone = await openPhone(account);
  await goOffline(offlinePhone);
  const onlinePhone = await openPhone(account);

  await pressButtons(onlinePhone, 'Skip', 'Skip', 'Skip');
  await expect
    .poll(() => fetchExport(account))
    .toMatchObject({profile: {onboardingDone: true}});
  await pressButtons(offlinePhone, 'Skip', 'Cellar', 'Continue', 'Get started');
  await openTab(offlinePhone, 'Settings');
  await goOnline(offlinePhone);

  await expect(offlinePhone.getByText('Offline — will sync')).toHaveCount(0);
  await expect(offlinePhone.getByText('Backed up')).toBeAttached();
  expect(await fetchExport(account)).toMatchObject({
    bagTypes: [{name: 'Standard', weightKg: 15}],
    locations: [{archived: false}],
  });
});

test('an old entry keeps its weight after the weight of its bag type changes', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount([PALLET]);
  const page = await openPhone(account);
  await openTab(page, 'Settings');
  await pressButtons(page, /^Bag types/, /^Standard/);
  await selectOption(page, '10 kg');
  await pressButtons(page, 'Save', 'Change weight anyway');
  await expect(
    page.getByRole('button', {name: /^Standard, 10 kg/}),
  ).toBeVisible();
  await pressButtons(page, 'Back');

  await openTab(page, 'History');
  await pressButtons(page, /^Bought 66 bags/);
  await page.getByRole('textbox', {name: 'Note'}).fill('Dry pallet');
  await pressButtons(page, 'Save changes');

  await expect
    .poll(() => fetchExport(account))
    .toMatchObject({
      bagTypes: [{weightKg: 10}],
      purchases: [{note: 'Dry pallet', weightKgPerBag: 15}],
    });
});

test('a language applies at once and survives a restart', async ({openApp}) => {
  const page = await openApp([PALLET]);
  await openTab(page, 'Settings');

  await pressButtons(page, 'Language, English');
  await selectOption(page, 'Deutsch');
  await expect(
    page.getByRole('heading', {name: 'Einstellungen'}),
  ).toBeVisible();
  await restartApp(page);

  await expect(page.getByTestId('stock-total')).toContainText('66 Säcke');
});

test('pounds apply to Stock', async ({openApp}) => {
  const page = await openApp([PALLET]);
  await openTab(page, 'Settings');

  await pressButtons(page, 'Weight unit, Kilograms');
  await selectOption(page, 'Pounds');
  await openTab(page, 'Stock');

  await expect(page.getByTestId('stock-total')).toContainText('2,182.6 lb');
});

test('a currency changes the symbol and not the amount', async ({openApp}) => {
  const page = await openApp([PALLET]);
  await openTab(page, 'Settings');

  await pressButtons(page, 'Currency, EUR');
  await selectOption(page, 'British pound, GBP');
  await openTab(page, 'History');

  await expect(page.getByRole('button', {name: /for £462\.00/})).toBeVisible();
});

test('a new season start regroups Statistics at once', async ({openApp}) => {
  const page = await openApp([
    buildConsumption('2024-09-20', {bags: 2}),
    buildConsumption('2024-12-10', {bags: 3}),
  ]);
  await openTab(page, 'Statistics');
  await expect(page.getByTestId('totals-card')).toContainText('3 bags');

  await openTab(page, 'Settings');
  await pressButtons(page, 'Season, Oct – Apr', 'Starts in, October');
  await selectOption(page, 'September');
  await pressButtons(page, 'Save');
  await openTab(page, 'Statistics');

  await expect(page.getByTestId('totals-card')).toContainText('5 bags');
});

test('an archived location stays on Stock while it holds bags', async ({
  openApp,
}) => {
  const page = await openApp([GARAGE, CELLAR, PALLET]);
  await openTab(page, 'Settings');

  await pressButtons(page, /^Locations/, /^Garage/, /^Archive,/, 'Archive');
  await expect(page.getByText('“Garage” archived')).toBeVisible();
  await pressButtons(page, 'Back', 'Back');
  await openTab(page, 'Stock');

  await expect(page.getByTestId('stock-total')).toContainText('66 bags');
  await expect(
    page.getByRole('button', {name: /Garage.*archived/i}),
  ).toBeVisible();
});
