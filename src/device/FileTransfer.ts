import type {TemporaryFile} from './FileStore';

/** A transfer times out after this long without progress, whatever its total duration. */
export const STALL_TIMEOUT_MS = 20_000;

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent before the file. Undefined values are omitted. */
  fields: Record<string, string | number | undefined>;
  /** Sent as the part `file`. `storedName` is a name from `FileStore`. */
  file: {storedName: string} | TemporaryFile;
  /** The wait for the response after the last byte. Defaults to the stall timeout. */
  responseTimeoutMs?: number;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** The name that the share sheet shows, such as `invoice-1042.pdf`. */
  fileName: string;
}

export interface TextResponse {
  kind: 'response';
  status: number;
  body: string;
}

export type TransferFailure = {kind: 'timeout'} | {kind: 'network_error'};

export type UploadResult =
  | TextResponse
  | TransferFailure
  | {kind: 'file_missing'};

export type DownloadResult =
  | {kind: 'file'; file: TemporaryFile}
  | TextResponse
  | TransferFailure;

export interface FileTransfer {
  /** A multipart POST. Every HTTP status resolves to a `response`. */
  upload(request: UploadRequest): Promise<UploadResult>;
  /** A GET. A status other than 200, or an HTML page, resolves to a `response`. */
  download(request: DownloadRequest): Promise<DownloadResult>;
  /** Deletes every downloaded file. Call it on sign-out. */
  clearDownloads(): Promise<void>;
}
