/** The generic reads: `GET /<collection>` and `GET /<collection>/{id}`. */
import {sql} from 'kysely';
import {z} from 'zod';
import {
  COLLECTION_NAMES,
  getCollection,
  type AnyRecord,
  type CollectionName,
  type RecordOf,
} from '../../domain/core/collections';
import {defineEndpoint} from '../../domain/core/defineEndpoint';
import {idSchema} from '../../domain/core/fields';
import {pagingSchema} from '../../domain/core/paging';
import {PERMISSIONS} from '../../domain/core/permissions';
import {accept, refuse, type Result} from '../../domain/core/result';
import {
  canReadCollection,
  matchField,
  type Condition,
} from '../database/conditions';
import type {ReadRequest, RecordDecorator} from './areaModule';
import {implementEndpoint, type EndpointHandler} from './implementEndpoint';

/** One id-ordered page of the readable records that meet `conditions`. */
export async function listRecords<Name extends CollectionName>(
  {context, actor}: ReadRequest,
  collection: Name,
  paging: z.output<typeof pagingSchema>,
  conditions: readonly Condition[] = [],
): Promise<Result<{items: RecordOf<Name>[]; next: string | null}>> {
  if (!canReadCollection(actor, collection)) {
    return refuse('forbidden');
  }
  const {updatedSince, after, limit} = paging;
  const records = await context.records.selectReadable(actor, collection, {
    where: [
      ...conditions,
      ...(updatedSince ? [sql`updated_at > ${updatedSince}`] : []),
      ...(after ? [sql`id > ${after}`] : []),
    ],
    limit: limit + 1,
  });
  const items = records.slice(0, limit);
  const next = records.length > limit ? items.at(-1)?.id : null;
  return accept({items, next: next ?? null});
}

/** A list can be filtered by its indexed fields and by any reference. */
function createFilterShape(collection: CollectionName) {
  const {schema, filterFields = []} = getCollection(collection);
  return Object.fromEntries(
    Object.entries<z.ZodType>(schema.shape)
      .filter(([field]) => filterFields.includes(field) || /Id$/.test(field))
      .map(([field, fieldSchema]) => [field, fieldSchema.optional()]),
  );
}

interface Resource {
  collection: CollectionName;
  itemSchema: z.ZodObject;
  decorate(records: AnyRecord[], request: ReadRequest): Promise<AnyRecord[]>;
}

function describeResource(
  collection: CollectionName,
  decorators: readonly RecordDecorator[],
): Resource {
  const decorator = decorators.find(item => item.collection === collection);
  const {shape} = getCollection(collection).schema;
  return {
    collection,
    itemSchema: z
      .object({...shape, ...decorator?.shape})
      .meta({id: collection}),
    decorate: decorator?.decorate ?? (async records => records),
  };
}

function implementList({collection, itemSchema, decorate}: Resource) {
  const endpoint = defineEndpoint({
    name: `list-${collection}`,
    route: `GET /${collection}`,
    summary: `List ${collection} in id order`,
    permission: 'authenticated',
    input: z.strictObject({
      ...createFilterShape(collection),
      ...pagingSchema.shape,
    }),
    output: z.object({items: z.array(itemSchema), next: idSchema.nullable()}),
  });
  return implementEndpoint(endpoint, async call => {
    const {updatedSince, after, limit, ...filters} = call.input;
    const conditions = Object.entries(filters)
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => matchField(field, value));
    const paging = {updatedSince, after, limit};
    const page = await listRecords(call, collection, paging, conditions);
    return page.ok
      ? accept({...page.value, items: await decorate(page.value.items, call)})
      : page;
  });
}

function implementGet({collection, itemSchema, decorate}: Resource) {
  const endpoint = defineEndpoint({
    name: `get-${collection}`,
    route: `GET /${collection}/:id`,
    summary: `Get one record of ${collection}`,
    permission: 'authenticated',
    input: z.object({id: z.string()}),
    output: itemSchema,
  });
  return implementEndpoint(endpoint, async call => {
    const {context, actor, input} = call;
    if (!canReadCollection(actor, collection)) {
      return refuse('forbidden');
    }
    if (!idSchema.safeParse(input.id).success) {
      return refuse('not_found');
    }
    const records = await context.records.selectReadable(actor, collection, {
      where: [matchField('id', input.id)],
    });
    const [item] = records.length > 0 ? await decorate(records, call) : [];
    return item ? accept(item) : refuse('not_found');
  });
}

/** A collection that not even this actor may read has no routes. */
const UNRESTRICTED_ACTOR = {
  operatorId: '',
  stockGroupId: '',
  permissions: PERMISSIONS,
};

export function implementCollectionReads(
  decorators: readonly RecordDecorator[],
): EndpointHandler[] {
  return COLLECTION_NAMES.filter(name =>
    canReadCollection(UNRESTRICTED_ACTOR, name),
  ).flatMap(collection => {
    const resource = describeResource(collection, decorators);
    return [implementList(resource), implementGet(resource)];
  });
}
