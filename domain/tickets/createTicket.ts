import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {
  createLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../core/fields';
import {accept, refuse} from '../core/result';
import {createHistoryEntry} from '../history/createHistoryEntry';
import {TICKET_PRIORITIES} from './records';

export const createTicket = defineWrite({
  name: 'createTicket',
  route: 'POST /tickets',
  summary: 'Open a ticket',
  permission: 'ticket.create',
  collection: 'tickets',
  operation: 'create',
  dependsOnExistenceOnly: true,
  input: z.strictObject({
    id: idSchema,
    customerId: idSchema,
    serviceId: idSchema.nullable().default(null),
    category: createLineSchema(80).min(1),
    description: createTextSchema().default(''),
    priority: z.enum(TICKET_PRIORITIES).default('normal'),
    appointmentAt: instantSchema.nullable().default(null),
  }),
  async load(reader, {customerId, serviceId}) {
    return {
      customer: await reader.getRequired('customers', customerId),
      service: serviceId
        ? await reader.getRequired('services', serviceId)
        : null,
    };
  },
  decide({customer, service}, input, context) {
    if (service && service.customerId !== customer.id) {
      return refuse('service_of_other_customer', {field: 'serviceId'});
    }
    return accept({
      tickets: [
        {
          ...input,
          number: null,
          state: 'open',
          assigneeId: null,
          resolution: null,
          createdAt: context.at,
          finishedAt: null,
        },
      ],
      history: [
        createHistoryEntry(context, {
          parentType: 'ticket',
          parentId: input.id,
          kind: 'created',
          toState: 'open',
        }),
      ],
    });
  },
});
