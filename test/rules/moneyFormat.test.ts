import { assert, bigInt, constantFrom, oneof, property, record } from 'fast-check';

import { normalizeAmount } from '../../src/rules/amounts';
import { CURRENCIES } from '../../src/rules/currencies';
import { parseAmount } from '../../src/rules/money';
import {
  formatAmountInput,
  formatBudget,
  formatMoney,
  getCurrencySymbol,
} from '../../src/rules/moneyFormat';

const LOCALES =
  'ar-EG ar-MA bn-BD de-AT de-CH de-DE en-IN en-US en-ZA es-ES fa-IR fr-CH fr-FR he-IL ja-JP mr-IN my-MM ne-NP pt-BR ru-RU sv-SE tr-TR'.split(
    ' ',
  );

describe('formatMoney', () => {
  test.each([
    ['en-US', 'USD', '2500', '$2,500'],
    ['en-US', 'USD', '1200.5', '$1,200.50'],
    ['en-US', 'USD', '0.01', '$0.01'],
    ['de-DE', 'EUR', '1200.5', '1.200,50\u00a0€'],
    ['en-IN', 'INR', '125000', '₹1,25,000'],
    ['ja-JP', 'JPY', '50000', '￥50,000'],
    ['en-US', 'IQD', '1.005', 'IQD\u00a01.005'],
    ['en-US', 'KWD', '999999999999.999', 'KWD\u00a0999,999,999,999.999'],
  ])('in %s formats %s %s as %s', (locale, currency, amount, expected) => {
    expect(formatMoney(amount, { locale, currency })).toBe(expected);
  });

  test('isolates a right-to-left amount', () => {
    expect(formatMoney('450', { locale: 'ar-EG', currency: 'EGP' })).toMatch(
      /^\u200e\u2068.*٤٥٠.*\u2069$/,
    );
  });
});

describe('formatAmountInput', () => {
  test.each([
    ['en-US', 'USD', '1200', '1200'],
    ['de-DE', 'EUR', '1200.5', '1200,50'],
    ['de-DE', 'LYD', '1.2', '1,200'],
  ])('in %s formats %s %s as %s', (locale, currency, amount, expected) => {
    expect(formatAmountInput(amount, { locale, currency })).toBe(expected);
  });

  test('round-trips through parseAmount for any locale, currency and amount', () => {
    const input = record({
      locale: constantFrom(...LOCALES),
      currency: constantFrom(...CURRENCIES),
      minorUnitCount: oneof(bigInt(0n, 999_999n), bigInt(0n, 999_999_999_999_999n)),
    });
    const roundTrip = property(input, ({ locale, currency, minorUnitCount }) => {
      const limit = BigInt(10 ** (12 + currency.minorUnits));
      const value = normalizeAmount(`${minorUnitCount % limit}e-${currency.minorUnits}`);
      const format = { locale, currency: currency.code };
      expect(parseAmount(formatAmountInput(value, format), format)).toEqual({ ok: true, value });
    });
    assert(roundTrip, { seed: 1, numRuns: 5000 });
  });
});

test.each([
  ['en-US', 'USD', '$'],
  ['en-CA', 'USD', 'US$'],
  ['de-DE', 'EUR', '€'],
  ['ar-EG', 'EGP', 'ج.م.'],
  ['pt-CV', 'CVE', 'CVE'],
])('getCurrencySymbol in %s for %s returns %s', (locale, currency, expected) => {
  expect(getCurrencySymbol({ locale, currency })).toBe(expected);
});

test.each([
  ['400', '700', '$400 – $700'],
  ['2500', '2500', '$2,500'],
  [null, null, 'No budget yet'],
])('formatBudget formats %s to %s as "%s"', (budgetMin, budgetMax, expected) => {
  expect(formatBudget({ budgetMin, budgetMax, currency: 'USD' }, 'en-US')).toBe(expected);
});
