import {addToGroup} from '../../../domain/core/addToGroup';
import type {CollectionName} from '../../../domain/core/collections';
import {
  buildShards,
  encodeRow,
  encodeShards,
} from '../../../domain/sync/encodeShards';
import type {Shard} from '../../../domain/sync/endpoints';
import {
  JournalSegment,
  type JournalEntry,
  type SegmentDescriptor,
} from './JournalSegment';
import {memoizeAsync} from './memoizeAsync';
import {StoredShard, type ShardDescriptor} from './StoredShard';
import type {ValueStore} from './ValueStore';

export interface CollectionDescriptor {
  shards: ShardDescriptor[];
  segments: SegmentDescriptor[];
}

export const MAX_JOURNAL_ENTRIES = 2000;
export const MAX_JOURNAL_SEGMENTS = 40;

/** One immutable state of a collection: id-ordered shards, and a journal that overrides them. */
export class StoredCollection {
  constructor(
    private readonly store: ValueStore,
    readonly name: CollectionName,
    readonly shards: readonly StoredShard[] = [],
    private readonly segments: readonly JournalSegment[] = [],
  ) {}

  static fromDescriptor(
    store: ValueStore,
    name: CollectionName,
    {shards, segments}: CollectionDescriptor,
  ) {
    return new StoredCollection(
      store,
      name,
      shards.map(descriptor => new StoredShard(store, descriptor)),
      segments.map(descriptor => new JournalSegment(store, descriptor)),
    );
  }

  toDescriptor(): CollectionDescriptor {
    return {
      shards: this.shards.map(shard => shard.descriptor),
      segments: this.segments.map(segment => segment.descriptor),
    };
  }

  listValueIds(): number[] {
    return [
      ...this.shards.flatMap(shard => shard.listValueIds()),
      ...this.segments.map(segment => segment.descriptor.valueId),
    ];
  }

  /** The latest journal entry of each id. */
  readonly loadJournal = memoizeAsync(async () => {
    const entries = await Promise.all(
      this.segments.map(segment => segment.loadEntries()),
    );
    return new Map(entries.flat());
  });

  /** The shard whose range covers `id`. The last range has no upper bound. */
  findShard(id: string): StoredShard | undefined {
    return (
      this.shards.find(shard => id <= shard.descriptor.lastId) ??
      this.shards[this.shards.length - 1]
    );
  }

  /** `entries` by the shard that covers them, with a key for every shard in order. */
  groupByShard(entries: Iterable<JournalEntry>) {
    const entriesByShard = new Map<StoredShard | undefined, JournalEntry[]>(
      this.shards.map(shard => [shard, []]),
    );
    for (const entry of entries) {
      const shard = this.findShard(entry[0]);
      addToGroup(entriesByShard, shard, entry);
    }
    return entriesByShard;
  }

  /** The state after `shards` and `entries`, whose values are added to `batch`. */
  append(
    batch: Record<string, string>,
    shards: Shard[],
    entries: JournalEntry[],
  ): StoredCollection {
    const {store, name} = this;
    return new StoredCollection(
      store,
      name,
      [
        ...this.shards,
        ...shards.map(shard => StoredShard.create(store, batch, shard)),
      ],
      [
        ...this.segments,
        ...JournalSegment.createAll(store, batch, name, entries),
      ],
    );
  }

  /** Writes the same records with a shorter journal, or returns `this` if it is short. */
  async compact(): Promise<StoredCollection> {
    const entryCount = this.segments.reduce(
      (sum, segment) => sum + segment.descriptor.entryCount,
      0,
    );
    if (entryCount > MAX_JOURNAL_ENTRIES) {
      return this.rewriteShards();
    }
    if (this.segments.length <= MAX_JOURNAL_SEGMENTS) {
      return this;
    }
    const batch = {};
    const entries = [...(await this.loadJournal())];
    const merged = new StoredCollection(
      this.store,
      this.name,
      this.shards,
    ).append(batch, [], entries);
    if (merged.segments.length > MAX_JOURNAL_SEGMENTS / 2) {
      return this.rewriteShards();
    }
    await this.store.write(batch);
    return merged;
  }

  /** The rows of `shard`, if there is one, with `entries` applied. */
  private async mergeEntries(
    shard: StoredShard | undefined,
    entries: JournalEntry[],
  ): Promise<Shard[]> {
    const records = entries.flatMap(([, record]) => record ?? []);
    if (!shard) {
      return encodeShards(this.name, records);
    }
    const changedIds = new Set(entries.map(([id]) => id));
    const storedRows = await shard.loadEncodedRows();
    await this.store.yieldToInput();
    const {layout} = await shard.loadIndex();
    return buildShards(this.name, layout, [
      ...storedRows.filter(row => !changedIds.has(row.id)),
      ...records.map(record => encodeRow(this.name, layout, record)),
    ]);
  }

  private async rewriteShards(): Promise<StoredCollection> {
    const entriesByShard = this.groupByShard(await this.loadJournal());
    const shards: StoredShard[] = [];
    for (const [shard, entries] of entriesByShard) {
      if (shard && entries.length === 0) {
        shards.push(shard);
        continue;
      }
      const mergedShards = await this.mergeEntries(shard, entries);
      await this.store.yieldToInput();
      const batch = {};
      shards.push(
        ...mergedShards.map(encoded =>
          StoredShard.create(this.store, batch, encoded),
        ),
      );
      await this.store.write(batch);
    }
    return new StoredCollection(this.store, this.name, shards);
  }
}
