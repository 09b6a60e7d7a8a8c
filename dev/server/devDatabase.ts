import {SetupError} from '../../server/config/SetupError';
import type {ServerContext} from '../../server/context';
import {maskPassword} from '../../server/database/connection';
import {MIGRATION_TABLE} from '../../server/database/migrate';
import {addVisitAttachments} from '../demo/addVisitAttachments';
import {generateProvider} from '../demo/generateProvider';
import {DEMO_LOGINS} from '../demo/logins';
import {createDatabaseIfMissing, queryOnce} from './databases';
import {loadRecords} from './loadRecords';

/** Creates the database if needed, and refuses one that another application uses. */
export async function prepareDevDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  const tables = await queryOnce(
    databaseUrl,
    'select relname from pg_stat_user_tables',
  );
  const isOurs = tables.some(table => table.relname === MIGRATION_TABLE);
  if (tables.length > 0 && !isOurs) {
    throw new SetupError(
      `${maskPassword(databaseUrl)} holds tables of another application.\n` +
        'Set DATABASE_URL to an empty database, or to one that does not exist yet.',
    );
  }
}

/** Loads the demo provider into an empty database. False if it holds another provider. */
export async function ensureDemoProvider(
  context: ServerContext,
): Promise<boolean> {
  const operators = await context.records.list('operators');
  if (operators.length === 0) {
    await loadRecords(context, generateProvider().records);
    await addVisitAttachments(context);
    return true;
  }
  const demoEmails: string[] = Object.values(DEMO_LOGINS).map(
    login => login.email,
  );
  return operators.some(operator => demoEmails.includes(operator.email));
}
