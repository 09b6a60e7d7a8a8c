import {Platform} from 'react-native';
import Geolocation, {
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type {
  LocationResult,
  LocationService,
  WatchOptions,
} from '../LocationService';
import {
  CURRENT_FIX_OPTIONS,
  toLocationFailure,
  toLocationFix,
} from '../shared/positions';
import type {Unsubscribe} from '../Unsubscribe';
import {onAppState} from './appState';
import {startForegroundService} from './foregroundService';
import {hasPermission, requestPermission} from './locationPermissions';

/** The library defaults to a 100 m distance filter and, on iOS, 100 m accuracy. */
const PRECISION_OPTIONS = {
  accuracy: {android: 'high', ios: 'best'},
  enableHighAccuracy: true,
  distanceFilter: 0,
  // Google's settings dialog would interrupt work whenever there is no network.
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;

/** There is one native watch, so every caller must use the same options. */
const WATCH_OPTIONS: GeoWatchOptions = {
  ...PRECISION_OPTIONS,
  interval: 2000,
  fastestInterval: 1000,
  showsBackgroundLocationIndicator: true,
};

/** iOS marks an invalid position with a negative accuracy. */
function toLocationResult(position: GeoPosition): LocationResult {
  return position.coords.accuracy >= 0
    ? {kind: 'fix', fix: toLocationFix(position)}
    : {kind: 'unavailable'};
}

function startWatch({onFix, onFailure}: WatchOptions): Unsubscribe {
  let watchId: number | null = Geolocation.watchPosition(
    position => {
      const result = toLocationResult(position);
      if (result.kind === 'fix') {
        onFix(result.fix);
      }
    },
    error => onFailure?.(toLocationFailure(error)),
    WATCH_OPTIONS,
  );
  return () => {
    // The library reuses ids, so a second clearWatch could stop another watch.
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  };
}

/** iOS would otherwise keep every watch running in the background. */
function startForegroundWatch(options: WatchOptions): Unsubscribe {
  let stopWatch = startWatch(options);
  const subscriptions = [
    onAppState('background', () => stopWatch()),
    onAppState('active', () => {
      stopWatch();
      stopWatch = startWatch(options);
    }),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    stopWatch();
  };
}

export const locationService: LocationService = {
  hasPermission,
  requestPermission,

  async getCurrentFix() {
    if (!(await requestPermission('foreground'))) {
      return {kind: 'denied'};
    }
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        position => resolve(toLocationResult(position)),
        error => resolve(toLocationFailure(error)),
        {...PRECISION_OPTIONS, ...CURRENT_FIX_OPTIONS},
      ),
    );
  },

  watchPosition(options) {
    if (!options.background) {
      return startForegroundWatch(options);
    }
    const stopWatch = startWatch(options);
    if (Platform.OS !== 'android') {
      return stopWatch;
    }
    const stopService = startForegroundService(options.background, () =>
      options.onFailure?.({kind: 'unavailable'}),
    );
    return () => {
      stopWatch();
      stopService();
    };
  },
};
