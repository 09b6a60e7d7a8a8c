import {combineSlices, configureStore, Tuple} from '@reduxjs/toolkit';
import {outboxSlice} from './outboxSlice';
import {sessionSlice} from './sessionSlice';
import {settingsSlice} from './settingsSlice';
import {syncSlice} from './syncSlice';

const rootReducer = combineSlices(
  sessionSlice,
  outboxSlice,
  syncSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export type AppStore = ReturnType<typeof createStore>;

/** Records are not in the store: screens query the cache through `useRecordQuery`. */
export function createStore() {
  return configureStore({
    reducer: rootReducer,
    // The sync engine performs every side effect, so there are no thunks.
    middleware: () => new Tuple(),
    // Queued payloads can hold passwords.
    devTools: false,
  });
}
