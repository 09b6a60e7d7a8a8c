/** `GET /archive/{collection}`: the records that have left the working set. */
import {sql} from 'kysely';
import {z} from 'zod';
import {getCollection, type AnyRecord} from '../../domain/core/collections';
import type {EndpointOutput} from '../../domain/core/defineEndpoint';
import {idSchema, instantSchema} from '../../domain/core/fields';
import type {Actor} from '../../domain/core/permissions';
import {accept, refuse, type Result} from '../../domain/core/result';
import {
  ARCHIVE_PAGE_ROWS,
  type getArchivePage,
} from '../../domain/sync/endpoints';
import {getExpiryRule} from '../../domain/sync/workingSet';
import {
  canReadCollection,
  matchField,
  toColumn,
  type Condition,
} from '../database/conditions';
import type {RecordStore} from '../database/recordStore';
import {
  matchExpired,
  omitEmptyCollections,
  readChildRecords,
} from './workingSet';

const POSITION_SEPARATOR = '_';

const positionSchema = z.tuple([instantSchema, idSchema]);

type ArchiveQuery = z.output<typeof getArchivePage.input>;

function buildConditions(
  {collection, after, ...filters}: ArchiveQuery,
  sortField: string,
  now: string,
): Result<Condition[]> {
  const conditions = filters.id ? [] : [matchExpired(collection, now)];
  for (const [field, value] of Object.entries(filters)) {
    if (value && !(field in getCollection(collection).schema.shape)) {
      return refuse('unknown_field', {field});
    }
    if (value) {
      conditions.push(matchField(field, value));
    }
  }
  if (after) {
    const position = positionSchema.safeParse(after.split(POSITION_SEPARATOR));
    if (!position.success) {
      return refuse('invalid_value', {field: 'after'});
    }
    const [instant, id] = position.data;
    conditions.push(sql`(${toColumn(sortField)}, id) < (${instant}, ${id})`);
  }
  return accept(conditions);
}

export async function readArchivePage(
  store: RecordStore,
  actor: Actor,
  query: ArchiveQuery,
): Promise<Result<EndpointOutput<typeof getArchivePage>>> {
  const {collection} = query;
  if (!canReadCollection(actor, collection)) {
    return refuse('forbidden');
  }
  const now = new Date().toISOString();
  const sortField = getExpiryRule(collection, now)?.field ?? 'updatedAt';
  const conditions = buildConditions(query, sortField, now);
  if (!conditions.ok) {
    return conditions;
  }
  const rows: AnyRecord[] = await store.selectReadable(actor, collection, {
    where: conditions.value,
    orderBy: sql`${toColumn(sortField)} desc, id desc`,
    limit: ARCHIVE_PAGE_ROWS + 1,
  });
  const page = rows.slice(0, ARCHIVE_PAGE_ROWS);
  const last = rows.length > page.length ? page.at(-1) : undefined;
  const children = await readChildRecords(store, actor, page);
  return accept({
    records: {[collection]: page, ...omitEmptyCollections(children)},
    next: last ? [last[sortField], last.id].join(POSITION_SEPARATOR) : null,
  });
}
