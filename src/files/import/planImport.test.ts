import {buildHousehold, importCsv, planCsv} from '@dev/testing/importCsv';
import {
  buildBagType,
  buildConsumption,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';

async function listEntries(...args: Parameters<typeof planCsv>) {
  const plan = await planCsv(...args);
  expect(plan.errors).toEqual([]);
  return plan.entries;
}

describe('household sheets', () => {
  it.each([
    [
      'a type column',
      'Date;Opération;Sacs;Reste;Montant\n20/09/2026;Achat;66;66;462,00 €\n21/11/2026;Conso;2,5;63,5;',
    ],
    [
      'a column for each kind',
      'Datum;Zugang;Abgang;€/Sack\n20.09.26;66;-;7\n21.11.26;;2,5;',
    ],
    ['negative use', 'Date,Bags,Paid\n9/20/2026,66,$462\n11/21/2026,-2.5,'],
    [
      'a type and negative use',
      'Data;Tipo;Sacchi;Importo\n20/09/2026;Acquisto;66;462\n21/11/2026;Consumo;-2,5;',
    ],
    [
      'weights',
      'Fecha;Compra (kg);Consumo (kg);Importe\n20/09/2026;990;;462\n21/11/2026;;37,5;',
    ],
    [
      'units in cells',
      'date,type,quantity,total\n2026-09-20,in,66 bags,462\n2026-11-21,out,37.5 kg,',
    ],
    [
      'the newest row first',
      'date,bought,burned,total\n2026-11-21,,2.5,\n2026-09-20,66,,462',
    ],
    [
      'a unit column',
      'Datum;Vorgang;Menge;Einheit;Betrag\n20.09.26;Kauf;66;Sack;462\n21.11.26;Verbrauch;37,5;kg;',
    ],
    [
      'negative expenses',
      'date,bought,burned,total\n2026-09-20,66,,-462\n2026-11-21,,2.5,',
    ],
  ])('reads a sheet with %s', async (_name, text) => {
    expect(await listEntries(text)).toMatchObject([
      {
        kind: 'purchase',
        date: '2026-09-20',
        bags: 66,
        totalPrice: 462,
        weightKgPerBag: 15,
      },
      {
        kind: 'consumption',
        at: new Date('2026-11-21T12:00').toISOString(),
        bags: 2.5,
      },
    ]);
  });

  it('makes two entries of a row that is both bought and burned', async () => {
    expect(
      await listEntries('date,bought,burned\n2026-11-20,10,1'),
    ).toMatchObject([
      {kind: 'purchase', bags: 10},
      {kind: 'consumption', bags: 1},
    ]);
  });

  it('takes rows with a price for purchases when the user says so', async () => {
    const text = 'date,bags,total\n2026-09-20,66,462\n2026-11-20,1,';

    expect(
      await listEntries(text, {choices: {kindRule: 'byPrice'}}),
    ).toMatchObject([{kind: 'purchase'}, {kind: 'consumption'}]);
  });

  it('reads opening stock as a correction, so that it leaves prices alone', async () => {
    expect(
      await listEntries('Date;Type;Sacs\n20/09/2026;Stock initial;40'),
    ).toMatchObject([{kind: 'adjustment', bags: 40}]);
  });

  it('reads the time in a date cell', async () => {
    expect(
      await listEntries('date,burned\n2026-11-20T18:30:00+01:00,1'),
    ).toMatchObject([{at: '2026-11-20T17:30:00.000Z'}]);
  });

  it('skips headings, totals, repeated headers and days without bags', async () => {
    const text = [
      'Date,Burned',
      'Winter 2026-27,',
      '2026-11-20,2',
      '2026-11-21,0',
      'Total November 2026,2',
      'Date,Burned',
      '2027-03-01,',
      'Total,2',
    ].join('\n');

    expect(await planCsv(text)).toMatchObject({
      entries: [{bags: 2}],
      errors: [],
      skippedLines: [2, 4, 5, 6, 7, 8],
    });
  });

  it('counts purchases that have no price', async () => {
    const plan = await planCsv(
      'date,bought,total\n2026-09-20,66,\n2026-09-21,1,0',
    );

    expect(plan.unpricedPurchaseCount).toBe(1);
  });

  it('adds the new entries to the stock in hand', async () => {
    const household = buildHousehold([buildConsumption('2026-10-01')]);

    expect(
      (await planCsv('date,bought\n2026-09-20,66', {household})).stock.bags,
    ).toBe(65);
  });
});

describe('bad lines', () => {
  it.each([
    [
      'purchase,2026-02-30,5,35,',
      {code: 'impossibleDate', value: '2026-02-30'},
    ],
    ['purchase,1999-12-31,5,35,', {code: 'dateTooEarly'}],
    ['purchase,2027-01-13,5,35,', {code: 'dateTooLate'}],
    ['purchase,autumn,5,35,', {code: 'notADate'}],
    ['purchase,,5,35,', {code: 'missing', role: 'date'}],
    ['purchase,2026-09-20,,35,', {code: 'missing', role: 'bags'}],
    ['purchase,2026-09-20,0,35,', {code: 'missing', role: 'bags'}],
    [',2026-09-20,5,35,', {code: 'missing', role: 'kind'}],
    ['sale,2026-09-20,5,35,', {code: 'unknownKind', value: 'sale'}],
    [
      'purchase,2026-09-20,some,35,',
      {code: 'notANumber', role: 'bags', value: 'some'},
    ],
    ['purchase,2026-09-20,5,free,', {code: 'notANumber', role: 'totalPrice'}],
    ['purchase,2026-09-20,5.5,35,', {code: 'notWholeBags'}],
    ['purchase,2026-09-20,-5,35,', {code: 'outOfRange', role: 'bags'}],
    ['purchase,2026-09-20,5,100001,', {code: 'outOfRange', role: 'totalPrice'}],
    ['consumption,2026-11-20,1.3,,', {code: 'notHalfBags'}],
    ['consumption,2026-11-20,101,,', {code: 'outOfRange'}],
    ['consumption,2026-11-20,2,5,,', {code: 'extraCells'}],
    ['consumption,2026-11-20 25:00,2,,', {code: 'notATime'}],
    ['move,2026-11-20,2,,', {code: 'missing', role: 'toLocation'}],
    [
      `consumption,2026-11-20,2,,${'x'.repeat(201)}`,
      {code: 'tooLong', role: 'note'},
    ],
  ])('names the cause in %s', async (row, problem) => {
    const text = `type,date,bags,total,note\npurchase,2027-01-12,1,7,\n${row}`;

    expect(await planCsv(text)).toMatchObject({
      entries: [{bags: 1}],
      errors: [{line: 3, ...problem}],
    });
  });

  it('refuses a move within one location', async () => {
    const {errors} = await planCsv(
      'date,type,bags,from,to\n2026-11-20,move,2,Garage,garage',
    );

    expect(errors).toEqual([{line: 2, code: 'sameLocation'}]);
  });

  it('refuses bags of no kind beside a column of burned bags', async () => {
    const choices = {mapping: {date: 0, bags: 1, burnedBags: 2}};

    expect(
      (await planCsv('date,bags,burned\n2026-09-20,66,', {choices})).errors,
    ).toEqual([{line: 2, code: 'missing', role: 'kind'}]);
  });

  it('refuses a price per bag without bags', async () => {
    const {errors} = await planCsv(
      'date,bought,burned,price per bag\n2026-09-20,,,7',
    );

    expect(errors).toEqual([{line: 2, code: 'missing', role: 'bags'}]);
  });

  it('refuses negative use among positive use', async () => {
    const {errors} = await planCsv(
      'date,burned\n2026-11-20,1\n2026-11-21,1\n2026-11-22,-1',
    );

    expect(errors).toMatchObject([{line: 4, code: 'outOfRange'}]);
  });

  it('creates no location for a bad line', async () => {
    expect(
      (await planCsv('date,burned,location\n2026-11-20,500,Shed')).newLocations,
    ).toEqual([]);
  });
});

describe('locations and bag types', () => {
  it('matches names without case or spacing', async () => {
    const text =
      'date,burned,location\n2026-11-20,1,GARAGE\n2026-11-21,1,Wood shed\n2026-11-22,1,woodshed';

    expect((await planCsv(text)).newLocations).toMatchObject([
      {name: 'Wood shed'},
    ]);
  });

  it('burns bags without a location or type from the latest purchase', async () => {
    const text =
      'date,bought,burned,location,brand\n2026-09-20,66,,Shed,Oak\n2026-11-20,,1,,';

    expect((await planCsv(text)).stock.holdings).toMatchObject([{bags: 65}]);
  });

  it('uses the chosen location and bag type for a sheet that names none', async () => {
    const smallBag = buildBagType({weightKg: 10});
    const household = buildHousehold([GARAGE, CELLAR, STANDARD_BAG, smallBag]);
    const choices = {locationId: CELLAR.id, bagTypeId: smallBag.id};

    expect(
      await listEntries('date,burned\n2026-11-20,1', {household, choices}),
    ).toMatchObject([{...choices, weightKgPerBag: 10}]);
  });

  it('creates a bag type for a known name with another weight', async () => {
    const {newBagTypes} = await planCsv(
      'date,bought,bag type,bag weight\n2026-09-20,5,standard,10',
    );

    expect(newBagTypes).toMatchObject([{name: 'standard', weightKg: 10}]);
  });

  it('reads a weight without a unit in the unit of the profile', async () => {
    const {newBagTypes} = await planCsv(
      'date,bought,bag weight\n2026-09-20,50,40',
      {weightUnit: 'lb'},
    );

    expect(newBagTypes).toMatchObject([{name: '40 lb', weightKg: 18.144}]);
  });
});

describe('duplicates', () => {
  const TWO_EQUAL_ROWS = 'date,burned\n2026-11-20,1\n2026-11-20,1\n';

  it('adds two identical rows as two entries', async () => {
    expect(await listEntries(TWO_EQUAL_ROWS)).toHaveLength(2);
  });

  it('adds nothing for the same file again', async () => {
    const household = await importCsv(TWO_EQUAL_ROWS);

    expect(await planCsv(TWO_EQUAL_ROWS, {household})).toMatchObject({
      entries: [],
      duplicateCount: 2,
    });
  });

  it('adds only the surplus of identical rows', async () => {
    const household = await importCsv(TWO_EQUAL_ROWS);

    expect(
      await listEntries(`${TWO_EQUAL_ROWS}2026-11-20,1`, {household}),
    ).toHaveLength(1);
  });

  it('adds nothing again when the first import changed the default bag type', async () => {
    const text = 'date,bought,burned,brand\n2026-09-01,,1,\n2026-09-20,66,,Oak';

    expect(await listEntries(text, {household: await importCsv(text)})).toEqual(
      [],
    );
  });

  it('does not add a purchase again when the sheet has gained its price', async () => {
    const household = await importCsv('date,bought,total\n2026-09-20,66,');

    expect(
      await listEntries('date,bought,total\n2026-09-20,66,462', {household}),
    ).toEqual([]);
  });

  it('matches an entry logged at any time of the day when the sheet has no times', async () => {
    const household = buildHousehold([buildConsumption('2026-11-20')]);

    expect(await listEntries('date,burned\n2026-11-20,1', {household})).toEqual(
      [],
    );
  });

  it('tells entries apart by time when the sheet has times', async () => {
    const household = buildHousehold([buildConsumption('2026-11-20')]);

    expect(
      await listEntries('date,time,burned\n2026-11-20,20:00,1', {household}),
    ).toHaveLength(1);
  });
});
