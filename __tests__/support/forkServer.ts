import {fork} from 'node:child_process';
import {once} from 'node:events';
import {createApiClient} from '../../dev/server/createApiClient';
import type {ServerDetails} from './serverProcess';

export type ForkedServer = Awaited<ReturnType<typeof forkServer>>;

export async function forkServer() {
  const child = fork(require.resolve('./serverProcess'), {
    execArgv: ['--import=tsx'],
  });
  const exit = once(child, 'exit');
  const receiveMessage = async () => (await once(child, 'message'))[0];
  const details: ServerDetails = await Promise.race([
    receiveMessage(),
    exit.then(([exitCode]) => {
      throw new Error(`The server process exited with code ${exitCode}`);
    }),
  ]);

  return {
    ...details,
    office: createApiClient(details.url, details.officeToken),
    readSignInMessage(email: string): Promise<{code: string; token: string}> {
      child.send(email);
      return receiveMessage();
    },
    async close() {
      child.disconnect();
      await exit;
    },
  };
}
