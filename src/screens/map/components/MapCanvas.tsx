import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  clampZoom,
  isSameView,
  type MapCamera,
} from '../../../../domain/map/viewport';
import {IconButton} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import type {MapViewProps} from '../../../device/MapView';
import {useTranslation} from '../../../i18n/useTranslation';
import type {MapViewport} from '../hooks/useMapViewport';
import {useStyles} from './MapCanvas.styles';

const LOAD_TIMEOUT_MS = 10_000;

/** A lower map lays its controls out in a row. */
const MIN_HEIGHT_FOR_COLUMN = 250;

export interface MapCanvasProps
  extends Pick<MapViewProps, 'markers' | 'line' | 'onMarkerPress' | 'onPress'> {
  viewport: MapViewport;
  /** Floating `IconButton`s, after the zoom buttons. */
  controls?: ReactNode;
  /** Drawn over the map. */
  children?: ReactNode;
}

/** The device's map with its controls. Sets `viewport.hasFailed` if no tiles arrive. */
export function MapCanvas({
  viewport,
  controls,
  children,
  ...mapProps
}: MapCanvasProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {MapView} = useDevice().views;
  const {camera, size, setCamera, setSize, setHasFailed} = viewport;
  const [hasLoaded, setHasLoaded] = useState(false);
  const handleLoad = useCallback(() => setHasLoaded(true), []);
  const handleError = useCallback(() => setHasFailed(true), [setHasFailed]);

  useEffect(() => {
    const timer = hasLoaded
      ? undefined
      : setTimeout(handleError, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded, handleError]);

  /** Google's maps also report the camera that they were given, which is no move by the user. */
  function handleCameraChange(nextCamera: MapCamera) {
    if (!isSameView(camera, nextCamera)) {
      setCamera(nextCamera);
    }
  }

  function changeZoom(levelCount: number) {
    setCamera({...camera, zoom: clampZoom(camera.zoom + levelCount)});
  }

  return (
    <View
      style={styles.canvas}
      // A hidden tab reports an empty layout.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 &&
        setSize({width: layout.width, height: layout.height})
      }>
      {MapView && size.width > 0 && (
        <MapView
          {...mapProps}
          camera={camera}
          onCameraChange={handleCameraChange}
          onLoad={handleLoad}
          onError={handleError}
        />
      )}
      {children}
      <View
        style={[
          styles.controls,
          size.height < MIN_HEIGHT_FOR_COLUMN && styles.controlRow,
        ]}>
        <IconButton
          isFloating
          icon="zoom-in"
          tone="slate"
          label={t('map.zoomIn')}
          onPress={() => changeZoom(1)}
        />
        <IconButton
          isFloating
          icon="zoom-out"
          tone="slate"
          label={t('map.zoomOut')}
          onPress={() => changeZoom(-1)}
        />
        {controls}
      </View>
    </View>
  );
}
