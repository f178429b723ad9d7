import {
  createFakeServices,
  type FakeServices,
} from '@dev/fakes/createFakeServices';
import {FakeConnectivity} from '@dev/fakes/FakeConnectivity';
import {createFetchAdapter} from '@dev/fakes/fakeHttpAdapters';
import {FakeTokenStore} from '@dev/fakes/FakeTokenStore';
import {FakeServer} from '@dev/fakeServer/FakeServer';
import {pickDate, pressButton, selectRadio} from '@dev/testing/entryActions';
import {readPdf} from '@dev/testing/readPdf';
import {
  buildConsumption,
  buildPurchase,
  USER_ID,
} from '@dev/testing/recordBuilders';
import {launchApp, renderApp} from '@dev/testing/renderApp';
import {openSettings} from '@dev/testing/settingsSteps';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

const TIMEOUT = {timeout: 20_000};
const RECORDS = [
  buildConsumption('2026-02-01'),
  buildPurchase('2026-07-15', {bags: 66}),
  buildConsumption('2026-11-03'),
  buildConsumption('2027-01-10', {syncState: 'pending', note: 'Pending'}),
];

function getSummary() {
  return within(screen.getByTestId('export-summary'));
}

async function openExport(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await renderApp({records: RECORDS, ...options});
  await openSettings(/^Export/);
  await screen.findByTestId('export-summary');
  return services;
}

/** Presses the button, and resolves to the file that the share sheet receives. */
async function exportFile(
  {shareSheet, files}: FakeServices,
  buttonName: string,
) {
  const fileCount = shareSheet.sharedFiles.length + 1;
  await pressButton(buttonName);
  await waitFor(
    () => expect(shareSheet.sharedFiles).toHaveLength(fileCount),
    TIMEOUT,
  );
  await screen.findByRole('button', {name: /^Export [A-Z]+$/, busy: false});
  const file = shareSheet.sharedFiles.at(-1)!;
  return {...file, content: files.getContent(file.path)};
}

function listCsvDates(content: string | Uint8Array) {
  return String(content).match(/^\d{4}-\d\d-\d\d/gm);
}

describe('the range', () => {
  it('starts on this season and counts its entries', async () => {
    await openExport();

    expect(getSummary().getByText('Season 2026–27')).toBeVisible();
    expect(getSummary().getByText(/^2\sentries$/)).toBeVisible();
  });

  it('offers the last season during the off season', async () => {
    await openExport({now: '2027-06-15T12:00'});

    expect(screen.getByRole('radio', {name: 'Last season'})).toBeChecked();
    expect(getSummary().getByText('Season 2026–27')).toBeVisible();
  });

  it('starts on all dates when the season has no entry', async () => {
    await openExport({records: [buildPurchase('2026-07-15')]});

    expect(screen.getByRole('radio', {name: 'All'})).toBeChecked();
    expect(getSummary().getByText(/^1\sentry$/)).toBeVisible();
  });

  it('includes both ends of a custom range', async () => {
    const services = await openExport();
    await selectRadio('Custom');
    await pickDate(/^From/, new Date(2026, 6, 15, 23, 30));
    await pickDate(/^To/, new Date(2026, 10, 3, 0, 0));

    const {content} = await exportFile(services, 'Export CSV');

    expect(listCsvDates(content)).toEqual(['2026-07-15', '2026-11-03']);
  });

  it('refuses an end before the start', async () => {
    await openExport();
    await selectRadio('Custom');

    await pickDate(/^To/, new Date(2026, 0, 1));

    expect(
      screen.getByText('The end date is before the start date.'),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: 'Export CSV'})).toBeDisabled();
  });

  it('refuses an empty range', async () => {
    await openExport();
    await selectRadio('Custom');
    await pickDate(/^To/, new Date(2026, 9, 20));

    expect(screen.getByText('No entries on these dates.')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Export CSV'})).toBeDisabled();
  });

  it('leads from an empty range to all dates', async () => {
    await openExport();
    await selectRadio('Custom');
    await pickDate(/^To/, new Date(2026, 9, 20));

    await pressButton('Select all');

    expect(getSummary().getByText(/^4\sentries$/)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Export CSV'})).toBeEnabled();
  });

  it('says what to do without any entry', async () => {
    await openExport({records: []});

    expect(screen.getByText(/^Nothing to export yet/)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Export CSV'})).toBeDisabled();
  });
});

describe('offline', () => {
  const openOffline = () =>
    openExport({services: {connectivity: new FakeConnectivity(false)}});

  it('shares a CSV file with the pending entries', async () => {
    const file = await exportFile(await openOffline(), 'Export CSV');

    expect(file).toMatchObject({
      fileName: 'Pelletry_2026-10-01_2027-04-30.csv',
      mimeType: 'text/csv',
    });
    expect(listCsvDates(file.content)).toEqual(['2026-11-03', '2027-01-10']);
  });

  it('shares a PDF file with the pending entries', async () => {
    const services = await openOffline();
    await selectRadio(/PDF/);

    const file = await exportFile(services, 'Export PDF');

    expect(file.mimeType).toBe('application/pdf');
    expect((await readPdf(file.content as Uint8Array)).flat()).toContain(
      'Pending',
    );
  });

  it('says that the JSON file needs a connection', async () => {
    await openOffline();

    await selectRadio(/JSON/);

    expect(screen.getByText(/^This file needs a connection/)).toBeVisible();
  });
});

describe('the JSON file', () => {
  it('is what the server holds', async () => {
    const server = new FakeServer();
    const {profile, ...tokens} = server.createAccount('test-password', {
      id: USER_ID,
      email: 'server@example.com',
      onboardingDone: true,
    });
    const tokenStore = new FakeTokenStore();
    tokenStore.load = async () => tokens;
    const services = await openExport({
      records: [],
      settings: {syncPosition: null},
      services: {tokenStore, httpAdapter: createFetchAdapter(server.fetch)},
    });
    await selectRadio(/JSON/);

    const file = await exportFile(services, 'Export JSON');

    expect(file.fileName).toBe('Pelletry_2027-01-11.json');
    expect(JSON.parse(String(file.content)).profile.email).toBe(profile.email);
  });

  it('reports an unreachable server', async () => {
    await openExport();
    await selectRadio(/JSON/);

    await pressButton('Export JSON');

    expect(await screen.findByText(/^Couldn’t get your data/)).toBeVisible();
  });

  it('warns that a refused change is missing from it', async () => {
    const syncFailure = {code: 'validation_failed', attemptCount: 1};
    await openExport({
      records: [
        buildConsumption('2027-01-10', {syncState: 'failed', syncFailure}),
      ],
    });

    await selectRadio(/JSON/);

    expect(screen.getByText(/^1 change .* won’t include it/)).toBeVisible();
  });
});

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
    await waitFor(() => expect(writes).toHaveLength(1), TIMEOUT);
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
    const services = await openExport({records: RECORDS.slice(0, 3)});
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
