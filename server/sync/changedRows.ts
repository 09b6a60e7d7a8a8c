import {sql} from 'kysely';
import type {AnyRecord, CollectionName} from '../../domain/core/collections';
import {compareText} from '../../domain/core/text';
import type {Condition} from '../database/conditions';
import type {RecordStore} from '../database/recordStore';
import {getLowestNewXid, getNextXid} from './snapshots';

/** Changed rows are ordered by transaction id, then by record id. */
export interface RowOrder {
  xid: number;
  id: string;
}

export interface ChangedRow extends RowOrder {
  record: AnyRecord;
  /** `record` as JSON, encoded once for every device that receives it. */
  json: string;
}

/** The changes that are visible in the snapshot `to` but not in `from`. */
export interface ChangeRange {
  from: string;
  to: string;
  after?: RowOrder;
}

export function compareRows(left: RowOrder, right: RowOrder): number {
  return left.xid - right.xid || compareText(left.id, right.id);
}

/** The position that every row of a range follows. */
export function getRangeStart({from, to, after}: ChangeRange): RowOrder {
  return after ?? {xid: getLowestNewXid(from, to), id: ''};
}

/** Also matches the changes that were committed after the snapshot `to`. */
export function matchRangeStart({from, to, after}: ChangeRange): Condition[] {
  return [
    after
      ? sql`(sync_xid, id) > (${after.xid}, ${after.id})`
      : sql`sync_xid >= ${getLowestNewXid(from, to)}`,
    sql`not pg_visible_in_snapshot(sync_xid, ${from})`,
  ];
}

export function matchRange(range: ChangeRange): Condition[] {
  return [
    ...matchRangeStart(range),
    sql`sync_xid < ${getNextXid(range.to)}`,
    sql`pg_visible_in_snapshot(sync_xid, ${range.to})`,
  ];
}

export async function selectChangedRows(
  records: RecordStore,
  collection: CollectionName,
  where: Condition[],
  limit?: number,
): Promise<ChangedRow[]> {
  const rows: AnyRecord[] = await records.select(collection, {
    where,
    extraSelection: sql`sync_xid as "syncXid"`,
    orderBy: sql`sync_xid, id`,
    limit,
  });
  return rows.map(({syncXid, ...record}) => ({
    xid: Number(syncXid),
    id: record.id,
    record,
    json: JSON.stringify(record),
  }));
}
