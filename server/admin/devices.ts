/** A signed-in device is a live row of `sessions`. */
import type {SignedInDevice} from '../../domain/admin/endpoints';
import {isSessionLive} from '../auth/sessions';
import type {ChangeOrigin} from '../database/audit';
import type {Database} from '../database/tables';

export async function readDevices(
  database: Database,
  operatorId: string,
  currentSessionId: string,
): Promise<SignedInDevice[]> {
  const sessions = await database
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastSyncAt'])
    .where('operatorId', '=', operatorId)
    .where(isSessionLive)
    .orderBy('createdAt', 'desc')
    .execute();
  return sessions.map(session => ({
    ...session,
    isCurrent: session.id === currentSessionId,
  }));
}

/** Deletes a session and audits that on its operator. Does nothing if it has already ended. */
export async function revokeSession(
  database: Database,
  sessionId: string,
  origin: ChangeOrigin,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const session = await transaction
      .deleteFrom('sessions')
      .where('id', '=', sessionId)
      .returning('operatorId')
      .executeTakeFirst();
    if (session) {
      await transaction
        .insertInto('auditEntries')
        .values({
          ...origin,
          collection: 'operators',
          recordId: session.operatorId,
          before: '{}',
          after: '{}',
        })
        .execute();
    }
  });
}

export async function deleteOperatorSessions(
  database: Database,
  operatorId: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('operatorId', '=', operatorId)
    .execute();
}
