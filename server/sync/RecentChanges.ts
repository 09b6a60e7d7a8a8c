/**
 * The rows that changed in the last minutes, held by each server process.
 * Every device pulls the same changes, so they are read and encoded only once.
 *
 * Invariant: a row whose version in the snapshot `head` has a transaction id of
 * at least its collection's `lowestXid` is held, in that version or a later one.
 * The cache is advanced before each use, so it is never staler than a query.
 */
import {Mutex} from 'async-mutex';
import type {CollectionName} from '../../domain/core/collections';
import {SYNCED_COLLECTIONS} from '../../domain/sync/workingSet';
import type {RecordStore} from '../database/recordStore';
import {
  compareRows,
  matchRangeStart,
  selectChangedRows,
  type ChangedRow,
  type ChangeRange,
} from './changedRows';
import {createVisibilityTest, getLowestNewXid, getNextXid} from './snapshots';
import {listChangedCollections, type SyncState} from './syncState';

/** Covers a device that misses one of its 30 s rounds. */
const RETENTION_MS = 70000;
const MAX_ROWS_PER_COLLECTION = 10000;

/** A larger change, such as an import, is left to the database. */
export const MAX_ROWS_PER_ADVANCE = 3000;

interface CollectionWindow {
  lowestXid: number;
  /** In `compareRows` order. */
  rows: (ChangedRow & {expiresAt: number})[];
}

function createEmptyWindow({snapshot}: SyncState): CollectionWindow {
  return {lowestXid: getNextXid(snapshot), rows: []};
}

function mergeRows(window: CollectionWindow, newRows: ChangedRow[]): void {
  const newIds = new Set(newRows.map(row => row.id));
  const expiresAt = Date.now() + RETENTION_MS;
  window.rows = window.rows
    .filter(row => !newIds.has(row.id))
    .concat(newRows.map(row => ({expiresAt, ...row})))
    .sort(compareRows);
}

function evictRows(window: CollectionWindow): void {
  const {rows} = window;
  const now = Date.now();
  let evictedCount = 0;
  for (const {xid, expiresAt} of rows) {
    const fits = rows.length - evictedCount <= MAX_ROWS_PER_COLLECTION;
    if (fits && expiresAt > now) {
      break;
    }
    window.lowestXid = Math.max(window.lowestXid, xid + 1);
    evictedCount++;
  }
  rows.splice(0, evictedCount);
}

export class RecentChanges {
  private readonly mutex = new Mutex();
  private readonly windows = new Map<CollectionName, CollectionWindow>();
  private head?: SyncState;

  constructor(private readonly records: RecordStore) {}

  /** Reads the changes up to `state`, unless a later state has been reached. */
  advanceTo(state: SyncState): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.head?.epoch !== state.epoch) {
        for (const collection of SYNCED_COLLECTIONS) {
          this.windows.set(collection, createEmptyWindow(state));
        }
        this.head = state;
      }
      const range = {from: this.head.snapshot, to: state.snapshot};
      if (getLowestNewXid(range.from, range.to) < getNextXid(range.to)) {
        await this.loadChanges(state, range);
        this.head = state;
      }
    });
  }

  /** The first `limit` selected rows of `range`, or undefined if it is not all held. */
  findRows(
    collection: CollectionName,
    {from, to, after}: ChangeRange,
    isSelected: (row: ChangedRow) => boolean,
    limit: number,
  ): ChangedRow[] | undefined {
    const window = this.windows.get(collection);
    const start = after ?? {xid: getLowestNewXid(from, to), id: ''};
    if (!window || start.xid < window.lowestXid) {
      return undefined;
    }
    const wasVisible = createVisibilityTest(from);
    const isVisible = createVisibilityTest(to);
    const rows: ChangedRow[] = [];
    for (const row of window.rows) {
      if (rows.length === limit) {
        break;
      }
      const isInRange =
        compareRows(row, start) > 0 &&
        isVisible(row.xid) &&
        !wasVisible(row.xid);
      if (isInRange && isSelected(row)) {
        rows.push(row);
      }
    }
    return rows;
  }

  private async loadChanges(state: SyncState, range: ChangeRange) {
    const changed = listChangedCollections(state, range.from, range.to);
    const where = matchRangeStart(range);
    // Nothing is merged until every query has succeeded.
    const results = await Promise.all(
      [...this.windows].map(async ([collection, window]) => ({
        window,
        rows: changed.includes(collection)
          ? await selectChangedRows(
              this.records,
              collection,
              where,
              MAX_ROWS_PER_ADVANCE + 1,
            )
          : [],
      })),
    );
    for (const {window, rows} of results) {
      if (rows.length > MAX_ROWS_PER_ADVANCE) {
        Object.assign(window, createEmptyWindow(state));
      } else if (rows.length > 0) {
        mergeRows(window, rows);
      }
      evictRows(window);
    }
  }
}
