/** Fails when a dependency has native code that the native build would not link. */
import {existsSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../package.json';
import {PROJECT_DIRECTORY, runPackageCommand} from './runCommand';

const PLATFORMS = [
  {name: 'android', expoName: 'android', sourceDirectories: ['android']},
  {name: 'ios', expoName: 'apple', sourceDirectories: ['ios', 'apple']},
];

type Platform = (typeof PLATFORMS)[number];

interface ReactNativeConfig {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

interface ExpoModuleList {
  modules: Array<{packageName: string}>;
}

/** Runs the same resolver as settings.gradle and the Podfile. */
function runAutolinking<Output>(command: string, platformName: string): Output {
  return JSON.parse(
    runPackageCommand([
      'expo-modules-autolinking',
      command,
      '--json',
      `--platform=${platformName}`,
    ]),
  );
}

function listLinkedPackages({name, expoName}: Platform): string[] {
  const config = runAutolinking<ReactNativeConfig>('react-native-config', name);
  const {modules} = runAutolinking<ExpoModuleList>('resolve', expoName);
  return [
    ...Object.entries(config.dependencies)
      .filter(([, dependency]) => dependency.platforms[name])
      .map(([packageName]) => packageName),
    ...modules.map(module => module.packageName),
  ];
}

function hasNativeCode(packageName: string): boolean {
  return PLATFORMS.flatMap(platform => platform.sourceDirectories).some(
    directory =>
      existsSync(
        path.join(PROJECT_DIRECTORY, 'node_modules', packageName, directory),
      ),
  );
}

const nativePackages = Object.keys(dependencies).filter(hasNativeCode);

for (const platform of PLATFORMS) {
  const linkedPackages = listLinkedPackages(platform);
  const missingPackages = nativePackages.filter(
    name => !linkedPackages.includes(name),
  );
  if (missingPackages.length > 0) {
    console.error(
      `${platform.name}: not linked: ${missingPackages.join(', ')}`,
    );
    process.exitCode = 1;
  } else {
    console.log(
      `${platform.name}: ${nativePackages.length} native packages linked`,
    );
  }
}
