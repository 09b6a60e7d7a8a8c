/**
 * `KeyValueStorage` on IndexedDB. A short value is stored under its key. A long
 * one is stored in parts under `[key, partIndex]`, with the part count under its key.
 */
import {promisifyRequest} from 'idb-keyval';
import type {KeyValueStorage} from '../KeyValueStorage';
import {commitWrite, openObjectStore} from './objectStores';

/**
 * Chromium moves a value of over 64 KiB into a blob, which triples the
 * main-thread time of `put`. Latin-1 text takes one byte per code unit.
 */
const MAX_PART_LENGTH = 64_000;

function getPartRange(key: string): IDBKeyRange {
  return IDBKeyRange.bound([key, 0], [key, Infinity]);
}

async function readValue(store: IDBObjectStore, key: string) {
  const entry = await promisifyRequest<string | number | undefined>(
    store.get(key),
  );
  if (typeof entry !== 'number') {
    return entry ?? null;
  }
  // Parts beyond the count are left from a longer value.
  const parts = await promisifyRequest(store.getAll(getPartRange(key), entry));
  return parts.join('');
}

function putValue(store: IDBObjectStore, key: string, value: string): void {
  if (value.length <= MAX_PART_LENGTH) {
    store.put(value, key);
    return;
  }
  const partCount = Math.ceil(value.length / MAX_PART_LENGTH);
  store.put(partCount, key);
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    const start = partIndex * MAX_PART_LENGTH;
    store.put(value.slice(start, start + MAX_PART_LENGTH), [key, partIndex]);
  }
}

/** IndexedDB orders transactions itself, and runs consecutive reads concurrently. */
export function createKeyValueStorage(databaseName: string): KeyValueStorage {
  const runTransaction = openObjectStore(databaseName, 'entries');

  return {
    getMany: keys =>
      runTransaction('readonly', async store =>
        Object.fromEntries(
          await Promise.all(
            keys.map(async key => [key, await readValue(store, key)]),
          ),
        ),
      ),
    setMany: entries =>
      commitWrite(runTransaction, store => {
        for (const [key, value] of Object.entries(entries)) {
          putValue(store, key, value);
        }
      }),
    removeMany: keys =>
      commitWrite(runTransaction, store => {
        for (const key of keys) {
          store.delete(key);
          store.delete(getPartRange(key));
        }
      }),
    getAllKeys: () =>
      runTransaction('readonly', store =>
        // Every string sorts before every array, so this omits the keys of parts.
        promisifyRequest(store.getAllKeys(IDBKeyRange.upperBound([]))),
      ) as Promise<string[]>,
  };
}
