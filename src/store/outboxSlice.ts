import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PendingChange, Queue} from '../sync/outbox/PendingChange';
import {sessionClosed} from './sessionSlice';

/** The operator's unsent work, as it is on disk. */
interface StoredOutbox {
  changes: Queue;
  unreadableCount: number;
  draftCount: number;
  unsentValueCount: number;
}

interface OutboxState extends StoredOutbox {
  /** Changes that a 403 dropped and that the operator has not been told about. */
  droppedChanges: Queue;
}

const initialState: OutboxState = {
  changes: [],
  unreadableCount: 0,
  draftCount: 0,
  unsentValueCount: 0,
  droppedChanges: [],
};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxLoaded: (_state, {payload}: PayloadAction<StoredOutbox>) => ({
      ...initialState,
      ...payload,
    }),
    queueChanged(state, {payload}: PayloadAction<Queue>) {
      state.changes = [...payload];
    },
    draftCountChanged(state, {payload}: PayloadAction<number>) {
      state.draftCount = payload;
    },
    unsentValueCountChanged(state, {payload}: PayloadAction<number>) {
      state.unsentValueCount = payload;
    },
    changeDropped(state, {payload}: PayloadAction<PendingChange>) {
      state.droppedChanges.push(payload);
    },
    droppedChangeShown(state, {payload: changeId}: PayloadAction<string>) {
      state.droppedChanges = state.droppedChanges.filter(
        change => change.id !== changeId,
      );
    },
  },
  extraReducers: builder => builder.addCase(sessionClosed, () => initialState),
});

export const {
  outboxLoaded,
  queueChanged,
  draftCountChanged,
  unsentValueCountChanged,
  changeDropped,
  droppedChangeShown,
} = outboxSlice.actions;
