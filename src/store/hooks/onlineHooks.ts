import {useCallback, useEffect, useState} from 'react';
import type {
  EndpointInput,
  JsonEndpoint,
} from '../../../domain/core/defineEndpoint';
import type {getArchivePage} from '../../../domain/sync/endpoints';
import {SUCCESS, type Failure, type Outcome} from '../../api/failures';
import {findQueuedFileName} from '../../sync/createOnlineActions';
import {useAppSelector, useWorkspace} from './engineHooks';
import {useIsOnline} from './syncHooks';

type ArchiveInput = EndpointInput<typeof getArchivePage>;

interface RequestResult<Value> {
  resourceKey?: string;
  attemptKey?: string;
  data?: Value;
  problem?: Failure;
}

export function useCallEndpoint() {
  return useWorkspace().callEndpoint;
}

export function useDownloadFile() {
  return useWorkspace().downloadFile;
}

/**
 * Runs `load` when it changes, on `reload` and when the network changes. Data
 * that was loaded for the same `resourceKey` stays while a reload runs or fails.
 */
function useRequest<Value>(
  resourceKey: string | null,
  load: () => Promise<Outcome<Value>>,
  reloadTrigger?: string | null,
) {
  const isOnline = useIsOnline();
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState<RequestResult<Value>>({});
  const attemptKey = [resourceKey, isOnline, reloadCount, reloadTrigger].join();

  useEffect(() => {
    if (resourceKey === null) {
      return undefined;
    }
    let isCurrent = true;
    void load().then(outcome => {
      if (!isCurrent) {
        return;
      }
      setResult(previous => {
        const data =
          previous.resourceKey === resourceKey ? previous.data : undefined;
        return outcome.ok
          ? {resourceKey, attemptKey, data: outcome.value}
          : {resourceKey, attemptKey, data, problem: outcome.problem};
      });
    });
    return () => {
      isCurrent = false;
    };
  }, [load, resourceKey, attemptKey]);

  const reload = useCallback(() => setReloadCount(count => count + 1), []);
  const isSettled = result.attemptKey === attemptKey;
  return {
    data: result.resourceKey === resourceKey ? result.data : undefined,
    problem: isSettled ? result.problem : undefined,
    isLoading: resourceKey !== null && !isSettled,
    reload,
  };
}

/** Reads from the server. A null `input` sends nothing. */
export function useEndpointQuery<Endpoint extends JsonEndpoint>(
  endpoint: Endpoint,
  input: EndpointInput<Endpoint> | null,
) {
  const {fetchEndpoint} = useWorkspace();
  const inputText = JSON.stringify(input);
  const load = useCallback(
    () => fetchEndpoint(endpoint, JSON.parse(inputText)),
    [fetchEndpoint, endpoint, inputText],
  );
  return useRequest(input === null ? null : endpoint.name + inputText, load);
}

/** A URI for `<Image>`: the queued file until it is uploaded, then a download. */
export function useAttachmentUri({id}: {id: string}) {
  const {loadAttachmentUri} = useWorkspace();
  const queuedFileName = useAppSelector(state =>
    findQueuedFileName(state.outbox.changes, id),
  );
  const load = useCallback(
    () => loadAttachmentUri(id),
    [loadAttachmentUri, id],
  );
  const {
    data: uri,
    problem,
    isLoading,
    reload,
  } = useRequest(id, load, queuedFileName);
  return {uri, problem, isLoading: isLoading && !uri, reload};
}

/** Adds records that have left the working set to the cache, a page per call. */
export function useLoadOlder(
  collection: ArchiveInput['collection'],
  filter: Omit<ArchiveInput, 'collection' | 'after'> = {},
) {
  const {loadArchivePage} = useWorkspace();
  const inputText = JSON.stringify({...filter, collection});
  /** The next `after` value of each filter; null after its last page. */
  const [cursors, setCursors] = useState<Record<string, string | null>>({});
  const [isLoading, setIsLoading] = useState(false);
  const after = cursors[inputText];

  const loadOlder = useCallback(async (): Promise<Outcome<void>> => {
    if (after === null) {
      return SUCCESS;
    }
    setIsLoading(true);
    const page = await loadArchivePage({...JSON.parse(inputText), after});
    setIsLoading(false);
    if (!page.ok) {
      return page;
    }
    setCursors(previous => ({...previous, [inputText]: page.value}));
    return SUCCESS;
  }, [loadArchivePage, inputText, after]);

  return {loadOlder, hasMore: after !== null, isLoading};
}
