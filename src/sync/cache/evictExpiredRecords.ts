import {
  getCollection,
  toRecordKey,
  type CollectionName,
  type RecordKey,
} from '../../../domain/core/collections';
import type {RemovedIds} from '../../../domain/sync/endpoints';
import {
  createExpiryTest,
  getExpiryRule,
  SYNCED_COLLECTIONS,
} from '../../../domain/sync/workingSet';
import type {RecordCache} from './RecordCache';
import type {AnySummary} from './ShardIndex';

/** Removes the records that have left the working set at `now`, except `sparedKeys`. */
export async function evictExpiredRecords(
  cache: RecordCache,
  now: string,
  sparedKeys: Iterable<RecordKey>,
): Promise<void> {
  const spared = new Set(sparedKeys);
  const reader = cache.createReader();
  const removed: RemovedIds = {};

  async function listExpiredIds(
    name: CollectionName,
    isExpired: (summary: AnySummary) => boolean,
  ): Promise<string[]> {
    const summaries: readonly AnySummary[] = await reader.listSummaries(name);
    return summaries
      .filter(
        summary =>
          isExpired(summary) && !spared.has(toRecordKey(name, summary.id)),
      )
      .map(summary => summary.id);
  }

  for (const name of SYNCED_COLLECTIONS) {
    if (getExpiryRule(name, now)) {
      removed[name] = await listExpiredIds(name, createExpiryTest(name, now));
    }
  }
  const expiredIds = new Set<unknown>(Object.values(removed).flat());
  if (expiredIds.size === 0) {
    return;
  }
  for (const name of SYNCED_COLLECTIONS) {
    if (getCollection(name).retention === 'with-parent') {
      removed[name] = await listExpiredIds(name, child =>
        expiredIds.has(child.parentId),
      );
    }
  }
  await cache.commit({removed});
}
