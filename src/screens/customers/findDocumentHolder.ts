import type {Customer} from '../../../domain/customers/records';
import {
  createDocumentMatcher,
  toDocumentKey,
} from '../../../domain/customers/search';
import type {LocalReader} from '../../sync/cache/LocalReader';

/** Candidates include customers whose phone or address equals the document number. */
const MAX_CANDIDATES = 20;

/** A customer other than `excludedId` who has `document`, in any spelling. */
export async function findDocumentHolder(
  reader: LocalReader,
  document: string,
  excludedId: string | undefined,
): Promise<Customer | undefined> {
  const documentKey = toDocumentKey(document);
  if (documentKey === '') {
    return undefined;
  }
  const candidates = await reader.search('customers', {
    matcher: createDocumentMatcher(document),
    limit: MAX_CANDIDATES,
    filter: ({id}) => id !== excludedId,
  });
  return candidates.find(
    customer => toDocumentKey(customer.document) === documentKey,
  );
}
