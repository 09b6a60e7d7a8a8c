import type {RecordReader} from '../core/RecordReader';
import {compareText} from '../core/text';
import type {Service} from '../services/records';
import type {Ticket} from '../tickets/records';
import type {FtthData} from './records';

type Reader = Pick<RecordReader, 'get' | 'find'>;

/** Returns the name of the customer of a service, or the empty string if it is unreadable. */
export async function findCustomerName(
  reader: Reader,
  serviceId: string,
): Promise<string> {
  const service = await reader.get('services', serviceId);
  const customer =
    service && (await reader.get('customers', service.customerId));
  return customer?.name ?? '';
}

/** Returns the customer name of the first of `lines` that is not `serviceId`. */
export async function findOtherHolderName(
  reader: Reader,
  lines: FtthData[],
  serviceId: string,
): Promise<string | null> {
  const holder = lines.find(line => line.id !== serviceId);
  return holder ? findCustomerName(reader, holder.id) : null;
}

interface BoxReader extends Pick<RecordReader, 'find'> {
  getService(id: string): Promise<Pick<Service, 'customerId'> | undefined>;
}

async function findServiceTickets(reader: BoxReader, serviceId: string) {
  const service = await reader.getService(serviceId);
  const tickets = service
    ? await reader.find('tickets', 'customerId', service.customerId)
    : [];
  // A ticket that names no service may concern any service of its customer.
  return tickets.filter(
    ticket => (ticket.serviceId ?? serviceId) === serviceId,
  );
}

/** Lists the unfinished tickets of the services on a splitter box, oldest first. */
export async function findOpenTicketsOnBox(
  reader: BoxReader,
  ctoId: string,
  excludedTicketId: string | null,
): Promise<Ticket[]> {
  const ticketsById = new Map<string, Ticket>();
  for (const line of await reader.find('ftth', 'ctoId', ctoId)) {
    for (const ticket of await findServiceTickets(reader, line.serviceId)) {
      ticketsById.set(ticket.id, ticket);
    }
  }
  return [...ticketsById.values()]
    .filter(
      ({id, finishedAt}) => finishedAt === null && id !== excludedTicketId,
    )
    .sort((left, right) => compareText(left.createdAt, right.createdAt));
}
