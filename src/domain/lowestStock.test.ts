import {
  buildBagType,
  buildConsumption,
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {parseIsoDate} from './calendar';
import {findLowestStock} from './lowestStock';

const HOLDING = {locationId: GARAGE.id, bagTypeId: STANDARD_BAG.id};
const FIRST_DAY = parseIsoDate('2026-10-15');

it('is the current stock when no entry follows', () => {
  const entries = [buildPurchase('2026-09-01', {bags: 10})];
  expect(findLowestStock(entries, HOLDING, FIRST_DAY)).toEqual({
    bags: 10,
    day: FIRST_DAY,
    isCurrent: true,
  });
});

it('finds a later day on which the stock was used up', () => {
  const entries = [
    buildPurchase('2026-09-01', {bags: 10}),
    buildConsumption('2026-12-01', {bags: 10}),
    buildPurchase('2027-01-01', {bags: 66}),
  ];
  expect(findLowestStock(entries, HOLDING, FIRST_DAY)).toEqual({
    bags: 0,
    day: parseIsoDate('2026-12-01'),
    isCurrent: false,
  });
});

it('is zero before the first purchase', () => {
  const entries = [buildPurchase('2026-11-01', {bags: 10})];
  expect(findLowestStock(entries, HOLDING, FIRST_DAY).bags).toBe(0);
});

it('ignores a negative stock before the first day', () => {
  const entries = [
    buildConsumption('2026-09-01', {bags: 2}),
    buildPurchase('2026-09-02', {bags: 10}),
  ];
  expect(findLowestStock(entries, HOLDING, FIRST_DAY).bags).toBe(8);
});

it('counts a purchase for its whole day', () => {
  const entries = [
    buildConsumption('2026-10-15', {bags: 2}),
    buildPurchase('2026-10-15', {bags: 10}),
  ];
  expect(findLowestStock(entries, HOLDING, FIRST_DAY).bags).toBe(8);
});

it('counts bags that were moved away', () => {
  const entries = [
    buildPurchase('2026-09-01', {bags: 10}),
    buildTransfer('2026-11-01', {bags: 4}),
  ];
  expect(findLowestStock(entries, HOLDING, FIRST_DAY).bags).toBe(6);
});

it('ignores other locations and bag types', () => {
  const entries = [
    buildPurchase('2026-09-01', {locationId: CELLAR.id}),
    buildPurchase('2026-09-01', {bagTypeId: buildBagType().id}),
  ];
  expect(findLowestStock(entries, HOLDING, FIRST_DAY).bags).toBe(0);
});
