/** Creates and drops databases on the PostgreSQL server that DATABASE_URL names. */
import {randomBytes} from 'node:crypto';
import {Client, escapeIdentifier} from 'pg';
import {createConnectionError} from '../../server/database/connection';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/lastspan_dev';

const UNDEFINED_DATABASE = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

/** Runs one statement on a connection of its own. */
export async function queryOnce(databaseUrl: string, statement: string) {
  const client = new Client(databaseUrl);
  await client.connect().catch(error => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string, templateUrl?: string) {
  const template = templateUrl ? getQuotedName(templateUrl) : 'template0';
  await queryOnce(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `create database ${getQuotedName(databaseUrl)}
     template ${template} encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  try {
    await queryOnce(databaseUrl, 'select 1');
  } catch (error) {
    const cause = (error as Error).cause as {code?: string} | undefined;
    if (cause?.code !== UNDEFINED_DATABASE) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

/** Returns the URL of a new database: empty, or a copy of `templateUrl`. */
export async function createTemporaryDatabase(
  templateUrl?: string,
): Promise<string> {
  const name = `lastspan_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, name);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryOnce(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${getQuotedName(databaseUrl)} with (force)`,
  );
}
