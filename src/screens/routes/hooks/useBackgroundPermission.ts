import {useConfirm} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import {useTranslation} from '../../../i18n/useTranslation';

/** Returns a function that explains and requests background location, and resolves to whether it is granted. */
export function useBackgroundPermission(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {location, openSettings} = useDevice();

  async function promptForPermission(): Promise<boolean> {
    if (await location.requestPermission('background')) {
      return true;
    }
    const isConfirmed = await confirm({
      title: t('routes.permission.deniedTitle'),
      message: t(
        openSettings
          ? 'routes.permission.deniedOnPhone'
          : 'customers.location.deniedInBrowser',
      ),
      confirmLabel: t(
        openSettings ? 'common.openSettings' : 'customers.location.tryAgain',
      ),
    });
    if (isConfirmed && openSettings) {
      await openSettings();
      return false;
    }
    return isConfirmed && promptForPermission();
  }

  return async function requirePermission() {
    if (await location.hasPermission('background')) {
      return true;
    }
    const isConfirmed = await confirm({
      title: t('routes.permission.title'),
      message: t(
        openSettings
          ? 'routes.permission.onPhone'
          : 'routes.permission.inBrowser',
      ),
      confirmLabel: t('routes.permission.continue'),
    });
    return isConfirmed && promptForPermission();
  };
}
