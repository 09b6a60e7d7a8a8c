import {defineConfig} from '@playwright/test';
import {getChromiumOptions} from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120000,
  expect: {timeout: 15000},
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    // A test that reloads the app offline needs `test.use({serviceWorkers: 'allow'})`.
    serviceWorkers: 'block',
  },
});
