import {
  flattenRecordSet,
  type RecordEntry,
} from '../../domain/core/collections';
import type {WriteResponse} from '../../domain/core/defineWrite';
import type {AcceptedWrite} from './outbox/BaseChain';
import type {PendingChange} from './outbox/PendingChange';
import type {Replica} from './Replica';
import {selectCacheableRecords} from './selectCacheableRecords';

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

/** Caches the response, moves bases and dequeues, in one storage transaction. */
export function storeAcceptedWrite(replica: Replica, write: AcceptedWrite) {
  return replica.update({
    acceptedWrites: [write],
    records: selectCacheableRecords(
      replica.profile,
      listResponseRecords(write),
    ),
  });
}
