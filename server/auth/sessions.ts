import {sql} from 'kysely';
import type {Actor} from '../../domain/core/permissions';
import {runStatement} from '../database/runStatement';
import type {Database} from '../database/tables';
import {generateToken, hashToken} from './tokens';

const LIVE_CONDITION = `(last_used_at > now() - interval '30 days')`;

/** A condition on `sessions`: a session ends after 30 idle days. */
export const isSessionLive = sql.raw<boolean>(LIVE_CONDITION);

/** Recent activity is not recorded again, so that most requests write nothing. */
const SELECT_SESSION = `
  select sessions.id, operator_id, stock_group_id, to_json(perms) as permissions,
    last_used_at > now() - interval '2 minutes' as has_recent_use,
    (last_sync_at > now() - interval '1 minute') is true as has_recent_sync,
    (select sync_xid from company) as company_version
  from sessions
  join operators on operators.id = operator_id
  join permission_groups on permission_groups.id = group_id
  where token_hash = $1 and active and ${LIVE_CONDITION}`;

export interface Session {
  id: string;
  actor: Actor;
  hasRecentSync: boolean;
  /** Changes with the company record. See `getCachedCompany`. */
  companyVersion: string;
}

type SessionRow = Omit<Session, 'actor'> & Actor & {hasRecentUse: boolean};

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
  const [row] = await runStatement<SessionRow>(database, SELECT_SESSION, [
    hashToken(token),
  ]);
  if (!row) {
    return undefined;
  }
  const {id, hasRecentUse, hasRecentSync, companyVersion, ...actor} = row;
  if (!hasRecentUse) {
    await recordActivity(database, id, 'lastUsedAt');
  }
  return {id, actor, hasRecentSync, companyVersion};
}

/** A sync also counts as use. */
export async function recordActivity(
  database: Database,
  sessionId: string,
  column: 'lastUsedAt' | 'lastSyncAt',
): Promise<void> {
  const now = sql<string>`now()`;
  await database
    .updateTable('sessions')
    .set({lastUsedAt: now, [column]: now})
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
