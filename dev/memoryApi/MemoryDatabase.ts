import {
  flattenRecordSet,
  toRecordKey,
  type AnyRecord,
  type CollectionName,
  type FilterFieldOf,
  type RecordEntry,
  type RecordKey,
  type RecordOf,
  type RecordSet,
} from '../../domain/core/collections';
import {createId} from '../../domain/core/ids';
import type {RecordReader} from '../../domain/core/RecordReader';

export interface StoredRow extends RecordEntry {
  /** The value of `MemoryDatabase.revision` when the row was last saved. */
  revision: number;
}

export class MemoryDatabase implements RecordReader {
  /** Part of every cursor. Changing it restarts the devices' pulls, as a restore does. */
  epoch = createId();
  /** Rises with each saved row. */
  revision = 0;
  private readonly rows = new Map<RecordKey, StoredRow>();
  private readonly lastNumbers = new Map<CollectionName, number>();

  constructor(records: RecordSet) {
    this.save(flattenRecordSet(records));
  }

  async get<Name extends CollectionName>(collection: Name, id: string) {
    const row = this.rows.get(toRecordKey(collection, id));
    return row?.record as RecordOf<Name> | undefined;
  }

  async find<Name extends CollectionName>(
    collection: Name,
    field: FilterFieldOf<Name>,
    value: unknown,
  ) {
    const records = await this.list(collection);
    return records.filter(record => record[field] === value);
  }

  async list<Name extends CollectionName>(collection: Name) {
    return this.listRows()
      .filter(row => row.collection === collection)
      .map(row => row.record as RecordOf<Name>);
  }

  listRows(): StoredRow[] {
    return [...this.rows.values()];
  }

  save(entries: readonly RecordEntry[]): void {
    for (const {collection, record} of entries) {
      this.revision += 1;
      this.rows.set(toRecordKey(collection, record.id), {
        collection,
        record: this.assignNumber(collection, record),
        revision: this.revision,
      });
    }
  }

  private assignNumber(collection: CollectionName, record: AnyRecord) {
    if (!('number' in record)) {
      return record;
    }
    const lastNumber = this.lastNumbers.get(collection) ?? 0;
    const number = Number(record.number ?? lastNumber + 1);
    this.lastNumbers.set(collection, Math.max(number, lastNumber));
    return {...record, number};
  }
}
