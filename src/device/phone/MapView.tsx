import {memo, useMemo, useRef} from 'react';
import {View} from 'react-native';
import NativeMap, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
  type MapMarker as NativeMarker,
} from 'react-native-maps';
import type {Coordinates} from '../../../domain/core/geo';
import type {MapCamera} from '../../../domain/map/viewport';
import {useTheme} from '../../theme/useTheme';
import type {MapMarker, MapViewProps} from '../MapView';
import {getMarkerZIndex, MarkerSymbol} from '../shared/MarkerSymbol';
import {useCameraSync} from '../shared/useCameraSync';
import {styles} from './MapView.styles';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const ANIMATION_MS = 300;

function toLatLng({lat, lng}: Coordinates): LatLng {
  return {latitude: lat, longitude: lng};
}

function toCoordinates({latitude, longitude}: LatLng): Coordinates {
  return {lat: latitude, lng: longitude};
}

function toNativeCamera({center, zoom}: MapCamera): Camera {
  return {center: toLatLng(center), zoom, heading: 0, pitch: 0};
}

/** A marker is rasterized once, so a change of appearance has to remount it. */
function getMarkerKey({id, tone, text, isSelected}: MapMarker): string {
  return [id, tone, text, isSelected].join('/');
}

const StaticMarker = memo(function StaticMarkerView(marker: MapMarker) {
  const markerRef = useRef<NativeMarker>(null);
  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={getMarkerZIndex(marker)}
      // Tracking would rasterize every marker on every frame.
      tracksViewChanges={false}>
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        <MarkerSymbol {...marker} />
      </View>
    </Marker>
  );
});

/** Mounting this without a Google Maps key is a native crash. */
export function MapView(props: MapViewProps) {
  const {camera, markers, line, onMarkerPress, onPress, onLoad} = props;
  const {isDark, tones} = useTheme();
  const mapRef = useRef<NativeMap>(null);
  const lineCoordinates = useMemo(() => line?.map(toLatLng), [line]);
  const reportCamera = useCameraSync(props, nextCamera =>
    mapRef.current?.animateCamera(toNativeCamera(nextCamera), {
      duration: ANIMATION_MS,
    }),
  );

  async function readCamera() {
    // The request rejects if the map unmounts before it is answered.
    const nativeCamera = await mapRef.current?.getCamera().catch(() => null);
    if (nativeCamera) {
      const {center, zoom = camera.zoom} = nativeCamera;
      reportCamera({center: toCoordinates(center), zoom});
    }
  }

  return (
    <NativeMap
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      initialCamera={toNativeCamera(camera)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // The map ignores camera moves that are requested before it is ready.
      onMapReady={() => mapRef.current?.setCamera(toNativeCamera(camera))}
      onMapLoaded={() => onLoad()}
      onRegionChangeComplete={readCamera}
      onMarkerPress={({nativeEvent}) => onMarkerPress?.(nativeEvent.id)}
      onPress={({nativeEvent}) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(toCoordinates(nativeEvent.coordinate));
        }
      }}>
      {lineCoordinates && lineCoordinates.length > 1 && (
        <Polyline
          coordinates={lineCoordinates}
          strokeColor={tones.blue.accent}
          strokeWidth={5}
        />
      )}
      {markers.map(marker => (
        <StaticMarker key={getMarkerKey(marker)} {...marker} />
      ))}
    </NativeMap>
  );
}
