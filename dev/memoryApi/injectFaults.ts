import type {Api} from '../../src/api/Api';
import {fail, type FailureCode, type Outcome} from '../../src/api/failures';

/** A failure in place of the request, or `lost_reply`: the request runs and then times out. */
export type Fault = FailureCode | 'lost_reply';

export interface FaultTarget {
  /** The name of the write or the endpoint. */
  name: string;
  isWrite: boolean;
}

/** Runs before each request, which waits for it. Undefined lets the request through. */
export type ChooseFault = (
  target: FaultTarget,
) => Fault | undefined | Promise<Fault | undefined>;

/** Wraps any `Api` so that its requests fail on demand. */
export function injectFaults(api: Api, chooseFault: ChooseFault): Api {
  async function runRequest<Value>(
    target: FaultTarget,
    sendRequest: () => Promise<Outcome<Value>>,
  ): Promise<Outcome<Value>> {
    const fault = await chooseFault(target);
    if (fault === 'lost_reply') {
      await sendRequest();
      return fail('timeout');
    }
    return fault ? fail(fault) : sendRequest();
  }

  return {
    call: (connection, endpoint, input, options) =>
      runRequest({name: endpoint.name, isWrite: false}, () =>
        api.call(connection, endpoint, input, options),
      ),
    sendWrite: (connection, write, message) =>
      runRequest({name: write.name, isWrite: true}, () =>
        api.sendWrite(connection, write, message),
      ),
    download: (connection, endpoint, input, fileName) =>
      runRequest({name: endpoint.name, isWrite: false}, () =>
        api.download(connection, endpoint, input, fileName),
      ),
  };
}
