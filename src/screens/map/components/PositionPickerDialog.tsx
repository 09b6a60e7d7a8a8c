import {View} from 'react-native';
import type {Coordinates} from '../../../../domain/core/geo';
import {Button, Column, Dialog, Icon, Text} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useLivePosition} from '../hooks/useLivePosition';
import {useNetwork, type Network} from '../hooks/useNetwork';
import {useNetworkViewport} from '../hooks/useNetworkViewport';
import {MapUnavailableNotice} from './MapUnavailableNotice';
import {NetworkMap} from './NetworkMap';
import {PIN_SIZE, useStyles} from './PositionPickerDialog.styles';

interface PositionPickerProps {
  initialPosition: Coordinates | null;
  onPick(position: Coordinates): void;
  onDismiss(): void;
}

function PositionPicker({
  network,
  initialPosition,
  onPick,
  onDismiss,
}: PositionPickerProps & {network: Network}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatCoordinates} = useFormatter();
  const livePosition = useLivePosition();
  const viewport = useNetworkViewport(
    network.index,
    livePosition.position,
    initialPosition,
  );
  const {camera, hasMapView, hasFailed, setCamera} = viewport;
  const isMapShown = hasMapView && !hasFailed;

  function movePin({lat, lng}: Coordinates) {
    setCamera({...camera, center: {lat, lng}});
  }

  return (
    <Dialog
      title={t('map.picker.title')}
      size={isMapShown ? 'large' : 'content'}
      scroll={false}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            variant="outlined"
            label={t('common.cancel')}
            onPress={onDismiss}
          />
          <Button
            label={t('map.picker.confirm')}
            disabled={!isMapShown}
            onPress={() => onPick(camera.center)}
          />
        </>
      }>
      <MapUnavailableNotice viewport={viewport} />
      {isMapShown && (
        <>
          <View style={styles.map}>
            <NetworkMap
              network={network}
              viewport={viewport}
              livePosition={livePosition}
              onPress={movePin}
              onFeaturePress={movePin}>
              <View style={styles.pin}>
                <Icon name="place" size={PIN_SIZE} tone="red" />
              </View>
            </NetworkMap>
          </View>
          <Column gap="none">
            <Text variant="bodyStrong" align="center">
              {formatCoordinates(camera.center)}
            </Text>
            <Text variant="secondary" align="center">
              {t('map.picker.hint')}
            </Text>
          </Column>
        </>
      )}
    </Dialog>
  );
}

/** Picks the position under a fixed pin. Mount it only while it is open. */
export function PositionPickerDialog(props: PositionPickerProps) {
  const network = useNetwork();
  return network ? <PositionPicker {...props} network={network} /> : null;
}
