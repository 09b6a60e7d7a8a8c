/** Builds a sync page's JSON from records that are already encoded. */
import type {CollectionName, RecordSet} from '../../domain/core/collections';
import type {SyncPage} from '../../domain/sync/endpoints';

/** The JSON text of each record, by collection. */
export type EncodedRecords = Partial<Record<CollectionName, string[]>>;

export function encodeRecords(recordSet: RecordSet): EncodedRecords {
  return Object.fromEntries(
    Object.entries(recordSet).map(([collection, records]) => [
      collection,
      records.map(record => JSON.stringify(record)),
    ]),
  );
}

export function encodePage(
  otherFields: Omit<SyncPage, 'changed'>,
  changed: EncodedRecords,
): Buffer {
  const otherMembers = JSON.stringify(otherFields).slice(1, -1);
  const changedMembers = Object.entries(changed).map(
    ([collection, records]) => `"${collection}":[${records.join(',')}]`,
  );
  return Buffer.from(
    `{${otherMembers},"changed":{${changedMembers.join(',')}}}`,
  );
}
