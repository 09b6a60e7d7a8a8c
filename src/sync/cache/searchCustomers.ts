import {foldIdentifier} from '../../../domain/core/text';
import type {Customer, CustomerStatus} from '../../../domain/customers/records';
import {
  createIdentifierMatcher,
  createSearchMatcher,
} from '../../../domain/customers/search';
import {normalizeOnuSerial} from '../../../domain/ftth/onuSerial';
import type {LocalReader} from './LocalReader';

export interface CustomerQuery {
  text: string;
  status?: CustomerStatus;
  limit: number;
}

/** Shorter text occurs by chance in too many PPPoE users and ONU serials. */
const MIN_IDENTIFIER_LENGTH = 4;

/** Bounds the services that are read to find their customers. */
const MAX_SERVICE_MATCHES = 200;

async function findCustomersByService(
  reader: LocalReader,
  text: string,
): Promise<Customer[]> {
  const limit = MAX_SERVICE_MATCHES;
  const [servicesByUser, lines] = await Promise.all([
    reader.search('services', {matcher: createIdentifierMatcher(text), limit}),
    reader.search('ftth', {
      matcher: createIdentifierMatcher(normalizeOnuSerial(text) ?? text),
      limit,
    }),
  ]);
  const servicesBySerial = await reader.getMany(
    'services',
    lines.map(line => line.serviceId),
  );
  const customerIds = [...servicesByUser, ...servicesBySerial].map(
    service => service.customerId,
  );
  return reader.getMany('customers', [...new Set(customerIds)]);
}

/**
 * Customers whose name, document, phone or address matches `text`, by name,
 * followed by those found only through a PPPoE user or an ONU serial.
 */
export async function searchCustomers(
  reader: LocalReader,
  {text, status, limit}: CustomerQuery,
): Promise<Customer[]> {
  const hasStatus = (customer: Pick<Customer, 'status'>) =>
    !status || customer.status === status;
  const directMatches = await reader.search('customers', {
    matcher: createSearchMatcher(text),
    limit,
    filter: hasStatus,
  });
  if (
    directMatches.length === limit ||
    foldIdentifier(text).length < MIN_IDENTIFIER_LENGTH
  ) {
    return directMatches;
  }
  const directIds = new Set(directMatches.map(customer => customer.id));
  const serviceMatches = (await findCustomersByService(reader, text)).filter(
    customer => hasStatus(customer) && !directIds.has(customer.id),
  );
  return [...directMatches, ...serviceMatches].slice(0, limit);
}
