/** Outages and restores, on clusters of this file's own. Needs PostgreSQL's server programs. */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createApiClient} from '../../dev/server/createApiClient';
import {
  createCluster,
  findPostgresDirectory,
  runPostgresProgram,
  type Cluster,
} from '../../dev/server/createCluster';
import {queryOnce} from '../../dev/server/databases';
import {
  startLocalServer,
  type LocalServer,
} from '../../dev/server/startLocalServer';
import {buildCustomer, buildService} from './support/buildRecords';
import {openTransaction, waitForBlockedQueries} from './support/locks';
import {pullAll} from './support/pullAll';
import {startTestServer, type TestServer} from './support/setUpTestServer';

const environment = {LOG_LEVEL: 'silent'};

const customer = buildCustomer();
const service = buildService({customerId: customer.id});

const createTicket = (client, idempotencyKey: string) =>
  client.post(
    '/tickets',
    {customerId: customer.id, category: idempotencyKey},
    {idempotencyKey},
  );

async function countTickets(client, category: string) {
  const {items} = (await client.get('/tickets')).body;
  return items.filter(ticket => ticket.category === category).length;
}

function consumeTransactionIds({databaseUrl}: Cluster, count: number) {
  return queryOnce(
    databaseUrl,
    `do $$ begin
       for i in 1..${count} loop perform pg_current_xact_id(); commit; end loop;
     end $$`,
  );
}

const describeWithClusters = findPostgresDirectory() ? describe : describe.skip;

describeWithClusters('PostgreSQL', () => {
  let cluster: Cluster;
  let server: TestServer;

  beforeAll(async () => {
    cluster = await createCluster();
    // Takes this cluster's transaction ids far beyond those of a new one.
    await consumeTransactionIds(cluster, 20000);
    server = await startTestServer(cluster.databaseUrl, environment);
    await server.insert({customers: [customer], services: [service]});
  });

  afterAll(async () => {
    await server.close();
    await cluster.remove();
  });

  describe.each(['fast', 'immediate'] as const)('stopped in %s mode', mode => {
    let statuses: number[];
    let cursor: string;

    beforeAll(async () => {
      cursor = (await pullAll(server.office)).cursor;
      await openTransaction(cluster.databaseUrl, 'lock audit_entries');
      const interruptedWrite = createTicket(server.office, mode);
      await waitForBlockedQueries(cluster.databaseUrl, 1);
      await cluster.stop(mode);
      const responses = await Promise.all([
        interruptedWrite,
        server.anonymous.get('/health'),
        server.anonymous.post('/auth/link', {email: 'a@provider.example'}),
        server.office.get('/sync'),
      ]);
      statuses = responses.map(({status}) => status);
      await cluster.start();
    });

    test('gives 503 to running and new requests', () => {
      expect(statuses).toEqual([503, 503, 503, 503]);
    });

    test('restarts pulls only if it was a crash', async () => {
      const {body} = await server.office.get('/sync', {cursor});
      expect(Boolean(body.reset)).toBe(mode === 'immediate');
    });

    test('applies the retried write once after it restarts', async () => {
      expect((await createTicket(server.office, mode)).status).toBe(201);
      expect(await countTickets(server.office, mode)).toBe(1);
    });
  });

  describe('restored into a new cluster', () => {
    let newCluster: Cluster;
    let newServer: LocalServer;
    let client: ReturnType<typeof createApiClient>;
    let oldCursor: string;

    beforeAll(async () => {
      const directory = mkdtempSync(path.join(tmpdir(), 'lastspan-backup-'));
      const dumpPath = path.join(directory, 'lastspan.dump');
      await createTicket(server.office, 'before backup');
      await runPostgresProgram('pg_dump', [
        '--format=custom',
        `--file=${dumpPath}`,
        cluster.databaseUrl,
      ]);
      oldCursor = (await pullAll(server.office)).cursor;
      newCluster = await createCluster();
      await runPostgresProgram('pg_restore', [
        '--no-owner',
        '--single-transaction',
        `--dbname=${newCluster.databaseUrl}`,
        dumpPath,
      ]);
      rmSync(directory, {recursive: true});
      newServer = await startLocalServer(newCluster.databaseUrl, {environment});
      client = createApiClient(newServer.url, server.office.token);
    });

    afterAll(async () => {
      await newServer.close();
      await newCluster.remove();
    });

    test('makes a signed-in device pull everything afresh', async () => {
      const {pages, records} = await pullAll(client, {cursor: oldCursor});
      expect(pages[0].reset).toBe(true);
      expect(records.get(`services/${service.id}`)).toEqual(service);
    });

    test('does not resend rows when the new cluster reaches their old ids', async () => {
      const {cursor} = await pullAll(client);
      await consumeTransactionIds(newCluster, 21000);
      expect((await pullAll(client, {cursor})).records.size).toBe(0);
    });

    test('accepts queued work and sends it in the next delta', async () => {
      const {cursor} = await pullAll(client);
      const {item} = (await createTicket(client, 'queued')).body;
      const {listIds} = await pullAll(client, {cursor});
      expect(listIds('tickets')).toEqual([item.id]);
    });

    test('does not repeat a write that the backup holds', async () => {
      await createTicket(client, 'before backup');
      expect(await countTickets(client, 'before backup')).toBe(1);
    });
  });
});
