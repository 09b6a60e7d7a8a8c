import {
  toRecordKey,
  type AnyRecord,
  type CollectionName,
  type RecordKey,
} from './collections';
import type {RecordReader, RuleReader} from './RecordReader';

export class MissingRecordError extends Error {
  constructor(readonly collection: CollectionName, readonly id: string) {
    super(`Record ${toRecordKey(collection, id)} does not exist`);
  }
}

/** Wraps `source` to record which ids a rule requested and which records it saw. */
export function trackReads(source: RecordReader) {
  const requestedKeys = new Set<RecordKey>();
  const loadedRecords = new Map<RecordKey, AnyRecord>();

  function trackRecords<Item extends AnyRecord>(
    collection: CollectionName,
    records: Item[],
  ): Item[] {
    for (const record of records) {
      loadedRecords.set(toRecordKey(collection, record.id), record);
    }
    return records;
  }

  const reader: RuleReader = {
    async get(collection, id) {
      requestedKeys.add(toRecordKey(collection, id));
      const record = await source.get(collection, id);
      trackRecords(collection, record ? [record] : []);
      return record;
    },
    async getRequired(collection, id) {
      const record = await reader.get(collection, id);
      if (!record) {
        throw new MissingRecordError(collection, id);
      }
      return record;
    },
    async find(collection, field, value) {
      return trackRecords(
        collection,
        await source.find(collection, field, value),
      );
    },
    async list(collection) {
      return trackRecords(collection, await source.list(collection));
    },
  };

  return {reader, requestedKeys, loadedRecords};
}
