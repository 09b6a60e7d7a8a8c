import type {AnyRecord} from '../../../domain/core/collections';
import type {ShardRow} from '../../../domain/sync/encodeShards';
import type {Shard} from '../../../domain/sync/endpoints';
import {DelimitedText} from './DelimitedText';
import {
  encodeFingerprints,
  mayContainValue,
  type FingerprintsByField,
} from './fingerprints';
import {memoizeAsync} from './memoizeAsync';
import {ShardIndex, type AnySummary} from './ShardIndex';
import type {ValueStore} from './ValueStore';

/** The manifest's entry for a shard. */
export interface ShardDescriptor {
  lastId: string;
  rowCount: number;
  indexValueId: number;
  rowsValueId: number;
  secretsValueId: number | null;
  /** Absent from a shard that version 1.0.0 stored. */
  fingerprintsValueId?: number;
}

function assignFields(
  record: AnySummary,
  fields: string[],
  values: unknown[] = [],
): void {
  fields.forEach((field, index) => {
    record[field] = values[index];
  });
}

/** A shard in storage. Each of its values is read on first use. */
export class StoredShard {
  private readonly recordsByRow = new Map<number, AnyRecord>();

  constructor(
    private readonly store: ValueStore,
    readonly descriptor: ShardDescriptor,
  ) {}

  /** Adds the values of `shard` to `batch`, which the caller writes. */
  static create(
    store: ValueStore,
    batch: Record<string, string>,
    shard: Shard,
  ): StoredShard {
    return new StoredShard(store, {
      lastId: shard.lastId,
      rowCount: shard.rowCount,
      indexValueId: store.add(batch, shard.index),
      rowsValueId: store.add(batch, shard.rows),
      secretsValueId:
        shard.secrets === null
          ? null
          : store.add(batch, shard.secrets, {isSecret: true}),
      fingerprintsValueId: store.add(batch, encodeFingerprints(shard)),
    });
  }

  listValueIds(): number[] {
    const {descriptor} = this;
    return [
      descriptor.indexValueId,
      descriptor.rowsValueId,
      descriptor.secretsValueId,
      descriptor.fingerprintsValueId,
    ].filter(id => typeof id === 'number');
  }

  private readonly loadFingerprints = memoizeAsync(
    async (): Promise<FingerprintsByField> => {
      const {fingerprintsValueId} = this.descriptor;
      return fingerprintsValueId === undefined
        ? {}
        : this.store.read(fingerprintsValueId, JSON.parse);
    },
  );

  /** False only if no row has `value` in `field`. It does not read the index. */
  async mayContain(field: string, value: unknown): Promise<boolean> {
    return mayContainValue(await this.loadFingerprints(), field, value);
  }

  readonly loadIndex = memoizeAsync(() => {
    const {indexValueId, rowCount} = this.descriptor;
    return this.store.read(
      indexValueId,
      text => new ShardIndex(text, rowCount),
    );
  });

  private readonly loadRows = memoizeAsync(() => {
    const {rowsValueId, rowCount} = this.descriptor;
    return this.store.read(
      rowsValueId,
      text => new DelimitedText(text, '\n', rowCount),
    );
  });

  private readonly loadSecrets = memoizeAsync(
    async (): Promise<unknown[][]> => {
      const {secretsValueId} = this.descriptor;
      return secretsValueId === null
        ? []
        : this.store.read(secretsValueId, JSON.parse, {isSecret: true});
    },
  );

  private readonly loadValues = memoizeAsync(() =>
    Promise.all([this.loadIndex(), this.loadRows(), this.loadSecrets()]),
  );

  async loadRecords(rowIndexes: readonly number[]): Promise<AnyRecord[]> {
    if (rowIndexes.length === 0) {
      return [];
    }
    const [index, rows, secrets] = await this.loadValues();
    return rowIndexes.map(rowIndex => {
      let record = this.recordsByRow.get(rowIndex);
      if (!record) {
        record = index.createSummary(rowIndex) as AnyRecord;
        assignFields(
          record,
          index.layout.rowFields,
          JSON.parse(rows.get(rowIndex)),
        );
        assignFields(record, index.layout.secretFields, secrets[rowIndex]);
        this.recordsByRow.set(rowIndex, record);
      }
      return record;
    });
  }

  /** Every row in its encoded form, so that a rewrite parses no record. */
  async loadEncodedRows(): Promise<ShardRow[]> {
    const [index, rows, secrets] = await this.loadValues();
    return Array.from({length: this.descriptor.rowCount}, (_, rowIndex) => ({
      id: index.ids.get(rowIndex),
      searchKey: index.searchKeys.get(rowIndex),
      summaryValues: index.listSummaryValues(rowIndex),
      rowText: rows.get(rowIndex),
      secretValues: secrets[rowIndex] ?? [],
    }));
  }

  loadAllRecords(): Promise<AnyRecord[]> {
    return this.loadRecords(
      Array.from({length: this.descriptor.rowCount}, (_, rowIndex) => rowIndex),
    );
  }
}
