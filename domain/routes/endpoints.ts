import {z} from 'zod';
import {defineEndpoint} from '../core/defineEndpoint';
import {idSchema} from '../core/fields';
import {routePointSchema, routeSchema} from './records';

export const ROUTE_READ_PERMISSIONS = [
  'route.record',
  'route.oversee',
] as const;

export const getRoute = defineEndpoint({
  name: 'getRoute',
  route: 'GET /routes/:id',
  summary: 'Get a route with its points in time order',
  permission: ROUTE_READ_PERMISSIONS,
  input: z.object({id: idSchema}),
  output: routeSchema.extend({points: z.array(routePointSchema)}),
});
