import type {Schemas} from '@api/apiTypes';
import {createHttpClient} from '@api/httpClient';
import {saveCodeRequest, type CodeTarget} from '@storage/sessionStorage';
import type {AppThunk} from '@store/createStore';
import {codeRequestChanged, signedOut} from '@store/sessionSlice';
import {signIn} from './accountThunks';
import {beginSession} from './sessionThunks';

/* The flows that mail a 6-digit code. These thunks reject with `ApiFailure`. */

/** Null ends the flow. */
export function setCodeRequest(
  target: CodeTarget | null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const request = target && {
      ...target,
      sentTime: services.clock.getTime(),
    };
    dispatch(codeRequestChanged(request));
    // Without the stored copy the flow still works, until the app is killed.
    await saveCodeRequest(services.keyValueStorage, request).catch(
      () => undefined,
    );
  };
}

/** Resolves to the registration's id. */
export function registerAccount(
  body: Schemas['RegisterInput'],
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, {services}) => {
    const sendRequest = createHttpClient(services);
    const {registrationId} = await sendRequest('post', '/auth/register', {
      body,
    });
    await dispatch(setCodeRequest({email: body.email, registrationId}));
    return registrationId;
  };
}

export function verifyRegistration(
  body: Schemas['VerifyInput'],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const sendRequest = createHttpClient(services);
    const session = await sendRequest('post', '/auth/verify', {body});
    await dispatch(beginSession(session, {isNewAccount: true}));
  };
}

/** Mails a new code for the registration or, without a `registrationId`, for a password reset. */
export function requestCode({
  email,
  registrationId,
}: CodeTarget): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const sendRequest = createHttpClient(services);
    await (registrationId
      ? sendRequest('post', '/auth/resend', {body: {registrationId}})
      : sendRequest('post', '/auth/forgot', {body: {email}}));
    await dispatch(setCodeRequest({email, registrationId}));
  };
}

/** Sets the password and signs in. Resolves to false if only the sign-in failed. */
export function resetPassword(
  body: Schemas['ResetInput'],
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {services}) => {
    const {email, password} = body;
    await createHttpClient(services)('post', '/auth/reset', {body});
    try {
      await dispatch(signIn({email, password}));
      return true;
    } catch {
      dispatch(signedOut({notice: 'passwordChanged', email}));
      return false;
    }
  };
}
