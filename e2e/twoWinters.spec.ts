import {text} from 'node:stream/consumers';
import {expect, type Page} from '@playwright/test';
import {
  getField,
  pressButton,
  pressButtons,
  signIn,
  submitRegistration,
} from './support/accountSteps';
import {createCredentials} from './support/apiFixtures';
import {
  addPurchase,
  expectStock,
  getHistoryEntries,
  openNewEntry,
  openTab,
  swipeToDelete,
  typeText,
} from './support/entrySteps';
import {openExport, selectOption} from './support/exportSteps';
import {test} from './support/fixtures';
import {
  degradeConnection,
  goOffline,
  goOnline,
  restartOnDate,
  restoreConnection,
} from './support/phone';

/** Each lost request adds a backoff. */
const BACKUP_TIMEOUT_MS = 90_000;
const JOURNEY_TIMEOUT_MS = 600_000;

function waitForBackup(page: Page, label = 'Backed up') {
  return page
    .getByText(label)
    .first()
    .waitFor({state: 'attached', timeout: BACKUP_TIMEOUT_MS});
}

async function burnBag(page: Page, isoDate: string) {
  await restartOnDate(page, isoDate);
  await pressButton(page, '−1 bag burned');
  await page.getByRole('button', {name: 'Undo'}).waitFor();
}

async function countBags(
  page: Page,
  isoDate: string,
  recordedBags: number,
  countedBags: number,
) {
  await restartOnDate(page, isoDate);
  await expectStock(page, recordedBags);
  await openNewEntry(page, 'Count stock');
  await typeText(page, 'Bags in', String(countedBags));
  await pressButton(page, 'Save count');
  await expectStock(page, countedBags);
  await waitForBackup(page);
}

async function expectOutlook(page: Page, headline: string) {
  await pressButton(page, 'Outlook');
  await expect(page.getByText(headline)).toBeVisible();
  await pressButton(page, 'Back');
}

