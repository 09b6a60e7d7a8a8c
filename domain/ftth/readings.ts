import {z} from 'zod';
import {defineWrite, type Draft, type WriteContext} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import type {RecordReader} from '../core/RecordReader';
import {accept, refuse, type Refusal} from '../core/result';
import {compareText} from '../core/text';
import type {Service} from '../services/records';
import type {Ticket} from '../tickets/records';
import {signalDbmSchema} from './fields';
import type {Reading} from './records';

/** Returns a copy of `readings` with the most recent first. */
export function sortNewestFirst<Item extends Pick<Reading, 'at'>>(
  readings: readonly Item[],
): Item[] {
  return [...readings].sort((left, right) => compareText(right.at, left.at));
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

/** A reading typed offline can arrive after a more recent one. */
export async function hasLaterReading(
  reader: RecordReader,
  serviceId: string,
  instant: string,
): Promise<boolean> {
  const readings = await reader.find('readings', 'serviceId', serviceId);
  return readings.some(reading => reading.at > instant);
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
  async load(reader, {serviceId, ticketId}, {at}) {
    return {
      service: await reader.getRequired('services', serviceId),
      ticket: ticketId ? await reader.getRequired('tickets', ticketId) : null,
      ftth: await reader.getRequired('ftth', serviceId),
      isOutdated: await hasLaterReading(reader, serviceId, at),
    };
  },
  decide({service, ticket, ftth, isOutdated}, input, context) {
    return (
      checkReadingTicket(service, ticket) ??
      accept({
        readings: [createMeterReading(context, {...input, ctoId: ftth.ctoId})],
        ftth: isOutdated ? [] : [{...ftth, signalDbm: input.signalDbm}],
      })
    );
  },
});
