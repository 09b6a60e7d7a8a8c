import {
  getCollection,
  type AnyRecord,
  type CollectionName,
} from '../../domain/core/collections';
import {
  listChangedFields,
  type RecordChange,
} from '../../domain/core/recordChanges';
import {splitIntoBatches} from '../../domain/core/splitIntoBatches';
import type {ChangeStatement} from './runChangeStatements';
import type {AuditValues} from './tables';
import {BATCH_SIZE} from './writeRows';

export const MASKED_VALUE = '********';

const INSERT_ENTRIES = `
  insert into audit_entries
    (operator_id, action, collection, record_id, before, after)
  select $1, $2, collection, record_id, before, after
  from json_populate_recordset(null::audit_entries, $3)`;

export interface ChangeOrigin {
  /** The name of the write, job or command. */
  action: string;
  /** Null when no operator asked for the change. */
  operatorId: string | null;
}

/** A recording route changes these on every sync, and its points are already a log. */
const UNAUDITED_FIELDS: Partial<Record<CollectionName, readonly string[]>> = {
  routes: getCollection('routes').machineFields,
  'route-segments': Object.keys(getCollection('route-segments').schema.shape),
};

function listAuditedFields({
  collection,
  previous,
  record,
}: RecordChange): string[] {
  const fields = previous
    ? listChangedFields(previous, record)
    : Object.keys(record).filter(name => name !== 'id' && name !== 'updatedAt');
  return fields.filter(name => !UNAUDITED_FIELDS[collection]?.includes(name));
}

function buildAuditRows(change: RecordChange) {
  const {collection, previous, record} = change;
  const {secretFields = []} = getCollection(collection);
  const fields = listAuditedFields(change);
  if (fields.length === 0) {
    return [];
  }
  function selectValues(source: AnyRecord): AuditValues {
    const values: AuditValues = {};
    for (const field of fields) {
      values[field] = secretFields.includes(field)
        ? MASKED_VALUE
        : source[field] ?? null;
    }
    return values;
  }
  return [
    {
      collection,
      record_id: record.id,
      before: previous && selectValues(previous),
      after: selectValues(record),
    },
  ];
}

/** Statements that add an audit entry for each record in `changes` whose values differ. */
export function buildAuditStatements(
  changes: readonly RecordChange[],
  {action, operatorId}: ChangeOrigin,
): ChangeStatement[] {
  return splitIntoBatches(changes, BATCH_SIZE).map(batch => ({
    table: 'audit_entries',
    text: INSERT_ENTRIES,
    values: [operatorId, action, JSON.stringify(batch.flatMap(buildAuditRows))],
  }));
}
