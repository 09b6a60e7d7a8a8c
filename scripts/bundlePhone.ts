/** Builds the release bundle of each phone platform and compiles it to Hermes bytecode. */
import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY, runCommand, runPackageCommand} from './runCommand';

const HERMES_COMPILER = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function bundlePlatform(platform: string) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist/phone', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  runPackageCommand([
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false', // As in the native builds: hermesc optimizes instead.
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sizeMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMegabytes.toFixed(1)} MB of Hermes bytecode`);
}

bundlePlatform('android');
bundlePlatform('ios');
