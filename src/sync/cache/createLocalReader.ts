import type {CollectionName} from '../../../domain/core/collections';
import type {CollectionView} from './CollectionView';
import type {LocalReader, SearchOptions} from './LocalReader';
import type {AnySummary} from './ShardIndex';

export type ReadView = <Value>(
  collection: CollectionName,
  read: (view: CollectionView) => Promise<Value>,
) => Promise<Value>;

/** The typed interface over the untyped collection views. */
export function createLocalReader(readView: ReadView): LocalReader {
  const reader = {
    get: (collection: CollectionName, id: string) =>
      readView(collection, view => view.get(id)),
    getSummary: (collection: CollectionName, id: string) =>
      readView(collection, view => view.getSummary(id)),
    getMany: (collection: CollectionName, ids: readonly string[]) =>
      readView(collection, async view => {
        const records = await Promise.all(ids.map(id => view.get(id)));
        return records.filter(record => record !== undefined);
      }),
    find: (collection: CollectionName, field: string, value: unknown) =>
      readView(collection, view => view.find(field, value)),
    list: (collection: CollectionName) =>
      readView(collection, view => view.list()),
    listSummaries: (collection: CollectionName) =>
      readView(collection, view => view.listSummaries()),
    count: (collection: CollectionName) =>
      readView(collection, view => view.count()),
    search: (collection: CollectionName, options: SearchOptions<AnySummary>) =>
      readView(collection, view => view.search(options)),
  } satisfies Record<keyof LocalReader, unknown>;
  return reader as unknown as LocalReader;
}
