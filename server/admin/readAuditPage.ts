import {sql} from 'kysely';
import type {z} from 'zod';
import type {AuditEntry, listAuditEntries} from '../../domain/admin/endpoints';
import {
  COLLECTION_NAMES,
  getCollection,
  toRecordKey,
  type CollectionName,
  type RecordKey,
} from '../../domain/core/collections';
import type {EndpointOutput} from '../../domain/core/defineEndpoint';
import type {Actor} from '../../domain/core/permissions';
import {
  canReadCollection,
  joinConditions,
  matchAny,
  matchField,
  matchReadScope,
  type Condition,
} from '../database/conditions';
import {RECORD_TABLES} from '../database/recordTables';
import type {AuditValues} from '../database/tables';
import type {DatabaseAccess} from '../database/transaction';

type AuditQuery = z.output<typeof listAuditEntries.input>;

/** By-products of other changes and GPS uploads, listed only when `collection` names them. */
const SECONDARY_COLLECTIONS: readonly CollectionName[] = [
  'history',
  'contracts',
  'stock-units',
  'routes',
  'route-segments',
  'notifications',
];

const PRIMARY_COLLECTIONS = COLLECTION_NAMES.filter(
  name => !SECONDARY_COLLECTIONS.includes(name),
);

const LABEL_FIELDS = [
  'name',
  'label',
  'number',
  'plan',
  'customerId',
  'serviceId',
  'productId',
  'parentType',
  'parentId',
];

function filterFields(
  values: AuditValues,
  isIncluded: (field: string) => boolean,
): AuditValues {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => isIncluded(field)),
  );
}

/** The entries of `collection` whose record `actor` may read now. */
function matchReadableEntries(
  actor: Actor,
  collection: CollectionName,
): Condition {
  const isInCollection = matchField('collection', collection);
  if (getCollection(collection).getReadScope(actor) === 'all') {
    return isInCollection;
  }
  return sql`${isInCollection} and exists (
    select from ${RECORD_TABLES[collection].identifier} record
    where record.id = audit_entries.record_id
      and ${matchReadScope(actor, collection)})`;
}

function buildFilter(actor: Actor, query: AuditQuery): Condition {
  const {collection, recordId, operatorId, after} = query;
  const scopes = (collection ? [collection] : PRIMARY_COLLECTIONS)
    .filter(name => canReadCollection(actor, name))
    .map(name => matchReadableEntries(actor, name));
  const conditions = [joinConditions(scopes, 'or')];
  if (recordId) {
    conditions.push(matchField('recordId', recordId));
  }
  if (operatorId) {
    conditions.push(matchField('operatorId', operatorId));
  }
  if (after) {
    conditions.push(sql`id < ${after}`);
  }
  return joinConditions(conditions, 'and');
}

async function readLabelFields(
  {records}: DatabaseAccess,
  actor: Actor,
  entries: readonly Pick<AuditEntry, 'collection' | 'recordId'>[],
): Promise<Map<RecordKey, AuditValues>> {
  const labelFields = new Map<RecordKey, AuditValues>();
  const ids = entries.map(entry => entry.recordId);
  for (const collection of new Set(entries.map(entry => entry.collection))) {
    const matches = await records.selectReadable(actor, collection, {
      where: [matchAny('id', ids)],
    });
    for (const record of matches) {
      labelFields.set(
        toRecordKey(collection, record.id),
        filterFields(record, field => LABEL_FIELDS.includes(field)),
      );
    }
  }
  return labelFields;
}

/** Limited to the rows and fields that `actor` may read. Secrets were masked when stored. */
export async function readAuditPage(
  access: DatabaseAccess,
  actor: Actor,
  query: AuditQuery,
): Promise<EndpointOutput<typeof listAuditEntries>> {
  const rows = await access.database
    .selectFrom('auditEntries')
    .selectAll()
    .where(sql<boolean>`${buildFilter(actor, query)}`)
    .orderBy('id', 'desc')
    .limit(query.limit + 1)
    .execute();
  const entries = rows.slice(0, query.limit);
  const labelFields = await readLabelFields(access, actor, entries);

  const items = entries.map(entry => {
    const {collection, recordId, before, after} = entry;
    const hiddenFields = getCollection(collection).listHiddenFields?.(actor);
    const isVisible = (field: string) => !hiddenFields?.includes(field);
    return {
      ...entry,
      labelFields: labelFields.get(toRecordKey(collection, recordId)) ?? {},
      before: before && filterFields(before, isVisible),
      after: filterFields(after, isVisible),
    };
  });
  const hasMore = rows.length > entries.length;
  return {items, next: hasMore ? entries.at(-1)?.id ?? null : null};
}
