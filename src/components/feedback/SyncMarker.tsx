import {View} from 'react-native';
import type {CollectionName} from '../../../domain/core/collections';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useChangeStatus, useIsOnline} from '../../store/hooks';
import {Icon} from '../basics/Icon';
import {Button} from '../controls/Button';
import {Notice} from './Notice';

const MARKERS = {
  pending: {icon: 'cloud-upload', tone: 'amber'},
  conflict: {icon: 'sync-problem', tone: 'red'},
  error: {icon: 'error', tone: 'red'},
} as const;

interface RecordProps {
  collection: CollectionName;
  id: string;
}

function SyncIcon({status}: {status: keyof typeof MARKERS}) {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`sync.markers.${status}`)}>
      <Icon name={MARKERS[status].icon} tone={MARKERS[status].tone} />
    </View>
  );
}

/** An icon for a list row whose record has an unsynced change. */
export function SyncMarker({collection, id}: RecordProps) {
  const status = useChangeStatus(collection, id);
  return status ? <SyncIcon status={status} /> : null;
}

/** The same state in words, for the top of a detail screen. */
export function SyncNotice({collection, id}: RecordProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const status = useChangeStatus(collection, id);
  const isOnline = useIsOnline();

  // Online, a change is pending for an instant, and the notice would only make the screen jump.
  if (!status || (status === 'pending' && isOnline)) {
    return null;
  }
  return (
    <Notice {...MARKERS[status]} message={t(`sync.markers.${status}`)}>
      {status !== 'pending' && (
        <Button
          variant="outlined"
          tone="red"
          label={t('sync.review')}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
    </Notice>
  );
}
