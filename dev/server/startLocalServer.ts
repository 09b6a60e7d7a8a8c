import {setTimeout as sleep} from 'node:timers/promises';
import type {RecordSet} from '../../domain/core/collections';
import type {Environment} from '../../server/config/settings';
import {openContext, type ServerContext} from '../../server/context';
import {startServer} from '../../server/startServer';
import {
  createApiClient,
  signInByCode,
  type ApiClient,
  type SignedInClient,
} from './createApiClient';
import {createDevSettings, LOOPBACK_ADDRESS} from './createDevSettings';
import {loadRecords} from './loadRecords';
import {startInbox, type Inbox} from './startInbox';

const JOB_POLL_INTERVAL_MS = 20;

export interface LocalServer {
  url: string;
  context: ServerContext;
  inbox: Inbox;
  anonymous: ApiClient;
  signIn(email: string): Promise<SignedInClient>;
  insert(records: RecordSet): Promise<void>;
  /** Resolves when no job is due or running. A job that waits for its retry is not due. */
  waitForJobs(): Promise<void>;
  close(): Promise<void>;
}

interface LocalServerOptions {
  environment?: Environment;
  webAppDirectory?: string;
}

async function hasActiveJobs({pool}: ServerContext): Promise<boolean> {
  const {rowCount} = await pool.query(`
    select from graphile_worker.jobs
    where locked_at is not null
      or (run_at <= now() and attempts < max_attempts)`);
  return Boolean(rowCount);
}

export async function waitForJobs(context: ServerContext): Promise<void> {
  while (await hasActiveJobs(context)) {
    await sleep(JOB_POLL_INTERVAL_MS);
  }
}

/** Starts the real server in this process, on a free port, with an inbox of its own. */
export async function startLocalServer(
  databaseUrl: string,
  {environment, webAppDirectory}: LocalServerOptions = {},
): Promise<LocalServer> {
  const inbox = await startInbox();
  const settings = createDevSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    ...environment,
  });
  const context = await openContext(settings).catch(async error => {
    await inbox.close();
    throw error;
  });
  const server = await startServer(context, webAppDirectory);
  const url = `http://${LOOPBACK_ADDRESS}:${server.port}`;
  // The port, which sign-in links need, is known only now.
  settings.publicUrl = url;

  return {
    url,
    context,
    inbox,
    anonymous: createApiClient(url),
    signIn: email => signInByCode(url, inbox, email),
    insert: records => loadRecords(context, records),
    waitForJobs: () => waitForJobs(context),
    async close() {
      await server.close();
      await Promise.all([context.close(), inbox.close()]);
    },
  };
}
