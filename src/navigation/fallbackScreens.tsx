import type {FallbackProps} from 'react-error-boundary';
import {MessageScreen} from '../components';
import {useTranslation} from '../i18n/useTranslation';

export function NotFoundScreen() {
  const {t} = useTranslation();
  return (
    <MessageScreen
      icon="explore-off"
      title={t('common.pageNotFound.title')}
      message={t('common.pageNotFound.message')}
    />
  );
}

export function NoPermissionScreen() {
  const {t} = useTranslation();
  return (
    <MessageScreen
      icon="lock"
      title={t('common.noPermission.title')}
      message={t('common.noPermission.message')}
    />
  );
}

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <MessageScreen
      icon="error-outline"
      tone="red"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: resetErrorBoundary,
      }}
    />
  );
}
