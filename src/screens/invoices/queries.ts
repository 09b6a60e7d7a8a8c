/**
 * Queries over all invoices. They read summaries only, and each pass over them
 * is memoized until the collection changes.
 */
import {weakMapMemoize} from '@reduxjs/toolkit';
import {addToGroup} from '../../../domain/core/addToGroup';
import {
  InvoiceBuckets,
  type InvoiceFilter,
  type InvoiceSummary,
} from '../../../domain/invoices/filters';
import {forEachInSlices} from '../../store/forEachInSlices';
import type {LocalReader} from '../../sync/cache/LocalReader';
import {searchCustomers} from '../../sync/cache/searchCustomers';

const MAX_CUSTOMER_MATCHES = 200;

const classifyInvoices = weakMapMemoize(
  async (invoices: readonly InvoiceSummary[], today: string) => {
    const buckets = new InvoiceBuckets(today);
    await forEachInSlices(invoices, invoice => buckets.add(invoice));
    return buckets;
  },
);

const groupByCustomer = weakMapMemoize(
  async (invoices: readonly InvoiceSummary[]) => {
    const invoicesByCustomer = new Map<string, InvoiceSummary[]>();
    await forEachInSlices(invoices, invoice =>
      addToGroup(invoicesByCustomer, invoice.customerId, invoice),
    );
    return invoicesByCustomer;
  },
);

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
  const invoices = await reader.listSummaries('invoices');
  return (await classifyInvoices(invoices, today)).getTotals();
}

export async function queryInvoicesByCustomer(reader: LocalReader) {
  return groupByCustomer(await reader.listSummaries('invoices'));
}

async function searchInvoices(reader: LocalReader, text: string) {
  const summaries = await reader.listSummaries('invoices');
  if (text === '') {
    return {invoices: summaries, isTruncated: false};
  }
  const customers = text.startsWith('#')
    ? []
    : await searchCustomers(reader, {text, limit: MAX_CUSTOMER_MATCHES});
  const invoicesByCustomer = await groupByCustomer(summaries);
  const customerMatches = customers.flatMap(
    ({id}) => invoicesByCustomer.get(id) ?? [],
  );
  const number = Number(text.replace('#', ''));
  const numberMatches = Number.isInteger(number)
    ? summaries.filter(invoice => invoice.number === number)
    : [];
  return {
    invoices: [...new Set([...numberMatches, ...customerMatches])],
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
  const buckets = await classifyInvoices(invoices, today);
  const page = buckets.listInvoices(filter, limit);
  const items: InvoiceListItem[] = customerId
    ? page
    : await addCustomerNames(reader, page);
  return {items, totals: buckets.getTotals(), isTruncated};
}
