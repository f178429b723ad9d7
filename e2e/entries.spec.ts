import {expect} from '@playwright/test';
import {
  buildConsumption,
  buildDailyConsumptions,
  buildPurchase,
  CELLAR,
  GARAGE,
} from '@dev/testing/recordBuilders';
import {pressButton} from './support/accountSteps';
import {TODAY} from './support/dates';
import {
  addConsumption,
  addPurchase,
  expectStock,
  getHistoryEntries,
  openNewEntry,
  openTab,
  swipeToDelete,
  typeText,
} from './support/entrySteps';
import {test} from './support/fixtures';
import {goOffline, goOnline} from './support/phone';

const PURCHASE_BLUE = 'rgb(31, 95, 214)';

async function expectLocationStock(page, name: string, bags: number) {
  await expect(
    page.getByRole('button', {name: new RegExp(`^${name}, ${bags} bags`)}),
  ).toBeVisible();
}

async function expectStatistic(page, name: string) {
  await openTab(page, 'Statistics');
  await expect(page.getByRole('button', {name})).toBeVisible();
}

async function waitForServerEntries(account, entity: string, count: number) {
  await expect
    .poll(async () => (await account.api.call('GET', '/export'))[entity].length)
    .toBe(count);
}

async function resync(page) {
  await goOffline(page);
  await goOnline(page);
}

test('Acceptance check 2: Purchase updates stock and colour', async ({
  openApp,
}) => {
  const page = await openApp();

  await addPurchase(page, '66', '462.00');

  await expectStock(page, 66);
  await expect(page.getByTestId('stock-total')).toContainText('990 kg');
  await openTab(page, 'History');
  await expect(getHistoryEntries(page).getByText('+66 bags')).toHaveCSS(
    'color',
    PURCHASE_BLUE,
  );
  await expectStatistic(page, 'Average bag, €7.00');
});

test('Acceptance check 5: Multiple locations', async ({openApp}) => {
  const page = await openApp([
    GARAGE,
    CELLAR,
    buildPurchase(TODAY - 2, {bags: 30}),
    buildPurchase(TODAY - 1, {bags: 10, locationId: CELLAR.id}),
  ]);

  await addConsumption(page, '2', 'Cellar');

  await expectLocationStock(page, 'Garage', 30);
  await expectLocationStock(page, 'Cellar', 8);
  await expectStock(page, 38);
});

test('opening stock leaves the average price alone, on both phones', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const page = await openPhone(account);

  await pressButton(page, 'I already have bags at home');
  await typeText(page, 'Bags in Garage now', '40');
  await pressButton(page, 'Save count');
  await addPurchase(page, '66', '462.00');
  await waitForServerEntries(account, 'purchases', 1);

  for (const phone of [page, await openPhone(account)]) {
    await expectStock(phone, 106);
    await expectStatistic(phone, 'Average bag, €7.00');
  }
});

test('moved bags keep their cost, on both phones', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount([GARAGE, CELLAR]);
  const page = await openPhone(account);

  await addPurchase(page, '66', '462.00');
  await openNewEntry(page, 'Move bags');
  await typeText(page, 'Bags to move', '10');
  await pressButton(page, 'Save move');
  await addConsumption(page, '3', 'Cellar');
  await waitForServerEntries(account, 'consumptions', 1);

  for (const phone of [page, await openPhone(account)]) {
    await expectLocationStock(phone, 'Garage', 56);
    await expectLocationStock(phone, 'Cellar', 7);
    await expectStock(phone, 63);
    await expectStatistic(phone, 'Cost of bags burned, €21.00');
  }
});

