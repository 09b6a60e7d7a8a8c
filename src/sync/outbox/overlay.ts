/**
 * The overlay is what the queued changes would do to the cache. It is derived
 * and never stored, so a change that leaves the queue needs no rollback.
 */
import {
  toRecordKey,
  type AnyRecord,
  type CollectionName,
  type RecordEntry,
  type RecordKey,
} from '../../../domain/core/collections';
import type {RecordOverlay} from '../cache/RecordCache';
import type {PendingChange, Queue} from './PendingChange';

/** The result of one change's rule. */
export interface Layer {
  changeId: string;
  entries: RecordEntry[];
  referencedKeys: RecordKey[];
}

export interface Overlay {
  layers: readonly Layer[];
  records: RecordOverlay;
}

/** Resolves to undefined when the rule now refuses the change. */
type RerunRule = (
  change: PendingChange,
  records: RecordOverlay,
) => Promise<Layer | undefined>;

export const EMPTY_OVERLAY: Overlay = {layers: [], records: new Map()};

export function getEntryKey({collection, record}: RecordEntry): RecordKey {
  return toRecordKey(collection, record.id);
}

/** A collection with the same records as in `previous` keeps its map, and so its memoized reads. */
export function createOverlay(
  layers: readonly Layer[],
  previous: Overlay,
): Overlay {
  const merged = new Map<CollectionName, Map<string, AnyRecord>>();
  for (const {collection, record} of layers.flatMap(layer => layer.entries)) {
    const recordsById = merged.get(collection) ?? new Map();
    merged.set(collection, recordsById.set(record.id, record));
  }
  const records = new Map(
    Array.from(merged, ([collection, recordsById]) => {
      const previousById = previous.records.get(collection);
      const isUnchanged =
        previousById?.size === recordsById.size &&
        [...recordsById].every(([id, row]) => previousById.get(id) === row);
      return [collection, isUnchanged ? previousById : recordsById];
    }),
  );
  return {layers, records};
}

/**
 * The overlay of `queue`. Only the rules that touched one of `changedKeys`, or
 * a record of a layer that changed, run again. Conflicts have no layer.
 */
export async function rebuildOverlay(
  previous: Overlay,
  queue: Queue,
  changedKeys: RecordKey[],
  rerunRule: RerunRule,
): Promise<Overlay> {
  const changes = queue.filter(change => change.status !== 'conflict');
  const changeIds = new Set(changes.map(change => change.id));
  const previousLayers = new Map(
    previous.layers.map(layer => [layer.changeId, layer]),
  );
  const staleKeys = new Set(changedKeys);
  const markStale = (layer?: Layer) =>
    layer?.entries.forEach(entry => staleKeys.add(getEntryKey(entry)));
  const isStale = ({referencedKeys, entries}: Layer) =>
    [...referencedKeys, ...entries.map(getEntryKey)].some(key =>
      staleKeys.has(key),
    );

  previous.layers
    .filter(layer => !changeIds.has(layer.changeId))
    .forEach(markStale);
  const layers: Layer[] = [];
  for (const change of changes) {
    let layer = previousLayers.get(change.id);
    if (!layer || isStale(layer)) {
      markStale(layer);
      layer = await rerunRule(change, createOverlay(layers, previous).records);
      markStale(layer);
    }
    if (layer) {
      layers.push(layer);
    }
  }
  return createOverlay(layers, previous);
}

export function listChangedCollections(
  previous: Overlay,
  next: Overlay,
): CollectionName[] {
  const names = new Set([...previous.records.keys(), ...next.records.keys()]);
  return [...names].filter(
    name => previous.records.get(name) !== next.records.get(name),
  );
}
