import type {Problem, ProblemCode, ProblemParams} from './problems';

export type Refusal = {ok: false; problem: Problem};

export type Result<Value> = {ok: true; value: Value} | Refusal;

export function accept<const Value>(value: Value): {ok: true; value: Value} {
  return {ok: true, value};
}

/** Refuses with `code`. With `field`, forms show the problem beside that input. */
export function refuse(
  code: ProblemCode,
  {field, params}: {field?: string; params?: ProblemParams} = {},
): Refusal {
  const errors = field ? {[field]: {code, params}} : undefined;
  return {ok: false, problem: {code, params, errors}};
}
