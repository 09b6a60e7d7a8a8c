/**
 * Each invoice is in exactly one bucket, and each list filter is a set of
 * buckets. Totals and lists both follow from that, so their counts are equal.
 */
import type {SummaryOf} from '../core/collections';
import {selectFirst} from '../core/selectFirst';
import {compareText} from '../core/text';

export type InvoiceSummary = SummaryOf<'invoices'>;

type Bucket =
  | 'arrears'
  | 'overdue'
  | 'due'
  | 'later'
  | 'paid_month'
  | 'paid_other'
  | 'void';

/** `due`, `overdue`, `month` and `paid_month` cover due dates in the current month only. */
const FILTER_BUCKETS = {
  unpaid: ['arrears', 'overdue', 'due', 'later'],
  month: ['overdue', 'due'],
  due: ['due'],
  overdue: ['overdue'],
  arrears: ['arrears'],
  paid: ['paid_month', 'paid_other'],
  paid_month: ['paid_month'],
  void: ['void'],
} satisfies Record<string, Bucket[]>;

export type InvoiceFilter = keyof typeof FILTER_BUCKETS;

export const INVOICE_FILTERS = Object.keys(FILTER_BUCKETS) as InvoiceFilter[];

export type InvoiceSegment = Extract<InvoiceFilter, 'unpaid' | 'paid' | 'void'>;

export interface InvoiceTotal {
  count: number;
  amount: number;
}

export type InvoiceTotals = Record<InvoiceFilter, InvoiceTotal>;

export function getSegment(filter: InvoiceFilter): InvoiceSegment {
  if (filter === 'void') {
    return 'void';
  }
  return filter === 'paid' || filter === 'paid_month' ? 'paid' : 'unpaid';
}

function createClassifier(today: string) {
  const month = today.slice(0, 'YYYY-MM'.length);
  return ({paid, voided, dueDate}: InvoiceSummary): Bucket => {
    if (voided) {
      return 'void';
    }
    const isThisMonth = dueDate.startsWith(month);
    if (paid) {
      return isThisMonth ? 'paid_month' : 'paid_other';
    }
    if (dueDate < today) {
      return isThisMonth ? 'overdue' : 'arrears';
    }
    return isThisMonth ? 'due' : 'later';
  };
}

/** The count and the sum for every filter, in one pass over `invoices`. */
export function sumInvoices(
  invoices: readonly InvoiceSummary[],
  today: string,
): InvoiceTotals {
  const getBucket = createClassifier(today);
  const bucketTotals: Partial<Record<Bucket, InvoiceTotal>> = {};
  for (const invoice of invoices) {
    const total = (bucketTotals[getBucket(invoice)] ??= {count: 0, amount: 0});
    total.count += 1;
    total.amount += invoice.amount;
  }

  function sumBuckets(buckets: Bucket[]): InvoiceTotal {
    const total = {count: 0, amount: 0};
    for (const bucket of buckets) {
      total.count += bucketTotals[bucket]?.count ?? 0;
      total.amount += bucketTotals[bucket]?.amount ?? 0;
    }
    return total;
  }
  return Object.fromEntries(
    INVOICE_FILTERS.map(filter => [filter, sumBuckets(FILTER_BUCKETS[filter])]),
  ) as InvoiceTotals;
}

/** Oldest due date first. Invoices that await a number come last in their day. */
function compareInvoices(left: InvoiceSummary, right: InvoiceSummary): number {
  return (
    compareText(left.dueDate, right.dueDate) ||
    (left.number ?? Number.MAX_SAFE_INTEGER) -
      (right.number ?? Number.MAX_SAFE_INTEGER)
  );
}

/** The invoices that match `filter`: debts oldest first, the rest newest first. */
export function filterInvoices(
  invoices: readonly InvoiceSummary[],
  filter: InvoiceFilter,
  today: string,
  limit = Infinity,
): InvoiceSummary[] {
  const getBucket = createClassifier(today);
  const buckets: Bucket[] = FILTER_BUCKETS[filter];
  const direction = getSegment(filter) === 'unpaid' ? 1 : -1;
  return selectFirst(
    invoices.filter(invoice => buckets.includes(getBucket(invoice))),
    limit,
    (left, right) => direction * compareInvoices(left, right),
  );
}
