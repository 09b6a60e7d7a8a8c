import type {Api, Connection} from '../../src/api/Api';
import {createHttpApi} from '../../src/api/createHttpApi';
import {fail, type Outcome} from '../../src/api/failures';
import {createNodeTransfer} from '../memoryDevice/createNodeTransfer';
import type {MemoryDevice} from '../memoryDevice/MemoryDevice';
import type {Ledger} from './Ledger';
import type {RequestFault} from './schedules';

interface ApiRequest<Value> {
  connection: Connection;
  isWrite: boolean;
  send(connection: Connection): Promise<Outcome<Value>>;
}

/** The app's HTTP client with faults around it. The ledger sees every real response. */
export class FaultyNetwork {
  /** Applied to the requests in turn, repeating. Null lets one through. */
  faults: (RequestFault | null)[] = [];
  private readonly responses: Promise<unknown>[] = [];

  constructor(
    private readonly hardware: MemoryDevice,
    private readonly portalUrl: string,
    private readonly ledger: Ledger,
  ) {}

  createApi(): Api {
    const api = createHttpApi({
      transfer: createNodeTransfer(this.hardware.files),
    });
    return {
      ...api,
      call: (connection, endpoint, input) =>
        this.trackRequest({
          connection,
          isWrite: false,
          send: target => api.call(target, endpoint, input),
        }),
      sendWrite: (connection, write, message) =>
        this.trackRequest({
          connection,
          isWrite: true,
          send: async target => {
            const outcome = await api.sendWrite(target, write, message);
            this.ledger.recordResponse(message.changeId, outcome);
            return outcome;
          },
        }),
    };
  }

  /** Waits for requests that nothing awaits, such as those of a killed app. */
  async waitForRequests(): Promise<void> {
    await Promise.all(this.responses.splice(0));
  }

  private trackRequest<Value>(request: ApiRequest<Value>) {
    const response = this.sendWithFault(request);
    this.responses.push(response);
    return response;
  }

  private async sendWithFault<Value>({
    connection,
    isWrite,
    send,
  }: ApiRequest<Value>): Promise<Outcome<Value>> {
    const [fault = null, ...laterFaults] = this.faults;
    this.faults = [...laterFaults, fault];
    if (fault === 'lost_request') {
      return fail('timeout');
    }
    if (fault === 'server_error' || (isWrite && fault === 'write_error')) {
      return fail('internal_error');
    }
    if (fault === 'lost_reply' || (isWrite && fault === 'lost_write_reply')) {
      await send(connection);
      return fail('timeout');
    }
    if (fault === 'captive_portal') {
      return send({serverUrl: this.portalUrl});
    }
    if (isWrite && fault === 'duplicated_write') {
      const [outcome] = await Promise.all([send(connection), send(connection)]);
      return outcome;
    }
    this.hardware.storage.isFull ||= fault === 'disk_fills';
    return send(connection);
  }
}
