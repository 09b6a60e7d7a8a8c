import BlobUtil from 'react-native-blob-util';
import type {FileStore} from '../FileStore';
import {createImageFileName} from '../shared/images';
import {ensureDirectory, removePath, toFileUri, toPath} from './paths';

const {fs} = BlobUtil;

/** iOS changes `DocumentDir` on each app update, so only file names are persisted. */
function getStoreDirectory(): string {
  return `${fs.dirs.DocumentDir}/attachments`;
}

export function getStoredPath(fileName: string): string {
  return `${getStoreDirectory()}/${fileName}`;
}

async function createFile(write: (path: string) => Promise<unknown>) {
  const fileName = createImageFileName();
  await ensureDirectory(getStoreDirectory());
  await write(getStoredPath(fileName));
  return fileName;
}

/** Moves a cache file, which the system may delete, into the store. */
export function moveIntoStore(fileUri: string): Promise<string> {
  return createFile(path => fs.mv(toPath(fileUri), path));
}

export const fileStore: FileStore = {
  saveDataUrl(dataUrl) {
    const base64 = dataUrl.slice(dataUrl.indexOf(',') + 1);
    return createFile(path => fs.writeFile(path, base64, 'base64'));
  },

  async getUri(fileName) {
    const path = getStoredPath(fileName);
    return (await fs.exists(path)) ? toFileUri(path) : null;
  },

  remove: fileName => removePath(getStoredPath(fileName)),

  async list() {
    await ensureDirectory(getStoreDirectory());
    return fs.ls(getStoreDirectory());
  },
};
