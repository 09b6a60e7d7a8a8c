import {useIsFocused} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from '../../i18n/useTranslation';
import {useIsDesk} from '../../navigation/LayoutProvider';
import {useIsOnline, useSyncProgress} from '../../store/hooks';
import {Column} from '../basics/layout';
import {Text} from '../basics/Text';
import {Notice} from '../feedback/Notice';
import {ProgressBar} from '../feedback/ProgressBar';
import {useStyles} from './SyncBanner.styles';

/** The offline notice or the first sync's progress, shown once where two panes are visible. */
export const SyncBanner = memo(function SyncBannerView() {
  const {t} = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isDesk = useIsDesk();
  const isOnline = useIsOnline();
  const progress = useSyncProgress();

  if ((isDesk && !isFocused) || (isOnline && progress === null)) {
    return null;
  }
  return (
    <Column gap="xs" style={styles.banner}>
      {isOnline ? (
        <>
          <Text variant="caption">{t('sync.firstSync')}</Text>
          <ProgressBar label={t('sync.firstSync')} fraction={progress ?? 0} />
        </>
      ) : (
        <Notice
          tone="amber"
          icon="cloud-off"
          message={t('sync.offlineBanner')}
        />
      )}
    </Column>
  );
});
