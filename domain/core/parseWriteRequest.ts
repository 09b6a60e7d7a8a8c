import {z} from 'zod';
import {writeEnvelopeSchema, type AnyWrite} from './defineWrite';
import {deriveId} from './ids';
import {parseInput} from './parseInput';
import {canCallRoute, type Actor} from './permissions';
import {accept, refuse, type Result} from './result';

/** An authorized write with validated input. */
export interface WriteRequest {
  write: AnyWrite;
  actor: Actor;
  /** The idempotency key. */
  changeId: string;
  input: {id: string; [field: string]: unknown};
  /** Set for an update: the target's `updatedAt` as the caller saw it. */
  baseUpdatedAt?: string;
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
  if (!canCallRoute(actor, write)) {
    return refuse('forbidden');
  }
  const envelope = parseInput(bodySchema, body);
  if (!envelope.ok) {
    return envelope;
  }
  const {baseUpdatedAt, at, ...fields} = envelope.value;
  if (write.operation === 'create') {
    fields.id ??= deriveId(actor.operatorId, changeId);
  }
  const parsed = parseInput(write.input, fields);
  if (!parsed.ok) {
    return parsed;
  }
  const input = parsed.value as WriteRequest['input'];
  const request = {write, actor, changeId, input, at};
  if (write.operation !== 'update') {
    return accept(request);
  }
  return baseUpdatedAt
    ? accept({...request, baseUpdatedAt})
    : refuse('required', {field: 'baseUpdatedAt'});
}
