import {
  applyRecords,
  EMPTY_HOUSEHOLD,
  listRecords,
  type Household,
} from '@domain/household';
import type {StoredRecord} from '@domain/records';
import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import {householdClosed, loadSucceeded} from './storageSlice';

export const recordsStored = createAction<readonly StoredRecord[]>(
  'household/recordsStored',
);
export const timeZoneChanged = createAction('household/timeZoneChanged');

/** Not a slice, because Immer would walk and freeze every entry on each change. */
export function reduceHousehold(
  household: Household = EMPTY_HOUSEHOLD,
  action: UnknownAction,
): Household {
  if (recordsStored.match(action)) {
    return applyRecords(household, action.payload);
  }
  if (loadSucceeded.match(action)) {
    return applyRecords(EMPTY_HOUSEHOLD, action.payload.records);
  }
  if (timeZoneChanged.match(action)) {
    return applyRecords(EMPTY_HOUSEHOLD, listRecords(household));
  }
  return householdClosed.match(action) ? EMPTY_HOUSEHOLD : household;
}
