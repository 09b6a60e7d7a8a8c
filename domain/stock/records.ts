import {z} from 'zod';
import {
  defineCollection,
  RETENTION_DAYS,
  type ReadScope,
} from '../core/defineCollection';
import {idSchema, instantSchema, recordShape} from '../core/fields';
import {hasPermission, type Actor} from '../core/permissions';

export const STOCK_MOVE_TYPES = ['in', 'out', 'transfer', 'loan'] as const;
export type StockMoveType = (typeof STOCK_MOVE_TYPES)[number];

function getStockReadScope(actor: Actor): ReadScope<'stockGroupId'> {
  if (hasPermission(actor, 'admin.manage')) {
    return 'all';
  }
  return hasPermission(actor, 'stock.view')
    ? {field: 'stockGroupId', values: [actor.stockGroupId]}
    : 'none';
}

export const stockGroupSchema = z.object({...recordShape, name: z.string()});
export type StockGroup = z.output<typeof stockGroupSchema>;

/** Every operator reads the group names, which a transfer needs. */
export const stockGroupCollection = defineCollection({
  schema: stockGroupSchema,
  getReadScope: () => 'all',
});

export const productSchema = z.object({
  ...recordShape,
  name: z.string(),
  sku: z.string(),
  stockGroupId: idSchema,
  /** Everything on hand, faulty items included. */
  quantity: z.int(),
  faultyQuantity: z.int(),
  serialized: z.boolean(),
});
export type Product = z.output<typeof productSchema>;

export const productCollection = defineCollection({
  schema: productSchema,
  getReadScope: getStockReadScope,
  filterFields: ['stockGroupId', 'sku'],
  machineFields: ['quantity', 'faultyQuantity'],
});

/** The stay of one serialized unit in one stock group. It never changes group. */
export const stockUnitSchema = z.object({
  ...recordShape,
  productId: idSchema,
  stockGroupId: idSchema,
  serial: z.string(),
  /** The same for every spelling of `serial`. See `toSerialKey`. */
  serialKey: z.string(),
  faulty: z.boolean(),
  /** Null while the unit is on hand. */
  removedAt: instantSchema.nullable(),
});
export type StockUnit = z.output<typeof stockUnitSchema>;

export const stockUnitCollection = defineCollection({
  schema: stockUnitSchema,
  getReadScope: getStockReadScope,
  filterFields: ['productId', 'stockGroupId', 'serialKey'],
  retention: {field: 'removedAt', days: 0},
});

/**
 * An `in` move adds `qty` and every other type subtracts it. A transfer arrives
 * as an `in` move with `fromGroupId`, and a return as one with `loanId`.
 */
export const stockMoveSchema = z.object({
  ...recordShape,
  productId: idSchema,
  stockGroupId: idSchema,
  qty: z.int(),
  type: z.enum(STOCK_MOVE_TYPES),
  toGroupId: idSchema.nullable(),
  fromGroupId: idSchema.nullable(),
  serial: z.string().nullable(),
  serialKey: z.string().nullable(),
  faulty: z.boolean(),
  ticketId: idSchema.nullable(),
  loanId: idSchema.nullable(),
  note: z.string(),
  operatorId: idSchema,
  at: instantSchema,
});
export type StockMove = z.output<typeof stockMoveSchema>;

export const stockMoveCollection = defineCollection({
  schema: stockMoveSchema,
  getReadScope: getStockReadScope,
  filterFields: ['productId', 'serialKey', 'ticketId'],
  retention: {field: 'at', days: RETENTION_DAYS},
});
