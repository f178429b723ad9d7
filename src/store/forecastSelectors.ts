import {calculateForecast} from '@domain/forecast/forecast';
import {calculateOrder} from '@domain/forecast/order';
import {createSelector} from '@reduxjs/toolkit';
import {
  selectConsumptions,
  selectDefaultBagType,
  selectLatestPricedPurchase,
  selectProfile,
  selectToday,
} from './householdSelectors';
import {selectStock} from './stockSelectors';

export const selectForecast = createSelector(
  [selectConsumptions, selectStock, selectProfile, selectToday],
  (consumptions, stock, profile, today) =>
    calculateForecast(consumptions, stock.grams, profile, today),
);

export const selectOrder = createSelector(
  [
    selectForecast,
    selectStock,
    selectDefaultBagType,
    selectLatestPricedPurchase,
  ],
  (forecast, stock, bagType, latestPurchase) =>
    forecast &&
    bagType &&
    calculateOrder(forecast, stock.grams, bagType, latestPurchase),
);
