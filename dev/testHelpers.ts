import type {Outcome} from '../src/api/failures';

export function unwrapOutcome<Value>(outcome: Outcome<Value>): Value {
  if (!outcome.ok) {
    throw new Error(`Unexpected failure ${JSON.stringify(outcome.problem)}`);
  }
  return outcome.value;
}

/** Resolves when every promise that waits on no timer or real I/O has settled. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
