import {View} from 'react-native';
import {Logo} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import {useSessionActions} from '../../store/hooks';
import {AuthBackdrop} from './components/AuthBackdrop';
import {AuthButton, AuthMessage} from './components/authControls';
import {useStyles} from './startupScreens.styles';

/** Continues the native launch screen while the stored session loads. */
export function LaunchScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.launch}>
      <Logo size={96} />
    </View>
  );
}

export function LockedScreen() {
  const {t} = useTranslation();
  const {takeOver} = useSessionActions();
  return (
    <AuthBackdrop>
      <AuthMessage
        title={t('auth.locked.title')}
        message={t('auth.locked.message')}
      />
      <AuthButton label={t('auth.locked.takeOver')} onPress={takeOver} />
    </AuthBackdrop>
  );
}

export function StorageFailureScreen() {
  const {t} = useTranslation();
  const {takeOver} = useSessionActions();
  return (
    <AuthBackdrop>
      <AuthMessage
        title={t('auth.storageFailure.title')}
        message={t('auth.storageFailure.message')}
      />
      <AuthButton label={t('common.retry')} onPress={takeOver} />
    </AuthBackdrop>
  );
}
