import {createStore, del, get, keys, set} from 'idb-keyval';
import type {FileStore} from '../FileStore';
import {createImageFileName} from '../shared/images';

const store = createStore('lastspan-files', 'files');
const objectUrls = new Map<string, string>();

/** Reads a `data:` or `blob:` URL. */
export async function readBlob(url: string): Promise<Blob> {
  return (await fetch(url)).blob();
}

export function loadStoredBlob(fileName: string): Promise<Blob | undefined> {
  return get<Blob>(fileName, store);
}

export async function storeBlob(blob: Blob): Promise<string> {
  const fileName = createImageFileName();
  await set(fileName, blob, store);
  return fileName;
}

export const fileStore: FileStore = {
  saveDataUrl: async dataUrl => storeBlob(await readBlob(dataUrl)),

  async getUri(fileName) {
    const blob = await loadStoredBlob(fileName);
    if (!blob) {
      return null;
    }
    const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
    objectUrls.set(fileName, objectUrl);
    return objectUrl;
  },

  async remove(fileName) {
    await del(fileName, store);
    const objectUrl = objectUrls.get(fileName);
    if (objectUrl) {
      URL.revokeObjectURL(objectUrl);
      objectUrls.delete(fileName);
    }
  },

  list: () => keys<string>(store),
};
