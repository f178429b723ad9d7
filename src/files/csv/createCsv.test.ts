import {
  buildAdjustment,
  buildBagType,
  buildConsumption,
  buildLocation,
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import Papa from 'papaparse';
import {createCsv, type CsvContent, type CsvFormat} from './createCsv';

const ENGLISH: CsvFormat = {
  language: 'en',
  decimalSeparator: '.',
  currency: 'EUR',
};

function exportCsv(
  content: Partial<CsvContent>,
  format: Partial<CsvFormat> = {},
) {
  return createCsv(
    {
      entries: [],
      bagTypes: [STANDARD_BAG],
      locations: [GARAGE, CELLAR],
      ...content,
    },
    {...ENGLISH, ...format},
  );
}

function exportRecords(content: Partial<CsvContent>) {
  return Papa.parse<Record<string, string>>(exportCsv(content), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

it('writes a header and one row for each kind of entry', () => {
  const entries = [
    buildPurchase('2026-09-14', {bags: 66, totalPrice: 462, supplier: 'Mill'}),
    buildTransfer('2026-10-01', {bags: 10}),
    buildConsumption('2026-10-02', {bags: 1.5, note: 'Cold'}),
    buildAdjustment('2026-10-03', {bags: -2}),
  ];

  expect(exportCsv({entries}).split('\r\n')).toEqual([
    '\uFEFFDate,Time,Type,Location,To location,Bag type,Bags,Bag weight (kg),Total weight (kg),Total price (EUR),Supplier,Note,Bag type weight (kg)',
    '2026-09-14,,Purchase,Garage,,Standard,66,15,990,462.00,Mill,,15',
    '2026-10-01,08:00:00,Move,Garage,Cellar,Standard,10,15,150,,,,15',
    '2026-10-02,08:00:00,Consumption,Garage,,Standard,1.5,15,22.5,,,Cold,15',
    '2026-10-03,08:00:00,Correction,Garage,,Standard,-2,15,-30,,,,15',
    '',
  ]);
});

it('writes French with a byte-order mark, semicolons and decimal commas', () => {
  const depot = buildLocation({name: 'Dépôt'});
  const entries = [
    buildPurchase('2026-09-14', {locationId: depot.id, totalPrice: 6.5}),
  ];

  const text = exportCsv(
    {entries, locations: [depot]},
    {language: 'fr', decimalSeparator: ','},
  );

  expect(text).toMatch(/^\uFEFFDate;Heure;/);
  expect(text).toContain('2026-09-14;;Achat;Dépôt;;Standard;1;15;15;6,50;');
});

it('writes Swiss German with semicolons and decimal points', () => {
  const entries = [buildPurchase('2026-09-14', {totalPrice: 6.5})];

  expect(exportCsv({entries}, {language: 'de'})).toContain(';6.50;');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', "'=1"])(
  'keeps the note %s as text',
  note => {
    const entries = [buildConsumption('2026-10-02', {note})];

    expect(exportRecords({entries})).toMatchObject([{Note: `'${note}`}]);
  },
);

it('keeps a location name that looks like a formula as text', () => {
  const locations = [{...GARAGE, name: '=A1'}];
  const entries = [buildConsumption('2026-10-02')];

  expect(exportRecords({entries, locations})).toMatchObject([
    {Location: "'=A1"},
  ]);
});

it('keeps a note with a quote, a comma and a line break in one record', () => {
  const note = 'The "dry" ones,\nback row';
  const entries = [buildConsumption('2026-10-02', {note})];

  expect(exportRecords({entries})).toMatchObject([{Note: note}]);
});

it('numbers a bag type that has the name and weight of an earlier one', () => {
  const bagTypes = [STANDARD_BAG, buildBagType({weightKg: 10}), buildBagType()];
  const entries = bagTypes.map(({id}) =>
    buildPurchase('2026-09-14', {bagTypeId: id}),
  );

  expect(
    exportRecords({entries, bagTypes}).map(row => row['Bag type']),
  ).toEqual(['Standard', 'Standard', 'Standard (2)']);
});
