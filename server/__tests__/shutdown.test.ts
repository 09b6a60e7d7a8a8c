import {setTimeout as sleep} from 'node:timers/promises';
import {createDevSettings} from '../../dev/server/createDevSettings';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import {loadRecords} from '../../dev/server/loadRecords';
import {createSession} from '../auth/sessions';
import {createLogger} from '../config/logger';
import {openContext} from '../context';
import {startServer} from '../startServer';
import {buildOrganization} from './support/buildOrganization';
import {openTransaction, waitForBlockedQueries} from './support/locks';

/** Long enough for a server that does not wait for its handlers to close its pool. */
const CLOSE_DELAY_MS = 300;

let databaseUrl: string;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
});

afterAll(() => dropDatabase(databaseUrl));

test('a request whose client has left ends before the pool does', async () => {
  const logLines: string[] = [];
  const context = await openContext(
    createDevSettings({
      DATABASE_URL: databaseUrl,
      SMTP_URL: 'smtp://127.0.0.1',
    }),
    createLogger('warn', {write: line => logLines.push(line)}),
  );
  const {records, operators} = buildOrganization();
  await loadRecords(context, records);
  const token = await createSession(context.database, operators.owner.id, '');
  const server = await startServer(context);
  const blocker = await openTransaction(databaseUrl, 'lock operators');
  const client = new AbortController();
  const request = fetch(`http://127.0.0.1:${server.port}/sync`, {
    headers: {Authorization: `Bearer ${token}`},
    signal: client.signal,
  });
  await waitForBlockedQueries(databaseUrl, 1);
  client.abort();
  await expect(request).rejects.toMatchObject({name: 'AbortError'});

  await Promise.all([
    server.close().then(context.close),
    sleep(CLOSE_DELAY_MS).then(blocker.commit),
  ]);

  expect(logLines).toEqual([]);
});
