import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {createApiClient} from '../../../dev/server/createApiClient';
import {DEV_ENVIRONMENT} from '../../../dev/server/createDevSettings';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/server/databases';
import {
  startLocalServer,
  type LocalServer,
} from '../../../dev/server/startLocalServer';
import {startTestServer} from '../../__tests__/support/setUpTestServer';
import {addNewLine, addOlt, listConfiguredOnus} from './plantFixture';

let databaseUrl: string;
let serverProcess: ChildProcess | undefined;
let restartedServer: LocalServer | undefined;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
});

afterAll(async () => {
  serverProcess?.kill('SIGKILL');
  await restartedServer?.close();
  await dropDatabase(databaseUrl);
});

/** Starts the release entry point in a child process and returns its URL. */
async function startServerProcess(smtpUrl: string): Promise<string> {
  serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', require.resolve('../../commands/serve')],
    {
      env: {
        ...DEV_ENVIRONMENT,
        DATABASE_URL: databaseUrl,
        SMTP_URL: smtpUrl,
        LOG_LEVEL: 'info',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  for await (const line of createInterface(serverProcess.stdout)) {
    const {msg, port} = JSON.parse(line);
    if (msg === 'Server started') {
      return `http://${DEV_ENVIRONMENT.LISTEN_ADDRESS}:${port}`;
    }
  }
  throw new Error('The server process ended before it listened');
}

test('a job whose server is killed half-way ends with one ONU and one service port', async () => {
  const setupServer = await startTestServer(databaseUrl);
  const olt = await addOlt(setupServer);
  const line = await addNewLine(setupServer, olt);
  await setupServer.close();

  const isHalfway = new Promise(resolve => {
    olt.behavior.findFault = command => {
      if (!command.startsWith('service-port')) {
        return null;
      }
      resolve(true);
      return 'hang';
    };
  });
  const url = await startServerProcess(setupServer.inbox.smtpUrl);
  await createApiClient(url, setupServer.technician.token).post(
    `${line.path}/provision`,
    {},
  );
  await isHalfway;
  serverProcess.kill('SIGKILL');
  await once(serverProcess, 'exit');

  olt.behavior.findFault = () => null;
  restartedServer = await startLocalServer(databaseUrl);
  const {context} = restartedServer;
  // Does at once what maintenance does after a runner has been silent for a minute.
  await context.pool.query(`
    select graphile_worker.force_unlock_workers(array_agg(id)) from job_runners
    where id in (select locked_by from graphile_worker.jobs)`);
  await restartedServer.waitForJobs();

  expect(await context.records.get('ftth', line.id)).toMatchObject({
    provisionState: 'ok',
  });
  expect(listConfiguredOnus(olt)).toEqual([
    {serial: line.onuSerial, servicePortCount: 1},
  ]);
}, 90_000);
