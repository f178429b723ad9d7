import {getLocalDay, type Day} from '@domain/calendar';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface TodayState {
  day: Day;
  timezoneOffset: number;
}

export function createTodayState(time: number): TodayState {
  return {
    day: getLocalDay(time),
    timezoneOffset: new Date(time).getTimezoneOffset(),
  };
}

export const todaySlice = createSlice({
  name: 'today',
  initialState: createTodayState(0),
  reducers: {
    todayChanged: (_state, action: PayloadAction<TodayState>) => action.payload,
  },
});

export const {todayChanged} = todaySlice.actions;
