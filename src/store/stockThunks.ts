import type {BurnSource} from '@domain/quickBurn';
import type {LiveRecord} from '@domain/records';
import type {AppThunk} from './createStore';
import {selectLocalSettings} from './householdSelectors';
import {saveRecords} from './recordThunks';
import {updateLocalSettings} from './storageThunks';

export function rememberBurnLocation(locationId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectLocalSettings(getState()).quickBurnLocationId !== locationId) {
      dispatch(updateLocalSettings({quickBurnLocationId: locationId}));
    }
  };
}

export function burnOneBag({
  location,
  bagType,
}: BurnSource): AppThunk<LiveRecord[]> {
  return (dispatch, _getState, {services}) => {
    dispatch(rememberBurnLocation(location.id));
    return dispatch(
      saveRecords([
        {
          kind: 'consumption',
          at: new Date(services.clock.getTime()).toISOString(),
          locationId: location.id,
          bagTypeId: bagType.id,
          bags: 1,
          weightKgPerBag: bagType.weightKg,
          note: null,
        },
      ]),
    );
  };
}
