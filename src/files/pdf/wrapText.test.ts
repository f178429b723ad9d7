import fc from 'fast-check';
import {wrapText} from './wrapText';

const countCharacters = (text: string) => [...text].length;

it.each([
  ['breaks at spaces', 'one two three', ['one two', 'three']],
  ['breaks a word that is too wide', 'abcdefghij k', ['abcdefg', 'hij k']],
  ['treats line breaks as spaces', 'a\r\n\nb\tc', ['a b c']],
  ['keeps a no-break space', 'for 15\u00A0kg', ['for', '15\u00A0kg']],
  ['keeps surrogate pairs whole', '🔥'.repeat(8), ['🔥'.repeat(7), '🔥']],
  ['returns no line for blank text', ' \n', []],
])('%s', (_name, text, expected) => {
  expect(wrapText(text, 7, countCharacters)).toEqual(expected);
});

it('keeps every character within the width', () => {
  fc.assert(
    fc.property(
      fc.string({maxLength: 200}),
      fc.integer({min: 1, max: 40}),
      (text, maxWidth) => {
        const lines = wrapText(text, maxWidth, countCharacters);

        expect(lines.filter(line => line.length > maxWidth)).toEqual([]);
        expect(lines.join('').replace(/ /g, '')).toBe(text.replace(/ /g, ''));
      },
    ),
    {seed: 1},
  );
});
