import {buffer} from 'node:stream/consumers';
import {expect, type Page} from '@playwright/test';
import {readPdf} from '@dev/testing/readPdf';
import {
  buildConsumption,
  buildDailyConsumptions,
  buildProfile,
  buildPurchase,
} from '@dev/testing/recordBuilders';
import {i18n} from '@i18n/i18n';
import {pressButton} from './support/accountSteps';
import {TODAY} from './support/dates';
import {openExport, selectOption} from './support/exportSteps';
import {test} from './support/fixtures';
import {goOffline, goOnline} from './support/phone';

/** The preview's share sheet downloads the file. */
async function exportFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return buffer(await download.createReadStream());
}

/** Pauses the page's timers, and with them the export, after its first pages. */
async function startPausedPdf(page: Page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await pressButton(page, 'Export PDF');
  await expect(async () => {
    await page.clock.runFor(1);
    expect(
      await page
        .getByRole('progressbar', {name: 'Export progress'})
        .getAttribute('aria-valuenow'),
    ).toMatch(/^[1-9]\d?$/);
  }).toPass();
}

function burnOneBag(page: Page) {
  return page.getByRole('button', {name: /1 bag burned/}).click();
}

test('Acceptance check 10: Export', async ({openApp}) => {
  const page = await openApp([
    buildPurchase('2023-11-20', {bags: 66, totalPrice: 462}),
    buildConsumption('2024-02-01'),
    ...buildDailyConsumptions(TODAY, 3),
  ]);
  await openExport(page);
  await selectOption(page, 'CSV');
  await selectOption(page, '^All$');
  await expect(page.getByTestId('export-summary')).toContainText('5 entries');

  const file = await exportFile(page, 'Export CSV');

  expect(file.toString().trim().split('\r\n')).toEqual([
    expect.stringMatching(/^Date,/),
    expect.stringMatching(/^2023-11-20,,Purchase,Garage,.*,462\.00,/),
    expect.stringMatching(/^2024-02-01,.*,Consumption,/),
    expect.stringMatching(/^2025-01-11,.*,Consumption,/),
    expect.stringMatching(/^2025-01-12,.*,Consumption,/),
    expect.stringMatching(/^2025-01-13,.*,Consumption,/),
  ]);
});

test('a PDF made offline has the bag that was just burned', async ({
  openApp,
}) => {
  const page = await openApp([buildPurchase(TODAY - 1, {bags: 66})]);
  await goOffline(page);
  await burnOneBag(page);
  await openExport(page);
  await selectOption(page, 'PDF');

  const pages = await readPdf(await exportFile(page, 'Export PDF'));

  expect(pages.flat()).toContainEqual(
    expect.stringMatching(/Consumption \| Garage \| Standard \| −1 \| 15\skg$/),
  );
});

test('a French PDF has its amounts and a note with an emoji', async ({
  openApp,
}) => {
  const page = await openApp([
    buildProfile({locale: 'fr'}),
    buildPurchase(TODAY, {bags: 132, totalPrice: 1234.5, note: 'Livré 🔥'}),
  ]);
  await openExport(page, i18n.getFixedT('fr'));
  await selectOption(page, 'PDF');

  const pages = await readPdf(await exportFile(page, 'Exporter le PDF'));

  expect(pages.flat().slice(-3, -1)).toEqual([
    expect.stringMatching(/^13 janv\. 2025 \| Achat .* 1\s234,50\s€$/),
    'Livré □',
  ]);
});

test('a long PDF can be cancelled, and another file exported', async ({
  openApp,
}) => {
  const page = await openApp(buildDailyConsumptions(TODAY, 400));
  const fileNames: string[] = [];
  page.on('download', file => fileNames.push(file.suggestedFilename()));
  await openExport(page);
  await selectOption(page, '^All$');
  await selectOption(page, 'PDF');
  await startPausedPdf(page);

  await pressButton(page, 'Cancel');
  await page.clock.resume();
  await selectOption(page, 'CSV');
  await exportFile(page, 'Export CSV');

  expect(fileNames).toEqual(['Pelletry_2023-12-11_2025-01-13.csv']);
});

test('the JSON file fails offline, and on retry has the offline entry', async ({
  openApp,
}) => {
  const page = await openApp([buildPurchase(TODAY - 1, {bags: 66})]);
  await goOffline(page);
  await burnOneBag(page);
  await openExport(page);
  await selectOption(page, 'JSON');
  await pressButton(page, 'Export JSON');
  await expect(page.getByText(/^Couldn’t get your data/)).toBeVisible();
  await goOnline(page);

  const file = await exportFile(page, 'Try again');

  expect(JSON.parse(file.toString())).toMatchObject({
    purchases: [{bags: 66}],
    consumptions: [{bags: 1}],
  });
});
