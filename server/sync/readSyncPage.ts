/** `GET /sync`: a full pull for a device without a valid cursor, and deltas from then on. */
import type {z} from 'zod';
import type {Actor} from '../../domain/core/permissions';
import type {pullChanges} from '../../domain/sync/endpoints';
import type {ServerContext} from '../context';
import type {EncodedJson} from '../middleware/EncodedJson';
import {findSettledWrites} from '../writes/receipts';
import {decodeCursor, encodeCursor, type SyncPosition} from './cursor';
import {encodePage} from './encodePage';
import type {PageContent, Pull} from './pull';
import {readDeltaPage} from './readDeltaPage';
import {readFirstPage} from './readFirstPage';
import {readFullPage} from './readFullPage';
import {includesSnapshot} from './RecentChanges';
import {getNextXid} from './snapshots';
import {readSyncState, type SyncState} from './syncState';

function readContent(
  pull: Pull,
  position: SyncPosition | undefined,
): Promise<PageContent> {
  // A position ahead of the database means that its disk was rolled back.
  if (
    !position ||
    getNextXid(position.from) > getNextXid(pull.state.snapshot)
  ) {
    return readFirstPage(pull);
  }
  return position.phase === 'full'
    ? readFullPage(pull, position)
    : readDeltaPage(pull, position);
}

/**
 * The current state, and the position of `cursor` if it is valid in it. The
 * later pages of a delta end at the snapshot of its first, so a held state that
 * includes it saves the query. If its epoch has ended, the next pull restarts.
 */
async function resolveCursor(
  context: ServerContext,
  actor: Actor,
  cursor: string | undefined,
): Promise<{state: SyncState; position?: SyncPosition}> {
  const {keyring, recentChanges} = context;
  const decodeIn = ({epoch}: SyncState) =>
    cursor ? decodeCursor({keyring, epoch, actor}, cursor) : undefined;
  const head = recentChanges.getHead();
  const position = head && decodeIn(head);
  const to = position?.phase === 'delta' && position.after?.to;
  if (head && to && includesSnapshot(head, head.epoch, to)) {
    return {state: head, position};
  }
  const state = await readSyncState(context);
  return {
    state,
    position: state.epoch === head?.epoch ? position : decodeIn(state),
  };
}

/** Returns the `SyncPage` as JSON. */
export async function readSyncPage(
  context: ServerContext,
  actor: Actor,
  {cursor, pending, format}: z.output<typeof pullChanges.input>,
): Promise<EncodedJson> {
  const {state, position: start} = await resolveCursor(context, actor, cursor);
  const now = new Date().toISOString();
  const scope = {keyring: context.keyring, epoch: state.epoch, actor};
  const {position, changed, hasMore, ...content} = await readContent(
    {context, actor, state, format, now},
    start,
  );
  // After the rows: a page that holds a write's records must also settle that write.
  const settled = pending
    ? await findSettledWrites(context, actor, pending.split(','))
    : undefined;
  const nextCursor = encodeCursor(scope, position);
  return encodePage(
    {cursor: nextCursor, hasMore, serverTime: now, ...content, settled},
    changed,
  );
}
