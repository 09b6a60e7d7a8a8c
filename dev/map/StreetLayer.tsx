import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import type {Coordinates} from '../../domain/core/geo';
import {
  getVisibleBounds,
  projectPosition,
  type MapCamera,
  type MapSize,
} from '../../domain/map/viewport';
import {useTheme} from '../../src/theme/useTheme';
import {BLOCK_DEGREES, offsetCoordinates, TOWN_CENTER} from '../demo/townGrid';

const MIN_STREET_SPACING = 24;
const LINE_WIDTH = 5;

interface StreetLayerProps {
  camera: MapCamera;
  size: MapSize;
  line?: readonly Coordinates[];
}

/** Returns a function from coordinates to points from the view's top left corner. */
export function createProjection(
  {center, zoom}: MapCamera,
  {width, height}: MapSize,
) {
  const origin = projectPosition(center, zoom);
  return (position: Coordinates) => {
    const {x, y} = projectPosition(position, zoom);
    return {
      x: Math.round(x - origin.x + width / 2),
      y: Math.round(y - origin.y + height / 2),
    };
  };
}

/** The demo town's streets. Zooming out leaves every 4th street, then every 16th, and so on. */
function buildStreets(camera: MapCamera, size: MapSize) {
  const project = createProjection(camera, size);
  const {west, south, north} = getVisibleBounds(camera, size);
  const blockWidth =
    projectPosition(offsetCoordinates(TOWN_CENTER, 0, 1), camera.zoom).x -
    projectPosition(TOWN_CENTER, camera.zoom).x;
  let step = 1;
  while (step * blockWidth < MIN_STREET_SPACING) {
    step *= 4;
  }
  const toStreetIndex = (degrees: number) =>
    Math.floor(degrees / BLOCK_DEGREES / step) * step;

  let path = '';
  const firstColumn = toStreetIndex(west - TOWN_CENTER.lng);
  const lastColumn = firstColumn + size.width / blockWidth + step;
  for (let column = firstColumn; column <= lastColumn; column += step) {
    path += `M${project(offsetCoordinates(TOWN_CENTER, 0, column)).x} 0V${
      size.height
    }`;
  }
  const lastRow = toStreetIndex(north - TOWN_CENTER.lat) + step;
  for (
    let row = toStreetIndex(south - TOWN_CENTER.lat);
    row <= lastRow;
    row += step
  ) {
    path += `M0 ${project(offsetCoordinates(TOWN_CENTER, row, 0)).y}H${
      size.width
    }`;
  }
  return {path, width: step * blockWidth * 0.09};
}

/** Skips vertices that the line's own width would hide. */
function buildLinePath(
  line: readonly Coordinates[],
  camera: MapCamera,
  size: MapSize,
): string {
  const project = createProjection(camera, size);
  let path = '';
  let previous = {x: Infinity, y: Infinity};
  for (const position of line) {
    const vertex = project(position);
    if (
      Math.abs(vertex.x - previous.x) + Math.abs(vertex.y - previous.y) >=
      LINE_WIDTH
    ) {
      path += `${path ? 'L' : 'M'}${vertex.x} ${vertex.y}`;
      previous = vertex;
    }
  }
  return path;
}

export function StreetLayer({camera, size, line}: StreetLayerProps) {
  const {colors, isDark, tones} = useTheme();
  const streets = buildStreets(camera, size);
  const linePath = useMemo(
    () => (line?.length ? buildLinePath(line, camera, size) : null),
    [line, camera, size],
  );

  return (
    <View aria-hidden style={styles.layer}>
      <Svg {...size}>
        <Rect {...size} fill={isDark ? colors.page : colors.border} />
        <Path
          d={streets.path}
          stroke={isDark ? colors.border : colors.card}
          strokeWidth={streets.width}
        />
        {linePath && (
          <Path
            testID="map-line"
            d={linePath}
            fill="none"
            stroke={tones.blue.accent}
            strokeWidth={LINE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', pointerEvents: 'none'},
});
