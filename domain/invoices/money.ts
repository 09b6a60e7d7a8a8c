/**
 * Amounts are integers of minor units. Formatting works on their digits, so no
 * amount is ever a binary fraction.
 */
import type {Company} from '../admin/records';

export type MoneyFormat = Pick<Company, 'currency' | 'numberLocale'>;

/** The largest amount of one invoice, in minor units. */
export const MAX_AMOUNT = 99_999_999_999;

/**
 * ISO 4217 exponents other than 2. `Intl` cannot supply them: its values differ
 * between engine versions, and every device must read an integer alike.
 */
const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

const LAST_DIGIT_RUN = /\d+(?=\D*$)/;

/** Constructing a formatter costs far more than using it. */
const formatterCache = new Map<string, Intl.NumberFormat>();

export function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function getDecimalMark(numberLocale: string): '.' | ',' {
  const sample = new Intl.NumberFormat(numberLocale, {
    numberingSystem: 'latn',
    minimumFractionDigits: 1,
  }).format(0);
  return sample.includes(',') ? ',' : '.';
}

function getCurrencyFormatter(
  {currency, numberLocale}: MoneyFormat,
  decimalCount: number,
): Intl.NumberFormat {
  const cacheKey = `${numberLocale} ${currency} ${decimalCount}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(numberLocale, {
      style: 'currency',
      currency,
      numberingSystem: 'latn',
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

function splitAmount(amount: number, currency: string) {
  const decimalCount = getDecimalCount(currency);
  const digits = String(amount).padStart(decimalCount + 1, '0');
  const wholeLength = digits.length - decimalCount;
  return {
    whole: digits.slice(0, wholeLength),
    fraction: digits.slice(wholeLength),
  };
}

/** Formats a non-negative `amount`: 123456 gives "$1,234.56". */
export function formatMoney(amount: number, format: MoneyFormat): string {
  const {whole, fraction} = splitAmount(amount, format.currency);
  const text = getCurrencyFormatter(format, fraction.length).format(
    Number(whole),
  );
  return fraction ? text.replace(LAST_DIGIT_RUN, fraction) : text;
}

/**
 * Formats one of several amounts shown together. Decimals are left out only if
 * they are zero in all of `otherAmounts` too. It never rounds.
 */
export function formatShortMoney(
  amount: number,
  format: MoneyFormat,
  otherAmounts: readonly number[],
): string {
  const minorUnitCount = 10 ** getDecimalCount(format.currency);
  return [amount, ...otherAmounts].every(each => each % minorUnitCount === 0)
    ? getCurrencyFormatter(format, 0).format(amount / minorUnitCount)
    : formatMoney(amount, format);
}

/** The text of an amount field, without symbol or grouping: "1234,56". */
export function formatMoneyInput(amount: number, format: MoneyFormat): string {
  const {whole, fraction} = splitAmount(amount, format.currency);
  return fraction
    ? `${whole}${getDecimalMark(format.numberLocale)}${fraction}`
    : whole;
}

export function getCurrencySymbol(format: MoneyFormat): string {
  return getCurrencyFormatter(format, 0).format(0).replace('0', '').trim();
}
