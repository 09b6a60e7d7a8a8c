import {useState} from 'react';
import {compareText, foldText} from '../../../domain/core/text';
import type {Route} from '../../../domain/routes/records';
import {
  FilterChips,
  ListCard,
  ListScreen,
  RecordList,
  SyncMarker,
} from '../../components';
import {joinFacts} from '../../i18n/joinFacts';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import {useSelectedId} from '../../navigation/pane';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {
  useOperatorNames,
  usePermission,
  useRecordQuery,
} from '../../store/hooks';
import type {LocalReader} from '../../sync/cache/LocalReader';
import {RecorderCard} from './components/RecorderCard';
import {useRouteFormatter} from './hooks/useRouteFormatter';
import {useRouteRecorder} from './hooks/useRouteRecorder';
import {applyRecordedTotals} from './recording/Recording';

const PAGE_SIZE = 50;
const ALL_OPERATORS = 'all';

async function loadRoutePage(
  reader: LocalReader,
  operatorId: string,
  limit: number,
) {
  const summaries = await reader.listSummaries('routes');
  const matches = summaries
    .filter(
      route => operatorId === ALL_OPERATORS || route.operatorId === operatorId,
    )
    .sort((left, right) => compareText(right.startedAt, left.startedAt));
  return {
    routeCount: matches.length,
    operatorIds: [...new Set(summaries.map(route => route.operatorId))],
    routes: await reader.getMany(
      'routes',
      matches.slice(0, limit).map(({id}) => id),
    ),
  };
}

export function RoutesScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDay, formatDistance, formatNumber} = useFormatter();
  const {describeStatus, formatDuration, formatPeriod, formatSpeed} =
    useRouteFormatter();
  const getOperatorName = useOperatorNames();
  const selectedId = useSelectedId('routeId');
  const canRecord = usePermission('route.record');
  const canOversee = usePermission('route.oversee');
  const {recordings, active} = useRouteRecorder();
  const [operatorId, setOperatorId] = useState(ALL_OPERATORS);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const {data: page, isLoading} = useRecordQuery(
    reader => loadRoutePage(reader, operatorId, limit),
    [operatorId, limit],
  );
  const {routes = [], operatorIds = [], routeCount = 0} = page ?? {};
  const operatorOptions = operatorIds
    .map(id => ({value: id, label: getOperatorName(id)}))
    .sort((left, right) =>
      compareText(foldText(left.label), foldText(right.label)),
    );

  function renderRoute(route: Route) {
    return (
      <ListCard
        icon="route"
        tone="green"
        title={formatDay(route.startedAt)}
        subtitle={joinFacts(
          formatPeriod(route),
          canOversee && getOperatorName(route.operatorId),
        )}
        status={describeStatus(route, active?.id)}
        fact={joinFacts(
          formatDuration(route),
          route.maxSpeedKmh !== null &&
            t('routes.topSpeed', {speed: formatSpeed(route.maxSpeedKmh)}),
        )}
        value={formatDistance(route.distanceMeters)}
        marker={<SyncMarker collection="routes" id={route.id} />}
        isSelected={route.id === selectedId}
        onPress={() => navigation.navigate('RouteDetail', {routeId: route.id})}
      />
    );
  }

  return (
    <ListScreen
      title={t('routes.title')}
      subtitle={
        page &&
        t('routes.routeCount', {
          count: routeCount,
          total: formatNumber(routeCount),
        })
      }>
      <RecordList
        items={routes.map(route => applyRecordedTotals(route, recordings))}
        isLoading={isLoading}
        renderItem={renderRoute}
        scrollResetKey={operatorId}
        onEndReached={() => setLimit(routes.length + PAGE_SIZE)}
        empty={{
          icon: 'route',
          title: t('routes.empty.title'),
          message: t(canRecord ? 'routes.empty.own' : 'routes.empty.others'),
        }}
        header={
          <>
            {canRecord && <RecorderCard />}
            {operatorOptions.length > 1 && (
              <FilterChips
                label={t('fields.routes.operatorId')}
                options={[
                  {value: ALL_OPERATORS, label: t('common.all')},
                  ...operatorOptions,
                ]}
                value={operatorId}
                onChange={setOperatorId}
              />
            )}
          </>
        }
      />
    </ListScreen>
  );
}
