/** Returns the database to a saved state in milliseconds, so that schedules are independent. */
import type {Pool} from 'pg';

const LIST_TABLES = `
  select relname as name,
    (select string_agg(quote_ident(attname), ', ') from pg_attribute
      where attrelid = pg_class.oid and attnum > 0
        and not attisdropped and attgenerated = '') as columns
  from pg_class
  where relkind = 'r' and relnamespace = 'public'::regnamespace
    and relname <> 'job_runners'
  order by oid`;

/** Lets a restore replace a row that others reference. Other transactions still check at once. */
const MAKE_FOREIGN_KEYS_DEFERRABLE = `
  do $$ declare foreign_key record; begin
    for foreign_key in select conrelid, conname from pg_constraint
      where contype = 'f' and connamespace = 'public'::regnamespace
        and not condeferrable
    loop
      execute format('alter table %s alter constraint %I deferrable',
        foreign_key.conrelid::regclass, foreign_key.conname);
    end loop;
  end $$`;

function buildRestoreStatements({
  name,
  columns,
}: {
  name: string;
  columns: string;
}) {
  return `
    delete from ${name} live
    where live::text not in (select saved::text from baseline.${name} saved);
    insert into ${name} (${columns}) overriding system value
    select ${columns} from baseline.${name} saved
    where saved::text not in (select live::text from ${name} live);`;
}

/** Restored rows keep their `sync_xid`, so cursors from before this call stay valid. */
export async function saveBaseline(pool: Pool): Promise<void> {
  const {rows: tables} = await pool.query(LIST_TABLES);
  await pool.query(MAKE_FOREIGN_KEYS_DEFERRABLE);
  await pool.query('create schema baseline');
  for (const {name} of tables) {
    await pool.query(`create table baseline.${name} as table ${name}`);
  }
  await pool.query(`
    create procedure baseline.restore() language plpgsql as $$ begin
      set constraints all deferred;
      ${tables.map(buildRestoreStatements).join('')}
    end $$`);
}

export async function restoreBaseline(pool: Pool): Promise<void> {
  await pool.query('call baseline.restore()');
}
