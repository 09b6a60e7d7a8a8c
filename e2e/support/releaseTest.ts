/** Playwright's `test`, with the release build and an empty database in place of the demo provider. */
import {execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {promisify} from 'node:util';
import {findFreePort} from '../../dev/server/createCluster';
import {LOOPBACK_ADDRESS} from '../../dev/server/createDevSettings';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import {startInbox, type Inbox} from '../../dev/server/startInbox';
import {PROJECT_DIRECTORY} from '../../server/config/paths';
import {expect, test as base} from './test';

const BUILD_TIMEOUT_MS = 300_000;

interface Release {
  url: string;
  /** The provider's SMTP server. */
  inbox: Inbox;
  runScript(name: string, args: string[]): Promise<unknown>;
  /** Starts the process of `npm start`, and resolves once it answers. */
  startServer(): Promise<void>;
}

function runNpm(args: string[], env = process.env) {
  return promisify(execFile)('npm', args, {cwd: PROJECT_DIRECTORY, env});
}

export const test = base.extend<{release: Release}, {releaseBuild: void}>({
  releaseBuild: [
    async ({}, provide) => {
      await runNpm(['run', 'build']);
      await provide();
    },
    {scope: 'worker', auto: true, timeout: BUILD_TIMEOUT_MS},
  ],
  release: async ({}, provide) => {
    const databaseUrl = await createTemporaryDatabase();
    const inbox = await startInbox();
    const port = await findFreePort();
    const url = `http://${LOOPBACK_ADDRESS}:${port}`;
    const env = {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'no-reply@provider.example',
      PUBLIC_URL: url,
      SECRET_KEY: randomBytes(32).toString('hex'),
      PORT: String(port),
      LISTEN_ADDRESS: LOOPBACK_ADDRESS,
      LOG_LEVEL: 'warn',
    };
    let stopServer = async () => {};

    await provide({
      url,
      inbox,
      runScript: (name, args) => runNpm(['run', name, '--', ...args], env),
      async startServer() {
        const child = spawn(process.execPath, ['server/dist/serve.js'], {
          cwd: PROJECT_DIRECTORY,
          env,
          stdio: 'inherit',
        });
        const exit = once(child, 'exit');
        stopServer = async () => {
          child.kill();
          await exit;
        };
        await expect(() => fetch(`${url}/health`)).toPass();
      },
    });

    await stopServer();
    await inbox.close();
    await dropDatabase(databaseUrl);
  },
  baseURL: ({release}, provide) => provide(`${release.url}/app/`),
});

export {expect};
