/**
 * The reader of a write transaction. It locks the rows that it returns.
 *
 * Locks have a fixed order: by collection, then by id. A rule reads in any
 * order, so a read that is out of order does not wait: it takes its lock at
 * once or fails the attempt. The next attempt first takes every lock known so
 * far, in order. No transaction waits out of order, so readers cannot deadlock.
 */
import {
  COLLECTION_NAMES,
  toRecordKey,
  type AnyRecord,
  type CollectionName,
  type RecordKey,
  type RecordOf,
} from '../../domain/core/collections';
import type {RecordReader} from '../../domain/core/RecordReader';
import {joinConditions, matchField} from './conditions';
import type {LockMode, RecordStore} from './recordStore';

export interface LockRequest {
  collection: CollectionName;
  field: string;
  value: string | boolean;
}

/** Takes the locks in `lockRequests`, and appends those of later reads to it. */
export async function openLockingReader(
  records: RecordStore,
  lockRequests: LockRequest[],
): Promise<RecordReader> {
  const lockedRecords = new Map<RecordKey, AnyRecord>();
  let highestLockedRank = -1;

  async function lockRows<Name extends CollectionName>(
    collection: Name,
    selectRows: (lock: LockMode) => Promise<RecordOf<Name>[]>,
  ): Promise<RecordOf<Name>[]> {
    const rank = COLLECTION_NAMES.indexOf(collection);
    const rows = await selectRows(rank > highestLockedRank ? 'wait' : 'nowait');
    for (const record of rows) {
      lockedRecords.set(toRecordKey(collection, record.id), record);
      highestLockedRank = Math.max(highestLockedRank, rank);
    }
    return rows;
  }

  function findRecords<Name extends CollectionName>(
    collection: Name,
    field: string,
    value: string | boolean,
  ) {
    lockRequests.push({collection, field, value});
    return lockRows(collection, lock =>
      records.selectByField(collection, field, value, lock),
    );
  }

  for (const collection of COLLECTION_NAMES) {
    const conditions = lockRequests
      .filter(request => request.collection === collection)
      .map(({field, value}) => matchField(field, value));
    if (conditions.length > 0) {
      const where = [joinConditions(conditions, 'or')];
      await lockRows(collection, lock =>
        records.select(collection, {where, lock}),
      );
    }
  }

  return {
    async get<Name extends CollectionName>(collection: Name, id: string) {
      const lockedRecord = lockedRecords.get(toRecordKey(collection, id));
      return (
        (lockedRecord as RecordOf<Name> | undefined) ??
        (await findRecords(collection, 'id', id))[0]
      );
    },
    find: findRecords,
    list: records.list,
  };
}
