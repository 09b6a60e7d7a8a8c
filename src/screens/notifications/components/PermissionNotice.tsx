import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {Button, Notice, useToast} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import {useTranslation} from '../../../i18n/useTranslation';

/** Appears while the system does not allow notifications. */
export function PermissionNotice() {
  const {t} = useTranslation();
  const toast = useToast();
  const {notifications, openSettings} = useDevice();
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(() => {
    function refreshPermission() {
      void notifications.hasPermission().then(setIsAllowed);
    }
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [notifications]);

  async function requestPermission() {
    if (await notifications.requestPermission()) {
      setIsAllowed(true);
    } else if (openSettings) {
      await openSettings();
    } else {
      toast.showInfo(t('notifications.settings.browserHint'));
    }
  }

  return isAllowed ? null : (
    <Notice
      tone="amber"
      icon="notifications-off"
      message={t('notifications.settings.blocked')}>
      <Button
        tone="amber"
        label={t('notifications.settings.allow')}
        onPress={requestPermission}
      />
    </Notice>
  );
}
