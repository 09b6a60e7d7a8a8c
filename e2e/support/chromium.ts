import {existsSync} from 'node:fs';
import path from 'node:path';
import type {LaunchOptions} from '@playwright/test';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        directories.map(directory => path.join(directory, name)),
      );
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** The installed Chromium, kept from contacting any other machine. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
