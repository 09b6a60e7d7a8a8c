/** The demo town is a square grid of blocks, each served by one splitter box. */
import type {Coordinates} from '../../domain/core/geo';
import {getItemAt, type DemoContext} from './DemoContext';

export const TOWN_CENTER: Coordinates = {lat: -23.55052, lng: -46.63331};
export const BLOCK_DEGREES = 0.0016;
export const CUSTOMERS_PER_BLOCK = 10;

/** Repeats across the town. Every prefix averages at least `CUSTOMERS_PER_BLOCK`. */
const BLOCK_CUSTOMER_COUNTS = [10, 10, 10, 16, 4, 14, 7, 9];

const CONNECTIONS = BLOCK_CUSTOMER_COUNTS.flatMap((count, blockOffset) =>
  Array.from({length: count}, (_, index) => ({blockOffset, port: index + 1})),
);

/** The block of customer `customerIndex`, and their port in its splitter box. */
export function locateCustomer(customerIndex: number) {
  const cycleIndex = Math.floor(customerIndex / CONNECTIONS.length);
  const {blockOffset, port} = getItemAt(
    CONNECTIONS,
    customerIndex % CONNECTIONS.length,
  );
  return {
    blockIndex: cycleIndex * BLOCK_CUSTOMER_COUNTS.length + blockOffset,
    port,
  };
}

export function offsetCoordinates(
  {lat, lng}: Coordinates,
  northBlocks: number,
  eastBlocks: number,
): Coordinates {
  return {
    lat: Number((lat + northBlocks * BLOCK_DEGREES).toFixed(6)),
    lng: Number((lng + eastBlocks * BLOCK_DEGREES).toFixed(6)),
  };
}

/** Maps 0, 1, 2, 3, 4 to 0, 1, -1, 2, -2, so that the grid grows around the center. */
function toSignedOffset(index: number): number {
  return index % 2 === 1 ? (index + 1) / 2 : -index / 2;
}

/** The street corner of block `blockIndex`. Blocks fill ever larger squares. */
export function getBlockCorner(blockIndex: number): Coordinates {
  const ring = Math.floor(Math.sqrt(blockIndex));
  const indexInRing = blockIndex - ring * ring;
  const row = Math.min(indexInRing, ring);
  const column = Math.min(2 * ring - indexInRing, ring);
  return offsetCoordinates(
    TOWN_CENTER,
    toSignedOffset(row),
    toSignedOffset(column),
  );
}

export function pickPositionInBlock(
  demo: DemoContext,
  blockIndex: number,
): Coordinates {
  return offsetCoordinates(
    getBlockCorner(blockIndex),
    demo.pickInteger(-45, 45) / 100,
    demo.pickInteger(-45, 45) / 100,
  );
}
