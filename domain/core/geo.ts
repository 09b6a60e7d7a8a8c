export interface Coordinates {
  lat: number;
  lng: number;
}

/** A location fix with a larger accuracy radius is shown with a warning. */
export const ACCURACY_WARNING_METERS = 50;

const EARTH_RADIUS_METERS = 6371008.8;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance between two points. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The coordinates of a record, or null unless it has both. */
export function getCoordinates({
  lat,
  lng,
}: {
  lat?: number | null;
  lng?: number | null;
}): Coordinates | null {
  return typeof lat === 'number' && typeof lng === 'number' ? {lat, lng} : null;
}
