import type {Ticket} from '../../../domain/tickets/records';
import type {LocalReader} from '../../sync/cache/LocalReader';

export interface TicketListItem extends Ticket {
  customerName?: string;
  customerAddress?: string;
  assigneeName?: string;
}

export async function loadTicketItems(
  reader: LocalReader,
  ids: string[],
): Promise<TicketListItem[]> {
  const tickets = await reader.getMany('tickets', ids);
  const [customers, operators] = await Promise.all([
    reader.getMany(
      'customers',
      tickets.map(ticket => ticket.customerId),
    ),
    reader.list('operators'),
  ]);
  const customersById = new Map(
    customers.map(customer => [customer.id, customer]),
  );
  return tickets.map(ticket => {
    const customer = customersById.get(ticket.customerId);
    return {
      ...ticket,
      customerName: customer?.name,
      customerAddress: customer?.address,
      assigneeName: operators.find(({id}) => id === ticket.assigneeId)?.name,
    };
  });
}
