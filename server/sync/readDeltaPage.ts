/**
 * A delta: the rows whose transactions are visible in the snapshot `to` but not
 * in `from`. Unlike a timestamp, this cannot skip a transaction that commits
 * late. All pages of one delta share `to`; a row that changes meanwhile leaves
 * this delta and arrives with the next.
 */
import {omitHiddenFields} from '../../domain/core/access';
import {
  getCollection,
  type CollectionName,
} from '../../domain/core/collections';
import type {Actor} from '../../domain/core/permissions';
import {SYNCED_COLLECTIONS} from '../../domain/sync/workingSet';
import {canReadCollection, matchReadScope} from '../database/conditions';
import {
  matchRange,
  selectChangedRows,
  type ChangedRow,
  type ChangeRange,
} from './changedRows';
import type {DeltaPosition} from './cursor';
import type {PageContent, Pull} from './pull';
import {listChangedCollections} from './syncState';

export const DELTA_PAGE_ROWS = 2000;

type DeltaContent = Pick<PageContent, 'changed' | 'removed'>;

async function readRows(
  {context: {records, recentChanges}, actor}: Pull,
  collection: CollectionName,
  range: ChangeRange,
  limit: number,
): Promise<ChangedRow[]> {
  const scope = getCollection(collection).getReadScope(actor);
  const heldRows = await recentChanges.findRows(collection, range, scope);
  if (!heldRows) {
    const where = [matchReadScope(actor, collection), ...matchRange(range)];
    return selectChangedRows(records, collection, where, limit);
  }
  return heldRows.slice(0, limit);
}

/** A record with zero-day retention goes into `removed` once it has left the working set. */
function addRows(
  {changed, removed}: DeltaContent,
  actor: Actor,
  collection: CollectionName,
  rows: ChangedRow[],
): void {
  const {retention, listHiddenFields} = getCollection(collection);
  const hasHiddenFields = Boolean(listHiddenFields?.(actor).length);
  const removalField =
    typeof retention === 'object' && retention.days === 0 && retention.field;
  const isRemoved = ({record}: ChangedRow) =>
    removalField && record[removalField] !== null;
  const removedRows = removalField ? rows.filter(isRemoved) : [];
  const keptRows = removalField ? rows.filter(row => !isRemoved(row)) : rows;
  if (removedRows.length > 0) {
    removed[collection] = removedRows.map(({id}) => id);
  }
  if (keptRows.length > 0) {
    changed[collection] = hasHiddenFields
      ? keptRows.map(({record}) => ({
          json: JSON.stringify(omitHiddenFields(actor, collection, record)),
        }))
      : keptRows;
  }
}

export async function readDeltaPage(
  pull: Pull,
  {from, after: start}: DeltaPosition,
): Promise<PageContent> {
  const {context, actor, state} = pull;
  const to = start?.to ?? state.snapshot;
  const startIndex = start ? SYNCED_COLLECTIONS.indexOf(start.collection) : 0;
  const collections = listChangedCollections(state, from, to).filter(
    collection =>
      SYNCED_COLLECTIONS.indexOf(collection) >= startIndex &&
      canReadCollection(actor, collection),
  );
  await context.recentChanges.advanceTo(state, to);

  const content: DeltaContent = {changed: {}, removed: {}};
  let limit = DELTA_PAGE_ROWS;
  for (const collection of collections) {
    const range = {
      from,
      to,
      after: collection === start?.collection ? start : undefined,
    };
    const rows = await readRows(pull, collection, range, limit);
    addRows(content, actor, collection, rows);
    const lastRowOfPage = rows[limit - 1];
    if (lastRowOfPage) {
      const {xid, id} = lastRowOfPage;
      const after = {to, collection, xid, id};
      return {
        ...content,
        position: {phase: 'delta', from, after},
        hasMore: true,
      };
    }
    limit -= rows.length;
  }
  return {...content, position: {phase: 'delta', from: to}, hasMore: false};
}
