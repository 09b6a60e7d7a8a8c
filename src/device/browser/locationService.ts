import type {LocationResult, LocationService} from '../LocationService';
import {
  CURRENT_FIX_OPTIONS,
  toLocationFailure,
  toLocationFix,
} from '../shared/positions';

function getCurrentFix(): Promise<LocationResult> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      position => resolve({kind: 'fix', fix: toLocationFix(position)}),
      error => resolve(toLocationFailure(error)),
      CURRENT_FIX_OPTIONS,
    ),
  );
}

async function hasPermission(): Promise<boolean> {
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  return state === 'granted';
}

export const locationService: LocationService = {
  getCurrentFix,
  hasPermission,

  // A browser prompts only when a position is requested.
  requestPermission: async () =>
    (await hasPermission()) || (await getCurrentFix()).kind !== 'denied',

  watchPosition({onFix, onFailure}) {
    const watchId = navigator.geolocation.watchPosition(
      // A browser can repeat a cached position with its original timestamp.
      position => onFix({...toLocationFix(position), timestamp: Date.now()}),
      error => onFailure?.(toLocationFailure(error)),
      {enableHighAccuracy: true},
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
