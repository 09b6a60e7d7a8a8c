import type {AddressInfo} from 'node:net';
import path from 'node:path';
import type {InlineConfig} from 'vite';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const HOST = '127.0.0.1';

/** `dev` talks to the real server; `demo` runs on the in-memory API. */
const ENTRY_DIRECTORIES = {dev: __dirname, demo: path.join(__dirname, 'demo')};

type EntryName = keyof typeof ENTRY_DIRECTORIES;

interface DevAppOptions {
  port: number;
  /** Receives every request outside /app/. */
  apiUrl?: string;
  entry?: EntryName;
}

export interface DevApp {
  /** Ends in /app/. */
  url: string;
  close(): Promise<void>;
}

/** The release configuration, with a dev entry's index.html as its root. */
function createEntryConfig(entry: EntryName): InlineConfig {
  return {
    configFile: path.join(PROJECT_DIRECTORY, 'vite.config.mts'),
    root: ENTRY_DIRECTORIES[entry],
    cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite', entry),
    logLevel: 'error',
  };
}

export async function startDevApp(options: DevAppOptions): Promise<DevApp> {
  const {port, apiUrl, entry = 'dev'} = options;
  const {createServer} = await import('vite');
  const server = await createServer({
    ...createEntryConfig(entry),
    server: {
      host: HOST,
      port,
      strictPort: true,
      proxy: apiUrl ? {'^/(?!app/)': apiUrl} : undefined,
    },
  });
  await server.listen();
  const address = server.httpServer!.address() as AddressInfo;
  return {
    url: `http://${HOST}:${address.port}/app/`,
    close: () => server.close(),
  };
}

/** Builds the dev entry as the release is built, service worker included. */
export async function buildDevApp(outputDirectory: string): Promise<void> {
  const {build} = await import('vite');
  await build({
    ...createEntryConfig('dev'),
    build: {outDir: path.resolve(outputDirectory)},
  });
}
