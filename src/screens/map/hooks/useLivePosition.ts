import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {
  ACCURACY_WARNING_METERS,
  getDistanceMeters,
  type Coordinates,
} from '../../../../domain/core/geo';
import {useToast} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useDevicePosition} from '../../location/hooks/useDevicePosition';

/** Smaller moves are not worth a render. */
const MIN_MOVE_METERS = 5;

export type LivePosition = ReturnType<typeof useLivePosition>;

/** Follows the device while the screen is focused. Only `requestPosition` prompts for permission. */
export function useLivePosition() {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const {location} = useDevice();
  const toast = useToast();
  const getDevicePosition = useDevicePosition();
  const [isPermitted, setIsPermitted] = useState(false);
  const [position, setPosition] = useState<Coordinates | null>(null);

  useFocusEffect(
    useCallback(() => {
      void location.hasPermission('foreground').then(setIsPermitted);
    }, [location]),
  );

  useFocusEffect(
    useCallback(() => {
      if (!isPermitted) {
        return undefined;
      }
      return location.watchPosition({
        onFix: fix =>
          setPosition(previous =>
            previous && getDistanceMeters(previous, fix) < MIN_MOVE_METERS
              ? previous
              : fix,
          ),
      });
    }, [location, isPermitted]),
  );

  async function requestPosition(): Promise<Coordinates | null> {
    const fix = await getDevicePosition();
    if (!fix) {
      return null;
    }
    if (fix.accuracyMeters > ACCURACY_WARNING_METERS) {
      toast.showInfo(
        t('customers.location.lowAccuracy', {
          limit: formatDistance(ACCURACY_WARNING_METERS),
        }),
      );
    }
    setIsPermitted(true);
    setPosition(fix);
    return fix;
  }

  return {position, requestPosition};
}
