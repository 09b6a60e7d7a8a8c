/**
 * Chooses a route's points from a stream of fixes: one every 15 s or 50 m.
 * Distance is the plain sum between points, so receiver noise must be removed here.
 */
import {getDistanceMeters, type Coordinates} from '../core/geo';
import type {RoutePoint} from './records';

export interface Fix extends Coordinates {
  accuracyMeters: number;
  speedMetersPerSecond: number | null;
  timestamp: number;
}

export const POINT_INTERVAL_MS = 15_000;
const POINT_DISTANCE_METERS = 50;

export const MAX_ACCURACY_METERS = 100;
const MIN_NOISE_METERS = 10;
const MIN_WALKING_METERS_PER_SECOND = 0.5;
const MAX_METERS_PER_SECOND = 70;
const MAX_METERS_PER_SECOND_SQUARED = 4;

/** Rejected fixes that agree for this long prove that the reference fix was the wrong one. */
const RELOCATION_MS = 60_000;
const RECENT_MOVEMENT_MS = 60_000;

function toSpeedKmh({speedMetersPerSecond: speed}: Fix): number | null {
  return speed === null || speed < 0 ? null : Number((speed * 3.6).toFixed(2));
}

function reportsMovement(fix: Fix): boolean {
  return (fix.speedMetersPerSecond ?? 0) >= MIN_WALKING_METERS_PER_SECOND;
}

/** How far apart two fixes of a stationary receiver can be. */
function getNoiseMeters(from: Fix, to: Fix): number {
  return Math.max(MIN_NOISE_METERS, from.accuracyMeters + to.accuracyMeters);
}

function isReachable(from: Fix, to: Fix): boolean {
  const seconds = (to.timestamp - from.timestamp) / 1000;
  const reportedSpeed = Math.max(
    from.speedMetersPerSecond ?? MAX_METERS_PER_SECOND,
    to.speedMetersPerSecond ?? MAX_METERS_PER_SECOND,
  );
  const maxSpeed = Math.min(
    MAX_METERS_PER_SECOND,
    reportedSpeed + MAX_METERS_PER_SECOND_SQUARED * seconds,
  );
  return (
    getDistanceMeters(from, to) <= maxSpeed * seconds + getNoiseMeters(from, to)
  );
}

export class PointSampler {
  /** The latest accepted fix. */
  private lastFix: Fix | null = null;
  /** The fix that gave the last point its position. */
  private anchor: Fix | null = null;
  private lastPointTime = -Infinity;
  private lastMovementTime = -Infinity;
  /** Fixes since the last point that reported movement, less those that did not. */
  private movementVotes = 0;
  private rejectedRun: {startTime: number; lastFix: Fix} | null = null;

  /** `lastPoint` continues an interrupted route. */
  constructor(lastPoint: RoutePoint | null = null) {
    if (lastPoint) {
      const {lat, lng, at} = lastPoint;
      this.lastPointTime = Date.parse(at);
      this.anchor = {
        lat,
        lng,
        accuracyMeters: MIN_NOISE_METERS,
        speedMetersPerSecond: null,
        timestamp: this.lastPointTime,
      };
    }
  }

  /** Returns the point that `fix` makes due, if any. */
  addFix(fix: Fix): RoutePoint | null {
    if (!this.acceptFix(fix)) {
      return null;
    }
    this.lastFix = fix;
    this.rejectedRun = null;
    this.movementVotes += reportsMovement(fix) ? 1 : -1;
    const hasMoved = this.hasMoved(fix);
    const isDistanceDue =
      hasMoved &&
      getDistanceMeters(this.anchor ?? fix, fix) >= POINT_DISTANCE_METERS;
    return isDistanceDue || this.isTimeDue(fix.timestamp)
      ? this.createPoint(fix, hasMoved)
      : null;
  }

  /** Repeats the last fix when a point is due, because a stationary receiver may send none. */
  advanceTime(timestamp: number): RoutePoint | null {
    const fix = this.lastFix;
    return fix && !reportsMovement(fix) && this.isTimeDue(timestamp)
      ? this.createPoint({...fix, timestamp}, this.hasMoved(fix))
      : null;
  }

  /** The closing point, which covers the distance since the last regular one. */
  createFinalPoint(): RoutePoint | null {
    const fix = this.lastFix;
    if (!fix || getDistanceMeters(this.anchor ?? fix, fix) === 0) {
      return null;
    }
    const wasMoving =
      fix.timestamp - this.lastMovementTime <= RECENT_MOVEMENT_MS;
    const timestamp = Math.max(fix.timestamp, this.lastPointTime + 1);
    return wasMoving || this.hasMoved(fix)
      ? this.createPoint({...fix, timestamp}, true)
      : null;
  }

  private acceptFix(fix: Fix): boolean {
    const reference = this.lastFix ?? this.anchor ?? fix;
    if (
      fix.accuracyMeters > MAX_ACCURACY_METERS ||
      fix.timestamp < reference.timestamp
    ) {
      return false;
    }
    if (isReachable(reference, fix)) {
      return true;
    }
    const run = this.rejectedRun;
    const startTime =
      run && isReachable(run.lastFix, fix) ? run.startTime : fix.timestamp;
    this.rejectedRun = {startTime, lastFix: fix};
    return fix.timestamp - startTime >= RELOCATION_MS;
  }

  private isTimeDue(timestamp: number): boolean {
    return timestamp - this.lastPointTime >= POINT_INTERVAL_MS;
  }

  private hasMoved(fix: Fix): boolean {
    const {anchor} = this;
    return (
      !anchor ||
      this.movementVotes > 0 ||
      getDistanceMeters(anchor, fix) > getNoiseMeters(anchor, fix)
    );
  }

  private createPoint(fix: Fix, hasMoved: boolean): RoutePoint | null {
    if (fix.timestamp <= this.lastPointTime) {
      return null;
    }
    if (hasMoved && this.anchor) {
      this.lastMovementTime = fix.timestamp;
    }
    if (hasMoved || !this.anchor) {
      this.anchor = fix;
    }
    this.lastPointTime = fix.timestamp;
    this.movementVotes = 0;
    const {lat, lng} = this.anchor;
    return {
      lat,
      lng,
      speedKmh: toSpeedKmh(fix),
      at: new Date(fix.timestamp).toISOString(),
    };
  }
}
