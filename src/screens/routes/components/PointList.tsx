import {FlashList} from '@shopify/flash-list';
import {useContext, useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {RoutePoint} from '../../../../domain/routes/records';
import {Text, Touchable} from '../../../components';
import {DRAW_DISTANCE} from '../../../components/frames/RecordList';
import {BottomPaddingContext} from '../../../components/frames/ScreenBody';
import {useRouteFormatter} from '../hooks/useRouteFormatter';
import {useStyles} from '../RouteDetailScreen.styles';

/** The list lays out every item that it is given, and a day has thousands of points. */
const PAGE_SIZE = 200;

interface PointListProps {
  points: readonly RoutePoint[] | undefined;
  maxSpeedKmh: number | null;
  selectedPoint: RoutePoint | undefined;
  onSelect(point: RoutePoint): void;
  header: ReactElement;
  empty: ReactElement;
}

/** Each point's time and speed, with the speed also drawn against the route's maximum. */
export function PointList({
  points,
  maxSpeedKmh,
  selectedPoint,
  onSelect,
  header,
  empty,
}: PointListProps) {
  const styles = useStyles();
  const paddingBottom = useContext(BottomPaddingContext);
  const {formatPointTime, formatSpeed} = useRouteFormatter();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const listedPoints = useMemo(
    () => points?.slice(0, limit) ?? [],
    [points, limit],
  );

  function renderPoint({item: point}: {item: RoutePoint}) {
    const percent = maxSpeedKmh
      ? Math.min(100, (100 * (point.speedKmh ?? 0)) / maxSpeedKmh)
      : 0;
    return (
      <Touchable
        onPress={() => onSelect(point)}
        style={[
          styles.pointRow,
          point.at === selectedPoint?.at && styles.selectedRow,
        ]}>
        <Text variant="mono">{formatPointTime(point.at)}</Text>
        <View style={styles.speedTrack}>
          <View style={[styles.speedBar, {width: `${percent}%`}]} />
        </View>
        <Text variant="value" align="right" style={styles.speed}>
          {formatSpeed(point.speedKmh)}
        </Text>
      </Touchable>
    );
  }

  return (
    <FlashList
      data={listedPoints}
      drawDistance={DRAW_DISTANCE}
      onEndReached={() => setLimit(listedPoints.length + PAGE_SIZE)}
      onEndReachedThreshold={3}
      renderItem={renderPoint}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={{paddingBottom}}
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
}
