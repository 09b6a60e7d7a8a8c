import type {DependencyList} from 'react';
import {useIsCacheComplete, useRecordQuery} from '../../../store/hooks';
import type {RecordQuery} from '../../../sync/observeQuery';

/**
 * A panel's figures, kept under `storageKey` for the next start. They are
 * undefined during a full pull, when any total would be too low.
 */
export function useFigures<Figures>(
  storageKey: string,
  query: RecordQuery<Figures>,
  deps: DependencyList = [],
): Figures | undefined {
  const isCacheComplete = useIsCacheComplete();
  return useRecordQuery(
    async reader => (isCacheComplete ? query(reader) : undefined),
    [isCacheComplete, ...deps],
    {storageKey: isCacheComplete ? storageKey : undefined},
  ).data;
}
