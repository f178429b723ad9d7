import {ApiFailure} from '@api/ApiFailure';
import type {Schemas} from '@api/apiTypes';
import {createAuthorizedClient} from '@api/authorizedClient';
import {createHttpClient} from '@api/httpClient';
import type {AppThunk} from '@store/createStore';
import {beginSession, endSession, startSync, stopSync} from './sessionThunks';
import {removeSyncedData} from './storageCleanup';

/* These thunks reject with `ApiFailure`, or with the error of the phone's storage. */

export function signIn(body: Schemas['LoginInput']): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const sendRequest = createHttpClient(services);
    const session = await sendRequest('post', '/auth/login', {body});
    await dispatch(beginSession(session, {isNewAccount: false}));
  };
}

/** Works offline. Rejects, and stays signed in, while changes exist in memory only. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, householdStorage}) => {
    await householdStorage?.flush();
    const tokens = await services.tokenStore.load().catch(() => null);
    await dispatch(endSession(removeSyncedData));
    if (tokens) {
      const body = {refreshToken: tokens.refreshToken};
      // If this fails, the server's session expires by itself; the phone has no copy of its tokens.
      createHttpClient(services)('post', '/auth/logout', {body}).catch(
        () => undefined,
      );
    }
  };
}

export function deleteAccount(password: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    // A running sync would take the deletion for an expired session, and keep unsynced records.
    await dispatch(stopSync());
    try {
      const sendRequest = createAuthorizedClient(services);
      await sendRequest('delete', '/account', {body: {password}});
    } catch (error) {
      dispatch(startSync());
      throw error;
    }
    await dispatch(endSession(storage => storage.clear(), 'accountDeleted'));
  };
}

/** Resolves to everything that the server holds for the account, after a sync. */
export function fetchAccountExport(): AppThunk<
  Promise<Schemas['AccountExport']>
> {
  return async (_dispatch, _getState, {sync}) => {
    if (!sync || !(await sync.syncNow())) {
      throw new ApiFailure('unreachable');
    }
    return sync.sendRequest('get', '/export', {});
  };
}
