/**
 * The server's runner of declared writes. One transaction holds the idempotency
 * key, the records, the audit entries, the file and the effects, so a write
 * happens entirely and once, or not at all.
 */
import type {Company} from '../../domain/admin/records';
import type {
  AnyRecord,
  CollectionName,
  RecordOf,
} from '../../domain/core/collections';
import type {AnyWrite, WriteResponse} from '../../domain/core/defineWrite';
import {createId} from '../../domain/core/ids';
import {
  parseWriteRequest,
  type WriteRequest,
} from '../../domain/core/parseWriteRequest';
import type {Actor} from '../../domain/core/permissions';
import {planWrite} from '../../domain/core/planWrite';
import type {RecordChange} from '../../domain/core/recordChanges';
import {
  accept,
  refuse,
  type Refusal,
  type Result,
} from '../../domain/core/result';
import {
  buildWriteResponse,
  createWriteReceipt,
  type WriteReceipt,
} from '../../domain/core/writeReceipt';
import type {ServerContext} from '../context';
import {saveChanges} from '../database/saveChanges';
import {
  runRefusableTransaction,
  type Transaction,
} from '../database/transaction';
import type {UploadedFile} from '../middleware/readRequest';
import type {WriteEffect} from '../routes/areaModule';
import {buildReceiptStatement, claimIdempotencyKey} from './receipts';
import {checkRestatedFields, splitRestatedFields} from './restatedFields';
import {storeUpload} from './storeUpload';

export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

export interface WriteCall {
  write: AnyWrite;
  effects: readonly WriteEffect[];
  actor: Actor;
  company: Company;
  idempotencyKey?: string;
  /** The unvalidated input, path fields and envelope. */
  fields: Record<string, unknown>;
  /** The fields that reads add to the target's collection. A write ignores them. */
  derivedFields?: readonly string[];
  file?: UploadedFile;
}

/** False when a used key arrives with another write or another target. */
function isRepeat(
  {write, fields}: WriteCall,
  writeName: string,
  {targetKey}: WriteReceipt,
): boolean {
  const targetId = typeof fields.id === 'string' ? fields.id.toLowerCase() : '';
  return write.name === writeName && targetKey.endsWith(targetId);
}

/** Reads the state after `changes` without querying for them again. */
function createResultReader({reader}: Transaction, changes: RecordChange[]) {
  return {
    async get<Name extends CollectionName>(collection: Name, id: string) {
      const change = changes.find(
        item => item.collection === collection && item.record.id === id,
      );
      return (change?.record as RecordOf<Name>) ?? reader.get(collection, id);
    },
  };
}

interface SavedWrite {
  input: WriteRequest['input'];
  changes: RecordChange[];
  target: AnyRecord | undefined;
}

async function runEffects(
  context: ServerContext,
  transaction: Transaction,
  {write, effects, actor, company, file}: WriteCall,
  {input, changes, target}: SavedWrite,
): Promise<Refusal | void> {
  let refusal: Refusal | void | undefined;
  if (write.hasFile) {
    refusal = await storeUpload(transaction.database, target, file?.content);
  }
  const event = {input, actor, company, changes, file, transaction, context};
  for (const effect of effects) {
    refusal ??= await effect.run(event);
  }
  return refusal;
}

export function executeWrite(
  context: ServerContext,
  call: WriteCall,
): Promise<Result<WriteResponse>> {
  const {write, actor, company, idempotencyKey} = call;
  const {inputFields, restatedFields} = splitRestatedFields(
    write,
    call.fields,
    call.derivedFields,
  );
  const {operatorId} = actor;
  const changeId = idempotencyKey ?? createId();
  const claim = idempotencyKey
    ? {operatorId, idempotencyKey, writeName: write.name}
    : undefined;

  return runRefusableTransaction<WriteResponse>(context, async transaction => {
    const {database, reader, records} = transaction;
    // The key comes first: an applied write stays applied if its permission is withdrawn.
    const earlier = claim && (await claimIdempotencyKey(database, claim));
    if (earlier?.receipt) {
      return isRepeat(call, earlier.writeName, earlier.receipt)
        ? accept(await buildWriteResponse(earlier.receipt, actor, records))
        : refuse('invalid_value', {field: IDEMPOTENCY_KEY_HEADER});
    }

    const request = parseWriteRequest(write, actor, changeId, inputFields);
    if (!request.ok) {
      return request;
    }
    const now = new Date().toISOString();
    const plan = await planWrite(request.value, {
      reader,
      company,
      now,
      // A primary key refuses a taken id, and the retry then names the problem.
      skipsIdChecks: !transaction.isRetry,
    });
    if (!plan.ok) {
      return plan;
    }

    const origin = {action: write.name, operatorId};
    const receipt = createWriteReceipt(request.value, plan.value);
    const changes = await saveChanges(
      transaction,
      plan.value.changes,
      origin,
      claim && [buildReceiptStatement(claim, receipt)],
    );
    const {input} = request.value;
    const resultReader = createResultReader(transaction, changes);
    const target = await resultReader.get(write.collection, input.id);
    const outcome = {input, changes, target};
    const refusal =
      checkRestatedFields(request.value, restatedFields, target) ??
      (await runEffects(context, transaction, call, outcome));
    if (refusal) {
      return refusal;
    }

    return accept(await buildWriteResponse(receipt, actor, resultReader));
  });
}
