import {useState} from 'react';
import {useWatch, type FieldValues, type PathValue} from 'react-hook-form';
import {getCoordinates, type Coordinates} from '../../../../domain/core/geo';
import {
  ActionTile,
  Row,
  SectionCard,
  type FieldProps,
} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import type {LocationFix} from '../../../device/LocationService';
import {useTranslation} from '../../../i18n/useTranslation';
import {PositionPickerDialog} from '../../map/components/PositionPickerDialog';
import {toCoordinateFields, toCoordinatesText} from '../coordinatesText';
import {useDevicePosition} from '../hooks/useDevicePosition';
import {CoordinatesField} from './CoordinatesField';
import {LocationFixSummary} from './LocationFixSummary';

/** Sets a form's coordinates text from the device, from the map or by typing. */
export function PositionCard<Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>) {
  const {t} = useTranslation();
  const hasMapView = useDevice().views.MapView !== undefined;
  const getDevicePosition = useDevicePosition();
  const coordinatesText: string = useWatch({control: form.control, name});
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  function setCoordinates(coordinates: Coordinates) {
    const text = toCoordinatesText(coordinates) as PathValue<
      Values,
      typeof name
    >;
    form.setValue(name, text, {shouldDirty: true, shouldValidate: true});
    setIsPicking(false);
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
        {hasMapView && (
          <ActionTile
            icon="map"
            label={t('feasibility.form.pickOnMap')}
            onPress={() => setIsPicking(true)}
          />
        )}
      </Row>
      <CoordinatesField form={form} name={name} />
      {fix && toCoordinatesText(fix) === coordinatesText && (
        <LocationFixSummary fix={fix} />
      )}
      {isPicking && (
        <PositionPickerDialog
          initialPosition={getCoordinates(toCoordinateFields(coordinatesText))}
          onPick={setCoordinates}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </SectionCard>
  );
}
