import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {SendRequest} from '@api/apiTypes';
import type {Services} from '@services/services';
import type {HouseholdStorage} from '@storage/householdStorage';
import {reduceHousehold} from './householdReducer';
import {sessionSlice} from './sessionSlice';
import {storageSlice} from './storageSlice';
import {syncSlice} from './syncSlice';
import {createTodayState, todaySlice} from './todaySlice';

const rootReducer = combineReducers({
  household: reduceHousehold,
  session: sessionSlice.reducer,
  storage: storageSlice.reducer,
  sync: syncSlice.reducer,
  today: todaySlice.reducer,
});

export interface SyncControl {
  /** Sends a request as the signed-in user. */
  sendRequest: SendRequest;
  /** Resolves to whether a push and a pull that started after the call were completed. */
  syncNow(): Promise<boolean>;
  /** Starts a sync after a short delay, so that the change is rendered first. */
  scheduleSync(): void;
  /** Aborts all requests. Once it resolves, the sync writes nothing more. */
  stop(): Promise<void>;
}

export interface ThunkContext {
  services: Services;
  /** The open household's storage. Null until it has loaded. */
  householdStorage: HouseholdStorage | null;
  /** Null while nobody is signed in. */
  sync: SyncControl | null;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export function createStore(services: Services): AppStore {
  const context: ThunkContext = {services, householdStorage: null, sync: null};
  return configureStore({
    reducer: rootReducer,
    preloadedState: {today: createTodayState(services.clock.getTime())},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both development checks walk every entry on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
