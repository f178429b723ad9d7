import {NUMBER_LIMITS} from './limits';
import {parseNumber, parseNumberWithinLimits} from './numberInput';

const ENGLISH_PRICE = {quantity: 'price', groupingSeparator: ','} as const;
const GERMAN_PRICE = {quantity: 'price', groupingSeparator: '.'} as const;
const BAGS = {quantity: 'bags', groupingSeparator: ','} as const;

describe.each([ENGLISH_PRICE, GERMAN_PRICE])(
  'grouping with $groupingSeparator',
  notation => {
    test.each([
      ['6,50', 6.5],
      ['6.50', 6.5],
      [' 6, ', 6],
      [',5', 0.5],
      ['1 016,93', 1016.93],
      ['1\u202f016,93\u00a0€', 1016.93],
      ['$1,016.93', 1016.93],
      ['1.016,93', 1016.93],
      ['1’016.93', 1016.93],
      ['1.000.000', 1_000_000],
      ['−2', -2],
    ])('reads %j as %d', (text, value) => {
      expect(parseNumber(text, notation)).toEqual({value});
    });

    test.each([
      'abc',
      '1e3',
      '1,2,3',
      '12 34',
      '.',
      '1,016,93',
      '6 kg',
      '0x10',
    ])('refuses %j', text => {
      expect(parseNumber(text, notation)).toEqual({error: 'notANumber'});
    });
  },
);

test.each([
  ['1,500', ENGLISH_PRICE, {value: 1500}],
  ['1.500', GERMAN_PRICE, {value: 1500}],
  ['1.500', ENGLISH_PRICE, {error: 'tooPrecise'}],
  ['0,500', ENGLISH_PRICE, {error: 'tooPrecise'}],
  ['18,144', {quantity: 'weight'}, {value: 18.144}],
])(
  'a lone separator before three digits: %s with %j',
  (text, notation, expected) => {
    expect(parseNumber(text, notation)).toEqual(expected);
  },
);

test.each([
  ['', {error: 'required'}],
  ['0', {error: 'tooSmall'}],
  ['0,5', {value: 0.5}],
  ['1.25', {error: 'tooPrecise'}],
  ['100', {value: 100}],
  ['100.5', {error: 'tooLarge'}],
])('a consumption of %j bags gives %j', (text, expected) => {
  expect(
    parseNumberWithinLimits(text, BAGS, NUMBER_LIMITS.consumptionBags),
  ).toEqual(expected);
});
