import {splitIntoBatches} from '../../domain/core/splitIntoBatches';
import {createTimeSlicer} from '../sync/cache/createTimeSlicer';

/** Reading the clock for every item would cost more than most visits. */
const ITEMS_PER_CLOCK_CHECK = 2000;

/** Visits a whole collection without blocking input. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  for (const batch of splitIntoBatches(items, ITEMS_PER_CLOCK_CHECK)) {
    batch.forEach(visit);
    await yieldIfDue();
  }
}
