import {fail, type Outcome} from '../api/failures';
import type {KeyValueStorage} from '../device/KeyValueStorage';

export class StorageError extends Error {}

/**
 * Wraps `storage` so that every failure is a `StorageError`, and so that a
 * response that arrives after sign-out cannot write to it.
 */
export function createClosableStorage(
  storage: KeyValueStorage,
  isClosed: () => boolean,
): KeyValueStorage {
  async function guardCall<Value>(call: () => Promise<Value>): Promise<Value> {
    if (isClosed()) {
      throw new StorageError('Storage call after the workspace was closed');
    }
    try {
      return await call();
    } catch (cause) {
      throw new StorageError('Storage call failed', {cause});
    }
  }

  return {
    getMany: keys => guardCall(() => storage.getMany(keys)),
    setMany: entries => guardCall(() => storage.setMany(entries)),
    removeMany: keys => guardCall(() => storage.removeMany(keys)),
    getAllKeys: () => guardCall(() => storage.getAllKeys()),
  };
}

/** Maps a `StorageError` to its failure and rethrows any other error. */
export function toStorageFailure(error: unknown): Outcome<never> {
  if (error instanceof StorageError) {
    return fail('storage_error');
  }
  throw error;
}
