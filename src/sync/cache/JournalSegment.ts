import {
  getCollection,
  type AnyRecord,
  type CollectionName,
} from '../../../domain/core/collections';
import {MAX_VALUE_BYTES} from '../../../domain/sync/encodeShards';
import {memoizeAsync} from './memoizeAsync';
import type {ValueStore} from './ValueStore';

/** A record's id with its new state, or null if it was removed. */
export type JournalEntry = [id: string, record: AnyRecord | null];

/** The manifest's entry for a journal segment. */
export interface SegmentDescriptor {
  valueId: number;
  entryCount: number;
  isSecret: boolean;
}

/** A UTF-16 code unit takes up to three bytes, which encryption doubles. */
const MAX_SEGMENT_LENGTH = MAX_VALUE_BYTES / 6 - 100;

/** Changes stored beside the shards, so that a delta rewrites no shard. */
export class JournalSegment {
  constructor(
    private readonly store: ValueStore,
    readonly descriptor: SegmentDescriptor,
    private readonly knownEntries?: JournalEntry[],
  ) {}

  /** Adds `entries` to `batch`, in as many segments as the size limit needs. */
  static createAll(
    store: ValueStore,
    batch: Record<string, string>,
    collection: CollectionName,
    entries: JournalEntry[],
  ): JournalSegment[] {
    if (entries.length === 0) {
      return [];
    }
    const text = JSON.stringify(entries);
    if (text.length > MAX_SEGMENT_LENGTH && entries.length > 1) {
      const middleIndex = Math.floor(entries.length / 2);
      return [
        entries.slice(0, middleIndex),
        entries.slice(middleIndex),
      ].flatMap(half =>
        JournalSegment.createAll(store, batch, collection, half),
      );
    }
    const isSecret = getCollection(collection).secretFields !== undefined;
    const valueId = store.add(batch, text, {isSecret});
    return [
      new JournalSegment(
        store,
        {valueId, entryCount: entries.length, isSecret},
        entries,
      ),
    ];
  }

  readonly loadEntries = memoizeAsync(async (): Promise<JournalEntry[]> => {
    const {valueId, isSecret} = this.descriptor;
    return (
      this.knownEntries ?? this.store.read(valueId, JSON.parse, {isSecret})
    );
  });
}
