import {COLLECTION_NAMES} from '../../domain/core/collections';
import type {RecordChange} from '../../domain/core/recordChanges';
import {splitIntoBatches} from '../../domain/core/splitIntoBatches';
import {insertAuditEntries, type ChangeOrigin} from './audit';
import type {Transaction} from './transaction';
import {insertRows, BATCH_SIZE, updateRows} from './writeRows';

/** Saves and audits `changes`, and returns them with their assigned numbers. */
export async function saveChanges(
  transaction: Transaction,
  changes: readonly RecordChange[],
  origin: ChangeOrigin,
): Promise<RecordChange[]> {
  const savedChanges: RecordChange[] = [];
  for (const collection of COLLECTION_NAMES) {
    const ownChanges = changes.filter(item => item.collection === collection);
    const updates = ownChanges.filter(change => change.previous);
    const inserts = ownChanges.filter(change => !change.previous);
    // Updates go first, because one may free a unique value that an insert takes.
    for (const batch of splitIntoBatches(updates, BATCH_SIZE)) {
      const records = batch.map(change => change.record);
      await updateRows(transaction, collection, records);
      savedChanges.push(...batch);
    }
    for (const batch of splitIntoBatches(inserts, BATCH_SIZE)) {
      const records = batch.map(change => change.record);
      for (const record of await insertRows(transaction, collection, records)) {
        savedChanges.push({collection, record, previous: null});
      }
    }
  }
  await insertAuditEntries(transaction.database, savedChanges, origin);
  return savedChanges;
}
