import type {z} from 'zod';
import {isProblemCode, type FieldError} from './problems';
import {accept, type Result} from './result';

const MAX_REPORTED_ERRORS = 50;

/** A schema chooses its own error by using a problem code as the message. */
function toFieldError(issue: z.core.$ZodIssue): FieldError {
  if (isProblemCode(issue.message)) {
    return {
      code: issue.message,
      params: issue.code === 'custom' ? issue.params : undefined,
    };
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return {code: 'required'};
  }
  if (issue.code === 'too_small') {
    return {code: 'below_minimum', params: {min: Number(issue.minimum)}};
  }
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'too_long' : 'above_maximum';
    return {code, params: {max: Number(issue.maximum)}};
  }
  return {code: 'invalid_value'};
}

function listFieldErrors(issue: z.core.$ZodIssue): [string, FieldError][] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map(key => [
      [...issue.path, key].join('.'),
      {code: 'unknown_field'},
    ]);
  }
  return [[issue.path.join('.') || 'body', toFieldError(issue)]];
}

/** Validates `input`, reporting the first error of each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Result<z.output<Schema>> {
  const parsed = schema.safeParse(input, {reportInput: true});
  if (parsed.success) {
    return accept(parsed.data);
  }
  const fieldErrors = parsed.error.issues
    .flatMap(listFieldErrors)
    .slice(0, MAX_REPORTED_ERRORS);
  const errors = Object.fromEntries(fieldErrors.reverse());
  return {ok: false, problem: {code: 'invalid_input', errors}};
}
