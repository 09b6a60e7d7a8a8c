/**
 * The shard format. The server sends a full pull in it and the device stores
 * the text as it arrives, so nothing is parsed until it is read.
 *
 * - `index`: one line each for the layout (JSON), the ids, the search keys and
 *   every summary column (a JSON array). Scans and search read only this.
 * - `rows`: one JSON array per line with the remaining fields of a record.
 * - `secrets`: a JSON array with the secret fields of each record.
 *
 * A shard covers a range of ids; inside it, rows are ordered by search key.
 */
import {
  getCollection,
  type AnyRecord,
  type CollectionName,
} from '../core/collections';
import {compareText} from '../core/text';
import type {Shard} from './endpoints';

export const MAX_SHARD_ROWS = 2500;

/** Android cannot read back a stored value of much more than this. */
export const MAX_VALUE_BYTES = 500000;

/** Encryption and hex encoding double the size of the `secrets` text. */
const MAX_SECRET_BYTES = 200000;

/** Separates ids, and search keys, which contain no white space but spaces. */
export const VALUE_SEPARATOR = '\t';

export interface ShardLayout {
  summaryFields: string[];
  rowFields: string[];
  secretFields: string[];
}

/** One record's part of a shard. The values are in the order of the layout's fields. */
export interface ShardRow {
  id: string;
  searchKey: string;
  summaryValues: unknown[];
  /** The record's line of `rows`. */
  rowText: string;
  secretValues: unknown[];
}

/** The fields besides `id` that a scan of `collection` can read. */
export function listSummaryFields(collection: CollectionName): string[] {
  const {
    filterFields = [],
    summaryFields = [],
    retention,
  } = getCollection(collection);
  const retentionFields =
    typeof retention === 'object' ? [retention.field] : [];
  return [...new Set([...filterFields, ...summaryFields, ...retentionFields])];
}

/** Fields hidden from the reader are absent from `sample`, and so from the layout. */
function createLayout(
  collection: CollectionName,
  sample: AnyRecord,
): ShardLayout {
  const {secretFields = []} = getCollection(collection);
  const summaryFields = listSummaryFields(collection);
  const otherFields = Object.keys(sample).filter(
    field => field !== 'id' && !summaryFields.includes(field),
  );
  return {
    summaryFields,
    rowFields: otherFields.filter(field => !secretFields.includes(field)),
    secretFields: otherFields.filter(field => secretFields.includes(field)),
  };
}

function listValues(record: AnyRecord, fields: string[]): unknown[] {
  return fields.map(field => record[field]);
}

export function encodeRow(
  collection: CollectionName,
  layout: ShardLayout,
  record: AnyRecord,
): ShardRow {
  return {
    id: record.id,
    searchKey: getCollection(collection).buildSearchKey?.(record) ?? '',
    summaryValues: listValues(record, layout.summaryFields),
    rowText: JSON.stringify(listValues(record, layout.rowFields)),
    secretValues: listValues(record, layout.secretFields),
  };
}

function compareIds(left: ShardRow, right: ShardRow): number {
  return compareText(left.id, right.id);
}

function buildShard(
  collection: CollectionName,
  layout: ShardLayout,
  unsortedRows: readonly ShardRow[],
): Shard {
  const rows = [...unsortedRows].sort(
    (left, right) =>
      compareText(left.searchKey, right.searchKey) || compareIds(left, right),
  );
  const ids = rows.map(row => row.id);
  const indexLines = [
    JSON.stringify(layout),
    ids.join(VALUE_SEPARATOR),
    rows.map(row => row.searchKey).join(VALUE_SEPARATOR),
    ...layout.summaryFields.map((_, columnIndex) =>
      JSON.stringify(rows.map(row => row.summaryValues[columnIndex])),
    ),
  ];
  return {
    collection,
    lastId: ids.reduce((highestId, id) => (id > highestId ? id : highestId)),
    rowCount: rows.length,
    index: indexLines.join('\n'),
    rows: rows.map(row => row.rowText).join('\n'),
    secrets:
      layout.secretFields.length > 0
        ? JSON.stringify(rows.map(row => row.secretValues))
        : null,
  };
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function fitsInStorage({index, rows, secrets}: Shard): boolean {
  return (
    countBytes(index) <= MAX_VALUE_BYTES &&
    countBytes(rows) <= MAX_VALUE_BYTES &&
    countBytes(secrets ?? '') <= MAX_SECRET_BYTES
  );
}

/** Joins `rows` into as many shards as the size limits need, in id order. */
export function buildShards(
  collection: CollectionName,
  layout: ShardLayout,
  rows: readonly ShardRow[],
): Shard[] {
  if (rows.length === 0) {
    return [];
  }
  if (rows.length <= MAX_SHARD_ROWS) {
    const shard = buildShard(collection, layout, rows);
    if (rows.length === 1 || fitsInStorage(shard)) {
      return [shard];
    }
  }
  const sortedRows = [...rows].sort(compareIds);
  const middleIndex = Math.floor(rows.length / 2);
  return [
    ...buildShards(collection, layout, sortedRows.slice(0, middleIndex)),
    ...buildShards(collection, layout, sortedRows.slice(middleIndex)),
  ];
}

export function encodeShards(
  collection: CollectionName,
  records: readonly AnyRecord[],
): Shard[] {
  const [sample] = records;
  if (!sample) {
    return [];
  }
  const layout = createLayout(collection, sample);
  const rows = records.map(record => encodeRow(collection, layout, record));
  return buildShards(collection, layout, rows);
}
