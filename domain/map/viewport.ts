/** Web Mercator arithmetic. Zoom levels are Google's: the world is 256 points wide at zoom 0. */
import type {Coordinates} from '../core/geo';

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** `west` is greater than `east` when the bounds cross the antimeridian. */
export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const MIN_ZOOM = 3;
export const STREET_ZOOM = 17;
export const MAX_ZOOM = 21;

const TILE_SIZE = 256;
const MAX_LATITUDE = 85;
const FIT_PADDING = 40;
const RADIANS_PER_DEGREE = Math.PI / 180;

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function clampZoom(zoom: number): number {
  return clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
}

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** The offset in points from the world's north-west corner. */
export function projectPosition({lat, lng}: Coordinates, zoom: number) {
  const radians =
    clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  const worldSize = getWorldSize(zoom);
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)) * worldSize,
  };
}

/** The position `offsetX` points right of the camera's center and `offsetY` points below it. */
export function getPositionAtOffset(
  {center, zoom}: MapCamera,
  offsetX: number,
  offsetY: number,
): Coordinates {
  const origin = projectPosition(center, zoom);
  const x = (origin.x + offsetX) / getWorldSize(zoom);
  const y = (origin.y + offsetY) / getWorldSize(zoom);
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

export function getVisibleBounds(
  camera: MapCamera,
  {width, height}: MapSize,
): MapBounds {
  const northWest = getPositionAtOffset(camera, -width / 2, -height / 2);
  const southEast = getPositionAtOffset(camera, width / 2, height / 2);
  const spansWorld = width >= getWorldSize(camera.zoom);
  return {
    west: spansWorld ? -180 : northWest.lng,
    south: southEast.lat,
    east: spansWorld ? 180 : southEast.lng,
    north: northWest.lat,
  };
}

export function isInBounds(
  {lat, lng}: Coordinates,
  {west, south, east, north}: MapBounds,
): boolean {
  if (lat < south || lat > north) {
    return false;
  }
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}

/** The closest camera, up to `STREET_ZOOM`, that shows all of the non-empty `positions`. */
export function fitCamera(
  positions: readonly Coordinates[],
  {width, height}: MapSize,
): MapCamera {
  const northWest = {lat: -90, lng: 180};
  const southEast = {lat: 90, lng: -180};
  for (const {lat, lng} of positions) {
    northWest.lat = Math.max(northWest.lat, lat);
    northWest.lng = Math.min(northWest.lng, lng);
    southEast.lat = Math.min(southEast.lat, lat);
    southEast.lng = Math.max(southEast.lng, lng);
  }
  const topLeft = projectPosition(northWest, 0);
  const bottomRight = projectPosition(southEast, 0);
  const spanX = bottomRight.x - topLeft.x;
  const spanY = bottomRight.y - topLeft.y;
  const scale = Math.min(
    Math.max(1, width - 2 * FIT_PADDING) / spanX,
    Math.max(1, height - 2 * FIT_PADDING) / spanY,
  );
  return {
    center: getPositionAtOffset(
      {center: northWest, zoom: 0},
      spanX / 2,
      spanY / 2,
    ),
    zoom: clampNumber(Math.log2(scale), MIN_ZOOM, STREET_ZOOM),
  };
}

/** True when two cameras differ by no more than rounding. */
export function isSameView(left: MapCamera, right: MapCamera): boolean {
  const from = projectPosition(left.center, left.zoom);
  const to = projectPosition(right.center, left.zoom);
  return (
    Math.abs(left.zoom - right.zoom) < 0.001 &&
    Math.hypot(to.x - from.x, to.y - from.y) < 1
  );
}
