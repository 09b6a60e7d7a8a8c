/** Inserts and updates rows in bulk, each batch as one JSON parameter. */
import {sql} from 'kysely';
import type {AnyRecord, CollectionName} from '../../domain/core/collections';
import {encodeRow, RECORD_TABLES, type RecordTable} from './recordTables';
import type {DatabaseAccess} from './transaction';

/** Bounds the time for which encoding one statement blocks the event loop. */
const BATCH_SIZE = 1000;

/** An identity column, filled from its sequence when a new record has null. */
export const NUMBER_COLUMN = 'number';

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    batches.push(items.slice(start, start + BATCH_SIZE));
  }
  return batches;
}

export function hasNumberColumn(table: RecordTable): boolean {
  return table.columns.some(({name}) => name === NUMBER_COLUMN);
}

function buildInsert(
  {keyring}: DatabaseAccess,
  table: RecordTable,
  records: readonly AnyRecord[],
) {
  const rows = records.map(record => encodeRow(table, record, keyring));
  const names = table.columns.map(({name}) => `"${name}"`);
  const values = table.columns.map(({name}) =>
    name === NUMBER_COLUMN
      ? `coalesce("${name}", nextval('${table.name}_${name}_seq'))`
      : `"${name}"`,
  );
  return sql`
    insert into ${table.identifier} (${sql.raw(names.join(', '))})
    select ${sql.raw(values.join(', '))}
    from json_populate_recordset(
      null::${table.identifier}, ${JSON.stringify(rows)})`;
}

/** Inserts one batch, and returns it with the numbers that the server assigned. */
export async function insertRows(
  access: DatabaseAccess,
  collection: CollectionName,
  records: readonly AnyRecord[],
): Promise<readonly AnyRecord[]> {
  const table = RECORD_TABLES[collection];
  const insert = buildInsert(access, table, records);
  if (!hasNumberColumn(table)) {
    await insert.execute(access.database);
    return records;
  }
  const {rows} = await sql<{id: string; number: number}>`
    ${insert} returning id, number`.execute(access.database);
  const numbers = new Map(rows.map(({id, number}) => [id, number]));
  return records.map(record => ({...record, number: numbers.get(record.id)}));
}

/** Replaces one batch of existing rows. An upsert always uses the primary key's index. */
export async function updateRows(
  access: DatabaseAccess,
  collection: CollectionName,
  records: readonly AnyRecord[],
): Promise<void> {
  const table = RECORD_TABLES[collection];
  const assignments = table.columns
    .filter(({name}) => name !== 'id' && name !== NUMBER_COLUMN)
    .map(({name}) => `"${name}" = excluded."${name}"`);
  await sql`
    ${buildInsert(access, table, records)}
    on conflict (id) do update set ${sql.raw(assignments.join(', '))}
  `.execute(access.database);
}
