import {useEffect} from 'react';
import {
  COLLECTION_NAMES,
  type CollectionName,
} from '../../../../domain/core/collections';
import {useIsCacheComplete, useWorkspace} from '../../../store/hooks';
import type {LocalReader} from '../../../sync/cache/LocalReader';
import type {RecordQuery} from '../../../sync/observeQuery';
import {queryInvoicesByCustomer} from '../../invoices/queries';
import {queryNetwork} from '../../map/queryNetwork';

/** Lets the first screen's own queries run first. */
const PRELOAD_DELAY_MS = 500;

const MAX_PRELOADED_RECORD_COUNT = 500;

async function loadIfSmall(reader: LocalReader, collection: CollectionName) {
  if ((await reader.count(collection)) <= MAX_PRELOADED_RECORD_COUNT) {
    await reader.list(collection);
  }
}

const PRELOAD_QUERIES: RecordQuery<unknown>[] = [
  ...COLLECTION_NAMES.map(
    collection => (reader: LocalReader) => loadIfSmall(reader, collection),
  ),
  queryInvoicesByCustomer,
  queryNetwork,
];

/** Reads small collections, balances and the map from storage before a screen has to wait for them. */
export function CachePreloader() {
  const workspace = useWorkspace();
  const isCacheComplete = useIsCacheComplete();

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
