import type {Locator, Page} from '@playwright/test';
import type {Credentials} from '@dev/api/accounts';
import {i18n} from '@i18n/i18n';
import type {SceneContext} from './scene';

type Translate = SceneContext['t'];

const ENGLISH: Translate = i18n.getFixedT('en');

/** Screens lower in the stack stay mounted, so only visible fields match. */
export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, {exact: true}).filter({visible: true});
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name, exact: true}).last().click();
}

export async function pressButtons(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await pressButton(page, name);
  }
}

export async function signIn(
  page: Page,
  {email, password}: Credentials,
  t = ENGLISH,
): Promise<void> {
  await getField(page, t('account:fields.email')).fill(email);
  await getField(page, t('account:fields.password')).fill(password);
  await pressButton(page, t('account:welcome.signIn'));
}

/** Leads from Welcome to the screen that asks for the mailed code. */
export async function submitRegistration(
  page: Page,
  {email, password}: Credentials,
  t = ENGLISH,
): Promise<void> {
  await getField(page, t('account:fields.email')).fill(email);
  await pressButton(page, t('account:createAccount.title'));
  await getField(page, t('account:fields.confirmPassword')).fill(password);
  await getField(page, t('account:fields.password')).fill(password);
  await pressButton(page, t('account:createAccount.title'));
  await getField(page, t('account:fields.code')).waitFor();
}

/** Leads from Welcome to the screen that asks for the mailed code and a new password. */
export async function requestPasswordReset(
  page: Page,
  email: string,
  t = ENGLISH,
): Promise<void> {
  await getField(page, t('account:fields.email')).fill(email);
  await pressButton(page, t('account:forgotPassword.title'));
  await pressButton(page, t('account:forgotPassword.submit'));
  await getField(page, t('account:fields.code')).waitFor();
}
