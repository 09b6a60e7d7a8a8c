/** The catalogue of expected failures. Nothing branches on message text. */
import {adminProblems} from '../admin/problems';
import {attachmentProblems} from '../attachments/problems';
import {authProblems} from '../auth/problems';
import {documentProblems} from '../documents/problems';
import {feasibilityProblems} from '../feasibility/problems';
import {ftthProblems} from '../ftth/problems';
import {importProblems} from '../imports/problems';
import {invoiceProblems} from '../invoices/problems';
import {loanProblems} from '../loans/problems';
import {mapProblems} from '../map/problems';
import {routeProblems} from '../routes/problems';
import {stockProblems} from '../stock/problems';
import {ticketProblems} from '../tickets/problems';
import {workOrderProblems} from '../workOrders/problems';
import type {AnyRecord} from './collections';

/** The API's `title` for each code. The app has its own translated wording. */
export const PROBLEM_TITLES = {
  unauthorized: 'The bearer token is missing, expired or revoked.',
  forbidden: 'The permission group does not allow this request.',
  not_found: 'The record or route does not exist.',
  conflict: 'The record changed after baseUpdatedAt.',
  too_large: 'The request exceeds a size limit.',
  rate_limited: 'The request exceeds a rate limit.',
  internal_error: 'The server failed to handle the request.',
  unavailable: 'A service that the server depends on is unavailable.',
  invalid_input: 'The input is invalid; errors lists the fields.',
  id_taken: 'A record with this id already exists.',
  reference_not_found: 'A referenced record does not exist.',
  required: 'A value is required.',
  invalid_value: 'The value has the wrong type or format.',
  invalid_characters: 'The text contains NUL or an unpaired surrogate.',
  invalid_date: 'The value is not a valid date between 1970 and 2999.',
  invalid_email: 'The value is not an e-mail address.',
  invalid_coordinates: 'The text is not one latitude and one longitude.',
  coordinates_out_of_range:
    'The latitude exceeds 90 or the longitude exceeds 180.',
  link_without_coordinates: 'The URL contains no coordinates.',
  too_long: 'The value is longer than max.',
  below_minimum: 'The value is less than min.',
  above_maximum: 'The value is greater than max.',
  unknown_field: 'This route does not accept the field.',
  ...authProblems,
  ...adminProblems,
  ...attachmentProblems,
  ...documentProblems,
  ...feasibilityProblems,
  ...ftthProblems,
  ...importProblems,
  ...invoiceProblems,
  ...loanProblems,
  ...mapProblems,
  ...routeProblems,
  ...stockProblems,
  ...ticketProblems,
  ...workOrderProblems,
};

export type ProblemCode = keyof typeof PROBLEM_TITLES;

/** Values that the wording of a problem refers to, such as `max`. */
export type ProblemParams = Record<string, string | number>;

export interface FieldError {
  code: ProblemCode;
  params?: ProblemParams;
}

export interface Problem extends FieldError {
  /** Errors by input field; a nested field has a dotted path. */
  errors?: Record<string, FieldError>;
  /** With `conflict`: the server's copy of the record. */
  current?: AnyRecord;
}

const HTTP_STATUSES: Partial<Record<ProblemCode, number>> = {
  unauthorized: 401,
  invalid_code: 401,
  forbidden: 403,
  not_found: 404,
  not_registered: 404,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
  mail_unavailable: 503,
};

export function getHttpStatus(code: ProblemCode): number {
  return HTTP_STATUSES[code] ?? 422;
}

export function isProblemCode(value: unknown): value is ProblemCode {
  return Object.keys(PROBLEM_TITLES).some(code => code === value);
}
