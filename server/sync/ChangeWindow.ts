import {
  compareRows,
  getRangeStart,
  type ChangedRow,
  type ChangeRange,
  type RowOrder,
} from './changedRows';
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
      }
      const row = {xid, id, record, json, expiresAt};
      this.rows.splice(this.findIndexAfter(row), 0, row);
      this.rowsById.set(id, row);
    }
  }

  evictRows(): void {
    const now = Date.now();
    let evictedCount = 0;
    for (const {xid, id, expiresAt} of this.rows) {
      if (this.rows.length - evictedCount <= MAX_ROWS && expiresAt > now) {
        break;
      }
      this.lowestXid = Math.max(this.lowestXid, xid + 1);
      this.rowsById.delete(id);
      evictedCount++;
    }
    this.rows.splice(0, evictedCount);
  }

  /** The rows of a range, or undefined if it is not all held. */
  findRows(range: ChangeRange): ChangedRow[] | undefined {
    const {from, to} = range;
    const start = getRangeStart(range);
    if (start.xid < this.lowestXid) {
      return undefined;
    }
    const wasVisible = createVisibilityTest(from);
    const isVisible = createVisibilityTest(to);
    const isInRange = ({xid}: ChangedRow) => isVisible(xid) && !wasVisible(xid);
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
