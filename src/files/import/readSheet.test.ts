import {readCsv} from '@dev/testing/importCsv';
import {readSheet} from './readSheet';

const TEXT = 'Date;Lieu;Sacs\r\n20/11/2026;Dépôt arrière;2,5\r\n';
const CELLS = ['20/11/2026', 'Dépôt arrière', '2,5'];

async function readCells(content: string | Uint8Array) {
  return (await readCsv(content)).rows.map(row => row.cells);
}

function repeatRow(count: number, row = '2026-11-20,1\n') {
  return `date,burned\n${row.repeat(count)}`;
}

describe('encodings', () => {
  it.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a byte-order mark', Buffer.from(`\uFEFF${TEXT}`)],
    ['ISO-8859-1', Buffer.from(TEXT, 'latin1')],
    ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ])('reads %s', async (_name, bytes) => {
    expect(await readCells(bytes)).toEqual([CELLS]);
  });

  it('reads the euro sign of Windows-1252', async () => {
    const bytes = Buffer.from('Datum;Preis\n20.11.26;7,50 \x80\n', 'latin1');

    expect(await readCells(bytes)).toEqual([['20.11.26', '7,50 €']]);
  });

  it.each(['utf8', 'latin1'] as const)(
    'reads a single late accent in %s',
    async encoding => {
      const text = `date,type,note\n${'2026-11-20,consumption,\n'.repeat(500)}2026-11-21,consumption,Noël\n`;

      expect((await readCells(Buffer.from(text, encoding))).at(-1)).toContain(
        'Noël',
      );
    },
  );
});

describe('layout', () => {
  it.each([
    ['tabs', TEXT.replaceAll(';', '\t')],
    ['vertical bars', TEXT.replaceAll(';', '|')],
    ['commas', 'Date,Lieu,Sacs\n20/11/2026,Dépôt arrière,"2,5"'],
    ['spaces around cells', TEXT.replaceAll(';', ' ; ')],
    ['carriage returns alone', TEXT.replaceAll('\n', '')],
    ['a separator hint', `sep=;\n${TEXT}`],
    ['a title with commas', `Granulés, bois, charbon\n\n${TEXT}`],
    ['a dated remark above the header', `Mis à jour;01/12/2026\n${TEXT}`],
    ['rows of bare separators', `;;\n${TEXT};;\n;;\n`],
    ['a NUL character', TEXT.replace('arrière', 'arrière\0')],
  ])('reads a file with %s', async (_name, text) => {
    expect(await readCells(text)).toEqual([CELLS]);
  });

  it('keeps the first row of a file without a header', async () => {
    expect(await readCsv('2026-11-20,2\n2026-11-21,1\n')).toMatchObject({
      header: ['', ''],
      rows: [{line: 1}, {line: 2}],
    });
  });

  it('counts empty lines and line breaks inside cells in line numbers', async () => {
    const {rows} = await readCsv(
      'date,note\n\n2026-11-20,"a\nb"\n2026-11-21,c\n',
    );

    expect(rows.map(row => row.line)).toEqual([3, 5]);
  });

  it('keeps quoted cells whole in a file of many chunks', async () => {
    const {rows} = await readCsv(
      repeatRow(20_000, '2026-11-20,"a ""b""\nc"\n'),
    );

    expect(rows.filter(row => row.cells[1] === 'a "b"\nc')).toHaveLength(
      20_000,
    );
    expect(rows.at(-1)?.line).toBe(40_000);
  });
});

describe('refusals', () => {
  it.each([
    ['empty', ''],
    ['empty', '\uFEFF;;\r\n\r\n'],
    ['noRows', 'date,bags\n'],
    ['workbook', 'PK\x03\x04\x14\x00'],
    ['notATable', Buffer.from(TEXT, 'utf16le')],
    ['notATable', 'Remember to order pellets\n'],
    ['notATable', Uint8Array.from({length: 2000}, (_, index) => index * 131)],
  ])('refuses with %s', async (code, content) => {
    await expect(readCsv(content)).rejects.toMatchObject({code});
  });

  it('names the line of an unclosed quote', async () => {
    await expect(
      readCsv('date,note\n2026-11-20,a\n2026-11-21,"b\n2026-11-22,c\n'),
    ).rejects.toMatchObject({
      code: 'unclosedQuote',
      line: 3,
    });
  });

  it('refuses a file over 10 MB without reading it', async () => {
    const document = {
      name: 'a.csv',
      byteCount: 10 * 1024 * 1024 + 1,
      readBytes: jest.fn(),
    };

    await expect(readSheet(document, jest.fn())).rejects.toMatchObject({
      code: 'tooLarge',
    });
    expect(document.readBytes).not.toHaveBeenCalled();
  });

  it('accepts 50,000 rows', async () => {
    expect((await readCsv(repeatRow(50_000))).rows).toHaveLength(50_000);
  });

  it.each([50_001, 200_000])('refuses %d rows', async rowCount => {
    await expect(readCsv(repeatRow(rowCount))).rejects.toMatchObject({
      code: 'tooManyRows',
    });
  });
});
