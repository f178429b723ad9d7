import type {FakeServices} from '@dev/fakes/createFakeServices';
import {pressButton, selectRadio} from '@dev/testing/entryActions';
import {loadHousehold} from '@dev/testing/loadHousehold';
import {buildPurchase, CELLAR, GARAGE} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {openSettings} from '@dev/testing/settingsSteps';
import type {StoredRecord} from '@domain/records';
import {yieldToInterface} from '@files/yieldToInterface';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {ImportScreen} from './ImportScreen';

const SHEET = [
  'Date,Bought,Burned,Total,Location,Brand',
  '2026-09-20,66,,462,Shed,Oak',
  '2026-11-20,,2.5,,Shed,Oak',
].join('\n');

async function openImport(records: StoredRecord[] = []) {
  const services = await renderApp({records});
  await openSettings(/^Import/);
  return services;
}

async function pickFile(content: string, records?: StoredRecord[]) {
  const services = await openImport(records);
  services.documentPicker.selectFile('pellets.csv', content);
  await pressButton('Choose a file');
  return services;
}

/** Saving and undoing start on a timer, and their navigation guard updates the navigator. */
async function runWriteTask(buttonName: string | RegExp, pressCount = 1) {
  const button = await screen.findByRole('button', {name: buttonName});
  await act(async () => {
    for (let count = 0; count < pressCount; count++) {
      fireEvent.press(button);
    }
    await yieldToInterface();
  });
}

async function confirmImport(services: FakeServices) {
  await runWriteTask(/^Import \d/);
  await screen.findByText(/imported$/);
  return loadHousehold(services);
}

describe('preview', () => {
  it('shows the resulting stock', async () => {
    await pickFile(SHEET, [buildPurchase('2026-08-01', {bags: 10})]);

    expect(await screen.findByText('73.5 bags')).toBeOnTheScreen();
  });

  it('shows what the purchases cost', async () => {
    await pickFile(SHEET);

    expect(await screen.findByText('€462.00')).toBeOnTheScreen();
  });

  it('names the new location and bag type', async () => {
    await pickFile(SHEET);

    expect(await screen.findByText('Shed')).toBeOnTheScreen();
    expect(screen.getByText('Oak (15 kg)')).toBeOnTheScreen();
  });

  it('stores nothing before the user confirms', async () => {
    const services = await pickFile(SHEET);
    await screen.findByText('Import 2 entries');

    expect(await loadHousehold(services)).toMatchObject({
      entries: [],
      locations: [{name: 'Garage'}],
    });
  });

  it('names each bad line and offers the valid ones', async () => {
    await pickFile('date,burned\n2026-11-20,1\n2026-11-31,1');

    expect(await screen.findByText('Line 3')).toBeOnTheScreen();
    expect(
      screen.getByText('The date 2026-11-31 does not exist.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Import 1 entry')).toBeOnTheScreen();
  });

  it('warns of a column of bags that it leaves out', async () => {
    await pickFile('date,used upstairs,used downstairs\n2026-11-20,1,2');

    expect(
      await screen.findByText(/^The column “used downstairs” is not imported/),
    ).toBeOnTheScreen();
  });

  it('shows further bad lines on request', async () => {
    await pickFile(`date,burned\n${'2026-11-20,lots\n'.repeat(8)}`);
    await pressButton('Show more');

    expect(screen.getByText('Line 9')).toBeOnTheScreen();
  });

  it('says so when the household has every entry', async () => {
    await pickFile('date,bought\n2026-09-20,66', [
      buildPurchase('2026-09-20', {bags: 66}),
    ]);

    expect(
      await screen.findByText('Nothing new in this file'),
    ).toBeOnTheScreen();
  });

  it('imports into the location that the user chooses', async () => {
    const services = await pickFile('date,bought\n2026-09-20,66', [
      GARAGE,
      CELLAR,
    ]);
    await pressButton('Location, Garage');
    await selectRadio('Cellar');
    await screen.findByRole('button', {name: 'Location, Cellar'});

    expect((await confirmImport(services)).entries).toMatchObject([
      {locationId: CELLAR.id},
    ]);
  });
});

