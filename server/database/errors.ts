/** Classifies database errors by SQLSTATE. */
import {DatabaseError} from 'pg';

const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';
const LOCK_NOT_AVAILABLE = '55P03';

/** Data exception, integrity constraint violation, program limit exceeded. */
const REJECTED_DATA_CLASSES = /^(22|23|54)/;

/** Connection exception, insufficient resources, operator intervention. */
const OUTAGE_CLASSES = /^(08|53|57)/;

const SOCKET_ERROR_CODES =
  /^(ECONN(REFUSED|RESET|ABORTED)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** node-postgres gives its own connection errors no code. */
const DRIVER_ERROR_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

function getSqlState(error: unknown): string {
  return (error instanceof DatabaseError && error.code) || '';
}

export function isUniqueViolation(error: unknown): boolean {
  return getSqlState(error) === UNIQUE_VIOLATION;
}

export function isLockFailure(error: unknown): boolean {
  return [DEADLOCK_DETECTED, LOCK_NOT_AVAILABLE].includes(getSqlState(error));
}

/** A column type or a constraint rejected a value. */
export function isRejectedData(error: unknown): boolean {
  return REJECTED_DATA_CLASSES.test(getSqlState(error));
}

export function isDatabaseOutage(error: unknown): boolean {
  const {code, message, syscall} = Object(error) as NodeJS.ErrnoException;
  return (
    OUTAGE_CLASSES.test(getSqlState(error)) ||
    syscall === 'connect' ||
    SOCKET_ERROR_CODES.test(code ?? '') ||
    DRIVER_ERROR_MESSAGES.test(message)
  );
}
