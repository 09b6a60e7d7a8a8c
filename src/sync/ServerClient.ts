import {Mutex} from 'async-mutex';
import type {
  EndpointInput,
  FileEndpoint,
  JsonEndpoint,
} from '../../domain/core/defineEndpoint';
import type {AnyWrite} from '../../domain/core/defineWrite';
import type {Api, CallOptions, Connection, WriteMessage} from '../api/Api';
import {fail, type Outcome} from '../api/failures';

interface ServerClientOptions {
  isClosed(): boolean;
  onUnauthorized(): void;
}

/** The `Api` bound to one session. */
export class ServerClient {
  /**
   * Held from a request until its records are stored, so that an older
   * response never overwrites a newer one and there is only one sender.
   */
  readonly exchangeLock = new Mutex();
  sentWriteCount = 0;

  constructor(
    private readonly api: Api,
    private readonly connection: Connection,
    private readonly options: ServerClientOptions,
  ) {}

  call<Endpoint extends JsonEndpoint>(
    endpoint: Endpoint,
    input: EndpointInput<Endpoint>,
    options?: CallOptions,
  ) {
    return this.runRequest(() =>
      this.api.call(this.connection, endpoint, input, options),
    );
  }

  sendWrite(write: AnyWrite, message: WriteMessage) {
    this.sentWriteCount += 1;
    return this.runRequest(() =>
      this.api.sendWrite(this.connection, write, message),
    );
  }

  download<Endpoint extends FileEndpoint>(
    endpoint: Endpoint,
    input: EndpointInput<Endpoint>,
    fileName: string,
  ) {
    return this.runRequest(() =>
      this.api.download(this.connection, endpoint, input, fileName),
    );
  }

  private async runRequest<Value>(
    sendRequest: () => Promise<Outcome<Value>>,
  ): Promise<Outcome<Value>> {
    if (this.options.isClosed()) {
      return fail('unauthorized');
    }
    const outcome = await sendRequest();
    if (!outcome.ok && outcome.problem.code === 'unauthorized') {
      this.options.onUnauthorized();
    }
    return outcome;
  }
}
