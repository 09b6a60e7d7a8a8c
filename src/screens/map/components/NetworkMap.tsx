import {useMemo} from 'react';
import {clampZoom, fitCamera} from '../../../../domain/map/viewport';
import {IconButton} from '../../../components';
import type {MapMarker} from '../../../device/MapView';
import {useTranslation} from '../../../i18n/useTranslation';
import {toClusterMarker, toFeatureMarker} from '../describeFeature';
import type {FeatureSummary} from '../FeatureIndex';
import type {LivePosition} from '../hooks/useLivePosition';
import type {Network} from '../hooks/useNetwork';
import {MapCanvas, type MapCanvasProps} from './MapCanvas';

interface NetworkMapProps
  extends Pick<MapCanvasProps, 'viewport' | 'onPress' | 'children'> {
  network: Network;
  livePosition: LivePosition;
  selectedId?: string;
  onFeaturePress(feature: FeatureSummary): void;
}

/** The features in view, clustered when zoomed out, and the device's position. */
export function NetworkMap({
  network,
  livePosition: {position, requestPosition},
  selectedId,
  onFeaturePress,
  ...canvasProps
}: NetworkMapProps) {
  const {t} = useTranslation();
  const {index, countUsedPorts} = network;
  const {bounds, camera, size, setCamera, centerOn} = canvasProps.viewport;
  const items = useMemo(
    () => index.listVisibleItems(bounds, camera.zoom),
    [index, bounds, camera.zoom],
  );
  const itemMarkers = useMemo(
    () =>
      items.map(item =>
        'features' in item
          ? toClusterMarker(t, item)
          : {
              ...toFeatureMarker(t, item, countUsedPorts(item.id)),
              isSelected: item.id === selectedId,
            },
      ),
    [items, countUsedPorts, selectedId, t],
  );
  const positionMarkers: MapMarker[] = position
    ? [
        {
          id: 'position',
          lat: position.lat,
          lng: position.lng,
          shape: 'position',
          tone: 'blue',
          label: t('map.yourPosition'),
        },
      ]
    : [];

  function handleMarkerPress(markerId: string) {
    const item = items[itemMarkers.findIndex(({id}) => id === markerId)];
    if (item && 'features' in item) {
      const {center, zoom} = fitCamera(item.features, size);
      setCamera({center, zoom: clampZoom(Math.max(zoom, camera.zoom + 1))});
    } else if (item) {
      onFeaturePress(item);
    }
  }

  async function centerOnDevice() {
    const fix = await requestPosition();
    if (fix) {
      centerOn(fix);
    }
  }

  return (
    <MapCanvas
      {...canvasProps}
      markers={[...itemMarkers, ...positionMarkers]}
      onMarkerPress={handleMarkerPress}
      controls={
        <>
          <IconButton
            isFloating
            icon="my-location"
            label={t('map.myLocation')}
            onPress={centerOnDevice}
          />
          {index.features.length > 0 && (
            <IconButton
              isFloating
              icon="zoom-out-map"
              label={t('map.showNetwork')}
              onPress={() => setCamera(fitCamera(index.features, size))}
            />
          )}
        </>
      }
    />
  );
}
