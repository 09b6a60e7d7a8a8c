/** The working set of domain/sync/workingSet.ts, as SQL conditions. */
import {sql} from 'kysely';
import {
  getCollection,
  type CollectionName,
  type RecordSet,
} from '../../domain/core/collections';
import type {Actor} from '../../domain/core/permissions';
import {PARENT_COLLECTIONS} from '../../domain/history/parents';
import {getExpiryRule} from '../../domain/sync/workingSet';
import {
  joinConditions,
  matchAny,
  toColumn,
  type Condition,
} from '../database/conditions';
import type {RecordStore} from '../database/recordStore';
import {RECORD_TABLES} from '../database/recordTables';

export function matchExpired(
  collection: CollectionName,
  now: string,
): Condition {
  const rule = getExpiryRule(collection, now);
  return rule ? sql`${toColumn(rule.field)} < ${rule.cutoff}` : sql`false`;
}

export function matchWorkingSet(
  collection: CollectionName,
  now: string,
): Condition {
  if (getCollection(collection).retention !== 'with-parent') {
    return sql`(${matchExpired(collection, now)}) is not true`;
  }
  const conditions = Object.values(PARENT_COLLECTIONS).map(
    parent => sql`not exists (
      select from ${RECORD_TABLES[parent].identifier} parent
      where parent.id = parent_id and ${matchExpired(parent, now)})`,
  );
  return joinConditions(conditions, 'and');
}

/** The history and attachments of tickets and feasibility requests. */
export async function readChildRecords(
  records: RecordStore,
  actor: Actor,
  parents: readonly {id: string}[],
): Promise<RecordSet> {
  const parentIds = parents.map(parent => parent.id);
  const query = {where: [matchAny('parentId', parentIds)]};
  const [history, attachments] = await Promise.all([
    records.selectReadable(actor, 'history', query),
    records.selectReadable(actor, 'attachments', query),
  ]);
  return {history, attachments};
}

export function omitEmptyCollections(recordSet: RecordSet): RecordSet {
  return Object.fromEntries(
    Object.entries(recordSet).filter(([, records]) => records.length > 0),
  );
}
