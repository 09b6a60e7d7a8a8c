import {
  parseRecordKey,
  type AnyRecord,
  type CollectionName,
} from '../../domain/core/collections';
import type {RecordReader} from '../../domain/core/RecordReader';
import {
  getTargetKey,
  SECRET_FIELDS,
  type PendingChange,
} from './outbox/PendingChange';

const SECRET_MASK = '••••••••';

export interface ConflictField {
  collection: CollectionName;
  recordId: string;
  field: string;
  localValue: unknown;
  /** Undefined for a record that the server does not have. */
  serverValue: unknown;
}

function maskSecret(field: string, value: unknown): unknown {
  return value && SECRET_FIELDS.includes(field) ? SECRET_MASK : value;
}

/** Each value that `change` sets, beside the value in `serverReader`. */
export async function listConflictFields(
  change: PendingChange,
  serverReader: RecordReader,
): Promise<ConflictField[]> {
  const creations =
    change.op === 'create'
      ? [{key: getTargetKey(change), fields: change.payload}]
      : [];
  const conflictFields: ConflictField[] = [];
  for (const {key, fields} of [...creations, ...change.edits]) {
    const {collection, id} = parseRecordKey(key);
    const record: AnyRecord | undefined = await serverReader.get(
      collection,
      id,
    );
    for (const field of Object.keys(fields).filter(name => name !== 'id')) {
      conflictFields.push({
        collection,
        recordId: id,
        field,
        localValue: maskSecret(field, fields[field]),
        serverValue: maskSecret(field, record?.[field]),
      });
    }
  }
  return conflictFields;
}
