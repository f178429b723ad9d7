import type {Page} from '@playwright/test';
import {i18n} from '@i18n/i18n';
import type {SceneContext} from './scene';

type Translate = SceneContext['t'];

export async function openExport(
  page: Page,
  t: Translate = i18n.getFixedT('en'),
): Promise<void> {
  await page.getByRole('tab', {name: t('tabs.settings')}).click();
  await page.getByRole('button', {name: t('settings:rows.export')}).click();
  await page.getByTestId('export-summary').waitFor();
}

/** `name` can be a part of the option's label, such as "PDF". */
export function selectOption(page: Page, name: string): Promise<void> {
  return page
    .getByRole('radio', {name: new RegExp(name)})
    .last()
    .click();
}
