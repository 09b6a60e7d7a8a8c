import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Mutex} from 'async-mutex';
import {splitIntoBatches} from '../../../domain/core/splitIntoBatches';
import type {KeyValueStorage} from '../KeyValueStorage';

/** SQLite on Android 11 and older binds at most 999 variables in a query. */
const MAX_KEYS_PER_QUERY = 500;

export function createKeyValueStorage(databaseName: string): KeyValueStorage {
  const database = createAsyncStorage(databaseName);
  // Android runs each call in its own coroutine, so concurrent calls can reorder.
  const mutex = new Mutex();

  return {
    getMany: keys =>
      mutex.runExclusive(async () => {
        const entries: Record<string, string | null> = {};
        for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_QUERY)) {
          Object.assign(entries, await database.getMany(batch));
        }
        return entries;
      }),
    setMany: entries => mutex.runExclusive(() => database.setMany(entries)),
    removeMany: keys =>
      mutex.runExclusive(async () => {
        for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_QUERY)) {
          await database.removeMany(batch);
        }
      }),
    getAllKeys: () => mutex.runExclusive(() => database.getAllKeys()),
  };
}
