/** A challenge is a one-time code and link token. Using either spends both. */
import {randomInt} from 'node:crypto';
import {sql} from 'kysely';
import {SIGN_IN_CODE_LENGTH} from '../../domain/auth/endpoints';
import type {Database} from '../database/tables';
import type {DatabaseAccess} from '../database/transaction';
import {generateToken, hashToken} from './tokens';

export const CHALLENGE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

export interface Challenge {
  id: number;
  email: string;
  code: string;
  token: string;
  expiresAt: string;
}

const isUsable = sql<boolean>`
  (expires_at > now() and attempt_count < ${MAX_CODE_ATTEMPTS})`;

/** A keyed hash, because a plain hash of six digits is trivial to reverse. */
function hashCode({keyring}: DatabaseAccess, email: string, code: string) {
  return keyring.sign('sign-in-code', email, code);
}

export async function createChallenge(
  access: DatabaseAccess,
  email: string,
): Promise<Challenge> {
  const code = randomInt(10 ** SIGN_IN_CODE_LENGTH)
    .toString()
    .padStart(SIGN_IN_CODE_LENGTH, '0');
  const token = generateToken();
  const {id, expiresAt} = await access.database
    .insertInto('signInChallenges')
    .values({
      email,
      codeHash: hashCode(access, email, code),
      tokenHash: hashToken(token),
      expiresAt: sql`now() + make_interval(mins => ${CHALLENGE_LIFETIME_MINUTES})`,
    })
    .returning(['id', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return {id, email, code, token, expiresAt};
}

/** Returns false if the challenge was already gone. */
export async function deleteChallenge(
  database: Database,
  id: number,
): Promise<boolean> {
  const {numDeletedRows} = await database
    .deleteFrom('signInChallenges')
    .where('id', '=', id)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteEarlierChallenges(
  database: Database,
  {id, email}: Challenge,
): Promise<void> {
  await database
    .deleteFrom('signInChallenges')
    .where('email', '=', email)
    .where('id', '<', id)
    .execute();
}

export async function deleteUnusableChallenges(database: Database) {
  await database
    .deleteFrom('signInChallenges')
    .where(({not}) => not(isUsable))
    .execute();
}

/** Spends the challenge that `code` answers, and returns its e-mail address. */
export async function redeemCode(
  access: DatabaseAccess,
  email: string,
  code: string,
): Promise<string | undefined> {
  // Counting before comparing also limits simultaneous guesses.
  const challenges = await access.database
    .updateTable('signInChallenges')
    .set({attemptCount: sql`attempt_count + 1`})
    .where('email', '=', email)
    .where(isUsable)
    .returning(['id', 'codeHash'])
    .execute();
  const codeHash = hashCode(access, email, code);
  const match = challenges.find(challenge => challenge.codeHash === codeHash);
  const isSpent = match && (await deleteChallenge(access.database, match.id));
  return isSpent ? email : undefined;
}

/** Spends the challenge of a link's `token`, and returns its e-mail address. */
export async function redeemToken(
  database: Database,
  token: string,
): Promise<string | undefined> {
  const challenge = await database
    .deleteFrom('signInChallenges')
    .where('tokenHash', '=', hashToken(token))
    .where(isUsable)
    .returning('email')
    .executeTakeFirst();
  return challenge?.email;
}
