/** Loads one operator's cache, queue, drafts and values from storage. */
import {
  draftCountChanged,
  outboxLoaded,
  queueChanged,
  unsentValueCountChanged,
} from '../store/outboxSlice';
import {profileChanged} from '../store/sessionSlice';
import {cacheOpened} from '../store/syncSlice';
import type {Cipher} from './cache/cipher';
import {RecordCache} from './cache/RecordCache';
import {Drafts} from './Drafts';
import {DurableValues} from './DurableValues';
import {listQueuedFileNames, removeUnusedFiles} from './fileCleanup';
import {QueueStorage} from './outbox/QueueStorage';
import {Replica} from './Replica';
import type {Session} from './session';
import {SESSION_KEY} from './storageKeys';
import type {SyncContext} from './SyncContext';

export async function openLocalData(
  context: Omit<SyncContext, 'replica' | 'server'>,
  session: Session,
  cipher: Promise<Cipher>,
) {
  const {environment, keys, storage, dispatch} = context;
  const [cache, storageKeys, storedValues] = await Promise.all([
    RecordCache.open({storage, keyPrefix: keys.recordPrefix, cipher}),
    storage.getAllKeys(),
    storage.getMany([keys.lastSyncedAtKey]),
  ]);
  const queueStorage = new QueueStorage(
    storage,
    keys.changePrefix,
    await cipher,
  );
  const {changes, unreadableCount} = await queueStorage.load(storageKeys);

  const openValues = (
    keyPrefix: string,
    onCountChanged?: (count: number) => void,
  ) => new DurableValues({storage, storageKeys, keyPrefix, onCountChanged});
  const localValues = openValues(keys.localValuePrefix);
  const unsentValues = openValues(keys.unsentValuePrefix, count =>
    dispatch(unsentValueCountChanged(count)),
  );
  const draftValues = openValues(keys.draftPrefix, count =>
    dispatch(draftCountChanged(count)),
  );
  const drafts = new Drafts(draftValues, releaseFiles);

  const replica = new Replica(cache, changes, session.profile, {
    storage,
    queueStorage,
    onQueueChanged(queue, previous) {
      dispatch(queueChanged(queue));
      const fileNames = new Set(listQueuedFileNames(queue));
      void releaseFiles(
        listQueuedFileNames(previous).filter(name => !fileNames.has(name)),
      );
    },
    onProfileChanged(profile) {
      dispatch(profileChanged(profile));
      // If this write fails, the first pull after a restart repeats it.
      storage
        .setMany({[SESSION_KEY]: JSON.stringify({...session, profile})})
        .catch(() => undefined);
    },
  });

  function releaseFiles(fileNames: string[]): Promise<void> {
    return removeUnusedFiles(environment.files, fileNames, async () => {
      const draftFileNames = await drafts.listFileNames();
      // A save in progress may be taking over the file of a cleared draft.
      await replica.waitUntilIdle();
      return [...draftFileNames, ...listQueuedFileNames(replica.queue)];
    });
  }

  // An empty update builds the overlay of the stored queue.
  await replica.update({});
  dispatch(cacheOpened(storedValues[keys.lastSyncedAtKey] ?? null));
  dispatch(
    outboxLoaded({
      changes,
      unreadableCount,
      draftCount: draftValues.count(),
      unsentValueCount: unsentValues.count(),
    }),
  );
  return {replica, drafts, unsentValues, localValues};
}
