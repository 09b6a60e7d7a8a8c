import {sql} from 'kysely';
import type {Actor} from '../../domain/core/permissions';
import type {Database} from '../database/tables';
import {generateToken, hashToken} from './tokens';

/** A condition on `sessions`: a session ends after 30 idle days. */
export const isSessionLive = sql<boolean>`
  (last_used_at > now() - interval '30 days')`;

/** Activity is recorded once a minute at most, so that most requests write nothing. */
const activityCutoff = sql`now() - interval '1 minute'`;

export interface Session {
  id: string;
  actor: Actor;
  hasRecentSync: boolean;
}

/** Returns the bearer token, of which only the hash is stored. */
export async function createSession(
  database: Database,
  operatorId: string,
  deviceName: string,
): Promise<string> {
  const token = generateToken();
  await database
    .insertInto('sessions')
    .values({tokenHash: hashToken(token), operatorId, deviceName})
    .execute();
  return token;
}

/** Finds the live session of `token`, with current permissions, and extends it. */
export async function resumeSession(
  database: Database,
  token: string,
): Promise<Session | undefined> {
  const row = await database
    .selectFrom('sessions')
    .innerJoin('operators', 'operators.id', 'sessions.operatorId')
    .innerJoin('permissionGroups', 'permissionGroups.id', 'operators.groupId')
    .select([
      'sessions.id',
      'operatorId',
      'stockGroupId',
      'perms as permissions',
      sql<boolean>`last_used_at > ${activityCutoff}`.as('hasRecentUse'),
      sql<boolean>`(last_sync_at > ${activityCutoff}) is true`.as(
        'hasRecentSync',
      ),
    ])
    .where('tokenHash', '=', hashToken(token))
    .where('operators.active', '=', true)
    .where(isSessionLive)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const {id, hasRecentUse, hasRecentSync, ...actor} = row;
  if (!hasRecentUse) {
    await recordActivity(database, id, 'lastUsedAt');
  }
  return {id, actor, hasRecentSync};
}

export async function recordActivity(
  database: Database,
  sessionId: string,
  column: 'lastUsedAt' | 'lastSyncAt',
): Promise<void> {
  await database
    .updateTable('sessions')
    .set(column, sql<string>`now()`)
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSession(database: Database, sessionId: string) {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteIdleSessions(database: Database) {
  await database
    .deleteFrom('sessions')
    .where(({not}) => not(isSessionLive))
    .execute();
}
