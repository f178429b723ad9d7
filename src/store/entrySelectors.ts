import {filterByKind} from '@domain/entries';
import {chooseBurnSource} from '@domain/quickBurn';
import type {HoldingKey} from '@domain/stock';
import {suggestMove} from '@domain/suggestedMove';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from './createStore';
import {
  selectConsumptions,
  selectEntries,
  selectLocalSettings,
  selectLocations,
} from './householdSelectors';
import {selectBurnSources, selectStock} from './stockSelectors';

function selectLocationIdArgument(
  _state: RootState,
  locationId: string | undefined,
): string | undefined {
  return locationId;
}

/** Where a new entry takes its bags from: the same as "−1 bag burned", at `locationId` if it is given. */
export const selectSuggestedHolding = createSelector(
  [
    selectBurnSources,
    selectConsumptions,
    selectStock,
    selectLocalSettings,
    selectLocationIdArgument,
  ],
  (sources, consumptions, stock, settings, locationId): HoldingKey => {
    const source = chooseBurnSource(
      sources,
      consumptions,
      locationId ?? settings.quickBurnLocationId,
    );
    // An archived location is no burn source, but its last bags must be reachable.
    const archivedHolding =
      source?.location.id === locationId
        ? undefined
        : stock.holdings.find(
            holding => holding.locationId === locationId && holding.bags !== 0,
          );
    return {
      locationId: locationId ?? source?.location.id ?? '',
      bagTypeId: archivedHolding?.bagTypeId ?? source?.bagType.id ?? '',
    };
  },
);

export const selectSuggestedMove = createSelector(
  [selectLocations, selectStock, selectEntries, selectLocationIdArgument],
  (locations, stock, entries, fromLocationId) =>
    suggestMove(
      locations,
      stock,
      filterByKind(entries, 'transfer').at(-1),
      fromLocationId,
    ),
);
