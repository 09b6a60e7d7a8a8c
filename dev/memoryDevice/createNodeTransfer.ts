import type {FileTransfer} from '../../src/device/FileTransfer';
import {
  isFileResponse,
  listFormFields,
  parseMimeType,
  runTransfer,
} from '../../src/device/shared/transfers';
import type {MemoryFileStore} from './memoryServices';

/** Transfers the files of a `MemoryFileStore` over HTTP. A download becomes a data URL. */
export function createNodeTransfer(files: MemoryFileStore): FileTransfer {
  return {
    async upload(request) {
      const {url, headers, file} = request;
      const uri =
        'storedName' in file ? await files.getUri(file.storedName) : file.uri;
      if (!uri) {
        return {kind: 'file_missing'};
      }
      const body = new FormData();
      listFormFields(request).forEach(({name, data}) =>
        body.append(name, data),
      );
      body.append('file', await (await fetch(uri)).blob());
      return runTransfer(async ({signal}) => {
        const options = {method: 'POST', headers, body, signal};
        const response = await fetch(url, options);
        const {status} = response;
        return {kind: 'response', status, body: await response.text()} as const;
      });
    },

    download: ({url, headers, fileName: name}) =>
      runTransfer(async ({signal}) => {
        const response = await fetch(url, {headers, signal});
        const {status} = response;
        const content = Buffer.from(await response.arrayBuffer());
        const contentType = response.headers.get('Content-Type') ?? '';
        const mimeType = parseMimeType(contentType);
        if (!isFileResponse(status, mimeType)) {
          return {kind: 'response', status, body: content.toString()} as const;
        }
        const uri = `data:${mimeType};base64,${content.toString('base64')}`;
        const file = {uri, name, mimeType, sizeBytes: content.length};
        return {kind: 'file', file} as const;
      }),

    async clearDownloads() {},
  };
}
