import {calculateDailyRate} from '@domain/dailyRate';
import {listBurnSources} from '@domain/quickBurn';
import {suggestRestock} from '@domain/restock';
import {estimateRunOut, type Pace} from '@domain/runOut';
import {calculateStock} from '@domain/stock';
import {createSelector} from '@reduxjs/toolkit';
import {
  selectBagTypes,
  selectConsumptions,
  selectCurrentPeriod,
  selectDefaultBagType,
  selectEntries,
  selectLatestPricedPurchase,
  selectLocations,
  selectToday,
} from './householdSelectors';

export const selectStock = createSelector([selectEntries], calculateStock);

export const selectDailyRate = createSelector(
  [selectConsumptions, selectToday],
  calculateDailyRate,
);

export const selectPace = createSelector(
  [selectToday, selectCurrentPeriod, selectStock, selectDailyRate],
  (today, period, stock, dailyRate): Pace => ({
    today,
    period,
    stockGrams: stock.grams,
    dailyRate,
  }),
);

export const selectRunOut = createSelector(
  [selectPace, selectEntries, selectConsumptions],
  (pace, entries, consumptions) =>
    estimateRunOut(pace, {
      entryCount: entries.length,
      consumptionCount: consumptions.length,
    }),
);

export const selectRestock = createSelector(
  [selectPace, selectDefaultBagType, selectLatestPricedPurchase],
  suggestRestock,
);

export const selectBurnSources = createSelector(
  [selectLocations, selectBagTypes, selectDefaultBagType, selectStock],
  (locations, bagTypes, defaultBagType, stock) =>
    listBurnSources({locations, bagTypes, defaultBagType, stock}),
);
