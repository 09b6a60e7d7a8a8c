import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {canBeAssigned} from '../workOrders/assignment';
import {checkTicketService} from './checkTicketService';
import {planNewTicket} from './planNewTicket';
import {ticketFields} from './fields';

export const createTicket = defineWrite({
  name: 'createTicket',
  route: 'POST /tickets',
  summary: 'Open a ticket, optionally with an assignee',
  permission: 'ticket.create',
  collection: 'tickets',
  operation: 'create',
  dependsOnExistenceOnly: true,
  input: z.strictObject({
    id: idSchema,
    customerId: idSchema,
    serviceId: ticketFields.serviceId.default(null),
    category: ticketFields.category,
    description: ticketFields.description.default(''),
    priority: ticketFields.priority.default('normal'),
    appointmentAt: ticketFields.appointmentAt.default(null),
    assigneeId: idSchema.nullable().default(null),
  }),
  async load(reader, {customerId, serviceId, assigneeId}) {
    await reader.getRequired('customers', customerId);
    return {
      serviceRefusal: await checkTicketService(reader, customerId, serviceId),
      isAssigneeEligible: await canBeAssigned(reader, 'ticket', assigneeId),
    };
  },
  decide({serviceRefusal, isAssigneeEligible}, input, context) {
    return serviceRefusal ?? planNewTicket(input, isAssigneeEligible, context);
  },
});
