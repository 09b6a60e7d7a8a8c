/** Progress is kept in PostgreSQL, since any process may receive the poll for it. */
import {sql} from 'kysely';
import type {ImportProgress} from '../../domain/imports/reports';
import type {Database} from '../database/tables';

const WRITE_INTERVAL_MS = 300;

export type ReportProgress = (progress: ImportProgress) => Promise<void>;

/** `database` must be the pool: others cannot see a write inside a transaction. */
export function createProgressReporter(
  database: Database,
  id: string | undefined,
): ReportProgress {
  let lastPhase: ImportProgress['phase'] | undefined;
  let nextWriteTime = 0;
  return async progress => {
    const now = performance.now();
    if (!id || (progress.phase === lastPhase && now < nextWriteTime)) {
      return;
    }
    lastPhase = progress.phase;
    nextWriteTime = now + WRITE_INTERVAL_MS;
    await database
      .insertInto('importProgress')
      .values({id, ...progress})
      .onConflict(conflict => conflict.column('id').doUpdateSet(progress))
      .execute();
  };
}

export async function readProgress(database: Database, id: string) {
  const progress = await database
    .selectFrom('importProgress')
    .select(['phase', 'fraction'])
    .where('id', '=', id)
    .executeTakeFirst();
  return progress ?? null;
}

/** Also deletes the rows that killed processes left behind. */
export async function deleteProgress(database: Database, id: string) {
  await sql`
    delete from import_progress
    where id = ${id} or started_at < now() - interval '1 day'
  `.execute(database);
}
