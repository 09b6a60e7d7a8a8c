import type {
  CollectionName,
  RecordOf,
  SummaryOf,
} from '../../../domain/core/collections';
import type {RecordReader} from '../../../domain/core/RecordReader';
import type {SearchMatcher} from '../../../domain/customers/search';

export interface SearchOptions<Summary> {
  matcher: SearchMatcher;
  limit: number;
  filter?(summary: Summary): boolean;
}

/** Reads the records on the device. Returned records must not be mutated. */
export interface LocalReader extends RecordReader {
  /** Cheaper than `get`, which reads and decrypts the other fields of the whole shard. */
  getSummary<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<SummaryOf<Name> | undefined>;
  /** The records that exist among `ids`, in the order of `ids`. */
  getMany<Name extends CollectionName>(
    collection: Name,
    ids: readonly string[],
  ): Promise<RecordOf<Name>[]>;
  /**
   * The summary of every record, for filtering, sorting and totals over a
   * large collection. The array keeps its identity until the collection changes.
   */
  listSummaries<Name extends CollectionName>(
    collection: Name,
  ): Promise<readonly SummaryOf<Name>[]>;
  count(collection: CollectionName): Promise<number>;
  /** The first `limit` matches in search-key order. */
  search<Name extends CollectionName>(
    collection: Name,
    options: SearchOptions<SummaryOf<Name>>,
  ): Promise<RecordOf<Name>[]>;
}
