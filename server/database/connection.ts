import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import {Pool, TypeOverrides, types} from 'pg';
import type {Logger} from 'pino';
import {SetupError} from '../config/SetupError';
import type {Database, Tables} from './tables';
import {withPreparedStatements} from './withPreparedStatements';

const CONNECTION_TIMEOUT_MS = 10000;
const IDLE_TIMEOUT_MS = 120000;

/** The type parsers rely on the first two. */
const SESSION_SETUP = 'set timezone = UTC; set datestyle = ISO; set jit = off';

/** "2027-01-08 16:41:05.12+00" gives "2027-01-08T16:41:05.120Z", far faster than Date. */
function toIsoInstant(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Parses columns straight into the types that records use. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.DATE, String);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, toIsoInstant);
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
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'lastspan',
    onConnect: client => client.query(SESSION_SETUP),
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
    dialect: new PostgresDialect({pool: withPreparedStatements(pool)}),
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
