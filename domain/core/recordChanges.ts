import {
  getCollection,
  type AnyRecord,
  type CollectionName,
  type RecordEntry,
} from './collections';

/** A record after a write, with its state before it (null for a new record). */
export interface RecordChange extends RecordEntry {
  previous: AnyRecord | null;
}

export function listChangedFields(
  previous: AnyRecord,
  record: AnyRecord,
): string[] {
  return Object.keys(record).filter(
    field =>
      field !== 'updatedAt' &&
      JSON.stringify(record[field]) !== JSON.stringify(previous[field]),
  );
}

/** `now`, or one millisecond after `previousVersion` if the clock is not past it. */
function getNextVersion(previousVersion: string, now: string): string {
  return now > previousVersion
    ? now
    : new Date(Date.parse(previousVersion) + 1).toISOString();
}

function hasUserFieldChanges(
  collection: CollectionName,
  previous: AnyRecord,
  record: AnyRecord,
): boolean {
  const {machineFields = []} = getCollection(collection);
  return listChangedFields(previous, record).some(
    field => !machineFields.includes(field),
  );
}

/**
 * Sets `updatedAt` on a changed record. It rises strictly with each edit and
 * stays the same when only machine fields changed as a side effect.
 */
export function stampVersion(
  change: RecordChange,
  now: string,
  {isBaseChecked = false} = {},
): RecordChange {
  const {collection, previous, record} = change;
  if (!previous) {
    return {...change, record: {...record, updatedAt: now}};
  }
  const isEdit =
    isBaseChecked || hasUserFieldChanges(collection, previous, record);
  const updatedAt = isEdit
    ? getNextVersion(previous.updatedAt, now)
    : previous.updatedAt;
  return {...change, record: {...record, updatedAt}};
}
