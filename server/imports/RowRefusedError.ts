import type {z} from 'zod';
import {parseInput} from '../../domain/core/parseInput';
import type {ProblemCode, ProblemParams} from '../../domain/core/problems';
import type {Refusal} from '../../domain/core/result';
import type {ReportedField, RowProblem} from '../../domain/imports/reports';

/** Ends the handling of one row. The planner reports it and takes the next row. */
export class RowRefusedError extends Error {
  readonly problem: RowProblem;

  constructor(
    code: ProblemCode,
    field?: ReportedField,
    params?: ProblemParams,
  ) {
    super(`Row refused with ${code}`);
    this.problem = {code, field, params};
  }
}

/** Returns the problem of a `RowRefusedError`, and rethrows any other `error`. */
export function getRowProblem(error: unknown): RowProblem {
  if (error instanceof RowRefusedError) {
    return error.problem;
  }
  throw error;
}

/** Validates `value`, or refuses its row with the schema's problem on `field`. */
export function parseRowValue<Schema extends z.ZodType>(
  field: ReportedField,
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  // Parsing without error details is faster, and nearly every value is valid.
  const parsed = schema.safeParse(value);
  if (parsed.success) {
    return parsed.data;
  }
  const {problem} = parseInput(schema, value) as Refusal;
  const [error = problem] = Object.values(problem.errors ?? {});
  throw new RowRefusedError(error.code, field, error.params);
}
