import {useState} from 'react';
import type {Invoice} from '../../../domain/invoices/records';
import {isOwed} from '../../../domain/invoices/status';
import {
  Button,
  Card,
  DetailScreen,
  ItemHeader,
  MissingRecordScreen,
  SyncNotice,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {
  usePermission,
  useRecord,
  useRecordOrFetch,
  useToday,
} from '../../store/hooks';
import {AuditLink} from '../admin/components/AuditLink';
import {DocumentCard} from '../documents/components/DocumentCard';
import {InvoiceFactsCard} from './components/InvoiceFactsCard';
import {PaymentDialog} from './components/PaymentDialog';
import {ReversalButton} from './components/ReversalButton';
import {useInvoiceLabels} from './hooks/useInvoiceLabels';

function InvoiceDetail({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {title, dueDate, status} = useInvoiceLabels(invoice, useToday());
  const {data: customer} = useRecord('customers', invoice.customerId);
  const canEdit = usePermission('invoice.edit') && isOwed(invoice);
  const canPay = usePermission('invoice.pay') && isOwed(invoice);
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);

  const actions = (
    <>
      {canEdit && (
        <Button
          variant="outlined"
          label={t('common.edit')}
          onPress={() =>
            navigation.navigate('InvoiceForm', {invoiceId: invoice.id})
          }
        />
      )}
      {canPay && (
        <Button
          tone="green"
          label={t('invoices.payment.record')}
          onPress={() => setIsPaymentOpen(true)}
        />
      )}
    </>
  );

  return (
    <DetailScreen
      title={title}
      subtitle={dueDate}
      status={status}
      actions={canEdit || canPay ? actions : undefined}>
      <SyncNotice collection="invoices" id={invoice.id} />
      {customer && (
        <Card>
          <ItemHeader
            initialsOf={customer.name}
            title={customer.name}
            subtitle={customer.address}
            onPress={() =>
              navigation.navigate('CustomerDetail', {customerId: customer.id})
            }
          />
        </Card>
      )}
      <InvoiceFactsCard invoice={invoice} />
      <DocumentCard
        title={t('invoices.document')}
        documentType="invoice"
        documentId={invoice.id}
      />
      <AuditLink collection="invoices" recordId={invoice.id} />
      <ReversalButton invoice={invoice} />
      {isPaymentOpen && (
        <PaymentDialog
          invoice={invoice}
          onDismiss={() => setIsPaymentOpen(false)}
        />
      )}
    </DetailScreen>
  );
}

export function InvoiceDetailScreen({route}: ScreenProps<'InvoiceDetail'>) {
  const {data: invoice, isLoading} = useRecordOrFetch(
    'invoices',
    route.params.invoiceId,
  );
  return invoice ? (
    <InvoiceDetail invoice={invoice} />
  ) : (
    <MissingRecordScreen isLoading={isLoading} />
  );
}
