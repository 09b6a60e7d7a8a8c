import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Failure} from '../api/failures';
import {sessionClosed} from './sessionSlice';

export interface SyncState {
  /** A network is attached. The server may still be unreachable. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Null until the first pull completes. */
  lastSyncedAt: string | null;
  /** Why the last round failed. */
  failure: Failure | null;
  /** From 0 to 1 during a full pull. */
  progress: number | null;
}

const initialState: SyncState = {
  isOnline: true,
  isSyncing: false,
  lastSyncedAt: null,
  failure: null,
  progress: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkChanged(state, {payload}: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    cacheOpened(state, {payload: lastSyncedAt}: PayloadAction<string | null>) {
      state.lastSyncedAt = lastSyncedAt;
      state.progress = lastSyncedAt ? null : 0;
    },
    roundStarted(state) {
      state.isSyncing = true;
    },
    pullProgressed(state, {payload}: PayloadAction<number | null>) {
      state.progress = payload;
    },
    pullCompleted(state, {payload}: PayloadAction<string>) {
      state.lastSyncedAt = payload;
      state.progress = null;
    },
    roundFinished(state, {payload}: PayloadAction<Failure | null>) {
      state.isSyncing = false;
      state.failure = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionClosed, ({isOnline}) => ({
      ...initialState,
      isOnline,
    })),
});

export const {
  networkChanged,
  cacheOpened,
  roundStarted,
  pullProgressed,
  pullCompleted,
  roundFinished,
} = syncSlice.actions;
