import type {ApiClient} from '../../../dev/server/createApiClient';
import {
  flattenRecordSet,
  toRecordKey,
  type AnyRecord,
  type CollectionName,
} from '../../../domain/core/collections';
import type {SyncPage} from '../../../domain/sync/endpoints';

/** Pulls until `hasMore` is false, applying each page to `records` as a device does. */
export async function pullAll(
  client: ApiClient,
  query: {cursor?: string; format?: string; pending?: string} = {},
  records = new Map<string, AnyRecord>(),
) {
  const pages: SyncPage[] = [];
  let {cursor} = query;
  do {
    const {status, body} = await client.get('/sync', {...query, cursor});
    expect(status).toBe(200);
    const page: SyncPage = body;
    if (page.reset) {
      records.clear();
    }
    for (const {collection, record} of flattenRecordSet(page.changed)) {
      records.set(toRecordKey(collection, record.id), record);
    }
    for (const [collection, ids] of Object.entries(page.removed)) {
      ids.forEach(id => records.delete(`${collection}/${id}`));
    }
    pages.push(page);
    cursor = page.cursor;
  } while (pages[pages.length - 1].hasMore);

  const listIds = (collection: CollectionName) =>
    pages.flatMap(page => page.changed[collection]?.map(({id}) => id) ?? []);
  return {pages, cursor, records, listIds};
}
