import type {UnknownAction} from '@reduxjs/toolkit';
import type {KeyValueStorage} from '../device/KeyValueStorage';
import type {SyncEnvironment} from './environment';
import type {Replica} from './Replica';
import type {ServerClient} from './ServerClient';
import type {AccountKeys} from './storageKeys';

/** What the sync operations of one session share. */
export interface SyncContext {
  environment: SyncEnvironment;
  keys: AccountKeys;
  /** Rejects with `StorageError`, also once the session has ended. */
  storage: KeyValueStorage;
  replica: Replica;
  server: ServerClient;
  /** Does nothing once the session has ended. */
  dispatch(action: UnknownAction): void;
}
