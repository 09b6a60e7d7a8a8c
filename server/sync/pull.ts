import type {Actor} from '../../domain/core/permissions';
import type {SyncPage} from '../../domain/sync/endpoints';
import type {ServerContext} from '../context';
import type {SyncPosition} from './cursor';
import type {EncodedRecords} from './encodePage';
import type {SyncState} from './syncState';

/** One request of a pull. */
export interface Pull {
  context: ServerContext;
  actor: Actor;
  state: SyncState;
  format: 'records' | 'shards';
  now: string;
}

export interface PageContent
  extends Omit<SyncPage, 'cursor' | 'serverTime' | 'settled' | 'changed'> {
  changed: EncodedRecords;
  /** Where the next request continues. */
  position: SyncPosition;
}
