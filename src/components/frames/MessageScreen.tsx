import {displayName} from '../../../app.json';
import {useTranslation} from '../../i18n/useTranslation';
import {useIsOnline, useSyncStatus} from '../../store/hooks';
import {Deferred} from '../basics/Deferred';
import {
  EmptyState,
  LoadingState,
  type EmptyStateProps,
} from '../feedback/states';
import {DetailScreen} from './DetailScreen';

/** A whole screen that holds one message. */
export function MessageScreen(messageProps: EmptyStateProps) {
  return (
    <DetailScreen title={displayName}>
      <EmptyState {...messageProps} />
    </DetailScreen>
  );
}

/** Stands in for a screen whose record is not on the device, or not yet. */
export function MissingRecordScreen({isLoading}: {isLoading?: boolean}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {progress, isSyncing, failure} = useSyncStatus();
  // A phone with weak coverage has a network, but its syncs fail.
  const isUpToDate = isOnline && failure === null;

  if (isLoading || (isOnline && (progress !== null || isSyncing))) {
    // A record that is in memory arrives before this frame would be painted.
    return (
      <Deferred>
        <DetailScreen title={displayName}>
          <LoadingState />
        </DetailScreen>
      </Deferred>
    );
  }
  return (
    <MessageScreen
      icon={isUpToDate ? 'search-off' : 'cloud-off'}
      title={t('common.missingRecord.title')}
      message={t(
        isUpToDate
          ? 'common.missingRecord.message'
          : 'common.missingRecord.offlineMessage',
      )}
    />
  );
}
