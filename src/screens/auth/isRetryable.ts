import type {Failure, FailureCode} from '../../api/failures';

const TRANSIENT_FAILURE_CODES: readonly FailureCode[] = [
  'timeout',
  'network_error',
  'needs_connection',
  'internal_error',
  'unavailable',
  'mail_unavailable',
];

/** True when sending the same request again may succeed. */
export function isRetryable(failure: Failure | null): boolean {
  return failure !== null && TRANSIENT_FAILURE_CODES.includes(failure.code);
}
