import type {Page} from '@playwright/test';

/** Presses `buttonName` and answers the file chooser that it opens. */
export async function pickCsvFile(
  page: Page,
  buttonName: string,
  content: string | Buffer,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: buttonName}).click();
  await (
    await chooser
  ).setFiles({
    name: 'pellets.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
