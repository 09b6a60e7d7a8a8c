import {sql} from 'kysely';
import type {Coordinates} from '../../../domain/core/geo';
import {splitIntoBatches} from '../../../domain/core/splitIntoBatches';
import type {RecordStore} from '../../database/recordStore';
import {BATCH_SIZE} from '../../database/writeRows';
import {getBounds} from './SpatialGrid';

/** The ids of the stored features in the square around each of `centers`. An id may repeat. */
export async function findNearbyFeatureIds(
  records: RecordStore,
  centers: readonly Coordinates[],
  radiusMeters: number,
): Promise<string[]> {
  const ids: string[][] = [];
  for (const batch of splitIntoBatches(centers, BATCH_SIZE)) {
    const boxes = batch.map(center => {
      const {south, west, north, east} = getBounds(center, radiusMeters);
      return `(${west},${south}),(${east},${north})`;
    });
    const isNearby = sql`point(lng, lat) <@ any(${boxes}::text[]::box[])`;
    ids.push(await records.selectDistinct('map-features', 'id', [isNearby]));
  }
  return ids.flat();
}
