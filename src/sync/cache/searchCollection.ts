import {getCollection, type AnyRecord} from '../../../domain/core/collections';
import type {SearchOptions} from './LocalReader';
import type {AnySummary} from './ShardIndex';
import type {StoredCollection} from './StoredCollection';
import type {StoredShard} from './StoredShard';

interface SearchHit {
  searchKey: string;
  loadRecords(): Promise<AnyRecord[]>;
}

/** The `limit` hits with the lowest search keys, in order. */
class TopHits {
  readonly hits: SearchHit[] = [];

  constructor(private readonly limit: number) {}

  accepts(searchKey: string): boolean {
    const lastHit = this.hits[this.limit - 1];
    return !lastHit || searchKey < lastHit.searchKey;
  }

  insert(hit: SearchHit): void {
    let low = 0;
    let high = this.hits.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((this.hits[middle]?.searchKey ?? '') <= hit.searchKey) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    this.hits.splice(low, 0, hit);
    if (this.hits.length > this.limit) {
      this.hits.pop();
    }
  }
}

const searchKeysByRecord = new WeakMap<AnyRecord, string>();

function getSearchKey(collection: StoredCollection, record: AnyRecord): string {
  let searchKey = searchKeysByRecord.get(record);
  if (searchKey === undefined) {
    searchKey = getCollection(collection.name).buildSearchKey?.(record) ?? '';
    searchKeysByRecord.set(record, searchKey);
  }
  return searchKey;
}

/** Searches the shards of `collection`, with `overrides` replacing their rows. */
export async function searchCollection(
  collection: StoredCollection,
  overrides: ReadonlyMap<string, AnyRecord | null>,
  {matcher, limit, filter}: SearchOptions<AnySummary>,
): Promise<AnyRecord[]> {
  const topHits = new TopHits(limit);

  async function searchShard(shard: StoredShard): Promise<void> {
    const index = await shard.loadIndex();
    const {searchKeys} = index;
    for (
      let row = searchKeys.findIndex(matcher.anchor);
      row >= 0;
      row = searchKeys.findIndex(matcher.anchor, row + 1)
    ) {
      const searchKey = searchKeys.get(row);
      // Rows are in key order, so no later row of this shard is accepted either.
      if (!topHits.accepts(searchKey)) {
        return;
      }
      if (
        matcher.matches(searchKey) &&
        !overrides.has(index.ids.get(row)) &&
        (!filter || filter(index.createSummary(row)))
      ) {
        topHits.insert({
          searchKey,
          loadRecords: () => shard.loadRecords([row]),
        });
      }
    }
  }

  await Promise.all(collection.shards.map(searchShard));
  for (const record of overrides.values()) {
    if (record && (!filter || filter(record))) {
      const searchKey = getSearchKey(collection, record);
      if (
        topHits.accepts(searchKey) &&
        searchKey.includes(matcher.anchor) &&
        matcher.matches(searchKey)
      ) {
        topHits.insert({searchKey, loadRecords: async () => [record]});
      }
    }
  }
  return (await Promise.all(topHits.hits.map(hit => hit.loadRecords()))).flat();
}
