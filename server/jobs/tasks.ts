import {sql} from 'kysely';
import type {z} from 'zod';
import type {ServerContext} from '../context';
import type {Database} from '../database/tables';

export interface JobAttempt {
  context: ServerContext;
  /** No retry follows if this attempt throws. */
  isLastAttempt: boolean;
  /** Aborted when the server is shutting down. */
  signal: AbortSignal;
}

/** A kind of background job. It runs at least once, and again with backoff if it throws. */
export interface Task<Payload extends z.ZodType = z.ZodType> {
  name: string;
  /** Payloads are stored in clear: they hold ids, never secrets. */
  payload: Payload;
  maxAttempts: number;
  run(payload: z.output<Payload>, attempt: JobAttempt): Promise<void>;
}

export interface JobOptions {
  /** Jobs that share a queue name run one at a time, across all processes. */
  queueName?: string;
  /** Replaces the waiting job that has the same key. */
  jobKey?: string;
}

export function defineTask<Payload extends z.ZodType>(task: Task<Payload>) {
  return task;
}

/** If `database` is a transaction, the job exists only once that commits. */
export async function enqueueJob<Payload extends z.ZodType>(
  database: Database,
  task: Task<Payload>,
  payload: z.input<Payload>,
  {queueName, jobKey}: JobOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${task.name},
      ${JSON.stringify(payload)},
      max_attempts => ${task.maxAttempts},
      queue_name => ${queueName ?? null},
      job_key => ${jobKey ?? null}
    )`.execute(database);
}
