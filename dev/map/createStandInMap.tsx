import {useEffect, useState, useSyncExternalStore} from 'react';
import {Pressable, View} from 'react-native';
import {Icon, Text, Touchable} from '../../src/components';
import type {MapViewProps} from '../../src/device/MapView';
import {
  getMarkerZIndex,
  MarkerSymbol,
} from '../../src/device/shared/MarkerSymbol';
import {createStyles} from '../../src/theme/createStyles';
import type {SimulatedDrive} from './createSimulatedDrive';
import {createProjection, StreetLayer} from './StreetLayer';
import {useMapGestures} from './useMapGestures';

const MARKER_SIZE = 48;

function DriveSwitch({drive}: {drive: SimulatedDrive}) {
  const styles = useStyles();
  const isDriving = useSyncExternalStore(drive.subscribe, drive.isDriving);
  const tone = isDriving ? 'green' : 'slate';

  return (
    <Touchable
      role="switch"
      aria-checked={isDriving}
      onPress={drive.toggleDriving}
      style={styles.driveSwitch}>
      <View style={styles.driveChip}>
        <Icon name={isDriving ? 'toggle-on' : 'toggle-off'} tone={tone} />
        <Text variant="caption" tone={tone}>
          Simulated drive
        </Text>
      </View>
    </Touchable>
  );
}

/** A map of the demo town's street grid that needs no key and no tiles. */
export function createStandInMap(drive: SimulatedDrive) {
  return function StandInMap(props: MapViewProps) {
    const {markers, line, onMarkerPress, onLoad} = props;
    const styles = useStyles();
    const [size, setSize] = useState({width: 0, height: 0});
    const {viewRef, camera, responderProps, pressMarker} = useMapGestures(
      props,
      size,
    );
    const project = createProjection(camera, size);

    useEffect(() => onLoad(), [onLoad]);

    return (
      <View style={styles.map}>
        <View
          {...responderProps}
          ref={viewRef}
          testID="map"
          style={styles.map}
          onLayout={({nativeEvent: {layout}}) =>
            setSize({width: layout.width, height: layout.height})
          }>
          {size.width > 0 && (
            <StreetLayer camera={camera} size={size} line={line} />
          )}
          {size.width > 0 &&
            markers.map(marker => {
              const {x, y} = project(marker);
              return (
                <Pressable
                  key={marker.id}
                  role={onMarkerPress ? 'button' : 'img'}
                  aria-label={marker.label}
                  onPress={() => pressMarker(marker.id)}
                  style={[
                    styles.marker,
                    {left: x, top: y, zIndex: getMarkerZIndex(marker)},
                  ]}>
                  <MarkerSymbol {...marker} />
                </Pressable>
              );
            })}
        </View>
        <DriveSwitch drive={drive} />
      </View>
    );
  };
}

const useStyles = createStyles(({colors, radius, shadows, spacing}) => ({
  map: {flex: 1, overflow: 'hidden'},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  // The corner of Google's logo, which the app keeps free of controls.
  driveSwitch: {position: 'absolute', left: 0, bottom: 0, padding: spacing.md},
  driveChip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
