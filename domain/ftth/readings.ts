import {z} from 'zod';
import {defineWrite, type Draft, type WriteContext} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept, refuse, type Refusal} from '../core/result';
import type {Service} from '../services/records';
import type {Ticket} from '../tickets/records';
import {signalDbmSchema} from './fields';
import type {Reading} from './records';

/** Returns a copy of `readings` with the most recent first. */
export function sortNewestFirst<Item extends Pick<Reading, 'at'>>(
  readings: readonly Item[],
): Item[] {
  return [...readings].sort((left, right) => right.at.localeCompare(left.at));
}

/** A reading belongs to a ticket if it was taken from it, or on its service while it was open. */
export function isReadingOfTicket(reading: Reading, ticket: Ticket): boolean {
  return (
    reading.ticketId === ticket.id ||
    (reading.serviceId === ticket.serviceId &&
      reading.at >= ticket.createdAt &&
      (ticket.finishedAt === null || reading.at <= ticket.finishedAt))
  );
}

export const METER_READING_FIELDS = {
  source: 'meter',
  onuState: null,
  lastDownCause: null,
  distanceMeters: null,
  ponPort: null,
  neighbors: [],
  diagnosis: null,
} satisfies Partial<Reading>;

export function createMeterReading(
  context: WriteContext,
  fields: Pick<
    Reading,
    'id' | 'serviceId' | 'ticketId' | 'ctoId' | 'signalDbm'
  >,
): Draft<'readings'> {
  return {
    ...fields,
    ...METER_READING_FIELDS,
    operatorId: context.actor.operatorId,
    at: context.at,
  };
}

/** A ticket without a service takes readings of any service of its customer. */
export function checkReadingTicket(
  service: Service,
  ticket: Ticket | null,
): Refusal | undefined {
  const isUnrelated =
    ticket !== null &&
    (ticket.customerId !== service.customerId ||
      (ticket.serviceId ?? service.id) !== service.id);
  return isUnrelated
    ? refuse('ticket_of_other_service', {field: 'ticketId'})
    : undefined;
}

export const recordMeterReading = defineWrite({
  name: 'recordMeterReading',
  route: 'POST /readings',
  summary: 'Record a power-meter reading',
  permission: 'ftth.edit',
  collection: 'readings',
  operation: 'create',
  dependsOnExistenceOnly: true,
  input: z.strictObject({
    id: idSchema,
    serviceId: idSchema,
    ticketId: idSchema.nullable().default(null),
    signalDbm: signalDbmSchema,
  }),
  async load(reader, {serviceId, ticketId}) {
    return {
      service: await reader.getRequired('services', serviceId),
      ticket: ticketId ? await reader.getRequired('tickets', ticketId) : null,
      ftth: await reader.getRequired('ftth', serviceId),
      readings: await reader.find('readings', 'serviceId', serviceId),
    };
  },
  decide({service, ticket, ftth, readings}, input, context) {
    // A reading typed offline can arrive after a more recent one.
    const isLatest = readings.every(reading => reading.at <= context.at);
    return (
      checkReadingTicket(service, ticket) ??
      accept({
        readings: [createMeterReading(context, {...input, ctoId: ftth.ctoId})],
        ftth: isLatest ? [{...ftth, signalDbm: input.signalDbm}] : [],
      })
    );
  },
});
