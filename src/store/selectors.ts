import {createSelector} from '@reduxjs/toolkit';
import {createActor} from '../../domain/admin/records';
import type {RecordKey} from '../../domain/core/collections';
import type {PendingChange} from '../sync/outbox/PendingChange';
import type {Profile} from '../sync/session';
import type {RootState} from './createStore';

export type ChangeStatus = PendingChange['status'];

const STATUSES_BY_RISING_URGENCY = ['pending', 'error', 'conflict'] as const;

export const selectChanges = (state: RootState) => state.outbox.changes;

export function selectRequiredProfile({session}: RootState): Profile {
  if (!session.profile) {
    throw new Error(`No profile while the session status is ${session.status}`);
  }
  return session.profile;
}

export const selectActor = createSelector(
  [selectRequiredProfile],
  ({operator, group}) => createActor(operator, group),
);

/** The most urgent status among the queued changes of each record. */
export const selectStatusByRecord = createSelector([selectChanges], changes => {
  const statuses = new Map<RecordKey, ChangeStatus>();
  for (const status of STATUSES_BY_RISING_URGENCY) {
    changes
      .filter(change => change.status === status)
      .flatMap(change => change.changedKeys)
      .forEach(key => statuses.set(key, status));
  }
  return statuses;
});

/** Leaves out the counts of drafts and route points, which change every few seconds. */
export const selectSyncStatus = createSelector(
  [selectChanges, (state: RootState) => state.sync],
  (changes, sync) => {
    const countChanges = (status: ChangeStatus) =>
      changes.filter(change => change.status === status).length;
    return {
      ...sync,
      pendingCount: countChanges('pending'),
      errorCount: countChanges('error'),
      conflictCount: countChanges('conflict'),
    };
  },
);

export const selectUnsyncedCounts = createSelector(
  [(state: RootState) => state.outbox],
  ({changes, unreadableCount, draftCount, unsentValueCount}) => ({
    unreadableCount,
    draftCount,
    unsentValueCount,
    /** Everything that exists only on this device. */
    unsyncedCount:
      changes.length + unreadableCount + draftCount + unsentValueCount,
  }),
);
