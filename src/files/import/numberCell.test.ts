import {findDecimalSign, parseAmount} from './numberCell';

it.each([
  ['27,5', 27.5, null],
  ['1\u202f016,60\u00a0€', 1016.6, 'money'],
  ['$1,016.60', 1016.6, 'money'],
  ['1.016,60 EUR', 1016.6, 'money'],
  ["CHF 1'016.60", 1016.6, 'money'],
  ['Fr. 72.–', 72, 'money'],
  ['7€50', 7.5, 'money'],
  ['-$5', -5, 'money'],
  ['−2', -2, null],
  ['(12)', -12, null],
  ['$ (462.00)', -462, 'money'],
  ['+66', 66, null],
  ['12 sacs', 12, 'bags'],
  ['2 Säcke', 2, 'bags'],
  ['30kg', 30, 'kg'],
  ['40 lbs', 40, 'lb'],
  ['½', 0.5, null],
  ['1 1/2', 1.5, null],
  ['1.0166E+03', 1016.6, null],
  ['１３０', 130, null],
])('reads %s', (cell, value, unit) => {
  expect(parseAmount(cell)).toEqual({value, unit});
});

it.each([
  'a few',
  'about 12',
  '2 pallets',
  '2 half bags',
  '2-3',
  '12?',
  '>12',
  '50%',
  '#REF!',
  'NaN',
  '1,2,3',
])('does not take %s for a number', cell => {
  expect(parseAmount(cell)).toBeNull();
});

it.each([
  ['1,500', 'point', 1500],
  ['1,500', 'comma', 1.5],
  ['1.500', 'point', 1.5],
  ['1.500', 'comma', 1500],
] as const)('reads %s with a decimal %s as %d', (cell, sign, value) => {
  expect(parseAmount(cell, sign)?.value).toBe(value);
});

it.each([
  ['27,5', 'comma'],
  ['$1,016.60', 'point'],
  ['1 016,600', 'comma'],
  ['1.000.000', 'comma'],
  ['1,500 €', 'ambiguous'],
  ['130', null],
])('finds the decimal sign of %s', (cell, expected) => {
  expect(findDecimalSign(cell)).toBe(expected);
});
