import type {InvoiceSummary} from '../../../../domain/invoices/filters';
import {
  usePermission,
  useRecordQuery,
  useIsCacheComplete,
} from '../../../store/hooks';
import {queryInvoicesByCustomer} from '../queries';

const NO_INVOICES: readonly InvoiceSummary[] = [];

/**
 * Returns a lookup of a customer's invoices. It gives undefined while
 * they are unknown: without the permission, or until a full pull has ended.
 */
export function useCustomerInvoices() {
  const canView = usePermission('invoice.view');
  const isKnown = useIsCacheComplete() && canView;
  const {data: invoicesByCustomer} = useRecordQuery(
    async reader => (isKnown ? queryInvoicesByCustomer(reader) : undefined),
    [isKnown],
  );
  return (customerId: string) =>
    invoicesByCustomer && (invoicesByCustomer.get(customerId) ?? NO_INVOICES);
}
