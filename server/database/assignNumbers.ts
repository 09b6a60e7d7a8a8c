import type {AnyRecord, CollectionName} from '../../domain/core/collections';
import {RECORD_TABLES} from './recordTables';
import {runStatement} from './runStatement';
import type {Database} from './tables';

/** Gives each record whose `number` is null the next value of its table's sequence. */
export async function assignNumbers(
  database: Database,
  collection: CollectionName,
  records: readonly AnyRecord[],
): Promise<readonly AnyRecord[]> {
  const count = records.filter(({number}) => number === null).length;
  if (count === 0) {
    return records;
  }
  const rows = await runStatement<{number: number}>(
    database,
    `select nextval('${RECORD_TABLES[collection].name}_number_seq') as number
     from generate_series(1, $1)`,
    [count],
  );
  return records.map(record =>
    record.number === null ? {...record, ...rows.shift()} : record,
  );
}
