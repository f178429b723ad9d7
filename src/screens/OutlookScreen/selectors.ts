import {calculateStockCurve} from '@domain/forecast/stockCurve';
import {calculateSeasonSpending} from '@domain/statistics/budget';
import {toCents, toGrams} from '@domain/units';
import {createSelector} from '@reduxjs/toolkit';
import {selectForecast, selectOrder} from '@store/forecastSelectors';
import {
  selectCurrentPeriod,
  selectDefaultBagType,
  selectEntries,
  selectProfile,
  selectPurchases,
} from '@store/householdSelectors';
import {selectPace, selectRunOut} from '@store/stockSelectors';

const selectSpending = createSelector(
  [selectPurchases, selectCurrentPeriod, selectProfile],
  (purchases, {seasonYear}, profile) => ({
    spentCents: calculateSeasonSpending(purchases, seasonYear, profile)
      .spentCents,
    budgetCents: profile.annualBudget && toCents(profile.annualBudget),
  }),
);

/** Null with too little data. */
export const selectOutlook = createSelector(
  [
    selectForecast,
    selectOrder,
    selectDefaultBagType,
    selectEntries,
    selectPace,
    selectRunOut,
    selectSpending,
  ],
  (forecast, order, bagType, entries, {today, stockGrams}, runOut, spending) =>
    forecast &&
    order &&
    bagType && {
      forecast,
      order,
      spending,
      today,
      bagGrams: toGrams(bagType.weightKg),
      curve: calculateStockCurve(entries, stockGrams, forecast, today),
      paceRunOutDay:
        runOut.status === 'estimated' && !runOut.outlastsSeason
          ? runOut.day
          : null,
    },
);

export type Outlook = NonNullable<ReturnType<typeof selectOutlook>>;
