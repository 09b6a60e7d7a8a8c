import {accept, refuse, type Result} from '../../domain/core/result';
import {OLT_DEFAULTS} from '../../domain/ftth/oltWrites';
import type {Olt} from '../../domain/ftth/records';
import type {ServerContext} from '../context';
import {changeRecords} from '../database/changeRecords';
import {connectToOlt} from '../olt/connectToOlt';
import type {OltDriver} from '../olt/OltDriver';
import {OltError} from '../olt/OltError';
import {runWithOltLock} from './oltLock';

/** Covers the wait for the lock too, and leaves time to answer within the app's 20 s timeout. */
const READ_TIMEOUT_MS = 16_000;
const READ_LOCK_TIMEOUT_MS = 8_000;

type OltOperation<Value> = (driver: OltDriver, olt: Olt) => Promise<Value>;

interface SessionOptions {
  oltId: string;
  /** The longest wait for another session to end. */
  waitTimeoutMs: number;
  /** The longest total time, including that wait. */
  timeoutMs: number;
  signal?: AbortSignal;
}

async function pinHostKey(
  context: ServerContext,
  {id, host, port}: Olt,
  hostKeyFingerprint: string,
) {
  await changeRecords(
    context,
    {action: 'pinOltHostKey', operatorId: null},
    async reader => {
      const olt = await reader.getRequired('olts', id);
      const isSameDevice = olt.host === host && olt.port === port;
      return {olts: isSameDevice ? [{...olt, hostKeyFingerprint}] : []};
    },
  );
}

async function connectAndRun<Value>(
  context: ServerContext,
  oltId: string,
  signal: AbortSignal,
  operation: OltOperation<Value>,
): Promise<Value> {
  const olt = await context.records.get('olts', oltId);
  if (!olt || olt.vendor === 'manual') {
    throw new OltError('olt_manual');
  }
  const connection = await connectToOlt(
    {...OLT_DEFAULTS, ...olt, vendor: olt.vendor},
    signal,
  );
  try {
    if (olt.hostKeyFingerprint === null) {
      await pinHostKey(context, olt, connection.hostKeyFingerprint);
    }
    return await operation(connection.driver, olt);
  } finally {
    connection.close();
  }
}

/** Takes the OLT's lock, logs in, pins the host key at the first login and runs `operation`. */
export async function runOltSession<Value>(
  context: ServerContext,
  {signal, timeoutMs, ...lockRequest}: SessionOptions,
  operation: OltOperation<Value>,
): Promise<Value> {
  // Node 20 can garbage-collect an AbortSignal.timeout() that only AbortSignal.any() references.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  const signals = signal ? [timeout.signal, signal] : [timeout.signal];
  try {
    return await runWithOltLock(context, lockRequest, lockLostSignal =>
      connectAndRun(
        context,
        lockRequest.oltId,
        AbortSignal.any([...signals, lockLostSignal]),
        operation,
      ),
    );
  } finally {
    clearTimeout(timer);
  }
}

/** Runs a read-only session for a request. An `OltError` becomes a refusal. */
export async function readFromOlt<Value>(
  context: ServerContext,
  oltId: string,
  operation: OltOperation<Value>,
): Promise<Result<Value>> {
  if (!(await context.records.get('olts', oltId))) {
    return refuse('not_found');
  }
  const options = {
    oltId,
    waitTimeoutMs: READ_LOCK_TIMEOUT_MS,
    timeoutMs: READ_TIMEOUT_MS,
  };
  try {
    return accept(await runOltSession(context, options, operation));
  } catch (error) {
    if (!(error instanceof OltError)) {
      throw error;
    }
    const {code, detail = ''} = error;
    context.logger.warn({oltId, code, detail}, 'OLT read failed');
    return refuse(code, {params: {detail}});
  }
}
