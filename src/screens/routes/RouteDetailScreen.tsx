import {useState} from 'react';
import type {Route, RoutePoint} from '../../../domain/routes/records';
import {
  Column,
  DetailScreen,
  EmptyState,
  ErrorState,
  LoadingState,
  MissingRecordScreen,
  SyncNotice,
  Text,
} from '../../components';
import {describeProblem} from '../../i18n/describe';
import {joinFacts} from '../../i18n/joinFacts';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useOperatorNames, useRecord} from '../../store/hooks';
import {PointList} from './components/PointList';
import {RouteFigures} from './components/RouteFigures';
import {RouteMap} from './components/RouteMap';
import {UnfinishedRouteNotice} from './components/UnfinishedRouteNotice';
import {useRouteFormatter} from './hooks/useRouteFormatter';
import {useRoutePoints} from './hooks/useRoutePoints';
import {useRouteRecorder} from './hooks/useRouteRecorder';
import {applyRecordedTotals} from './recording/Recording';
import {useStyles} from './RouteDetailScreen.styles';

function MissingPoints({
  points,
  problem,
  reload,
}: ReturnType<typeof useRoutePoints>) {
  const {t} = useTranslation();

  if (points) {
    return (
      <EmptyState
        icon="location-searching"
        title={t('routes.noPoints.title')}
        message={t('routes.noPoints.message')}
      />
    );
  }
  if (problem?.code === 'needs_connection') {
    return (
      <EmptyState
        icon="cloud-off"
        title={t('common.needsConnection')}
        message={t('routes.pointsUnavailable')}
      />
    );
  }
  return problem ? (
    <ErrorState
      title={t('routes.pointsUnavailable')}
      message={describeProblem(t, problem)}
      onRetry={reload}
    />
  ) : (
    <LoadingState />
  );
}

function RouteDetail({
  route,
  activeRouteId,
}: {
  route: Route;
  activeRouteId?: string;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDay, formatNumber} = useFormatter();
  const {describeStatus, formatPeriod} = useRouteFormatter();
  const getOperatorName = useOperatorNames();
  const pointsState = useRoutePoints(route);
  const [selectedPoint, setSelectedPoint] = useState<RoutePoint>();
  const {points} = pointsState;
  const count = points?.length ?? 0;

  return (
    <DetailScreen
      scroll={false}
      title={joinFacts(t('routes.route'), formatDay(route.startedAt))}
      subtitle={joinFacts(
        formatPeriod(route),
        getOperatorName(route.operatorId),
      )}
      status={describeStatus(route, activeRouteId)}>
      {points && count > 0 && (
        <RouteMap points={points} selectedPoint={selectedPoint} />
      )}
      <PointList
        points={points}
        maxSpeedKmh={route.maxSpeedKmh}
        selectedPoint={selectedPoint}
        onSelect={setSelectedPoint}
        empty={<MissingPoints {...pointsState} />}
        header={
          <Column style={styles.summary}>
            <RouteFigures route={route} />
            <SyncNotice collection="routes" id={route.id} />
            {route.id !== activeRouteId && (
              <UnfinishedRouteNotice route={route} />
            )}
            {count > 0 && (
              <Text variant="cardTitle">
                {t('routes.pointCount', {count, total: formatNumber(count)})}
              </Text>
            )}
          </Column>
        }
      />
    </DetailScreen>
  );
}

export function RouteDetailScreen({
  route: {params},
}: ScreenProps<'RouteDetail'>) {
  const {data: route, isLoading} = useRecord('routes', params.routeId);
  const {recordings, active} = useRouteRecorder();

  return route ? (
    <RouteDetail
      key={route.id}
      route={applyRecordedTotals(route, recordings)}
      activeRouteId={active?.id}
    />
  ) : (
    <MissingRecordScreen isLoading={isLoading} />
  );
}
