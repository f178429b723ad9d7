import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CodeRequest} from '@storage/sessionStorage';

/** What the Welcome screen says about the previous session. */
export type SessionNotice = 'expired' | 'accountDeleted' | 'passwordChanged';

interface SignedOutDetails {
  notice?: SessionNotice;
  /** Prefills the sign-in form. */
  email?: string;
}

interface SessionState extends SignedOutDetails {
  status: 'launching' | 'signedOut' | 'signedIn' | 'closing';
  codeRequest: CodeRequest | null;
}

const initialState: SessionState = {status: 'launching', codeRequest: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (): SessionState => ({status: 'signedIn', codeRequest: null}),
    sessionClosing: state => {
      state.status = 'closing';
    },
    signedOut: (
      {codeRequest},
      action: PayloadAction<SignedOutDetails>,
    ): SessionState => ({status: 'signedOut', codeRequest, ...action.payload}),
    codeRequestChanged: (state, action: PayloadAction<CodeRequest | null>) => {
      state.codeRequest = action.payload;
    },
  },
});

export const {codeRequestChanged, sessionClosing, signedIn, signedOut} =
  sessionSlice.actions;
