import {memo} from 'react';
import type {Customer} from '../../../../domain/customers/records';
import type {InvoiceSummary} from '../../../../domain/invoices/filters';
import {EMPTY_VALUE, ListCard, SyncMarker} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSelectedId} from '../../../navigation/pane';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {CustomerBalance} from '../../invoices/components/CustomerBalance';
import {describeCustomerStatus} from '../describeStatus';

interface CustomerCardProps {
  customer: Customer;
  /** Undefined hides the balance. */
  invoices: readonly InvoiceSummary[] | undefined;
}

export const CustomerCard = memo(({customer, invoices}: CustomerCardProps) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const selectedId = useSelectedId('customerId');
  const {id, name, address, phone, status} = customer;

  return (
    <ListCard
      testID="customer-card"
      initialsOf={name}
      title={name}
      subtitle={address}
      status={describeCustomerStatus(t, status)}
      fact={phone || EMPTY_VALUE}
      factTone="blue"
      value={invoices && <CustomerBalance invoices={invoices} />}
      marker={<SyncMarker collection="customers" id={id} />}
      isSelected={id === selectedId}
      onPress={() => navigation.navigate('CustomerDetail', {customerId: id})}
    />
  );
});
