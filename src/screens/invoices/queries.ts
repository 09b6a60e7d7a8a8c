/**
 * Queries over all invoices. They read summaries only, and each pass over them
 * is memoized until the collection changes.
 */
import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  getBalance,
  groupDebtsByCustomer,
} from '../../../domain/invoices/balance';
import {
  filterInvoices,
  sumInvoices,
  type InvoiceFilter,
  type InvoiceSummary,
} from '../../../domain/invoices/filters';
import type {LocalReader} from '../../sync/cache/LocalReader';
import {searchCustomers} from '../../sync/cache/searchCustomers';

const MAX_CUSTOMER_MATCHES = 200;

const selectTotals = weakMapMemoize(sumInvoices);
const selectMatches = weakMapMemoize(filterInvoices);
const selectDebtsByCustomer = weakMapMemoize(groupDebtsByCustomer);

export interface InvoiceListQuery {
  customerId: string | undefined;
  searchText: string;
  filter: InvoiceFilter;
  today: string;
  limit: number;
}

/** A customer's own list has descriptions; the list of all customers has names. */
export interface InvoiceListItem extends InvoiceSummary {
  description?: string;
  customerName?: string;
}

export async function queryInvoiceTotals(reader: LocalReader, today: string) {
  return selectTotals(await reader.listSummaries('invoices'), today);
}

export async function queryBalance(
  reader: LocalReader,
  customerId: string,
  today: string,
) {
  const debtsByCustomer = selectDebtsByCustomer(
    await reader.listSummaries('invoices'),
  );
  return getBalance(debtsByCustomer.get(customerId) ?? [], today);
}

async function searchInvoices(reader: LocalReader, text: string) {
  const summaries = await reader.listSummaries('invoices');
  if (text === '') {
    return {invoices: summaries, isTruncated: false};
  }
  const customers = text.startsWith('#')
    ? []
    : await searchCustomers(reader, {text, limit: MAX_CUSTOMER_MATCHES});
  const customerIds = new Set(customers.map(({id}) => id));
  const number = Number(text.replace('#', ''));
  return {
    invoices: summaries.filter(
      invoice =>
        invoice.number === number || customerIds.has(invoice.customerId),
    ),
    isTruncated: customers.length === MAX_CUSTOMER_MATCHES,
  };
}

async function addCustomerNames(
  reader: LocalReader,
  invoices: InvoiceSummary[],
): Promise<InvoiceListItem[]> {
  const customers = await reader.getMany(
    'customers',
    invoices.map(({customerId}) => customerId),
  );
  const namesById = new Map(customers.map(({id, name}) => [id, name]));
  return invoices.map(invoice => ({
    ...invoice,
    customerName: namesById.get(invoice.customerId),
  }));
}

export async function queryInvoiceList(
  reader: LocalReader,
  {customerId, searchText, filter, today, limit}: InvoiceListQuery,
) {
  const {invoices, isTruncated} = customerId
    ? {
        invoices: await reader.find('invoices', 'customerId', customerId),
        isTruncated: false,
      }
    : await searchInvoices(reader, searchText.trim());
  const page = selectMatches(invoices, filter, today, limit);
  const items: InvoiceListItem[] = customerId
    ? page
    : await addCustomerNames(reader, page);
  return {items, totals: selectTotals(invoices, today), isTruncated};
}
