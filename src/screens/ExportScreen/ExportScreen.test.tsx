import {FakeConnectivity} from '@dev/fakes/FakeConnectivity';
import {createFetchAdapter} from '@dev/fakes/fakeHttpAdapters';
import {FakeTokenStore} from '@dev/fakes/FakeTokenStore';
import {FakeServer} from '@dev/fakeServer/FakeServer';
import {pickDate, pressButton, selectRadio} from '@dev/testing/entryActions';
import {exportFile, openExport} from '@dev/testing/exportSteps';
import {readPdf} from '@dev/testing/readPdf';
import {
  buildConsumption,
  buildPurchase,
  USER_ID,
} from '@dev/testing/recordBuilders';
import {screen, within} from '@testing-library/react-native';

function getSummary() {
  return within(screen.getByTestId('export-summary'));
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
