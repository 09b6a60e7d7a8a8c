import type {ReadScope} from '../../domain/core/defineCollection';
import {
  compareRows,
  getRangeStart,
  type ChangedRow,
  type ChangeRange,
  type RowOrder,
} from './changedRows';
import {FieldIndex} from './FieldIndex';
import {
  createVisibilityTest,
  getNextXid,
  getOldestRunningXid,
} from './snapshots';

/** Covers a device that misses one of its 30 s rounds. */
const RETENTION_MS = 70000;
const MAX_ROWS = 10000;

type HeldRow = ChangedRow & {expiresAt: number};

/** The recently changed rows of one collection, each in its latest version. */
export class ChangeWindow {
  /** In `compareRows` order. */
  private readonly rows: HeldRow[] = [];
  private readonly rowsById = new Map<string, HeldRow>();
  /** By the field of a read scope, so that a device's own rows are found without a scan. */
  private readonly indexes = new Map<string, FieldIndex>();

  /** Every change from the transaction `lowestXid` on is held. */
  constructor(public lowestXid: number) {}

  countFreeRows(): number {
    return MAX_ROWS - this.rows.length;
  }

  mergeRows(newRows: ChangedRow[]): void {
    const expiresAt = Date.now() + RETENTION_MS;
    for (const {xid, id, record, json} of newRows) {
      const previous = this.rowsById.get(id);
      if (previous) {
        this.rows.splice(this.findIndexAfter(previous) - 1, 1);
        this.indexes.forEach(index => index.removeRow(previous));
      }
      const row = {xid, id, record, json, expiresAt};
      this.rows.splice(this.findIndexAfter(row), 0, row);
      this.rowsById.set(id, row);
      this.indexes.forEach(index => index.addRow(row));
    }
  }

  evictRows(): void {
    const now = Date.now();
    let evictedCount = 0;
    for (const row of this.rows) {
      const {xid, id, expiresAt} = row;
      if (this.rows.length - evictedCount <= MAX_ROWS && expiresAt > now) {
        break;
      }
      this.lowestXid = Math.max(this.lowestXid, xid + 1);
      this.rowsById.delete(id);
      this.indexes.forEach(index => index.removeRow(row));
      evictedCount++;
    }
    this.rows.splice(0, evictedCount);
  }

  /** The rows of `range` in `scope`, or undefined if the range is not all held. */
  findRows(range: ChangeRange, scope: ReadScope): ChangedRow[] | undefined {
    const {from, to} = range;
    const start = getRangeStart(range);
    if (start.xid < this.lowestXid) {
      return undefined;
    }
    if (scope === 'none') {
      return [];
    }
    const wasVisible = createVisibilityTest(from);
    const isVisible = createVisibilityTest(to);
    const isInRange = ({xid}: ChangedRow) => isVisible(xid) && !wasVisible(xid);
    if (scope !== 'all') {
      return this.getFieldIndex(scope.field)
        .findRows(scope.values)
        .filter(row => isInRange(row) && compareRows(row, start) > 0)
        .sort(compareRows);
    }
    // Only the rows at either end need the test. The others began after `from` and ended before `to`.
    const findIndex = (xid: number) => this.findIndexAfter({xid, id: ''});
    const startIndex = this.findIndexAfter(start);
    const innerStart = Math.max(startIndex, findIndex(getNextXid(from)));
    const innerEnd = Math.max(innerStart, findIndex(getOldestRunningXid(to)));
    return this.rows
      .slice(startIndex, innerStart)
      .filter(isInRange)
      .concat(
        this.rows.slice(innerStart, innerEnd),
        this.rows.slice(innerEnd).filter(isInRange),
      );
  }

  private getFieldIndex(field: string): FieldIndex {
    const index = this.indexes.get(field) ?? new FieldIndex(field, this.rows);
    this.indexes.set(field, index);
    return index;
  }

  /** The index of the first row that follows `position`, by binary search. */
  private findIndexAfter(position: RowOrder): number {
    let low = 0;
    let high = this.rows.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (compareRows(this.rows[middle] as HeldRow, position) > 0) {
        high = middle;
      } else {
        low = middle + 1;
      }
    }
    return low;
  }
}
