import {
  buildBagType,
  buildConsumption,
  buildPurchase,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {filterByKind} from './entries';
import {chooseBurnSource, listBurnSources} from './quickBurn';
import {calculateStock} from './stock';

const SMALL_BAG = buildBagType({name: 'Small', weightKg: 10});
const SMALL = {bagTypeId: SMALL_BAG.id, weightKgPerBag: 10};
const DAY = '2027-01-04';

function describeSource(
  entries,
  rememberedLocationId = null,
  locations = [GARAGE, CELLAR],
) {
  const sources = listBurnSources({
    locations,
    bagTypes: [STANDARD_BAG, SMALL_BAG],
    defaultBagType: STANDARD_BAG,
    stock: calculateStock(entries),
  });
  const source = chooseBurnSource(
    sources,
    filterByKind(entries, 'consumption'),
    rememberedLocationId,
  );
  return `${source.location.name} ${source.bagType.name}`;
}

test('uses the remembered location, with the default type if it is empty', () => {
  expect(describeSource([buildPurchase(DAY)], CELLAR.id)).toBe(
    'Cellar Standard',
  );
});

test('starts with the location that has stock', () => {
  expect(describeSource([buildPurchase(DAY, {locationId: CELLAR.id})])).toBe(
    'Cellar Standard',
  );
});

test('starts with the location of the latest consumption', () => {
  const entries = [
    buildPurchase(DAY),
    buildConsumption(DAY, {locationId: CELLAR.id}),
  ];
  expect(describeSource(entries)).toBe('Cellar Standard');
});

test('ignores a remembered location that is archived', () => {
  expect(
    describeSource([], CELLAR.id, [GARAGE, {...CELLAR, archived: true}]),
  ).toBe('Garage Standard');
});

test.each([
  [2, 'Garage Small'],
  [1, 'Garage Standard'],
])('after burning one of %d small bags, uses %s', (bags, expected) => {
  const entries = [
    buildPurchase(DAY),
    buildPurchase(DAY, {...SMALL, bags}),
    buildConsumption(DAY, SMALL),
  ];
  expect(describeSource(entries, GARAGE.id)).toBe(expected);
});
