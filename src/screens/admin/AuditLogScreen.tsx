import {useState} from 'react';
import {
  COLLECTION_NAMES,
  getCollection,
} from '../../../domain/core/collections';
import type {Failure} from '../../api/failures';
import {
  DetailScreen,
  EmptyState,
  ErrorState,
  FilterChips,
  IconButton,
  PickerDialog,
  ProblemNotice,
  RecordList,
} from '../../components';
import {describeProblem} from '../../i18n/describe';
import {joinFacts} from '../../i18n/joinFacts';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useActor, useRecordQuery, useRecordsByName} from '../../store/hooks';
import {readRecordLabel} from '../sync/readRecordLabel';
import {AuditEntryCard} from './components/AuditEntryCard';
import {useAuditEntries} from './hooks/useAuditEntries';

const NO_FILTER = 'all';

const FILTER_COLLECTIONS = [
  'customers',
  'services',
  'tickets',
  'invoices',
  'stock-moves',
  'operators',
] as const;

function LoadFailure({
  problem,
  onRetry,
}: {
  problem: Failure;
  onRetry: () => unknown;
}) {
  const {t} = useTranslation();
  return problem.code === 'needs_connection' ? (
    <EmptyState
      icon="cloud-off"
      title={t('common.needsConnection')}
      message={t('admin.audit.offline')}
    />
  ) : (
    <ErrorState message={describeProblem(t, problem)} onRetry={onRetry} />
  );
}

export function AuditLogScreen({route}: ScreenProps<'AuditLog'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const actor = useActor();
  const {records: operators} = useRecordsByName('operators');
  const [isChoosingOperator, setIsChoosingOperator] = useState(false);
  const {recordId, operatorId} = route.params ?? {};
  const collection = COLLECTION_NAMES.find(
    name => name === route.params?.collection,
  );
  // Filtering by id alone gives a service's log its FTTH data, which shares that id.
  const {entries, problem, isLoading, reload, loadOlder} = useAuditEntries(
    recordId ? {recordId, operatorId} : {collection, operatorId},
  );
  const {data: recordLabel} = useRecordQuery(
    async reader =>
      collection && recordId && readRecordLabel(reader, collection, recordId),
    [collection, recordId],
  );
  const operatorName = operators.find(({id}) => id === operatorId)?.name;
  const collectionOptions = FILTER_COLLECTIONS.filter(
    name => getCollection(name).getReadScope(actor) !== 'none',
  ).map(value => ({value, label: t(`admin.audit.filters.${value}`)}));

  function setFilter(name: 'collection' | 'operatorId', value: string) {
    navigation.setParams({[name]: value === NO_FILTER ? undefined : value});
  }

  return (
    <DetailScreen
      title={t('admin.audit.title')}
      subtitle={
        joinFacts(recordLabel, operatorName) || t('admin.audit.everyone')
      }
      scroll={false}
      headerAction={
        <>
          <IconButton
            icon="person-search"
            label={t('admin.audit.chooseOperator')}
            onPress={() => setIsChoosingOperator(true)}
          />
          <IconButton
            icon="refresh"
            label={t('admin.audit.refresh')}
            isLoading={isLoading}
            onPress={reload}
          />
        </>
      }>
      {problem && entries.length === 0 ? (
        <LoadFailure problem={problem} onRetry={reload} />
      ) : (
        <RecordList
          items={entries}
          isLoading={isLoading}
          scrollResetKey={`${collection} ${operatorId}`}
          header={
            <>
              {!recordId && (
                <FilterChips
                  label={t('admin.audit.filterLabel')}
                  options={[
                    {value: NO_FILTER, label: t('common.all')},
                    ...collectionOptions,
                  ]}
                  value={collection ?? NO_FILTER}
                  onChange={value => setFilter('collection', value)}
                />
              )}
              <ProblemNotice problem={problem} onRetry={reload} />
            </>
          }
          empty={{
            icon: 'manage-search',
            title: t('admin.audit.emptyTitle'),
            message: t('admin.audit.emptyMessage'),
          }}
          onLoadOlder={loadOlder}
          renderItem={entry => <AuditEntryCard entry={entry} />}
        />
      )}
      <PickerDialog
        visible={isChoosingOperator}
        title={t('admin.audit.chooseOperator')}
        options={[
          {value: NO_FILTER, label: t('admin.audit.everyone')},
          ...operators.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={operatorId ?? NO_FILTER}
        onPick={value => setFilter('operatorId', value)}
        onDismiss={() => setIsChoosingOperator(false)}
      />
    </DetailScreen>
  );
}
