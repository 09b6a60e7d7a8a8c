import Supercluster from 'supercluster';
import type {SummaryOf} from '../../../domain/core/collections';
import {getDistanceMeters, type Coordinates} from '../../../domain/core/geo';
import type {MapFeatureKind} from '../../../domain/map/records';
import {
  isInBounds,
  STREET_ZOOM,
  type MapBounds,
} from '../../../domain/map/viewport';

export type FeatureSummary = SummaryOf<'map-features'>;

export interface Cluster extends Coordinates {
  clusterId: number;
  featureCount: number;
}

/** A native map slows down with more markers than this. */
export const MAX_MARKER_COUNT = 200;

/** With `extent` equal to the tile size, `radius` is in screen points. */
const CLUSTER_OPTIONS = {extent: 256, radius: 64, maxZoom: STREET_ZOOM - 1};

/** Spatial queries over the features that are on the map. */
export class FeatureIndex {
  readonly features: readonly FeatureSummary[];
  /** Scanning a typed array is far faster than reading each feature. */
  private readonly latitudes: Float64Array;
  private clusterIndex?: Supercluster<{featureIndex: number}, {}>;

  constructor(summaries: readonly FeatureSummary[]) {
    this.features = summaries.filter(({removedAt}) => !removedAt);
    this.latitudes = new Float64Array(this.features.map(({lat}) => lat));
  }

  /** What to draw in `bounds`, clustered until at most `MAX_MARKER_COUNT` items remain. */
  listVisibleItems(
    bounds: MapBounds,
    zoom: number,
  ): (FeatureSummary | Cluster)[] {
    const level = Math.round(zoom);
    if (level > CLUSTER_OPTIONS.maxZoom) {
      const features = this.listFeaturesIn(bounds);
      if (features.length <= MAX_MARKER_COUNT) {
        return features;
      }
    }
    return this.listClusters(bounds, Math.min(level, CLUSTER_OPTIONS.maxZoom));
  }

  private listClusters(
    {west, south, east, north}: MapBounds,
    maxLevel: number,
  ) {
    const findItems = (level: number) =>
      this.getClusterIndex().getClusters([west, south, east, north], level);
    let level = maxLevel;
    let items = findItems(level);
    while (items.length > MAX_MARKER_COUNT && level > 0) {
      items = findItems(--level);
    }
    return items.map(({properties, geometry}) => {
      if ('cluster' in properties) {
        const [lng = 0, lat = 0] = geometry.coordinates;
        return {
          lat,
          lng,
          clusterId: properties.cluster_id,
          featureCount: properties.point_count,
        };
      }
      return this.features[properties.featureIndex]!;
    });
  }

  getExpansionZoom({clusterId}: Cluster): number {
    return this.getClusterIndex().getClusterExpansionZoom(clusterId);
  }

  countByKind(bounds?: MapBounds): Record<MapFeatureKind, number> {
    const counts = {cto: 0, pole: 0, marker: 0};
    for (const {kind} of bounds ? this.listFeaturesIn(bounds) : this.features) {
      counts[kind]++;
    }
    return counts;
  }

  /** The feature nearest to the mean position, which itself may lie between two towns. */
  findCentralFeature(): FeatureSummary | undefined {
    const {features} = this;
    const mean = {
      lat: features.reduce((sum, {lat}) => sum + lat, 0) / features.length,
      lng: features.reduce((sum, {lng}) => sum + lng, 0) / features.length,
    };
    let nearestFeature: FeatureSummary | undefined;
    let minDistance = Infinity;
    for (const feature of features) {
      const distance = getDistanceMeters(mean, feature);
      if (distance < minDistance) {
        nearestFeature = feature;
        minDistance = distance;
      }
    }
    return nearestFeature;
  }

  sortByDistance(origin: Coordinates): FeatureSummary[] {
    return this.features
      .map(feature => ({feature, distance: getDistanceMeters(origin, feature)}))
      .sort((left, right) => left.distance - right.distance)
      .map(({feature}) => feature);
  }

  private listFeaturesIn(bounds: MapBounds): FeatureSummary[] {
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
  }

  /** Built on first use, because the list and the street view do not need it. */
  private getClusterIndex() {
    return (this.clusterIndex ??= new Supercluster<{featureIndex: number}, {}>(
      CLUSTER_OPTIONS,
    ).load(
      this.features.map(({lat, lng}, featureIndex) => ({
        type: 'Feature',
        properties: {featureIndex},
        geometry: {type: 'Point', coordinates: [lng, lat]},
      })),
    ));
  }
}
