import {
  compareRows,
  type ChangedRow,
  type ChangeRange,
  type RowOrder,
} from './changedRows';
import {createVisibilityTest, getLowestNewXid} from './snapshots';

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
  constructor(private lowestXid: number) {}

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

  /** The first `limit` selected rows of a range, or undefined if it is not all held. */
  findRows(
    {from, to, after}: ChangeRange,
    isSelected: (row: ChangedRow) => boolean,
    limit: number,
  ): ChangedRow[] | undefined {
    const start = after ?? {xid: getLowestNewXid(from, to), id: ''};
    if (start.xid < this.lowestXid) {
      return undefined;
    }
    const wasVisible = createVisibilityTest(from);
    const isVisible = createVisibilityTest(to);
    const rows: ChangedRow[] = [];
    for (const row of this.rows.slice(this.findIndexAfter(start))) {
      if (rows.length === limit) {
        break;
      }
      if (isVisible(row.xid) && !wasVisible(row.xid) && isSelected(row)) {
        rows.push(row);
      }
    }
    return rows;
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
