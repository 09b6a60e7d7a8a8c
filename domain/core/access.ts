/** Applies the declared read scopes and hidden fields to records. */
import {
  buildRecordSet,
  getCollection,
  type AnyRecord,
  type CollectionName,
  type RecordEntry,
  type RecordSet,
} from './collections';
import type {Actor} from './permissions';

export function canReadRecord(
  actor: Actor,
  collection: CollectionName,
  record: AnyRecord,
): boolean {
  const scope = getCollection(collection).getReadScope(actor);
  if (typeof scope === 'string') {
    return scope === 'all';
  }
  return scope.values.some(value => value === record[scope.field]);
}

export function omitHiddenFields<Item extends AnyRecord>(
  actor: Actor,
  collection: CollectionName,
  record: Item,
): Item {
  const hiddenFields =
    getCollection(collection).listHiddenFields?.(actor) ?? [];
  if (hiddenFields.length === 0) {
    return record;
  }
  return Object.fromEntries(
    Object.entries(record).filter(([field]) => !hiddenFields.includes(field)),
  ) as Item;
}

/** The rows and fields of `entries` that `actor` may read. */
export function selectReadableRecords(
  actor: Actor,
  entries: readonly RecordEntry[],
): RecordSet {
  return buildRecordSet(
    entries
      .filter(({collection, record}) =>
        canReadRecord(actor, collection, record),
      )
      .map(({collection, record}) => ({
        collection,
        record: omitHiddenFields(actor, collection, record),
      })),
  );
}
