import type {Readable} from 'node:stream';
import {formatInTimeZone} from 'date-fns-tz';
import type {Company} from '../../../domain/admin/records';
import {formatMoneyInput} from '../../../domain/invoices/money';
import {getInvoiceStatus} from '../../../domain/invoices/status';
import type {RecordStore} from '../../database/recordStore';
import {forEachInSlices} from '../forEachInSlices';
import {indexById} from '../indexById';
import {readPages} from '../readPages';
import {getImportText} from '../texts';
import {writeCsv, type CsvRow} from './writeCsv';

const COLUMNS = [
  'number',
  'customer',
  'document',
  'description',
  'amount',
  'currency',
  'issueDate',
  'dueDate',
  'status',
  'paymentDate',
  'paymentMethod',
  'paymentReference',
  'customerId',
] as const;

/** Every time zone's offset is a multiple of this, so no such interval spans two days. */
const QUARTER_HOUR_MS = 15 * 60 * 1000;

/** Formatting through Intl is slow, and invoices share few amounts and dates. */
function memoizeByNumber(formatValue: (value: number) => string) {
  const cache = new Map<number, string>();
  return (value: number) => {
    const text = cache.get(value) ?? formatValue(value);
    cache.set(value, text);
    return text;
  };
}

function createDateFormatter(timeZone: string) {
  const formatInterval = memoizeByNumber(index =>
    formatInTimeZone(index * QUARTER_HOUR_MS, timeZone, 'yyyy-MM-dd'),
  );
  return (instant: string) =>
    formatInterval(Math.floor(Date.parse(instant) / QUARTER_HOUR_MS));
}

async function* readRows(records: RecordStore, company: Company) {
  const translate = getImportText(company.language);
  const formatDate = createDateFormatter(company.timeZone);
  const today = formatDate(new Date().toISOString());
  const formatAmount = memoizeByNumber(amount =>
    formatMoneyInput(amount, company),
  );

  for await (const invoices of readPages(records, 'invoices', 'number')) {
    const customerIds = invoices.map(({customerId}) => customerId);
    const customers = indexById(
      await records.getMany('customers', customerIds),
    );
    const rows: CsvRow<(typeof COLUMNS)[number]>[] = [];
    await forEachInSlices(invoices, invoice => {
      const customer = customers.get(invoice.customerId);
      rows.push({
        number: invoice.number,
        customer: customer?.name,
        document: customer?.document,
        description: invoice.description,
        amount: formatAmount(invoice.amount),
        currency: company.currency,
        issueDate: formatDate(invoice.createdAt),
        dueDate: invoice.dueDate,
        status: translate(getInvoiceStatus(invoice, today)),
        paymentDate: invoice.paidAt && formatDate(invoice.paidAt),
        paymentMethod:
          invoice.paymentMethod && translate(invoice.paymentMethod),
        paymentReference: invoice.paymentReference,
        customerId: invoice.customerId,
      });
    });
    yield rows;
  }
}

export async function writeInvoicesCsv(
  records: RecordStore,
): Promise<Readable> {
  const company = await records.getCompany();
  return writeCsv(company, COLUMNS, readRows(records, company));
}
