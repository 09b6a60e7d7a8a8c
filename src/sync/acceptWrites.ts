import {
  flattenRecordSet,
  toRecordKey,
  type CollectionName,
  type RecordEntry,
} from '../../domain/core/collections';
import type {WriteResponse} from '../../domain/core/defineWrite';
import type {PendingChange, Queue} from './outbox/PendingChange';
import type {Replica} from './Replica';
import {selectCacheableRecords} from './selectCacheableRecords';

/** A write of this device that the server has applied. */
export interface AcceptedWrite {
  changeId: string;
  collection: CollectionName;
  targetId: string;
  baseUpdatedAt: string | null;
  response: WriteResponse;
}

export function toAcceptedWrite(
  {id, entity, entityId, baseUpdatedAt}: PendingChange,
  response: WriteResponse,
): AcceptedWrite {
  return {
    changeId: id,
    collection: entity,
    targetId: entityId,
    baseUpdatedAt,
    response,
  };
}

export function listResponseRecords({
  collection,
  response: {item, changed},
}: AcceptedWrite): RecordEntry[] {
  const itemEntries = item ? [{collection, record: item}] : [];
  return [...itemEntries, ...flattenRecordSet(changed)];
}

/** Removes the changes of `writes` from `queue` and moves the bases of the rest. */
export function dequeueAcceptedWrites(
  {baseChain}: Replica,
  queue: Queue,
  writes: AcceptedWrite[],
): Queue {
  if (writes.length === 0) {
    return queue;
  }
  for (const {collection, targetId, baseUpdatedAt, response} of writes) {
    const targetKey = toRecordKey(collection, targetId);
    baseChain.addAcceptedWrite(targetKey, baseUpdatedAt, response.versions);
  }
  return queue
    .filter(change => !writes.some(write => write.changeId === change.id))
    .map(change => baseChain.advanceChange(change));
}

/** Caches the response, moves bases and dequeues, in one storage transaction. */
export function storeAcceptedWrite(replica: Replica, write: AcceptedWrite) {
  return replica.update({
    editQueue: queue => dequeueAcceptedWrites(replica, queue, [write]),
    records: selectCacheableRecords(
      replica.profile,
      listResponseRecords(write),
    ),
  });
}
