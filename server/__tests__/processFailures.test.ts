/** Two server processes under write load, on a cluster of this file's own. */
import {setTimeout as sleep} from 'node:timers/promises';
import {createApiClient} from '../../dev/server/createApiClient';
import {
  createCluster,
  findPostgresDirectory,
  type Cluster,
} from '../../dev/server/createCluster';
import {queryOnce} from '../../dev/server/databases';
import {
  startServerProcess,
  type ServerProcess,
} from '../../dev/server/startServerProcess';
import {buildProduct} from './support/buildRecords';
import {waitUntil} from './support/locks';
import {pullAll} from './support/pullAll';
import {startTestServer} from './support/setUpTestServer';

const WRITER_COUNT = 8;
const WRITES_PER_PHASE = 40;
const RETRY_DELAY_MS = 20;
const TIMEOUT_MS = 120000;

const describeWithCluster = findPostgresDirectory() ? describe : describe.skip;

describeWithCluster('after a SIGKILL and a PostgreSQL crash under load', () => {
  const deadline = AbortSignal.timeout(TIMEOUT_MS);
  /** The idempotency key of each acknowledged write, and the process that acknowledged it. */
  const acknowledgements: {key: string; process: ServerProcess}[] = [];
  const failures = new Set<number | 'disconnected'>();
  let cluster: Cluster;
  let processes: ServerProcess[] = [];
  let token: string;
  let product: ReturnType<typeof buildProduct>;
  let firstPull: Awaited<ReturnType<typeof pullAll>>;
  let isStopping = false;

  const connect = (index: number) =>
    createApiClient(processes[index].url, token);
  const query = (statement: string) =>
    queryOnce(cluster.databaseUrl, statement);

  /** Retries on alternating processes with the same key, as a device behind a load balancer does. */
  async function writeUntilAcknowledged(key: string, firstIndex: number) {
    const move = {productId: product.id, type: 'in', qty: 1, note: key};
    for (let index = firstIndex; !deadline.aborted; index = 1 - index) {
      const process = processes[index];
      const status = await connect(index)
        .post('/stock-moves', move, {idempotencyKey: key})
        .then(
          response => response.status,
          () => 'disconnected' as const,
        );
      if (status === 201) {
        acknowledgements.push({key, process});
        return;
      }
      failures.add(status);
      await sleep(RETRY_DELAY_MS);
    }
  }

  async function runWriter(writerIndex: number) {
    for (let count = 0; !isStopping && !deadline.aborted; count++) {
      await writeUntilAcknowledged(`${writerIndex}-${count}`, writerIndex % 2);
    }
  }

  /** Resolves when each of `expectedProcesses` has acknowledged further writes. */
  function waitForWrites(expectedProcesses: ServerProcess[]) {
    const startIndex = acknowledgements.length;
    const countWrites = (expected: ServerProcess) =>
      acknowledgements
        .slice(startIndex)
        .filter(({process}) => process === expected).length;
    return waitUntil(() => {
      deadline.throwIfAborted();
      return expectedProcesses.every(
        process => countWrites(process) >= WRITES_PER_PHASE,
      );
    });
  }

  beforeAll(async () => {
    cluster = await createCluster();
    const setupServer = await startTestServer(cluster.databaseUrl);
    const {stockGroupId} = setupServer.technician.operator;
    token = setupServer.technician.token;
    product = buildProduct({stockGroupId, quantity: 0});
    await setupServer.insert({products: [product]});
    await setupServer.close();
    const startProcess = () =>
      startServerProcess({
        DATABASE_URL: cluster.databaseUrl,
        SMTP_URL: setupServer.inbox.smtpUrl,
      });
    processes = await Promise.all([startProcess(), startProcess()]);
    const writers = Array.from({length: WRITER_COUNT}, (_item, index) =>
      runWriter(index),
    );
    await waitForWrites(processes);
    firstPull = await pullAll(connect(0));

    await processes[0].stop('SIGKILL');
    await waitForWrites([processes[1]]);
    processes[0] = await startProcess();
    await waitForWrites(processes);

    await cluster.stop('immediate');
    await cluster.start();
    await waitForWrites(processes);
    isStopping = true;
    await Promise.all(writers);
  }, TIMEOUT_MS);

  afterAll(async () => {
    await Promise.all(processes.map(process => process.stop('SIGKILL')));
    await cluster.remove();
  });

  test('requests failed only by disconnection or with 503', () => {
    expect(failures).toEqual(new Set(['disconnected', 503]));
  });

  test('each acknowledged write is stored exactly once', async () => {
    const moves = await query('select note from stock_moves');
    expect(moves.map(({note}) => note).sort()).toEqual(
      acknowledgements.map(({key}) => key).sort(),
    );
  });

  test('the quantity and the audit trail count each write once', async () => {
    const [totals] = await query(`
      select quantity, (select count(*)::int from audit_entries
        where collection = 'stock-moves') as "entryCount"
      from products`);
    const {length} = acknowledgements;
    expect(totals).toEqual({quantity: length, entryCount: length});
  });

  test.each([0, 1])(
    'process %i brings an earlier pull up to date',
    async index => {
      const {cursor, records} = firstPull;
      const pull = await pullAll(connect(index), {cursor}, new Map(records));
      const moveKeys = [...pull.records.keys()].filter(key =>
        key.startsWith('stock-moves/'),
      );
      expect(moveKeys).toHaveLength(acknowledgements.length);
    },
  );
});
