import type {CollectionName} from '../../domain/core/collections';
import type {Unsubscribe} from '../device/Unsubscribe';
import type {LocalReader} from './cache/LocalReader';
import type {SyncContext} from './SyncContext';

/** Two frames, in which a stored result is painted before the live query takes the thread. */
export const PAINT_DELAY_MS = 32;

export type RecordQuery<Value> = (reader: LocalReader) => Promise<Value>;

export interface QueryObserver<Value> {
  onResult(value: Value): void;
  onError(error: unknown): void;
  /** Keeps the last result on disk and delivers it first. It must be small and hold no secret. */
  storageKey?: string;
  /** Awaited between a change and the run that it causes. */
  waitBeforeRerun?(): Promise<void>;
}

/** Wraps `reader` to add each collection that it reads to `names`. */
function trackCollections(
  reader: LocalReader,
  names: Set<CollectionName>,
): LocalReader {
  function track<Name extends CollectionName>(name: Name): Name {
    names.add(name);
    return name;
  }
  return {
    get: (name, id) => reader.get(track(name), id),
    getSummary: (name, id) => reader.getSummary(track(name), id),
    getMany: (name, ids) => reader.getMany(track(name), ids),
    find: (name, field, value) => reader.find(track(name), field, value),
    list: name => reader.list(track(name)),
    listSummaries: name => reader.listSummaries(track(name)),
    count: name => reader.count(track(name)),
    search: (name, options) => reader.search(track(name), options),
  };
}

/** Runs `query` now and after each change to a collection that it read. Runs never overlap. */
export function observeQuery<Value>(
  {replica, environment}: SyncContext,
  query: RecordQuery<Value>,
  {onResult, onError, storageKey, waitBeforeRerun}: QueryObserver<Value>,
): Unsubscribe {
  const readCollections = new Set<CollectionName>();
  let isActive = true;
  let isRunning = true;
  let isStale = true;
  let storedText: string | undefined;

  // The stored result is only a head start, so failures to read or write it are ignored.
  async function deliverStoredResult(key: string) {
    const value = await replica.cache
      .readQueryResult<Value>(key)
      .catch(() => undefined);
    if (isActive && value !== undefined) {
      storedText = JSON.stringify(value);
      onResult(value);
      await new Promise<void>(resolve =>
        environment.clock.schedule(async () => resolve(), PAINT_DELAY_MS),
      );
    }
  }

  function storeResult(key: string, value: Value) {
    const text = JSON.stringify(value);
    if (text !== storedText) {
      storedText = text;
      replica.cache.writeQueryResult(key, value).catch(() => undefined);
    }
  }

  async function runOnce() {
    const reader = trackCollections(replica.createReader(), readCollections);
    const value = await query(reader);
    if (isActive) {
      onResult(value);
    }
    if (isActive && storageKey) {
      storeResult(storageKey, value);
    }
  }

  async function runWhileStale() {
    isRunning = true;
    while (isActive && isStale) {
      isStale = false;
      await runOnce().catch(error => isActive && onError(error));
    }
    isRunning = false;
  }

  async function rerunQuery() {
    isRunning = true;
    await waitBeforeRerun?.();
    await runWhileStale();
  }

  const unsubscribe = replica.subscribe(changedCollections => {
    isStale ||= changedCollections.some(name => readCollections.has(name));
    if (isStale && !isRunning) {
      void rerunQuery();
    }
  });
  if (storageKey) {
    void deliverStoredResult(storageKey).then(runWhileStale);
  } else {
    void runWhileStale();
  }
  return () => {
    isActive = false;
    unsubscribe();
  };
}
