import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LoadedHousehold} from '@storage/householdStorage';
import {
  DEFAULT_LOCAL_SETTINGS,
  type LocalSettings,
} from '@storage/localSettings';

type LoadFailure = 'readFailed' | 'newerFormat';

interface StorageState {
  status: 'closed' | 'loading' | 'ready' | LoadFailure;
  /** True while changes exist in memory only, because the last write failed. */
  hasWriteFailed: boolean;
  settings: LocalSettings;
}

const initialState: StorageState = {
  status: 'closed',
  hasWriteFailed: false,
  settings: DEFAULT_LOCAL_SETTINGS,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    loadStarted: state => {
      state.status = 'loading';
    },
    loadSucceeded: (state, action: PayloadAction<LoadedHousehold>) => {
      state.status = 'ready';
      state.settings = action.payload.settings;
    },
    loadFailed: (state, action: PayloadAction<LoadFailure>) => {
      state.status = action.payload;
    },
    writeSettled: (state, action: PayloadAction<{hasFailed: boolean}>) => {
      state.hasWriteFailed = action.payload.hasFailed;
    },
    settingsChanged: (state, action: PayloadAction<Partial<LocalSettings>>) => {
      Object.assign(state.settings, action.payload);
    },
    householdClosed: () => initialState,
  },
});

export const {
  householdClosed,
  loadFailed,
  loadStarted,
  loadSucceeded,
  settingsChanged,
  writeSettled,
} = storageSlice.actions;
