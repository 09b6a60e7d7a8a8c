import {
  APILoadingStatus,
  APIProvider,
  Map as BaseMap,
  Polyline,
  useApiLoadingStatus,
  useMap,
  type MapEvent,
} from '@vis.gl/react-google-maps';
import {useEffect, useMemo} from 'react';
import {MAX_ZOOM, MIN_ZOOM} from '../../../domain/map/viewport';
import {useTheme} from '../../theme/useTheme';
import type {MapViewProps} from '../MapView';
import {useCameraSync} from '../shared/useCameraSync';
import {GoogleMapMarker} from './GoogleMapMarker';

const FILL_STYLE = {position: 'absolute', inset: 0} as const;

declare global {
  interface Window {
    /** Google's only report of a rejected key. */
    gm_authFailure?: () => void;
  }
}

/** Google checks the key once for each page load. */
let isKeyRejected = false;

function MapContent(props: MapViewProps) {
  const {camera, markers, line, onMarkerPress, onPress, onLoad, onError} =
    props;
  const {isDark, tones} = useTheme();
  const googleMap = useMap();
  const status = useApiLoadingStatus();
  const path = useMemo(() => line?.map(({lat, lng}) => ({lat, lng})), [line]);
  const reportCamera = useCameraSync(props, nextCamera =>
    googleMap?.moveCamera(nextCamera),
  );

  useEffect(() => {
    if (status === APILoadingStatus.FAILED || isKeyRejected) {
      onError();
    }
  }, [status, onError]);

  useEffect(() => {
    window.gm_authFailure = () => {
      isKeyRejected = true;
      onError();
    };
  }, [onError]);

  function readCamera({map}: MapEvent) {
    const center = map.getCenter()?.toJSON();
    if (center) {
      reportCamera({center, zoom: map.getZoom() ?? camera.zoom});
    }
  }

  return (
    <BaseMap
      style={FILL_STYLE}
      defaultCenter={camera.center}
      defaultZoom={camera.zoom}
      minZoom={MIN_ZOOM}
      maxZoom={MAX_ZOOM}
      colorScheme={isDark ? 'DARK' : 'LIGHT'}
      gestureHandling="greedy"
      clickableIcons={false}
      disableDefaultUI
      isFractionalZoomEnabled
      onTilesLoaded={() => onLoad()}
      onIdle={readCamera}
      onClick={({detail}) => detail.latLng && onPress?.(detail.latLng)}>
      {path && (
        <Polyline
          path={path}
          clickable={false}
          strokeColor={tones.blue.accent}
          strokeWeight={5}
        />
      )}
      {markers.map(marker => (
        <GoogleMapMarker
          key={marker.id}
          marker={marker}
          onPress={onMarkerPress}
        />
      ))}
    </BaseMap>
  );
}

export function GoogleMap({
  apiKey,
  ...mapProps
}: MapViewProps & {apiKey: string}) {
  return (
    <APIProvider apiKey={apiKey}>
      <MapContent {...mapProps} />
    </APIProvider>
  );
}
