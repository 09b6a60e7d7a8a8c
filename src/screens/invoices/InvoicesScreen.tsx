import {useState} from 'react';
import {RETENTION_DAYS} from '../../../domain/core/defineCollection';
import {
  getSegment,
  INVOICE_FILTERS,
  type InvoiceFilter,
  type InvoiceSegment,
} from '../../../domain/invoices/filters';
import {
  FilterChips,
  ListScreen,
  Notice,
  RecordList,
  SearchField,
  Segments,
  useToast,
} from '../../components';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import {useSelectedId} from '../../navigation/pane';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {
  useLoadOlder,
  usePermission,
  useRecord,
  useRecordQuery,
  useToday,
} from '../../store/hooks';
import {InvoiceCard} from './components/InvoiceCard';
import {InvoiceListSummary} from './components/InvoiceListSummary';
import {queryInvoiceList} from './queries';

const PAGE_SIZE = 30;
const SEGMENTS: InvoiceSegment[] = ['unpaid', 'paid', 'void'];

export function InvoicesScreen({route}: ScreenProps<'Invoices'>) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const toast = useToast();
  const canCreate = usePermission('invoice.create');
  const selectedId = useSelectedId('invoiceId');
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);

  const customerId = route.params?.customerId;
  // A filter from a typed URL can be any text.
  const filter =
    INVOICE_FILTERS.find(name => name === route.params?.filter) ?? 'unpaid';
  const segment = getSegment(filter);
  const chipFilters = INVOICE_FILTERS.filter(
    name => getSegment(name) === segment,
  );
  const {data: customer} = useRecord('customers', customerId);
  const {loadOlder, hasMore} = useLoadOlder('invoices', {customerId});
  const {data: list, isLoading} = useRecordQuery(
    reader =>
      queryInvoiceList(reader, {customerId, searchText, filter, today, limit}),
    [customerId, searchText, filter, today, limit],
  );

  function changeFilter(nextFilter: InvoiceFilter) {
    setLimit(PAGE_SIZE);
    navigation.setParams({filter: nextFilter});
  }

  function showNextPage() {
    if (list?.items.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  async function loadOlderInvoices() {
    const outcome = await loadOlder();
    if (outcome.ok) {
      setLimit(limit + PAGE_SIZE);
    } else {
      toast.showProblem(outcome.problem);
    }
  }

  function getSegmentLabel(name: InvoiceSegment): string {
    const label = t(`invoices.segments.${name}`);
    const count = list?.totals[name].count;
    return count ? `${label} ${formatNumber(count)}` : label;
  }

  return (
    <ListScreen
      title={t('invoices.title')}
      subtitle={customerId ? customer?.name : t('invoices.allCustomers')}
      addAction={
        canCreate && {
          label: t('invoices.add'),
          onPress: () =>
            navigation.navigate(
              'InvoiceForm',
              customerId ? {customerId} : undefined,
            ),
        }
      }
      headerContent={
        <>
          {!customerId && (
            <SearchField
              value={searchText}
              onChange={setSearchText}
              placeholder={t('invoices.search')}
            />
          )}
          <Segments
            label={t('invoices.state')}
            options={SEGMENTS.map(value => ({
              value,
              label: getSegmentLabel(value),
            }))}
            value={segment}
            onChange={changeFilter}
          />
        </>
      }>
      <RecordList
        items={list?.items ?? []}
        isLoading={isLoading}
        scrollResetKey={`${filter} ${searchText}`}
        header={
          <>
            {chipFilters.length > 1 && (
              <FilterChips
                label={t('invoices.period')}
                options={chipFilters.map(value => ({
                  value,
                  label: t(`invoices.filters.${value}`),
                }))}
                value={filter}
                onChange={changeFilter}
              />
            )}
            {list?.isTruncated && (
              <Notice icon="search" message={t('invoices.tooManyMatches')} />
            )}
            {list && !list.isTruncated && (
              <InvoiceListSummary filter={filter} total={list.totals[filter]} />
            )}
          </>
        }
        empty={{
          icon: 'receipt-long',
          title: t('invoices.empty.title'),
          message: t(`invoices.empty.${searchText ? 'search' : segment}`, {
            days: RETENTION_DAYS,
          }),
        }}
        onEndReached={showNextPage}
        onLoadOlder={segment !== 'unpaid' && hasMore && loadOlderInvoices}
        renderItem={invoice => (
          <InvoiceCard
            invoice={invoice}
            today={today}
            isSelected={invoice.id === selectedId}
          />
        )}
      />
    </ListScreen>
  );
}
