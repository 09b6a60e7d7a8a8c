/** Field schemas shared by records, writes and forms. */
import {z} from 'zod';
import {normalizeLine} from './text';

export const MAX_LINE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 5000;

const MIN_YEAR = '1970';
const MAX_YEAR = '3000';

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER =
  /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

function isInSupportedYears(isoText: string): boolean {
  return isoText >= MIN_YEAR && isoText < MAX_YEAR;
}

export const idSchema = z.guid().toLowerCase();

/** An ISO instant with any offset, normalized to UTC with milliseconds. */
export const instantSchema = z.iso
  .datetime({offset: true, abort: true})
  .refine(isInSupportedYears, {error: 'invalid_date', abort: true})
  .overwrite(text => new Date(text).toISOString())
  .refine(isInSupportedYears, 'invalid_date');

/** A calendar day, `YYYY-MM-DD`. */
export const dateSchema = z.iso
  .date({abort: true})
  .refine(isInSupportedYears, 'invalid_date');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Text stored exactly as given, such as a password. */
export function createVerbatimSchema(maxLength = MAX_LINE_LENGTH) {
  return z
    .string()
    .max(maxLength, {abort: true})
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'invalid_characters');
}

/** Trimmed multi-line text. Add `.min(1)` to require it. */
export function createTextSchema(maxLength = MAX_TEXT_LENGTH) {
  return createVerbatimSchema(maxLength).normalize('NFC').trim();
}

/** Single-line text, stored as `normalizeLine` gives it. Add `.min(1)` to require it. */
export function createLineSchema(maxLength = MAX_LINE_LENGTH) {
  return createTextSchema(maxLength).overwrite(normalizeLine);
}

/** A lower-cased e-mail address, or the empty string. */
export const optionalEmailSchema = createLineSchema(254)
  .toLowerCase()
  .refine(text => text === '' || z.regexes.email.test(text), 'invalid_email');

export const emailSchema = optionalEmailSchema.min(1);

/** The fields that every record has. */
export const recordShape = {id: idSchema, updatedAt: instantSchema};
