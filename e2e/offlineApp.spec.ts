import {appendFileSync, cpSync} from 'node:fs';
import path from 'node:path';
import {APP_BUILD_DIRECTORY} from './support/appBuild';
import {goOffline, waitForServiceWorker} from './support/device';
import {expect, test} from './support/test';
import express from 'express';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

test.use({serviceWorkers: 'allow'});

test('the app opens at a deep link with no network', async ({page, signIn}) => {
  await signIn('office');
  await waitForServiceWorker(page);
  await goOffline(page);

  await page.goto('customers');

  await expect(page.getByRole('heading', {name: 'Customers'})).toBeVisible();
  await expect(page.getByTestId('sync-badge').first()).toHaveAttribute(
    'aria-label',
    /Offline/,
  );
});

test('a new version waits for the next page load', async ({page}, testInfo) => {
  const appDirectory = testInfo.outputPath('app');
  cpSync(APP_BUILD_DIRECTORY, appDirectory, {recursive: true});
  const server = express()
    .use('/app', express.static(appDirectory))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const emailField = page.getByRole('textbox', {name: 'Work e-mail'});
  const hasWaitingVersion = () =>
    page.evaluate(async () =>
      Boolean((await navigator.serviceWorker.ready).waiting),
    );

  try {
    await page.goto(
      `http://127.0.0.1:${(server.address() as AddressInfo).port}/app/`,
    );
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await emailField.fill('unsaved text');

    appendFileSync(path.join(appDirectory, 'sw.js'), '\n// New version');
    await page.evaluate(async () => {
      await (await navigator.serviceWorker.ready).update();
    });
    await expect.poll(hasWaitingVersion).toBe(true);
    await expect(emailField).toHaveValue('unsaved text');

    await page.reload();
    await expect(emailField).toBeVisible();
    expect(await hasWaitingVersion()).toBe(false);
  } finally {
    server.closeAllConnections();
    server.close();
  }
});
