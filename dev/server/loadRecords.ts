import {sql} from 'kysely';
import {
  COLLECTION_NAMES,
  type AnyRecord,
  type RecordSet,
} from '../../domain/core/collections';
import {RECORD_TABLES} from '../../server/database/recordTables';
import {
  runTransaction,
  type DatabaseAccess,
} from '../../server/database/transaction';
import {insertRows} from './insertRows';

/** A load of this many rows is worth fresh planner statistics. */
const ANALYZE_THRESHOLD = 1000;

/** Inserts `recordSet` as it is, in one transaction, without rules or audit. */
export async function loadRecords(
  access: DatabaseAccess,
  recordSet: RecordSet,
): Promise<void> {
  await runTransaction(access, async transaction => {
    for (const collection of COLLECTION_NAMES) {
      const records: AnyRecord[] = recordSet[collection] ?? [];
      const table = RECORD_TABLES[collection];
      await insertRows(transaction, collection, records);
      if (records.some(record => 'number' in record)) {
        await sql`
          select setval(pg_get_serial_sequence(${table.name}, 'number'), max(number))
          from ${table.identifier}`.execute(transaction.database);
      }
      if (records.length >= ANALYZE_THRESHOLD) {
        await sql`analyze ${table.identifier}`.execute(transaction.database);
      }
    }
  });
}
