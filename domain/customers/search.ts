import {foldIdentifier, foldWords, splitWords} from '../core/text';

/** Tests search keys. Only keys that contain `anchor` are passed to `matches`. */
export interface SearchMatcher {
  anchor: string;
  matches(searchKey: string): boolean;
}

/** The fewest digits that identify a phone without its country or area code. */
const LOCAL_NUMBER_LENGTH = 7;

const FIELD_SEPARATOR = '  ';
const PHONE_LIST_SEPARATOR = /[/,;|]/;

/** Digits with the spaces and punctuation between them, and a leading plus sign. */
const FORMATTED_NUMBER = /(?:\+[\s(]*)?\d(?:[\s()./\u2010-\u2015-]*\d)*/g;

/** An E.164 country code. No code is the prefix of another, which fixes its length. */
const COUNTRY_CODE =
  /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

function removeLeadingZeros(text: string): string {
  return text.replace(/^0+(?=.)/, '');
}

/** Joins neighbouring numbers, since a search reads "100 120-45" as one number. */
function foldFreeText(text: string): string {
  return foldWords(text).replace(/(\d) +(?=\d)/g, '$1');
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
    foldFreeText(customer.name),
    foldIdentifier(customer.document),
    phones.join(isPhoneList ? ' ' : ''),
    foldFreeText(customer.address),
  ].join(FIELD_SEPARATOR);
}

function createSubstringMatcher(anchor: string): SearchMatcher {
  return {anchor, matches: key => key.includes(anchor)};
}

/** Matches keys that satisfy all of `matchers`. The longest anchor is the rarest. */
function combineMatchers(matchers: SearchMatcher[]): SearchMatcher {
  return {
    anchor: matchers.reduce(
      (longest, {anchor}) =>
        anchor.length > longest.length ? anchor : longest,
      '',
    ),
    matches: key => matchers.every(matcher => matcher.matches(key)),
  };
}

/** The digits of `formattedNumber` without its country code and trunk prefix. */
function getNationalDigits(formattedNumber: string): string {
  const digits = foldIdentifier(formattedNumber);
  const nationalDigits = formattedNumber.startsWith('+')
    ? digits.replace(COUNTRY_CODE, '')
    : digits;
  return removeLeadingZeros(nationalDigits);
}

/** Matches a number whichever side has the country code, area code or leading zeros. */
function createNumberMatcher(formattedNumber: string): SearchMatcher {
  const digits = getNationalDigits(formattedNumber);
  const anchor = digits.slice(-LOCAL_NUMBER_LENGTH);
  const isShorterForm = (storedDigits: string) =>
    storedDigits.endsWith(anchor) &&
    digits.endsWith(removeLeadingZeros(storedDigits));
  return {
    anchor,
    matches: key =>
      key.includes(digits) ||
      (key.includes(anchor) && key.split(/\D+/).some(isShorterForm)),
  };
}

function isPhoneOrDocument(formattedNumber: string): boolean {
  return (
    formattedNumber.startsWith('+') ||
    foldIdentifier(formattedNumber).length > LOCAL_NUMBER_LENGTH
  );
}

/** Ignores case, accents, word order and punctuation. Empty text matches all. */
export function createSearchMatcher(text: string): SearchMatcher {
  const compactText = foldIdentifier(text);
  if (/^\d+$/.test(compactText) && !isPhoneOrDocument(text.trim())) {
    return createSubstringMatcher(compactText);
  }
  const numbers = (text.match(FORMATTED_NUMBER) ?? []).filter(
    isPhoneOrDocument,
  );
  const otherText = text.replace(FORMATTED_NUMBER, number =>
    isPhoneOrDocument(number) ? ' ' : foldWords(number),
  );
  return combineMatchers([
    ...splitWords(otherText).map(createSubstringMatcher),
    ...numbers.map(createNumberMatcher),
  ]);
}

/** Matches keys that contain `text` as one identifier, such as a PPPoE user. */
export function createIdentifierMatcher(text: string): SearchMatcher {
  return createSubstringMatcher(foldIdentifier(text));
}

/** The same for every spelling of a document number, also without its leading zeros. */
export function toDocumentKey(document: string): string {
  return removeLeadingZeros(foldIdentifier(document));
}

/** Matches keys in which some field is `document`. Confirm with `toDocumentKey`. */
export function createDocumentMatcher(document: string): SearchMatcher {
  const documentKey = toDocumentKey(document);
  // A folded key has letters and digits only, so it needs no escaping.
  const anchor = documentKey + FIELD_SEPARATOR;
  const pattern = new RegExp(`${FIELD_SEPARATOR}0*${anchor}`);
  return {anchor, matches: key => pattern.test(key)};
}
