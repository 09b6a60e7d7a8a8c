/** What an operator can do with a change in Errors or Conflicts. */
import {Mutex} from 'async-mutex';
import {fail, SUCCESS, type Outcome} from '../api/failures';
import {storeAcceptedWrite, toAcceptedWrite} from './acceptWrites';
import {getWrite} from './outbox/PendingChange';
import {
  listDependantIds,
  removeChange,
  resetErrors,
} from './outbox/queueTransitions';
import {fetchPage} from './pull';
import type {SyncContext} from './SyncContext';
import type {SyncRounds} from './SyncRounds';

type ChangeAction = (
  context: SyncContext,
  changeId: string,
) => Promise<Outcome<void>>;

const retryChange: ChangeAction = async ({replica}, changeId) => {
  await replica.update({editQueue: queue => resetErrors(queue, changeId)});
  return SUCCESS;
};

/** Asks the server first, so that an applied change is never reported as discarded. */
const discardPossiblyAppliedChange: ChangeAction = async (context, id) => {
  const {replica} = context;
  const page = await fetchPage(context, replica.cache.cursor, [id]);
  if (!page.ok) {
    return page;
  }
  const response = page.value.settled?.[id];
  if (!response) {
    await replica.update({editQueue: queue => removeChange(queue, id)});
    return SUCCESS;
  }
  const change = replica.findChange(id);
  if (change) {
    await storeAcceptedWrite(replica, toAcceptedWrite(change, response));
  }
  return fail('already_applied');
};

/** Removes one change. Its dependants stay, and the server's rules decide on them. */
const discardChange: ChangeAction = async (context, changeId) => {
  const {replica, server, environment} = context;
  await replica.update({
    editQueue: queue =>
      queue.filter(
        change => change.id !== changeId || change.isPossiblyApplied,
      ),
  });
  if (!replica.findChange(changeId)) {
    return SUCCESS;
  }
  if (!environment.network.isOnline()) {
    return fail('needs_connection');
  }
  return server.exchangeLock.runExclusive(() =>
    discardPossiblyAppliedChange(context, changeId),
  );
};

/** Keeps the change's id, so that it derives the same record ids and applies at most once. */
const requeueConflict: ChangeAction = async ({replica}, changeId) => {
  const change = replica.findChange(changeId);
  if (change?.status !== 'conflict') {
    return SUCCESS;
  }
  const result = await replica.enqueue([{...change, write: getWrite(change)}]);
  return result.ok ? SUCCESS : result;
};

/**
 * Reruns a conflict and its dependants on the current records. A dependant that
 * its rule refuses stays in Conflicts, and the first such refusal is the result.
 */
const reapplyChange: ChangeAction = async (context, changeId) => {
  const dependantIds = listDependantIds(context.replica.queue, changeId);
  const outcome = await requeueConflict(context, changeId);
  if (!outcome.ok) {
    return outcome;
  }
  const dependantOutcomes = [];
  for (const dependantId of dependantIds) {
    dependantOutcomes.push(await requeueConflict(context, dependantId));
  }
  return dependantOutcomes.find(({ok}) => !ok) ?? SUCCESS;
};

export function createChangeActions(context: SyncContext, rounds: SyncRounds) {
  // Serialized, so that the second action of a double tap sees the first one's result.
  const lock = new Mutex();

  const bindAction = (action: ChangeAction) => async (changeId: string) => {
    const outcome = await lock
      .runExclusive(() => action(context, changeId))
      .catch(rounds.handleStorageError);
    rounds.scheduler.requestSync();
    return outcome;
  };

  return {
    retry: bindAction(retryChange),
    discard: bindAction(discardChange),
    reapply: bindAction(reapplyChange),
  };
}
