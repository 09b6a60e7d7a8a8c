import {createActor} from '../../domain/admin/records';
import {selectReadableRecords} from '../../domain/core/access';
import {getCollection, type RecordEntry} from '../../domain/core/collections';
import type {Actor} from '../../domain/core/permissions';
import type {CacheUpdate} from './cache/RecordCache';
import type {Profile} from './session';

function hasEveryReadableField(
  actor: Actor,
  {collection, record}: RecordEntry,
): boolean {
  const {listHiddenFields = () => []} = getCollection(collection);
  const hiddenFields: readonly string[] = listHiddenFields(actor);
  const restrictedFields = listHiddenFields({...actor, permissions: []});
  return restrictedFields.every(
    field => field in record || hiddenFields.includes(field),
  );
}

/**
 * Limits records from outside a pull to the permissions that the cache was
 * pulled with. If the permissions change and change back between two pulls, the
 * cursor stays valid, so no pull would correct a record that was read meanwhile.
 */
export function selectCacheableRecords(
  {operator, group}: Profile,
  entries: RecordEntry[],
): CacheUpdate {
  const actor = createActor(operator, group);
  const completeEntries = entries.filter(entry =>
    hasEveryReadableField(actor, entry),
  );
  return {changed: selectReadableRecords(actor, completeEntries)};
}
