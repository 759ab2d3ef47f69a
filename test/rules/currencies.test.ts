import { getDefaultCurrency, getMinorUnits, isCurrencyCode } from '../../src/rules/currencies';

test.each(['USD', 'XCG', 'ZWG', 'SLE'])('isCurrencyCode accepts %s', (code) => {
  expect(isCurrencyCode(code)).toBe(true);
});

test.each(['usd', 'BGN', 'HRK', 'ANG', 'XAU', 'CLF', 'constructor'])(
  'isCurrencyCode rejects %s',
  (code) => {
    expect(isCurrencyCode(code)).toBe(false);
  },
);

test.each([
  ['JPY', 0],
  ['USD', 2],
  ['IDR', 2],
  ['IQD', 3],
])('getMinorUnits(%s) is %i', (code, expected) => {
  expect(getMinorUnits(code)).toBe(expected);
});

test.each([
  ['en-GB', 'GBP'],
  ['en-DE', 'EUR'],
  ['bg-BG', 'EUR'],
  ['fr-CH', 'CHF'],
  ['fr-SN', 'XOF'],
  ['es-VE', 'VES'],
  ['zh-Hant-TW', 'TWD'],
  ['ar-EG-u-nu-latn', 'EGP'],
  ['es-EC', 'USD'],
  ['es-419', 'USD'],
  ['de', 'USD'],
])('getDefaultCurrency(%s) is %s', (locale, expected) => {
  expect(getDefaultCurrency(locale)).toBe(expected);
});
