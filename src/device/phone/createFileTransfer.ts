import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import {
  STALL_TIMEOUT_MS,
  type DownloadRequest,
  type DownloadResult,
  type FileTransfer,
  type UploadRequest,
  type UploadResult,
} from '../FileTransfer';
import {JPEG_MIME_TYPE} from '../shared/images';
import {isFulfilled} from '../shared/isFulfilled';
import {
  isFileResponse,
  listFormFields,
  parseMimeType,
  reportUploadProgress,
  runTransfer,
  type StallTimer,
} from '../shared/transfers';
import {getStoredPath} from './fileStore';
import {
  ensureDirectory,
  getFileSize,
  removePath,
  toFileUri,
  toPath,
  toSafeFileName,
} from './paths';

/** Android's share provider exposes the cache directory only. */
function getDownloadDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/downloads`;
}

/** The library has no stall timeout, and no read timeout for Android downloads. */
function cancelOnStall(
  task: StatefulPromise<FetchBlobResponse>,
  {signal}: StallTimer,
): Promise<FetchBlobResponse> {
  signal.addEventListener('abort', () => task.cancel());
  return task;
}

function getMimeType(response: FetchBlobResponse): string {
  const headers: Record<string, string> = response.info().headers ?? {};
  const header = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  );
  return parseMimeType(header?.[1] ?? '');
}

function locateFile({file}: UploadRequest) {
  return 'storedName' in file
    ? {
        path: getStoredPath(file.storedName),
        filename: file.storedName,
        type: JPEG_MIME_TYPE,
      }
    : {
        path: toPath(file.uri),
        filename: toSafeFileName(file.name),
        type: file.mimeType,
      };
}

async function uploadFile(request: UploadRequest): Promise<UploadResult> {
  const {url, headers, responseTimeoutMs = STALL_TIMEOUT_MS} = request;
  const {path, filename, type} = locateFile(request);
  // Android would send a missing file as an empty part.
  if ((await getFileSize(path)) === 0) {
    return {kind: 'file_missing'};
  }
  const parts = [
    ...listFormFields(request),
    {name: 'file', filename, type, data: BlobUtil.wrap(path)},
  ];
  // The native read timeout must not expire before the stall timer does.
  const client = BlobUtil.config({
    timeout: responseTimeoutMs + STALL_TIMEOUT_MS,
  });

  return runTransfer<UploadResult>(async stallTimer => {
    const task = client
      .fetch(
        'POST',
        url,
        {...headers, 'Content-Type': 'multipart/form-data'},
        parts,
      )
      .uploadProgress((sentBytes, totalBytes) =>
        reportUploadProgress(request, stallTimer, sentBytes / totalBytes),
      );
    const response = await cancelOnStall(task, stallTimer);
    const {status} = response.info();
    return {kind: 'response', status, body: await response.text()};
  });
}

async function downloadFile(request: DownloadRequest): Promise<DownloadResult> {
  // A directory per download: replacing a file that a PDF view has open can crash it.
  const directory = `${getDownloadDirectory()}/${createUuid()}`;
  const name = toSafeFileName(request.fileName);
  const path = `${directory}/${name}`;

  const result = await runTransfer<DownloadResult>(async stallTimer => {
    await ensureDirectory(directory);
    const task = BlobUtil.config({path})
      .fetch('GET', request.url, request.headers)
      .progress(() => stallTimer.restart());
    const response = await cancelOnStall(task, stallTimer);
    const {status} = response.info();
    const mimeType = getMimeType(response);
    const sizeBytes = await getFileSize(path);
    if (isFileResponse(status, mimeType)) {
      const file = {uri: toFileUri(path), name, mimeType, sizeBytes};
      return {kind: 'file', file};
    }
    // The library writes an error body to `path` too.
    const body = sizeBytes > 0 ? await BlobUtil.fs.readFile(path, 'utf8') : '';
    return {kind: 'response', status, body};
  });

  if (result.kind !== 'file') {
    await isFulfilled(removePath(directory));
  }
  return result;
}

export function createFileTransfer(): FileTransfer {
  const clearDownloads = () => removePath(getDownloadDirectory());
  const launchCleanup = isFulfilled(clearDownloads());
  return {
    upload: uploadFile,
    download: request => launchCleanup.then(() => downloadFile(request)),
    clearDownloads,
  };
}
