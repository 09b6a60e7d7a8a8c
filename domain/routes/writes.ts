import {z} from 'zod';
import {
  defineWrite,
  type Draft,
  type DraftSet,
  type WriteContext,
} from '../core/defineWrite';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../core/fields';
import type {Actor} from '../core/permissions';
import {accept, refuse, type Refusal} from '../core/result';
import {sortPoints} from './points';
import type {RoutePoint} from './records';
import {addToTotals, EMPTY_TOTALS} from './totals';

const MAX_POINTS_PER_REQUEST = 10_000;

const pointsSchema = z
  .array(
    z.strictObject({
      lat: latitudeSchema,
      lng: longitudeSchema,
      speedKmh: z
        .number()
        .nullable()
        .overwrite(speed => (speed !== null && speed < 0 ? null : speed))
        .default(null),
      at: instantSchema,
    }),
  )
  .max(MAX_POINTS_PER_REQUEST);

function checkRoute(
  {operatorId, startedAt, endedAt}: Draft<'routes'>,
  actor: Actor,
): Refusal | undefined {
  if (operatorId !== actor.operatorId) {
    return refuse('forbidden');
  }
  return endedAt !== null && endedAt < startedAt
    ? refuse('ends_before_start', {field: 'endedAt'})
    : undefined;
}

/** Skips points up to `route.lastPoint`, so overlapping uploads store each point once. */
function planPoints(
  route: Draft<'routes'>,
  sentPoints: RoutePoint[],
  context: WriteContext,
): DraftSet {
  const lastStoredAt = route.lastPoint?.at ?? '';
  const points = sortPoints(sentPoints.filter(({at}) => at > lastStoredAt));
  const segment = {
    id: context.deriveId('segment'),
    routeId: route.id,
    operatorId: route.operatorId,
    points,
  };
  return {
    routes: [{...route, ...addToTotals(route, points)}],
    'route-segments': points.length > 0 ? [segment] : [],
  };
}

export const createRoute = defineWrite({
  name: 'createRoute',
  route: 'POST /routes',
  summary: 'Start a route, or upload a whole one with its points',
  permission: 'route.record',
  collection: 'routes',
  operation: 'create',
  input: z.strictObject({
    id: idSchema,
    /** Must be the caller's own id. */
    operatorId: idSchema.optional(),
    startedAt: instantSchema.optional(),
    endedAt: instantSchema.nullable().default(null),
    points: pointsSchema.default([]),
  }),
  load: async () => undefined,
  decide(_loaded, {id, operatorId, startedAt, endedAt, points}, context) {
    const route = {
      ...EMPTY_TOTALS,
      id,
      operatorId: operatorId ?? context.actor.operatorId,
      startedAt: startedAt ?? sortPoints(points)[0]?.at ?? context.at,
      endedAt,
    };
    return (
      checkRoute(route, context.actor) ??
      accept(planPoints(route, points, context))
    );
  },
});

export const appendRoutePoints = defineWrite({
  name: 'appendRoutePoints',
  route: 'POST /routes/:id/points',
  summary: 'Add points to a route, skipping those up to its last stored point',
  permission: 'route.record',
  collection: 'routes',
  operation: 'action',
  requiresConnection: true,
  input: z.strictObject({id: idSchema, points: pointsSchema}),
  load: (reader, {id}) => reader.getRequired('routes', id),
  decide: (route, {points}, context) =>
    checkRoute(route, context.actor) ??
    accept(planPoints(route, points, context)),
});

export const endRoute = defineWrite({
  name: 'endRoute',
  route: 'PATCH /routes/:id',
  summary: 'End a route, optionally adding its last points',
  permission: 'route.record',
  collection: 'routes',
  operation: 'update',
  input: z.strictObject({
    id: idSchema,
    endedAt: instantSchema.optional(),
    points: pointsSchema.optional(),
  }),
  load: (reader, {id}) => reader.getRequired('routes', id),
  decide(route, {endedAt, points = []}, context) {
    const endedRoute = {...route, endedAt: endedAt ?? route.endedAt};
    return (
      checkRoute(endedRoute, context.actor) ??
      accept(planPoints(endedRoute, points, context))
    );
  },
});

export const routeWrites = [createRoute, appendRoutePoints, endRoute] as const;
