import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {refuse} from '../core/result';
import {canBeAssigned} from '../workOrders/assignment';
import {planNewTicket} from './planNewTicket';
import {loadOptionalService, ticketFields} from './fields';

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
    return {
      customer: await reader.getRequired('customers', customerId),
      service: await loadOptionalService(reader, serviceId),
      isAssigneeEligible: await canBeAssigned(reader, 'ticket', assigneeId),
    };
  },
  decide({customer, service, isAssigneeEligible}, input, context) {
    if (service && service.customerId !== customer.id) {
      return refuse('service_of_other_customer', {field: 'serviceId'});
    }
    return planNewTicket(input, isAssigneeEligible, context);
  },
});
