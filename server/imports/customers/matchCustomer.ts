/** Decides which known customer a row describes. */
import {foldIdentifier, splitWords} from '../../../domain/core/text';
import {toDocumentKey} from '../../../domain/customers/search';
import {MAX_RELATED_ROWS} from '../../../domain/imports/limits';
import {toPppoeUserKey} from '../../../domain/services/toPppoeUserKey';
import {RowRefusedError} from '../RowRefusedError';
import {type CustomerEntry, type CustomerIndex} from './CustomerIndex';
import type {CustomerRow} from './parseRow';

const CONTACT_FIELDS = ['phone', 'email', 'address'] as const;
const NAME_PARTICLE = /^(d[aeo]s?|del|la|los|e|y)$/;

type Contact = Pick<CustomerRow, (typeof CONTACT_FIELDS)[number]>;

/** Folding costs far more than comparing, and namesakes are compared pairwise. */
const contactKeyCache = new WeakMap<Contact, string[]>();

function hasCommonName({name}: CustomerRow, {customer}: CustomerEntry) {
  if (name === undefined || name === customer.name) {
    return true;
  }
  const words = splitWords(customer.name);
  return splitWords(name).some(
    word => !NAME_PARTICLE.test(word) && words.includes(word),
  );
}

function listServiceOwners(index: CustomerIndex, row: CustomerRow) {
  return [
    ...index.servicesByUser.get(toPppoeUserKey(row.pppoeUser)),
    ...index.servicesBySerial.get(row.onuSerial ?? ''),
  ].map(({owner}) => owner);
}

function listContactKeys(contact: Contact): string[] {
  const keys =
    contactKeyCache.get(contact) ??
    CONTACT_FIELDS.map(field => toDocumentKey(contact[field] ?? '')).filter(
      Boolean,
    );
  contactKeyCache.set(contact, keys);
  return keys;
}

function hasCommonContact(row: CustomerRow, {customer}: CustomerEntry) {
  const customerKeys = listContactKeys(customer);
  return listContactKeys(row).some(key => customerKeys.includes(key));
}

/** True if neither a contact detail nor a line shows that a namesake is someone else. */
function isIndistinguishable(row: CustomerRow, entry: CustomerEntry) {
  const hasOtherLine = entry.services.some(
    ({service, ftth}) =>
      (row.pppoeUser && service.pppoeUser) || (row.onuSerial && ftth.onuSerial),
  );
  return (
    !hasOtherLine &&
    !CONTACT_FIELDS.some(field => row[field] && entry.customer[field])
  );
}

/** Takes the first non-empty group of candidates, which must have one member. */
function selectOnlyMatch(groups: (readonly CustomerEntry[])[]) {
  const matches = groups.find(group => group.length > 0) ?? [];
  if (matches.some(entry => entry !== matches[0])) {
    throw new RowRefusedError('ambiguous_customer', 'name');
  }
  return matches[0];
}

/** The customers with the name of `row` whose documents do not rule them out. */
function listNamesakes(
  index: CustomerIndex,
  row: CustomerRow,
  holders: CustomerEntry[],
) {
  if (holders.length > 0) {
    return holders.filter(
      ({customer}) => foldIdentifier(customer.name) === row.nameKey,
    );
  }
  const nameIndex = row.document
    ? index.undocumentedByName
    : index.customersByName;
  return nameIndex.get(row.nameKey);
}

function findByContent(index: CustomerIndex, row: CustomerRow) {
  // In an export, rows with different ids are different customers.
  const isEligible = (entry: CustomerEntry) =>
    !row.customerId ||
    (entry.rows[0]?.customerId ?? row.customerId) === row.customerId;
  const holders = index.customersByDocument
    .get(row.documentKey)
    .filter(isEligible);
  if (holders.length === 1) {
    return holders[0];
  }
  const isCandidate = (entry: CustomerEntry) =>
    holders.length > 0
      ? holders.includes(entry)
      : !(row.document && entry.customer.document) && isEligible(entry);
  const namesakes = listNamesakes(index, row, holders);
  if (namesakes.length > MAX_RELATED_ROWS) {
    throw new RowRefusedError('too_many_related', 'name', {
      max: MAX_RELATED_ROWS,
    });
  }
  const candidates = namesakes.filter(isEligible);
  return selectOnlyMatch([
    listServiceOwners(index, row).filter(
      entry => isCandidate(entry) && hasCommonName(row, entry),
    ),
    candidates.filter(entry => hasCommonContact(row, entry)),
    candidates.filter(
      entry => holders.length > 0 || isIndistinguishable(row, entry),
    ),
    holders,
  ]);
}

/** Returns undefined for a new customer. */
export function matchCustomer(
  index: CustomerIndex,
  row: CustomerRow,
): CustomerEntry | undefined {
  const entryById = index.customersById.get(row.customerId ?? '');
  const entry = entryById ?? findByContent(index, row);
  const earlierRow = entry?.rows[0];
  if (entry && earlierRow && !hasCommonName(row, entry)) {
    throw new RowRefusedError(
      'different_customer',
      entryById ? 'customerId' : 'document',
      {row: earlierRow.number, customerName: entry.customer.name},
    );
  }
  return entry;
}
