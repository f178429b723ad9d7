import {
  buildBagType,
  buildConsumption,
  buildLocation,
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {
  conflictsWithStock,
  countEntries,
  findDuplicate,
  getItemStock,
  isLastActive,
} from './catalog';
import {calculateStock} from './stock';

const ARCHIVED_SHED = buildLocation({name: 'Abri côté sud', archived: true});
const PURCHASE = buildPurchase('2027-01-04', {bags: 10});

test.each(['abri côté sud', 'ABRI COTE SUD', 'Abri  côté sud '])(
  '"%s" duplicates an archived name',
  name => {
    expect(findDuplicate([GARAGE, ARCHIVED_SHED], name)).toBe(ARCHIVED_SHED);
  },
);

test('an item may keep a name that another phone also created', () => {
  const secondGarage = buildLocation({name: 'Garage'});
  expect(
    findDuplicate([GARAGE, secondGarage], 'garage', secondGarage),
  ).toBeUndefined();
});

test('an item may not take the name of another', () => {
  expect(findDuplicate([GARAGE, CELLAR], 'Garage', CELLAR)).toBe(GARAGE);
});

test.each([
  ['beside an archived one', GARAGE, [GARAGE, ARCHIVED_SHED], true],
  ['beside an active one', GARAGE, [GARAGE, CELLAR], false],
  ['that is itself archived', ARCHIVED_SHED, [ARCHIVED_SHED], false],
])('isLastActive for an item %s', (_description, item, items, expected) => {
  expect(isLastActive(item, items)).toBe(expected);
});

test('a move is an entry of its destination', () => {
  expect(countEntries(CELLAR, [PURCHASE, buildTransfer('2027-01-05')])).toBe(1);
});

test('a bag type counts only its own entries', () => {
  expect(
    [STANDARD_BAG, buildBagType()].map(item => countEntries(item, [PURCHASE])),
  ).toEqual([1, 0]);
});

test('a bag type has the stock of all locations, and a location only its own', () => {
  const stock = calculateStock([
    PURCHASE,
    buildTransfer('2027-01-05', {bags: 4}),
  ]);
  expect(
    [STANDARD_BAG, CELLAR].map(item => getItemStock(item, stock).bags),
  ).toEqual([10, 4]);
});

describe('conflictsWithStock', () => {
  test('is true for a new weight while bags are in stock', () => {
    expect(
      conflictsWithStock(STANDARD_BAG, 10, calculateStock([PURCHASE])),
    ).toBe(true);
  });

  test('is false once all bags are burned', () => {
    const stock = calculateStock([
      PURCHASE,
      buildConsumption('2027-01-05', {bags: 10}),
    ]);
    expect(conflictsWithStock(STANDARD_BAG, 10, stock)).toBe(false);
  });

  test.each([
    ['an unchanged weight', 10],
    ['a return to the weight of the bags in stock', 15],
  ])('is false for %s', (_description, weightKg) => {
    const bagType = {...STANDARD_BAG, weightKg: 10};
    expect(
      conflictsWithStock(bagType, weightKg, calculateStock([PURCHASE])),
    ).toBe(false);
  });
});
