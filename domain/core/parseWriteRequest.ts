import {z} from 'zod';
import {toRecordKey} from './collections';
import {
  writeEnvelopeSchema,
  type AnyWrite,
  type RecordVersions,
} from './defineWrite';
import {deriveId} from './ids';
import {parseInput} from './parseInput';
import {hasPermission, type Actor} from './permissions';
import {accept, refuse, type Result} from './result';

/** An authorized write with validated input. */
export interface WriteRequest {
  write: AnyWrite;
  actor: Actor;
  /** The idempotency key. */
  changeId: string;
  input: {id: string; [field: string]: unknown};
  bases: RecordVersions;
  /** The device's clock when the change was made. */
  at?: string;
}

const bodySchema = writeEnvelopeSchema.catchall(z.unknown());

/** Authorizes `write` and validates `body`: its input, path fields and envelope. */
export function parseWriteRequest(
  write: AnyWrite,
  actor: Actor,
  changeId: string,
  body: unknown,
): Result<WriteRequest> {
  if (
    write.permission !== 'authenticated' &&
    !hasPermission(actor, write.permission)
  ) {
    return refuse('forbidden');
  }
  const envelope = parseInput(bodySchema, body);
  if (!envelope.ok) {
    return envelope;
  }
  const {baseUpdatedAt, otherBases, at, ...fields} = envelope.value;
  if (write.operation === 'create') {
    fields.id ??= deriveId(actor.operatorId, changeId);
  }
  const parsed = parseInput(write.input, fields);
  if (!parsed.ok) {
    return parsed;
  }
  const input = parsed.value as WriteRequest['input'];
  const bases: RecordVersions = {...otherBases};
  if (write.operation === 'update') {
    if (!baseUpdatedAt) {
      return refuse('required', {field: 'baseUpdatedAt'});
    }
    bases[toRecordKey(write.collection, input.id)] = baseUpdatedAt;
  }
  return accept({write, actor, changeId, input, bases, at});
}
