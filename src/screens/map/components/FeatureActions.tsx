import {useState} from 'react';
import type {Coordinates} from '../../../../domain/core/geo';
import type {MapFeature} from '../../../../domain/map/records';
import {canEditFeature} from '../../../../domain/map/rules';
import {
  removeMapFeature,
  updateMapFeature,
} from '../../../../domain/map/writes';
import {ActionTile, Row, useConfirm, useToast} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useActor, useSubmitWrite} from '../../../store/hooks';
import {useOpenDirections} from '../../location/hooks/useOpenDirections';
import {PositionPickerDialog} from './PositionPickerDialog';

export function FeatureActions({feature}: {feature: MapFeature}) {
  const {id, kind, label, lat, lng} = feature;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const submitWrite = useSubmitWrite();
  const openDirections = useOpenDirections({lat, lng});
  const canEdit = canEditFeature(useActor(), kind);
  const hasMapView = useDevice().views.MapView !== undefined;
  const [isMoving, setIsMoving] = useState(false);

  async function moveFeature(position: Coordinates) {
    setIsMoving(false);
    toast.showOutcome(
      await submitWrite(updateMapFeature, {id, ...position}),
      t('map.actions.moved'),
    );
  }

  async function removeFeature() {
    const isConfirmed = await confirm({
      title: t('map.actions.removeTitle', {label}),
      message: t('map.actions.removeMessage'),
      confirmLabel: t('common.remove'),
      tone: 'red',
    });
    if (isConfirmed) {
      toast.showOutcome(
        await submitWrite(removeMapFeature, {id}),
        t('map.actions.removed'),
      );
    }
  }

  return (
    <Row gap="sm" align="stretch">
      <ActionTile
        icon="directions"
        label={t('map.actions.route')}
        onPress={openDirections}
      />
      {canEdit && (
        <>
          <ActionTile
            icon="edit"
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate('MapFeatureForm', {featureId: id})
            }
          />
          {hasMapView && (
            <ActionTile
              icon="open-with"
              label={t('map.actions.move')}
              onPress={() => setIsMoving(true)}
            />
          )}
          <ActionTile
            icon="delete"
            label={t('common.remove')}
            onPress={removeFeature}
          />
        </>
      )}
      {isMoving && (
        <PositionPickerDialog
          initialPosition={feature}
          onPick={moveFeature}
          onDismiss={() => setIsMoving(false)}
        />
      )}
    </Row>
  );
}
