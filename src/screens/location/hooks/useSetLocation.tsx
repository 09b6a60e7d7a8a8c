import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../../../../domain/core/geo';
import type {Outcome} from '../../../api/failures';
import {useToast} from '../../../components';
import type {LocationFix} from '../../../device/LocationService';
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
  const [fix, setFix] = useState<LocationFix | null>(null);

  async function setLocation() {
    setFix(await getPosition());
  }

  async function refreshFix() {
    const nextFix = await getPosition();
    // The dialog may have closed during the wait, and must not reopen.
    setFix(currentFix => currentFix && (nextFix ?? currentFix));
  }

  async function saveFix({lat, lng}: LocationFix) {
    const outcome = await saveCoordinates({lat, lng});
    setFix(null);
    toast.showOutcome(outcome, t('customers.location.saved'));
  }

  const dialog = fix && (
    <SetLocationDialog
      title={dialogTitle}
      fix={fix}
      savedCoordinates={savedCoordinates}
      onRetry={refreshFix}
      onSave={() => saveFix(fix)}
      onDismiss={() => setFix(null)}
    />
  );
  return {setLocation, dialog};
}
