/** `npm run sign-in-code`: signs an operator in while SMTP is down. */
import {z} from 'zod';
import {emailSchema} from '../../domain/core/fields';
import {CHALLENGE_LIFETIME_MINUTES, createChallenge} from '../auth/challenges';
import {findActiveOperator} from '../auth/signIn';
import {buildSignInLink} from '../auth/signInPage';
import {loadSettings} from '../config/settings';
import {SetupError} from '../config/SetupError';
import {openContext} from '../context';
import {parseOptions, runCommand} from './runCommand';

const USAGE = 'Usage: npm run sign-in-code -- --email ana@example.com';

runCommand(async () => {
  const {email} = parseOptions(z.object({email: emailSchema}), USAGE);
  const context = await openContext({...loadSettings(), logLevel: 'warn'});
  if (!(await findActiveOperator(context, email))) {
    throw new SetupError(`No active operator has the address ${email}.`);
  }
  const {code, token} = await createChallenge(context, email);
  await context.close();
  console.log(`Code: ${code}`);
  console.log(`Link: ${buildSignInLink(context.settings.publicUrl, token)}`);
  console.log(`Valid once, for ${CHALLENGE_LIFETIME_MINUTES} minutes.`);
});