describe('confirming', () => {
  it('stores the entries with their new location and bag type', async () => {
    expect(await confirmImport(await pickFile(SHEET))).toMatchObject({
      entries: [{bags: 66, syncState: 'pending'}, {bags: 2.5}],
      locations: [{name: 'Garage'}, {name: 'Shed'}],
      bagTypes: [{name: 'Standard'}, {name: 'Oak'}],
    });
  });

  it('imports once after a double tap', async () => {
    const services = await pickFile(SHEET);
    await runWriteTask('Import 2 entries', 2);
    await screen.findByText('2 entries imported');

    expect((await loadHousehold(services)).entries).toHaveLength(2);
  });

  it('removes the entries, the location and the bag type on Undo', async () => {
    const services = await pickFile(SHEET);
    await confirmImport(services);
    await runWriteTask('Undo import');
    await screen.findByText('Import 2 entries');

    expect(await loadHousehold(services)).toMatchObject({
      entries: [],
      locations: [{name: 'Garage'}],
      bagTypes: [{name: 'Standard'}],
    });
  });

  it('shows a failed write', async () => {
    const services = await pickFile(SHEET);
    services.keyValueStorage.writeError = new Error('Disk full');
    await runWriteTask('Import 2 entries');
    await screen.findByText('2 entries imported');

    const result = within(screen.UNSAFE_getByType(ImportScreen));
    expect(
      await result.findByText(
        /^Your latest changes couldn’t be saved on this phone/,
      ),
    ).toBeOnTheScreen();
  });
});

describe('questions', () => {
  it('asks which day an ambiguous date is', async () => {
    const services = await pickFile('date,bought\n03/11/2026,66');
    await selectRadio(/^Month first.*March/);
    await pressButton('Continue');

    expect((await confirmImport(services)).entries).toMatchObject([
      {date: '2026-03-11'},
    ]);
  });

  it('asks what the rows are when no column says so', async () => {
    const services = await pickFile('date,bags\n2026-11-20,2');
    await selectRadio(/^Bags burned/);
    await pressButton('Continue');

    expect((await confirmImport(services)).entries).toMatchObject([
      {kind: 'consumption'},
    ]);
  });

  it('does not continue without a column of bags', async () => {
    await pickFile('date,stove\n2026-11-20,2');

    expect(
      await screen.findByRole('button', {name: 'Continue'}),
    ).toBeDisabled();
  });

  it('asks for a column that it cannot match', async () => {
    const services = await pickFile('date,stove\n2026-11-20,2');
    await pressButton(/^stove/);
    await selectRadio('Bags burned');
    await pressButton('Continue');

    expect((await confirmImport(services)).entries).toMatchObject([{bags: 2}]);
  });

  it('lets the user correct a matched column', async () => {
    const services = await pickFile('date,bought,total\n2026-09-20,2,7');
    await pressButton(/^Columns/);
    await pressButton(/^total/);
    await selectRadio('Price per bag');
    await pressButton('Continue');

    expect((await confirmImport(services)).entries).toMatchObject([
      {totalPrice: 14},
    ]);
  });

  it('goes back from the columns to the preview', async () => {
    await pickFile(SHEET);
    await pressButton(/^Columns/);
    await pressButton('Back');

    expect(await screen.findByText('Import 2 entries')).toBeOnTheScreen();
  });
});

describe('picking', () => {
  it('shows progress while it reads', async () => {
    const services = await openImport();
    services.documentPicker.document = {
      name: 'slow.csv',
      byteCount: 1,
      readBytes: () => new Promise(() => {}),
    };
    await pressButton('Choose a file');

    expect(
      await screen.findByRole('progressbar', {name: 'Reading the file'}),
    ).toBeOnTheScreen();
  });

  it.each([
    ['an empty file', '', /^This file is empty/],
    ['a workbook', 'PK\x03\x04', /^This is a workbook/],
    [
      'a file over the size limit',
      'x'.repeat(11_000_000),
      /The limit is 10 MB/,
    ],
    [
      'a file over the row limit',
      `date,burned\n${'2026-11-20,1\n'.repeat(50_001)}`,
      /The limit is 50,000 rows/,
    ],
  ])('explains why it refuses %s', async (_name, content, message) => {
    await pickFile(content);

    expect(
      await screen.findByText(message, {}, {timeout: 20_000}),
    ).toBeOnTheScreen();
  });

  it('explains a failure of the picker', async () => {
    const services = await openImport();
    services.documentPicker.error = new Error('Provider unavailable');
    await pressButton('Choose a file');

    expect(
      await screen.findByText('The file could not be opened'),
    ).toBeOnTheScreen();
  });

  it('keeps the preview when the user cancels another pick', async () => {
    const services = await pickFile(SHEET);
    await screen.findByText('Import 2 entries');
    services.documentPicker.document = null;
    await pressButton('File, pellets.csv');

    expect(await screen.findByText('Import 2 entries')).toBeOnTheScreen();
  });
});
