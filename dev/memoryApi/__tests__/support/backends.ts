import {requestSignIn, verifySignIn} from '../../../../domain/auth/endpoints';
import type {
  CollectionName,
  RecordSet,
} from '../../../../domain/core/collections';
import type {
  EndpointInput,
  JsonEndpoint,
} from '../../../../domain/core/defineEndpoint';
import type {AnyWrite} from '../../../../domain/core/defineWrite';
import {createId} from '../../../../domain/core/ids';
import {pullChanges, type SyncPage} from '../../../../domain/sync/endpoints';
import type {Api, WriteMessage} from '../../../../src/api/Api';
import {createHttpApi} from '../../../../src/api/createHttpApi';
import {DEMO_LOGINS, type DemoRole} from '../../../demo/logins';
import {createNodeTransfer} from '../../../memoryDevice/createNodeTransfer';
import {MemoryFileStore} from '../../../memoryDevice/memoryServices';
import {createTemporaryDatabase, dropDatabase} from '../../../server/databases';
import {startLocalServer} from '../../../server/startLocalServer';
import {createMemoryApi} from '../../createMemoryApi';
import {MemoryServer} from '../../MemoryServer';
import {unwrapOutcome} from '../../../testHelpers';

export interface Backend {
  serverUrl: string;
  api: Api;
  files: MemoryFileStore;
  readSignInCode(email: string): Promise<string>;
  close(): Promise<void>;
}

export type Client = Awaited<ReturnType<typeof signIn>>;

export async function startMemoryBackend(records: RecordSet): Promise<Backend> {
  const server = new MemoryServer({records, pageRowCount: 50});
  const files = new MemoryFileStore();
  return {
    serverUrl: '',
    api: createMemoryApi(server, name => files.getUri(name)),
    files,
    readSignInCode: async email => server.auth.challenges.get(email)!.code,
    async close() {},
  };
}

export async function startRealBackend(records: RecordSet): Promise<Backend> {
  const databaseUrl = await createTemporaryDatabase();
  const server = await startLocalServer(databaseUrl);
  await server.insert(records);
  const files = new MemoryFileStore();
  return {
    serverUrl: server.url,
    api: createHttpApi({transfer: createNodeTransfer(files)}),
    files,
    async readSignInCode(email) {
      const {subject} = await server.inbox.waitForMessage(email);
      return subject!.match(/\d{6}/)![0];
    },
    async close() {
      await server.close();
      await dropDatabase(databaseUrl);
    },
  };
}

export async function signIn(backend: Backend, role: DemoRole) {
  const {api, serverUrl} = backend;
  const {email} = DEMO_LOGINS[role];
  unwrapOutcome(await api.call({serverUrl}, requestSignIn, {email}));
  const code = await backend.readSignInCode(email);
  const {token, operator} = unwrapOutcome(
    await api.call({serverUrl}, verifySignIn, {email, code}),
  );
  const connection = {serverUrl, token};

  async function pullAllPages() {
    const pages: SyncPage[] = [];
    do {
      const input = {cursor: pages.at(-1)?.cursor};
      pages.push(unwrapOutcome(await api.call(connection, pullChanges, input)));
    } while (pages.at(-1)!.hasMore);
    const listIds = (name: CollectionName) => {
      const ids = pages.flatMap(
        page => page.changed[name]?.map(({id}) => id) ?? [],
      );
      return [...new Set(ids)].sort();
    };
    return {cursor: pages.at(-1)!.cursor, listIds};
  }

  return {
    code,
    operator,
    connection,
    pullAllPages,
    call: <Endpoint extends JsonEndpoint>(
      endpoint: Endpoint,
      input: EndpointInput<Endpoint>,
    ) => api.call(connection, endpoint, input),
    sendWrite: (
      write: AnyWrite,
      body: WriteMessage['body'],
      options?: Partial<WriteMessage>,
    ) =>
      api.sendWrite(connection, write, {
        changeId: createId(),
        body,
        ...options,
      }),
  };
}
