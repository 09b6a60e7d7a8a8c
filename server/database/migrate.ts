import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {runMigrations} from 'graphile-worker';
import {Migrator, sql, type Migration} from 'kysely';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import {SERVER_DIRECTORY} from '../config/paths';
import {createJobLogger} from '../jobs/createJobLogger';
import type {Database} from './tables';

export const MIGRATION_TABLE = 'lastspan_migrations';

const MIGRATION_DIRECTORY = path.join(SERVER_DIRECTORY, 'database/migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  for (const fileName of fileNames.filter(name => name.endsWith('.sql'))) {
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        const filePath = path.join(MIGRATION_DIRECTORY, fileName);
        await sql.raw(await readFile(filePath, 'utf8')).execute(database);
      },
    };
  }
  return migrations;
}

export function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database.withoutPlugins(),
    provider: {getMigrations},
    migrationTableName: MIGRATION_TABLE,
    migrationLockTableName: `${MIGRATION_TABLE}_lock`,
  });
}

async function applySqlMigrations(database: Database, logger: Logger) {
  const {error, results = []} = await createMigrator(
    database,
  ).migrateToLatest();
  if (error) {
    throw error;
  }
  for (const {migrationName} of results) {
    logger.info({migrationName}, 'Migration applied');
  }
}

/** Migrates our tables and the job queue's. Processes that start together take turns. */
export async function migrateDatabase(
  database: Database,
  pool: Pool,
  logger: Logger,
): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query('select pg_advisory_lock(hashtext($1))', [
      MIGRATION_TABLE,
    ]);
    await applySqlMigrations(database, logger);
    await runMigrations({pgPool: pool, logger: createJobLogger(logger)});
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}
