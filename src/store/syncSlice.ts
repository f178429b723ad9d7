import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {householdClosed} from './storageSlice';

export interface SyncProgress {
  direction: 'upload' | 'download';
  doneCount: number;
  totalCount: number;
}

type SyncOutcome = 'succeeded' | 'unreachable' | 'rateLimited';

interface SyncSliceState {
  /** As the phone reports it. It never prevents a request, because it can be wrong. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Null until a sync has ended since launch or since `isOnline` changed. */
  lastOutcome: SyncOutcome | null;
  /** Set only for transfers that take several batches or pages. */
  progress: SyncProgress | null;
}

const initialState: SyncSliceState = {
  isOnline: true,
  isSyncing: false,
  lastOutcome: null,
  progress: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged: (state, action: PayloadAction<boolean>) => {
      state.isOnline = action.payload;
      state.lastOutcome = null;
    },
    syncStarted: state => {
      state.isSyncing = true;
    },
    syncProgressed: (state, action: PayloadAction<SyncProgress>) => {
      state.progress = action.payload;
    },
    syncEnded: (state, action: PayloadAction<SyncOutcome | null>) => {
      state.isSyncing = false;
      state.lastOutcome = action.payload;
      state.progress = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(householdClosed, () => initialState);
  },
});

export const {connectivityChanged, syncEnded, syncProgressed, syncStarted} =
  syncSlice.actions;
