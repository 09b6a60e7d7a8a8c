/** Turns refusals and errors into application/problem+json responses. */
import type {ErrorRequestHandler, Response} from 'express';
import {
  getHttpStatus,
  PROBLEM_TITLES,
  type Problem,
  type ProblemCode,
} from '../../domain/core/problems';
import type {Result} from '../../domain/core/result';
import {
  isDatabaseOutage,
  isLockFailure,
  isRejectedData,
} from '../database/errors';

/** Ends a request with an expected failure. */
export class ProblemError extends Error {
  constructor(readonly problem: Problem) {
    super(`Request refused with ${problem.code}`);
  }
}

/** The value of `result`. A refusal is thrown, and becomes the response. */
export function unwrapResult<Value>(result: Result<Value>): Value {
  if (!result.ok) {
    throw new ProblemError(result.problem);
  }
  return result.value;
}

export function sendProblem(response: Response, problem: Problem): void {
  const status = getHttpStatus(problem.code);
  if (status === 401) {
    response.set('WWW-Authenticate', 'Bearer');
  }
  if (problem.params?.retryAfterSeconds) {
    response.set('Retry-After', String(problem.params.retryAfterSeconds));
  }
  response
    .status(status)
    .type('application/problem+json')
    .set('Cache-Control', 'no-store')
    .json({status, title: PROBLEM_TITLES[problem.code], ...problem});
}

function classifyError(error: unknown): ProblemCode {
  // Express and its static file server give client errors a `status`.
  const {status = 500} = Object(error) as {status?: number};
  if (status < 500 || isRejectedData(error)) {
    return status === 404 ? 'not_found' : 'invalid_input';
  }
  return isDatabaseOutage(error) || isLockFailure(error)
    ? 'unavailable'
    : 'internal_error';
}

export const handleError: ErrorRequestHandler = (
  error: unknown,
  request,
  response,
  _next,
) => {
  if (error instanceof ProblemError) {
    sendProblem(response, error.problem);
    return;
  }
  const code = classifyError(error);
  const level = code === 'internal_error' ? 'error' : 'warn';
  request.log[level]({err: error}, 'Request failed');
  if (response.headersSent) {
    response.destroy();
  } else {
    sendProblem(response, {code});
  }
};
