import type {Problem, ProblemCode} from '../../domain/core/problems';

/** Failures that arise on the device rather than from a rule or the server. */
export const DEVICE_FAILURE_CODES = [
  'needs_connection',
  'network_error',
  'timeout',
  'storage_error',
  'unsettled_changes',
  'dependency_failed',
  'file_missing',
  'already_applied',
] as const;

export type FailureCode = ProblemCode | (typeof DEVICE_FAILURE_CODES)[number];

export interface Failure extends Omit<Problem, 'code'> {
  code: FailureCode;
}

/** The result of an API call or a save. Expected failures are never thrown. */
export type Outcome<Value> =
  | {ok: true; value: Value}
  | {ok: false; problem: Failure};

export const SUCCESS: Outcome<void> = {ok: true, value: undefined};

export function fail(code: FailureCode): Outcome<never> {
  return {ok: false, problem: {code}};
}
