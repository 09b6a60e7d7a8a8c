import {canReadRecord} from '../core/access';
import type {Actor} from '../core/permissions';
import type {RecordReader} from '../core/RecordReader';
import {accept, refuse, type Result} from '../core/result';
import {compareText} from '../core/text';
import type {Route, RoutePoint} from './records';

export function sortPoints(points: readonly RoutePoint[]): RoutePoint[] {
  return [...points].sort((left, right) => compareText(left.at, right.at));
}

/** The end of a route or, for an unfinished one, its latest known instant. */
export function getLatestInstant({
  startedAt,
  endedAt,
  lastPoint,
}: Pick<Route, 'startedAt' | 'endedAt' | 'lastPoint'>): string {
  return (
    endedAt ??
    (lastPoint && lastPoint.at > startedAt ? lastPoint.at : startedAt)
  );
}

export async function loadRouteWithPoints(
  reader: Pick<RecordReader, 'get' | 'find'>,
  actor: Actor,
  id: string,
): Promise<Result<Route & {points: RoutePoint[]}>> {
  const route = await reader.get('routes', id);
  if (!route || !canReadRecord(actor, 'routes', route)) {
    return refuse('not_found');
  }
  const segments = await reader.find('route-segments', 'routeId', id);
  return accept({
    ...route,
    points: sortPoints(segments.flatMap(({points}) => points)),
  });
}
