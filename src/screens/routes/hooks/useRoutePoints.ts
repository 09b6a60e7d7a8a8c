import {useEffect} from 'react';
import {getRoute} from '../../../../domain/routes/endpoints';
import type {Route} from '../../../../domain/routes/records';
import {useEndpointQuery, useRecordQuery} from '../../../store/hooks';
import {useRouteRecorder} from './useRouteRecorder';

/** A route's points: from this device if it holds them all, else from the server. */
export function useRoutePoints({id, pointCount}: Route) {
  const {recorder} = useRouteRecorder();
  const {data: localPoints} = useRecordQuery(async () => {
    const points = await recorder.listPoints(id);
    return points.length >= pointCount ? points : null;
  }, [recorder, id, pointCount]);
  const {data, problem, reload} = useEndpointQuery(
    getRoute,
    localPoints === null ? {id} : null,
  );

  // A route in progress grows with each sync.
  const isOutdated = data !== undefined && data.pointCount < pointCount;
  useEffect(() => {
    if (isOutdated) {
      reload();
    }
  }, [isOutdated, pointCount, reload]);

  return {points: localPoints ?? data?.points, problem, reload};
}
