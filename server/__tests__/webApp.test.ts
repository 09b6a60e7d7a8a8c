import {once} from 'node:events';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createApiClient} from '../../dev/server/createApiClient';
import {
  createDevSettings,
  LOOPBACK_ADDRESS,
} from '../../dev/server/createDevSettings';
import {createLogger} from '../config/logger';
import type {ServerContext} from '../context';
import {createApp} from '../createApp';

const directory = mkdtempSync(path.join(tmpdir(), 'lastspan-web-'));

beforeAll(() => {
  mkdirSync(path.join(directory, 'assets'));
  writeFileSync(path.join(directory, 'index.html'), 'index');
  writeFileSync(path.join(directory, 'assets/app-1a2b.js'), 'script');
});

afterAll(() => rmSync(directory, {recursive: true}));

/** These routes use no database. */
async function fetchPage(urlPath: string, environment = {}) {
  const settings = createDevSettings({
    DATABASE_URL: 'postgres://localhost/unused',
    SMTP_URL: 'smtp://localhost',
    ...environment,
  });
  const context = {settings, logger: createLogger('silent')} as ServerContext;
  const server = createApp(context, directory).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return createApiClient(`http://${LOOPBACK_ADDRESS}:${port}`)
    .get(urlPath)
    .finally(() => server.close());
}

test.each(['/', '/app', '/app/', '/app/tickets/1'])(
  '%s leads to the app, which is revalidated',
  async urlPath => {
    const {body, headers} = await fetchPage(urlPath);
    expect(String(body)).toBe('index');
    expect(headers.get('Cache-Control')).toBe('no-cache');
  },
);

test('an asset is immutable', async () => {
  const {headers} = await fetchPage('/app/assets/app-1a2b.js');
  expect(headers.get('Cache-Control')).toContain('immutable');
});

test('a missing asset gets 404, not the app', async () => {
  expect((await fetchPage('/app/assets/old.js')).status).toBe(404);
});

test('the content security policy allows no other host', async () => {
  const {headers} = await fetchPage('/app/');
  const policy = headers.get('Content-Security-Policy');
  expect(policy).toContain("script-src 'self';");
  expect(policy).not.toContain('http');
});

test('a Maps key reaches the app and opens the policy to Google Maps', async () => {
  const {body, headers} = await fetchPage('/app/settings.json', {
    GOOGLE_MAPS_API_KEY: 'maps-key',
  });
  expect(body).toEqual({googleMapsApiKey: 'maps-key'});
  expect(headers.get('Content-Security-Policy')).toContain(
    'https://maps.googleapis.com',
  );
});
