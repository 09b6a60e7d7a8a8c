import {
  flattenRecordSet,
  type CollectionName,
  type RecordEntry,
} from '../../domain/core/collections';
import type {
  RecordVersions,
  WriteResponse,
} from '../../domain/core/defineWrite';
import {getBases, type PendingChange, type Queue} from './outbox/PendingChange';
import type {Replica} from './Replica';
import {selectCacheableRecords} from './selectCacheableRecords';

/** A write of this device that the server has applied. */
export interface AcceptedWrite {
  changeId: string;
  collection: CollectionName;
  bases: RecordVersions;
  response: WriteResponse;
}

export function toAcceptedWrite(
  change: PendingChange,
  response: WriteResponse,
): AcceptedWrite {
  const bases = getBases(change);
  return {changeId: change.id, collection: change.entity, bases, response};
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
  for (const {bases, response} of writes) {
    baseChain.addAcceptedWrite(bases, response.versions);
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
