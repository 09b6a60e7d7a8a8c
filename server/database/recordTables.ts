/** Maps each collection to its table: one snake_case column per field. */
import {sql, type RawBuilder} from 'kysely';
import type {z} from 'zod';
import {
  COLLECTION_NAMES,
  getCollection,
  type AnyRecord,
  type CollectionName,
} from '../../domain/core/collections';
import type {Keyring} from '../config/keyring';

export interface RecordTable {
  name: string;
  identifier: RawBuilder<unknown>;
  columns: {field: string; name: string}[];
  /** The select list that names each column after its field. */
  selection: string;
  secretFields: readonly string[];
  /** Fields that are absent from a record, not null, when the column is NULL. */
  omittableFields: string[];
}

export function toSqlName(name: string): string {
  return name.replace(/-|(?=[A-Z])/g, '_').toLowerCase();
}

function describeTable(collection: CollectionName): RecordTable {
  const {schema, secretFields = []} = getCollection(collection);
  const fieldSchemas = Object.entries<z.ZodType>(schema.shape);
  const columns = fieldSchemas.map(([field]) => ({
    field,
    name: toSqlName(field),
  }));
  return {
    name: toSqlName(collection),
    identifier: sql.table(toSqlName(collection)),
    columns,
    selection: columns
      .map(({field, name}) => `"${name}" as "${field}"`)
      .join(', '),
    secretFields,
    omittableFields: fieldSchemas
      .filter(
        ([, fieldSchema]) =>
          fieldSchema.safeParse(undefined).success &&
          !fieldSchema.safeParse(null).success,
      )
      .map(([field]) => field),
  };
}

export const RECORD_TABLES = Object.fromEntries(
  COLLECTION_NAMES.map(collection => [collection, describeTable(collection)]),
) as Record<CollectionName, RecordTable>;

/** The column values of `record`, with its secrets encrypted. A null is left out, so PostgreSQL parses less. */
export function encodeRow(
  {columns, secretFields}: RecordTable,
  record: AnyRecord,
  keyring: Keyring,
): Record<string, unknown> {
  const row: Record<string, unknown> = {};
  for (const {field, name} of columns) {
    const value = record[field];
    row[name] =
      typeof value === 'string' && secretFields.includes(field)
        ? keyring.encrypt(value)
        : value ?? undefined;
  }
  return row;
}

/** Turns a row of `selection` into a record, in place. */
export function decodeRow(
  {secretFields, omittableFields}: RecordTable,
  row: AnyRecord,
  keyring: Keyring,
): AnyRecord {
  for (const field of secretFields) {
    const value = row[field];
    // A discarded secret is empty: an absent field would mean that it is hidden.
    row[field] = typeof value === 'string' ? keyring.decrypt(value) : '';
  }
  for (const field of omittableFields) {
    if (row[field] === null) {
      delete row[field];
    }
  }
  return row;
}
