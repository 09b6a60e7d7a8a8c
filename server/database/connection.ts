import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import {Pool, TypeOverrides, types} from 'pg';
import type {Logger} from 'pino';
import {SetupError} from '../config/SetupError';
import type {Database, Tables} from './tables';

const CONNECTION_TIMEOUT_MS = 10000;

/** Parses columns straight into the types that records use. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.DATE, String);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, text =>
    new Date(text).toISOString(),
  );
  return parsers;
}

export function createPool(
  databaseUrl: string,
  maxConnections: number,
  logger: Logger,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'lastspan',
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    types: createTypeParsers(),
  });
  // Without these listeners, a lost connection would end the process.
  const logError = (err: Error) =>
    logger.debug({err}, 'PostgreSQL connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}

export function maskPassword(databaseUrl: string): string {
  return databaseUrl
    .replace(/(\/\/[^:/@]*):.*@/, '$1:***@')
    .replace(/(password=)[^&]*/, '$1***');
}

export function createConnectionError(
  databaseUrl: string,
  cause: unknown,
): SetupError {
  const {message, code} = cause as NodeJS.ErrnoException;
  const address = maskPassword(databaseUrl);
  return new SetupError(
    `Cannot connect to PostgreSQL at ${address}: ${message || code}\n` +
      'Start PostgreSQL 15 or later there, or set DATABASE_URL to ' +
      'postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    {cause},
  );
}
