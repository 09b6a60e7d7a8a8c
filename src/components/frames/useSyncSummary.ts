import {joinFacts} from '../../i18n/joinFacts';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import {useIsOnline, useSyncStatus} from '../../store/hooks';

/** The sync state in one line, such as "Offline · 2 pending changes · Last synced 09:12". */
export function useSyncSummary(): string {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatter();
  const isOnline = useIsOnline();
  const {pendingCount, conflictCount, errorCount, lastSyncedAt} =
    useSyncStatus();
  const attentionCount = conflictCount + errorCount;

  return joinFacts(
    !isOnline && t('sync.offline'),
    pendingCount > 0 && t('sync.pendingCount', {count: pendingCount}),
    attentionCount > 0 && t('sync.attentionCount', {count: attentionCount}),
    lastSyncedAt
      ? t('sync.lastSyncedAt', {time: formatTimestamp(lastSyncedAt)})
      : t('sync.neverSynced'),
  );
}
