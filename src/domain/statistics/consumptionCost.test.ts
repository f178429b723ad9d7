import {
  buildBagType,
  buildConsumption,
  buildPurchase,
  CELLAR,
} from '@dev/testing/recordBuilders';
import type {Consumption, Purchase} from '../records';
import {DEFAULT_SEASON_MONTHS, getSeason} from '../season';
import {calculateConsumptionCost} from './consumptionCost';

const IN_CELLAR = {locationId: CELLAR.id};
const PREMIUM = {bagTypeId: buildBagType({name: 'Premium'}).id};

function getCost(purchases: Purchase[], ...consumptions: Consumption[]) {
  return calculateConsumptionCost(
    {purchases, consumptions},
    getSeason(2026, DEFAULT_SEASON_MONTHS),
  );
}

describe('calculateConsumptionCost', () => {
  it('uses the average of the location and bag type, weighted by kg', () => {
    const purchases = [
      buildPurchase('2026-07-01', {bags: 30, totalPrice: 180}),
      buildPurchase('2026-08-01', {...IN_CELLAR, totalPrice: 20}),
      buildPurchase('2026-09-01', {...PREMIUM, totalPrice: 20}),
      buildPurchase('2026-10-01', {bags: 10, totalPrice: 80}),
    ];
    expect(getCost(purchases, buildConsumption('2026-11-01'))).toBe(650);
  });

  it('counts a purchase of the same day and ignores later ones', () => {
    const purchases = [
      buildPurchase('2026-10-01', {totalPrice: 6}),
      buildPurchase('2026-11-01', {totalPrice: 8}),
      buildPurchase('2026-11-02', {totalPrice: 20}),
    ];
    expect(getCost(purchases, buildConsumption('2026-11-01'))).toBe(700);
  });

  it('falls back to the same bag type at other locations', () => {
    const purchases = [
      buildPurchase('2026-10-01', {bags: 66, totalPrice: 462}),
      buildPurchase('2026-10-01', {...IN_CELLAR, ...PREMIUM, totalPrice: 20}),
    ];
    const consumption = buildConsumption('2026-10-03', {...IN_CELLAR, bags: 3});
    expect(getCost(purchases, consumption)).toBe(2100);
  });

  it('falls back to all purchases for bags burned before any was bought', () => {
    const purchases = [
      buildPurchase('2026-12-01', {totalPrice: 6}),
      buildPurchase('2026-12-02', {...PREMIUM, totalPrice: 9}),
    ];
    expect(getCost(purchases, buildConsumption('2026-11-01'))).toBe(750);
  });

  it('ignores consumptions outside the range', () => {
    const purchases = [buildPurchase('2026-07-01')];
    expect(getCost(purchases, buildConsumption('2026-09-30'))).toBe(0);
  });

  it('is null without purchases', () => {
    expect(getCost([], buildConsumption('2026-11-01'))).toBeNull();
  });
});
