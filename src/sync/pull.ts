/** Pulls pages of changes. Each page is stored with its cursor, so a pull resumes anywhere. */
import {buildRecordSet, flattenRecordSet} from '../../domain/core/collections';
import {pullChanges, type SyncPage} from '../../domain/sync/endpoints';
import type {Outcome} from '../api/failures';
import {pullCompleted, pullProgressed} from '../store/syncSlice';
import {
  dequeueAcceptedWrites,
  listResponseRecords,
  toAcceptedWrite,
} from './acceptWrites';
import type {SyncContext} from './SyncContext';

/** As many ids as the `pending` parameter holds. */
const MAX_PENDING_IDS = 100;

interface PageRequest {
  cursor: string | null;
  sentWriteCount: number;
  response: Promise<Outcome<SyncPage>>;
}

/** The response's `settled` holds those of `changeIds` that the server has applied. */
export function fetchPage(
  {server}: SyncContext,
  cursor: string | null,
  changeIds: string[],
): Promise<Outcome<SyncPage>> {
  return server.call(pullChanges, {
    cursor: cursor ?? undefined,
    pending: changeIds.slice(-MAX_PENDING_IDS).join(',') || undefined,
    format: 'shards',
  });
}

function requestPage(context: SyncContext, cursor: string | null): PageRequest {
  const changeIds = context.replica.queue
    .filter(change => change.isPossiblyApplied)
    .map(change => change.id);
  return {
    cursor,
    sentWriteCount: context.server.sentWriteCount,
    response: fetchPage(context, cursor, changeIds),
  };
}

/** A page that was requested before a write could undo that write on screen. */
function isUsable({replica, server}: SyncContext, request: PageRequest) {
  return (
    request.cursor === replica.cache.cursor &&
    request.sentWriteCount === server.sentWriteCount
  );
}

async function storePage(context: SyncContext, page: SyncPage): Promise<void> {
  const {replica, environment, keys, dispatch} = context;
  const settledWrites = replica.queue.flatMap(change => {
    const response = page.settled?.[change.id];
    return response ? toAcceptedWrite(change, response) : [];
  });
  // The server reads `settled` after the page, so its records are the newer ones.
  const changed = buildRecordSet([
    ...flattenRecordSet(page.changed),
    ...settledWrites.flatMap(listResponseRecords),
  ]);
  const syncedAt = new Date(environment.clock.now()).toISOString();
  await replica.update({
    editQueue: queue => dequeueAcceptedWrites(replica, queue, settledWrites),
    records: {...page, changed},
    extraEntries: page.hasMore ? {} : {[keys.lastSyncedAtKey]: syncedAt},
  });
  dispatch(
    page.hasMore
      ? pullProgressed(page.progress ?? null)
      : pullCompleted(syncedAt),
  );
}

/** Pulls until the cache is current, and resolves to the last page. */
export async function pullPages(
  context: SyncContext,
  pushAfterPage: () => Promise<Outcome<void>>,
): Promise<Outcome<SyncPage>> {
  let prefetch: PageRequest | undefined;

  async function pullNextPage(): Promise<Outcome<SyncPage>> {
    const request =
      prefetch && isUsable(context, prefetch)
        ? prefetch
        : requestPage(context, context.replica.cache.cursor);
    const page = await request.response;
    if (page.ok) {
      const {hasMore, reset, cursor} = page.value;
      // Parsing the second page must not delay the operator's jobs in the first.
      prefetch = hasMore && !reset ? requestPage(context, cursor) : undefined;
      await storePage(context, page.value);
    }
    return page;
  }

  while (true) {
    const page = await context.server.exchangeLock.runExclusive(pullNextPage);
    if (!page.ok) {
      return page;
    }
    // Also after the last page, which may have settled a change that held others back.
    const push = await pushAfterPage();
    if (!push.ok) {
      return push;
    }
    if (!page.value.hasMore) {
      return page;
    }
  }
}
