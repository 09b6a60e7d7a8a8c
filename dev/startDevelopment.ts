/** `npm run dev`: the real server with the demo provider, its stand-ins and the browser app. */
import {runCommand} from '../server/commands/runCommand';
import {waitForStopSignal} from '../server/commands/waitForStopSignal';
import {SetupError} from '../server/config/SetupError';
import {openContext} from '../server/context';
import {startServer} from '../server/startServer';
import {startDevApp} from './browser/devApp';
import {DEMO_LOGINS} from './demo/logins';
import {
  createDevSettings,
  DEV_ENVIRONMENT,
  LOOPBACK_ADDRESS,
} from './server/createDevSettings';
import {DEV_DATABASE_URL} from './server/databases';
import {ensureDemoProvider, prepareDevDatabase} from './server/devDatabase';
import {startInbox} from './server/startInbox';
import {startInboxPage} from './server/startInboxPage';
import {startSimulators} from './server/startSimulators';

function printLogins(): void {
  console.log('Test logins (sign-in codes print here and reach the inbox):');
  for (const {group, email} of Object.values(DEMO_LOGINS)) {
    console.log(`  ${group.padEnd(12)}${email}`);
  }
  console.log();
}

runCommand(async () => {
  const inbox = await startInbox(({recipients, subject}) =>
    console.log(`Mail to ${recipients.join(', ')}: ${subject}`),
  );
  const {port, ...settings} = createDevSettings({
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: inbox.smtpUrl,
    PORT: process.env.PORT,
    SECRET_KEY: process.env.SECRET_KEY || DEV_ENVIRONMENT.SECRET_KEY,
  });
  await prepareDevDatabase(settings.databaseUrl);
  // Vite takes PORT and forwards everything outside /app/, so both share one origin.
  const context = await openContext({...settings, port: 0});
  const isDemo = await ensureDemoProvider(context);
  const simulators = isDemo ? await startSimulators(context) : undefined;
  const server = await startServer(context);
  const apiUrl = `http://${LOOPBACK_ADDRESS}:${server.port}`;
  const app = await startDevApp({port, apiUrl}).catch((error: Error) => {
    throw new SetupError(`${error.message}\nSet PORT to a free port.`);
  });
  context.settings.publicUrl = new URL(app.url).origin;
  const inboxPage = await startInboxPage(inbox);

  console.log('\nLastspan is running.');
  console.log(`  App    ${app.url}`);
  console.log(`  API    ${context.settings.publicUrl}/openapi.json`);
  console.log(`  Inbox  ${inboxPage.url}\n`);
  if (isDemo) {
    printLogins();
  } else {
    console.log('The database holds other data, so no demo data was loaded.\n');
  }

  await waitForStopSignal();
  inboxPage.close();
  await app.close();
  await server.close();
  await Promise.all([simulators?.close(), inbox.close(), context.close()]);
});
