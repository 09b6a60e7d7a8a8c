import {z} from 'zod';
import {
  routePointSchema,
  type RoutePoint,
} from '../../../../domain/routes/records';
import type {Workspace} from '../../../sync/Workspace';

const chunkSchema = z.array(routePointSchema);

/** The length of `YYYY-MM-DDTHH`. */
const HOUR_PREFIX_LENGTH = 13;

function getKeyPrefix(routeId: string): string {
  return `route-points/${routeId}/`;
}

/**
 * The points that this device recorded. An unsent point has its own key, so
 * storing one never rewrites another. Sent points are kept in hourly chunks.
 */
export class PointStore {
  constructor(
    private readonly workspace: Pick<Workspace, 'unsentValues' | 'localValues'>,
  ) {}

  addPoint(routeId: string, point: RoutePoint) {
    return this.workspace.unsentValues.set(
      getKeyPrefix(routeId) + point.at,
      point,
    );
  }

  hasUnsentPoints(routeId: string): boolean {
    return this.workspace.unsentValues.count(getKeyPrefix(routeId)) > 0;
  }

  async listUnsentPoints(
    routeId: string,
    limit?: number,
  ): Promise<RoutePoint[]> {
    const entries = await this.workspace.unsentValues.list(
      getKeyPrefix(routeId),
      routePointSchema,
      limit,
    );
    return entries.map(({value}) => value);
  }

  /** Every stored point in time order, once each even if `markSent` was interrupted. */
  async listPoints(routeId: string): Promise<RoutePoint[]> {
    // In this order, a point that an upload moves between the two reads is not missed.
    const unsentPoints = await this.listUnsentPoints(routeId);
    const chunks = await this.workspace.localValues.list(
      getKeyPrefix(routeId),
      chunkSchema,
    );
    const points = [...chunks.flatMap(({value}) => value), ...unsentPoints];
    return [...new Map(points.map(point => [point.at, point])).values()];
  }

  /** The server has `points`, so they stop being unsent even if their chunk cannot be stored. */
  async markSent(routeId: string, points: RoutePoint[]) {
    const {localValues, unsentValues} = this.workspace;
    const keyPrefix = getKeyPrefix(routeId);
    const chunkKey = keyPrefix + points[0]?.at.slice(0, HOUR_PREFIX_LENGTH);
    const chunk = (await localValues.get(chunkKey, chunkSchema)) ?? [];
    await localValues.set(chunkKey, [...chunk, ...points]);
    return unsentValues.remove(points.map(({at}) => keyPrefix + at));
  }

  async removePoints(routeId: string): Promise<void> {
    for (const values of [
      this.workspace.unsentValues,
      this.workspace.localValues,
    ]) {
      const entries = await values.list(getKeyPrefix(routeId), z.unknown());
      await values.remove(entries.map(({key}) => key));
    }
  }
}
