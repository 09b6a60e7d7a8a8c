import {createHash} from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {buildDevApp} from '../../dev/browser/devApp';
import {PROJECT_DIRECTORY} from '../../server/config/paths';

export const APP_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/e2e');

const SOURCE_HASH_PATH = path.join(APP_BUILD_DIRECTORY, '.source-hash');
const SOURCE_DIRECTORIES = ['dev', 'domain', 'src', 'web'];
const SOURCE_FILES = ['package-lock.json', 'vite.config.mts'];

function hashSources(): string {
  const relativePaths = SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory), {recursive: true}).map(
      name => path.join(directory, String(name)),
    ),
  );
  const hash = createHash('sha256');
  for (const relativePath of [...SOURCE_FILES, ...relativePaths.sort()]) {
    const filePath = path.join(PROJECT_DIRECTORY, relativePath);
    if (!relativePath.includes('__tests__') && statSync(filePath).isFile()) {
      hash.update(relativePath).update(readFileSync(filePath));
    }
  }
  return hash.digest('hex');
}

/** Builds the dev browser entry, unless the last build had the same sources. */
export async function ensureAppBuild(): Promise<void> {
  const sourceHash = hashSources();
  const isCurrent =
    existsSync(SOURCE_HASH_PATH) &&
    readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash;
  if (!isCurrent) {
    await buildDevApp(APP_BUILD_DIRECTORY);
    writeFileSync(SOURCE_HASH_PATH, sourceHash);
  }
}
