/**
 * The rows that changed in the last minutes, held by each server process.
 * Every device pulls the same changes, so they are read and encoded only once.
 *
 * Invariant: a row whose version in the snapshot `head` has a transaction id of
 * at least its collection's `lowestXid` is held, unless it has changed again.
 * The cache is advanced before each use, so it is never staler than a query.
 */
import {Mutex} from 'async-mutex';
import {sql} from 'kysely';
import type {CollectionName} from '../../domain/core/collections';
import type {ReadScope} from '../../domain/core/defineCollection';
import {SYNCED_COLLECTIONS} from '../../domain/sync/workingSet';
import type {RecordStore} from '../database/recordStore';
import {
  getRangeStart,
  matchRangeStart,
  selectChangedRows,
  type ChangedRow,
  type ChangeRange,
} from './changedRows';
import {ChangeWindow} from './ChangeWindow';
import {getLowestNewXid, getNextXid} from './snapshots';
import {listChangedCollections, type SyncState} from './syncState';

/** A larger change, such as an import, is left to the database. */
export const MAX_ROWS_PER_ADVANCE = 5000;

/** True when every transaction that is visible in `snapshot` is visible in `state`. */
export function includesSnapshot(
  state: SyncState | undefined,
  epoch: string,
  snapshot: string,
): boolean {
  return (
    state?.epoch === epoch &&
    getLowestNewXid(state.snapshot, snapshot) >= getNextXid(snapshot)
  );
}

export class RecentChanges {
  private readonly mutex = new Mutex();
  private readonly windows = new Map<CollectionName, ChangeWindow>();
  private head?: SyncState;
  private newestState?: SyncState;

  constructor(private readonly records: RecordStore) {}

  /** The state up to which changes are held. */
  getHead(): SyncState | undefined {
    return this.head;
  }

  /** Reads the changes up to `state`, unless those of `neededSnapshot` are already held. */
  async advanceTo(state: SyncState, neededSnapshot: string): Promise<void> {
    const isHeld = () =>
      includesSnapshot(this.head, state.epoch, neededSnapshot);
    if (isHeld()) {
      return;
    }
    if (!includesSnapshot(this.newestState, state.epoch, state.snapshot)) {
      this.newestState = state;
    }
    await this.mutex.runExclusive(async () => {
      if (isHeld()) {
        return;
      }
      // One read up to the newest state serves every request that is waiting.
      const target = this.newestState ?? state;
      if (this.head?.epoch === target.epoch) {
        await this.loadChanges(this.head.snapshot, target);
      } else {
        SYNCED_COLLECTIONS.forEach(name => this.resetWindow(name, target));
      }
      this.head = target;
    });
  }

  /** The rows of `range` in `scope`, or undefined if the range is too large to hold. */
  async findRows(
    collection: CollectionName,
    range: ChangeRange,
    scope: ReadScope,
  ): Promise<ChangedRow[] | undefined> {
    const findHeldRows = () =>
      this.windows.get(collection)?.findRows(range, scope);
    const rows = findHeldRows();
    if (rows) {
      return rows;
    }
    await this.mutex.runExclusive(() =>
      this.extendWindow(collection, getRangeStart(range).xid),
    );
    return findHeldRows();
  }

  /**
   * Loads the earlier changes from `xid` on, if they fit. After a restart every
   * cursor precedes the windows, and a query for each device would overload the process.
   */
  private async extendWindow(collection: CollectionName, xid: number) {
    const window = this.windows.get(collection);
    if (!window || window.lowestXid <= xid) {
      return;
    }
    const where = [
      sql`sync_xid >= ${xid}`,
      sql`sync_xid < ${window.lowestXid}`,
    ];
    const limit = Math.min(MAX_ROWS_PER_ADVANCE, window.countFreeRows());
    if (!(await this.records.hasMoreThan(collection, where, limit))) {
      window.mergeRows(
        await selectChangedRows(this.records, collection, where),
      );
      window.lowestXid = xid;
    }
  }

  private resetWindow(collection: CollectionName, {latestXids}: SyncState) {
    const lowestXid = Number(latestXids[collection]) + 1;
    this.windows.set(collection, new ChangeWindow(lowestXid));
  }

  private async loadChanges(from: string, state: SyncState) {
    const where = matchRangeStart({from, to: state.snapshot});
    const limit = MAX_ROWS_PER_ADVANCE + 1;
    // Nothing is merged until every query has succeeded.
    const results = await Promise.all(
      listChangedCollections(state, from, state.snapshot).map(
        async collection => ({
          collection,
          rows: await selectChangedRows(this.records, collection, where, limit),
        }),
      ),
    );
    for (const {collection, rows} of results) {
      if (rows.length > MAX_ROWS_PER_ADVANCE) {
        this.resetWindow(collection, state);
      } else {
        this.windows.get(collection)?.mergeRows(rows);
      }
    }
    this.windows.forEach(window => window.evictRows());
  }
}
