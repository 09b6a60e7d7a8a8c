/**
 * Sign-in by e-mailed code or link. A successful sign-in refunds its attempts,
 * so the rate limits count only unused codes and wrong guesses.
 */
import type {z} from 'zod';
import type {Operator} from '../../domain/admin/records';
import type {requestSignIn, verifySignIn} from '../../domain/auth/endpoints';
import type {EndpointOutput} from '../../domain/core/defineEndpoint';
import {accept, refuse, type Result} from '../../domain/core/result';
import type {ServerContext} from '../context';
import {buildSignInMessage} from '../mail/buildSignInMessage';
import {
  createChallenge,
  deleteChallenge,
  deleteEarlierChallenges,
  redeemCode,
  redeemToken,
} from './challenges';
import {countAttempt, refundAttempt, type Counter} from './rateLimits';
import {createSession} from './sessions';
import {buildSignInLink} from './signInPage';

function listAddressCounters(email: string): Counter[] {
  return [
    ['codesPerAddress', email],
    ['dailyCodesPerAddress', email],
  ];
}

export async function findActiveOperator(
  {records}: ServerContext,
  email: string,
): Promise<Operator | undefined> {
  const operators = await records.find('operators', 'email', email);
  return operators.find(operator => operator.active);
}

async function mailChallenge(
  context: ServerContext,
  operator: Operator,
): Promise<Result<EndpointOutput<typeof requestSignIn>>> {
  const {database, logger, mailer, records, settings} = context;
  const company = await records.getCompany();
  const challenge = await createChallenge(context, operator.email);
  const {code, token, expiresAt} = challenge;
  const link = buildSignInLink(settings.publicUrl, token);
  try {
    await mailer.send(buildSignInMessage({company, operator, code, link}));
  } catch (err) {
    logger.error({err}, 'SMTP delivery of a sign-in code failed');
    await deleteChallenge(database, challenge.id);
    await refundAttempt(context, listAddressCounters(operator.email));
    return refuse('mail_unavailable');
  }
  // Only now, so that a code from the sign-in-code command survives an SMTP outage.
  await deleteEarlierChallenges(database, challenge);
  return accept({expiresAt});
}

export async function startSignIn(
  context: ServerContext,
  email: string,
  clientAddress: string,
): Promise<Result<EndpointOutput<typeof requestSignIn>>> {
  const refusal = await countAttempt(context, [
    ['codesPerClient', clientAddress],
  ]);
  if (refusal) {
    return refusal;
  }
  const operator = await findActiveOperator(context, email);
  if (!operator) {
    return refuse('not_registered');
  }
  return (
    (await countAttempt(context, listAddressCounters(email))) ??
    mailChallenge(context, operator)
  );
}

export async function completeSignIn(
  context: ServerContext,
  input: z.output<typeof verifySignIn.input>,
  clientAddress: string,
): Promise<Result<EndpointOutput<typeof verifySignIn>>> {
  const {database, records} = context;
  const guessCounter: Counter = ['guessesPerClient', clientAddress];
  const refusal = await countAttempt(context, [guessCounter]);
  if (refusal) {
    return refusal;
  }
  const email = input.token
    ? await redeemToken(database, input.token)
    : await redeemCode(context, input.email ?? '', input.code ?? '');
  const operator = email && (await findActiveOperator(context, email));
  const group =
    operator && (await records.get('permission-groups', operator.groupId));
  if (!operator || !group) {
    return refuse('invalid_code');
  }
  await refundAttempt(context, [
    guessCounter,
    ['codesPerClient', clientAddress],
    ...listAddressCounters(operator.email),
  ]);
  return accept({
    token: await createSession(database, operator.id, input.deviceName ?? ''),
    operator,
    group,
    company: await records.getCompany(),
  });
}
