import {useCallback, useEffect, useRef, useState} from 'react';
import {useDevice} from '../../../device/DeviceProvider';
import type {LocationResult} from '../../../device/LocationService';

/** Requests a location fix on mount and again on demand. */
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

  return {
    /** Undefined until the first request ends. */
    result,
    refreshLocation,
    waitForResult: () => latestRequest.current ?? refreshLocation(),
  };
}
