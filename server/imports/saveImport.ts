import {COLLECTION_NAMES} from '../../domain/core/collections';
import {stampVersion, type RecordChange} from '../../domain/core/recordChanges';
import {splitIntoBatches} from '../../domain/core/splitIntoBatches';
import type {ChangeOrigin} from '../database/audit';
import {saveChanges} from '../database/saveChanges';
import type {Transaction} from '../database/transaction';
import {BATCH_SIZE} from '../database/writeRows';
import type {ReportProgress} from './progress';

type SaveBatch = (batch: RecordChange[]) => Promise<void>;

/** PostgreSQL fills its indexes faster in id order, and numbers sort faster than text. */
function sortByIdPrefix(changes: RecordChange[]): RecordChange[] {
  return changes
    .map(change => ({
      change,
      prefix: parseInt(change.record.id.slice(0, 6), 16),
    }))
    .sort((left, right) => left.prefix - right.prefix)
    .map(({change}) => change);
}

/**
 * Keeps two batches in flight, so that one is encoded while PostgreSQL stores
 * the other. Both end before an error is thrown, so none follows the rollback.
 */
async function saveOverlapped(batches: RecordChange[][], saveBatch: SaveBatch) {
  const remainingBatches = batches.values();
  const errors: unknown[] = [];
  async function saveRemainingBatches() {
    for (const batch of remainingBatches) {
      await saveBatch(batch).catch(error => errors.push(error));
      if (errors.length > 0) {
        return;
      }
    }
  }
  await Promise.all([saveRemainingBatches(), saveRemainingBatches()]);
  if (errors.length > 0) {
    throw errors[0];
  }
}

export async function saveImport(
  transaction: Transaction,
  changes: RecordChange[],
  origin: ChangeOrigin,
  reportProgress: ReportProgress,
): Promise<void> {
  const now = new Date().toISOString();
  let savedCount = 0;

  async function saveBatch(batch: RecordChange[]) {
    await reportProgress({
      phase: 'saving',
      fraction: savedCount / changes.length,
    });
    const stampedChanges = batch.map(change => stampVersion(change, now));
    await saveChanges(transaction, stampedChanges, origin);
    savedCount += batch.length;
  }

  for (const collection of COLLECTION_NAMES) {
    const ownChanges = changes.filter(item => item.collection === collection);
    const updates = ownChanges.filter(change => change.previous);
    const inserts = sortByIdPrefix(
      ownChanges.filter(change => !change.previous),
    );
    // Updates keep their order, because one may free a unique value for the next.
    for (const batch of splitIntoBatches(updates, BATCH_SIZE)) {
      await saveBatch(batch);
    }
    await saveOverlapped(splitIntoBatches(inserts, BATCH_SIZE), saveBatch);
  }
}
