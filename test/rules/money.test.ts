import { parseAmount, validateAmount } from '../../src/rules/money';

describe('parseAmount', () => {
  test.each([
    ['de-DE', 'EUR', '123,00', '123'],
    ['de-DE', 'EUR', '1.200', '1200'],
    ['de-DE', 'EUR', '12.50', '12.5'],
    ['de-DE', 'EUR', '1.200,50 €', '1200.5'],
    ['de-DE', 'EUR', '1,200.50', '1200.5'],
    ['de-DE', 'EUR', '450,- €', '450'],
    ['en-US', 'USD', '1,200', '1200'],
    ['en-US', 'USD', '12,5', '12.5'],
    ['en-US', 'USD', ' $450 ', '450'],
    ['en-US', 'USD', '.5', '0.5'],
    ['en-US', 'USD', '$.50', '0.5'],
    ['en-US', 'USD', '12.', '12'],
    ['en-US', 'USD', '0', '0'],
    ['en-US', 'USD', '007', '7'],
    ['en-US', 'USD', '0.500', '0.5'],
    ['en-US', 'USD', '450.0000', '450'],
    ['fr-TN', 'TND', '1463.872', '1463.872'],
    ['en-US', 'USD', '1.200.000', '1200000'],
    ['en-US', 'USD', 'US$450', '450'],
    ['en-US', 'USD', '$450 usd', '450'],
    ['en-US', 'USD', '999,999,999,999.99', '999999999999.99'],
    ['en-US', 'CAD', '$450', '450'],
    ['en-US', 'LYD', '463.872', '463.872'],
    ['en-US', 'LYD', '1,200', '1200'],
    ['fr-FR', 'EUR', '1 200,50', '1200.5'],
    ['fr-FR', 'EUR', '1\u202f200,50\u00a0€', '1200.5'],
    ['fr-FR', 'EUR', '1\u2009200', '1200'],
    ['fr-FR', 'EUR', '1.200', '1200'],
    ['de-CH', 'CHF', "1'200.50", '1200.5'],
    ['de-CH', 'CHF', 'Fr. 1’200.–', '1200'],
    ['en-IN', 'INR', '₹1,25,000', '125000'],
    ['en-IN', 'INR', 'Rs.500/-', '500'],
    ['en-PK', 'PKR', 'PKR.5000', '5000'],
    ['hi-IN', 'INR', '१२५०', '1250'],
    ['ar-EG', 'EGP', '١٬٢٠٠٫٥٠', '1200.5'],
    ['fa-IR', 'IRR', '۴۵۰', '450'],
    ['ja-JP', 'JPY', '50000', '50000'],
    ['ja-JP', 'JPY', '￥５０，０００', '50000'],
    ['ja-JP', 'JPY', '50000円', '50000'],
  ])('in %s and %s parses %j as %s', (locale, currency, text, value) => {
    expect(parseAmount(text, { locale, currency })).toEqual({ ok: true, value });
  });

  test.each([
    ['en-US', 'USD', '1.200', '1200 or 1.20?'],
    ['de-DE', 'EUR', '1,200', '1200 or 1,20?'],
    ['fr-TN', 'TND', '463.872', '463872 or 463,872?'],
    ['en-US', 'USD', '1.234', 'If you mean 1234'],
    ['en-US', 'USD', '12.3456', 'at most 2 decimals'],
    ['ja-JP', 'JPY', '500.5', 'JPY has no decimals'],
    ['en-US', 'USD', '-5', 'negative'],
    ['en-US', 'USD', '-$5', 'negative'],
    ['en-US', 'USD', '1e3', 'digits only'],
    ['en-US', 'USD', '0x10', 'digits only'],
    ['en-US', 'USD', 'NaN', 'digits only'],
    ['en-US', 'USD', '10²', 'digits only'],
    ['en-US', 'USD', '5k', 'digits only'],
    ['en-US', 'USD', '.', 'digits only'],
    ['en-US', 'USD', '1,2,3', 'separators'],
    ['en-US', 'USD', '1,200,50', 'separators'],
    ['en-US', 'USD', '45 0', 'separators'],
    ['en-US', 'USD', '1,0000', 'separators'],
    ['zh-CN', 'CNY', '10,0000', 'separators'],
    ['ja-JP', 'JPY', '1500,000', 'separators'],
    ['id-ID', 'IDR', '1500.000', 'separators'],
    ['en-US', 'USD', '€450', 'another currency'],
    ['en-US', 'USD', '450 eur', 'another currency'],
    ['en-US', 'USD', 'CA$450', 'another currency'],
    ['en-US', 'USD', '$400 - $700', 'not a range'],
    ['en-US', 'USD', '400\t700', 'not a range'],
    ['de-DE', 'EUR', '400 € - 700 €', 'not a range'],
    ['ja-JP', 'JPY', '42,000円  〜  77,000円', 'not a range'],
    ['ja-JP', 'JPY', '42,000円～77,000円', 'not a range'],
    ['en-US', 'USD', '1000000000000', 'too large'],
    ['en-US', 'USD', ' ', 'Enter an amount'],
  ])('in %s and %s rejects %j with "%s"', (locale, currency, text, cause) => {
    expect(parseAmount(text, { locale, currency })).toEqual({
      ok: false,
      reason: expect.stringContaining(cause),
    });
  });

  test('rejects a megabyte of digits by its length', () => {
    expect(parseAmount('1'.repeat(1_000_000), { locale: 'en-US', currency: 'USD' })).toEqual({
      ok: false,
      reason: 'That’s too long for an amount.',
    });
  });
});

describe('validateAmount', () => {
  test.each([
    ['0', 'USD'],
    ['100.40', 'USD'],
    ['999999999999.999', 'KWD'],
  ])('accepts %s %s', (amount, currency) => {
    expect(validateAmount(amount, currency)).toBeUndefined();
  });

  test.each([
    ['', 'USD', 'digits only'],
    ['1,200', 'USD', 'digits only'],
    ['1e3', 'USD', 'digits only'],
    [' 5', 'USD', 'digits only'],
    ['-5', 'USD', 'negative'],
    ['1000000000000', 'USD', 'too large'],
    ['1.234', 'USD', 'at most 2 decimals'],
    ['1.5', 'JPY', 'no decimals'],
  ])('rejects %j %s with "%s"', (amount, currency, cause) => {
    expect(validateAmount(amount, currency)).toContain(cause);
  });
});
