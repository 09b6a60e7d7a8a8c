/** `npm run create-owner` */
import {loadSettings} from '../config/settings';
import {openContext} from '../context';
import {parseOptions, runCommand} from './runCommand';
import {companyOptionsSchema, setUpCompany} from './setUpCompany';

const USAGE =
  'Usage: npm run create-owner -- --email ana@example.com --name "Ana Souza" ' +
  '--company "Fibra Sul" --time-zone America/Sao_Paulo --currency BRL ' +
  '[--language en|es|pt-BR]';

runCommand(async () => {
  const options = parseOptions(companyOptionsSchema, USAGE);
  const context = await openContext({...loadSettings(), logLevel: 'warn'});
  await setUpCompany(context, options);
  await context.close();
  console.log(
    `Created ${options.company}. Sign in as ${options.email} at ` +
      `${context.settings.publicUrl}/app/`,
  );
});
