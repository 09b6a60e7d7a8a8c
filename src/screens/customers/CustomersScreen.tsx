import {CUSTOMER_STATUSES} from '../../../domain/customers/records';
import {ListScreen} from '../../components';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {usePermission, useRecordQuery} from '../../store/hooks';
import {
  CustomerSearchField,
  CustomerSearchProvider,
  CustomerSearchResults,
} from './components/CustomerSearch';

export function CustomersScreen({route}: ScreenProps<'Customers'>) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const canCreate = usePermission('customer.create');
  const status = CUSTOMER_STATUSES.find(name => name === route.params?.status);
  const {data: total} = useRecordQuery(reader => reader.count('customers'), []);

  return (
    <CustomerSearchProvider>
      <ListScreen
        title={t('customers.title')}
        subtitle={
          total === undefined
            ? t('common.loading')
            : t('customers.countOnDevice', {total: formatNumber(total)})
        }
        headerContent={<CustomerSearchField />}
        addAction={
          canCreate && {
            label: t('customers.newCustomer'),
            icon: 'person-add',
            onPress: () => navigation.navigate('CustomerForm'),
          }
        }>
        <CustomerSearchResults status={status} />
      </ListScreen>
    </CustomerSearchProvider>
  );
}
