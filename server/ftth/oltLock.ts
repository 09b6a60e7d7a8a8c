/**
 * One session per OLT at a time. A PostgreSQL advisory lock excludes
 * other processes, and is released when its process dies. The lock has a
 * connection of its own, so slow OLTs cannot exhaust the request pool; a mutex
 * in front of it keeps that to one connection per OLT.
 */
import {E_TIMEOUT, Mutex, withTimeout} from 'async-mutex';
import type {ServerContext} from '../context';
import {createPool} from '../database/connection';
import {isLockFailure} from '../database/errors';
import {OltError} from '../olt/OltError';

const mutexesByOltId = new Map<string, Mutex>();

interface LockRequest {
  oltId: string;
  /** After this time without the lock, the call fails with `olt_busy`. */
  waitTimeoutMs: number;
}

/** `lockLostSignal` aborts if the connection that holds the lock breaks. */
type LockedWork<Value> = (lockLostSignal: AbortSignal) => Promise<Value>;

export async function runWithAdvisoryLock<Value>(
  {settings, logger}: ServerContext,
  {oltId, waitTimeoutMs}: LockRequest,
  work: LockedWork<Value>,
): Promise<Value> {
  const pool = createPool(settings.databaseUrl, 1, logger);
  const client = await pool.connect();
  const lockLost = new AbortController();
  client.on('error', () => lockLost.abort());
  try {
    // A lock_timeout of 0 would mean no timeout.
    await client.query("select set_config('lock_timeout', $1, false)", [
      Math.max(1, waitTimeoutMs),
    ]);
    await client
      .query('select pg_advisory_lock(hashtextextended($1, 0))', [
        `olt/${oltId}`,
      ])
      .catch(error => {
        throw isLockFailure(error) ? new OltError('olt_busy') : error;
      });
    return await work(lockLost.signal);
  } finally {
    client.release();
    await pool.end();
  }
}

export async function runWithOltLock<Value>(
  context: ServerContext,
  {oltId, waitTimeoutMs}: LockRequest,
  work: LockedWork<Value>,
): Promise<Value> {
  const deadline = Date.now() + waitTimeoutMs;
  const mutex = mutexesByOltId.get(oltId) ?? new Mutex();
  mutexesByOltId.set(oltId, mutex);
  try {
    return await withTimeout(mutex, waitTimeoutMs).runExclusive(() =>
      runWithAdvisoryLock(
        context,
        {oltId, waitTimeoutMs: deadline - Date.now()},
        work,
      ),
    );
  } catch (error) {
    throw error === E_TIMEOUT ? new OltError('olt_busy') : error;
  }
}
