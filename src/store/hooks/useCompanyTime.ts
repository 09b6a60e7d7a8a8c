import {formatInTimeZone} from 'date-fns-tz';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useCompany} from './sessionHooks';

const CLOCK_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void) {
  const interval = setInterval(onTick, CLOCK_INTERVAL_MS);
  // Timers stop while a phone app is in the background.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** The current time in the company's zone, formatted by a date-fns `pattern` and kept up to date. */
export function useCompanyTime(pattern: string): string {
  const {timeZone} = useCompany();
  return useSyncExternalStore(subscribeToClock, () =>
    formatInTimeZone(new Date(), timeZone, pattern),
  );
}

export function useToday(): string {
  return useCompanyTime('yyyy-MM-dd');
}
