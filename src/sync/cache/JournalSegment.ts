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

/** Index ranges of `texts` that each fit a segment or hold a single text. */
function splitByLength(texts: string[]): [start: number, end: number][] {
  const ranges: [number, number][] = [];
  let start = 0;
  let length = 0;
  texts.forEach((text, index) => {
    length += text.length + 1;
    const nextText = texts[index + 1];
    if (!nextText || length + nextText.length > MAX_SEGMENT_LENGTH) {
      ranges.push([start, index + 1]);
      start = index + 1;
      length = 0;
    }
  });
  return ranges;
}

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
    const isSecret = getCollection(collection).secretFields !== undefined;
    const texts = entries.map(entry => JSON.stringify(entry));
    return splitByLength(texts).map(([start, end]) => {
      const text = `[${texts.slice(start, end).join(',')}]`;
      const valueId = store.add(batch, text, {isSecret});
      return new JournalSegment(
        store,
        {valueId, entryCount: end - start, isSecret},
        entries.slice(start, end),
      );
    });
  }

  readonly loadEntries = memoizeAsync(async (): Promise<JournalEntry[]> => {
    const {valueId, isSecret} = this.descriptor;
    return (
      this.knownEntries ?? this.store.read(valueId, JSON.parse, {isSecret})
    );
  });
}
