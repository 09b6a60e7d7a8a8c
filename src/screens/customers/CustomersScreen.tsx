import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CUSTOMER_STATUSES} from '../../../domain/customers/records';
import {ListScreen, SearchField} from '../../components';
import {useFormatter} from '../../i18n/useFormatter';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {usePermission, useRecordQuery} from '../../store/hooks';
import {CustomerList} from './components/CustomerList';
import {useCustomerSearch} from './hooks/useCustomerSearch';

export function CustomersScreen({route}: ScreenProps<'Customers'>) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const canCreate = usePermission('customer.create');
  const [text, setText] = useState('');
  const status = CUSTOMER_STATUSES.find(name => name === route.params?.status);
  const search = useCustomerSearch(text, status);
  const {data: total} = useRecordQuery(reader => reader.count('customers'), []);

  return (
    <ListScreen
      title={t('customers.title')}
      subtitle={
        total === undefined
          ? t('common.loading')
          : t('customers.countOnDevice', {total: formatNumber(total)})
      }
      headerContent={
        <SearchField
          value={text}
          onChange={setText}
          placeholder={t('customers.searchPlaceholder')}
        />
      }
      addAction={
        canCreate && {
          label: t('customers.newCustomer'),
          icon: 'person-add',
          onPress: () => navigation.navigate('CustomerForm'),
        }
      }>
      <CustomerList {...search} status={status} />
    </ListScreen>
  );
}
