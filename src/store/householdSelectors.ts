import type {Day} from '@domain/calendar';
import {filterActive, getDefaultBagType} from '@domain/catalog';
import {filterByKind} from '@domain/entries';
import {findLatestPricedPurchase} from '@domain/prices';
import type {BagType, Entry, Location, Profile} from '@domain/records';
import {getPeriod} from '@domain/season';
import {createSelector} from '@reduxjs/toolkit';
import type {LocalSettings} from '@storage/localSettings';
import type {RootState} from './createStore';

export function selectToday(state: RootState): Day {
  return state.today.day;
}

export function selectLocalSettings(state: RootState): LocalSettings {
  return state.storage.settings;
}

/** For signed-in screens, which are mounted only while a profile exists. */
export function selectProfile(state: RootState): Profile {
  const {profile} = state.household;
  if (!profile) {
    throw new Error('household.profile is null: no household is open');
  }
  return profile;
}

export function selectEntries(state: RootState): readonly Entry[] {
  return state.household.entries;
}

export function selectBagTypes(state: RootState): readonly BagType[] {
  return state.household.bagTypes;
}

export function selectLocations(state: RootState): readonly Location[] {
  return state.household.locations;
}

export const selectActiveBagTypes = createSelector([selectBagTypes], bagTypes =>
  filterActive(bagTypes),
);

export const selectActiveLocations = createSelector(
  [selectLocations],
  locations => filterActive(locations),
);

export const selectBagTypesById = createSelector(
  [selectBagTypes],
  bagTypes => new Map(bagTypes.map(bagType => [bagType.id, bagType])),
);

export const selectLocationsById = createSelector(
  [selectLocations],
  locations => new Map(locations.map(location => [location.id, location])),
);

export const selectPurchases = createSelector([selectEntries], entries =>
  filterByKind(entries, 'purchase'),
);

export const selectConsumptions = createSelector([selectEntries], entries =>
  filterByKind(entries, 'consumption'),
);

export const selectLatestPricedPurchase = createSelector(
  [selectPurchases],
  findLatestPricedPurchase,
);

export const selectDefaultBagType = createSelector(
  [selectBagTypes, selectPurchases],
  getDefaultBagType,
);

/** The season or off-season gap that contains today. */
export const selectCurrentPeriod = createSelector(
  [selectToday, selectProfile],
  getPeriod,
);
