import {createReport} from './createReport';
import {parseArguments} from './parseArguments';

function runReport(text: string, ...args: string[]) {
  const bytes = new Uint8Array(Buffer.from(text));
  const {options} = parseArguments([
    'pellets.csv',
    '--today',
    '2027-01-11',
    ...args,
  ]);
  return createReport(
    {
      name: 'pellets.csv',
      byteCount: bytes.length,
      readBytes: async () => bytes,
    },
    options,
  );
}

it('reports the run-out date for 30 kg a day and 600 kg left', async () => {
  const rows = Array.from(
    {length: 10},
    (_, index) => `${index + 1} Jan 2027,,2,`,
  );

  expect(
    await runReport(
      ['date,bought,burned,total', '2026-09-20,60,,420', ...rows].join('\n'),
    ),
  ).toMatchObject({
    entryCount: 11,
    errors: [],
    stockBags: 40,
    stockKg: 600,
    totalSpend: 420,
    runOutDate: '2027-01-31',
    restockBags: 178,
    forecast: {remainingDemandKg: expect.any(Number), runOutDate: '2027-01-30'},
  });
});

it('reports undefined values as null', async () => {
  expect(await runReport('date,bought\n2026-09-20,60')).toMatchObject({
    runOutDate: null,
    restockBags: null,
    forecast: {remainingDemandKg: null, runOutDate: null},
  });
});

it('lists each bad line with its cause', async () => {
  expect((await runReport('date,burned\n2026-11-20,150')).errors).toEqual([
    {
      line: 2,
      code: 'outOfRange',
      message: 'Bags: 150 is not between 0.5 and 100.',
    },
  ]);
});

it('names the option that answers a question', async () => {
  await expect(runReport('date,burned\n03/11/2026,1')).rejects.toThrow(
    '--date-order',
  );
});

it('takes answers and column roles from options', async () => {
  const args = [
    '--date-order',
    'dayFirst',
    '--kind',
    'purchase',
    '--column',
    '2=bags',
    '--bag-weight',
    '10',
  ];

  expect(await runReport('03/11/2026,4', ...args)).toMatchObject({stockKg: 40});
});

it('lists the matched columns and skipped lines on request', async () => {
  expect(
    await runReport('Day,Used\n2026-11-20,1\nTotal,1', '--verbose'),
  ).toMatchObject({
    columns: {date: '1 Day', burnedBags: '2 Used'},
    skippedLines: [3],
  });
});

it('rejects an impossible date as today', () => {
  expect(() =>
    parseArguments(['pellets.csv', '--today', '2027-02-30']),
  ).toThrow('"2027-02-30" for --today');
});
