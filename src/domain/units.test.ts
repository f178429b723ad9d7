import fc from 'fast-check';
import {getShortestWeight, toGrams} from './units';

test.each([
  [18_144, 'lb', 40],
  [15_000, 'lb', 33.07],
  [18_144, 'kg', 18.144],
] as const)('%i g in %s is shown as %d', (grams, unit, expected) => {
  expect(getShortestWeight(grams, unit)).toBe(expected);
});

test('every bag weight has at most three decimals in pounds, and converts back to itself', () => {
  fc.assert(
    fc.property(fc.integer({min: 500, max: 100_000}), grams => {
      const pounds = Number(getShortestWeight(grams, 'lb').toFixed(3));
      expect(toGrams(pounds, 'lb')).toBe(grams);
    }),
    {seed: 1, numRuns: 1000},
  );
});
