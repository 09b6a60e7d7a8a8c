import type {
  EndpointInput,
  EndpointOutput,
  FileEndpoint,
  JsonEndpoint,
} from '../../domain/core/defineEndpoint';
import type {AnyWrite, WriteResponse} from '../../domain/core/defineWrite';
import type {TemporaryFile} from '../device/FileStore';
import type {UploadRequest} from '../device/FileTransfer';
import type {Outcome} from './failures';

export interface Connection {
  /** Without a trailing slash. */
  serverUrl: string;
  token?: string;
}

export interface CallOptions {
  /** Makes the request multipart. */
  file?: UploadRequest['file'];
  /** Reports the upload of `file`, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** The longest wait for the next bytes of the response. Defaults to 20 s. */
  timeoutMs?: number;
}

export interface WriteMessage {
  /** The idempotency key. */
  changeId: string;
  /** The write's input with `baseUpdatedAt` and `at`. */
  body: Record<string, unknown>;
  file?: CallOptions['file'];
}

/** The server, as declared in `domain/`. No method rejects for an expected failure. */
export interface Api {
  call<Endpoint extends JsonEndpoint>(
    connection: Connection,
    endpoint: Endpoint,
    input: EndpointInput<Endpoint>,
    options?: CallOptions,
  ): Promise<Outcome<EndpointOutput<Endpoint>>>;
  sendWrite(
    connection: Connection,
    write: AnyWrite,
    message: WriteMessage,
  ): Promise<Outcome<WriteResponse>>;
  download<Endpoint extends FileEndpoint>(
    connection: Connection,
    endpoint: Endpoint,
    input: EndpointInput<Endpoint>,
    fileName: string,
  ): Promise<Outcome<TemporaryFile>>;
}
