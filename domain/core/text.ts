/** Text folding for search and for comparing what people typed. */

/** Lower-case letters that Unicode does not decompose into a base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** ASCII and Latin-1 punctuation, and typographic quotes, dashes and format marks. */
const PUNCTUATION = /[^a-z0-9 \u00c0-\u02af\u0370-\u1fff\u2c00-\uffff]/g;

/** Zero-width spaces, soft hyphens and direction marks. Joiners are part of some scripts. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Leaves out the single space, so that most text needs no replacement. */
const IRREGULAR_WHITE_SPACE = /\s{2,}|[^\S ]/g;

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

function collapseWhiteSpace(text: string): string {
  return text.replace(IRREGULAR_WHITE_SPACE, ' ').trim();
}

function removeAccents(lowerCaseText: string): string {
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Text that is copied from a contact, a chat or a web page often carries these. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Removes the invisible characters of `text` and collapses its white space. */
export function normalizeLine(text: string): string {
  return collapseWhiteSpace(removeInvisibleCharacters(text));
}

/** Lower-cases `text`, removes its accents and collapses its white space. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return collapseWhiteSpace(
    NON_ASCII_CHARACTER.test(text)
      ? removeAccents(lowerCaseText)
      : lowerCaseText,
  );
}

/** Folds `text` and drops its punctuation: "O'Brien, José" gives "obrien jose". */
export function foldWords(text: string): string {
  return foldText(text).replace(PUNCTUATION, '');
}

/** Folds `text` to letters and digits only: "12.345-K" gives "12345k". */
export function foldIdentifier(text: string): string {
  return foldWords(text).replace(/ /g, '');
}

/** Folds `text` and splits it at spaces and punctuation. */
export function splitWords(text: string): string[] {
  return foldText(text).replace(PUNCTUATION, ' ').split(' ').filter(Boolean);
}

/** Orders strings by code unit, which suits folded text and ISO dates. */
export function compareText(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Orders records by name, ignoring case and accents. */
export function compareNames(
  left: {name: string},
  right: {name: string},
): number {
  return compareText(foldText(left.name), foldText(right.name));
}
