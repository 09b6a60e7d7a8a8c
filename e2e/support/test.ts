/** Playwright's `test`, with a real server and a copy of the demo provider for each test. */
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {DEMO_LOGINS, type DemoRole} from '../../dev/demo/logins';
import type {SignedInClient} from '../../dev/server/createApiClient';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import {
  startLocalServer,
  type LocalServer,
} from '../../dev/server/startLocalServer';
import {
  startSimulators,
  type Simulators,
} from '../../dev/server/startSimulators';
import {APP_BUILD_DIRECTORY} from './appBuild';
import {signInWithCode} from './session';

interface Fixtures {
  server: LocalServer;
  /** Started only for the tests that name this fixture. */
  simulators: Simulators;
  /** Console and page errors of every device. Any left at the end fail the test. */
  browserErrors: string[];
  signIn(role: DemoRole, page?: Page): Promise<void>;
  /** Signs in on a further device, with storage and network state of its own. */
  openDevice(role: DemoRole, options?: BrowserContextOptions): Promise<Page>;
  connectApi(role: DemoRole): Promise<SignedInClient>;
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', webError => {
    errors.push(webError.error().stack || webError.error().message);
  });
  context.on('console', message => {
    // Chromium itself logs every failed request, expected or not.
    const isRequestFailure = message
      .text()
      .startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestFailure) {
      errors.push(message.text());
    }
  });
}

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const databaseUrl = await createTemporaryDatabase(
      process.env.TEMPLATE_DATABASE_URL,
    );
    const server = await startLocalServer(databaseUrl, {
      webAppDirectory: APP_BUILD_DIRECTORY,
    });
    await provide(server);
    await server.close();
    await dropDatabase(databaseUrl);
  },
  simulators: async ({server}, provide) => {
    const simulators = await startSimulators(server.context);
    await provide(simulators);
    await simulators.close();
  },
  baseURL: ({server}, provide) => provide(`${server.url}/app/`),
  browserErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'console and page errors').toEqual([]);
  },
  context: async ({context, browserErrors}, provide) => {
    collectErrors(context, browserErrors);
    await provide(context);
  },
  signIn: ({server, page: firstPage}, provide) =>
    provide((role, page = firstPage) =>
      signInWithCode(page, server.inbox, DEMO_LOGINS[role].email),
    ),
  openDevice: async ({browser, browserErrors, signIn}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (role, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, browserErrors);
      const page = await context.newPage();
      await signIn(role, page);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
  connectApi: ({server}, provide) =>
    provide(role => server.signIn(DEMO_LOGINS[role].email)),
});

export {expect};
