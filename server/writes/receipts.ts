/** Idempotency keys, stored per operator in the transaction of their write. */
import {sql} from 'kysely';
import type {WriteResponse} from '../../domain/core/defineWrite';
import type {Actor} from '../../domain/core/permissions';
import {
  buildWriteResponse,
  type WriteReceipt,
} from '../../domain/core/writeReceipt';
import type {ChangeStatement} from '../database/runChangeStatements';
import {runStatement} from '../database/runStatement';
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
export async function claimIdempotencyKey(
  database: Database,
  {operatorId, idempotencyKey, writeName}: KeyClaim,
) {
  // DO NOTHING would not return the existing row.
  const [row] = await runStatement<{
    writeName: string;
    receipt: WriteReceipt | null;
  }>(
    database,
    `insert into write_receipts (operator_id, idempotency_key, write_name)
     values ($1, $2, $3)
     on conflict (operator_id, idempotency_key)
       do update set write_name = write_receipts.write_name
     returning write_name, receipt`,
    [operatorId, idempotencyKey, writeName],
  );
  return row;
}

/** The statement that stores `receipt` under a claimed key. */
export function buildReceiptStatement(
  {operatorId, idempotencyKey}: KeyClaim,
  receipt: WriteReceipt,
): ChangeStatement {
  return {
    table: 'write_receipts',
    text: `update write_receipts set receipt = $3
           where operator_id = $1 and idempotency_key = $2`,
    values: [operatorId, idempotencyKey, JSON.stringify(receipt)],
  };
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
