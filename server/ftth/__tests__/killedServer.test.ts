import {createApiClient} from '../../../dev/server/createApiClient';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/server/databases';
import {
  startLocalServer,
  type LocalServer,
} from '../../../dev/server/startLocalServer';
import {
  startServerProcess,
  type ServerProcess,
} from '../../../dev/server/startServerProcess';
import {startTestServer} from '../../__tests__/support/setUpTestServer';
import {addNewLine, addOlt, listConfiguredOnus} from './plantFixture';

let databaseUrl: string;
let serverProcess: ServerProcess | undefined;
let restartedServer: LocalServer | undefined;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
});

afterAll(async () => {
  await serverProcess?.stop('SIGKILL');
  await restartedServer?.close();
  await dropDatabase(databaseUrl);
});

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
  serverProcess = await startServerProcess({
    DATABASE_URL: databaseUrl,
    SMTP_URL: setupServer.inbox.smtpUrl,
  });
  await createApiClient(serverProcess.url, setupServer.technician.token).post(
    `${line.path}/provision`,
    {},
  );
  await isHalfway;
  await serverProcess.stop('SIGKILL');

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
