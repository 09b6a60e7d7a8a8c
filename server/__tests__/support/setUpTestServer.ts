import {
  createApiClient,
  type SignedInClient,
} from '../../../dev/server/createApiClient';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/server/databases';
import {
  startLocalServer,
  type LocalServer,
} from '../../../dev/server/startLocalServer';
import type {Operator} from '../../../domain/admin/records';
import type {Permission} from '../../../domain/core/permissions';
import {createSession} from '../../auth/sessions';
import type {Environment} from '../../config/settings';
import {buildOrganization, type TestRole} from './buildOrganization';
import {
  buildOperator,
  buildPermissionGroup,
  buildStockGroup,
} from './buildRecords';

export type TestServer = LocalServer &
  Record<TestRole, SignedInClient> & {
    databaseUrl: string;
    /** Signs in a new operator, in new groups, with exactly `permissions`. */
    signInWith(permissions: readonly Permission[]): Promise<SignedInClient>;
  };

/** Opens a session directly, which is quicker than the e-mail round trip. */
async function connectAs(server: LocalServer, operator: Operator) {
  const {database} = server.context;
  const token = await createSession(database, operator.id, 'Test device');
  return {...createApiClient(server.url, token), token, operator};
}

async function signInWith(server: LocalServer, perms: readonly Permission[]) {
  const group = buildPermissionGroup({perms: [...perms]});
  const stockGroup = buildStockGroup();
  const operator = buildOperator({
    groupId: group.id,
    stockGroupId: stockGroup.id,
  });
  await server.insert({
    'permission-groups': [group],
    'stock-groups': [stockGroup],
    operators: [operator],
  });
  return connectAs(server, operator);
}

/** Starts a server on the empty database `databaseUrl`, with an operator of each role. */
export async function startTestServer(
  databaseUrl: string,
  environment?: Environment,
): Promise<TestServer> {
  const server = await startLocalServer(databaseUrl, {environment});
  const {records, operators} = buildOrganization();
  await server.insert(records).catch(async error => {
    await server.close();
    throw error;
  });
  const clients = {} as Record<TestRole, SignedInClient>;
  for (const role of Object.keys(operators) as TestRole[]) {
    clients[role] = await connectAs(server, operators[role]);
  }
  return {
    ...server,
    ...clients,
    databaseUrl,
    signInWith: permissions => signInWith(server, permissions),
  };
}

/** Gives a test file its own database and server. The result is filled in `beforeAll`. */
export function setUpTestServer(environment?: Environment): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    server.databaseUrl = await createTemporaryDatabase();
    Object.assign(
      server,
      await startTestServer(server.databaseUrl, environment),
    );
  });
  afterAll(async () => {
    await server.close?.();
    if (server.databaseUrl) {
      await dropDatabase(server.databaseUrl);
    }
  });
  return server;
}
