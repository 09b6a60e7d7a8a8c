import {foldWords} from '../../../domain/core/text';
import {createSearchMatcher} from '../../../domain/customers/search';
import {compareWorkOrders} from '../../../domain/workOrders/filterWorkOrders';
import type {LocalReader} from '../../sync/cache/LocalReader';

/** Bounds the customers that are read for text as short as one letter. */
const MAX_CUSTOMER_MATCHES = 500;

/**
 * The ticket whose number is `text`, then those whose category or customer
 * matches it. Text that starts with "#" matches numbers only.
 */
export async function searchTickets(reader: LocalReader, text: string) {
  const tickets = await reader.listSummaries('tickets');
  const number = Number(text.replace('#', ''));
  const numberMatches = tickets.filter(ticket => ticket.number === number);
  if (text.startsWith('#')) {
    return numberMatches;
  }

  const matcher = createSearchMatcher(text);
  const customerIds = new Set(tickets.map(ticket => ticket.customerId));
  const customers = await reader.search('customers', {
    matcher,
    limit: MAX_CUSTOMER_MATCHES,
    filter: ({id}) => customerIds.has(id),
  });
  const matchingCustomerIds = new Set(customers.map(({id}) => id));
  const categories = new Set(tickets.map(ticket => ticket.category));
  const matchingCategories = new Set(
    [...categories].filter(category => matcher.matches(foldWords(category))),
  );
  const textMatches = tickets.filter(
    ticket =>
      ticket.number !== number &&
      (matchingCustomerIds.has(ticket.customerId) ||
        matchingCategories.has(ticket.category)),
  );
  return [...numberMatches, ...textMatches.sort(compareWorkOrders)];
}
