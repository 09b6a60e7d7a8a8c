/**
 * Lets a client send a whole record to `POST /<collection>` or `PATCH`. A field
 * that the route does not write is accepted if it has the value that the record
 * ends up with, such as `state: "open"` on a new ticket.
 */
import {isDeepStrictEqual} from 'node:util';
import type {z} from 'zod';
import {omitHiddenFields} from '../../domain/core/access';
import {getCollection, type AnyRecord} from '../../domain/core/collections';
import {
  writeEnvelopeSchema,
  type AnyWrite,
} from '../../domain/core/defineWrite';
import {instantSchema} from '../../domain/core/fields';
import type {WriteRequest} from '../../domain/core/parseWriteRequest';
import type {Refusal} from '../../domain/core/result';

type Fields = Record<string, unknown>;

/** A client cannot know the instant that the server will store in these. */
const CLOCK_FIELDS = ['updatedAt', 'createdAt', 'loanedAt'];

function takesRecord({operation, route}: AnyWrite): boolean {
  return operation === 'create' || route.startsWith('PATCH ');
}

function isReadOnlyField(write: AnyWrite, field: string): boolean {
  return (
    Object.hasOwn(getCollection(write.collection).schema.shape, field) &&
    !Object.hasOwn(write.input.shape, field) &&
    !Object.hasOwn(writeEnvelopeSchema.shape, field)
  );
}

/** Drops `derivedFields`, and separates the read-only fields from the input. */
export function splitRestatedFields(
  write: AnyWrite,
  fields: Fields,
  derivedFields: readonly string[] = [],
): {inputFields: Fields; restatedFields: Fields} {
  const inputFields = {...fields};
  const restatedFields: Fields = {};
  for (const field of takesRecord(write) ? Object.keys(fields) : []) {
    if (derivedFields.includes(field)) {
      delete inputFields[field];
    } else if (isReadOnlyField(write, field)) {
      restatedFields[field] = fields[field];
      delete inputFields[field];
    }
  }
  return {inputFields, restatedFields};
}

/** Refuses the first of `restatedFields` that differs from `target`. */
export function checkRestatedFields(
  {write: {collection}, actor}: WriteRequest,
  restatedFields: Fields,
  target: AnyRecord | undefined,
): Refusal | undefined {
  const shape: Record<string, z.ZodType> =
    getCollection(collection).schema.shape;
  const field = Object.keys(restatedFields).find(name => {
    if (CLOCK_FIELDS.includes(name)) {
      return !instantSchema.safeParse(restatedFields[name]).success;
    }
    const parsed = shape[name]?.safeParse(restatedFields[name]);
    const stored = target && omitHiddenFields(actor, collection, target)[name];
    return !parsed?.success || !isDeepStrictEqual(parsed.data, stored);
  });
  if (!field) {
    return undefined;
  }
  const errors = {[field]: {code: 'unknown_field'}} as const;
  return {ok: false, problem: {code: 'invalid_input', errors}};
}
