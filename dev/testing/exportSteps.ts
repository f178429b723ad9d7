import assert from 'node:assert/strict';
import type {SharedFile} from '@services/services';
import {screen, waitFor} from '@testing-library/react-native';
import type {FakeServices} from '../fakes/createFakeServices';
import {buildConsumption, buildPurchase} from './recordBuilders';
import {renderApp} from './renderApp';
import {pressButton} from './entryActions';
import {openSettings} from './settingsSteps';

export const EXPORT_TIMEOUT = {timeout: 20_000};
export const EXPORT_RECORDS = [
  buildConsumption('2026-02-01'),
  buildPurchase('2026-07-15', {bags: 66}),
  buildConsumption('2026-11-03'),
  buildConsumption('2027-01-10', {syncState: 'pending', note: 'Pending'}),
];

export async function openExport(
  options: Parameters<typeof renderApp>[0] = {},
): Promise<FakeServices> {
  const services = await renderApp({records: EXPORT_RECORDS, ...options});
  await openSettings(/^Export/);
  await screen.findByTestId('export-summary');
  return services;
}

/** Presses the button, and resolves to the file that the share sheet receives. */
export async function exportFile(
  {shareSheet, files}: FakeServices,
  buttonName: string,
): Promise<SharedFile & {content: string | Uint8Array}> {
  const fileCount = shareSheet.sharedFiles.length + 1;
  await pressButton(buttonName);
  await waitFor(
    () => assert.equal(shareSheet.sharedFiles.length, fileCount),
    EXPORT_TIMEOUT,
  );
  await screen.findByRole('button', {name: /^Export [A-Z]+$/, busy: false});
  const file = shareSheet.sharedFiles.at(-1) as SharedFile;
  return {...file, content: files.getContent(file.path)};
}
