import {memo} from 'react';
import {ListCard, SyncMarker} from '../../../components';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useInvoiceLabels} from '../hooks/useInvoiceLabels';
import type {InvoiceListItem} from '../queries';

interface InvoiceCardProps {
  invoice: InvoiceListItem;
  today: string;
  isSelected: boolean;
}

export const InvoiceCard = memo(
  ({invoice, today, isSelected}: InvoiceCardProps) => {
    const navigation = useAppNavigation();
    const {title, amount, dueDate, status} = useInvoiceLabels(invoice, today);
    return (
      <ListCard
        testID="invoice-card"
        icon="receipt-long"
        title={invoice.customerName ?? title}
        subtitle={invoice.customerName ? title : invoice.description}
        status={status}
        fact={dueDate}
        value={amount}
        valueTone={status.tone === 'amber' ? undefined : status.tone}
        marker={<SyncMarker collection="invoices" id={invoice.id} />}
        isSelected={isSelected}
        onPress={() =>
          navigation.navigate('InvoiceDetail', {invoiceId: invoice.id})
        }
      />
    );
  },
);
