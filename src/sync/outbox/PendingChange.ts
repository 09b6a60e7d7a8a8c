import {z} from 'zod';
import {
  COLLECTION_NAMES,
  getCollection,
  toRecordKey,
  type RecordKey,
} from '../../../domain/core/collections';
import type {AnyWrite} from '../../../domain/core/defineWrite';
import {findWrite} from '../../../domain/core/writes';
import type {WriteMessage} from '../../api/Api';
import type {Failure} from '../../api/failures';

/** The `updatedAt` of a record that the server has not accepted yet. */
export const UNSYNCED_VERSION = '1970-01-01T00:00:00.000Z';

export const SECRET_FIELDS = COLLECTION_NAMES.flatMap(
  name => getCollection(name).secretFields ?? [],
);

const recordKeySchema = z.custom<RecordKey>(key => typeof key === 'string');
const fieldsSchema = z.record(z.string(), z.unknown());

export const pendingChangeSchema = z.object({
  /** Also the idempotency key, and the seed of the ids that the write derives. */
  id: z.string(),
  /** The position in the queue. */
  sequence: z.int(),
  writeName: z.string().refine(name => findWrite(name) !== undefined),
  entity: z.enum(COLLECTION_NAMES),
  entityId: z.string(),
  op: z.enum(['create', 'update', 'delete']),
  payload: fieldsSchema,
  /** A name from `FileStore`. */
  fileName: z.string().nullable(),
  /** The device's clock when the change was made. */
  at: z.string(),
  baseUpdatedAt: z.string().nullable(),
  /** The ids of earlier changes. It is held back while any of them is queued. */
  dependsOn: z.array(z.string()),
  /** The records that the rule read. */
  referencedKeys: z.array(recordKeySchema),
  /** The target and every record that the rule created or changed. */
  changedKeys: z.array(recordKeySchema),
  createdKeys: z.array(recordKeySchema),
  /** The values that it gave to existing records, which Conflicts shows. */
  edits: z.array(z.object({key: recordKeySchema, fields: fieldsSchema})),
  status: z.enum(['pending', 'error', 'conflict']),
  attempts: z.int(),
  /** The code of `problem`. */
  error: z.string().nullable(),
  /** Why the last counted attempt failed. */
  problem: z.custom<Failure | null>(value => typeof value === 'object'),
  /** True from just before a request until the server refuses the change. */
  isPossiblyApplied: z.boolean(),
});

export type PendingChange = z.output<typeof pendingChangeSchema>;

export type Queue = readonly PendingChange[];

type Target = Pick<PendingChange, 'entity' | 'entityId'>;

export function getWrite({writeName}: PendingChange): AnyWrite {
  const write = findWrite(writeName);
  if (!write) {
    throw new Error(`Write ${writeName} is not registered in WRITES`);
  }
  return write;
}

export function getTargetKey({entity, entityId}: Target): RecordKey {
  return toRecordKey(entity, entityId);
}

export function toWriteMessage(change: PendingChange): WriteMessage {
  const {id, payload, baseUpdatedAt, at, fileName} = change;
  return {
    changeId: id,
    body: {...payload, baseUpdatedAt, at},
    file: fileName ? {storedName: fileName} : undefined,
  };
}
