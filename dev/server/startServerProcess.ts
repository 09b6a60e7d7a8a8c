/** The release server as a child process on a loopback port. */
import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';
import {SERVER_DIRECTORY} from '../../server/config/paths';
import type {Environment} from '../../server/config/settings';
import {DEV_ENVIRONMENT, LOOPBACK_ADDRESS} from './createDevSettings';

export type CommandLine = [program: string, ...args: string[]];

const SOURCE_COMMAND: CommandLine = [
  process.execPath,
  '--import=tsx',
  path.join(SERVER_DIRECTORY, 'commands/serve.ts'),
];

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  stop(signal: 'SIGTERM' | 'SIGKILL'): Promise<void>;
}

async function readPort(log: Readable): Promise<number> {
  for await (const line of createInterface(log)) {
    const {msg, port} = JSON.parse(line);
    if (msg === 'Server started') {
      return port;
    }
  }
  throw new Error('The server process ended before it listened');
}

/** `environment` needs DATABASE_URL and SMTP_URL. The log is read and discarded. */
export async function startServerProcess(
  environment: Environment,
  [program, ...args] = SOURCE_COMMAND,
): Promise<ServerProcess> {
  const {PATH} = process.env;
  const child = spawn(program, args, {
    env: {
      PATH,
      NODE_ENV: 'production',
      ...DEV_ENVIRONMENT,
      LOG_LEVEL: 'info',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  const log = child.stdout as Readable;
  const port = await readPort(log);
  log.resume();
  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    child,
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}
