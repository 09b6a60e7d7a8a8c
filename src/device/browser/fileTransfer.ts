import axios from 'axios';
import type {
  DownloadResult,
  FileTransfer,
  UploadRequest,
  UploadResult,
} from '../FileTransfer';
import {
  isFileResponse,
  listFormFields,
  parseMimeType,
  reportUploadProgress,
  runTransfer,
} from '../shared/transfers';
import {loadStoredBlob, readBlob} from './fileStore';

const client = axios.create({validateStatus: () => true});
const downloadUrls: string[] = [];

async function loadFile({file}: UploadRequest): Promise<File | undefined> {
  if ('storedName' in file) {
    const blob = await loadStoredBlob(file.storedName);
    return blob && new File([blob], file.storedName, {type: blob.type});
  }
  // The read fails when the picked file has since been changed or deleted.
  const blob = await readBlob(file.uri).catch(() => undefined);
  return blob && new File([blob], file.name, {type: file.mimeType});
}

export const fileTransfer: FileTransfer = {
  async upload(request) {
    const file = await loadFile(request);
    if (!file) {
      return {kind: 'file_missing'};
    }
    const form = new FormData();
    listFormFields(request).forEach(({name, data}) => form.append(name, data));
    form.append('file', file);

    return runTransfer<UploadResult>(async stallTimer => {
      const response = await client.post<string>(request.url, form, {
        headers: request.headers,
        responseType: 'text',
        signal: stallTimer.signal,
        onUploadProgress: ({progress = 0}) =>
          reportUploadProgress(request, stallTimer, progress),
      });
      return {kind: 'response', status: response.status, body: response.data};
    });
  },

  download: ({url, headers, fileName}) =>
    runTransfer<DownloadResult>(async stallTimer => {
      const {status, data: blob} = await client.get<Blob>(url, {
        headers,
        responseType: 'blob',
        signal: stallTimer.signal,
        onDownloadProgress: () => stallTimer.restart(),
      });
      const mimeType = parseMimeType(blob.type);
      if (!isFileResponse(status, mimeType)) {
        return {kind: 'response', status, body: await blob.text()};
      }
      const uri = URL.createObjectURL(blob);
      downloadUrls.push(uri);
      return {
        kind: 'file',
        file: {uri, name: fileName, mimeType, sizeBytes: blob.size},
      };
    }),

  async clearDownloads() {
    downloadUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
