import type {LocationFailure, LocationFix} from '../LocationService';

/** The W3C Geolocation code, which the phone library uses too. */
const PERMISSION_DENIED = 1;

export const CURRENT_FIX_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 15_000,
  maximumAge: 5_000,
};

interface Position {
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number;
    speed: number | null;
  };
  timestamp: number;
}

export function toLocationFix({coords, timestamp}: Position): LocationFix {
  const {latitude, longitude, accuracy, speed} = coords;
  return {
    lat: latitude,
    lng: longitude,
    accuracyMeters: accuracy,
    speedMetersPerSecond: speed !== null && speed >= 0 ? speed : null,
    timestamp: Math.round(timestamp),
  };
}

export function toLocationFailure(error: {code: number}): LocationFailure {
  return {kind: error.code === PERMISSION_DENIED ? 'denied' : 'unavailable'};
}
