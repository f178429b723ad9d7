import {BARN, readReport, readReportLines} from '@dev/testing/readReport';
import {
  buildAdjustment,
  buildConsumption,
  buildDailyConsumptions,
  buildPurchase,
  buildTransfer,
} from '@dev/testing/recordBuilders';

const HEADER = 'Date | Entry | Location | Bag type | Bags | Weight | Price';

describe('the summary', () => {
  it('names the app, the account, the period and the creation date', async () => {
    const lines = await readReportLines([buildConsumption('2026-11-03')], {
      dates: ['2026-10-01', '2027-04-30'],
    });

    expect(lines.slice(0, 3)).toEqual([
      'Pelletry | home@example.com',
      'Pellet report | Created on 11 Jan 2027',
      'SEASON 2026–27 | 1 Oct 2026 – 30 Apr 2027',
    ]);
  });

  it('totals purchases and consumptions, without moves and corrections', async () => {
    const lines = await readReportLines([
      buildPurchase('2026-10-01', {bags: 60, totalPrice: 450}),
      buildConsumption('2026-10-02', {bags: 2.5}),
      buildTransfer('2026-10-03', {bags: 10}),
      buildAdjustment('2026-10-04', {bags: -3}),
    ]);

    expect(lines.slice(3, 7)).toEqual([
      'Burned · 2.5\u00A0bags | Cost of bags burned',
      '37.5\u00A0kg | €18.75',
      'Bought · 60\u00A0bags | Cost of purchases | Average per bag | Average per kg',
      '900\u00A0kg | €450.00 | €7.50 | €0.500',
    ]);
  });

  it('prices burned bags from a purchase before the period', async () => {
    const lines = await readReportLines(
      [
        buildPurchase('2026-07-01', {bags: 60, totalPrice: 360}),
        buildConsumption('2026-10-02', {bags: 2}),
      ],
      {dates: ['2026-10-01', '2027-04-30']},
    );

    expect(lines).toContain('30\u00A0kg | €12.00');
    expect(lines).toContain('0\u00A0kg | €0.00 | — | —');
  });
});

describe('the monthly chart', () => {
  it('labels each month of a season, with its weight', async () => {
    const lines = await readReportLines(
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
    const lines = await readReportLines([
      buildConsumption(firstDate),
      buildConsumption('2027-01-05'),
    ]);

    expect(lines).toContain(expected);
  });

  it('says that nothing was burned', async () => {
    expect(await readReportLines([buildPurchase('2026-07-01')])).toContain(
      'No bags were burned in this period.',
    );
  });
});

describe('the table', () => {
  it('has a row for each kind of entry', async () => {
    const lines = await readReportLines([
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
      '1 Oct 2026 | Purchase | Garage | Standard | +66 | 990\u00A0kg | €462.00',
      'Farm shop · One pallet',
      '2 Oct 2026 | Consumption | Garage | Standard | −1.5 | 22.5\u00A0kg',
      '3 Oct 2026 | Move | Garage → Cellar | Standard | 10 | 150\u00A0kg',
      '4 Oct 2026 | Correction | Garage | Standard | −2 | 30\u00A0kg',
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

    const lines = await readReportLines(entries);

    expect(lines.filter(line => line.startsWith('Note'))).toEqual(
      entries.map(entry => entry.note),
    );
  });

  it('wraps a long name and a long note without losing a word', async () => {
    const note = 'Delivered late and stacked by the gate. '.repeat(5).trim();

    const lines = await readReportLines([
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
