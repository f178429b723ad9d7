import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '@services/services';
import type {HouseholdStorage} from '@storage/householdStorage';
import {reduceHousehold} from './householdReducer';
import {storageSlice} from './storageSlice';
import {createTodayState, todaySlice} from './todaySlice';

const rootReducer = combineReducers({
  household: reduceHousehold,
  storage: storageSlice.reducer,
  today: todaySlice.reducer,
});

export interface ThunkContext {
  services: Services;
  /** The open household's storage. Null until it has loaded. */
  householdStorage: HouseholdStorage | null;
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
  const context: ThunkContext = {services, householdStorage: null};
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