test('a household keeps two winters on two phones with a poor connection', async ({
  openPhone,
  readCode,
}) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const credentials = createCredentials();
  const first = await openPhone(undefined, {now: '2022-10-01T18:00'});
  const second = await openPhone(undefined, {now: '2022-10-01T18:00'});

  await test.step('sign up with 40 bags at home', async () => {
    await submitRegistration(first, credentials);
    await getField(first, '6-digit code').fill(
      await readCode(credentials.email),
    );
    await typeText(first, 'Name', 'Premium ');
    await typeText(first, 'Weight of one bag', '15,0');
    await pressButtons(first, 'Continue', 'Garage', 'Continue');
    await typeText(first, 'Annual budget', '1 200');
    await degradeConnection(first);
    await pressButtons(first, 'Get started', 'I already have bags at home');
    await typeText(first, 'Bags in Garage now', '40');
    await pressButton(first, 'Save count');
    await expectStock(first, 40);
    await waitForBackup(first);
    await signIn(second, credentials);
    await expectStock(second, 40);
    await degradeConnection(second);
  });

  await test.step('burn on both phones, one of them offline for days', async () => {
    await goOffline(second);
    await burnBag(second, '2022-10-02');
    await burnBag(first, '2022-10-03');
    await burnBag(second, '2022-10-04');
    await burnBag(first, '2022-10-05');
    await waitForBackup(first);
    await goOnline(second);
    await expectStock(second, 36);
    await waitForBackup(second);
  });

  await test.step('forget to log, then count', async () => {
    await countBags(first, '2022-10-19', 36, 29);
    await countBags(second, '2022-11-01', 29, 20);
    // 17 bags in the last 28 days.
    await expect(second.getByTestId('stock-total')).toContainText(
      /32\sdays left.*9\.1\skg/,
    );
    await expectOutlook(second, 'To reach 30 April, buy about');
  });

  await test.step('fix a mistyped price on the other phone', async () => {
    await addPurchase(second, '180', '11 700');
    await waitForBackup(second);
    await restartOnDate(first, '2022-11-02');
    await openTab(first, 'History');
    await pressButton(first, /^Bought 180 bags for €11,700\.00/);
    await typeText(first, 'Total price', '1.170,00');
    await pressButton(first, 'Save changes');
    await expect(getHistoryEntries(first).first()).toContainText(
      '€6.50 per bag',
    );
    await waitForBackup(first);
  });

  await test.step('finish the first winter', async () => {
    await countBags(first, '2023-02-15', 200, 70);
    await expectOutlook(first, 'Likely left on 30 April');
    await countBags(second, '2023-04-30', 70, 10);
    await openTab(second, 'Statistics');
    await expect(second.getByTestId('totals-card')).toContainText('210 bags');
    await expect(second.getByTestId('budget-card')).toContainText(
      '€1,170 of €1,200',
    );
  });

  await test.step('buy a summer pallet of another bag type for the cellar', async () => {
    await restartOnDate(first, '2023-07-10');
    await expectStock(first, 10);
    // The 210 bags of the first winter, minus the 10 in stock.
    await expect(
      first.getByText('Buy about 200 bags for next winter'),
    ).toBeVisible();
    await expectOutlook(first, 'For next winter, buy about');
    await openNewEntry(first, 'Add purchase');
    await typeText(first, 'Number of bags', '300');
    await selectOption(first, 'Price per bag');
    await typeText(first, 'Price per bag', '3,90');
    await pressButton(first, /^Location/);
    await pressButtons(
      first,
      'Add location',
      'Cellar',
      'Save',
      /^Bag type/,
      'Add bag type',
    );
    await typeText(first, 'Name', 'Oak');
    await selectOption(first, '10 kg');
    await pressButton(first, 'Save');
    await pressButton(first, 'Save purchase');
    await expect(first.getByTestId('stock-total')).toContainText('3,150 kg');
  });

  await test.step('archive the garage and move its last bags', async () => {
    await restartOnDate(first, '2023-10-01');
    await openTab(first, 'Settings');
    await pressButtons(first, /^Locations/, /^Garage/, /^Archive,/, 'Archive');
    await first.getByText('“Garage” archived').waitFor();
    await pressButtons(first, 'Back', 'Back');
    await openTab(first, 'Stock');
    await pressButtons(first, /^Garage \(archived\)/, /^Move bags/);
    await typeText(first, 'Bags to move', '10');
    await pressButton(first, 'Save move');
    await expect(
      first.getByRole('button', {name: /^Cellar, 310 bags/}),
    ).toBeVisible();
    await waitForBackup(first);
  });

  await test.step('delete a bag that both phones logged', async () => {
    await restartOnDate(second, '2023-10-02');
    await expectStock(second, 310);
    await burnBag(first, '2023-10-02');
    await waitForBackup(first);
    await burnBag(second, '2023-10-02');
    await waitForBackup(second);
    await expectStock(second, 308);
    await openTab(second, 'History');
    await swipeToDelete(getHistoryEntries(second).first());
    await second.getByText('Entry deleted').waitFor();
    await waitForBackup(second);
  });

  await test.step('finish the second winter', async () => {
    await restartOnDate(first, '2023-11-01');
    await expectStock(first, 309);
    await openNewEntry(first, 'Count stock');
    await typeText(first, 'Bags in', '0');
    await pressButton(first, 'Save and count Cellar (Oak)');
    await typeText(first, 'Bags in', '285');
    await pressButton(first, 'Save count');
    await expectStock(first, 285);
    await waitForBackup(first);
    await expectOutlook(first, 'To reach 30 April, buy about');
    await countBags(second, '2024-02-15', 285, 90);
    await expectOutlook(second, 'To reach 30 April, buy about');
    await countBags(first, '2024-04-30', 90, 5);
    await openTab(first, 'Statistics');
    // 10 bags of 15 kg and 295 of 10 kg.
    await expect(first.getByTestId('totals-card')).toContainText('3,100');
  });

  await test.step('export both winters', async () => {
    await openExport(first);
    await selectOption(first, 'CSV');
    await selectOption(first, '^All$');
    const download = first.waitForEvent('download');
    await pressButton(first, 'Export CSV');
    const csv = await text(await (await download).createReadStream());
    expect(csv.match(/,Purchase,.*,1170\.00,/g)).toHaveLength(2);
  });

  await test.step('change the language, sign out and delete the account', async () => {
    await pressButtons(first, 'Back', 'Language, English');
    await selectOption(first, 'Deutsch');
    await waitForBackup(first, 'Gesichert');
    await restartOnDate(second, '2024-07-10');
    await expect(second.getByTestId('stock-total')).toContainText('5 Säcke');
    await restoreConnection(first);
    await restoreConnection(second);
    await openTab(first, 'Einstellungen');
    await pressButton(first, 'Abmelden');
    await pressButton(first, 'Abmelden');
    await expect(first.getByRole('tab')).toHaveCount(0);
    await openTab(second, 'Einstellungen');
    await pressButton(second, 'Konto löschen');
    await typeText(second, 'Geben Sie DELETE ein', 'DELETE');
    await getField(second, 'Passwort').fill(credentials.password);
    await pressButton(second, 'Mein Konto löschen');
    await expect(
      second.getByText('Your account and all its data have been deleted.'),
    ).toBeVisible();
  });
});
