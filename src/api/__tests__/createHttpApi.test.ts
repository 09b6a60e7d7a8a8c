import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {createNodeTransfer} from '../../../dev/memoryDevice/createNodeTransfer';
import {MemoryFileStore} from '../../../dev/memoryDevice/memoryServices';
import {addAttachment} from '../../../domain/attachments/addAttachment';
import {getAttachmentFile} from '../../../domain/attachments/endpoints';
import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {API_MARKER_HEADER, pullChanges} from '../../../domain/sync/endpoints';
import {STALL_TIMEOUT_MS} from '../../device/FileTransfer';
import {createHttpApi} from '../createHttpApi';

interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

const MARKER = {[API_MARKER_HEADER]: '1'};
const HTML = {'Content-Type': 'text/html'};
const WRITE_BODY = JSON.stringify({item: null, changed: {}, versions: {}});
const NETWORK_ERROR = {ok: false, problem: {code: 'network_error'}};

const files = new MemoryFileStore();
const api = createHttpApi({transfer: createNodeTransfer(files)});
const connection = {serverUrl: '', token: 'token-1'};
const message = {changeId: 'change-1', body: {id: 'a/b', name: 'Ana'}};

/** Null leaves the request unanswered. */
let reply: Reply | null;
let received: {request: IncomingMessage; body: string};

const server = createServer(async (request, response) => {
  received = {request, body: await readText(request)};
  if (reply) {
    response.writeHead(reply.status, reply.headers).end(reply.body);
  }
});

function buildProblemBody(status: number, code: string): string {
  return JSON.stringify({status, code, title: 'Title'});
}

async function uploadPhoto(body = {}) {
  const storedName = await files.saveDataUrl('data:image/jpeg;base64,/9j/');
  return api.sendWrite(connection, addAttachment, {
    changeId: 'change-2',
    body,
    file: {storedName},
  });
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;
  connection.serverUrl = `http://127.0.0.1:${port}`;
});

beforeEach(() => {
  reply = {status: 200, headers: MARKER, body: WRITE_BODY};
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test('a write carries its token, its idempotency key and an escaped path', async () => {
  const outcome = await api.sendWrite(connection, updateCustomer, message);

  expect(outcome).toEqual({ok: true, value: JSON.parse(WRITE_BODY)});
  expect(received.body).toBe('{"name":"Ana"}');
  expect(received.request.url).toBe('/customers/a%2Fb');
  expect(received.request.headers).toMatchObject({
    authorization: 'Bearer token-1',
    'idempotency-key': 'change-1',
  });
});

test('a GET sends its defined fields as an escaped query', async () => {
  await api.call(connection, pullChanges, {
    cursor: 'a+b&c',
    pending: undefined,
  });

  expect(received.request.url).toBe('/sync?cursor=a%2Bb%26c');
});

test('an upload sends objects as JSON and omits null fields', async () => {
  await uploadPhoto({terms: {plan: 'Fibre'}, lat: null});

  expect(received.body).toContain('name="terms"\r\n\r\n{"plan":"Fibre"}');
  expect(received.body).not.toContain('name="lat"');
});

test.each([
  [403, 'forbidden', 'forbidden'],
  [422, 'code_of_a_newer_server', 'invalid_input'],
  [503, 'code_of_a_newer_server', 'internal_error'],
])(
  'a %i problem with code %s is the failure %s',
  async (status, code, expectedCode) => {
    reply = {status, headers: MARKER, body: buildProblemBody(status, code)};

    expect(await api.sendWrite(connection, updateCustomer, message)).toEqual({
      ok: false,
      problem: {code: expectedCode},
    });
  },
);

test('a well-formed body without the marker header is a network error', async () => {
  reply = {status: 200, headers: {}, body: WRITE_BODY};

  expect(await api.sendWrite(connection, updateCustomer, message)).toEqual(
    NETWORK_ERROR,
  );
});

describe.each<[string, Reply]>([
  [
    "a captive portal's page",
    {status: 200, headers: HTML, body: '<p>Log in</p>'},
  ],
  ["a proxy's 401", {status: 401, headers: HTML, body: '<p>Log in</p>'}],
  [
    "a gateway's JSON 403",
    {status: 403, headers: {}, body: '{"code":"forbidden"}'},
  ],
  [
    'a truncated body',
    {status: 200, headers: MARKER, body: WRITE_BODY.slice(0, -1)},
  ],
  [
    'JSON of another shape',
    {status: 200, headers: MARKER, body: '{"ok":true}'},
  ],
])('%s is a network error', (_description, foreignReply) => {
  test.each([
    ['write', () => api.sendWrite(connection, updateCustomer, message)],
    ['upload', () => uploadPhoto()],
    [
      'download',
      () => api.download(connection, getAttachmentFile, {id: 'a'}, 'a.jpg'),
    ],
  ])('for a %s', async (_kind, sendRequest) => {
    reply = foreignReply;

    expect(await sendRequest()).toEqual(NETWORK_ERROR);
  });
});

describe('timeouts', () => {
  /** Starts a request that the test answers itself. */
  async function startRequest() {
    reply = null;
    const outcome = api.sendWrite(connection, updateCustomer, message);
    const [, response] = await once(server, 'request');
    return {outcome, response: response as ServerResponse};
  }

  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
  });

  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  test('a request times out after 20 s without a response', async () => {
    const {outcome} = await startRequest();
    jest.advanceTimersByTime(20_000);

    expect(await outcome).toEqual({ok: false, problem: {code: 'timeout'}});
  });

  test('a response that takes 30 s does not time out while bytes arrive', async () => {
    const {outcome, response} = await startRequest();
    jest.advanceTimersByTime(15_000);
    const {mock} = jest.spyOn(globalThis, 'setTimeout');
    response.writeHead(200, MARKER).write(WRITE_BODY.slice(0, 10));
    while (!mock.calls.some(([, delayMs]) => delayMs === STALL_TIMEOUT_MS)) {
      await new Promise(resolve => setImmediate(resolve));
    }
    jest.advanceTimersByTime(15_000);
    response.end(WRITE_BODY.slice(10));

    expect(await outcome).toMatchObject({ok: true});
  });
});
