import {createStore, promisifyRequest, type UseStore} from 'idb-keyval';

/** Starts to open the database at once, so that its first use waits less. */
export function openObjectStore(
  databaseName: string,
  storeName: string,
): UseStore {
  const runTransaction = createStore(databaseName, storeName);
  // After a failure, the first use opens it again and reports the error.
  runTransaction('readonly', () => undefined).catch(() => undefined);
  return runTransaction;
}

/** Resolves once the requests that `write` makes are committed. */
export function commitWrite(
  runTransaction: UseStore,
  write: (store: IDBObjectStore) => void,
): Promise<void> {
  return runTransaction('readwrite', store => {
    write(store);
    // An automatic commit first waits for the result of every request.
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  });
}
