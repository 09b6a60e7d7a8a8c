/** The manifest names the stored values of the cache. Writing it commits them. */
import {
  getCollection,
  type CollectionName,
} from '../../../domain/core/collections';
import {deriveId} from '../../../domain/core/ids';
import {listSummaryFields} from '../../../domain/sync/encodeShards';
import {SYNCED_COLLECTIONS} from '../../../domain/sync/workingSet';
import type {CollectionDescriptor} from './StoredCollection';

/** Increment when the shard, journal or search-key format changes. */
const CACHE_FORMAT_VERSION = 1;

/** Differs whenever the format or a record type does, which rebuilds the cache. */
const CACHE_FORMAT_ID = deriveId(
  String(CACHE_FORMAT_VERSION),
  ...SYNCED_COLLECTIONS.flatMap(name => [
    name,
    ...Object.keys(getCollection(name).schema.shape),
    ...listSummaryFields(name),
  ]),
);

export interface Manifest {
  cursor: string | null;
  nextValueId: number;
  /** Changes with each reset, which invalidates the stored query results. */
  generation: string;
  collections: [CollectionName, CollectionDescriptor][];
}

export function serializeManifest(manifest: Manifest): string {
  return JSON.stringify({formatId: CACHE_FORMAT_ID, ...manifest});
}

/** Returns null for a manifest that is absent, unreadable or of another format. */
export function parseManifest(
  text: string | null | undefined,
): Manifest | null {
  try {
    const manifest = JSON.parse(text ?? '{}');
    return manifest.formatId === CACHE_FORMAT_ID ? manifest : null;
  } catch {
    return null;
  }
}
