import {useState} from 'react';
import type {Coordinates} from '../../../../domain/core/geo';
import type {Outcome} from '../../../api/failures';
import {useToast} from '../../../components';
import type {LocationFix} from '../../../device/LocationService';
import {useTranslation} from '../../../i18n/useTranslation';
import {SetLocationDialog} from '../components/SetLocationDialog';
import {useDevicePosition} from './useDevicePosition';

/** `setLocation` reads the device's position, and `dialog` asks before saving it. */
export function useSetLocation(
  dialogTitle: string,
  savedCoordinates: Coordinates | null,
  saveCoordinates: (coordinates: Coordinates) => Promise<Outcome<unknown>>,
) {
  const {t} = useTranslation();
  const toast = useToast();
  const getPosition = useDevicePosition();
  const [isOpen, setIsOpen] = useState(false);
  const [fix, setFix] = useState<LocationFix | null>(null);

  // The dialog opens before the fix arrives: iOS cannot present it later over the camera or another dialog.
  async function setLocation() {
    setFix(null);
    setIsOpen(true);
    const firstFix = await getPosition();
    setFix(firstFix);
    if (!firstFix) {
      setIsOpen(false);
    }
  }

  async function refreshFix() {
    const nextFix = await getPosition();
    if (nextFix) {
      setFix(nextFix);
    }
  }

  async function saveFix({lat, lng}: LocationFix) {
    const outcome = await saveCoordinates({lat, lng});
    setIsOpen(false);
    toast.showOutcome(outcome, t('customers.location.saved'));
  }

  const dialog = isOpen && (
    <SetLocationDialog
      title={dialogTitle}
      fix={fix}
      savedCoordinates={savedCoordinates}
      onRetry={refreshFix}
      onSave={saveFix}
      onDismiss={() => setIsOpen(false)}
    />
  );
  return {setLocation, dialog};
}
