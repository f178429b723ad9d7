import {listPeriods} from '@domain/periods';
import type {Period} from '@domain/season';
import {calculateStatistics} from '@domain/statistics/statistics';
import type {Ledger} from '@domain/statistics/totals';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from './createStore';
import {
  selectConsumptions,
  selectEntries,
  selectProfile,
  selectPurchases,
  selectToday,
} from './householdSelectors';
import {selectPace} from './stockSelectors';

/** The seasons and gaps that contain an entry or today, newest first. */
export const selectPeriods = createSelector(
  [selectEntries, selectToday, selectProfile],
  listPeriods,
);

export const selectLedger = createSelector(
  [selectPurchases, selectConsumptions],
  (purchases, consumptions): Ledger => ({purchases, consumptions}),
);

/** Everything that the Statistics tab shows for `period`, or for all time if it is null. */
export const selectStatistics = createSelector(
  [
    selectLedger,
    selectProfile,
    selectPace,
    (_state: RootState, period: Period | null) => period,
  ],
  calculateStatistics,
);
