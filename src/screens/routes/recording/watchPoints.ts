import {
  MAX_ACCURACY_METERS,
  POINT_INTERVAL_MS,
  PointSampler,
} from '../../../../domain/routes/PointSampler';
import type {RoutePoint} from '../../../../domain/routes/records';
import type {
  LocationFailure,
  LocationService,
  WatchOptions,
} from '../../../device/LocationService';

const TICK_INTERVAL_MS = 1000;

export type Signal = 'searching' | 'good' | 'weak' | LocationFailure['kind'];

interface PointWatchOptions extends Pick<WatchOptions, 'background'> {
  lastPoint: RoutePoint | null;
  onPoint(point: RoutePoint): void;
  onSignal(signal: Signal): void;
}

/** Turns the device's fixes into route points. The returned function stops and returns the closing point. */
export function watchPoints(
  location: LocationService,
  {background, lastPoint, onPoint, onSignal}: PointWatchOptions,
): () => RoutePoint | null {
  const sampler = new PointSampler(lastPoint);
  /** The receiver's clock minus the device's. Null until the first fix. */
  let clockOffsetMs: number | null = null;
  let hasSignal = false;

  function emitPoint(point: RoutePoint | null) {
    if (point) {
      onPoint(point);
    }
  }

  function reportSignal(signal: Signal) {
    hasSignal = signal === 'good';
    onSignal(signal);
  }

  reportSignal('searching');
  const stopWatch = location.watchPosition({
    background,
    onFix(fix) {
      const offsetMs = fix.timestamp - Date.now();
      // A watch can begin with a cached fix from another place.
      const isCached = clockOffsetMs === null && offsetMs < -POINT_INTERVAL_MS;
      clockOffsetMs = offsetMs;
      if (!isCached) {
        reportSignal(
          fix.accuracyMeters > MAX_ACCURACY_METERS ? 'weak' : 'good',
        );
        emitPoint(sampler.addFix(fix));
      }
    },
    onFailure: ({kind}) => reportSignal(kind),
  });
  const timer = setInterval(() => {
    if (hasSignal) {
      emitPoint(sampler.advanceTime(Date.now() + (clockOffsetMs ?? 0)));
    }
  }, TICK_INTERVAL_MS);

  return () => {
    stopWatch();
    clearInterval(timer);
    return sampler.createFinalPoint();
  };
}
