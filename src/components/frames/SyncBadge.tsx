import {memo} from 'react';
import {View} from 'react-native';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useIsOnline, useSyncStatus} from '../../store/hooks';
import {lightTones} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {useStyles} from './SyncBadge.styles';
import {useSyncSummary} from './useSyncSummary';

function getSyncIcon(status: ReturnType<typeof useSyncStatus>): IconName {
  if (status.failure || status.conflictCount + status.errorCount > 0) {
    return 'sync-problem';
  }
  return status.isSyncing || status.pendingCount > 0
    ? 'cloud-sync'
    : 'cloud-done';
}

/** The count of unsynced changes and the last sync time. It opens the Sync screen. */
function SyncBadgeView({hasLongLabel}: {hasLongLabel?: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  const {formatDate, formatTime, getToday, toCalendarDate} = useFormatter();
  const status = useSyncStatus();
  const isOnline = useIsOnline();
  const summary = useSyncSummary();
  const attentionCount = status.conflictCount + status.errorCount;
  const unsyncedCount = status.pendingCount + attentionCount;
  const countTone = attentionCount > 0 ? lightTones.red : lightTones.amber;

  function formatLabel(lastSyncedAt: string) {
    const time =
      toCalendarDate(lastSyncedAt) === getToday()
        ? formatTime(lastSyncedAt)
        : formatDate(lastSyncedAt);
    return hasLongLabel ? t('sync.syncedAt', {time}) : time;
  }

  const label = status.lastSyncedAt
    ? formatLabel(status.lastSyncedAt)
    : hasLongLabel && t('sync.neverSynced');

  return (
    <Touchable
      testID="sync-badge"
      aria-label={`${t('sync.title')}: ${summary}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.badge}>
      <Icon
        name={isOnline ? getSyncIcon(status) : 'cloud-off'}
        color={colors.onPrimary}
      />
      {unsyncedCount > 0 && (
        <View style={[styles.count, {backgroundColor: countTone.background}]}>
          <Text
            testID="sync-badge-count"
            variant="value"
            maxFontSizeMultiplier={1.2}
            style={{color: countTone.text}}>
            {unsyncedCount}
          </Text>
        </View>
      )}
      {label ? (
        <Text
          variant="value"
          color="onPrimary"
          maxFontSizeMultiplier={1.2}
          style={styles.label}>
          {label}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** Memoized, because its header renders on every keystroke of a search. */
export const SyncBadge = memo(SyncBadgeView);