test.describe('a count after 14 days without logging', () => {
  const records = [
    buildPurchase(TODAY - 40, {bags: 50}),
    ...buildDailyConsumptions(TODAY - 14, 20),
  ];

  async function countBags(page) {
    await openNewEntry(page, 'Count stock');
    await expect(page.getByText('Your records say 30')).toBeVisible();
    await typeText(page, 'Bags in Garage now', '16');
    await expect(page.getByText('Spread over the last 14 days')).toBeVisible();
    await pressButton(page, 'Save count');
  }

  test('logs one bag a day, on both phones', async ({
    createAccount,
    openPhone,
  }) => {
    const account = await createAccount(records);
    const page = await openPhone(account);

    await countBags(page);
    await waitForServerEntries(account, 'consumptions', 34);

    const {consumptions} = await account.api.call('GET', '/export');
    expect(new Set(consumptions.map(({at}) => at.slice(0, 10))).size).toBe(34);
    for (const phone of [page, await openPhone(account)]) {
      await expectStock(phone, 16);
      await expect(phone.getByTestId('stock-total')).toContainText(
        /Daily use\s*15\skg/,
      );
    }
  });

  test('is reverted by one Undo', async ({createAccount, openPhone}) => {
    const account = await createAccount(records);
    const page = await openPhone(account);

    await countBags(page);
    await expectStock(page, 16);
    await pressButton(page, 'Undo');

    await expectStock(page, 30);
    await waitForServerEntries(account, 'consumptions', 20);
  });
});

test("a count starts from the other phone's entries", async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount([buildPurchase(TODAY - 1, {bags: 30})]);
  const page = await openPhone(account);
  await addConsumption(await openPhone(account), '2', 'Garage');
  await waitForServerEntries(account, 'consumptions', 1);
  await expectStock(page, 30);

  await openNewEntry(page, 'Count stock');

  await expect(page.getByText('Your records say 28')).toBeVisible();
});

test('a count drops its sync warning on reconnecting', async ({openApp}) => {
  const page = await openApp([buildPurchase(TODAY - 1)]);
  await goOffline(page);
  await openNewEntry(page, 'Count stock');
  await page.getByText('Could not sync').waitFor();

  await goOnline(page);

  await expect(page.getByText('Could not sync')).toHaveCount(0);
});

test('saving restores an entry that another phone deleted meanwhile', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount([buildConsumption(TODAY - 1)]);
  const page = await openPhone(account);
  await openTab(page, 'History');
  await getHistoryEntries(page).click();
  await typeText(page, 'Bags burned', '2');

  const otherPhone = await openPhone(account);
  await openTab(otherPhone, 'History');
  await swipeToDelete(getHistoryEntries(otherPhone));
  await waitForServerEntries(account, 'consumptions', 0);
  await resync(page);
  await expect(page.getByText('deleted on another phone')).toBeVisible();
  await pressButton(page, 'Save changes');

  await expect(getHistoryEntries(page)).toContainText('−2 bags');
  await waitForServerEntries(account, 'consumptions', 1);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a purchase keeps its date through an edit in ${timezoneId}`, async ({
    openApp,
  }) => {
    const page = await openApp([buildPurchase('2024-10-01')], {timezoneId});
    const name = /(1 Oct|Oct 1,) 2024/;
    await openTab(page, 'History');

    await pressButton(page, name);
    await typeText(page, 'Note', 'Paid cash');
    await pressButton(page, 'Save changes');

    await expect(page.getByRole('button', {name})).toContainText('Paid cash');
  });
}

for (const [timezoneId, localTime] of [
  ['Europe/Paris', '2024-10-01T00:30'],
  ['America/New_York', '2024-04-30T23:30'],
]) {
  test(`a consumption at ${localTime} in ${timezoneId} is in season`, async ({
    openApp,
  }) => {
    const page = await openApp([], {timezoneId});
    await openNewEntry(page, 'Add consumption');
    await pressButton(page, /^When/);
    await page.getByTestId('date-picker').fill(localTime);
    await pressButton(page, 'Done');
    await pressButton(page, 'Save consumption');

    await openTab(page, 'History');
    await expect(getHistoryEntries(page)).toHaveAccessibleName(/2024/);
    await pressButton(page, 'All seasons');

    await expect(page.getByRole('radio', {name: '2024–25'})).toBeVisible();
    await expect(page.getByRole('radio', {name: 'Off season'})).toHaveCount(0);
  });
}
