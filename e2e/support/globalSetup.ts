import {generateProvider} from '../../dev/demo/generateProvider';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import {startLocalServer} from '../../dev/server/startLocalServer';
import {ensureAppBuild} from './appBuild';

const CUSTOMER_COUNT = 60;

/** A zone in which it is about noon, so that no test run crosses midnight. */
function findMiddayTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

async function loadDemoProvider(databaseUrl: string): Promise<void> {
  const {records} = generateProvider({
    customerCount: CUSTOMER_COUNT,
    timeZone: findMiddayTimeZone(),
  });
  const server = await startLocalServer(databaseUrl);
  await server.insert(records).finally(server.close);
}

/** Builds the app and the template database that each test copies. */
export default async function setUpSuite() {
  await ensureAppBuild();
  const templateUrl = await createTemporaryDatabase();
  const dropTemplate = () => dropDatabase(templateUrl);
  await loadDemoProvider(templateUrl).catch(async error => {
    await dropTemplate();
    throw error;
  });
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return dropTemplate;
}
