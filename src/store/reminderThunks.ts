import {planReminder} from '@domain/forecast/reminder';
import {shallowEqual} from 'react-redux';
import type {AppThunk} from './createStore';
import {selectShortage} from './forecastSelectors';
import {selectLocalSettings} from './householdSelectors';
import {updateLocalSettings} from './storageThunks';

/** Updates the stored reminder from the current entries and settings. */
export function replanReminder(): AppThunk {
  return (dispatch, getState, {services}) => {
    const {reminder: previous, reminderLeadDays} =
      selectLocalSettings(getState());
    const reminder =
      reminderLeadDays &&
      planReminder(
        selectShortage(getState()),
        reminderLeadDays,
        previous,
        services.clock.getTime(),
      );
    if (!shallowEqual(reminder, previous)) {
      void dispatch(updateLocalSettings({reminder}));
    }
  };
}
