import {
  buildHousehold,
  planCsv,
  planValidEntries,
} from '@dev/testing/importCsv';
import {buildConsumption} from '@dev/testing/recordBuilders';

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
      'use in parentheses',
      'Date,Change,Paid\n9/20/2026,66,$462\n11/21/2026,(2.5),$ -',
    ],
    [
      'column groups',
      ';Acquisti;;Consumi\nData;Sacchi;Importo;Sacchi\n20/09/2026;66;462;\n21/11/2026;;;2,5',
    ],
    [
      'tables side by side',
      'Date;Achetés;Prix;;Date;Brûlés\n20/09/2026;66;462;;21/11/2026;2,5',
    ],
    [
      'year, month and day columns',
      'Año;Mes;Día;Tipo;Sacos;Importe\n2026;9;20;Compra;66;462\n2026;11;21;Gasto;2,5;',
    ],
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
    expect(await planValidEntries(text)).toMatchObject([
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
      await planValidEntries('date,bought,burned\n2026-11-20,10,1'),
    ).toMatchObject([
      {kind: 'purchase', bags: 10},
      {kind: 'consumption', bags: 1},
    ]);
  });

  it('takes rows with a price for purchases when the user says so', async () => {
    const text = 'date,bags,total\n2026-09-20,66,462\n2026-11-20,1,';

    expect(
      await planValidEntries(text, {choices: {kindRule: 'byPrice'}}),
    ).toMatchObject([{kind: 'purchase'}, {kind: 'consumption'}]);
  });

  it('reads opening stock as a correction, so that it leaves prices alone', async () => {
    expect(
      await planValidEntries('Date;Type;Sacs\n20/09/2026;Stock initial;40'),
    ).toMatchObject([{kind: 'adjustment', bags: 40}]);
  });

  it('reads the time in a date cell', async () => {
    expect(
      await planValidEntries('date,burned\n2026-11-20T18:30:00+01:00,1'),
    ).toMatchObject([{at: '2026-11-20T17:30:00.000Z'}]);
  });

  it('skips headings, totals, repeated headers and days without bags', async () => {
    const text = [
      'Date,Burned',
      'Winter 2026-27,',
      '2026-11-20,2',
      '2026-11-21,0',
      'Total November 2026,2',
      'November 2026 total,2',
      'Date,Burned',
      '2027-03-01,',
      'Total,2',
    ].join('\n');

    expect(await planCsv(text)).toMatchObject({
      entries: [{bags: 2}],
      errors: [],
      skippedLines: [2, 4, 5, 6, 7, 8, 9],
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
