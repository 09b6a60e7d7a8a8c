import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept} from '../core/result';
import {canBeAssigned, planAssignment} from '../workOrders/assignment';
import type {Ticket} from './records';

export const assignTicket = defineWrite({
  name: 'assignTicket',
  route: 'POST /tickets/:id/assignment',
  summary: 'Take, assign or reassign a ticket. An open ticket becomes assigned',
  permission: ['ticket.state', 'ticket.assign'],
  collection: 'tickets',
  operation: 'update',
  input: z.strictObject({id: idSchema, assigneeId: idSchema}),
  async load(reader, {id, assigneeId}) {
    return {
      ticket: await reader.getRequired('tickets', id),
      isAssigneeEligible: await canBeAssigned(reader, 'ticket', assigneeId),
    };
  },
  decide({ticket, isAssigneeEligible}, {assigneeId}, context) {
    const state = ticket.state === 'open' ? 'assigned' : ticket.state;
    const assignedTicket: Ticket = {...ticket, state, assigneeId};
    const plan = planAssignment(
      ticket,
      assignedTicket,
      isAssigneeEligible,
      context,
    );
    return plan.ok ? accept({tickets: [assignedTicket], ...plan.value}) : plan;
  },
});
