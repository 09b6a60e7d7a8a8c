import {z} from 'zod';
import {defineCollection, type ReadScope} from '../core/defineCollection';
import {idSchema, instantSchema, recordShape} from '../core/fields';
import {hasPermission, type Actor} from '../core/permissions';

function getRouteReadScope(actor: Actor): ReadScope<'operatorId'> {
  if (hasPermission(actor, 'route.oversee')) {
    return 'all';
  }
  return hasPermission(actor, 'route.record')
    ? {field: 'operatorId', values: [actor.operatorId]}
    : 'none';
}

/** A stored point. Writes validate points, so reading thousands needs only their types. */
export const routePointSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  speedKmh: z.number().nullable(),
  at: z.string().meta({format: 'date-time'}),
});
export type RoutePoint = z.output<typeof routePointSchema>;

/** A route without its points, which are stored in segments. */
export const routeSchema = z.object({
  ...recordShape,
  operatorId: idSchema,
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  pointCount: z.int(),
  distanceMeters: z.number(),
  maxSpeedKmh: z.number().nullable(),
  lastPoint: routePointSchema.nullable(),
});
export type Route = z.output<typeof routeSchema>;

export const routeCollection = defineCollection({
  schema: routeSchema,
  getReadScope: getRouteReadScope,
  filterFields: ['operatorId'],
  summaryFields: ['startedAt'],
  machineFields: ['pointCount', 'distanceMeters', 'maxSpeedKmh', 'lastPoint'],
});

/** Consecutive points of a route, as one upload carried them. */
export const routeSegmentSchema = z.object({
  ...recordShape,
  routeId: idSchema,
  operatorId: idSchema,
  points: z.array(routePointSchema),
});

export const routeSegmentCollection = defineCollection({
  schema: routeSegmentSchema,
  // Points are read through their route, so no response carries a segment.
  getReadScope: () => 'none',
  filterFields: ['routeId'],
  retention: 'server-only',
});
