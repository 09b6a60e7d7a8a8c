import type {Api} from '../api/Api';
import type {Device} from '../device/Device';
import type {FileTransfer} from '../device/FileTransfer';

export interface Clock {
  /** Milliseconds since the epoch. It may be wrong, so nothing is ordered by it. */
  now(): number;
  /** Runs `callback` once after `delayMs`. Returns a function that cancels it. */
  schedule(callback: () => Promise<unknown>, delayMs: number): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Everything that the sync engine needs from outside. */
export interface SyncEnvironment
  extends Pick<
    Device,
    'storage' | 'secrets' | 'files' | 'network' | 'instanceLock'
  > {
  transfer: Pick<FileTransfer, 'clearDownloads'>;
  api: Api;
  clock: Clock;
  createId(): string;
}
