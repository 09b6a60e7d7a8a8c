import {lruMemoize} from '@reduxjs/toolkit';
import type {SummaryOf} from '../../../domain/core/collections';
import {getDistanceMeters, type Coordinates} from '../../../domain/core/geo';
import {getCentroid, groupNearbyItems} from '../../../domain/map/clusters';
import type {MapFeatureKind} from '../../../domain/map/records';
import {
  isInBounds,
  STREET_ZOOM,
  type MapBounds,
} from '../../../domain/map/viewport';

export type FeatureSummary = SummaryOf<'map-features'>;

export interface Cluster extends Coordinates {
  features: readonly FeatureSummary[];
}

/** A native map slows down with more markers than this. */
export const MAX_MARKER_COUNT = 200;

const MAX_SAMPLE_COUNT = 1000;
const METERS_PER_LATITUDE_DEGREE = 111_000;

function sortByDistance(
  features: readonly FeatureSummary[],
  origin: Coordinates,
): FeatureSummary[] {
  return features
    .map(feature => ({feature, distance: getDistanceMeters(origin, feature)}))
    .sort((left, right) => left.distance - right.distance)
    .map(({feature}) => feature);
}

/** Spatial queries over the features that are on the map. */
export class FeatureIndex {
  readonly features: readonly FeatureSummary[];
  /** Scanning a typed array is far faster than reading each feature. */
  private readonly latitudes: Float64Array;

  constructor(summaries: readonly FeatureSummary[]) {
    this.features = summaries.filter(({removedAt}) => !removedAt);
    this.latitudes = new Float64Array(this.features.map(({lat}) => lat));
  }

  /** What to draw in `bounds`, clustered until at most `MAX_MARKER_COUNT` items remain. */
  listVisibleItems(
    bounds: MapBounds,
    zoom: number,
  ): (FeatureSummary | Cluster)[] {
    const features = this.listFeaturesIn(bounds);
    let level = Math.round(zoom);
    if (level >= STREET_ZOOM && features.length <= MAX_MARKER_COUNT) {
      return features;
    }
    let groups = groupNearbyItems(features, level);
    while (groups.length > MAX_MARKER_COUNT) {
      groups = groupNearbyItems(features, --level);
    }
    return groups.map(group =>
      group.length === 1 ? group[0]! : {...getCentroid(group), features: group},
    );
  }

  countByKind(bounds?: MapBounds): Record<MapFeatureKind, number> {
    const counts = {cto: 0, pole: 0, marker: 0};
    for (const {kind} of bounds ? this.listFeaturesIn(bounds) : this.features) {
      counts[kind]++;
    }
    return counts;
  }

  /** A feature near the mean position, which itself may lie between two towns. */
  findCentralFeature(): FeatureSummary | undefined {
    const step = Math.ceil(this.features.length / MAX_SAMPLE_COUNT);
    const samples = this.features.filter((_, index) => index % step === 0);
    return sortByDistance(samples, getCentroid(samples))[0];
  }

  hasFeatureWithin(distanceMeters: number, origin: Coordinates): boolean {
    const margin = distanceMeters / METERS_PER_LATITUDE_DEGREE;
    return this.listFeaturesIn({
      west: -180,
      south: origin.lat - margin,
      east: 180,
      north: origin.lat + margin,
    }).some(feature => getDistanceMeters(origin, feature) < distanceMeters);
  }

  sortByDistance(origin: Coordinates): FeatureSummary[] {
    return sortByDistance(this.features, origin);
  }

  /** Memoized, because the markers and the header's counts ask for the same `bounds`. */
  private readonly listFeaturesIn = lruMemoize((bounds: MapBounds) => {
    const {features, latitudes} = this;
    const {south, north} = bounds;
    const matches: FeatureSummary[] = [];
    for (let index = 0; index < latitudes.length; index++) {
      const lat = latitudes[index]!;
      if (
        lat >= south &&
        lat <= north &&
        isInBounds(features[index]!, bounds)
      ) {
        matches.push(features[index]!);
      }
    }
    return matches;
  });
}
