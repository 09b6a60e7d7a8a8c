import type {RecordReader} from '../../domain/core/RecordReader';
import type {Refusal, Result} from '../../domain/core/result';
import type {Keyring} from '../config/keyring';
import {isLockFailure, isUniqueViolation} from './errors';
import {openLockingReader, type LockRequest} from './lockingReader';
import {createRecordStore, type RecordStore} from './recordStore';
import type {Database} from './tables';

const MAX_ATTEMPTS = 10;

export interface DatabaseAccess {
  database: Database;
  keyring: Keyring;
  records: RecordStore;
}

export interface Transaction extends DatabaseAccess {
  /** Locks the rows that it returns, unlike `records`. */
  reader: RecordReader;
  /** True when an earlier attempt lost a race. */
  isRetry: boolean;
}

/**
 * Runs `work` in a transaction, and again if it loses a race for a lock or a
 * unique value. The rerun sees the winner's rows, so a rule can name the problem.
 */
export async function runTransaction<Value>(
  {database, keyring}: DatabaseAccess,
  work: (transaction: Transaction) => Promise<Value>,
): Promise<Value> {
  const lockRequests: LockRequest[] = [];
  for (let attempt = 1; ; attempt++) {
    try {
      return await database.transaction().execute(async connection => {
        const records = createRecordStore(connection, keyring);
        const reader = await openLockingReader(records, lockRequests);
        const isRetry = attempt > 1;
        return work({database: connection, keyring, records, reader, isRetry});
      });
    } catch (error) {
      const isLostRace = isLockFailure(error) || isUniqueViolation(error);
      if (!isLostRace || attempt === MAX_ATTEMPTS) {
        throw error;
      }
    }
  }
}

class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`Transaction refused with ${refusal.problem.code}`);
  }
}

/** Like `runTransaction`, but rolls back when `work` returns a refusal. */
export async function runRefusableTransaction<Value>(
  access: DatabaseAccess,
  work: (transaction: Transaction) => Promise<Result<Value>>,
): Promise<Result<Value>> {
  try {
    return await runTransaction(access, async transaction => {
      const result = await work(transaction);
      if (!result.ok) {
        throw new RefusalError(result);
      }
      return result;
    });
  } catch (error) {
    if (error instanceof RefusalError) {
      return error.refusal;
    }
    throw error;
  }
}
