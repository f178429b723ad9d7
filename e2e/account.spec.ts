import {expect, type Page} from '@playwright/test';
import {buildPurchase} from '@dev/testing/recordBuilders';
import {
  getField,
  pressButton,
  requestPasswordReset,
  signIn,
  submitRegistration,
} from './support/accountSteps';
import {createCredentials} from './support/apiFixtures';
import {TODAY} from './support/dates';
import {test} from './support/fixtures';
import {goOffline, restartApp} from './support/phone';

const PURCHASE = buildPurchase(TODAY - 1, {bags: 66});
const EMPTY_STOCK = 'No stock yet — add your first purchase';

async function skipOnboarding(page: Page) {
  for (const stepNumber of [1, 2, 3]) {
    await page.getByText(`Step ${stepNumber} of 3`).waitFor();
    await pressButton(page, 'Skip');
  }
}

async function openSetting(page: Page, name: string) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await pressButton(page, name);
}

async function deleteAccount(page: Page, password: string) {
  await openSetting(page, 'Delete account');
  await getField(page, 'Type DELETE').fill('DELETE');
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Delete my account');
}

test('Acceptance check 1: New account is empty', async ({
  openPhone,
  readCode,
}) => {
  const credentials = createCredentials();
  const page = await openPhone();
  await submitRegistration(page, credentials);
  await getField(page, '6-digit code').fill(await readCode(credentials.email));

  await skipOnboarding(page);

  await expect(page.getByText(EMPTY_STOCK)).toBeVisible();
  await expect(page.getByText(/^0\s*bags$/).first()).toBeVisible();
  await expect(page.getByText(/days? left/)).toHaveCount(0);
});

test('onboarding is not repeated on a second phone', async ({
  openPhone,
  readCode,
}) => {
  const credentials = createCredentials();
  const firstPhone = await openPhone();
  await submitRegistration(firstPhone, credentials);
  await getField(firstPhone, '6-digit code').fill(
    await readCode(credentials.email),
  );
  await skipOnboarding(firstPhone);
  await firstPhone.getByText('Backed up').waitFor();

  const secondPhone = await openPhone();
  await signIn(secondPhone, credentials);

  await expect(secondPhone.getByText(EMPTY_STOCK)).toBeVisible();
});

test('the mailed code still works after a restart', async ({
  openPhone,
  readCode,
}) => {
  const credentials = createCredentials();
  const page = await openPhone();
  await submitRegistration(page, credentials);

  await restartApp(page);
  await getField(page, '6-digit code').fill(await readCode(credentials.email));

  await expect(page.getByText('Step 1 of 3')).toBeVisible();
});

test('resetting the password signs in and restores the stock', async ({
  createAccount,
  openPhone,
  readCode,
}) => {
  const {email} = await createAccount([PURCHASE]);
  const page = await openPhone();
  await requestPasswordReset(page, email);

  await getField(page, '6-digit code').fill(await readCode(email));
  await getField(page, 'New password').fill('another-password');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByText('990 kg').first()).toBeVisible();
});

test('signing out and in again restores the stock', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount([PURCHASE]);
  const page = await openPhone(account);
  await openSetting(page, 'Sign out');
  await pressButton(page, 'Sign out');

  await signIn(page, account);

  await expect(page.getByText('990 kg').first()).toBeVisible();
});

test('Acceptance check 11: Account deletion', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount([PURCHASE]);
  const page = await openPhone(account);

  await deleteAccount(page, account.password);

  await expect(
    page.getByText('Your account and all its data have been deleted.'),
  ).toBeVisible();
  expect(
    await page.evaluate(() =>
      window.previewServices.keyValueStorage.getAllKeys(),
    ),
  ).toEqual([]);
  await signIn(page, account);
  await expect(page.getByText('Email or password incorrect')).toBeVisible();
});

test('account deletion is refused offline', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount([PURCHASE]);
  const page = await openPhone(account);
  await goOffline(page);

  await deleteAccount(page, account.password);

  await expect(page.getByRole('alert')).toContainText(
    'Your account can’t be deleted while the server is unreachable',
  );
});
