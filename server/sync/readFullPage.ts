/**
 * The later pages of a full pull: the working set in collection and id order.
 * They read current rows; the delta from the pull's first snapshot then brings
 * whatever changed behind the position.
 */
import {sql} from 'kysely';
import {
  buildRecordSet,
  type AnyRecord,
  type CollectionName,
  type RecordEntry,
} from '../../domain/core/collections';
import {encodeShards} from '../../domain/sync/encodeShards';
import type {Shard} from '../../domain/sync/endpoints';
import {SYNCED_COLLECTIONS} from '../../domain/sync/workingSet';
import {canReadCollection} from '../database/conditions';
import {RECORD_TABLES} from '../database/recordTables';
import type {FullPosition} from './cursor';
import {encodeRecords} from './encodePage';
import type {PageContent, Pull} from './pull';
import {listChangedCollections} from './syncState';
import {matchWorkingSet} from './workingSet';

/** One query and one shard. Other requests run between two batches. */
const BATCH_ROWS = 2000;

/** A device parses and stores a page in one task, which blocks its input. */
const PAGE_ROWS = 4000;

type RowPosition = NonNullable<FullPosition['after']>;

interface Batch extends RowPosition {
  /** Not empty; `id` is that of the last one. */
  records: AnyRecord[];
}

function listReadableCollections({actor}: Pull): CollectionName[] {
  return SYNCED_COLLECTIONS.filter(name => canReadCollection(actor, name));
}

async function* readBatches(
  pull: Pull,
  start: RowPosition | undefined,
): AsyncGenerator<Batch> {
  const {context, actor, now} = pull;
  const collections = listReadableCollections(pull);
  const startIndex = start ? collections.indexOf(start.collection) : 0;
  for (const collection of collections.slice(startIndex)) {
    let id = collection === start?.collection ? start.id : undefined;
    let records: AnyRecord[];
    do {
      records = await context.records.selectReadable(actor, collection, {
        where: [
          matchWorkingSet(collection, now),
          ...(id ? [sql`id > ${id}`] : []),
        ],
        limit: BATCH_ROWS,
      });
      id = records.at(-1)?.id;
      if (id) {
        yield {collection, id, records};
      }
    } while (records.length === BATCH_ROWS);
  }
}

/** Weighs collections by table size. Ids are random, so an id tells the share before it. */
async function estimateProgress(pull: Pull, {collection, id}: RowPosition) {
  const collections = listReadableCollections(pull);
  const tableNames = collections.map(name => RECORD_TABLES[name].name);
  const {rows} = await sql<{size: number}>`
    select pg_relation_size(name) as size
    from unnest(${tableNames}::regclass[]) as name
  `.execute(pull.context.database);
  const sumSizes = (tableCount: number) =>
    rows.slice(0, tableCount).reduce((sum, {size}) => sum + size, 0);
  const index = collections.indexOf(collection);
  const share = parseInt(id.slice(0, 4), 16) / 0x10000;
  const sentSize = sumSizes(index) + share * (rows[index]?.size ?? 0);
  return sentSize / sumSizes(rows.length);
}

export async function readFullPage(
  pull: Pull,
  {from, after: start}: FullPosition,
): Promise<PageContent> {
  const shards: Shard[] = [];
  const entries: RecordEntry[] = [];
  let rowCount = 0;
  let after: RowPosition | undefined;
  for await (const {collection, id, records} of readBatches(pull, start)) {
    if (pull.format === 'shards') {
      shards.push(...encodeShards(collection, records));
    } else {
      entries.push(...records.map(record => ({collection, record})));
    }
    rowCount += records.length;
    if (rowCount >= PAGE_ROWS) {
      after = {collection, id};
      break;
    }
  }

  const content = {
    changed: encodeRecords(buildRecordSet(entries)),
    removed: {},
    shards: pull.format === 'shards' ? shards : undefined,
  };
  if (after) {
    const progress = await estimateProgress(pull, after);
    const position = {phase: 'full', from, after} as const;
    return {...content, position, hasMore: true, progress};
  }
  const {state} = pull;
  const hasMore =
    listChangedCollections(state, from, state.snapshot).length > 0;
  return {...content, position: {phase: 'delta', from}, hasMore, progress: 1};
}
