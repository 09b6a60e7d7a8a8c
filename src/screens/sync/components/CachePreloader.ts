import {useEffect} from 'react';
import {useSyncProgress, useWorkspace} from '../../../store/hooks';
import type {RecordQuery} from '../../../sync/observeQuery';
import {queryInvoicesByCustomer} from '../../invoices/queries';
import {queryNetwork} from '../../map/queryNetwork';

/** Lets the first screen's own queries run first. */
const PRELOAD_DELAY_MS = 500;

/** Any lookup by field loads the collection's index. */
const PRELOAD_QUERIES: RecordQuery<unknown>[] = [
  reader => reader.find('services', 'customerId', ''),
  reader => reader.find('loans', 'customerId', ''),
  queryInvoicesByCustomer,
  queryNetwork,
];

/** Loads the indexes of the large collections before a screen has to wait for them. */
export function CachePreloader() {
  const workspace = useWorkspace();
  const isCacheComplete = useSyncProgress() === null;

  useEffect(() => {
    if (!isCacheComplete) {
      return undefined;
    }
    const timer = setTimeout(async () => {
      for (const query of PRELOAD_QUERIES) {
        // The screen that needs the data repeats the read, and reports its failure.
        await workspace.runQuery(query).catch(() => undefined);
      }
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [workspace, isCacheComplete]);

  return null;
}
