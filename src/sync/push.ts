/** Sends the queue, one change at a time and in order. */
import {checkHealth} from '../../domain/auth/endpoints';
import {COLLECTION_NAMES} from '../../domain/core/collections';
import {getHttpStatus, isProblemCode} from '../../domain/core/problems';
import {SUCCESS, type Failure, type Outcome} from '../api/failures';
import {changeDropped} from '../store/outboxSlice';
import {storeAcceptedWrite, toAcceptedWrite} from './acceptWrites';
import type {CacheUpdate} from './cache/RecordCache';
import {
  getWrite,
  toWriteMessage,
  type PendingChange,
} from './outbox/PendingChange';
import {
  countFailedAttempt,
  dropForbiddenChange,
  findSendableChange,
  markPossiblyApplied,
  moveToConflicts,
} from './outbox/queueTransitions';
import {selectCacheableRecords} from './selectCacheableRecords';
import type {Profile} from './session';
import type {SyncContext} from './SyncContext';

const HEALTH_TIMEOUT_MS = 5000;

/** True when the server gave no verdict, so the same request may succeed later. */
export function isTransientFailure({code}: Failure): boolean {
  if (!isProblemCode(code)) {
    return code === 'timeout' || code === 'network_error';
  }
  return code === 'rate_limited' || getHttpStatus(code) >= 500;
}

/** The server's copy that a 409 carries. */
export function getConflictRecords(
  profile: Profile,
  {current, params}: Failure,
): CacheUpdate {
  const collection = COLLECTION_NAMES.find(name => name === params?.collection);
  const entries = collection && current ? [{collection, record: current}] : [];
  return selectCacheableRecords(profile, entries);
}

async function storeRefusal(
  {replica, dispatch}: SyncContext,
  change: PendingChange,
  failure: Failure,
): Promise<void> {
  if (failure.code === 'conflict') {
    return replica.update({
      editQueue: queue => moveToConflicts(queue, change.id, failure),
      records: getConflictRecords(replica.profile, failure),
    });
  }
  if (failure.code === 'forbidden') {
    await replica.update({
      editQueue: queue => dropForbiddenChange(queue, change.id),
    });
    return dispatch(changeDropped(change));
  }
  // A missing file says nothing about earlier requests; a refusal shows that none was applied.
  const isPossiblyApplied =
    failure.code === 'file_missing' && change.isPossiblyApplied;
  return replica.update({
    editQueue: queue =>
      countFailedAttempt(queue, change, failure, {isPossiblyApplied}),
  });
}

/** The attempt counts only if the server is reachable, so a dead zone costs none. */
async function storeTransientFailure(
  {replica, server}: SyncContext,
  change: PendingChange,
  failure: Failure,
): Promise<void> {
  const options = {timeoutMs: HEALTH_TIMEOUT_MS};
  const health = await server.call(checkHealth, {}, options);
  if (health.ok) {
    await replica.update({
      editQueue: queue =>
        countFailedAttempt(queue, change, failure, {isPossiblyApplied: true}),
    });
  }
}

/** Fails only when the round must end. */
async function sendChange(
  context: SyncContext,
  change: PendingChange,
): Promise<Outcome<void>> {
  const {replica, server} = context;
  if (!change.isPossiblyApplied) {
    await replica.update({
      editQueue: queue => markPossiblyApplied(queue, change.id),
    });
  }
  const isDiscarded = !replica.findChange(change.id);
  if (isDiscarded) {
    return SUCCESS;
  }

  const message = toWriteMessage(change);
  const outcome = await server.sendWrite(getWrite(change), message);
  if (outcome.ok) {
    await storeAcceptedWrite(replica, toAcceptedWrite(change, outcome.value));
    return SUCCESS;
  }
  if (outcome.problem.code === 'unauthorized') {
    return outcome;
  }
  if (isTransientFailure(outcome.problem)) {
    await storeTransientFailure(context, change, outcome.problem);
    return outcome;
  }
  await storeRefusal(context, change, outcome.problem);
  return SUCCESS;
}

/** Sends each sendable change that is not in `attemptedIds`, and adds its id there. */
export async function pushQueue(
  context: SyncContext,
  attemptedIds = new Set<string>(),
): Promise<Outcome<void>> {
  const {replica, server} = context;
  let outcome = SUCCESS;
  while (outcome.ok && findSendableChange(replica.queue, attemptedIds)) {
    outcome = await server.exchangeLock.runExclusive(() => {
      // The queue may have changed during the wait for the lock.
      const change = findSendableChange(replica.queue, attemptedIds);
      if (!change) {
        return SUCCESS;
      }
      attemptedIds.add(change.id);
      return sendChange(context, change);
    });
  }
  return outcome;
}
