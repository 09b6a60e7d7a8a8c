/**
 * Runs the real server with one assigned ticket until the parent disconnects.
 * It needs its own process, because the React Native preset replaces Node's
 * module resolution and globals.
 */
import {once} from 'node:events';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import {parseSignInMessage} from '../../dev/server/startInbox';
import {
  buildCustomer,
  buildTicket,
} from '../../server/__tests__/support/buildRecords';
import {
  startTestServer,
  type TestServer,
} from '../../server/__tests__/support/setUpTestServer';

export type ServerDetails = Awaited<ReturnType<typeof assignTicket>>;

async function assignTicket(server: TestServer) {
  const {operator} = server.technician;
  const customer = buildCustomer();
  const ticket = buildTicket({
    customerId: customer.id,
    state: 'assigned',
    assigneeId: operator.id,
  });
  await server.insert({customers: [customer], tickets: [ticket]});
  return {
    url: server.url,
    technicianEmail: operator.email,
    officeToken: server.office.token,
    ticket,
  };
}

async function runServer(databaseUrl: string) {
  const disconnection = once(process, 'disconnect');
  const server = await startTestServer(databaseUrl);
  try {
    process.on('message', async (email: string) => {
      process.send(
        parseSignInMessage(await server.inbox.waitForMessage(email)),
      );
    });
    process.send(await assignTicket(server));
    await disconnection;
  } finally {
    await server.close();
  }
}

void createTemporaryDatabase().then(databaseUrl =>
  runServer(databaseUrl).finally(() => dropDatabase(databaseUrl)),
);
