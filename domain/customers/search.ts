import {foldIdentifier, foldWords, splitWords} from '../core/text';

/** Tests search keys. Only keys that contain `anchor` are passed to `matches`. */
export interface SearchMatcher {
  anchor: string;
  matches(searchKey: string): boolean;
}

/** The fewest digits that identify a phone without its country or area code. */
const LOCAL_NUMBER_LENGTH = 7;

const PHONE_LIST_SEPARATOR = /[/,;|]/;

function removeLeadingZeros(digits: string): string {
  return digits.replace(/^0+/, '');
}

/** Starts with the name, so that ordering by the key orders by name. */
export function buildCustomerSearchKey(customer: {
  name: string;
  document: string;
  phone: string;
  address: string;
}): string {
  const phones = customer.phone.split(PHONE_LIST_SEPARATOR).map(foldIdentifier);
  const isPhoneList = phones.every(
    phone => phone.length >= LOCAL_NUMBER_LENGTH,
  );
  return [
    foldWords(customer.name),
    foldIdentifier(customer.document),
    phones.join(isPhoneList ? ' ' : ''),
    foldWords(customer.address),
  ].join('  ');
}

/** Matches keys that contain every one of `words`, in any order. */
function createWordMatcher(words: string[]): SearchMatcher {
  const anchor = words.reduce(
    (longest, word) => (word.length > longest.length ? word : longest),
    '',
  );
  return {anchor, matches: key => words.every(word => key.includes(word))};
}

/** Matches a number whichever side has the country code or the trunk prefix. */
function createNumberMatcher(digits: string): SearchMatcher {
  const anchor = digits.slice(-LOCAL_NUMBER_LENGTH);
  const significantDigits = removeLeadingZeros(digits);
  return {
    anchor,
    matches: key =>
      key.includes(significantDigits) ||
      key
        .split(' ')
        .some(
          word =>
            word.endsWith(anchor) && digits.endsWith(removeLeadingZeros(word)),
        ),
  };
}

/** Ignores case, accents, word order and punctuation. Empty text matches all. */
export function createSearchMatcher(text: string): SearchMatcher {
  const identifier = foldIdentifier(text);
  if (!/^\d+$/.test(identifier)) {
    return createWordMatcher(
      splitWords(text.replace(/(\d)[./-](?=\d)/g, '$1')),
    );
  }
  return identifier.length > LOCAL_NUMBER_LENGTH
    ? createNumberMatcher(identifier)
    : createWordMatcher([identifier]);
}

/** Matches keys that contain `text` as one identifier, such as a PPPoE user. */
export function createIdentifierMatcher(text: string): SearchMatcher {
  return createWordMatcher([foldIdentifier(text)]);
}
