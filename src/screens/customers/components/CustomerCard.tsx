import {memo} from 'react';
import type {Customer} from '../../../../domain/customers/records';
import {EMPTY_VALUE, ListCard, SyncMarker, Text} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSelectedId} from '../../../navigation/pane';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {CustomerBalance} from '../../invoices/components/CustomerBalance';
import {describeCustomerStatus} from '../describeStatus';

export const CustomerCard = memo(({customer}: {customer: Customer}) => {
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
      fact={
        <Text variant="value" tone="blue" numberOfLines={1}>
          {phone || EMPTY_VALUE}
        </Text>
      }
      value={<CustomerBalance customerId={id} />}
      marker={<SyncMarker collection="customers" id={id} />}
      isSelected={id === selectedId}
      onPress={() => navigation.navigate('CustomerDetail', {customerId: id})}
    />
  );
});
