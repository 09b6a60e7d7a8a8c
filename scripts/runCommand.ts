import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Runs `command` in the project directory and returns its standard output. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Runs an executable from node_modules. */
export function runPackageCommand(args: string[]): string {
  return runCommand('npx', ['--no', '--', ...args]);
}
