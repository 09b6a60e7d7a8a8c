import {getDistanceMeters} from '../core/geo';
import {routeSchema, type Route, type RoutePoint} from './records';

export const routeTotalsSchema = routeSchema.pick({
  pointCount: true,
  distanceMeters: true,
  maxSpeedKmh: true,
  lastPoint: true,
});
export type RouteTotals = Pick<Route, keyof typeof routeTotalsSchema.shape>;

export const EMPTY_TOTALS: RouteTotals = {
  pointCount: 0,
  distanceMeters: 0,
  maxSpeedKmh: null,
  lastPoint: null,
};

/** Extends `totals` with the `points` that follow its last point. */
export function addToTotals(
  totals: RouteTotals,
  points: readonly RoutePoint[],
): RouteTotals {
  let {distanceMeters, maxSpeedKmh, lastPoint} = totals;
  for (const point of points) {
    distanceMeters += lastPoint ? getDistanceMeters(lastPoint, point) : 0;
    if (point.speedKmh !== null) {
      maxSpeedKmh = Math.max(maxSpeedKmh ?? 0, point.speedKmh);
    }
    lastPoint = point;
  }
  const pointCount = totals.pointCount + points.length;
  return {pointCount, distanceMeters, maxSpeedKmh, lastPoint};
}
