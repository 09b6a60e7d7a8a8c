import {useCallback, useMemo, useState} from 'react';
import type {Coordinates} from '../../../../domain/core/geo';
import {
  getVisibleBounds,
  STREET_ZOOM,
  type MapCamera,
  type MapSize,
} from '../../../../domain/map/viewport';
import {useDevice} from '../../../device/DeviceProvider';

export type MapViewport = ReturnType<typeof useMapViewport>;

/** The state of one `MapCanvas`. `getDefaultCamera` must be memoized; it applies until the map is moved. */
export function useMapViewport(getDefaultCamera: (size: MapSize) => MapCamera) {
  const hasMapView = useDevice().views.MapView !== undefined;
  const [size, setSize] = useState<MapSize>({width: 0, height: 0});
  const [movedCamera, setCamera] = useState<MapCamera | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const defaultCamera = useMemo(
    () => getDefaultCamera(size),
    [getDefaultCamera, size],
  );
  const camera = movedCamera ?? defaultCamera;
  const bounds = useMemo(() => getVisibleBounds(camera, size), [camera, size]);

  const centerOn = useCallback(
    ({lat, lng}: Coordinates) =>
      setCamera(previous => ({
        center: {lat, lng},
        zoom: Math.max(previous?.zoom ?? 0, STREET_ZOOM),
      })),
    [],
  );

  return {
    hasMapView,
    hasFailed,
    setHasFailed,
    size,
    setSize,
    camera,
    setCamera,
    bounds,
    centerOn,
  };
}
