import type {AnyRecord} from '../../../domain/core/collections';
import {createTimeSlicer} from './createTimeSlicer';
import type {JournalEntry} from './JournalSegment';
import type {SearchOptions} from './LocalReader';
import {memoizeAsync} from './memoizeAsync';
import {searchCollection} from './searchCollection';
import type {AnySummary, ShardIndex} from './ShardIndex';
import type {StoredCollection} from './StoredCollection';
import type {StoredShard} from './StoredShard';

type Overrides = ReadonlyMap<string, AnyRecord | null>;

function listRecords(overrides: Overrides): AnyRecord[] {
  return [...overrides.values()].filter(record => record !== null);
}

/** Reads the indexes of `shards` together, then maps one shard at a time, in time slices. */
async function mapShards<Value>(
  shards: readonly StoredShard[],
  mapShard: (shard: StoredShard, index: ShardIndex) => Value | Promise<Value>,
): Promise<Value[]> {
  await Promise.all(shards.map(shard => shard.loadIndex()));
  const yieldIfDue = createTimeSlicer();
  const values: Value[] = [];
  for (const shard of shards) {
    values.push(await mapShard(shard, await shard.loadIndex()));
    await yieldIfDue();
  }
  return values;
}

/** Locating the few overrides is cheaper than hashing the id of every row. */
function findOverriddenRows(
  index: ShardIndex,
  overrides: JournalEntry[] = [],
): number[] {
  return overrides
    .map(([id]) => index.findRowIndex(id))
    .filter(rowIndex => rowIndex >= 0);
}

function omitRows<Row>(rows: Row[], rowIndexes: number[]): Row[] {
  const remainingRows = rows.slice();
  for (const rowIndex of rowIndexes.sort((left, right) => right - left)) {
    remainingRows.splice(rowIndex, 1);
  }
  return remainingRows;
}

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

  get(id: string): Promise<AnyRecord | undefined> {
    return this.getRow(
      id,
      async (shard, rowIndex) => (await shard.loadRecords([rowIndex]))[0],
    );
  }

  getSummary(id: string): Promise<AnySummary | undefined> {
    return this.getRow(id, async (shard, rowIndex) =>
      (await shard.loadIndex()).createSummary(rowIndex),
    );
  }

  async find(field: string, value: unknown): Promise<AnyRecord[]> {
    const {shards} = this.collection;
    const [overrides, isCandidate] = await Promise.all([
      this.loadOverrides(),
      Promise.all(shards.map(shard => shard.mayContain(field, value))),
    ]);
    const storedRecords = await mapShards(
      shards.filter((_, shardIndex) => isCandidate[shardIndex]),
      (shard, index) =>
        shard.loadRecords(
          index
            .findRowIndexes(field, value)
            .filter(rowIndex => !overrides.has(index.ids.get(rowIndex))),
        ),
    );
    return [
      ...storedRecords.flat(),
      ...listRecords(overrides).filter(record => record[field] === value),
    ];
  }

  readonly list = memoizeAsync(() =>
    this.selectAll(shard => shard.loadAllRecords()),
  );

  readonly listSummaries = memoizeAsync(() =>
    this.selectAll(async shard => (await shard.loadIndex()).listSummaries()),
  );

  readonly count = memoizeAsync(async () => {
    const {shards} = this.collection;
    const overrides = await this.loadOverrides();
    const overridesByShard = this.collection.groupByShard(overrides);
    const overriddenRows = await mapShards(
      shards.filter(shard => overridesByShard.get(shard)?.length),
      (shard, index) => findOverriddenRows(index, overridesByShard.get(shard)),
    );
    const storedCount = shards.reduce(
      (sum, shard) => sum + shard.descriptor.rowCount,
      0,
    );
    return (
      storedCount - overriddenRows.flat().length + listRecords(overrides).length
    );
  });

  async search(options: SearchOptions<AnySummary>): Promise<AnyRecord[]> {
    return searchCollection(
      this.collection,
      await this.loadOverrides(),
      options,
    );
  }

  /** `readRow` runs only for a row that no pending or journal record replaces. */
  private async getRow<Row extends AnySummary>(
    id: string,
    readRow: (shard: StoredShard, rowIndex: number) => Promise<Row | undefined>,
  ): Promise<Row | AnyRecord | undefined> {
    const journal = await this.collection.loadJournal();
    if (this.pendingRecords.has(id) || journal.has(id)) {
      return this.pendingRecords.get(id) ?? journal.get(id) ?? undefined;
    }
    const shard = this.collection.findShard(id);
    if (!shard) {
      return undefined;
    }
    const rowIndex = (await shard.loadIndex()).findRowIndex(id);
    return rowIndex < 0 ? undefined : readRow(shard, rowIndex);
  }

  /** `listRows` yields every row of a shard, in row order. */
  private async selectAll<Row extends AnySummary>(
    listRows: (shard: StoredShard) => Promise<Row[]>,
  ): Promise<(Row | AnyRecord)[]> {
    const overrides = await this.loadOverrides();
    const overridesByShard = this.collection.groupByShard(overrides);
    const storedRows = await mapShards(
      this.collection.shards,
      async (shard, index) =>
        omitRows(
          await listRows(shard),
          findOverriddenRows(index, overridesByShard.get(shard)),
        ),
    );
    return ([] as (Row | AnyRecord)[]).concat(
      ...storedRows,
      listRecords(overrides),
    );
  }
}
