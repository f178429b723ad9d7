import {listPeriods} from '@domain/periods';
import type {Ledger} from '@domain/statistics/totals';
import {createSelector} from '@reduxjs/toolkit';
import {
  selectConsumptions,
  selectEntries,
  selectProfile,
  selectPurchases,
  selectToday,
} from './householdSelectors';

/** The seasons and gaps that contain an entry or today, newest first. */
export const selectPeriods = createSelector(
  [selectEntries, selectToday, selectProfile],
  listPeriods,
);

export const selectLedger = createSelector(
  [selectPurchases, selectConsumptions],
  (purchases, consumptions): Ledger => ({purchases, consumptions}),
);
