import {expect} from '@playwright/test';
import {getField, pressButton, signIn} from './support/accountSteps';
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
