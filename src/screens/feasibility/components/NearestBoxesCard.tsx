import type {Coordinates} from '../../../../domain/core/geo';
import {findNearestBoxes} from '../../../../domain/feasibility/findNearestBoxes';
import {ItemHeader, SectionCard, Text, type Status} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {
  usePermission,
  useRecordQuery,
  useSyncStatus,
} from '../../../store/hooks';
import type {LocalReader} from '../../../sync/cache/LocalReader';
import {queryNetwork} from '../../map/queryNetwork';

const BOX_COUNT = 3;

async function loadNearestBoxes(reader: LocalReader, position: Coordinates) {
  const {index, usedPortCounts} = await queryNetwork(reader);
  return findNearestBoxes(index.features, position, BOX_COUNT).map(
    nearbyBox => ({
      ...nearbyBox,
      usedCount: usedPortCounts.get(nearbyBox.box.id) ?? 0,
    }),
  );
}

export function NearestBoxesCard({lat, lng}: Coordinates) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDistance, formatTimestamp} = useFormatter();
  const {lastSyncedAt} = useSyncStatus();
  const canViewMap = usePermission('map.view');
  // Without FTTH data on the device, every port would appear to be free.
  const canViewPorts = usePermission('customer.view');
  const {data: boxes} = useRecordQuery(
    reader => loadNearestBoxes(reader, {lat, lng}),
    [lat, lng],
  );

  function describePorts(total: number, usedCount: number): Status {
    const free = total - usedCount;
    return free > 0
      ? {tone: 'green', label: t('feasibility.boxes.freePorts', {free, total})}
      : {tone: 'red', label: t('feasibility.boxes.full')};
  }

  if (!canViewMap || !boxes) {
    return null;
  }
  return (
    <SectionCard icon="hub" title={t('feasibility.boxes.title')}>
      {boxes.map(({box, distanceMeters, usedCount}) => (
        <ItemHeader
          key={box.id}
          title={box.label}
          subtitle={t('feasibility.boxes.distance', {
            distance: formatDistance(distanceMeters),
          })}
          status={
            canViewPorts && box.ports
              ? describePorts(box.ports, usedCount)
              : undefined
          }
          onPress={() =>
            navigation.navigate('SplitterBox', {featureId: box.id})
          }
        />
      ))}
      {boxes.length === 0 && (
        <Text variant="secondary">{t('feasibility.boxes.empty')}</Text>
      )}
      {boxes.length > 0 && lastSyncedAt !== null && (
        <Text variant="caption">
          {t('feasibility.boxes.asOf', {time: formatTimestamp(lastSyncedAt)})}
        </Text>
      )}
    </SectionCard>
  );
}
