/**
 * A shard's fingerprints tell which values its filter fields cannot hold, so
 * that a lookup by field reads a few shards and not all of them. Each field has
 * one text with the distinct fingerprints of its values.
 */
import {getCollection} from '../../../domain/core/collections';
import type {Shard} from '../../../domain/sync/endpoints';
import {ShardIndex} from './ShardIndex';

/** Ids and serials differ most at their end. About 3% of shards match an id by chance. */
const FINGERPRINT_LENGTH = 4;

export type FingerprintsByField = Record<string, string>;

function getFingerprint(value: unknown): string {
  return String(value).slice(-FINGERPRINT_LENGTH);
}

/** The `FingerprintsByField` of `shard`, as JSON. */
export function encodeFingerprints(shard: Shard): string {
  const {filterFields = []} = getCollection(shard.collection);
  const index = new ShardIndex(shard.index, shard.rowCount);
  const entries = filterFields.map(field => {
    const fingerprints = new Set(index.listValues(field).map(getFingerprint));
    return [field, [...fingerprints].join(' ')];
  });
  return JSON.stringify(Object.fromEntries(entries));
}

/** False only if no row has `value` in `field`. */
export function mayContainValue(
  fingerprints: FingerprintsByField,
  field: string,
  value: unknown,
): boolean {
  return fingerprints[field]?.includes(getFingerprint(value)) ?? true;
}
