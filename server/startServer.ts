import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {WEB_APP_DIRECTORY} from './config/paths';
import type {Settings} from './config/settings';
import {SetupError} from './config/SetupError';
import type {ServerContext} from './context';
import {createApp} from './createApp';
import {createHttpServer} from './createHttpServer';
import {startJobRunner} from './jobs/startJobRunner';
import {TASKS} from './routes/areas';

/** Longer than the app's 30 s sync interval and a reverse proxy's usual 60 s. */
const KEEP_ALIVE_TIMEOUT_MS = 65000;

/** Allows for a photo upload on a very slow connection. */
const REQUEST_TIMEOUT_MS = 15 * 60 * 1000;

/** Lets every device connect at once. Node's default is 511. */
const LISTEN_BACKLOG = 4096;

const SHUTDOWN_TIMEOUT_MS = 20000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Finishes the running requests and jobs. The context stays open. */
  close(): Promise<void>;
}

async function bindPort(server: Server, {port, listenAddress}: Settings) {
  try {
    await once(server.listen(port, listenAddress, LISTEN_BACKLOG), 'listening');
  } catch (error) {
    throw new SetupError(
      `Cannot listen on port ${port}: ${(error as Error).message}\n` +
        'Set PORT to a free port.',
    );
  }
}

/** Waits for the connections and then the handlers to end, until the shutdown timeout. */
async function drainRequests(
  server: Server,
  {runningHandlers}: ServerContext,
): Promise<void> {
  // close() ends only the connections that are idle when it is called.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    SHUTDOWN_POLL_INTERVAL_MS,
  );
  await Promise.race([
    once(server.close(), 'close').then(() =>
      Promise.allSettled(runningHandlers),
    ),
    sleep(SHUTDOWN_TIMEOUT_MS, undefined, {ref: false}),
  ]);
  clearInterval(idleTimer);
  server.closeAllConnections();
}

/** Starts the job runner and the HTTP server. */
export async function startServer(
  context: ServerContext,
  webAppDirectory = WEB_APP_DIRECTORY,
): Promise<RunningServer> {
  const server = createHttpServer(createApp(context, webAppDirectory), {
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  const jobRunner = await startJobRunner(context, TASKS);
  try {
    await bindPort(server, context.settings);
  } catch (error) {
    await jobRunner.stop();
    throw error;
  }
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      await Promise.all([drainRequests(server, context), jobRunner.stop()]);
    },
  };
}
