import {useCallback} from 'react';
import {useConfirm} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import type {LocationFix} from '../../../device/LocationService';
import {useTranslation} from '../../../i18n/useTranslation';

const RETRY_TEXTS = {
  denied: {title: 'deniedTitle', message: 'deniedInBrowser'},
  unavailable: {title: 'unavailableTitle', message: 'unavailable'},
} as const;

/**
 * Returns a function that reads the device's position. It explains a failure in
 * a dialog, with the settings or a retry, and resolves to null without a fix.
 */
export function useDevicePosition(): () => Promise<LocationFix | null> {
  const {t} = useTranslation();
  const device = useDevice();
  const confirm = useConfirm();

  return useCallback(
    async function getPosition(): Promise<LocationFix | null> {
      const result = await device.location.getCurrentFix();
      if (result.kind === 'fix') {
        return result.fix;
      }
      if (result.kind === 'denied' && device.openSettings) {
        const shouldOpenSettings = await confirm({
          title: t('customers.location.deniedTitle'),
          message: t('customers.location.deniedOnPhone'),
          confirmLabel: t('common.openSettings'),
        });
        if (shouldOpenSettings) {
          await device.openSettings();
        }
        return null;
      }
      const {title, message} = RETRY_TEXTS[result.kind];
      const shouldRetry = await confirm({
        title: t(`customers.location.${title}`),
        message: t(`customers.location.${message}`),
        confirmLabel: t('customers.location.tryAgain'),
      });
      return shouldRetry ? getPosition() : null;
    },
    [confirm, device, t],
  );
}
