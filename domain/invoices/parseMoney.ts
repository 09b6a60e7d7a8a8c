/**
 * Reads a typed or pasted amount. Both "." and "," are accepted as the decimal
 * mark, because a phone's keypad offers the mark of the phone's own locale.
 * Text with two plausible values is refused.
 */
import {accept, refuse, type Result} from '../core/result';
import {normalizeLine} from '../core/text';
import {
  formatMoneyInput,
  getCurrencySymbol,
  getDecimalCount,
  getDecimalMark,
  MAX_AMOUNT,
  type MoneyFormat,
} from './money';

const MAX_INPUT_LENGTH = 40;
const EXAMPLE_AMOUNT = 4990;

/** Such as "1,234": one separator that can be a decimal mark or a group separator. */
const THREE_DIGITS_AFTER_SEPARATOR = /^([1-9]\d{0,2})([.,])(\d{3})$/;
/** Groups of three digits, or the Indian groups of two before the last. */
const GROUPED_INTEGER =
  /^[1-9]\d{0,2}([., '’])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d{2},)+\d{3}$/;
const PLAIN_INTEGER = /^\d*$/;
const LAST_SEPARATOR = /^(.*)([.,])(\d*)$/;

interface Digits {
  whole: string;
  fraction: string;
}

function normalizeText(text: string): string {
  return normalizeLine(text).toUpperCase();
}

function removeCurrency(text: string, format: MoneyFormat): string {
  const label = [format.currency, getCurrencySymbol(format)]
    .map(normalizeText)
    .find(candidate => text.startsWith(candidate) || text.endsWith(candidate));
  return label ? text.replace(label, '').trim() : text;
}

function refuseInvalidAmount(format: MoneyFormat) {
  const example = formatMoneyInput(EXAMPLE_AMOUNT, format);
  return refuse('amount_invalid', {params: {example}});
}

function isInteger(text: string): boolean {
  return PLAIN_INTEGER.test(text) || GROUPED_INTEGER.test(text);
}

function splitDigits(text: string, format: MoneyFormat): Result<Digits> {
  const [, whole = '', separator = '', fraction = ''] =
    LAST_SEPARATOR.exec(text) ?? [];
  const isLocaleMark = separator === getDecimalMark(format.numberLocale);

  if (THREE_DIGITS_AFTER_SEPARATOR.test(text)) {
    // The locale and the currency must agree on what the separator means.
    const hasThreeDecimals = getDecimalCount(format.currency) === 3;
    if (isLocaleMark !== hasThreeDecimals) {
      const params = {text, digits: whole + fraction};
      return refuse('amount_ambiguous', {params});
    }
    if (isLocaleMark) {
      return accept({whole, fraction});
    }
  }
  if (isInteger(text)) {
    return accept({whole: text, fraction: ''});
  }
  if (!separator || whole.includes(separator) || !isInteger(whole)) {
    return refuseInvalidAmount(format);
  }
  // After another locale's mark, trailing zeros may be a mistyped digit group.
  return accept({
    whole,
    fraction: isLocaleMark ? fraction.replace(/0+$/, '') : fraction,
  });
}

/** Converts `input` to a positive number of minor units. */
export function parseMoney(input: string, format: MoneyFormat): Result<number> {
  const normalizedInput = normalizeText(input);
  if (normalizedInput === '') {
    return refuse('required');
  }
  if (/^\D*[-−]\D*\d/.test(normalizedInput.slice(0, MAX_INPUT_LENGTH))) {
    return refuse('amount_not_positive');
  }
  const text = removeCurrency(normalizedInput, format);
  if (text.length > MAX_INPUT_LENGTH || !/\d/.test(text)) {
    return refuseInvalidAmount(format);
  }
  const digits = splitDigits(text, format);
  if (!digits.ok) {
    return digits;
  }

  const {whole, fraction} = digits.value;
  const decimalCount = getDecimalCount(format.currency);
  if (fraction.length > decimalCount) {
    return decimalCount === 0
      ? refuse('amount_not_whole')
      : refuse('amount_too_precise', {params: {max: decimalCount}});
  }
  const amount = Number(
    whole.replace(/\D/g, '') + fraction.padEnd(decimalCount, '0'),
  );
  if (amount === 0) {
    return refuse('amount_not_positive');
  }
  return amount > MAX_AMOUNT ? refuse('amount_too_large') : accept(amount);
}
