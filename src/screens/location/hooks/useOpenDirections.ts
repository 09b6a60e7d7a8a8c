import {getCoordinates} from '../../../../domain/core/geo';
import {useToast} from '../../../components';
import type {Destination} from '../../../device/Device';
import {useDevice} from '../../../device/DeviceProvider';
import {useTranslation} from '../../../i18n/useTranslation';

/** The coordinates of `site`, else its address text, else null. */
export function getDestination(site: {
  lat: number | null;
  lng: number | null;
  address: string;
}): Destination | null {
  return (
    getCoordinates(site) ?? (site.address ? {address: site.address} : null)
  );
}

/** Returns a function that opens the maps app with directions to `destination`. */
export function useOpenDirections(destination: Destination | null) {
  const {t} = useTranslation();
  const device = useDevice();
  const toast = useToast();

  return async function openDirections() {
    if (destination && !(await device.openDirections(destination))) {
      toast.showError(t('customers.location.cannotRoute'));
    }
  };
}
