import {expect, type Page} from '@playwright/test';
import {test} from './support/fixtures';
import {pickCsvFile} from './support/importFile';
import {restartApp} from './support/phone';

/** As French Excel saves it: Windows-1252, where 0x80 is the euro sign. */
const FRENCH_SHEET = Buffer.from(
  [
    'Granulés 2024;;;;',
    'Date;Mouvement;Lieu;Sacs;Montant',
    '20/09/2024;Livraison;Dépôt;144;1\xa0008,00 \x80',
    '30/11/2024;Brûlés;dépôt;20,5;',
    '30/11/2024;Brûlés;dépôt;20,5;',
  ].join('\r\n'),
  'latin1',
);

async function previewFile(page: Page, content: string | Buffer) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Import'}).click();
  await pickCsvFile(page, 'Choose a file', content);
}

async function importFrenchSheet(page: Page) {
  await previewFile(page, FRENCH_SHEET);
  await page.getByRole('button', {name: 'Import 3 entries'}).click();
  await expect(page.getByText('3 entries imported')).toBeVisible();
}

test('an imported sheet reaches a second phone', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount([]);
  await importFrenchSheet(await openPhone(account));
  await expect
    .poll(() => account.api.call('GET', '/export'))
    .toMatchObject({
      purchases: [{totalPrice: 1008}],
      consumptions: [{}, {}],
    });

  const secondPhone = await openPhone(account);

  await expect(secondPhone.getByText('1,545 kg').first()).toBeVisible();
  await expect(secondPhone.getByText('Dépôt').first()).toBeVisible();
});

test('the same file adds nothing after a restart', async ({openApp}) => {
  const page = await openApp([]);
  await importFrenchSheet(page);
  await restartApp(page);

  await previewFile(page, FRENCH_SHEET);

  await expect(page.getByText('Nothing new in this file')).toBeVisible();
});

test('Undo removes a synced import from the server', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount([]);
  const page = await openPhone(account);
  const fetchExport = () => account.api.call('GET', '/export');
  await importFrenchSheet(page);
  await expect.poll(fetchExport).toMatchObject({consumptions: [{}, {}]});

  await page.getByRole('button', {name: 'Undo import'}).click();

  await expect.poll(fetchExport).toMatchObject({
    purchases: [],
    consumptions: [],
    locations: [{name: 'Garage'}],
  });
});

test('a file of 20,000 rows reaches the preview', async ({openApp}) => {
  const page = await openApp([]);

  await previewFile(page, `Date,Burned\n${'2024-11-20,1\n'.repeat(20_000)}`);

  await expect(
    page.getByRole('button', {name: 'Import 20,000 entries'}),
  ).toBeVisible();
});
