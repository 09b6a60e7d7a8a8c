import type {Invoice} from './records';

export type InvoiceStatus = 'unpaid' | 'overdue' | 'paid' | 'void';

export function isOwed({paid, voided}: Pick<Invoice, 'paid' | 'voided'>) {
  return !paid && !voided;
}

/** An invoice is overdue from the day after its due date. */
export function getInvoiceStatus(
  {paid, voided, dueDate}: Pick<Invoice, 'paid' | 'voided' | 'dueDate'>,
  today: string,
): InvoiceStatus {
  if (voided) {
    return 'void';
  }
  if (paid) {
    return 'paid';
  }
  return dueDate < today ? 'overdue' : 'unpaid';
}
