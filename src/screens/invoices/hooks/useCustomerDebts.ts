import type {InvoiceSummary} from '../../../../domain/invoices/filters';
import {
  usePermission,
  useRecordQuery,
  useSyncProgress,
} from '../../../store/hooks';
import {queryDebtsByCustomer} from '../queries';

const NO_DEBTS: readonly InvoiceSummary[] = [];

/**
 * Returns a lookup of a customer's unpaid invoices. It gives undefined while
 * they are unknown: without the permission, or until a full pull has ended.
 */
export function useCustomerDebts() {
  const canView = usePermission('invoice.view');
  const isKnown = useSyncProgress() === null && canView;
  const {data: debtsByCustomer} = useRecordQuery(
    async reader => (isKnown ? queryDebtsByCustomer(reader) : undefined),
    [isKnown],
  );
  return (customerId: string) =>
    debtsByCustomer && (debtsByCustomer.get(customerId) ?? NO_DEBTS);
}
