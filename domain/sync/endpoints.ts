import {z} from 'zod';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordSet,
} from '../core/collections';
import {defineEndpoint} from '../core/defineEndpoint';
import type {WriteResponse} from '../core/defineWrite';
import {createLineSchema, createVerbatimSchema, idSchema} from '../core/fields';

/** Every response of the API has this header. One without it came from a proxy or portal. */
export const API_MARKER_HEADER = 'Lastspan-Api';

const collectionNameSchema = z.enum(COLLECTION_NAMES);

const recordSetSchema = z
  .custom<RecordSet>()
  .meta({type: 'object', description: 'Records by collection name'});

/** A range of one collection in the device's storage format. See `encodeShards`. */
const shardSchema = z.object({
  collection: collectionNameSchema,
  lastId: idSchema,
  rowCount: z.int(),
  index: z.string(),
  rows: z.string(),
  secrets: z.string().nullable(),
});
export type Shard = z.output<typeof shardSchema>;

export type RemovedIds = Partial<Record<CollectionName, string[]>>;

const syncPageSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The server's clock, which the device uses for eviction. */
  serverTime: z.string(),
  /** True on the first page of a full pull: the device discards its cache. */
  reset: z.boolean().optional(),
  /** From 0 to 1 during a full pull. */
  progress: z.number().optional(),
  changed: recordSetSchema,
  removed: z.partialRecord(collectionNameSchema, z.array(idSchema)),
  /** With `format=shards`: the id-ordered pages of a full pull. */
  shards: z.array(shardSchema).optional(),
  /** The responses of those `pending` changes that the server has applied. */
  settled: z
    .record(
      z.string(),
      z
        .custom<WriteResponse>()
        .meta({type: 'object', description: 'A write response'}),
    )
    .optional(),
});
export type SyncPage = z.output<typeof syncPageSchema>;

export const pullChanges = defineEndpoint({
  name: 'pullChanges',
  route: 'GET /sync',
  summary: 'Pull the next page of changes to the working set',
  permission: 'authenticated',
  input: z.object({
    cursor: createVerbatimSchema(8000).optional(),
    /** Comma-separated idempotency keys whose responses were lost. */
    pending: createVerbatimSchema(4000).optional(),
    format: z.enum(['records', 'shards']).default('records'),
  }),
  output: syncPageSchema,
});

export const ARCHIVE_PAGE_ROWS = 50;

export const getArchivePage = defineEndpoint({
  name: 'getArchivePage',
  route: 'GET /archive/:collection',
  summary:
    'List records that have left the working set, newest first, with their history and attachments',
  permission: ['ticket.view', 'feasibility.view', 'invoice.view', 'stock.view'],
  input: z.object({
    collection: z.enum(['tickets', 'feasibilities', 'invoices', 'stock-moves']),
    /** Selects one record, whatever its age. */
    id: idSchema.optional(),
    customerId: idSchema.optional(),
    assigneeId: idSchema.optional(),
    productId: idSchema.optional(),
    serialKey: createLineSchema(64).optional(),
    state: createLineSchema(20).optional(),
    /** The `next` value of the previous page. */
    after: createLineSchema().optional(),
  }),
  output: z.object({records: recordSetSchema, next: z.string().nullable()}),
});
