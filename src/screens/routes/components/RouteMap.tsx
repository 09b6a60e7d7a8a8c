import {useCallback, useEffect} from 'react';
import {View} from 'react-native';
import {fitCamera, type MapSize} from '../../../../domain/map/viewport';
import type {RoutePoint} from '../../../../domain/routes/records';
import {IconButton} from '../../../components';
import type {MapMarker} from '../../../device/MapView';
import {useTranslation} from '../../../i18n/useTranslation';
import {MapCanvas} from '../../map/components/MapCanvas';
import {MapUnavailableNotice} from '../../map/components/MapUnavailableNotice';
import {useMapViewport} from '../../map/hooks/useMapViewport';
import {useStyles} from '../RouteDetailScreen.styles';

interface RouteMapProps {
  /** Not empty. */
  points: readonly RoutePoint[];
  selectedPoint: RoutePoint | undefined;
}

export function RouteMap({points, selectedPoint}: RouteMapProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const viewport = useMapViewport(
    useCallback((size: MapSize) => fitCamera(points, size), [points]),
  );
  const {centerOn} = viewport;

  useEffect(() => {
    if (selectedPoint) {
      centerOn(selectedPoint);
    }
  }, [selectedPoint, centerOn]);

  const symbols = [
    {id: 'first', point: points[0], shape: 'dot', tone: 'green'},
    {id: 'last', point: points.at(-1), shape: 'flag', tone: 'red'},
    {id: 'selected', point: selectedPoint, shape: 'position', tone: 'blue'},
  ] as const;
  const markers = symbols.flatMap(({point, ...symbol}): MapMarker[] =>
    point
      ? [
          {
            ...symbol,
            lat: point.lat,
            lng: point.lng,
            label: t(`routes.markers.${symbol.id}`),
          },
        ]
      : [],
  );

  if (!viewport.hasMapView || viewport.hasFailed) {
    return (
      <View style={styles.mapNotice}>
        <MapUnavailableNotice viewport={viewport} />
      </View>
    );
  }
  return (
    <View style={styles.map}>
      <MapCanvas
        viewport={viewport}
        markers={markers}
        line={points}
        controls={
          <IconButton
            isFloating
            icon="zoom-out-map"
            label={t('routes.showWholeRoute')}
            onPress={() => viewport.setCamera(null)}
          />
        }
      />
    </View>
  );
}
