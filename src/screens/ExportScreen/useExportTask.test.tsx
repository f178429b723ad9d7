import {
  createFakeServices,
  type FakeServices,
} from '@dev/fakes/createFakeServices';
import {pressButton, selectRadio} from '@dev/testing/entryActions';
import {
  EXPORT_RECORDS,
  EXPORT_TIMEOUT,
  exportFile,
  openExport,
} from '@dev/testing/exportSteps';
import {launchApp} from '@dev/testing/renderApp';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

describe('a running export', () => {
  /** Returns a function that lets the export continue, and waits until it has ended. */
  async function startBlockedExport(services: FakeServices) {
    const {writeTemporaryFile} = services.files;
    const writes: (() => Promise<void>)[] = [];
    services.files.writeTemporaryFile = (...parameters) =>
      new Promise(resolve =>
        writes.push(async () =>
          resolve(await writeTemporaryFile(...parameters)),
        ),
      );
    await selectRadio(/PDF/);
    await pressButton('Export PDF');
    await waitFor(() => expect(writes).toHaveLength(1), EXPORT_TIMEOUT);
    return () => act(writes[0]!);
  }

  it('shows its progress', async () => {
    await startBlockedExport(await openExport());

    expect(
      screen.getByRole('progressbar', {name: 'Export progress'}),
    ).toHaveAccessibilityValue({now: 100});
  });

  it('disables its button', async () => {
    await startBlockedExport(await openExport());

    expect(screen.getByRole('button', {name: /^Preparing/})).toBeDisabled();
  });

  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['another range', () => selectRadio('All')],
    ['Back', () => pressButton('Back')],
  ])('shares nothing after %s', async (_name, interruptExport) => {
    const services = await openExport();
    const finishExport = await startBlockedExport(services);

    await interruptExport();
    await finishExport();

    expect(services.shareSheet.sharedFiles).toEqual([]);
    expect(screen.queryByText(/^Preparing|^Couldn’t/)).toBeNull();
  });
});

describe('failures', () => {
  it('reports a failed write, and retries', async () => {
    const services = await openExport();
    services.files.writeError = new Error('Disk full');
    await pressButton('Export CSV');
    await screen.findByText(/^Couldn’t create the file/);
    services.files.writeError = null;

    await exportFile(services, 'Try again');

    expect(screen.queryByText(/^Couldn’t/)).toBeNull();
  });

  it('reports a share sheet that fails', async () => {
    const {shareSheet} = await openExport();
    shareSheet.error = new Error('No activity');

    await pressButton('Export CSV');

    expect(await screen.findByText('Couldn’t share the file.')).toBeVisible();
  });

  it('shows no error when the share sheet is cancelled', async () => {
    const services = await openExport();
    services.shareSheet.result = 'cancelled';

    await exportFile(services, 'Export CSV');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', {name: 'Export CSV'})).toBeEnabled();
  });
});

describe('temporary files', () => {
  it('keeps only the latest export', async () => {
    const services = await openExport();
    await exportFile(services, 'Export CSV');
    await selectRadio('All');

    const {path} = await exportFile(services, 'Export CSV');

    expect([...services.files.contentsByPath.keys()]).toEqual([path]);
  });

  it('removes the export at sign-out', async () => {
    const services = await openExport({records: EXPORT_RECORDS.slice(0, 3)});
    await exportFile(services, 'Export CSV');
    await pressButton('Back');

    await pressButton('Sign out');
    fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1)!);

    await screen.findByRole('button', {name: 'Sign in'});
    expect(services.files.contentsByPath.size).toBe(0);
  });

  it('removes an earlier export at launch', async () => {
    const services = createFakeServices();
    await services.files.writeTemporaryFile('Pelletry.csv', 'Date');

    await launchApp(services);

    expect(services.files.contentsByPath.size).toBe(0);
  });
});
