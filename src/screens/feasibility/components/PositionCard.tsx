import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../../../../domain/core/geo';
import {ActionTile, Row, SectionCard} from '../../../components';
import type {LocationFix} from '../../../device/LocationService';
import {
  CoordinatesField,
  toCoordinatesText,
} from '../../location/components/CoordinatesField';
import {LocationFixSummary} from '../../location/components/LocationFixSummary';
import {useDevicePosition} from '../../location/hooks/useDevicePosition';
import type {FeasibilityForm} from '../hooks/useFeasibilityForm';

/** Sets a request's coordinates from the device, from the map or from pasted text. */
export function PositionCard({form}: {form: FeasibilityForm}) {
  const {t} = useTranslation();
  const getDevicePosition = useDevicePosition();
  const coordinatesText = useWatch({
    control: form.control,
    name: 'coordinates',
  });
  const [fix, setFix] = useState<LocationFix | null>(null);

  function setCoordinates(coordinates: Coordinates) {
    form.setValue('coordinates', toCoordinatesText(coordinates), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  async function setFromDevice() {
    const nextFix = await getDevicePosition();
    if (nextFix) {
      setFix(nextFix);
      setCoordinates(nextFix);
    }
  }

  return (
    <SectionCard icon="place" title={t('feasibility.form.position')}>
      <Row gap="sm" align="stretch">
        <ActionTile
          icon="my-location"
          label={t('feasibility.form.useDevice')}
          onPress={setFromDevice}
        />
      </Row>
      <CoordinatesField form={form} name="coordinates" />
      {fix && toCoordinatesText(fix) === coordinatesText && (
        <LocationFixSummary fix={fix} />
      )}
    </SectionCard>
  );
}
