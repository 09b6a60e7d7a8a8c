import {z} from 'zod';
import {routeSchema, type Route} from '../../../../domain/routes/records';
import {routeTotalsSchema} from '../../../../domain/routes/totals';

/** A route that this device recorded. Its `totals` include the unsent points. */
export const recordingSchema = z.object({
  ...routeSchema.pick({id: true, startedAt: true, endedAt: true}).shape,
  totals: routeTotalsSchema,
});
export type Recording = z.output<typeof recordingSchema>;

export function findActiveRecording(
  recordings: readonly Recording[],
): Recording | undefined {
  return recordings.find(({endedAt}) => endedAt === null);
}

/** `route` with this device's totals, while the server has fewer of its points. */
export function applyRecordedTotals(
  route: Route,
  recordings: readonly Recording[],
): Route {
  const totals = recordings.find(({id}) => id === route.id)?.totals;
  return totals && totals.pointCount > route.pointCount
    ? {...route, ...totals}
    : route;
}
