import {sql} from 'kysely';
import {deleteUnusableChallenges} from '../auth/challenges';
import {deleteExpiredCounters} from '../auth/rateLimits';
import {deleteIdleSessions} from '../auth/sessions';
import type {ServerContext} from '../context';
import type {Database} from '../database/tables';

export const MAINTENANCE_INTERVAL_MS = 15000;

export async function recordHeartbeat(database: Database, runnerId: string) {
  await database
    .insertInto('jobRunners')
    .values({id: runnerId})
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({seenAt: sql`now()`}),
    )
    .execute();
}

/** graphile-worker by itself leaves the jobs of a killed process locked for four hours. */
async function releaseAbandonedJobs(database: Database) {
  await sql`
    with dead_runners as (
      delete from job_runners
      where seen_at < now() - interval '1 minute'
      returning id
    )
    select graphile_worker.force_unlock_workers(array_agg(id))
    from dead_runners having count(*) > 0`.execute(database);
}

export async function runMaintenance(context: ServerContext): Promise<void> {
  await releaseAbandonedJobs(context.database);
  await deleteUnusableChallenges(context.database);
  await deleteIdleSessions(context.database);
  await deleteExpiredCounters(context);
}
