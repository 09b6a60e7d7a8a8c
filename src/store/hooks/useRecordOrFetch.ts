import {useEffect} from 'react';
import {useLoadOlder} from './onlineHooks';
import {useRecord} from './recordHooks';
import {useIsOnline} from './syncHooks';

/** Like `useRecord`, but fetches a record that has left the device's working set. */
export function useRecordOrFetch<
  Name extends 'tickets' | 'feasibilities' | 'invoices',
>(collection: Name, id: string) {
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
