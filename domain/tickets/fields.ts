/** The fields that operators set when they open or edit a ticket. */
import {z} from 'zod';
import {
  createLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../core/fields';
import type {RuleReader} from '../core/RecordReader';
import {TICKET_PRIORITIES} from './records';

export const ticketFields = {
  serviceId: idSchema.nullable(),
  category: createLineSchema(80).min(1),
  description: createTextSchema(),
  priority: z.enum(TICKET_PRIORITIES),
  appointmentAt: instantSchema.nullable(),
};

export async function loadOptionalService(
  reader: RuleReader,
  serviceId: string | null | undefined,
) {
  return serviceId ? reader.getRequired('services', serviceId) : null;
}
