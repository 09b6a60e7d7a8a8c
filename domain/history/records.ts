import {z} from 'zod';
import {defineCollection} from '../core/defineCollection';
import {idSchema, instantSchema, recordShape} from '../core/fields';
import {FEASIBILITY_STATES} from '../feasibility/records';
import {TICKET_STATES} from '../tickets/records';
import {getParentReadScope, PARENT_TYPES} from './parents';

export const parentStateSchema = z.enum([
  ...TICKET_STATES,
  ...FEASIBILITY_STATES,
]);

/** In display order, for entries that one write creates at the same instant. */
export const HISTORY_KINDS = [
  'created',
  'missing_location',
  'transition',
  'assignment',
  'edit',
  'note',
  'material',
  'conversion',
] as const;

export const historyEntrySchema = z.object({
  ...recordShape,
  parentType: z.enum(PARENT_TYPES),
  parentId: idSchema,
  kind: z.enum(HISTORY_KINDS),
  operatorId: idSchema,
  fromState: parentStateSchema.nullable(),
  toState: parentStateSchema.nullable(),
  assigneeId: idSchema.nullable(),
  /** What was taken from stock, readable by groups that cannot read stock. */
  material: z
    .object({
      productName: z.string(),
      qty: z.int(),
      serial: z.string().nullable(),
    })
    .nullable(),
  note: z.string(),
  /** The device's time. */
  at: instantSchema,
  /** The server's time. */
  receivedAt: instantSchema,
});
export type HistoryEntry = z.output<typeof historyEntrySchema>;

export const historyCollection = defineCollection({
  schema: historyEntrySchema,
  getReadScope: getParentReadScope,
  filterFields: ['parentId', 'parentType'],
  retention: 'with-parent',
});
