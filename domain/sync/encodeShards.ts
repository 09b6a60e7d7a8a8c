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

function encodeShard(
  collection: CollectionName,
  records: readonly AnyRecord[],
  lastRecord: AnyRecord,
): Shard {
  const {buildSearchKey} = getCollection(collection);
  const layout = createLayout(collection, lastRecord);
  const entries = records
    .map(record => ({record, searchKey: buildSearchKey?.(record) ?? ''}))
    .sort((left, right) => compareText(left.searchKey, right.searchKey));
  const selectValues = (fields: string[]) =>
    entries.map(({record}) => fields.map(field => record[field]));

  const indexLines = [
    JSON.stringify(layout),
    entries.map(({record}) => record.id).join(VALUE_SEPARATOR),
    entries.map(({searchKey}) => searchKey).join(VALUE_SEPARATOR),
    ...layout.summaryFields.map(field =>
      JSON.stringify(entries.map(({record}) => record[field])),
    ),
  ];
  return {
    collection,
    lastId: lastRecord.id,
    rowCount: records.length,
    index: indexLines.join('\n'),
    rows: selectValues(layout.rowFields)
      .map(values => JSON.stringify(values))
      .join('\n'),
    secrets:
      layout.secretFields.length > 0
        ? JSON.stringify(selectValues(layout.secretFields))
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

/** Encodes `records`, which are ordered by id, into as many shards as the size limits need. */
export function encodeShards(
  collection: CollectionName,
  records: readonly AnyRecord[],
): Shard[] {
  const lastRecord = records[records.length - 1];
  if (!lastRecord) {
    return [];
  }
  if (records.length <= MAX_SHARD_ROWS) {
    const shard = encodeShard(collection, records, lastRecord);
    if (records.length === 1 || fitsInStorage(shard)) {
      return [shard];
    }
  }
  const middleIndex = Math.floor(records.length / 2);
  return [
    ...encodeShards(collection, records.slice(0, middleIndex)),
    ...encodeShards(collection, records.slice(middleIndex)),
  ];
}
