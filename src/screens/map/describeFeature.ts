import type {TFunction} from 'i18next';
import {gradeOccupancy} from '../../../domain/map/ports';
import type {MapFeatureKind} from '../../../domain/map/records';
import type {Status} from '../../components';
import type {MapMarker} from '../../device/MapView';
import type {Cluster, FeatureSummary} from './FeatureIndex';

export const FEATURE_TILES = {
  cto: {icon: 'hub', tone: 'blue'},
  pole: {icon: 'cell-tower', tone: 'slate'},
  marker: {icon: 'flag', tone: 'violet'},
} as const;

const OCCUPANCY_TONES = {
  available: 'green',
  nearly_full: 'amber',
  full: 'red',
} as const;

export function describeOccupancy(
  t: TFunction,
  usedCount: number | undefined,
  portCount: number | null,
): Status | undefined {
  if (usedCount === undefined || portCount === null) {
    return undefined;
  }
  const occupancy = gradeOccupancy(usedCount, portCount);
  return {
    tone: OCCUPANCY_TONES[occupancy],
    label:
      occupancy === 'full'
        ? t('map.ports.full')
        : t('map.ports.freeCount', {count: portCount - usedCount}),
  };
}

/** "3 splitter boxes, 10 poles", or the empty string. Markers are named only when alone. */
export function describeCounts(
  t: TFunction,
  counts: Record<MapFeatureKind, number>,
  formatNumber: (value: number) => string,
): string {
  const kinds =
    counts.cto + counts.pole > 0
      ? (['cto', 'pole'] as const)
      : (['marker'] as const);
  return kinds
    .filter(kind => counts[kind] > 0)
    .map(kind =>
      t(`map.counts.${kind}`, {
        count: counts[kind],
        total: formatNumber(counts[kind]),
      }),
    )
    .join(', ');
}

export function toFeatureMarker(
  t: TFunction,
  {id, kind, lat, lng, label: name, ports}: FeatureSummary,
  usedCount: number | undefined,
): MapMarker {
  const label = `${t(`values.map-features.kind.${kind}`)} ${name}`;
  if (kind !== 'cto') {
    const shape = kind === 'pole' ? 'dot' : 'flag';
    return {id, lat, lng, label, shape, tone: FEATURE_TILES[kind].tone};
  }
  const status = describeOccupancy(t, usedCount, ports);
  return {
    id,
    lat,
    lng,
    shape: 'badge',
    tone: status?.tone ?? FEATURE_TILES.cto.tone,
    label: status ? `${label}, ${status.label}` : label,
    text: status ? `${usedCount}/${ports}` : String(ports ?? '?'),
  };
}

export function toClusterMarker(
  t: TFunction,
  {features, lat, lng}: Cluster,
): MapMarker {
  const count = features.length;
  return {
    id: `cluster-${features[0]?.id}`,
    lat,
    lng,
    shape: 'cluster',
    tone: 'blue',
    label: t('map.cluster', {count}),
    text: count < 1000 ? String(count) : `${Math.round(count / 1000)}k`,
  };
}
