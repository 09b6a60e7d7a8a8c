import type {AnyRecord, CollectionName} from '../../domain/core/collections';
import {splitIntoBatches} from '../../domain/core/splitIntoBatches';
import {assignNumbers} from '../../server/database/assignNumbers';
import {runChangeStatements} from '../../server/database/runChangeStatements';
import type {DatabaseAccess} from '../../server/database/transaction';
import {BATCH_SIZE, buildRowStatements} from '../../server/database/writeRows';

/** Inserts `records` without rules or audit. */
export async function insertRows(
  {database, keyring}: DatabaseAccess,
  collection: CollectionName,
  records: readonly AnyRecord[],
): Promise<void> {
  for (const batch of splitIntoBatches(records, BATCH_SIZE)) {
    const numberedRecords = await assignNumbers(database, collection, batch);
    await runChangeStatements(
      database,
      buildRowStatements('insert', collection, numberedRecords, keyring),
    );
  }
}
