import {
  InvoiceBuckets,
  type InvoiceSummary,
} from '../../../../domain/invoices/filters';
import {
  Button,
  DividedList,
  MenuRow,
  SectionCard,
  StatusPill,
  Text,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {usePermission, useRecordsBy, useToday} from '../../../store/hooks';
import {useInvoiceLabels} from '../hooks/useInvoiceLabels';

const MAX_ROW_COUNT = 3;

function InvoiceRow({
  invoice,
  today,
}: {
  invoice: InvoiceSummary;
  today: string;
}) {
  const navigation = useAppNavigation();
  const {amount, dueDate, status} = useInvoiceLabels(invoice, today);
  return (
    <MenuRow
      label={amount}
      description={dueDate}
      trailing={<StatusPill {...status} />}
      onPress={() =>
        navigation.navigate('InvoiceDetail', {invoiceId: invoice.id})
      }
    />
  );
}

/** The customer's debts, oldest first, followed by the latest paid invoices. */
export function CustomerInvoicesCard({customerId}: {customerId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canView = usePermission('invoice.view');
  const canCreate = usePermission('invoice.create');
  const today = useToday();
  const {data: invoices} = useRecordsBy('invoices', 'customerId', customerId);
  if (!canView || !invoices) {
    return null;
  }

  const buckets = new InvoiceBuckets(today, invoices);
  const debts = buckets.listInvoices('unpaid');
  const rows = [...debts, ...buckets.listInvoices('paid')].slice(
    0,
    MAX_ROW_COUNT,
  );
  return (
    <SectionCard
      icon="receipt-long"
      title={t('invoices.title')}
      action={
        canCreate && {
          label: t('common.add'),
          accessibilityLabel: t('invoices.add'),
          onPress: () => navigation.navigate('InvoiceForm', {customerId}),
        }
      }>
      {rows.length === 0 ? (
        <Text variant="secondary">{t('invoices.noRecentInvoices')}</Text>
      ) : (
        <DividedList>
          {rows.map(invoice => (
            <InvoiceRow key={invoice.id} invoice={invoice} today={today} />
          ))}
        </DividedList>
      )}
      <Button
        variant="outlined"
        label={t('invoices.seeAll')}
        onPress={() =>
          navigation.navigate('Invoices', {
            customerId,
            filter: debts.length > 0 ? 'unpaid' : 'paid',
          })
        }
      />
    </SectionCard>
  );
}
