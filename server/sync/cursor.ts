/**
 * The sync cursor: a position, signed together with everything that the
 * device's cache depends on. If any of that changes, or the cursor is damaged,
 * the signature no longer matches and the pull restarts.
 */
import type {CollectionName} from '../../domain/core/collections';
import type {Actor} from '../../domain/core/permissions';
import {SYNCED_COLLECTIONS} from '../../domain/sync/workingSet';
import {hashToken} from '../auth/tokens';
import type {Keyring} from '../config/keyring';
import {RECORD_TABLES} from '../database/recordTables';

/** Inside a full pull, which started at the snapshot `from`. */
export interface FullPosition {
  phase: 'full';
  from: string;
  after?: {collection: CollectionName; id: string};
}

/** The device has every change that is visible in the snapshot `from`. */
export interface DeltaPosition {
  phase: 'delta';
  from: string;
  /** Set between the pages of one delta, which all end at the snapshot `to`. */
  after?: {to: string; collection: CollectionName; xid: number; id: string};
}

export type SyncPosition = FullPosition | DeltaPosition;

export interface CursorScope {
  keyring: Keyring;
  epoch: string;
  actor: Actor;
}

/** Changes when an upgrade adds or removes a synced field. */
const SCHEMA_HASH = hashToken(
  JSON.stringify(SYNCED_COLLECTIONS.map(name => RECORD_TABLES[name].columns)),
);

function appendSignature(
  {keyring, epoch, actor}: CursorScope,
  payload: string,
): string {
  const {operatorId, stockGroupId, permissions} = actor;
  const access = [operatorId, stockGroupId, [...permissions].sort()];
  const signature = keyring.sign('cursor', payload, epoch, SCHEMA_HASH, access);
  return `${payload}.${signature}`;
}

export function encodeCursor(
  scope: CursorScope,
  position: SyncPosition,
): string {
  const payload = Buffer.from(JSON.stringify(position)).toString('base64url');
  return appendSignature(scope, payload);
}

export function decodeCursor(
  scope: CursorScope,
  cursor: string,
): SyncPosition | undefined {
  const [payload = ''] = cursor.split('.');
  return cursor === appendSignature(scope, payload)
    ? JSON.parse(Buffer.from(payload, 'base64url').toString())
    : undefined;
}
