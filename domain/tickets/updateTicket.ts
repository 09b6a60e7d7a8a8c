import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept, refuse} from '../core/result';
import {createHistoryEntry} from '../history/createHistoryEntry';
import {isFinished, toWorkOrder} from '../workOrders/workOrder';
import {checkTicketService} from './checkTicketService';
import {ticketFields} from './fields';

export const updateTicket = defineWrite({
  name: 'updateTicket',
  route: 'PATCH /tickets/:id',
  summary: 'Edit the details of an unfinished ticket',
  permission: 'ticket.create',
  collection: 'tickets',
  operation: 'update',
  input: z.strictObject(ticketFields).partial().extend({id: idSchema}),
  async load(reader, {id, serviceId}) {
    const ticket = await reader.getRequired('tickets', id);
    return {
      ticket,
      serviceRefusal: await checkTicketService(
        reader,
        ticket.customerId,
        serviceId,
      ),
    };
  },
  decide({ticket, serviceRefusal}, input, context) {
    if (isFinished(toWorkOrder(ticket))) {
      return refuse('already_finished');
    }
    if (serviceRefusal) {
      return serviceRefusal;
    }
    return accept({
      tickets: [{...ticket, ...input}],
      history: [
        createHistoryEntry(context, {
          parentType: 'ticket',
          parentId: ticket.id,
          kind: 'edit',
        }),
      ],
    });
  },
});
