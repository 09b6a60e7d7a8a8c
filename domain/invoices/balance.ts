import type {InvoiceSummary} from './filters';
import {isOwed} from './status';

/** The most urgent fact about what one customer owes. */
export type Balance =
  | {kind: 'settled'}
  | {kind: 'overdue'; amount: number}
  | {kind: 'due'; amount: number; dueDate: string};

function sumAmounts(invoices: readonly InvoiceSummary[]): number {
  return invoices.reduce((sum, {amount}) => sum + amount, 0);
}

/** The overdue sum if there is one, or else the sum due on the next due date. */
export function getBalance(
  invoices: readonly InvoiceSummary[],
  today: string,
): Balance {
  const debts = invoices.filter(isOwed);
  const [firstDueDate] = debts.map(({dueDate}) => dueDate).sort();
  if (!firstDueDate) {
    return {kind: 'settled'};
  }
  if (firstDueDate < today) {
    const overdueDebts = debts.filter(({dueDate}) => dueDate < today);
    return {kind: 'overdue', amount: sumAmounts(overdueDebts)};
  }
  const nextDebts = debts.filter(({dueDate}) => dueDate === firstDueDate);
  return {kind: 'due', amount: sumAmounts(nextDebts), dueDate: firstDueDate};
}
