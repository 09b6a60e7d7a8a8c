import {
  MenuCard,
  MenuRow,
  StatusPill,
  useSyncSummary,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSelectedRouteName} from '../../../navigation/pane';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useSyncStatus} from '../../../store/hooks';
import {useManualSync} from '../../sync/hooks/useManualSync';

export function SyncMenu() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const selectedName = useSelectedRouteName();
  const summary = useSyncSummary();
  const syncManually = useManualSync();
  const {pendingCount, conflictCount, errorCount} = useSyncStatus();
  const changeCount = pendingCount + conflictCount + errorCount;

  return (
    <MenuCard>
      <MenuRow
        icon="sync"
        label={t('sync.syncNow')}
        description={summary}
        hasChevron={false}
        onPress={syncManually}
      />
      <MenuRow
        icon="cloud-upload"
        label={t('more.routes.Sync')}
        trailing={
          changeCount > 0 && (
            <StatusPill
              tone={changeCount > pendingCount ? 'red' : 'amber'}
              label={String(changeCount)}
            />
          )
        }
        isSelected={selectedName === 'Sync'}
        onPress={() => navigation.navigate('Sync')}
      />
    </MenuCard>
  );
}
