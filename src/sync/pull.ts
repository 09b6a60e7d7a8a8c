/** Pulls pages of changes. Each page is stored with its cursor, so a pull resumes anywhere. */
import {buildRecordSet, flattenRecordSet} from '../../domain/core/collections';
import {pullChanges, type SyncPage} from '../../domain/sync/endpoints';
import type {Outcome} from '../api/failures';
import {pullCompleted, pullProgressed} from '../store/syncSlice';
import {listResponseRecords, toAcceptedWrite} from './acceptWrites';
import type {Queue} from './outbox/PendingChange';
import type {ServerClient} from './ServerClient';
import type {SyncContext} from './SyncContext';

/** As many ids as the `pending` parameter holds. */
const MAX_PENDING_IDS = 100;

export interface PageRequest {
  cursor: string | null;
  /** The changes that the request asks about. */
  changeIds: string[];
  sentWriteCount: number;
  response: Promise<Outcome<SyncPage>>;
}

/** The response's `settled` holds those of `changeIds` that the server has applied. */
export function fetchPage(
  {server}: Pick<SyncContext, 'server'>,
  cursor: string | null,
  changeIds: string[],
): Promise<Outcome<SyncPage>> {
  return server.call(pullChanges, {
    cursor: cursor ?? undefined,
    pending: changeIds.slice(-MAX_PENDING_IDS).join(',') || undefined,
    format: 'shards',
  });
}

function listPossiblyAppliedIds(queue: Queue): string[] {
  return queue
    .filter(change => change.isPossiblyApplied)
    .map(change => change.id);
}

export function requestPage(
  server: ServerClient,
  cursor: string | null,
  queue: Queue,
): PageRequest {
  const changeIds = listPossiblyAppliedIds(queue);
  return {
    cursor,
    changeIds,
    sentWriteCount: server.sentWriteCount,
    response: fetchPage({server}, cursor, changeIds),
  };
}

/**
 * A page that was requested before a write could undo that write on screen,
 * and one that does not ask about a possibly applied change could show it twice.
 */
function isUsable({replica, server}: SyncContext, request: PageRequest) {
  return (
    request.cursor === replica.cache.cursor &&
    request.sentWriteCount === server.sentWriteCount &&
    listPossiblyAppliedIds(replica.queue).every(id =>
      request.changeIds.includes(id),
    )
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
    acceptedWrites: settledWrites,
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
  firstPageRequest?: PageRequest,
): Promise<Outcome<SyncPage>> {
  const {server, replica} = context;
  let prefetch = firstPageRequest;

  async function pullNextPage(): Promise<Outcome<SyncPage>> {
    const request =
      prefetch && isUsable(context, prefetch)
        ? prefetch
        : requestPage(server, replica.cache.cursor, replica.queue);
    const page = await request.response;
    if (page.ok) {
      const {hasMore, reset, cursor} = page.value;
      // Parsing the second page must not delay the operator's jobs in the first.
      prefetch =
        hasMore && !reset
          ? requestPage(server, cursor, replica.queue)
          : undefined;
      await storePage(context, page.value);
    }
    return page;
  }

  while (true) {
    const page = await server.exchangeLock.runExclusive(pullNextPage);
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
