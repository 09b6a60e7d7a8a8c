/**
 * Only the API's own bodies count as a success or a refusal. Anything else,
 * such as a captive portal's page or a proxy's 403, is a network error, so it
 * can neither drop a change nor end a session.
 */
import {z} from 'zod';
import type {WriteResponse} from '../../domain/core/defineWrite';
import {isProblemCode, type Problem} from '../../domain/core/problems';
import {accept} from '../../domain/core/result';
import {fail, type Outcome} from './failures';
import {parseJson} from './parseJson';

interface HttpResponse {
  status: number;
  body: string;
}

const problemSchema = z.object({
  status: z.int(),
  title: z.string(),
  code: z.string(),
  params: z.custom<Problem['params']>().optional(),
  errors: z.custom<Problem['errors']>().optional(),
  current: z.custom<Problem['current']>().optional(),
});

const recordSchema = z.looseObject({id: z.string(), updatedAt: z.string()});

export const writeResponseSchema = z
  .object({
    item: recordSchema.nullable(),
    changed: z.record(z.string(), z.array(recordSchema)),
    versions: z.record(z.string(), z.string()),
  })
  .transform(response => response as WriteResponse);

export function parseRefusal({status, body}: HttpResponse): Outcome<never> {
  const problem = parseJson(body, problemSchema);
  if (problem?.status !== status) {
    return fail('network_error');
  }
  const {code, params, errors, current} = problem;
  if (!isProblemCode(code)) {
    // A newer server has codes that this version of the app cannot word.
    return fail(status >= 500 ? 'internal_error' : 'invalid_input');
  }
  return {ok: false, problem: {code, params, errors, current}};
}

export function parseResponse<Schema extends z.ZodType>(
  response: HttpResponse,
  schema: Schema,
): Outcome<z.output<Schema>> {
  if (response.status >= 300) {
    return parseRefusal(response);
  }
  const value = parseJson(response.body, schema);
  return value === undefined ? fail('network_error') : accept(value);
}
