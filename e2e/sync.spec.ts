import {expect} from '@playwright/test';
import {buildPurchase} from '@dev/testing/recordBuilders';
import {getField, pressButton, signIn} from './support/accountSteps';
import {TODAY} from './support/dates';
import {test} from './support/fixtures';
import {goOffline, goOnline} from './support/phone';

test('Acceptance check 8: Offline sync', async ({createAccount, openPhone}) => {
  const account = await createAccount();
  const page = await openPhone(account);
  const banner = page.getByText('Offline — will sync').filter({visible: true});
  const pendingEntry = page.getByRole('button', {name: /Waiting to sync/});
  await goOffline(page);
  await pressButton(page, 'Add purchase');
  await getField(page, 'Number of bags').fill('66');
  await page.getByRole('textbox', {name: 'Total price'}).fill('462');
  await pressButton(page, 'Save purchase');
  await page.getByRole('tab', {name: 'History'}).click();
  await expect(banner.last()).toBeVisible();
  await expect(pendingEntry).toBeVisible();

  await goOnline(page);

  await expect(banner).toHaveCount(0);
  await expect(pendingEntry).toHaveCount(0);
  const secondPhone = await openPhone();
  await signIn(secondPhone, account);
  await expect(secondPhone.getByText('990 kg').first()).toBeVisible();
});

test('the offline banner does not move the burn button', async ({openApp}) => {
  const page = await openApp([buildPurchase(TODAY - 1, {bags: 66})]);
  const button = page.getByRole('button', {name: /1 bag burned/});
  await page.getByText('Backed up').waitFor();
  const expectedBox = await button.boundingBox();

  await goOffline(page);

  await expect(page.getByText('Offline — will sync')).toBeInViewport();
  expect(await button.boundingBox()).toEqual(expectedBox);
});
