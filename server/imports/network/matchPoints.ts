import type {MapFeature} from '../../../domain/map/records';
import type {RecordStore} from '../../database/recordStore';
import {forEachInSlices} from '../forEachInSlices';
import {readInBatches} from '../readInBatches';
import {toLabelKey} from '../toLabelKey';
import {findNearbyFeatureIds} from './findNearbyFeatureIds';
import type {Point} from './parsePoint';
import {SpatialGrid} from './SpatialGrid';

export const SAME_POSITION_METERS = 1;

/** Less than a span, because neighbouring poles may all have the same label. */
const SAME_LABEL_METERS = 25;

type Identity = Pick<Point, 'kind' | 'labelKey'>;

interface MatchRule {
  radiusMeters: number;
  isMatch(point: Identity, stored: Identity): boolean;
}

function isIdentical(point: Identity, stored: Identity): boolean {
  return point.kind === stored.kind && point.labelKey === stored.labelKey;
}

/** From the surest match to the weakest: identical, moved, renamed, remapped. */
const MATCH_RULES: MatchRule[] = [
  {radiusMeters: SAME_POSITION_METERS, isMatch: isIdentical},
  {
    radiusMeters: SAME_LABEL_METERS,
    isMatch: (point, stored) =>
      point.labelKey !== '' && isIdentical(point, stored),
  },
  {
    radiusMeters: SAME_POSITION_METERS,
    isMatch: (point, stored) => point.kind === stored.kind,
  },
  {
    radiusMeters: SAME_POSITION_METERS,
    // A box is mounted on a pole, so only a marker can be either of them.
    isMatch: (point, stored) =>
      [point.kind, stored.kind].includes('marker') &&
      ['', stored.labelKey].includes(point.labelKey),
  },
];

/** Pairs points with stored features, each feature at most once. */
export async function matchPoints(points: Point[], records: RecordStore) {
  const grid = new SpatialGrid<
    Identity & {lat: number; lng: number; feature: MapFeature}
  >();
  const ids = await findNearbyFeatureIds(records, points, SAME_LABEL_METERS);
  for await (const features of readInBatches(records, 'map-features', ids)) {
    for (const feature of features) {
      const {kind, lat, lng} = feature;
      const labelKey = toLabelKey(feature.label);
      grid.add({kind, labelKey, lat, lng, feature});
    }
  }

  const matches = new Map<Point, MapFeature>();
  const matchedIds = new Set<string>();
  for (const {radiusMeters, isMatch} of MATCH_RULES) {
    for (const isRemoved of [false, true]) {
      const unmatchedPoints = points.filter(point => !matches.has(point));
      await forEachInSlices(unmatchedPoints, point => {
        const match = grid.findNearest(
          point,
          radiusMeters,
          candidate =>
            isMatch(point, candidate) &&
            (candidate.feature.removedAt !== null) === isRemoved &&
            !matchedIds.has(candidate.feature.id),
        );
        if (match) {
          matches.set(point, match.feature);
          matchedIds.add(match.feature.id);
        }
      });
    }
  }
  return matches;
}
