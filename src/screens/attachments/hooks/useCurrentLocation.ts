import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useDevice} from '../../../device/DeviceProvider';
import type {LocationResult} from '../../../device/LocationService';

/** Requests a location fix on mount, on demand, and after access is granted in the settings. */
export function useCurrentLocation() {
  const {location} = useDevice();
  const [result, setResult] = useState<LocationResult>();
  const latestRequest = useRef<Promise<LocationResult>>(undefined);

  const refreshLocation = useCallback(async () => {
    latestRequest.current = location.getCurrentFix();
    const nextResult = await latestRequest.current;
    setResult(nextResult);
    return nextResult;
  }, [location]);

  useEffect(() => {
    void refreshLocation();
  }, [refreshLocation]);

  const isDenied = result?.kind === 'denied';
  useEffect(() => {
    // The check comes first, because Android's permission prompt also changes the app state.
    const subscription = AppState.addEventListener('change', async state => {
      if (
        isDenied &&
        state === 'active' &&
        (await location.hasPermission('foreground'))
      ) {
        await refreshLocation();
      }
    });
    return () => subscription.remove();
  }, [isDenied, location, refreshLocation]);

  return {
    /** Undefined until the first request ends. */
    result,
    refreshLocation,
    waitForResult: () => latestRequest.current ?? refreshLocation(),
  };
}
