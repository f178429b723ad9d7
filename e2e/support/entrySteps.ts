import type {Locator, Page} from '@playwright/test';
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

/** Hovering waits until the toast is at rest. It slides in across the tab bar, where it can take a click. */
function waitForToast(page: Page, message: string): Promise<void> {
  return page.getByText(message).hover();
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
  await waitForToast(page, 'Purchase saved');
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
  await waitForToast(page, 'Consumption saved');
}

export function getHistoryEntries(page: Page): Locator {
  return page.getByTestId('history-entry');
}

export async function swipeToDelete(entry: Locator): Promise<void> {
  await dragLeft(entry, SWIPE_DISTANCE);
  await entry.page().mouse.up();
}
