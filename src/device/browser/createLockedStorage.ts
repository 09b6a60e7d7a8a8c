import {Mutex} from 'async-mutex';
import type {InstanceLock} from '../Device';
import type {KeyValueStorage} from '../KeyValueStorage';

const LOCK_NAME = 'lastspan-storage';

/** On a reload, the previous page can still hold the lock for a moment. */
const RETRY_DELAY_MS = 500;

/** Guards `storage` with a Web Lock, so that a tab that lost it cannot overwrite the queue. */
export function createLockedStorage(storage: KeyValueStorage): {
  storage: KeyValueStorage;
  instanceLock: InstanceLock;
} {
  const mutex = new Mutex();
  let state: 'initial' | 'held' | 'lost' = 'initial';
  let notifyLost = () => {};

  function requestLock(options: LockOptions): Promise<boolean> {
    return new Promise(resolve => {
      navigator.locks
        .request(LOCK_NAME, options, async lock => {
          resolve(lock !== null);
          if (lock) {
            state = 'held';
            await new Promise(() => {}); // Held until the tab closes.
          }
        })
        .catch(() => {
          // The request rejects when another tab steals the lock.
          state = 'lost';
          notifyLost();
        });
    });
  }

  async function acquireLock(takeOver: boolean): Promise<boolean> {
    if (state === 'held') {
      return true;
    }
    if (takeOver) {
      return requestLock({steal: true});
    }
    if (await requestLock({ifAvailable: true})) {
      return true;
    }
    await new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    return requestLock({ifAvailable: true});
  }

  async function guardWrite(write: () => Promise<void>) {
    if (state === 'lost') {
      throw new Error(`Write rejected: another tab holds lock ${LOCK_NAME}`);
    }
    return write();
  }

  return {
    storage: {
      ...storage,
      setMany: entries => guardWrite(() => storage.setMany(entries)),
      removeMany: keys => guardWrite(() => storage.removeMany(keys)),
    },
    instanceLock: {
      acquire({takeOver, onLost}) {
        notifyLost = onLost;
        return mutex.runExclusive(() => acquireLock(takeOver));
      },
    },
  };
}
