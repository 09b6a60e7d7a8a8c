/** The pages of `GET /sync` and `GET /archive/{collection}`. */
import type {z} from 'zod';
import {canReadRecord, selectReadableRecords} from '../../domain/core/access';
import {
  COLLECTION_NAMES,
  getCollection,
  type RecordEntry,
} from '../../domain/core/collections';
import {deriveId} from '../../domain/core/ids';
import type {Actor} from '../../domain/core/permissions';
import {accept, refuse} from '../../domain/core/result';
import {compareText} from '../../domain/core/text';
import {encodeShards} from '../../domain/sync/encodeShards';
import {
  ARCHIVE_PAGE_ROWS,
  type getArchivePage,
  type pullChanges,
  type RemovedIds,
  type SyncPage,
} from '../../domain/sync/endpoints';
import {
  createExpiryTest,
  getExpiryRule,
  SYNCED_COLLECTIONS,
} from '../../domain/sync/workingSet';
import type {MemoryDatabase, StoredRow} from './MemoryDatabase';

export interface PageContext {
  database: MemoryDatabase;
  actor: Actor;
  now: string;
  /** The most rows in one page of a full pull. */
  pageRowCount: number;
}

type PullInput = z.output<typeof pullChanges.input>;

/** `afterKey` is the last sort key sent, and is set only inside a full pull. */
interface Position {
  revision: number;
  afterKey?: string;
}

function getSortKey({collection, record}: RecordEntry): string {
  const index = COLLECTION_NAMES.indexOf(collection);
  return `${String(index).padStart(2, '0')}/${record.id}`;
}

function encodeCursor({database, actor}: PageContext, position: Position) {
  const scope = deriveId(database.epoch, JSON.stringify(actor));
  return [scope, position.revision, position.afterKey].join(':');
}

/** Returns undefined for a cursor of another epoch or other permissions. */
function decodeCursor(context: PageContext, cursor = ''): Position | undefined {
  const [, revision, afterKey] = cursor.split(':');
  const position = {revision: Number(revision), afterKey};
  return encodeCursor(context, position) === cursor ? position : undefined;
}

function listReadableRows({database, actor}: PageContext): StoredRow[] {
  return database
    .listRows()
    .filter(({collection}) => SYNCED_COLLECTIONS.includes(collection))
    .filter(({collection, record}) => canReadRecord(actor, collection, record));
}

function isExpired({collection, record}: RecordEntry, now: string): boolean {
  return createExpiryTest(collection, now)(record);
}

function isChildOf({collection, record}: RecordEntry, parentIds: Set<unknown>) {
  const {retention} = getCollection(collection);
  return retention === 'with-parent' && parentIds.has(record.parentId);
}

function collectIds(entries: RecordEntry[]): Set<unknown> {
  return new Set(entries.map(({record}) => record.id));
}

function readFullPage(
  context: PageContext,
  {revision, afterKey = ''}: Position,
  format: PullInput['format'],
) {
  const {actor, now, pageRowCount} = context;
  const rows = listReadableRows(context);
  const expiredIds = collectIds(rows.filter(row => isExpired(row, now)));
  const workingSet = rows
    .filter(row => !isExpired(row, now) && !isChildOf(row, expiredIds))
    .sort((left, right) => compareText(getSortKey(left), getSortKey(right)));
  const remainingRows = workingSet.filter(row => getSortKey(row) > afterKey);
  const pageRows = remainingRows.splice(0, pageRowCount);
  const hasMore = remainingRows.length > 0;
  const records = selectReadableRecords(actor, pageRows);
  const encodeAllShards = () =>
    SYNCED_COLLECTIONS.flatMap(name => encodeShards(name, records[name] ?? []));
  return {
    cursor: encodeCursor(context, {
      revision,
      afterKey: hasMore ? pageRows.map(getSortKey).at(-1) : undefined,
    }),
    hasMore: hasMore || context.database.revision > revision,
    progress: 1 - remainingRows.length / workingSet.length,
    changed: format === 'shards' ? {} : records,
    shards: format === 'shards' ? encodeAllShards() : undefined,
    removed: {},
  };
}

/** True for a record that leaves the working set as soon as it is finished. */
function isRemoved(entry: RecordEntry, now: string): boolean {
  const {retention} = getCollection(entry.collection);
  const hasZeroDays = typeof retention === 'object' && retention.days === 0;
  return hasZeroDays && isExpired(entry, now);
}

function readDeltaPage(context: PageContext, {revision}: Position) {
  const {database, actor, now} = context;
  const rows = listReadableRows(context).filter(row => row.revision > revision);
  const removed: RemovedIds = {};
  for (const row of rows.filter(entry => isRemoved(entry, now))) {
    (removed[row.collection] ??= []).push(row.record.id);
  }
  const changedRows = rows.filter(row => !isRemoved(row, now));
  return {
    cursor: encodeCursor(context, {revision: database.revision}),
    hasMore: false,
    changed: selectReadableRecords(actor, changedRows),
    removed,
  };
}

export function readSyncPage(
  context: PageContext,
  {cursor, format}: PullInput,
): Omit<SyncPage, 'serverTime' | 'settled'> {
  const position = decodeCursor(context, cursor);
  if (!position) {
    const start = {revision: context.database.revision};
    return {...readFullPage(context, start, format), reset: true};
  }
  return position.afterKey
    ? readFullPage(context, position, format)
    : readDeltaPage(context, position);
}

export function readArchivePage(
  context: PageContext,
  {collection, after, ...filters}: z.output<typeof getArchivePage.input>,
) {
  const {actor, now} = context;
  if (getCollection(collection).getReadScope(actor) === 'none') {
    return refuse('forbidden');
  }
  const sortField = getExpiryRule(collection, now)?.field ?? 'updatedAt';
  const getPosition = ({record}: RecordEntry) =>
    `${record[sortField]}_${record.id}`;
  const matchesFilters = ({record}: RecordEntry) =>
    Object.entries(filters).every(
      ([field, value]) => !value || record[field] === value,
    );
  const rows = listReadableRows(context);
  const remainingRows = rows
    .filter(row => row.collection === collection && matchesFilters(row))
    .filter(row => filters.id || isExpired(row, now))
    .filter(row => !after || getPosition(row) < after)
    .sort((left, right) => compareText(getPosition(right), getPosition(left)));
  const pageRows = remainingRows.splice(0, ARCHIVE_PAGE_ROWS);
  const pageIds = collectIds(pageRows);
  const childRows = rows.filter(row => isChildOf(row, pageIds));
  const lastRow = remainingRows.length > 0 ? pageRows.at(-1) : undefined;
  return accept({
    records: selectReadableRecords(actor, [...pageRows, ...childRows]),
    next: lastRow ? getPosition(lastRow) : null,
  });
}
