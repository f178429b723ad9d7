import {
  compareWithPace,
  findEarlyRunOut,
} from '@domain/forecast/paceComparison';
import {createSelector} from '@reduxjs/toolkit';
import {selectForecast, selectOrder} from '@store/forecastSelectors';
import {selectBagTypes, selectLocations} from '@store/householdSelectors';
import {
  selectPace,
  selectRestock,
  selectRunOut,
  selectStock,
} from '@store/stockSelectors';
import {listLocationStocks} from '@domain/locationStock';

const selectOutlook = createSelector(
  [selectForecast, selectOrder, selectPace, selectRunOut],
  (forecast, order, pace, runOut) =>
    forecast &&
    order && {
      order,
      difference: compareWithPace(forecast, pace),
      earlyRunOut: findEarlyRunOut(forecast, runOut, pace.today),
    },
);

const selectLocationStocks = createSelector(
  [selectLocations, selectBagTypes, selectStock],
  listLocationStocks,
);

export const selectStockOverview = createSelector(
  [
    selectStock,
    selectPace,
    selectRunOut,
    selectRestock,
    selectOutlook,
    selectLocationStocks,
  ],
  (stock, pace, runOut, restock, outlook, locationStocks) => ({
    stock,
    pace,
    runOut,
    restock,
    outlook,
    locationStocks,
  }),
);

export type StockOverview = ReturnType<typeof selectStockOverview>;
