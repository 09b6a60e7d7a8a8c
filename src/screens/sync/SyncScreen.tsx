import {useState} from 'react';
import {
  Button,
  DetailScreen,
  FilterChips,
  Notice,
  RecordList,
} from '../../components';
import {describeProblem} from '../../i18n/describe';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useIsOnline,
  usePendingChanges,
  useSyncStatus,
  useUnsyncedCounts,
} from '../../store/hooks';
import type {ChangeStatus} from '../../store/selectors';
import {ChangeCard} from './components/ChangeCard';
import {useManualSync} from './hooks/useManualSync';

const FILTER_ORDER: ChangeStatus[] = ['conflict', 'pending', 'error'];
const URGENCY_ORDER: ChangeStatus[] = ['conflict', 'error'];

export function SyncScreen() {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatter();
  const isOnline = useIsOnline();
  const changes = usePendingChanges();
  const syncManually = useManualSync();
  const {lastSyncedAt, failure} = useSyncStatus();
  const {unreadableCount, unsentValueCount} = useUnsyncedCounts();
  const [chosenStatus, setChosenStatus] = useState<ChangeStatus>();
  const listChanges = (status: ChangeStatus) =>
    changes.filter(change => change.status === status);
  const shownStatus =
    chosenStatus ??
    URGENCY_ORDER.find(status => listChanges(status).length > 0) ??
    'pending';

  return (
    <DetailScreen
      scroll={false}
      title={t('sync.title')}
      subtitle={
        lastSyncedAt
          ? t('sync.lastSyncedAt', {time: formatTimestamp(lastSyncedAt)})
          : t('sync.neverSynced')
      }
      actions={
        <Button icon="sync" label={t('sync.syncNow')} onPress={syncManually} />
      }>
      <RecordList
        items={listChanges(shownStatus)}
        // The key stops a recycled card from carrying its spinner over to another change.
        renderItem={change => <ChangeCard key={change.id} change={change} />}
        header={
          <>
            {isOnline && failure && (
              <Notice
                tone="red"
                icon="sync-problem"
                message={describeProblem(t, failure)}
              />
            )}
            {unreadableCount > 0 && (
              <Notice
                tone="red"
                icon="system-update"
                message={t('sync.unreadable', {count: unreadableCount})}
              />
            )}
            {unsentValueCount > 0 && (
              <Notice icon="route" message={t('sync.unsentRoutePoints')} />
            )}
            <FilterChips
              label={t('sync.filterLabel')}
              options={FILTER_ORDER.map(value => ({
                value,
                label: t(`sync.filters.${value}`, {
                  total: listChanges(value).length,
                }),
              }))}
              value={shownStatus}
              onChange={setChosenStatus}
            />
          </>
        }
        empty={{
          icon: 'cloud-done',
          tone: 'green',
          title: t(`sync.empty.${shownStatus}.title`),
          message: t(`sync.empty.${shownStatus}.message`),
        }}
      />
    </DetailScreen>
  );
}
