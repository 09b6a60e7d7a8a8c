import {useEffect, useState} from 'react';
import {View} from 'react-native';
import type {Coordinates} from '../../../domain/core/geo';
import {
  Deferred,
  IconButton,
  ListScreen,
  LoadingState,
  Notice,
  SearchField,
} from '../../components';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import {useIsDesk} from '../../navigation/LayoutProvider';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useIsOnline, usePermission, useRecordQuery} from '../../store/hooks';
import {toCoordinatesText} from '../location/coordinatesText';
import {FeatureList} from './components/FeatureList';
import {FeaturePanel} from './components/FeaturePanel';
import {MapUnavailableNotice} from './components/MapUnavailableNotice';
import {NetworkMap} from './components/NetworkMap';
import {PositionPickerDialog} from './components/PositionPickerDialog';
import {describeCounts} from './describeFeature';
import {useLivePosition} from './hooks/useLivePosition';
import {useNetwork, type Network} from './hooks/useNetwork';
import {useNetworkViewport} from './hooks/useNetworkViewport';
import {useStyles} from './MapScreen.styles';
import type {MapParams} from './screens';

/** Keeps the previous feature while the next loads, so that the panel does not flicker. */
function useSelectedFeature(
  params: MapParams['Map'],
  centerOn: (position: Coordinates) => void,
) {
  const featureId = params?.featureId;
  const {data} = useRecordQuery(
    async reader =>
      featureId ? reader.get('map-features', featureId) : undefined,
    [featureId],
  );
  const feature = data?.removedAt ? undefined : data;
  const {lat, lng} = feature && feature.id === featureId ? feature : {};

  // Depends on `params`, so that following the same link again centers again.
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) {
      centerOn({lat, lng});
    }
  }, [lat, lng, params, centerOn]);

  return feature;
}

function LoadedMapScreen({
  network,
  params,
}: {
  network: Network;
  params: MapParams['Map'];
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const isDesk = useIsDesk();
  const isOnline = useIsOnline();
  const canEditNetwork = usePermission('map.edit');
  const livePosition = useLivePosition();
  const viewport = useNetworkViewport(network.index, livePosition.position);
  const feature = useSelectedFeature(params, viewport.centerOn);
  const [prefersMap, setPrefersMap] = useState<boolean | null>(null);
  const [query, setQuery] = useState('');
  const [isPicking, setIsPicking] = useState(false);

  const canShowMap = viewport.hasMapView && !viewport.hasFailed;
  const isMapShown = canShowMap && (prefersMap ?? isOnline);
  const counts = describeCounts(
    t,
    network.index.countByKind(isMapShown ? viewport.bounds : undefined),
    formatNumber,
  );
  const countsInView = counts
    ? t('map.inView', {counts})
    : t('map.nothingInView');
  const clearSelection = () => navigation.setParams({featureId: undefined});
  const featureProps = {
    network,
    livePosition,
    selectedId: params?.featureId,
    onFeaturePress: ({id}: {id: string}) =>
      navigation.setParams({featureId: id}),
  };

  function toggleView() {
    viewport.setHasFailed(false);
    setPrefersMap(!isMapShown);
  }

  function openForm(position?: Coordinates) {
    setIsPicking(false);
    navigation.navigate(
      'MapFeatureForm',
      position && {coordinates: toCoordinatesText(position)},
    );
  }

  return (
    <ListScreen
      isFullWidth
      title={t('map.title')}
      subtitle={isMapShown ? countsInView : counts}
      maxSubtitleLines={1}
      headerAction={
        viewport.hasMapView && (
          <IconButton
            icon={isMapShown ? 'list' : 'map'}
            label={t(isMapShown ? 'map.showList' : 'map.showMap')}
            onPress={toggleView}
          />
        )
      }
      headerContent={
        !isMapShown && (
          <SearchField
            value={query}
            onChange={setQuery}
            placeholder={t('map.search')}
          />
        )
      }
      addAction={
        (isDesk || !feature) && {
          icon: 'add-location-alt',
          label: t(canEditNetwork ? 'map.addFeature' : 'map.addMarker'),
          onPress: () => (isMapShown ? setIsPicking(true) : openForm()),
        }
      }>
      <View style={isDesk ? styles.deskBody : styles.phoneBody}>
        <View style={isDesk && isMapShown ? styles.deskMap : styles.pane}>
          {isMapShown ? (
            <NetworkMap
              {...featureProps}
              viewport={viewport}
              onPress={clearSelection}
            />
          ) : (
            <FeatureList
              {...featureProps}
              mapCenter={viewport.camera.center}
              query={query}
              notice={
                canShowMap && prefersMap === null ? (
                  <Notice icon="cloud-off" message={t('map.offline')} />
                ) : (
                  <MapUnavailableNotice viewport={viewport} />
                )
              }
            />
          )}
        </View>
        {feature && (
          <FeaturePanel
            key={feature.id}
            feature={feature}
            position={livePosition.position}
            onClose={clearSelection}
          />
        )}
      </View>
      {isPicking && (
        <PositionPickerDialog
          initialPosition={viewport.camera.center}
          onPick={openForm}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </ListScreen>
  );
}

export function MapScreen({route}: ScreenProps<'Map' | 'SplitterBox'>) {
  const {t} = useTranslation();
  const network = useNetwork();

  return network ? (
    <LoadedMapScreen network={network} params={route.params} />
  ) : (
    // A network that is in memory arrives before this frame would be painted.
    <Deferred>
      <ListScreen
        isFullWidth
        title={t('map.title')}
        subtitle={t('common.loading')}>
        <LoadingState />
      </ListScreen>
    </Deferred>
  );
}
