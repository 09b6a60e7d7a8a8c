import {useEffect, useRef} from 'react';
import {getBoxPorts} from '../../../../domain/map/endpoints';
import {loadBoxPorts} from '../../../../domain/map/ports';
import type {MapFeature} from '../../../../domain/map/records';
import {
  useActor,
  useEndpointQuery,
  usePermission,
  useRecordQuery,
} from '../../../store/hooks';

export type BoxPortsState = ReturnType<typeof useBoxPorts>;

/** The server's ports of a box or, while they are unavailable, those of the last sync. */
export function useBoxPorts({id, kind}: MapFeature) {
  const actor = useActor();
  const hasFtthData = usePermission('customer.view');
  const {data, problem, isLoading, reload} = useEndpointQuery(
    getBoxPorts,
    kind === 'cto' ? {id} : null,
  );
  const {data: cached} = useRecordQuery(
    reader => loadBoxPorts(reader, actor, id),
    [actor, id],
  );
  const cachedPorts = hasFtthData && cached?.ok ? cached.value : undefined;

  // A sync or an edit that changes the box makes the server's answer stale too.
  const cachedText = JSON.stringify(cachedPorts);
  const previousText = useRef(cachedText);
  useEffect(() => {
    if (previousText.current && previousText.current !== cachedText) {
      reload();
    }
    previousText.current = cachedText;
  }, [cachedText, reload]);

  const ports = problem || isLoading ? cachedPorts : data;
  return {ports, problem, isLoading, reload};
}
