import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import {
  parseRecordKey,
  toRecordKey,
  type CollectionName,
} from '../../../domain/core/collections';
import type {PendingChange} from '../../sync/outbox/PendingChange';
import type {SyncTask} from '../../sync/SyncRounds';
import {droppedChangeShown} from '../outboxSlice';
import {
  selectChanges,
  selectStatusByRecord,
  selectSyncStatus,
  selectUnsyncedCounts,
} from '../selectors';
import {useAppSelector, useWorkspace} from './engineHooks';
import {useRecordQuery} from './recordHooks';
import {useVisibleSelector} from './useVisibleSelector';

export function useIsOnline(): boolean {
  return useAppSelector(state => state.sync.isOnline);
}

export function useSyncStatus() {
  return useVisibleSelector(selectSyncStatus);
}

export function useUnsyncedCounts() {
  return useVisibleSelector(selectUnsyncedCounts);
}

/** From 0 to 1 during a full pull, else null. Unlike the whole status, a save does not change it. */
export function useSyncProgress(): number | null {
  return useAppSelector(state => state.sync.progress);
}

/** False until a full pull has ended. */
export function useIsCacheComplete(): boolean {
  return useAppSelector(state => state.sync.progress === null);
}

export function useSyncNow() {
  return useWorkspace().syncNow;
}

/** Runs `task` in every sync round while the component is mounted. */
export function useSyncTask(task: SyncTask): void {
  const {addSyncTask} = useWorkspace();
  const runTask = useLatestCallback(task);
  useEffect(() => addSyncTask(runTask), [addSyncTask, runTask]);
}

/** The whole queue in order: pending changes, errors and conflicts. */
export function usePendingChanges() {
  return useAppSelector(selectChanges);
}

export function useChangeStatus(collection: CollectionName, id: string) {
  return useAppSelector(state =>
    selectStatusByRecord(state).get(toRecordKey(collection, id)),
  );
}

export function useChangeActions() {
  return useWorkspace().changeActions;
}

export function useConflictFields(change: PendingChange) {
  const {listConflictFields} = useWorkspace();
  return useRecordQuery(
    async reader => {
      // These reads rerun the query when the server's copies change.
      for (const {collection, id} of change.changedKeys.map(parseRecordKey)) {
        await reader.get(collection, id);
      }
      return listConflictFields(change);
    },
    [change, listConflictFields],
  );
}

/** Calls `listener` once for each queued change that a 403 dropped. Mount it once. */
export function useDroppedChangeListener(
  listener: (change: PendingChange) => void,
): void {
  const dispatch = useDispatch();
  const change = useAppSelector(state => state.outbox.droppedChanges[0]);
  const callListener = useLatestCallback(listener);

  useEffect(() => {
    if (change) {
      callListener(change);
      dispatch(droppedChangeShown(change.id));
    }
  }, [change, dispatch, callListener]);
}
