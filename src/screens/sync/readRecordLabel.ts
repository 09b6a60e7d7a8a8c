import type {CollectionName} from '../../../domain/core/collections';
import {
  PARENT_COLLECTIONS,
  type ParentType,
} from '../../../domain/history/parents';
import {joinFacts} from '../../i18n/joinFacts';
import type {LocalReader} from '../../sync/cache/LocalReader';

/** The collection that each reference field points to. A record is named after the first it has. */
export const REFERENCE_FIELDS: Record<string, CollectionName> = {
  customerId: 'customers',
  serviceId: 'services',
  productId: 'products',
  ticketId: 'tickets',
  ctoId: 'map-features',
  oltId: 'olts',
  assigneeId: 'operators',
  operatorId: 'operators',
  groupId: 'permission-groups',
  stockGroupId: 'stock-groups',
  toGroupId: 'stock-groups',
  fromGroupId: 'stock-groups',
};

type Fields = Record<string, unknown>;

function findOwner(fields: Fields): [CollectionName, string] | undefined {
  if (typeof fields.parentId === 'string') {
    return [
      PARENT_COLLECTIONS[fields.parentType as ParentType],
      fields.parentId,
    ];
  }
  const reference = Object.entries(REFERENCE_FIELDS).find(
    ([field]) => fields[field],
  );
  return reference && [reference[1], String(fields[reference[0]])];
}

/**
 * What people call a record: its own name, or its owner's with its number or
 * plan, as in "Camila Núñez · #1042". `fallbackFields` stand in for a record
 * that is not on the device, such as one whose creation failed.
 */
export async function readRecordLabel(
  reader: LocalReader,
  collection: CollectionName,
  id: string,
  fallbackFields: Fields = {},
): Promise<string> {
  const fields: Fields = (await reader.get(collection, id)) ?? fallbackFields;
  const ownName = fields.name ?? fields.label;
  if (ownName) {
    return String(ownName);
  }
  const owner = findOwner(fields);
  const ownerLabel = owner && (await readRecordLabel(reader, ...owner));
  const detail = fields.number
    ? `#${fields.number}`
    : String(fields.plan ?? '');
  return joinFacts(ownerLabel, detail);
}
