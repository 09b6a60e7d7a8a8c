import fc from 'fast-check';
import {
  formatMoney,
  formatMoneyInput,
  formatShortMoney,
  MAX_AMOUNT,
} from '../money';
import {parseMoney} from '../parseMoney';

const FORMATS = {
  USD: {currency: 'USD', numberLocale: 'en-US'},
  BRL: {currency: 'BRL', numberLocale: 'pt-BR'},
  CLP: {currency: 'CLP', numberLocale: 'es-CL'},
  COP: {currency: 'COP', numberLocale: 'es-CO'},
  PYG: {currency: 'PYG', numberLocale: 'es-PY'},
  EUR: {currency: 'EUR', numberLocale: 'fr-FR'},
  CHF: {currency: 'CHF', numberLocale: 'de-CH'},
  INR: {currency: 'INR', numberLocale: 'en-IN'},
  KWD: {currency: 'KWD', numberLocale: 'ar-KW'},
};

describe('formatMoney', () => {
  test.each([
    ['USD', 123456, '$1,234.56'],
    ['USD', 5, '$0.05'],
    ['USD', 0, '$0.00'],
    ['USD', Number.MAX_SAFE_INTEGER, '$90,071,992,547,409.91'],
    ['BRL', 123456, 'R$ 1.234,56'],
    ['CLP', 15990, '$15.990'],
    ['COP', 8990050, '$ 89.900,50'],
    ['EUR', 123456, '1 234,56 €'],
  ])('shows %s %d as %s', (currency, amount, expected) => {
    const text = formatMoney(amount, FORMATS[currency]);
    expect(text.replace(/\s/g, ' ')).toBe(expected);
  });

  test('the short form drops only decimals that are zero', () => {
    expect(formatShortMoney(1842000, FORMATS.USD, [3900])).toBe('$18,420');
    expect(formatShortMoney(1842050, FORMATS.USD, [])).toBe('$18,420.50');
  });

  test('the short form keeps zero decimals beside an amount with cents', () => {
    expect(formatShortMoney(1842000, FORMATS.USD, [3990])).toBe('$18,420.00');
  });
});

describe('parseMoney', () => {
  test.each([
    ['USD', '39', 3900],
    ['USD', '19.99', 1999],
    ['USD', '1.1', 110],
    ['USD', '.5', 50],
    ['USD', '39.', 3900],
    ['USD', '19,99', 1999],
    ['USD', '1,234', 123400],
    ['USD', ' $ 1,234.56 ', 123456],
    ['USD', '1234.56 usd', 123456],
    ['BRL', '1.234', 123400],
    ['BRL', 'R$1.234,56', 123456],
    ['BRL', '1,234.56', 123456],
    ['BRL', '99.90', 9990],
    ['CLP', '15.990', 15990],
    ['CLP', '15990,00', 15990],
    ['EUR', '1 234,5', 123450],
    ['KWD', '1.234', 1234],
  ])('reads %s "%s" as %d', (currency, text, expected) => {
    expect(parseMoney(text, FORMATS[currency])).toEqual({
      ok: true,
      value: expected,
    });
  });

  test.each([
    ['USD', ' ', 'required'],
    ['USD', '0.00', 'amount_not_positive'],
    ['USD', '-5', 'amount_not_positive'],
    ['USD', '-$5', 'amount_not_positive'],
    ['USD', '1.234', 'amount_ambiguous'],
    ['USD', '1.000', 'amount_ambiguous'],
    ['BRL', '1,234', 'amount_ambiguous'],
    ['CLP', '15,000', 'amount_ambiguous'],
    ['KWD', '1,234', 'amount_ambiguous'],
    ['USD', '0.005', 'amount_too_precise'],
    ['USD', '1234,000', 'amount_too_precise'],
    ['CLP', '159,5', 'amount_not_whole'],
    ['CLP', '15.00', 'amount_not_whole'],
    ['USD', '1000000000', 'amount_too_large'],
    ['USD', '1e3', 'amount_invalid'],
    ['USD', '1.2.3', 'amount_invalid'],
    ['USD', '12,34.56', 'amount_invalid'],
    ['USD', '12 50', 'amount_invalid'],
    ['USD', '€5', 'amount_invalid'],
    ['USD', '.', 'amount_invalid'],
  ])('refuses %s "%s" with %s', (currency, text, code) => {
    expect(parseMoney(text, FORMATS[currency]).problem.code).toBe(code);
  });

  test('reads back every formatted amount', () => {
    fc.assert(
      fc.property(
        fc.oneof(
          fc.integer({min: 1, max: 2_000_000}),
          fc.integer({min: 1, max: MAX_AMOUNT}),
        ),
        fc.constantFrom(...Object.values(FORMATS)),
        fc.constantFrom(formatMoney, formatMoneyInput),
        (amount, format, formatAmount) => {
          expect(parseMoney(formatAmount(amount, format), format)).toEqual({
            ok: true,
            value: amount,
          });
        },
      ),
      {seed: 4, numRuns: 1000},
    );
  });
});
