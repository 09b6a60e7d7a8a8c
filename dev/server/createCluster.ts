/** A throw-away PostgreSQL cluster, for the tests that stop or replace one. */
import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import {promisify} from 'node:util';
import {LOOPBACK_ADDRESS} from './createDevSettings';

/** Debian keeps the server programs out of PATH. */
const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

/** PostgreSQL refuses to run as root. */
const NOBODY = {uid: 65534, gid: 65534};

const runProgram = promisify(execFile);

export interface Cluster {
  databaseUrl: string;
  start(): Promise<void>;
  /** `immediate` is a crash: the next start recovers from the write-ahead log. */
  stop(mode: 'fast' | 'immediate'): Promise<void>;
  remove(): Promise<void>;
}

/** The directory of initdb. Undefined where PostgreSQL runs on another machine. */
export function findPostgresDirectory(): string | undefined {
  const versions = existsSync(DEBIAN_DIRECTORY)
    ? readdirSync(DEBIAN_DIRECTORY).reverse()
    : [];
  const initdbPath = [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...versions.map(version => path.join(DEBIAN_DIRECTORY, version, 'bin')),
  ]
    .map(directory => path.join(directory, 'initdb'))
    .find(existsSync);
  return initdbPath && path.dirname(realpathSync(initdbPath));
}

export async function runPostgresProgram(
  name: string,
  args: string[],
  options: {cwd?: string; uid?: number; gid?: number} = {},
): Promise<void> {
  await runProgram(
    path.join(findPostgresDirectory() ?? '', name),
    args,
    options,
  );
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Creates and starts a cluster on a free loopback port. */
export async function createCluster(): Promise<Cluster> {
  // Not os.tmpdir(), which can be closed to the user that runs PostgreSQL.
  const directory = mkdtempSync('/tmp/lastspan-cluster-');
  const owner = process.getuid?.() === 0 ? NOBODY : undefined;
  if (owner) {
    chownSync(directory, owner.uid, owner.gid);
  }
  const port = await findFreePort();
  const runAsOwner = (name: string, ...args: string[]) =>
    runPostgresProgram(name, [...args, '--pgdata=data'], {
      cwd: directory,
      ...owner,
    });
  const cluster: Cluster = {
    databaseUrl: `postgres://postgres@${LOOPBACK_ADDRESS}:${port}/postgres`,
    start: () =>
      runAsOwner(
        'pg_ctl',
        'start',
        '--log=server.log',
        `--options=-p ${port} -h ${LOOPBACK_ADDRESS} -k ${directory} -c fsync=off`,
      ),
    stop: mode => runAsOwner('pg_ctl', 'stop', `--mode=${mode}`),
    async remove() {
      if (existsSync(path.join(directory, 'data/postmaster.pid'))) {
        await cluster.stop('immediate');
      }
      rmSync(directory, {recursive: true});
    },
  };
  await runAsOwner(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await cluster.start();
  return cluster;
}
