import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {RecordSet} from '../../domain/core/collections';
import {deriveId} from '../../domain/core/ids';
import {RecentChanges} from '../../server/sync/RecentChanges';
import {generateProvider} from '../demo/generateProvider';
import {MemoryDevice} from '../memoryDevice/MemoryDevice';
import {
  createTemporaryDatabase,
  dropDatabase,
  queryOnce,
} from '../server/databases';
import {startLocalServer} from '../server/startLocalServer';
import {restoreBaseline, saveBaseline} from './databaseBaseline';
import {Ledger} from './Ledger';
import {ROLES} from './schedules';
import {SimulatedDevice} from './SimulatedDevice';

/** Restores leave dead rows behind, which slow later schedules down. */
const SCHEDULES_PER_VACUUM = 100;

export type Harness = Awaited<ReturnType<typeof startHarness>>;

/** The demo provider, with invoices that do not depend on the day of the month. */
function buildRecords(): RecordSet {
  const {records} = generateProvider({
    customerCount: 10,
    monthCount: 1,
    timeZone: 'UTC',
  });
  const now = new Date().toISOString();
  const parentId = records.tickets![0]!.id;
  const unpaidInvoice = records.invoices!.find(({finishedAt}) => !finishedAt)!;
  const payment = {
    paid: true,
    paidAt: now,
    finishedAt: now,
    paymentMethod: 'other',
  } as const;
  return {
    ...records,
    invoices: [{}, {}, payment].map((fields, index) => ({
      ...unpaidInvoice,
      ...fields,
      id: deriveId('invoice', String(index)),
      number: index + 1,
    })),
    notifications: records.operators!.map(({id: operatorId}) => ({
      id: deriveId('notification', operatorId),
      operatorId,
      actorId: operatorId,
      kind: 'assigned',
      parentType: 'ticket',
      parentId,
      subject: 'No signal',
      toState: null,
      createdAt: now,
      updatedAt: now,
      readAt: null,
    })),
  };
}

/** Answers as portals and proxies do: with a page, under a status that the API also uses. */
async function startCaptivePortal() {
  const statuses = [200, 401, 403];
  let requestCount = 0;
  const portal = createServer((request, response) => {
    response.statusCode = statuses[requestCount++ % statuses.length]!;
    request.resume().on('end', () => response.end('<p>Log in to continue</p>'));
  });
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  return portal;
}

/** The real server on its own database, and five devices that have completed a first pull. */
export async function startHarness() {
  const databaseUrl = await createTemporaryDatabase();
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await queryOnce(
    databaseUrl,
    `alter database ${databaseName} set synchronous_commit = off`,
  );
  const server = await startLocalServer(databaseUrl);
  const portal = await startCaptivePortal();
  const hosts = {
    server,
    portalUrl: `http://127.0.0.1:${(portal.address() as AddressInfo).port}`,
  };
  const {pool} = server.context;

  await server.insert(buildRecords());
  const templates = ROLES.map(
    role =>
      new SimulatedDevice(
        role,
        new MemoryDevice(Date.now()),
        hosts,
        new Ledger(),
      ),
  );
  for (const template of templates) {
    await template.openApp();
    await template.sync();
  }
  await saveBaseline(pool);
  let scheduleCount = 0;

  return {
    server,

    /** Returns the server and the devices to their initial state. */
    async reset() {
      await restoreBaseline(pool);
      // The restore rewinds rows within one epoch, which the server cannot detect.
      server.context.recentChanges = new RecentChanges(server.context.records);
      if (++scheduleCount % SCHEDULES_PER_VACUUM === 0) {
        await pool.query('vacuum');
      }
      const ledger = new Ledger();
      const devices = templates.map(
        ({role, hardware}) =>
          new SimulatedDevice(
            role,
            new MemoryDevice(Date.now(), hardware),
            hosts,
            ledger,
          ),
      );
      return {ledger, devices};
    },

    async close() {
      portal.close().closeAllConnections();
      await server.close();
      await dropDatabase(databaseUrl);
    },
  };
}
