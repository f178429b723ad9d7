import {expect, type Locator, type Page} from '@playwright/test';
import {pressButton} from './accountSteps';
import {dragLeft} from './gestures';

const SWIPE_DISTANCE = 200;

export function typeText(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  return page.getByRole('textbox', {name}).fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name}).click();
}

/** `name` is an item of the floating button's menu. */
export async function openNewEntry(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Add an entry');
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

export async function addPurchase(
  page: Page,
  bags: string,
  totalPrice: string,
): Promise<void> {
  await openNewEntry(page, 'Add purchase');
  await typeText(page, 'Number of bags', bags);
  await typeText(page, 'Total price', totalPrice);
  await pressButton(page, 'Save purchase');
  await page.getByText('Purchase saved').waitFor();
}

export async function addConsumption(
  page: Page,
  bags: string,
  locationName: string,
): Promise<void> {
  await openNewEntry(page, 'Add consumption');
  await typeText(page, 'Bags burned', bags);
  await page.getByRole('radio', {name: locationName}).click();
  await pressButton(page, 'Save consumption');
  await page.getByText('Consumption saved').waitFor();
}

export function getHistoryEntries(page: Page): Locator {
  return page.getByTestId('history-entry');
}

export async function swipeToDelete(entry: Locator): Promise<void> {
  await dragLeft(entry, SWIPE_DISTANCE);
  await entry.page().mouse.up();
}

export function expectStock(page: Page, bags: number): Promise<void> {
  return expect(
    page.getByTestId('stock-total').getByText(`${bags} bags`, {exact: true}),
  ).toBeVisible();
}
