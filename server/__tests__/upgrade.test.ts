import {generateProvider} from '../../dev/demo/generateProvider';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import {loadRecords} from '../../dev/server/loadRecords';
import {COLLECTION_NAMES} from '../../domain/core/collections';
import {createKeyring} from '../config/keyring';
import {createLogger} from '../config/logger';
import {createDatabase, createPool} from '../database/connection';
import {createMigrator, migrateDatabase} from '../database/migrate';
import {createRecordStore} from '../database/recordStore';
import {RECORD_TABLES} from '../database/recordTables';

/** The last migration of release 1.0.0. */
const RELEASED_MIGRATION = '013_imports';

test('an upgrade keeps every row and its sync position', async () => {
  const logger = createLogger('silent');
  const databaseUrl = await createTemporaryDatabase();
  const pool = createPool(databaseUrl, 4, logger);
  const database = createDatabase(pool);
  const keyring = createKeyring('key');
  const readAllRows = () =>
    Promise.all(
      COLLECTION_NAMES.map(async name => {
        const query = `select * from ${RECORD_TABLES[name].name} order by id`;
        return (await pool.query(query)).rows;
      }),
    );
  try {
    await createMigrator(database).migrateTo(RELEASED_MIGRATION);
    await loadRecords(
      {database, keyring, records: createRecordStore(database, keyring)},
      generateProvider({customerCount: 40}).records,
    );
    const rowsBefore = await readAllRows();

    await migrateDatabase(database, pool, logger);

    expect(await readAllRows()).toEqual(rowsBefore);
  } finally {
    await pool.end();
    await dropDatabase(databaseUrl);
  }
});
