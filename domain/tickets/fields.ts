/** The fields that operators set when they open or edit a ticket. */
import {z} from 'zod';
import {
  createLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../core/fields';
import {TICKET_PRIORITIES} from './records';

export const ticketFields = {
  serviceId: idSchema.nullable(),
  category: createLineSchema(80).min(1),
  description: createTextSchema(),
  priority: z.enum(TICKET_PRIORITIES),
  appointmentAt: instantSchema.nullable(),
};
