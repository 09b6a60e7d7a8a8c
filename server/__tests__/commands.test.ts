/** The release bundle, run as separate processes. The tests share one installation, in order. */
import {execFile, spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {promisify} from 'node:util';
import {createApiClient} from '../../dev/server/createApiClient';
import {
  DEV_ENVIRONMENT,
  LOOPBACK_ADDRESS,
} from '../../dev/server/createDevSettings';
import {
  createTemporaryDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/server/databases';
import {startInbox, type Inbox} from '../../dev/server/startInbox';
import {PERMISSIONS} from '../../domain/core/permissions';
import {SERVER_DIRECTORY} from '../config/paths';
import {
  openTransaction,
  waitForBlockedQueries,
  waitUntil,
} from './support/locks';

const EMAIL = 'ana@provider.example';
const OWNER_ARGUMENTS = [
  '--email=Ana@Provider.example',
  '--name=Ana Souza',
  '--company=Fibra Sur',
  '--time-zone=America/Bogota',
  '--currency=cop',
  '--language=es',
];

const children: ChildProcess[] = [];
let databaseUrl: string;
let inbox: Inbox;
let servers: Awaited<ReturnType<typeof startServerProcess>>[];
let token: string;

function spawnCommand(name: string, args: string[] = [], environment = {}) {
  const child = spawn(
    process.execPath,
    [path.join(SERVER_DIRECTORY, `dist/${name}.js`), ...args],
    {
      env: {
        ...DEV_ENVIRONMENT,
        DATABASE_URL: databaseUrl,
        SMTP_URL: inbox.smtpUrl,
        LOG_LEVEL: 'info',
        ...environment,
      },
    },
  );
  children.push(child);
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));
  return {child, result, getOutput: () => output};
}

async function startServerProcess() {
  const command = spawnCommand('serve');
  const findPort = () => command.getOutput().match(/"port":(\d+)/)?.[1];
  await waitUntil(() => Boolean(findPort()) || command.child.exitCode !== null);
  expect(command.getOutput()).toContain('Server started');
  return {...command, url: `http://${LOOPBACK_ADDRESS}:${findPort()}`};
}

beforeAll(async () => {
  await promisify(execFile)('npm', ['run', 'build'], {cwd: SERVER_DIRECTORY});
  databaseUrl = await createTemporaryDatabase();
  inbox = await startInbox();
  servers = await Promise.all([startServerProcess(), startServerProcess()]);
}, 60000);

afterAll(async () => {
  children.forEach(child => child.kill('SIGKILL'));
  await inbox.close();
  await dropDatabase(databaseUrl);
});

test('two processes that start together apply each migration once', () => {
  const output = servers.map(server => server.getOutput()).join('');
  expect(output.match(/001_core/g)).toHaveLength(1);
});

test('create-owner names every faulty option', async () => {
  const args = ['--time-zone=Mars', '--currency=DOLLAR'];
  const {exitCode, output} = await spawnCommand('createOwner', args).result;
  expect(exitCode).toBe(1);
  expect(output).toContain('--email is required.');
  expect(output).toContain('--time-zone has the invalid value "Mars".');
  expect(output).toContain('--currency has the invalid value "DOLLAR".');
});

test('the new owner signs in with a printed code', async () => {
  await spawnCommand('createOwner', OWNER_ARGUMENTS).result;
  const {output} = await spawnCommand('printSignInCode', ['--email', EMAIL])
    .result;
  const code = output.match(/Code: (\d+)/)?.[1];
  const {body} = await createApiClient(servers[0].url).post('/auth/verify', {
    email: EMAIL,
    code,
  });
  expect(body).toMatchObject({
    group: {name: 'Propietario', perms: PERMISSIONS},
    company: {currency: 'COP', language: 'es', numberLocale: 'es-CO'},
  });
  token = body.token;
});

test('create-owner refuses a database that has a company', async () => {
  expect(await spawnCommand('createOwner', OWNER_ARGUMENTS).result).toEqual({
    exitCode: 1,
    output: expect.stringContaining('already holds the company "Fibra Sur"'),
  });
});

test('the server refuses to start with another SECRET_KEY', async () => {
  const environment = {SECRET_KEY: 'x'.repeat(32)};
  expect(await spawnCommand('serve', [], environment).result).toEqual({
    exitCode: 1,
    output: expect.stringContaining('SECRET_KEY differs'),
  });
});

test('a failed connection prints the address and no stack trace', async () => {
  const DATABASE_URL = replaceDatabaseName(databaseUrl, 'lastspan_missing');
  const {output} = await spawnCommand('serve', [], {DATABASE_URL}).result;
  expect(output).toMatch(
    /^Cannot connect to PostgreSQL at \S+lastspan_missing/,
  );
  expect(output).not.toContain('    at ');
});

test('SIGTERM lets a running write finish', async () => {
  const {child, url, result, getOutput} = servers[1];
  const blocker = await openTransaction(databaseUrl, 'lock audit_entries');
  const write = createApiClient(url, token).post('/customers?ref=private', {
    name: 'Bruno Díaz',
  });
  await waitForBlockedQueries(databaseUrl, 1);
  child.kill('SIGTERM');
  await waitUntil(() => getOutput().includes('Server stopping'));
  await blocker.commit();
  expect((await write).status).toBe(201);
  expect((await result).exitCode).toBe(0);
});

test('the log is JSON lines without tokens, queries or bodies', async () => {
  const {output} = await servers[1].result;
  const entries = output
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(entries.map(entry => entry.req?.path)).toContain('/customers');
  expect(output).not.toMatch(new RegExp(`${token}|private|Bruno`));
});
