import {useEffect} from 'react';
import {useIsOnline, useLoadOlder, useRecord} from '../../../store/hooks';

/** Like `useRecord`, but fetches a record that has left the device's working set. */
export function useWorkOrderRecord<Name extends 'tickets' | 'feasibilities'>(
  collection: Name,
  id: string,
) {
  const {data, isLoading} = useRecord(collection, id);
  const {loadOlder, isLoading: isFetching} = useLoadOlder(collection, {id});
  const shouldFetch = useIsOnline() && !isLoading && !data;

  useEffect(() => {
    if (shouldFetch) {
      void loadOlder();
    }
  }, [shouldFetch, loadOlder]);

  return {data, isLoading: isLoading || isFetching};
}
