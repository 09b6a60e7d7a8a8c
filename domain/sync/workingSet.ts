/** The working set: the readable records that a device keeps. */
import {subHours} from 'date-fns/subHours';
import {
  COLLECTION_NAMES,
  getCollection,
  type CollectionName,
} from '../core/collections';

export const SYNCED_COLLECTIONS = COLLECTION_NAMES.filter(
  name => getCollection(name).retention !== 'server-only',
);

/** Later than every instant that the API accepts. */
const END_OF_TIME = '9999-01-01T00:00:00.000Z';

/**
 * A record has left the working set when its `field` holds an instant before
 * `cutoff`. Null for a collection without an age limit of its own.
 */
export function getExpiryRule(
  collection: CollectionName,
  now: string,
): {field: string; cutoff: string} | null {
  const {retention} = getCollection(collection);
  if (typeof retention !== 'object') {
    return null;
  }
  const cutoff =
    retention.days === 0
      ? END_OF_TIME
      : subHours(now, retention.days * 24).toISOString();
  return {field: retention.field, cutoff};
}

/** Builds a test for whether a record of `collection` has left the working set. */
export function createExpiryTest(collection: CollectionName, now: string) {
  const rule = getExpiryRule(collection, now);
  return (record: Record<string, unknown>): boolean => {
    const instant = rule && record[rule.field];
    return (
      rule !== null && typeof instant === 'string' && instant < rule.cutoff
    );
  };
}
