import type {AnyRecord} from '../../../domain/core/collections';
import {createTimeSlicer} from './createTimeSlicer';
import type {SearchOptions} from './LocalReader';
import {memoizeAsync} from './memoizeAsync';
import {searchCollection} from './searchCollection';
import type {AnySummary} from './ShardIndex';
import type {StoredCollection} from './StoredCollection';
import type {StoredShard} from './StoredShard';

/** Queries one state of a stored collection with pending records laid over it. */
export class CollectionView {
  constructor(
    private readonly collection: StoredCollection,
    private readonly pendingRecords: ReadonlyMap<string, AnyRecord>,
  ) {}

  /** What replaces the shards' rows: the journal, then the pending records. */
  private readonly loadOverrides = memoizeAsync(
    async () =>
      new Map([
        ...(await this.collection.loadJournal()),
        ...this.pendingRecords,
      ]),
  );

  async get(id: string): Promise<AnyRecord | undefined> {
    const journal = await this.collection.loadJournal();
    if (this.pendingRecords.has(id) || journal.has(id)) {
      return this.pendingRecords.get(id) ?? journal.get(id) ?? undefined;
    }
    const row = await this.findRow(id);
    return row && (await row.shard.loadRecords([row.rowIndex]))[0];
  }

  find(field: string, value: unknown): Promise<AnyRecord[]> {
    return this.select(
      async shard => {
        const index = await shard.loadIndex();
        const overrides = await this.loadOverrides();
        const rowIndexes = index
          .findRowIndexes(field, value)
          .filter(rowIndex => !overrides.has(index.ids.get(rowIndex)));
        return shard.loadRecords(rowIndexes);
      },
      record => record[field] === value,
    );
  }

  readonly list = memoizeAsync(() =>
    this.selectAll(shard => shard.loadAllRecords()),
  );

  readonly listSummaries = memoizeAsync(() =>
    this.selectAll(async shard => (await shard.loadIndex()).listSummaries()),
  );

  readonly count = memoizeAsync(async () => {
    let count = this.collection.shards.reduce(
      (sum, shard) => sum + shard.descriptor.rowCount,
      0,
    );
    await Promise.all(
      Array.from(await this.loadOverrides(), async ([id, record]) => {
        const row = await this.findRow(id);
        count += (record ? 1 : 0) - (row ? 1 : 0);
      }),
    );
    return count;
  });

  async search(options: SearchOptions<AnySummary>): Promise<AnyRecord[]> {
    return searchCollection(
      this.collection,
      await this.loadOverrides(),
      options,
    );
  }

  private async findRow(id: string) {
    const shard = this.collection.findShard(id);
    const rowIndex = shard ? (await shard.loadIndex()).findRowIndex(id) : -1;
    return shard && rowIndex >= 0 ? {shard, rowIndex} : undefined;
  }

  /** `listRows` yields every row of a shard, in row order. */
  private async selectAll<Row extends AnySummary>(
    listRows: (shard: StoredShard) => Promise<Row[]>,
  ): Promise<(Row | AnyRecord)[]> {
    const overridesByShard = this.collection.groupByShard(
      await this.loadOverrides(),
    );
    return this.select(async shard => {
      const index = await shard.loadIndex();
      // Locating the few overrides is cheaper than hashing the id of every row.
      const overriddenRows = new Set(
        overridesByShard.get(shard)?.map(([id]) => index.findRowIndex(id)),
      );
      const rows = await listRows(shard);
      return rows.filter((_, rowIndex) => !overriddenRows.has(rowIndex));
    });
  }

  /** Joins the rows of `selectRows`, which omits overridden ones, with the overrides that `isSelected` accepts. */
  private async select<Row extends AnySummary>(
    selectRows: (shard: StoredShard) => Promise<Row[]>,
    isSelected: (record: AnyRecord) => boolean = () => true,
  ): Promise<(Row | AnyRecord)[]> {
    const {shards} = this.collection;
    const [overrides] = await Promise.all([
      this.loadOverrides(),
      ...shards.map(shard => shard.loadIndex()),
    ]);
    const yieldIfDue = createTimeSlicer();
    const selected: (Row | AnyRecord)[] = [];
    for (const shard of shards) {
      selected.push(...(await selectRows(shard)));
      await yieldIfDue();
    }
    for (const record of overrides.values()) {
      if (record && isSelected(record)) {
        selected.push(record);
      }
    }
    return selected;
  }
}
