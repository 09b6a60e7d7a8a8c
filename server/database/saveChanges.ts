import {COLLECTION_NAMES} from '../../domain/core/collections';
import type {RecordChange} from '../../domain/core/recordChanges';
import {assignNumbers} from './assignNumbers';
import {buildAuditStatements, type ChangeOrigin} from './audit';
import {runChangeStatements, type ChangeStatement} from './runChangeStatements';
import type {Transaction} from './transaction';
import {buildRowStatements} from './writeRows';

/**
 * Saves and audits `changes`, and returns them with their assigned numbers.
 * `extraStatements` share their round trip.
 */
export async function saveChanges(
  {database, keyring}: Transaction,
  changes: readonly RecordChange[],
  origin: ChangeOrigin,
  extraStatements: readonly ChangeStatement[] = [],
): Promise<RecordChange[]> {
  const savedChanges: RecordChange[] = [];
  const statements: ChangeStatement[] = [];
  for (const collection of COLLECTION_NAMES) {
    const ownChanges = changes.filter(item => item.collection === collection);
    if (ownChanges.length === 0) {
      continue;
    }
    const updates = ownChanges.filter(change => change.previous);
    const updatedRecords = updates.map(change => change.record);
    const newRecords = await assignNumbers(
      database,
      collection,
      ownChanges.flatMap(({previous, record}) => (previous ? [] : [record])),
    );
    // Updates go first, because one may free a unique value that an insert takes.
    statements.push(
      ...buildRowStatements('update', collection, updatedRecords, keyring),
      ...buildRowStatements('insert', collection, newRecords, keyring),
    );
    savedChanges.push(
      ...updates,
      ...newRecords.map(record => ({collection, record, previous: null})),
    );
  }
  await runChangeStatements(database, [
    ...statements,
    ...buildAuditStatements(savedChanges, origin),
    ...extraStatements,
  ]);
  return savedChanges;
}
