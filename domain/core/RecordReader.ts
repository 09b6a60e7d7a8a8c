import type {CollectionName, FilterFieldOf, RecordOf} from './collections';

/**
 * The record source of a rule: PostgreSQL, the device cache or memory.
 * Inside a server write, `get` and `find` lock the rows that they return.
 */
export interface RecordReader {
  get<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name> | undefined>;
  /** The records whose `field` equals `value`, in no particular order. */
  find<Name extends CollectionName>(
    collection: Name,
    field: FilterFieldOf<Name>,
    value: string | boolean,
  ): Promise<RecordOf<Name>[]>;
  /** Every record of a small collection, such as operators. Locks nothing. */
  list<Name extends CollectionName>(
    collection: Name,
  ): Promise<RecordOf<Name>[]>;
}

export interface RuleReader extends RecordReader {
  /** Like `get`, but a missing record ends the write with a not-found problem. */
  getRequired<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name>>;
}
