import type {AppThunk} from './createStore';
import {timeZoneChanged} from './householdReducer';
import {createTodayState, todayChanged} from './todaySlice';

/** Call at midnight and on resume. */
export function refreshToday(): AppThunk {
  return (dispatch, getState, {services}) => {
    const today = createTodayState(services.clock.getTime());
    if (today.timezoneOffset !== getState().today.timezoneOffset) {
      dispatch(timeZoneChanged());
    }
    dispatch(todayChanged(today));
  };
}
