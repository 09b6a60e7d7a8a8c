/**
 * Builds a sync page's JSON from records that are already encoded. Devices pull
 * overlapping runs of the same changes, so the rows of a delta are cut into
 * blocks at fixed transaction ids, and each whole block is compressed once.
 */
import type {CollectionName, RecordSet} from '../../domain/core/collections';
import type {SyncPage} from '../../domain/sync/endpoints';
import {
  createSharedPart,
  EncodedJson,
  type SharedPart,
} from '../middleware/EncodedJson';

export const TRANSACTIONS_PER_BLOCK = 128;

/** A smaller block compresses too poorly by itself. */
const MIN_SHARED_ROWS = 8;

interface EncodedRow {
  json: string;
  /** Set in a delta, whose rows are ordered by it. */
  xid?: number;
}

export type EncodedRecords = Partial<Record<CollectionName, EncodedRow[]>>;

type Block = [EncodedRow, ...EncodedRow[]];

/** By first row, so that an entry ends when `RecentChanges` evicts that row. */
const sharedBlocks = new WeakMap<EncodedRow, {rows: Block; part: SharedPart}>();

export function encodeRecords(recordSet: RecordSet): EncodedRecords {
  return Object.fromEntries(
    Object.entries(recordSet).map(([collection, records]) => [
      collection,
      records.map(record => ({json: JSON.stringify(record)})),
    ]),
  );
}

function splitIntoBlocks(rows: EncodedRow[]): Block[] {
  const blocks: Block[] = [];
  let previousIndex: number | undefined;
  for (const row of rows) {
    const index = Math.floor((row.xid ?? 0) / TRANSACTIONS_PER_BLOCK);
    if (index === previousIndex) {
      blocks.at(-1)?.push(row);
    } else {
      blocks.push([row]);
    }
    previousIndex = index;
  }
  return blocks;
}

function joinRows(rows: Block): string {
  return rows.map(row => row.json).join(',');
}

/** A part is reused only for the very same rows, so read scopes cannot mix. */
function getSharedPart(rows: Block): SharedPart {
  const known = sharedBlocks.get(rows[0]);
  if (
    known?.rows.length === rows.length &&
    known.rows.every((row, index) => row === rows[index])
  ) {
    return known.part;
  }
  const part = createSharedPart(`,${joinRows(rows)}`);
  sharedBlocks.set(rows[0], {rows, part});
  return part;
}

/** The first and the last block are cut by this device's cursors, so no other has them. */
function appendRows(page: EncodedJson, rows: EncodedRow[]): void {
  const blocks = splitIntoBlocks(rows);
  blocks.forEach((block, index) => {
    if (index === 0) {
      page.append(joinRows(block));
    } else if (index === blocks.length - 1 || block.length < MIN_SHARED_ROWS) {
      page.append(`,${joinRows(block)}`);
    } else {
      page.append(getSharedPart(block));
    }
  });
}

export function encodePage(
  otherFields: Omit<SyncPage, 'changed'>,
  changed: EncodedRecords,
): EncodedJson {
  const page = new EncodedJson();
  page.append(`${JSON.stringify(otherFields).slice(0, -1)},"changed":{`);
  Object.entries(changed).forEach(([collection, rows], index) => {
    page.append(`${index > 0 ? ',' : ''}"${collection}":[`);
    appendRows(page, rows);
    page.append(']');
  });
  page.append('}}');
  return page;
}
