import {readCsv} from '@dev/testing/importCsv';
import {resolveSettings} from './resolveSettings';
import type {ImportSettings} from './types';

async function resolveCsv(text: string, choices: Partial<ImportSettings> = {}) {
  return resolveSettings(await readCsv(text), choices);
}

describe('date order', () => {
  it.each([
    ['dayFirst', '20/11/2026'],
    ['monthFirst', '11/20/2026'],
  ])('is %s when the column has %s', async (dateOrder, date) => {
    expect(
      await resolveCsv(`date,burned\n03/11/2026,1\n${date},1`),
    ).toMatchObject({
      settings: {dateOrder},
      question: null,
    });
  });

  it('is day first for dates with dots', async () => {
    expect(
      (await resolveCsv('date,burned\n03.11.2026,1')).settings.dateOrder,
    ).toBe('dayFirst');
  });

  it('is asked when no date settles it', async () => {
    expect(
      (await resolveCsv('date,burned\n03/03/2026,1\n03/11/2026,1')).question,
    ).toEqual({
      topic: 'dateOrder',
      example: '03/11/2026',
    });
  });

  it('is asked when dates contradict each other', async () => {
    const text = 'date,burned\n20/11/2026,1\n11/21/2026,1\n03/11/2026,1';

    expect((await resolveCsv(text)).question?.topic).toBe('dateOrder');
  });

  it('stays changeable once it is answered', async () => {
    expect(
      await resolveCsv('date,burned\n03/11/2026,1', {dateOrder: 'monthFirst'}),
    ).toMatchObject({
      question: null,
      ambiguities: [{topic: 'dateOrder'}],
    });
  });
});

describe('decimal sign', () => {
  it('is settled by any other number in the file', async () => {
    const text =
      'date;bought;burned;total\n2026-09-20;200;;1.400\n2026-11-20;;2,5;';

    expect((await resolveCsv(text)).settings.decimalSign).toBe('comma');
  });

  it('is asked when no number settles it', async () => {
    expect(
      (await resolveCsv('date;bought;total\n2026-09-20;200;1.400')).question,
    ).toEqual({
      topic: 'decimalSign',
      example: '1.400',
    });
  });
});

describe('without a type column', () => {
  it('takes priced deliveries for purchases', async () => {
    const text = 'date,bags,total\n2026-09-20,66,462\nTotal,66,462';

    expect((await resolveCsv(text)).settings.kindRule).toBe('purchase');
  });

  it('goes by sign when a quantity is negative', async () => {
    expect(
      (await resolveCsv('date,bags\n2026-09-20,66\n2026-11-20,-1')).settings
        .kindRule,
    ).toBe('bySign');
  });

  it.each(['date,bags\n2026-11-20,2', 'date,bags,cost\n2026-11-20,2,14'])(
    'asks about %j',
    async text => {
      expect((await resolveCsv(text)).question).toEqual({topic: 'kindRule'});
    },
  );
});

it.each([
  ['date', 'A,bags\nx,2'],
  ['bags', 'date,B\n2026-11-20,2'],
])('reports that the %s column is missing', async (role, text) => {
  expect((await resolveCsv(text)).missingColumn).toBe(role);
});
