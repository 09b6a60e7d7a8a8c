import {sql} from 'kysely';
import type {CollectionName} from '../../domain/core/collections';
import {SYNCED_COLLECTIONS} from '../../domain/sync/workingSet';
import type {ServerContext} from '../context';
import {RECORD_TABLES} from '../database/recordTables';
import {runTransaction} from '../database/transaction';
import {getLowestNewXid, getNextXid} from './snapshots';

export interface SyncState {
  snapshot: string;
  /** Snapshots compare only within one epoch. A restore, a failover or a crash starts a new one. */
  epoch: string;
  hasCrashMarker: boolean;
  /** The highest `sync_xid` of each collection; null for an empty one. */
  latestXids: Partial<Record<CollectionName, string | null>>;
}

const latestXidArguments = SYNCED_COLLECTIONS.map(
  collection =>
    `'${collection}', (select sync_xid from ${RECORD_TABLES[collection].name}
      order by sync_xid desc limit 1)`,
);

/** Reads one index entry per table, whatever the tables' sizes. */
const STATE_QUERY = {
  name: 'sync-state',
  text: `
    select
      pg_current_snapshot() as snapshot,
      concat_ws(':',
        (select system_identifier from pg_control_system()),
        left(pg_walfile_name(pg_current_wal_lsn()), 8),
        (select oid from pg_database where datname = current_database()),
        'company'::regclass::oid,
        (select id from crash_marker)
      ) as epoch,
      exists (select from crash_marker) as "hasCrashMarker",
      json_build_object(${latestXidArguments.join(', ')}) as "latestXids"`,
};

async function queryState({pool}: ServerContext): Promise<SyncState> {
  return (await pool.query(STATE_QUERY)).rows[0];
}

function listCollectionsFromXid({latestXids}: SyncState, xid: number) {
  return SYNCED_COLLECTIONS.filter(name => Number(latestXids[name]) >= xid);
}

/** The collections that may have changed between the snapshots `from` and `to`. */
export function listChangedCollections(
  state: SyncState,
  from: string,
  to: string,
): CollectionName[] {
  return listCollectionsFromXid(state, getLowestNewXid(from, to));
}

async function restampRows(context: ServerContext, collection: CollectionName) {
  await runTransaction(context, async ({database}) => {
    await sql`select pg_advisory_xact_lock(hashtext('restamp'))`.execute(
      database,
    );
    await sql`
      update ${RECORD_TABLES[collection].identifier}
      set sync_xid = pg_current_xact_id()
      where sync_xid >= pg_snapshot_xmax(pg_current_snapshot())
    `.execute(database);
  });
  context.logger.info({collection}, 'Restamped rows from a restored backup');
}

/**
 * Reads the current state. Rows restored from another cluster can carry
 * transaction ids that this one has not reached; those are restamped first.
 */
export async function readSyncState(
  context: ServerContext,
): Promise<SyncState> {
  const state = await queryState(context);
  const restored = listCollectionsFromXid(state, getNextXid(state.snapshot));
  for (const collection of restored) {
    await restampRows(context, collection);
  }
  if (state.hasCrashMarker && restored.length === 0) {
    return state;
  }
  await context.pool.query(
    'insert into crash_marker default values on conflict do nothing',
  );
  return queryState(context);
}
