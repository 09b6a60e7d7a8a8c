/** Saves writes: into the queue, or straight to the server if they need a connection. */
import {toRecordKey} from '../../domain/core/collections';
import type {AnyWrite, WriteInput} from '../../domain/core/defineWrite';
import {deriveId} from '../../domain/core/ids';
import {accept} from '../../domain/core/result';
import type {CallOptions} from '../api/Api';
import type {Outcome} from '../api/failures';
import {storeAcceptedWrite} from './acceptWrites';
import {
  prepareOnlineAction,
  type SettledKeysOption,
} from './createOnlineActions';
import {resolveBase, type ChangeRequest} from './outbox/planChange';
import {getConflictRecords, isTransientFailure} from './push';
import type {SyncContext} from './SyncContext';
import type {SyncRounds} from './SyncRounds';

/** The screen paints a save before its round takes the thread and storage. */
const SAVE_SYNC_DELAY_MS = 150;

/** A create may leave out `id`. */
export type SubmitInput<Write extends AnyWrite> = Omit<
  WriteInput<Write>,
  'id'
> & {id?: string};

export interface SubmitOptions extends SettledKeysOption {
  /** The target's `updatedAt` from when the form opened. Defaults to the current one. */
  base?: string;
  /** A queued write needs a `storedName`. */
  file?: CallOptions['file'];
}

export interface Submission extends SubmitOptions {
  write: AnyWrite;
  input: {id?: string; [field: string]: unknown};
}

type WriteOutcome = Outcome<{id: string}>;

/** After this long, the same input is a new request rather than a retry. */
const RETRY_WINDOW_MS = 5 * 60 * 1000;

/** Builds a type-checked element for `submitWrites`. */
export function prepareWrite<Write extends AnyWrite>(
  write: Write,
  input: SubmitInput<Write>,
  options: SubmitOptions = {},
): Submission {
  return {...options, write, input};
}

function toChangeRequest(
  {environment}: SyncContext,
  {write, input, base, file}: Submission,
): ChangeRequest {
  if (file && !('storedName' in file)) {
    throw new Error(`Queued write ${write.name} requires file.storedName`);
  }
  // Storage drops undefined fields, so the first run of the rule must not see them.
  const payload = Object.fromEntries(
    Object.entries(input).filter(([, value]) => value !== undefined),
  );
  if (write.operation === 'create') {
    payload.id ??= environment.createId();
  }
  return {
    id: environment.createId(),
    write,
    payload,
    base,
    fileName: file?.storedName ?? null,
    at: new Date(environment.clock.now()).toISOString(),
  };
}

async function exchangeWrite(
  {replica, server}: SyncContext,
  {write, input, base, file}: Submission,
  changeId: string,
): Promise<WriteOutcome> {
  const {collection} = write;
  const id = input.id ?? deriveId(changeId);
  const seenBase = await resolveBase({write, base}, id, replica.createReader());
  const baseUpdatedAt =
    seenBase &&
    replica.baseChain.advanceBase(toRecordKey(collection, id), seenBase);
  const body = {...input, id, baseUpdatedAt};
  const outcome = await server.sendWrite(write, {changeId, body, file});
  if (outcome.ok) {
    await storeAcceptedWrite(replica, {
      changeId,
      collection,
      targetId: id,
      baseUpdatedAt,
      response: outcome.value,
    });
    return accept({id});
  }
  if (outcome.problem.code === 'conflict') {
    await replica.update({
      records: getConflictRecords(replica.profile, outcome.problem),
    });
  }
  return outcome;
}

export function createWriteActions(context: SyncContext, rounds: SyncRounds) {
  const {environment, replica, server} = context;
  /** The last write, if it got no verdict. Repeating it reuses its idempotency key. */
  let unansweredWrite:
    | {requestText: string; changeId: string; expiryTime: number}
    | undefined;

  function claimChangeId(requestText: string): string {
    const now = environment.clock.now();
    const changeId =
      unansweredWrite?.requestText === requestText &&
      now < unansweredWrite.expiryTime
        ? unansweredWrite.changeId
        : environment.createId();
    unansweredWrite = {
      requestText,
      changeId,
      expiryTime: now + RETRY_WINDOW_MS,
    };
    return changeId;
  }

  /** Sends any write at once, without queueing it, and caches the response. */
  function sendWrite<Write extends AnyWrite>(
    write: Write,
    input: SubmitInput<Write>,
    options: SubmitOptions & {changeId?: string} = {},
  ): Promise<WriteOutcome> {
    const submission = prepareWrite(write, input, options);
    const requestText = JSON.stringify([write.name, input, options.file]);
    return server.exchangeLock
      .runExclusive(async () => {
        if (options.changeId) {
          return exchangeWrite(context, submission, options.changeId);
        }
        const changeId = claimChangeId(requestText);
        const outcome = await exchangeWrite(context, submission, changeId);
        if (outcome.ok || !isTransientFailure(outcome.problem)) {
          unansweredWrite = undefined;
        }
        return outcome;
      })
      .catch(rounds.handleStorageError);
  }

  /** Queues all of `submissions` in one storage transaction, or none of them. */
  async function submitWrites(
    submissions: Submission[],
  ): Promise<Outcome<{ids: string[]}>> {
    const outcome = await replica
      .enqueue(submissions.map(item => toChangeRequest(context, item)))
      .catch(rounds.handleStorageError);
    if (!outcome.ok) {
      return outcome;
    }
    rounds.scheduler.requestSync(SAVE_SYNC_DELAY_MS);
    return accept({ids: outcome.value});
  }

  /** Resolves once the write is on disk or, if it needs a connection, on the server. */
  async function submitWrite<Write extends AnyWrite>(
    write: Write,
    input: SubmitInput<Write>,
    options: SubmitOptions = {},
  ): Promise<WriteOutcome> {
    if (!write.requiresConnection) {
      const outcome = await submitWrites([prepareWrite(write, input, options)]);
      return outcome.ok ? accept({id: outcome.value.ids[0]!}) : outcome;
    }
    const settledKeys = [
      ...(input.id ? [toRecordKey(write.collection, input.id)] : []),
      ...(options.settledKeys ?? []),
    ];
    const preparation = await prepareOnlineAction(context, {settledKeys}).catch(
      rounds.handleStorageError,
    );
    if (!preparation.ok) {
      return preparation;
    }
    const outcome = await sendWrite(write, input, options);
    rounds.scheduler.requestSync();
    return outcome;
  }

  return {submitWrite, submitWrites, sendWrite};
}
