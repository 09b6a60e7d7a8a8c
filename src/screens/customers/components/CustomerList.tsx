import {memo} from 'react';
import {
  CUSTOMER_STATUSES,
  type Customer,
  type CustomerStatus,
} from '../../../../domain/customers/records';
import {FilterChips, RecordList} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCustomerInvoices} from '../../invoices/hooks/useCustomerInvoices';
import {CustomerCard} from './CustomerCard';

const ALL_STATUSES = 'all';

interface CustomerListProps {
  /** Undefined until the first results arrive. */
  customers: Customer[] | undefined;
  queryKey: string | undefined;
  status: CustomerStatus | undefined;
  isFiltered: boolean;
  loadNextPage: () => void;
}

const StatusFilter = memo(({status}: Pick<CustomerListProps, 'status'>) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <FilterChips
      label={t('fields.customers.status')}
      options={[
        {value: ALL_STATUSES, label: t('common.all')},
        ...CUSTOMER_STATUSES.map(value => ({
          value,
          label: t(`values.customers.status.${value}`),
        })),
      ]}
      value={status ?? ALL_STATUSES}
      onChange={value =>
        navigation.setParams({
          status: value === ALL_STATUSES ? undefined : value,
        })
      }
    />
  );
});

/** Memoized, so that a keystroke renders the list once, when its results arrive. */
export const CustomerList = memo(
  ({
    customers,
    queryKey,
    status,
    isFiltered,
    loadNextPage,
  }: CustomerListProps) => {
    const {t} = useTranslation();
    const getInvoices = useCustomerInvoices();

    return (
      <RecordList
        items={customers ?? []}
        isLoading={!customers}
        scrollResetKey={queryKey}
        header={<StatusFilter status={status} />}
        empty={{
          icon: 'person-search',
          title: t('customers.noMatches'),
          message: t(
            isFiltered
              ? 'customers.noMatchesHint'
              : 'customers.noCustomersHint',
          ),
        }}
        onEndReached={loadNextPage}
        renderItem={customer => (
          <CustomerCard
            customer={customer}
            invoices={getInvoices(customer.id)}
          />
        )}
      />
    );
  },
);
