import type {Unsubscribe} from './Unsubscribe';

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyMeters: number;
  /** Null when the receiver reports no speed or a negative one. */
  speedMetersPerSecond: number | null;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export type LocationFailure = {kind: 'denied'} | {kind: 'unavailable'};

export type LocationResult = {kind: 'fix'; fix: LocationFix} | LocationFailure;

/** `background` includes `foreground`. A browser treats them alike. */
export type LocationScope = 'foreground' | 'background';

export interface WatchOptions {
  /** Runs every second or two; the caller chooses which fixes to keep. */
  onFix: (fix: LocationFix) => void;
  /** The watch continues after a failure. */
  onFailure?: (failure: LocationFailure) => void;
  /**
   * Keeps the watch running in the background. Android shows these texts in the
   * notification of its foreground service.
   */
  background?: {title: string; body: string; channelName: string};
}

export interface LocationService {
  hasPermission(scope: LocationScope): Promise<boolean>;
  /** Prompts if the platform still allows it. On false, offer `Device.openSettings`. */
  requestPermission(scope: LocationScope): Promise<boolean>;
  /** Requests the foreground permission, then waits up to 15 s for a fresh fix. */
  getCurrentFix(): Promise<LocationResult>;
  /** Request the permission first. Several watches can run at once. */
  watchPosition(options: WatchOptions): Unsubscribe;
}
