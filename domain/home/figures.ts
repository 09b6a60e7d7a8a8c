/** The customer and ticket figures of Home. `InvoiceBuckets` gives the invoice figures. */
import type {Customer, CustomerStatus} from '../customers/records';
import type {Ticket} from '../tickets/records';

export const OPEN_TICKET_STATES = [
  'open',
  'assigned',
  'in_progress',
  'on_hold',
] as const;

export type OpenTicketState = (typeof OPEN_TICKET_STATES)[number];

export type Counts<Key extends string> = Record<Key | 'total', number>;

export function countCustomers(
  customers: readonly Pick<Customer, 'status'>[],
): Counts<CustomerStatus> {
  const counts = {
    active: 0,
    suspended: 0,
    cancelled: 0,
    total: customers.length,
  };
  for (const {status} of customers) {
    counts[status] += 1;
  }
  return counts;
}

export function countOpenTickets(
  tickets: readonly Pick<Ticket, 'state'>[],
): Counts<OpenTicketState> {
  const counts = {open: 0, assigned: 0, in_progress: 0, on_hold: 0, total: 0};
  for (const {state} of tickets) {
    if (state !== 'closed' && state !== 'cancelled') {
      counts[state] += 1;
      counts.total += 1;
    }
  }
  return counts;
}
