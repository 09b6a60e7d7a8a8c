import {setImmediate} from 'node:timers/promises';

const TIME_SLICE_MS = 10;

/** Visits `items` in order, and yields to the event loop after each time slice. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<void> {
  let sliceStart = performance.now();
  for (const [index, item] of items.entries()) {
    visitItem(item, index);
    if (performance.now() - sliceStart > TIME_SLICE_MS) {
      await onProgress?.(index / items.length);
      await setImmediate();
      sliceStart = performance.now();
    }
  }
}
