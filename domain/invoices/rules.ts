/** The fields and checks that several invoice writes share. */
import {z} from 'zod';
import {getDateInZone, shiftDate} from '../core/dates';
import type {WriteContext} from '../core/defineWrite';
import {createTextSchema} from '../core/fields';
import type {RuleReader} from '../core/RecordReader';
import {refuse, type Refusal} from '../core/result';
import {MAX_AMOUNT} from './money';
import type {Invoice} from './records';

/** An operator may set a due date at most this many days in the past. */
const MAX_BACKDATE_DAYS = 30;

export const amountSchema = z
  .int()
  .min(1, 'amount_not_positive')
  .max(MAX_AMOUNT, 'amount_too_large');

export const descriptionSchema = createTextSchema();

export const reversalReasonSchema = createTextSchema(500).min(1);

export function loadInvoice(reader: RuleReader, {id}: {id: string}) {
  return reader.getRequired('invoices', id);
}

export function getEarliestDueDate(today: string): string {
  return shiftDate(today, -MAX_BACKDATE_DAYS);
}

export function checkDueDate(
  dueDate: string,
  {at, company}: WriteContext,
): Refusal | undefined {
  const today = getDateInZone(at, company.timeZone);
  if (dueDate < getEarliestDueDate(today)) {
    const params = {days: MAX_BACKDATE_DAYS};
    return refuse('due_date_too_old', {field: 'dueDate', params});
  }
  return undefined;
}

export function checkUnpaid({paid, voided}: Invoice): Refusal | undefined {
  if (paid) {
    return refuse('invoice_paid');
  }
  return voided ? refuse('invoice_voided') : undefined;
}
