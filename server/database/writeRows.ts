/** Statements that insert and update rows in bulk, each batch as one JSON parameter. */
import {
  COLLECTION_NAMES,
  type AnyRecord,
  type CollectionName,
} from '../../domain/core/collections';
import {splitIntoBatches} from '../../domain/core/splitIntoBatches';
import type {Keyring} from '../config/keyring';
import {encodeRow, RECORD_TABLES, type RecordTable} from './recordTables';
import type {ChangeStatement} from './runChangeStatements';

/** Bounds the time for which encoding one statement blocks the event loop. */
export const BATCH_SIZE = 1000;

function buildStatementTexts(table: RecordTable) {
  const names = table.columns.map(({name}) => `"${name}"`).join(', ');
  const assignments = table.columns
    .filter(({name}) => name !== 'id')
    .map(({name}) => `"${name}" = excluded."${name}"`)
    .join(', ');
  const insert = `
    insert into ${table.name} (${names})
    select ${names} from json_populate_recordset(null::${table.name}, $1)`;
  return {
    insert,
    // An upsert always uses the primary key's index.
    update: `${insert} on conflict (id) do update set ${assignments}`,
  };
}

type StatementTexts = ReturnType<typeof buildStatementTexts>;

const STATEMENT_TEXTS = Object.fromEntries(
  COLLECTION_NAMES.map(name => [
    name,
    buildStatementTexts(RECORD_TABLES[name]),
  ]),
) as Record<CollectionName, StatementTexts>;

/** One statement for each batch of `records`. An update replaces whole rows. */
export function buildRowStatements(
  operation: keyof StatementTexts,
  collection: CollectionName,
  records: readonly AnyRecord[],
  keyring: Keyring,
): ChangeStatement[] {
  const table = RECORD_TABLES[collection];
  return splitIntoBatches(records, BATCH_SIZE).map(batch => ({
    table: table.name,
    text: STATEMENT_TEXTS[collection][operation],
    values: [
      JSON.stringify(batch.map(record => encodeRow(table, record, keyring))),
    ],
  }));
}
