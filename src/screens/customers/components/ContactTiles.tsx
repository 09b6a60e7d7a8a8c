import {ActionTile, useToast} from '../../../components';
import type {Destination} from '../../../device/Device';
import {useDevice} from '../../../device/DeviceProvider';
import {useTranslation} from '../../../i18n/useTranslation';
import {useOpenDirections} from '../../location/hooks/useOpenDirections';

interface ContactTilesProps {
  phone: string;
  destination: Destination | null;
  routeLabel: string;
}

/** The call and route tiles, for a `Row`. */
export function ContactTiles({
  phone,
  destination,
  routeLabel,
}: ContactTilesProps) {
  const {t} = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const openDirections = useOpenDirections(destination);

  async function dialPhone() {
    if (!(await device.dialNumber(phone))) {
      toast.showError(t('customers.cannotCall'));
    }
  }

  return (
    <>
      <ActionTile
        icon="call"
        label={t('customers.call')}
        disabled={phone === ''}
        onPress={dialPhone}
      />
      <ActionTile
        icon="directions"
        label={routeLabel}
        disabled={!destination}
        onPress={openDirections}
      />
    </>
  );
}
