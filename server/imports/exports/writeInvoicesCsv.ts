import type {Readable} from 'node:stream';
import {formatInTimeZone} from 'date-fns-tz';
import type {Company} from '../../../domain/admin/records';
import {formatMoneyInput} from '../../../domain/invoices/money';
import type {Invoice} from '../../../domain/invoices/records';
import {getInvoiceStatus} from '../../../domain/invoices/status';
import type {Database} from '../../database/tables';
import type {DatabaseAccess} from '../../database/transaction';
import {getImportText} from '../texts';
import {memoize} from './memoize';
import {readPages} from './readPages';
import {writeCsv} from './writeCsv';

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

const SELECT_PAGE = `
  select number, name as customer, document, description, amount,
    created_at as "createdAt", due_date as "dueDate", paid, voided,
    paid_at as "paidAt", payment_method as "paymentMethod",
    payment_reference as "paymentReference", customer_id as "customerId"
  from invoices
  join customers on customers.id = customer_id
  where number > coalesce($1, 0)
  order by number limit 1000`;

type StoredRow = Omit<
  Invoice,
  'id' | 'updatedAt' | 'reversalReason' | 'finishedAt'
> & {number: number; customer: string; document: string};

/** Every time zone's offset is a multiple of this, so no such interval spans two days. */
const QUARTER_HOUR_MS = 15 * 60 * 1000;

function createDateFormatter(timeZone: string) {
  const formatInterval = memoize((index: number) =>
    formatInTimeZone(index * QUARTER_HOUR_MS, timeZone, 'yyyy-MM-dd'),
  );
  return (instant: string) =>
    formatInterval(Math.floor(Date.parse(instant) / QUARTER_HOUR_MS));
}

async function* readRows(database: Database, company: Company) {
  const translate = memoize(getImportText(company.language));
  const formatDate = createDateFormatter(company.timeZone);
  const today = formatDate(new Date().toISOString());
  const formatAmount = memoize((amount: number) =>
    formatMoneyInput(amount, company),
  );

  const getKey = (row: StoredRow) => row.number;
  for await (const rows of readPages(database, SELECT_PAGE, getKey)) {
    yield rows.map(row => ({
      number: row.number,
      customer: row.customer,
      document: row.document,
      description: row.description,
      amount: formatAmount(row.amount),
      currency: company.currency,
      issueDate: formatDate(row.createdAt),
      dueDate: row.dueDate,
      status: translate(getInvoiceStatus(row, today)),
      paymentDate: row.paidAt && formatDate(row.paidAt),
      paymentMethod: row.paymentMethod && translate(row.paymentMethod),
      paymentReference: row.paymentReference,
      customerId: row.customerId,
    }));
  }
}

export async function writeInvoicesCsv({
  database,
  records,
}: DatabaseAccess): Promise<Readable> {
  const company = await records.getCompany();
  return writeCsv(company, COLUMNS, readRows(database, company));
}
