import {sql, type RawBuilder} from 'kysely';
import {COMPANY_ID, type Company} from '../../domain/admin/records';
import {omitHiddenFields} from '../../domain/core/access';
import type {
  AnyRecord,
  CollectionName,
  RecordOf,
} from '../../domain/core/collections';
import type {Actor} from '../../domain/core/permissions';
import type {RecordReader} from '../../domain/core/RecordReader';
import {MissingRecordError} from '../../domain/core/trackReads';
import type {Keyring} from '../config/keyring';
import {
  canReadCollection,
  joinConditions,
  matchAny,
  matchReadScope,
  toColumn,
  type Condition,
} from './conditions';
import {decodeRow, RECORD_TABLES, toSqlName} from './recordTables';
import {runStatement} from './runStatement';
import type {Database} from './tables';

const LOCK_CLAUSES = {
  wait: 'for no key update',
  nowait: 'for no key update nowait',
};

export type LockMode = keyof typeof LOCK_CLAUSES;

export interface RecordQuery {
  where?: readonly Condition[];
  /** Defaults to `id`. */
  orderBy?: RawBuilder<unknown>;
  limit?: number;
  lock?: LockMode;
  /** Further aliased expressions, which become extra fields of the records. */
  extraSelection?: RawBuilder<unknown>;
}

/** Reads records with their secrets decrypted. Only `selectReadable` applies permissions. */
export interface RecordStore extends RecordReader {
  select<Name extends CollectionName>(
    collection: Name,
    query: RecordQuery,
  ): Promise<RecordOf<Name>[]>;
  /** Like `select`, limited to the rows and fields that `actor` may read. */
  selectReadable<Name extends CollectionName>(
    actor: Actor,
    collection: Name,
    query: RecordQuery,
  ): Promise<RecordOf<Name>[]>;
  /** Like `find`, for any field, and optionally locking the rows. */
  selectByField<Name extends CollectionName>(
    collection: Name,
    field: string,
    value: string | boolean,
    lock?: LockMode,
  ): Promise<RecordOf<Name>[]>;
  getMany<Name extends CollectionName>(
    collection: Name,
    ids: readonly string[],
  ): Promise<RecordOf<Name>[]>;
  /** The distinct values of the text or id `field` in the rows that match `where`. */
  selectDistinct(
    collection: CollectionName,
    field: string,
    where: readonly Condition[],
  ): Promise<string[]>;
  /** Whether more than `rowCount` rows match `where`. */
  hasMoreThan(
    collection: CollectionName,
    where: readonly Condition[],
    rowCount: number,
  ): Promise<boolean>;
  getCompany(): Promise<Company>;
}

export function createRecordStore(
  database: Database,
  keyring: Keyring,
): RecordStore {
  // The select list already names the fields, so rows skip the camelCase plugin.
  const executor = database.withoutPlugins();

  async function select<Name extends CollectionName>(
    collection: Name,
    {where = [], orderBy = sql`id`, limit, lock, extraSelection}: RecordQuery,
  ): Promise<RecordOf<Name>[]> {
    const table = RECORD_TABLES[collection];
    const {rows} = await sql<AnyRecord>`
      select ${sql.raw(table.selection)}
        ${extraSelection ? sql`, ${extraSelection}` : sql``}
      from ${table.identifier}
      where ${joinConditions(where, 'and')}
      order by ${orderBy}
      limit ${limit ?? sql`all`}
      ${sql.raw(lock ? LOCK_CLAUSES[lock] : '')}`.execute(executor);
    return rows.map(row => decodeRow(table, row, keyring) as RecordOf<Name>);
  }

  async function selectByField<Name extends CollectionName>(
    collection: Name,
    field: string,
    value: string | boolean,
    lock?: LockMode,
  ): Promise<RecordOf<Name>[]> {
    const table = RECORD_TABLES[collection];
    const rows = await runStatement<AnyRecord>(
      executor,
      `select ${table.selection} from ${table.name}
       where "${toSqlName(field)}" = $1
       order by id ${lock ? LOCK_CLAUSES[lock] : ''}`,
      [value],
    );
    return rows.map(row => decodeRow(table, row, keyring) as RecordOf<Name>);
  }

  const store: RecordStore = {
    select,
    selectByField,
    async selectReadable(actor, collection, query) {
      if (!canReadCollection(actor, collection)) {
        return [];
      }
      const where = [matchReadScope(actor, collection), ...(query.where ?? [])];
      const records = await select(collection, {...query, where});
      return records.map(record => omitHiddenFields(actor, collection, record));
    },
    get: async (collection, id) =>
      (await selectByField(collection, 'id', id))[0],
    getMany: (collection, ids) =>
      select(collection, {where: [matchAny('id', ids)]}),
    find: selectByField,
    list: collection => select(collection, {}),
    async selectDistinct(collection, field, where) {
      const {rows} = await sql<{value: string}>`
        select distinct ${toColumn(field)} as value
        from ${RECORD_TABLES[collection].identifier}
        where ${joinConditions(where, 'and')}`.execute(executor);
      return rows.map(({value}) => value);
    },
    async hasMoreThan(collection, where, rowCount) {
      const {rows} = await sql`
        select from ${RECORD_TABLES[collection].identifier}
        where ${joinConditions(where, 'and')}
        offset ${rowCount} limit 1`.execute(executor);
      return rows.length > 0;
    },
    async getCompany() {
      const company = await store.get('company', COMPANY_ID);
      if (!company) {
        throw new MissingRecordError('company', COMPANY_ID);
      }
      return company;
    },
  };
  return store;
}
