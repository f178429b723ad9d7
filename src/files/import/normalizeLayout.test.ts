import {planValidEntries, readCsv} from '@dev/testing/importCsv';

async function listPurchaseDates(text: string) {
  const entries = await planValidEntries(text);
  return entries.flatMap(entry => ('date' in entry ? entry.date : []));
}

describe('a month column', () => {
  it.each([
    ['a two-digit year', 'Monat;Gekauft\nOkt 26;5\nNov-26;5'],
    ['a year column', 'Anno;Mese;Acquistati\n2026;Ottobre;5\n2026;11;5'],
    ['a year that is written once', 'Year,Month,Bought\n2026,Oct,5\n,Nov,5'],
  ])('is read with %s', async (_name, text) => {
    expect(await listPurchaseDates(text)).toEqual(['2026-10-01', '2026-11-01']);
  });

  it('yields to a column of whole dates', async () => {
    expect(
      await listPurchaseDates('Month,Date,Bought\nOct-26,2026-10-20,5'),
    ).toEqual(['2026-10-20']);
  });
});

describe('two date columns', () => {
  it('are one list when their tables have the same columns', async () => {
    const text =
      'Date,Bought,Date,Bought\n2025-09-20,5,2026-09-20,5\n2025-12-20,5,,';

    expect(await listPurchaseDates(text)).toEqual([
      '2025-09-20',
      '2025-12-20',
      '2026-09-20',
    ]);
  });

  it('are one row when they belong to one purchase', async () => {
    const text =
      'Order date,Bags ordered,Delivery date,Bags delivered\n2026-09-01,66,2026-09-20,66';

    expect((await readCsv(text)).rows).toHaveLength(1);
  });
});

it('takes no column group from a title', async () => {
  const {header} = await readCsv('Bought and burned\nDate,Bags\n2026-09-20,5');

  expect(header).toEqual(['Date', 'Bags']);
});
