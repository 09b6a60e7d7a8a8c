import {getItemAt, type DemoContext} from './DemoContext';
import {
  CUSTOMERS_PER_BLOCK,
  getBlockCorner,
  offsetCoordinates,
  TOWN_CENTER,
} from './townGrid';

const POLE_OFFSETS = [
  [0, 0.35],
  [0, 0.7],
  [0.5, 0],
] as const;

/** Adds a splitter box and three poles for each block, and one marker. */
export function generateMapFeatures(demo: DemoContext): void {
  const olts = demo.list('olts');
  const blockCount = Math.ceil(
    demo.list('customers').length / CUSTOMERS_PER_BLOCK,
  );
  const defaults = {note: '', ports: null, oltId: null, removedAt: null};
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    const corner = getBlockCorner(blockIndex);
    const blockNumber = String(blockIndex + 1).padStart(3, '0');
    const olt = getItemAt(olts, blockIndex % olts.length);
    demo.add('map-features', {
      ...defaults,
      ...corner,
      kind: 'cto',
      label: `CTO-${blockNumber}`,
      ports: 16,
      oltId: olt.id,
    });
    POLE_OFFSETS.forEach(([north, east], poleIndex) => {
      demo.add('map-features', {
        ...defaults,
        ...offsetCoordinates(corner, north, east),
        kind: 'pole',
        label: `P-${blockNumber}-${poleIndex + 1}`,
      });
    });
  }
  demo.add('map-features', {
    ...defaults,
    ...offsetCoordinates(TOWN_CENTER, -0.5, 0),
    kind: 'marker',
    label: 'Low cable',
    note: 'The span sags over the bus stop. Raise it on the next visit.',
  });
}
