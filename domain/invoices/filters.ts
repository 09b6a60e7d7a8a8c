/**
 * Each invoice is in exactly one bucket, and each list filter is a set of
 * buckets. Totals and lists both follow from that, so their counts are equal.
 */
import {addToGroup} from '../core/addToGroup';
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

interface BucketContent {
  invoicesByDueDate: Map<string, InvoiceSummary[]>;
  count: number;
  amount: number;
}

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

/** Invoices that await a number come last. */
function compareNumbers(left: InvoiceSummary, right: InvoiceSummary): number {
  return (
    (left.number ?? Number.MAX_SAFE_INTEGER) -
    (right.number ?? Number.MAX_SAFE_INTEGER)
  );
}

/** Classifies each invoice once, for any number of totals and lists. */
export class InvoiceBuckets {
  private readonly getBucket: (invoice: InvoiceSummary) => Bucket;
  private readonly contents: Partial<Record<Bucket, BucketContent>> = {};

  constructor(today: string, invoices: readonly InvoiceSummary[] = []) {
    this.getBucket = createClassifier(today);
    invoices.forEach(invoice => this.add(invoice));
  }

  add(invoice: InvoiceSummary): void {
    const bucket = this.getBucket(invoice);
    const content = (this.contents[bucket] ??= {
      invoicesByDueDate: new Map(),
      count: 0,
      amount: 0,
    });
    addToGroup(content.invoicesByDueDate, invoice.dueDate, invoice);
    content.count += 1;
    content.amount += invoice.amount;
  }

  /** The count and the sum for every filter. */
  getTotals(): InvoiceTotals {
    const entries = INVOICE_FILTERS.map(filter => {
      const total = {count: 0, amount: 0};
      for (const {count, amount} of this.listContents(filter)) {
        total.count += count;
        total.amount += amount;
      }
      return [filter, total];
    });
    return Object.fromEntries(entries);
  }

  /** The invoices that match `filter`: debts oldest first, the rest newest first. */
  listInvoices(filter: InvoiceFilter, limit = Infinity): InvoiceSummary[] {
    const direction = getSegment(filter) === 'unpaid' ? 1 : -1;
    const days = this.listContents(filter)
      .flatMap(({invoicesByDueDate}) => [...invoicesByDueDate])
      .sort(([left], [right]) => direction * compareText(left, right));
    let page: InvoiceSummary[] = [];
    for (const [, invoices] of days) {
      if (page.length < limit) {
        page = page.concat(
          selectFirst(
            invoices,
            limit - page.length,
            (left, right) => direction * compareNumbers(left, right),
          ),
        );
      }
    }
    return page;
  }

  private listContents(filter: InvoiceFilter): BucketContent[] {
    return FILTER_BUCKETS[filter].flatMap(name => this.contents[name] ?? []);
  }
}
