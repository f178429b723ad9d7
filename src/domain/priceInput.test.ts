import {getTotalCents} from './priceInput';

const DERIVED_PRICE = {
  price: 5.45,
  priceBasis: 'perBag',
  exactTotal: {bags: 66, cents: 36_000},
} as const;

it('takes a total as it is', () => {
  const input = {price: 349.05, priceBasis: 'total', exactTotal: null} as const;
  expect(getTotalCents(input, 66)).toBe(34_905);
});

it('multiplies a typed price per bag', () => {
  expect(getTotalCents({...DERIVED_PRICE, exactTotal: null}, 66)).toBe(35_970);
});

it('keeps the total that a price per bag was derived from', () => {
  expect(getTotalCents(DERIVED_PRICE, 66)).toBe(36_000);
});

it('multiplies a derived price per bag when the bags change', () => {
  expect(getTotalCents(DERIVED_PRICE, 10)).toBe(5450);
});
