import {calculateForecast} from '@domain/forecast/forecast';
import {calculateOrder} from '@domain/forecast/order';
import {getEarliestRunOutDay, type Shortage} from '@domain/forecast/reminder';
import {createSelector} from '@reduxjs/toolkit';
import {
  selectConsumptions,
  selectDefaultBagType,
  selectLatestPricedPurchase,
  selectCurrentPeriod,
  selectProfile,
  selectPurchases,
  selectToday,
} from './householdSelectors';
import {selectRunOut, selectStock} from './stockSelectors';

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

export const selectShortage = createSelector(
  [selectRunOut, selectForecast, selectCurrentPeriod, selectPurchases],
  (runOut, forecast, {seasonYear}, purchases): Shortage | null => {
    const runOutDay = getEarliestRunOutDay(runOut, forecast);
    const latestPurchaseId = purchases.at(-1)?.id ?? null;
    return runOutDay === null
      ? null
      : {runOutDay, seasonYear, latestPurchaseId};
  },
);
