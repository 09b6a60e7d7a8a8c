import type {SummaryOf} from '../core/collections';
import {getDistanceMeters, type Coordinates} from '../core/geo';
import {selectFirst} from '../core/selectFirst';

export interface NearbyBox {
  box: SummaryOf<'map-features'>;
  distanceMeters: number;
}

/** The `maxCount` splitter boxes closest to `position`, nearest first. */
export function findNearestBoxes(
  features: readonly SummaryOf<'map-features'>[],
  position: Coordinates,
  maxCount: number,
): NearbyBox[] {
  const boxes = features
    .filter(feature => feature.kind === 'cto' && !feature.removedAt)
    .map(box => ({box, distanceMeters: getDistanceMeters(position, box)}));
  return selectFirst(
    boxes,
    maxCount,
    (left, right) => left.distanceMeters - right.distanceMeters,
  );
}
