import {setTimeout as sleep} from 'node:timers/promises';
import {Client} from 'pg';
import {queryOnce} from '../../../dev/server/databases';

const POLL_INTERVAL_MS = 20;

/** Polls `isDone`. Jest's test timeout bounds the wait. */
export async function waitUntil(isDone: () => Promise<boolean> | boolean) {
  while (!(await isDone())) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Runs `statement` in a transaction that stays open until `commit`. */
export async function openTransaction(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
) {
  const client = new Client(databaseUrl);
  client.on('error', () => {});
  await client.connect();
  await client.query('begin');
  await client.query(statement, values);
  return {
    client,
    async commit() {
      await client.query('commit');
      await client.end();
    },
  };
}

/** Resolves when at least `count` queries are waiting for a lock. */
export function waitForBlockedQueries(databaseUrl: string, count: number) {
  return waitUntil(async () => {
    const rows = await queryOnce(
      databaseUrl,
      `select from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rows.length >= count;
  });
}

/** Starts `requests` in order, and lets none save before all are in their transactions. */
export async function raceRequests<Response>(
  databaseUrl: string,
  requests: (() => Promise<Response>)[],
): Promise<Response[]> {
  const blocker = await openTransaction(databaseUrl, 'lock audit_entries');
  const responses = [];
  for (const sendRequest of requests) {
    responses.push(sendRequest());
    await waitForBlockedQueries(databaseUrl, responses.length);
  }
  await blocker.commit();
  return Promise.all(responses);
}

/** The sorted problem codes of `responses`, with `accepted` for a success. */
export function listOutcomes(responses: {body: {code?: string}}[]): string[] {
  return responses.map(({body}) => body.code ?? 'accepted').sort();
}
