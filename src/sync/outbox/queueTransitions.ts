/** Pure functions from one state of the queue to the next. */
import type {Failure} from '../../api/failures';
import type {PendingChange, Queue} from './PendingChange';

export const MAX_ATTEMPTS = 3;

/** The ids of the changes that depend on `changeId`, directly or not, in queue order. */
export function listDependantIds(queue: Queue, changeId: string): string[] {
  const ids = new Set([changeId]);
  for (const change of queue) {
    if (change.dependsOn.some(id => ids.has(id))) {
      ids.add(change.id);
    }
  }
  return [...ids].slice(1);
}

/** The first pending change that is not in `skippedIds` and that no other holds back. */
export function findSendableChange(
  queue: Queue,
  skippedIds: ReadonlySet<string>,
): PendingChange | undefined {
  const queuedIds = new Set(queue.map(change => change.id));
  return queue.find(
    change =>
      change.status === 'pending' &&
      !skippedIds.has(change.id) &&
      !change.dependsOn.some(id => queuedIds.has(id)),
  );
}

function patchChanges(
  queue: Queue,
  changeIds: string[],
  fields: Partial<PendingChange>,
): Queue {
  return queue.map(change =>
    changeIds.includes(change.id) ? {...change, ...fields} : change,
  );
}

/** Leaves out `current`: the server's record belongs in the cache, not the queue. */
function toProblemFields({code, params, errors}: Failure) {
  return {error: code, problem: {code, params, errors}};
}

export function removeChange(queue: Queue, changeId: string): Queue {
  return queue.filter(change => change.id !== changeId);
}

export function markPossiblyApplied(queue: Queue, changeId: string): Queue {
  return patchChanges(queue, [changeId], {isPossiblyApplied: true});
}

/** Counts a failed attempt. The third makes the change an error. */
export function countFailedAttempt(
  queue: Queue,
  change: PendingChange,
  failure: Failure,
  {isPossiblyApplied}: {isPossiblyApplied: boolean},
): Queue {
  const attempts = change.attempts + 1;
  return patchChanges(queue, [change.id], {
    ...toProblemFields(failure),
    attempts,
    status: attempts < MAX_ATTEMPTS ? 'pending' : 'error',
    isPossiblyApplied,
  });
}

export function moveToConflicts(
  queue: Queue,
  changeId: string,
  failure: Failure,
): Queue {
  return patchChanges(queue, [changeId, ...listDependantIds(queue, changeId)], {
    ...toProblemFields(failure),
    status: 'conflict',
    isPossiblyApplied: false,
  });
}

/** Removes a change that was refused with a 403, and makes its dependants errors. */
export function dropForbiddenChange(queue: Queue, changeId: string): Queue {
  return patchChanges(
    removeChange(queue, changeId),
    listDependantIds(queue, changeId),
    {...toProblemFields({code: 'dependency_failed'}), status: 'error'},
  );
}

/** Returns an errored change and its errored dependants to pending. */
export function resetErrors(queue: Queue, changeId: string): Queue {
  const ids = [changeId, ...listDependantIds(queue, changeId)];
  const erroredIds = queue
    .filter(change => change.status === 'error' && ids.includes(change.id))
    .map(change => change.id);
  return patchChanges(queue, erroredIds, {
    status: 'pending',
    attempts: 0,
    error: null,
    problem: null,
  });
}
