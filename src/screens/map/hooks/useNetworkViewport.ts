import {useCallback, useMemo, useState} from 'react';
import type {Coordinates} from '../../../../domain/core/geo';
import {
  MIN_ZOOM,
  STREET_ZOOM,
  type MapCamera,
} from '../../../../domain/map/viewport';
import type {FeatureIndex} from '../FeatureIndex';
import {useMapViewport} from './useMapViewport';

const WORLD_CAMERA: MapCamera = {center: {lat: 0, lng: 0}, zoom: MIN_ZOOM};

/** Farther than this from every feature, the device's position would show an empty map. */
const SERVICE_AREA_METERS = 1000;

function findStartPosition(index: FeatureIndex, position: Coordinates | null) {
  const isInServiceArea =
    position && index.hasFeatureWithin(SERVICE_AREA_METERS, position);
  return isInServiceArea ? position : index.findCentralFeature() ?? position;
}

/** Opens on `initialCenter`, else on the device's first position, else on the network. */
export function useNetworkViewport(
  index: FeatureIndex,
  position: Coordinates | null,
  initialCenter?: Coordinates | null,
) {
  const [fixedCenter] = useState(initialCenter);
  const [firstPosition, setFirstPosition] = useState(position);
  if (position && !firstPosition) {
    setFirstPosition(position);
  }
  const camera = useMemo(() => {
    const start = fixedCenter ?? findStartPosition(index, firstPosition);
    return start
      ? {center: {lat: start.lat, lng: start.lng}, zoom: STREET_ZOOM}
      : WORLD_CAMERA;
  }, [fixedCenter, index, firstPosition]);
  return useMapViewport(useCallback(() => camera, [camera]));
}
