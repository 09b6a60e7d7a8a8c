/**
 * Fails when a release bundle contains a module from dev/ or from the tests.
 * Run `npm run build` and `npm run bundle:phone` first.
 */
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './runCommand';

const DEVELOPMENT_MODULE =
  /^(dev|bench|e2e|__mocks__)\/|^(?!node_modules\/).*\/__tests__\//;

/** The absolute paths that the source maps under `bundleDirectory` list. */
function listMappedModules(bundleDirectory: string): string[] {
  const directory = path.join(PROJECT_DIRECTORY, bundleDirectory);
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(fileName => fileName.endsWith('.map'))
    .flatMap(fileName => {
      const mapPath = path.join(directory, fileName);
      const sourceMap: {sources: string[]} = JSON.parse(
        readFileSync(mapPath, 'utf8'),
      );
      return sourceMap.sources.map(source =>
        path.resolve(path.dirname(mapPath), source),
      );
    });
}

/** The browser release publishes no source maps, so it is built again to list its modules. */
async function listBrowserModules(): Promise<string[]> {
  const {build} = await import('vite');
  const outDir = mkdtempSync(path.join(tmpdir(), 'lastspan-web-'));
  const modulePaths: string[] = [];
  try {
    await build({
      configFile: path.join(PROJECT_DIRECTORY, 'vite.config.mts'),
      logLevel: 'error',
      build: {outDir, minify: false},
      plugins: [
        {
          name: 'list-modules',
          buildEnd() {
            modulePaths.push(...this.getModuleIds());
          },
        },
      ],
    });
  } finally {
    rmSync(outDir, {recursive: true});
  }
  return modulePaths;
}

function checkBundle(bundleName: string, modulePaths: string[]) {
  const modules = modulePaths.map(modulePath =>
    path.relative(PROJECT_DIRECTORY, modulePath),
  );
  if (!modules.some(module => module.startsWith('domain/'))) {
    throw new Error(
      `${bundleName}: the module list has no domain/ module, so it is incomplete`,
    );
  }
  const developmentModules = modules.filter(module =>
    DEVELOPMENT_MODULE.test(module),
  );
  if (developmentModules.length > 0) {
    throw new Error(`${bundleName} contains ${developmentModules.join(', ')}`);
  }
  console.log(`${bundleName}: ${modules.length} modules, none from dev/`);
}

async function checkReleaseBundles() {
  checkBundle('android', listMappedModules('dist/phone/android'));
  checkBundle('ios', listMappedModules('dist/phone/ios'));
  checkBundle('server', listMappedModules('server/dist'));
  checkBundle('browser', await listBrowserModules());
}

void checkReleaseBundles();
