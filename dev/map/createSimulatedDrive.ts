import type {
  LocationService,
  WatchOptions,
} from '../../src/device/LocationService';
import type {Unsubscribe} from '../../src/device/Unsubscribe';
import {getDriveFix} from './driveLoop';

const FIX_INTERVAL_MS = 1000;

export type SimulatedDrive = ReturnType<typeof createSimulatedDrive>;

/** Wraps `realLocation`, which answers every call until the drive is switched on. */
export function createSimulatedDrive(realLocation: LocationService) {
  const listeners = new Set<() => void>();
  let isDriving = false;
  let startTime = 0;

  function subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  function toggleDriving() {
    isDriving = !isDriving;
    startTime = Date.now();
    listeners.forEach(listener => listener());
  }

  function getFix() {
    return getDriveFix((Date.now() - startTime) / 1000, Date.now());
  }

  function startWatch(options: WatchOptions): Unsubscribe {
    if (!isDriving) {
      return realLocation.watchPosition(options);
    }
    const timer = setInterval(() => options.onFix(getFix()), FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  const location: LocationService = {
    hasPermission: async scope =>
      isDriving || realLocation.hasPermission(scope),
    requestPermission: async scope =>
      isDriving || realLocation.requestPermission(scope),
    getCurrentFix: async () =>
      isDriving ? {kind: 'fix', fix: getFix()} : realLocation.getCurrentFix(),
    watchPosition(options) {
      let stopWatch = startWatch(options);
      const unsubscribe = subscribe(() => {
        stopWatch();
        stopWatch = startWatch(options);
      });
      return () => {
        unsubscribe();
        stopWatch();
      };
    },
  };

  return {location, subscribe, toggleDriving, isDriving: () => isDriving};
}
