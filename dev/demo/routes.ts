import {PointSampler} from '../../domain/routes/PointSampler';
import type {RoutePoint} from '../../domain/routes/records';
import {addToTotals, EMPTY_TOTALS} from '../../domain/routes/totals';
import {getDriveFix} from '../map/driveLoop';
import type {DemoContext} from './DemoContext';
import {getDemoOperatorId} from './admin';
import type {DemoRole} from './logins';

const FIX_INTERVAL_SECONDS = 2;

const DEMO_ROUTES: {
  role: DemoRole;
  day: number;
  time: string;
  minutes: number;
}[] = [
  {role: 'technician', day: -1, time: '08:40', minutes: 7},
  {role: 'technician', day: -2, time: '14:05', minutes: 5},
  {role: 'secondTechnician', day: -1, time: '10:15', minutes: 6},
  {role: 'owner', day: -3, time: '09:20', minutes: 4},
];

/** The points that recording the simulated drive for `minutes` gives. */
export function generateRoutePoints(
  startedAt: string,
  minutes: number,
): RoutePoint[] {
  const startTime = Date.parse(startedAt);
  const sampler = new PointSampler();
  const points: RoutePoint[] = [];
  for (
    let seconds = 0;
    seconds <= minutes * 60;
    seconds += FIX_INTERVAL_SECONDS
  ) {
    const point = sampler.addFix(
      getDriveFix(seconds, startTime + seconds * 1000),
    );
    if (point) {
      points.push(point);
    }
  }
  return points;
}

export function generateRoutes(demo: DemoContext): void {
  for (const {role, day, time, minutes} of DEMO_ROUTES) {
    const operatorId = getDemoOperatorId(role);
    const startedAt = demo.getLocalInstant(day, time);
    const endedAt = new Date(
      Date.parse(startedAt) + minutes * 60_000,
    ).toISOString();
    const points = generateRoutePoints(startedAt, minutes);
    const route = demo.add('routes', {
      ...addToTotals(EMPTY_TOTALS, points),
      operatorId,
      startedAt,
      endedAt,
    });
    demo.add('route-segments', {routeId: route.id, operatorId, points});
  }
}
