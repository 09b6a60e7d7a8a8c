import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type DependencyList,
} from 'react';
import type {
  CollectionName,
  FilterFieldOf,
  RecordOf,
} from '../../../domain/core/collections';
import type {LocalReader} from '../../sync/cache/LocalReader';
import type {RecordQuery} from '../../sync/observeQuery';
import {useWorkspace} from './engineHooks';

export interface QueryState<Value> {
  data: Value | undefined;
  isLoading: boolean;
}

interface QueryResult<Value> {
  query?: RecordQuery<Value>;
  data?: Value;
  error?: unknown;
}

/** Lets a screen postpone the reruns of every query inside it. */
export const RerunDelayContext = createContext(async () => {});

/**
 * A live query over the cache with the queued changes laid over it. While new
 * `deps` load, `data` is the previous result. Errors go to the error boundary.
 */
export function useRecordQuery<Value>(
  runQuery: RecordQuery<Value>,
  deps: DependencyList,
  {storageKey}: {storageKey?: string} = {},
): QueryState<Value> {
  const workspace = useWorkspace();
  const waitBeforeRerun = useContext(RerunDelayContext);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The caller lists the dependencies.
  const query = useCallback((reader: LocalReader) => runQuery(reader), deps);
  const [result, setResult] = useState<QueryResult<Value>>({});

  useEffect(
    () =>
      workspace.observeQuery(query, {
        storageKey,
        waitBeforeRerun,
        onResult: value =>
          setResult(previous => {
            // A stored result is small, and usually equal to the live one that follows it.
            const data = storageKey
              ? copyWithStructuralSharing(previous.data, value)
              : value;
            // A rerun with the same value keeps the state, so nothing renders.
            return previous.query === query && previous.data === data
              ? previous
              : {query, data};
          }),
        onError: error => setResult({query, error}),
      }),
    [workspace, query, storageKey, waitBeforeRerun],
  );

  if (result.error) {
    throw result.error;
  }
  return {data: result.data, isLoading: result.query !== query};
}

function omitStaleData<Value>({data, isLoading}: QueryState<Value>) {
  return {data: isLoading ? undefined : data, isLoading};
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): QueryState<RecordOf<Name>> {
  const state = useRecordQuery(
    async reader => (id ? reader.get(collection, id) : undefined),
    [collection, id],
  );
  return id ? omitStaleData(state) : {data: undefined, isLoading: false};
}

export function useRecordsBy<Name extends CollectionName>(
  collection: Name,
  field: FilterFieldOf<Name>,
  value: string | boolean,
): QueryState<RecordOf<Name>[]> {
  return omitStaleData(
    useRecordQuery(
      reader => reader.find(collection, field, value),
      [collection, field, value],
    ),
  );
}
