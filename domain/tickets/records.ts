import {z} from 'zod';
import {
  allowWith,
  defineCollection,
  RETENTION_DAYS,
} from '../core/defineCollection';
import {idSchema, instantSchema, recordShape} from '../core/fields';

export const TICKET_STATES = [
  'open',
  'assigned',
  'in_progress',
  'on_hold',
  'closed',
  'cancelled',
] as const;
export type TicketState = (typeof TICKET_STATES)[number];

export const TICKET_PRIORITIES = ['low', 'normal', 'high'] as const;
export type TicketPriority = (typeof TICKET_PRIORITIES)[number];

export const ticketSchema = z.object({
  ...recordShape,
  /** Null until the server assigns it. */
  number: z.int().nullable(),
  customerId: idSchema,
  serviceId: idSchema.nullable(),
  category: z.string(),
  description: z.string(),
  priority: z.enum(TICKET_PRIORITIES),
  state: z.enum(TICKET_STATES),
  assigneeId: idSchema.nullable(),
  appointmentAt: instantSchema.nullable(),
  resolution: z.string().nullable(),
  createdAt: instantSchema,
  /** When the server received the close or the cancellation. */
  finishedAt: instantSchema.nullable(),
});
export type Ticket = z.output<typeof ticketSchema>;

export const ticketCollection = defineCollection({
  schema: ticketSchema,
  getReadScope: allowWith('ticket.view'),
  filterFields: ['customerId', 'serviceId', 'assigneeId', 'state'],
  summaryFields: [
    'number',
    'category',
    'priority',
    'appointmentAt',
    'createdAt',
    'finishedAt',
  ],
  machineFields: ['number'],
  retention: {field: 'finishedAt', days: RETENTION_DAYS},
});
