import {createFakeServices} from '@dev/fakes/createFakeServices';
import {readPdf} from '@dev/testing/readPdf';
import {
  buildAdjustment,
  buildConsumption,
  buildDailyConsumptions,
  buildLocation,
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {parseIsoDate} from '@domain/calendar';
import {filterByKind, sliceEntries} from '@domain/entries';
import {getEntryRange} from '@domain/exportRange';
import type {Entry} from '@domain/records';
import {createFormatter, type FormatterSettings} from '@i18n/formatter';
import fontkit from '@pdf-lib/fontkit';
import {createPdf} from './createPdf';

const {readFont} = createFakeServices().files;
const BARN = buildLocation({name: 'The old barn behind the house'});
const HEADER = 'Date | Entry | Location | Bag type | Bags | Weight | Price';

interface Options extends Partial<FormatterSettings> {
  dates?: [string, string];
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

async function readReport(
  entries: Entry[],
  {dates, onProgress, signal, ...settings}: Options = {},
) {
  const range = dates
    ? {firstDay: parseIsoDate(dates[0]), lastDay: parseIsoDate(dates[1])}
    : getEntryRange(entries, 0);
  const formatter = createFormatter({
    language: 'en',
    deviceLanguageTags: ['en-GB'],
    uses24HourClock: true,
    currency: 'EUR',
    weightUnit: 'kg',
    ...settings,
  });
  const content = {
    entries: sliceEntries(entries, range),
    ledger: {
      purchases: filterByKind(entries, 'purchase'),
      consumptions: filterByKind(entries, 'consumption'),
    },
    bagTypes: [STANDARD_BAG],
    locations: [GARAGE, CELLAR, BARN],
    email: 'home@example.com',
    range,
    rangeTitle: 'Season 2026–27',
    creationTime: new Date(2027, 0, 11, 12).getTime(),
  };
  return readPdf(
    await createPdf(content, {formatter, readFont, onProgress, signal}),
  );
}

async function readLines(entries: Entry[], options?: Options) {
  return (await readReport(entries, options)).flat();
}

describe('the summary', () => {
  it('names the app, the account, the period and the creation date', async () => {
    const lines = await readLines([buildConsumption('2026-11-03')], {
      dates: ['2026-10-01', '2027-04-30'],
    });

    expect(lines.slice(0, 3)).toEqual([
      'Pelletry | home@example.com',
      'Pellet report | Created on 11 Jan 2027',
      'SEASON 2026–27 | 1 Oct 2026 – 30 Apr 2027',
    ]);
  });

  it('totals purchases and consumptions, without moves and corrections', async () => {
    const lines = await readLines([
      buildPurchase('2026-10-01', {bags: 60, totalPrice: 450}),
      buildConsumption('2026-10-02', {bags: 2.5}),
      buildTransfer('2026-10-03', {bags: 10}),
      buildAdjustment('2026-10-04', {bags: -3}),
    ]);

    expect(lines.slice(3, 7)).toEqual([
      'Burned · 2.5 bags | Cost of bags burned',
      '37.5 kg | €18.75',
      'Bought · 60 bags | Cost of purchases | Average per bag | Average per kg',
      '900 kg | €450.00 | €7.50 | €0.500',
    ]);
  });

  it('prices burned bags from a purchase before the period', async () => {
    const lines = await readLines(
      [
        buildPurchase('2026-07-01', {bags: 60, totalPrice: 360}),
        buildConsumption('2026-10-02', {bags: 2}),
      ],
      {dates: ['2026-10-01', '2027-04-30']},
    );

    expect(lines).toContain('30 kg | €12.00');
    expect(lines).toContain('0 kg | €0.00 | — | —');
  });
});

describe('the monthly chart', () => {
  it('labels each month of a season, with its weight', async () => {
    const lines = await readLines(
      [
        buildConsumption('2026-11-03', {bags: 7}),
        buildConsumption('2027-01-05', {bags: 11}),
      ],
      {dates: ['2026-10-01', '2027-04-30']},
    );

    expect(lines).toEqual(
      expect.arrayContaining([
        '105',
        '165',
        'Oct | Nov | Dec | Jan | Feb | Mar | Apr',
        '2026 | 2027',
      ]),
    );
  });

  it.each([
    [
      '2017-10-01',
      '2018 | 2019 | 2020 | 2021 | 2022 | 2023 | 2024 | 2025 | 2026 | 2027',
    ],
    [
      '2000-01-01',
      '2000 | 2002 | 2004 | 2006 | 2008 | 2010 | 2012 | 2014 | 2016 | 2018 | 2020 | 2022 | 2024 | 2026',
    ],
  ])('labels only the years that fit since %s', async (firstDate, expected) => {
    const lines = await readLines([
      buildConsumption(firstDate),
      buildConsumption('2027-01-05'),
    ]);

    expect(lines).toContain(expected);
  });

  it('says that nothing was burned', async () => {
    expect(await readLines([buildPurchase('2026-07-01')])).toContain(
      'No bags were burned in this period.',
    );
  });
});

describe('the table', () => {
  it('has a row for each kind of entry', async () => {
    const lines = await readLines([
      buildPurchase('2026-10-01', {
        bags: 66,
        totalPrice: 462,
        supplier: 'Farm shop',
        note: 'One pallet',
      }),
      buildConsumption('2026-10-02', {bags: 1.5}),
      buildTransfer('2026-10-03', {bags: 10}),
      buildAdjustment('2026-10-04', {bags: -2}),
    ]);

    expect(lines.slice(lines.indexOf(HEADER) + 1, -1)).toEqual([
      '1 Oct 2026 | Purchase | Garage | Standard | +66 | 990 kg | €462.00',
      'Farm shop · One pallet',
      '2 Oct 2026 | Consumption | Garage | Standard | −1.5 | 22.5 kg',
      '3 Oct 2026 | Move | Garage → Cellar | Standard | 10 | 150 kg',
      '4 Oct 2026 | Correction | Garage | Standard | −2 | 30 kg',
    ]);
  });

  it('repeats its header and numbers every page', async () => {
    const pages = await readReport(buildDailyConsumptions('2027-01-08', 80));

    expect(pages.map(lines => lines.includes(HEADER))).toEqual([
      true,
      true,
      true,
    ]);
    expect(pages.map(lines => lines.at(-1))).toEqual([
      'Pelletry · 21 Oct 2026 – 8 Jan 2027 | Page 1 of 3',
      'Pelletry · 21 Oct 2026 – 8 Jan 2027 | Page 2 of 3',
      'Pelletry · 21 Oct 2026 – 8 Jan 2027 | Page 3 of 3',
    ]);
  });

  it('has every entry once and in order across pages', async () => {
    const entries = buildDailyConsumptions('2027-01-08', 80).map(
      (entry, index) => ({...entry, note: `Note ${index}`}),
    );

    const lines = await readLines(entries);

    expect(lines.filter(line => line.startsWith('Note'))).toEqual(
      entries.map(entry => entry.note),
    );
  });

  it('wraps a long name and a long note without losing a word', async () => {
    const note = 'Delivered late and stacked by the gate. '.repeat(5).trim();

    const lines = await readLines([
      buildConsumption('2026-10-02', {locationId: BARN.id, note}),
    ]);

    const [row, nameEnd, ...noteLines] = lines.slice(
      lines.indexOf(HEADER) + 1,
      -1,
    );
    expect(`${row!.split(' | ')[2]} ${nameEnd}`).toBe(BARN.name);
    expect(noteLines).toHaveLength(3);
    expect(noteLines.join(' ')).toBe(note);
  });
});

describe('languages and characters', () => {
  it('writes 1234.5 in French with its no-break spaces', async () => {
    const lines = await readLines(
      [buildPurchase('2027-02-01', {bags: 132, totalPrice: 1234.5})],
      {language: 'fr'},
    );

    expect(lines).toContain(
      '1 févr. 2027 | Achat | Garage | Standard | +132 | 1\u202F980 kg | 1\u202F234,50\u00A0€',
    );
  });

  it('uses pounds and the currency of the profile', async () => {
    const lines = await readLines(
      [
        buildPurchase('2027-02-01', {
          bags: 50,
          weightKgPerBag: 18.144,
          totalPrice: 300,
        }),
      ],
      {weightUnit: 'lb', currency: 'USD', deviceLanguageTags: ['en-US']},
    );

    expect(lines).toContain('2,000 lb | $300.00 | $6.00 | $0.150');
  });

  it.each([
    ['an emoji', 'Cold 🥶 day', 'Cold □ day'],
    ['a joined emoji', '👨‍👩‍👧 👍🏽', '□ □'],
    ['a script that Inter lacks', '薪 wood', '□ wood'],
    ['half of a surrogate pair', 'Cut \uD83D', 'Cut □'],
    ['a combining accent', 'De\u0301po\u0302t', 'Dépôt'],
    ['PDF syntax', '(a) \\ <b> ET %%EOF', '(a) \\ <b> ET %%EOF'],
  ])('draws a note with %s', async (_name, note, expected) => {
    const lines = await readLines([buildConsumption('2026-10-02', {note})]);

    expect(lines.at(-2)).toBe(expected);
  });

  it('draws every character that Inter has', async () => {
    const {characterSet} = fontkit.create(await readFont('Inter-Regular.ttf'));
    const notes = String.fromCodePoint(...characterSet).match(/.{1,200}/gsu)!;

    const lines = await readLines(
      notes.map(note => buildConsumption('2026-10-02', {note})),
    );

    expect(lines.filter(line => line.startsWith('2 Oct 2026 |'))).toHaveLength(
      notes.length,
    );
  });

  // Text extraction succeeds even when an unpadded font's subset draws blank glyphs.
  it.each(['Inter-Regular.ttf', 'Inter-Bold.ttf'])(
    '%s has only glyphs of even length',
    async fileName => {
      const {loca} = fontkit.create(await readFont(fileName));

      expect(loca.offsets.filter((offset: number) => offset % 2)).toEqual([]);
    },
  );
});

describe('a long report', () => {
  const entries = buildDailyConsumptions('2027-01-08', 80);

  it('reports progress after each page and lets timers run in between', async () => {
    const events: (number | string)[] = [];

    await readReport(entries, {
      onProgress(progress) {
        events.push(progress);
        setTimeout(() => events.push('timer'));
      },
    });

    expect(events).toEqual([15 / 80, 'timer', 55 / 80, 'timer', 1, 'timer']);
  });

  it('draws no further page once it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await expect(
      readReport(entries, {onProgress, signal: controller.signal}),
    ).rejects.toThrow('cancelled');
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
