import type {CollectionName, RecordOf} from '../../domain/core/collections';
import {splitIntoBatches} from '../../domain/core/splitIntoBatches';
import type {RecordStore} from '../database/recordStore';
import {BATCH_SIZE} from '../database/writeRows';

/** Reads the records of `ids` in id order, a batch at a time, so that other requests continue. */
export async function* readInBatches<Name extends CollectionName>(
  records: RecordStore,
  collection: Name,
  ids: readonly string[],
): AsyncGenerator<RecordOf<Name>[]> {
  for (const batch of splitIntoBatches([...new Set(ids)].sort(), BATCH_SIZE)) {
    yield await records.getMany(collection, batch);
  }
}
