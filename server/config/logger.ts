import {pino, type DestinationStream, type Logger} from 'pino';
import type {Settings} from './settings';

/** Omits an error's other properties, where libraries put request and row data. */
export function serializeError(error: unknown) {
  const {name, message, code, stack} = Object(error) as NodeJS.ErrnoException;
  return {name, message, code, stack};
}

export function createLogger(
  level: Settings['logLevel'],
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
