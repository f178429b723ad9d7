import {getFailureCode} from '@api/ApiFailure';
import type {Schemas} from '@api/apiTypes';
import {convertProfile} from '@api/recordApi';
import {REMINDER_ID} from '@domain/forecast/reminder';
import type {Household} from '@domain/household';
import type {HouseholdStorage} from '@storage/householdStorage';
import type {LocalSettings} from '@storage/localSettings';
import {
  loadCodeRequest,
  loadSession,
  saveCodeRequest,
  saveSession,
} from '@storage/sessionStorage';
import type {AppThunk} from '@store/createStore';
import {selectLocalSettings} from '@store/householdSelectors';
import {
  codeRequestChanged,
  sessionClosing,
  signedIn,
  signedOut,
  type SessionNotice,
} from '@store/sessionSlice';
import {householdClosed, loadFailed} from '@store/storageSlice';
import {
  openHousehold,
  storeRecords,
  updateLocalSettings,
} from '@store/storageThunks';
import {removeSyncedData, requeueAllRecords} from './storageCleanup';
import {SyncRunner} from './SyncRunner';

type CleanUpStorage = (
  storage: HouseholdStorage,
  household: Household,
  settings: LocalSettings,
) => Promise<void>;

export function startSync(): AppThunk {
  return (dispatch, getState, context) => {
    const runner = new SyncRunner({
      dispatch,
      getState,
      services: context.services,
      onSessionFailure: error => void dispatch(expireSession(error)),
    });
    context.sync = runner;
    runner.start();
  };
}

export function stopSync(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, context) => {
    const {sync} = context;
    context.sync = null;
    await sync?.stop();
  };
}

/** Opens the stored session without using the network. A storage failure is left in `storage.status`. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {keyValueStorage}}) => {
    try {
      const session = await loadSession(keyValueStorage);
      if (!session) {
        dispatch(codeRequestChanged(await loadCodeRequest(keyValueStorage)));
        dispatch(householdClosed());
        dispatch(signedOut({}));
        return;
      }
      await dispatch(openHousehold(session.userId));
    } catch {
      dispatch(loadFailed('readFailed'));
    }
    if (getState().storage.status !== 'ready') {
      return;
    }
    // The profile is missing after a kill during sign-in.
    if (!getState().household.profile) {
      void dispatch(updateLocalSettings({isRestoring: true}));
    }
    dispatch(signedIn());
    dispatch(startSync());
  };
}

/** Stores and opens the session that the server has issued. */
export function beginSession(
  {profile, ...tokens}: Schemas['Session'],
  {isNewAccount}: {isNewAccount: boolean},
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    // A session that a failed sign-out left behind must never be opened with these tokens.
    await saveSession(services.keyValueStorage, null);
    await services.tokenStore.save(tokens);
    await saveCodeRequest(services.keyValueStorage, null);
    await saveSession(services.keyValueStorage, {userId: profile.id});
    await dispatch(openHousehold(profile.id));
    if (getState().storage.status !== 'ready') {
      return;
    }
    if (!isNewAccount && !selectLocalSettings(getState()).syncPosition) {
      void dispatch(updateLocalSettings({isRestoring: true}));
    }
    // A profile that the phone kept can be newer, and is left for the sync to merge.
    if (!getState().household.profile) {
      void dispatch(storeRecords([convertProfile(profile)]));
    }
    dispatch(signedIn());
    dispatch(startSync());
  };
}

/** Stops the sync, closes the household and then runs `cleanUpStorage` on what it held. */
export function endSession(
  cleanUpStorage: CleanUpStorage,
  notice?: SessionNotice,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const {householdStorage, services} = context;
    if (!householdStorage || getState().session.status !== 'signedIn') {
      return;
    }
    dispatch(sessionClosing());
    await dispatch(stopSync());
    const {household, storage} = getState();
    context.householdStorage = null;
    dispatch(householdClosed());
    // If this fails, the next launch finds a session without tokens and expires it.
    await cleanUpStorage(householdStorage, household, storage.settings)
      .then(() => saveSession(services.keyValueStorage, null))
      .catch(() => undefined);
    await Promise.allSettled([
      services.tokenStore.clear(),
      services.notifications.cancel(REMINDER_ID),
      services.files.removeTemporaryFiles(),
    ]);
    const email = notice === 'expired' ? household.profile?.email : undefined;
    dispatch(signedOut({notice, email}));
  };
}

function expireSession(error: unknown): AppThunk<Promise<void>> {
  const isServerRestored = getFailureCode(error) === 'server_restored';
  return endSession(
    isServerRestored ? requeueAllRecords : removeSyncedData,
    'expired',
  );
}
