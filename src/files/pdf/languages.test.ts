import {createFakeServices} from '@dev/fakes/createFakeServices';
import {readReportLines} from '@dev/testing/readReport';
import {buildConsumption, buildPurchase} from '@dev/testing/recordBuilders';
import fontkit from '@pdf-lib/fontkit';

const {readFont} = createFakeServices().files;

it('writes 1234.5 in French with its no-break spaces', async () => {
  const lines = await readReportLines(
    [buildPurchase('2027-02-01', {bags: 132, totalPrice: 1234.5})],
    {language: 'fr'},
  );

  expect(lines).toContain(
    '1 févr. 2027 | Achat | Garage | Standard | +132 | 1\u202F980\u00A0kg | 1\u202F234,50\u00A0€',
  );
});

it('uses pounds and the currency of the profile', async () => {
  const lines = await readReportLines(
    [
      buildPurchase('2027-02-01', {
        bags: 50,
        weightKgPerBag: 18.144,
        totalPrice: 300,
      }),
    ],
    {weightUnit: 'lb', currency: 'USD', deviceLanguageTags: ['en-US']},
  );

  expect(lines).toContain('2,000\u00A0lb | $300.00 | $6.00 | $0.150');
});

it.each([
  ['an emoji', 'Cold 🥶 day', 'Cold □ day'],
  ['a joined emoji', '👨‍👩‍👧 👍🏽', '□ □'],
  ['a script that Inter lacks', '薪 wood', '□ wood'],
  ['half of a surrogate pair', 'Cut \uD83D', 'Cut □'],
  ['a combining accent', 'De\u0301po\u0302t', 'Dépôt'],
  ['PDF syntax', '(a) \\ <b> ET %%EOF', '(a) \\ <b> ET %%EOF'],
])('draws a note with %s', async (_name, note, expected) => {
  const lines = await readReportLines([buildConsumption('2026-10-02', {note})]);

  expect(lines.at(-2)).toBe(expected);
});

it('draws every character that Inter has', async () => {
  const {characterSet} = fontkit.create(await readFont('Inter-Regular.ttf'));
  const notes = String.fromCodePoint(...characterSet).match(/.{1,200}/gsu)!;

  const lines = await readReportLines(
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
