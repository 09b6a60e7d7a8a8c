import {useMemo, useState, type ReactNode} from 'react';
import {getDistanceMeters, type Coordinates} from '../../../../domain/core/geo';
import {foldText} from '../../../../domain/core/text';
import type {MapFeatureKind} from '../../../../domain/map/records';
import {
  Button,
  FilterChips,
  ListCard,
  RecordList,
  SyncMarker,
} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {describeOccupancy, FEATURE_TILES} from '../describeFeature';
import type {FeatureSummary} from '../FeatureIndex';
import type {LivePosition} from '../hooks/useLivePosition';
import type {Network} from '../hooks/useNetwork';

const PAGE_SIZE = 100;

/** The list is sorted again after a move of this distance, not on every fix. */
const RESORT_METERS = 25;

const KIND_FILTERS = ['all', 'cto', 'pole', 'marker'] as const;

interface FeatureListProps {
  network: Network;
  livePosition: LivePosition;
  /** Orders the list while the device's position is unknown. */
  mapCenter: Coordinates;
  query: string;
  notice: ReactNode;
  selectedId?: string;
  onFeaturePress(feature: FeatureSummary): void;
}

function findMatches(
  features: readonly FeatureSummary[],
  kind: MapFeatureKind | 'all',
  query: string,
  limit: number,
) {
  const searchKey = foldText(query).trim();
  const matches: FeatureSummary[] = [];
  for (const feature of features) {
    if (matches.length === limit) {
      break;
    }
    if (
      (kind === 'all' || feature.kind === kind) &&
      foldText(feature.label).includes(searchKey)
    ) {
      matches.push(feature);
    }
  }
  return matches;
}

/** The features as cards, nearest first. */
export function FeatureList({
  network: {index, countUsedPorts},
  livePosition: {position, requestPosition},
  mapCenter,
  query,
  notice,
  selectedId,
  onFeaturePress,
}: FeatureListProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const [kind, setKind] = useState<MapFeatureKind | 'all'>('all');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [origin, setOrigin] = useState(position ?? mapCenter);
  if (position && getDistanceMeters(origin, position) > RESORT_METERS) {
    setOrigin(position);
  }
  const sortedFeatures = useMemo(
    () => index.sortByDistance(origin),
    [index, origin],
  );
  const features = useMemo(
    () => findMatches(sortedFeatures, kind, query, limit),
    [sortedFeatures, kind, query, limit],
  );
  const emptyState = index.features.length > 0 ? 'noMatches' : 'empty';

  return (
    <RecordList
      items={features}
      scrollResetKey={kind + query}
      onEndReached={() => setLimit(features.length + PAGE_SIZE)}
      empty={{
        icon: 'map',
        title: t(`map.${emptyState}.title`),
        message: t(`map.${emptyState}.message`),
      }}
      header={
        <>
          {notice}
          <FilterChips
            label={t('fields.map-features.kind')}
            options={KIND_FILTERS.map(value => ({
              value,
              label: t(`map.filters.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
          {!position && (
            <Button
              variant="text"
              icon="my-location"
              label={t('map.sortByDistance')}
              onPress={requestPosition}
            />
          )}
        </>
      }
      renderItem={feature => (
        <ListCard
          {...FEATURE_TILES[feature.kind]}
          title={feature.label}
          subtitle={joinFacts(
            t(`values.map-features.kind.${feature.kind}`),
            position &&
              t('map.distance', {
                distance: formatDistance(getDistanceMeters(position, feature)),
              }),
          )}
          status={describeOccupancy(
            t,
            countUsedPorts(feature.id),
            feature.ports,
          )}
          marker={<SyncMarker collection="map-features" id={feature.id} />}
          isSelected={feature.id === selectedId}
          onPress={() => onFeaturePress(feature)}
        />
      )}
    />
  );
}
