/** Inserts and updates rows in bulk, each batch as one JSON parameter. */
import {
  COLLECTION_NAMES,
  type AnyRecord,
  type CollectionName,
} from '../../domain/core/collections';
import {encodeRow, RECORD_TABLES, type RecordTable} from './recordTables';
import {runStatement} from './runStatement';
import type {DatabaseAccess} from './transaction';

/** Bounds the time for which encoding one statement blocks the event loop. */
export const BATCH_SIZE = 1000;

/** An identity column, filled from its sequence when a new record has null. */
export const NUMBER_COLUMN = 'number';

export function hasNumberColumn(table: RecordTable): boolean {
  return table.columns.some(({name}) => name === NUMBER_COLUMN);
}

function buildStatements(table: RecordTable) {
  const names = table.columns.map(({name}) => `"${name}"`);
  const values = table.columns.map(({name}) =>
    name === NUMBER_COLUMN
      ? `coalesce("${name}", nextval('${table.name}_${name}_seq'))`
      : `"${name}"`,
  );
  const assignments = table.columns
    .filter(({name}) => name !== 'id' && name !== NUMBER_COLUMN)
    .map(({name}) => `"${name}" = excluded."${name}"`);
  const insert = `
    insert into ${table.name} (${names.join(', ')})
    select ${values.join(', ')}
    from json_populate_recordset(null::${table.name}, $1)`;
  return {
    insert: hasNumberColumn(table) ? `${insert} returning id, number` : insert,
    // An upsert always uses the primary key's index.
    update: `${insert} on conflict (id) do update set ${assignments.join(
      ', ',
    )}`,
  };
}

type Statements = ReturnType<typeof buildStatements>;

const STATEMENTS = Object.fromEntries(
  COLLECTION_NAMES.map(name => [name, buildStatements(RECORD_TABLES[name])]),
) as Record<CollectionName, Statements>;

function writeBatch(
  {database, keyring}: DatabaseAccess,
  operation: keyof Statements,
  collection: CollectionName,
  records: readonly AnyRecord[],
): Promise<{id: string; number: number}[]> {
  const table = RECORD_TABLES[collection];
  const rows = records.map(record => encodeRow(table, record, keyring));
  const statement = STATEMENTS[collection][operation];
  return runStatement(database, statement, [JSON.stringify(rows)]);
}

/** Inserts one batch, and returns it with the numbers that the server assigned. */
export async function insertRows(
  access: DatabaseAccess,
  collection: CollectionName,
  records: readonly AnyRecord[],
): Promise<readonly AnyRecord[]> {
  const rows = await writeBatch(access, 'insert', collection, records);
  if (!hasNumberColumn(RECORD_TABLES[collection])) {
    return records;
  }
  const numbers = new Map(rows.map(({id, number}) => [id, number]));
  return records.map(record => ({...record, number: numbers.get(record.id)}));
}

/** Replaces one batch of existing rows. */
export async function updateRows(
  access: DatabaseAccess,
  collection: CollectionName,
  records: readonly AnyRecord[],
): Promise<void> {
  await writeBatch(access, 'update', collection, records);
}
