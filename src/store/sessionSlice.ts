import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LastSignIn, Profile} from '../sync/session';

export interface SessionState {
  /** `locked`: another tab has the storage. `failed`: the storage cannot be read. */
  status: 'loading' | 'locked' | 'failed' | 'signedOut' | 'signedIn';
  profile: Profile | null;
  /** Where the last sign-in code was requested. */
  lastSignIn: LastSignIn | null;
  /** True when a 401 ended the session. */
  hasExpired: boolean;
}

export interface SessionClosure {
  status: Exclude<SessionState['status'], 'signedIn'>;
  hasExpired?: boolean;
}

const initialState: SessionState = {
  status: 'loading',
  profile: null,
  lastSignIn: null,
  hasExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened(state, {payload}: PayloadAction<Profile>) {
      state.status = 'signedIn';
      state.profile = payload;
      state.hasExpired = false;
    },
    sessionClosed(state, {payload}: PayloadAction<SessionClosure>) {
      state.status = payload.status;
      state.profile = null;
      state.hasExpired = payload.hasExpired ?? false;
    },
    profileChanged(state, {payload}: PayloadAction<Profile>) {
      state.profile = payload;
    },
    lastSignInChanged(state, {payload}: PayloadAction<LastSignIn | null>) {
      state.lastSignIn = payload;
    },
  },
});

export const {sessionOpened, sessionClosed, profileChanged, lastSignInChanged} =
  sessionSlice.actions;
