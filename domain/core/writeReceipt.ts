import {canReadRecord, omitHiddenFields} from './access';
import {
  buildRecordSet,
  parseRecordKey,
  toRecordKey,
  type RecordEntry,
  type RecordKey,
} from './collections';
import type {RecordVersions, WriteResponse} from './defineWrite';
import type {WriteRequest} from './parseWriteRequest';
import type {Actor} from './permissions';
import type {WritePlan} from './planWrite';
import type {RecordReader} from './RecordReader';

/** What is stored under an idempotency key: ids and versions, no field values. */
export interface WriteReceipt {
  targetKey: RecordKey;
  changedKeys: RecordKey[];
  versions: RecordVersions;
}

export function createWriteReceipt(
  {write, input}: WriteRequest,
  {changes, versions}: WritePlan,
): WriteReceipt {
  const targetKey = toRecordKey(write.collection, input.id);
  const changedKeys = changes
    .map(({collection, record}) => toRecordKey(collection, record.id))
    .filter(key => key !== targetKey);
  return {targetKey, changedKeys, versions};
}

/** The response to a write or its repeat: the receipt's versions with the current records. */
export async function buildWriteResponse(
  receipt: WriteReceipt,
  actor: Actor,
  reader: Pick<RecordReader, 'get'>,
): Promise<WriteResponse> {
  let item = null;
  const changedEntries: RecordEntry[] = [];
  const versions: RecordVersions = {};
  for (const key of [receipt.targetKey, ...receipt.changedKeys]) {
    const {collection, id} = parseRecordKey(key);
    const storedRecord = await reader.get(collection, id);
    if (!storedRecord || !canReadRecord(actor, collection, storedRecord)) {
      continue;
    }
    const record = omitHiddenFields(actor, collection, storedRecord);
    if (key === receipt.targetKey) {
      item = record;
    } else {
      changedEntries.push({collection, record});
    }
    if (receipt.versions[key]) {
      versions[key] = receipt.versions[key];
    }
  }
  return {item, changed: buildRecordSet(changedEntries), versions};
}
