import path from 'node:path';

/** Both this file and the bundle in server/dist/ are one level below server/. */
export const SERVER_DIRECTORY = path.resolve(__dirname, '..');

export const PROJECT_DIRECTORY = path.dirname(SERVER_DIRECTORY);

export const WEB_APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/web');
