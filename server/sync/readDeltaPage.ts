/**
 * A delta: the rows whose transactions are visible in the snapshot `to` but not
 * in `from`. Unlike a timestamp, this cannot skip a transaction that commits
 * late. All pages of one delta share `to`; a row that changes meanwhile leaves
 * this delta and arrives with the next.
 */
import {sql} from 'kysely';
import {
  buildRecordSet,
  getCollection,
  type AnyRecord,
  type CollectionName,
  type RecordEntry,
} from '../../domain/core/collections';
import type {RemovedIds} from '../../domain/sync/endpoints';
import {SYNCED_COLLECTIONS} from '../../domain/sync/workingSet';
import type {DeltaPosition} from './cursor';
import type {PageContent, Pull} from './pull';
import {getLowestNewXid, getNextXid} from './snapshots';
import {listChangedCollections} from './syncState';

export const DELTA_PAGE_ROWS = 2000;

/** True for a record with zero-day retention that has left the working set. */
function isRemoved(collection: CollectionName, record: AnyRecord): boolean {
  const {retention} = getCollection(collection);
  return (
    typeof retention === 'object' &&
    retention.days === 0 &&
    record[retention.field] !== null
  );
}

function separateRemovals(entries: RecordEntry[]) {
  const changedEntries: RecordEntry[] = [];
  const removed: RemovedIds = {};
  for (const {collection, record} of entries) {
    if (isRemoved(collection, record)) {
      (removed[collection] ??= []).push(record.id);
    } else {
      changedEntries.push({collection, record});
    }
  }
  return {changed: buildRecordSet(changedEntries), removed};
}

export async function readDeltaPage(
  {context, actor, state}: Pull,
  {from, after}: DeltaPosition,
): Promise<PageContent> {
  const to = after?.to ?? state.snapshot;
  const startIndex = after ? SYNCED_COLLECTIONS.indexOf(after.collection) : 0;
  const collections = listChangedCollections(state, from, to).filter(
    collection => SYNCED_COLLECTIONS.indexOf(collection) >= startIndex,
  );
  const entries: RecordEntry[] = [];
  for (const collection of collections) {
    const rows: AnyRecord[] = await context.records.selectReadable(
      actor,
      collection,
      {
        where: [
          collection === after?.collection
            ? sql`(sync_xid, id) > (${after.xid}, ${after.id})`
            : sql`sync_xid >= ${getLowestNewXid(from, to)}`,
          sql`sync_xid < ${getNextXid(to)}`,
          sql`pg_visible_in_snapshot(sync_xid, ${to})`,
          sql`not pg_visible_in_snapshot(sync_xid, ${from})`,
        ],
        extraSelection: sql`sync_xid as "syncXid"`,
        orderBy: sql`sync_xid, id`,
        limit: DELTA_PAGE_ROWS - entries.length,
      },
    );
    for (const {syncXid, ...record} of rows) {
      entries.push({collection, record});
      if (entries.length === DELTA_PAGE_ROWS) {
        const last = {to, collection, xid: Number(syncXid), id: record.id};
        const position = {phase: 'delta', from, after: last} as const;
        return {...separateRemovals(entries), position, hasMore: true};
      }
    }
  }
  return {
    ...separateRemovals(entries),
    position: {phase: 'delta', from: to},
    hasMore: false,
  };
}
