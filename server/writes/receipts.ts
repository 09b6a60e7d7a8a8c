/** Idempotency keys, stored per operator in the transaction of their write. */
import {sql} from 'kysely';
import type {WriteResponse} from '../../domain/core/defineWrite';
import type {Actor} from '../../domain/core/permissions';
import {
  buildWriteResponse,
  type WriteReceipt,
} from '../../domain/core/writeReceipt';
import type {Database} from '../database/tables';
import type {DatabaseAccess} from '../database/transaction';

export interface KeyClaim {
  operatorId: string;
  idempotencyKey: string;
  writeName: string;
}

/**
 * Claims a key, and returns its receipt if a write has used it. A simultaneous
 * repeat waits here until the first transaction ends.
 */
export function claimIdempotencyKey(database: Database, claim: KeyClaim) {
  return database
    .insertInto('writeReceipts')
    .values(claim)
    .onConflict(conflict =>
      conflict
        .columns(['operatorId', 'idempotencyKey'])
        // DO NOTHING would not return the existing row.
        .doUpdateSet({writeName: sql`write_receipts.write_name`}),
    )
    .returning(['writeName', 'receipt'])
    .executeTakeFirstOrThrow();
}

export async function storeReceipt(
  database: Database,
  {operatorId, idempotencyKey}: KeyClaim,
  receipt: WriteReceipt,
): Promise<void> {
  await database
    .updateTable('writeReceipts')
    .set({receipt: JSON.stringify(receipt)})
    .where('operatorId', '=', operatorId)
    .where('idempotencyKey', '=', idempotencyKey)
    .execute();
}

/** The responses of those `idempotencyKeys` whose writes were applied. */
export async function findSettledWrites(
  {database, records}: DatabaseAccess,
  actor: Actor,
  idempotencyKeys: string[],
): Promise<Record<string, WriteResponse>> {
  const rows = await database
    .selectFrom('writeReceipts')
    .select(['idempotencyKey', 'receipt'])
    .where('operatorId', '=', actor.operatorId)
    .where('idempotencyKey', '=', sql<string>`any(${idempotencyKeys})`)
    .$narrowType<{receipt: WriteReceipt}>()
    .execute();
  const entries: [string, WriteResponse][] = [];
  for (const {idempotencyKey, receipt} of rows) {
    const response = await buildWriteResponse(receipt, actor, records);
    entries.push([idempotencyKey, response]);
  }
  return Object.fromEntries(entries);
}
