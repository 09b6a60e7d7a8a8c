import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Company} from '../domain/admin/records';
import {createKeyring} from './config/keyring';
import {createLogger} from './config/logger';
import type {Settings} from './config/settings';
import {SetupError} from './config/SetupError';
import {
  createConnectionError,
  createDatabase,
  createPool,
} from './database/connection';
import {createCompanyCache} from './database/createCompanyCache';
import {migrateDatabase} from './database/migrate';
import {createRecordStore} from './database/recordStore';
import type {DatabaseAccess} from './database/transaction';
import {createMailer, type Mailer} from './mail/createMailer';
import {RecentChanges} from './sync/RecentChanges';

const MAX_CONNECTIONS = 16;

/** The services that routes, jobs and commands share. */
export interface ServerContext extends DatabaseAccess {
  settings: Settings;
  logger: Logger;
  pool: Pool;
  mailer: Mailer;
  recentChanges: RecentChanges;
  /** The API handlers that have not ended. One can outlast its client's connection. */
  runningHandlers: Set<Promise<unknown>>;
  /** The company, read again only when a session's `companyVersion` is new. */
  getCachedCompany(version: string): Promise<Company>;
  close(): Promise<void>;
}

/** The first start records the key, so that no later one mixes in another. */
async function checkSecretKey({database, keyring}: DatabaseAccess) {
  const signature = keyring.sign('secret-key-check');
  await database
    .insertInto('secretKeyCheck')
    .values({signature})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const stored = await database
    .selectFrom('secretKeyCheck')
    .select('signature')
    .executeTakeFirstOrThrow();
  if (stored.signature !== signature) {
    throw new SetupError(
      'SECRET_KEY differs from the key that encrypts the passwords in this ' +
        'database. Set it to the key of the first start.',
    );
  }
}

/** Connects to the database and migrates it. */
export async function openContext(
  settings: Settings,
  logger: Logger = createLogger(settings.logLevel),
): Promise<ServerContext> {
  const pool = createPool(settings.databaseUrl, MAX_CONNECTIONS, logger);
  const database = createDatabase(pool);
  const keyring = createKeyring(settings.secretKey);
  const records = createRecordStore(database, keyring);
  const context: ServerContext = {
    settings,
    logger,
    pool,
    database,
    keyring,
    records,
    recentChanges: new RecentChanges(records),
    runningHandlers: new Set(),
    getCachedCompany: createCompanyCache(records),
    mailer: createMailer(settings),
    close: () => pool.end(),
  };
  try {
    await pool.query('select 1').catch(error => {
      throw createConnectionError(settings.databaseUrl, error);
    });
    await migrateDatabase(database, pool, logger);
    await checkSecretKey(context);
    return context;
  } catch (error) {
    await context.close();
    throw error;
  }
}
