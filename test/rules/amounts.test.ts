import {
  compareAmounts,
  getMedianAmount,
  multiplyAmount,
  normalizeAmount,
  splitAmount,
  splitByPercentage,
  subtractAmounts,
  sumAmounts,
} from '../../src/rules/amounts';

test.each([
  ['0', '0'],
  ['100', '100'],
  ['0.05', '0.05'],
  ['00', '0'],
  ['007.5', '7.5'],
  ['450.00', '450'],
  ['12.50', '12.5'],
])('normalizeAmount(%s) is %s', (decimal, expected) => {
  expect(normalizeAmount(decimal)).toBe(expected);
});

test.each([
  ['9', '10', -1],
  ['750.01', '750', 1],
  ['2.1', '2.10', 0],
  ['999999999999.998', '999999999999.999', -1],
  ['1.00000000000000001', '1', 1],
])('compareAmounts(%s, %s) is %i', (first, second, expected) => {
  expect(compareAmounts(first, second)).toBe(expected);
});

test.each([
  [['100.4', '200.3'], '300.7'],
  [[], '0'],
])('sumAmounts(%j) is exactly %s', (amounts, expected) => {
  expect(sumAmounts(amounts)).toBe(expected);
});

test.each([
  ['300.71', '300.7', '0.01'],
  ['1000', '1100', '-100'],
])('subtractAmounts(%s, %s) is exactly %s', (minuend, subtrahend, expected) => {
  expect(subtractAmounts(minuend, subtrahend)).toBe(expected);
});

test.each([
  ['250', '750'],
  ['0.7', '2.1'],
])('multiplyAmount(%s, 3) is exactly %s', (amount, expected) => {
  expect(multiplyAmount(amount, 3)).toBe(expected);
});

test.each([
  ['1000', 3, 'USD', ['333.33', '333.33', '333.34']],
  ['1000', 3, 'JPY', ['333', '333', '334']],
  ['2', 3, 'KWD', ['0.666', '0.666', '0.668']],
  ['0.01', 2, 'USD', ['0', '0.01']],
  ['450', 1, 'USD', ['450']],
])(
  'splitAmount(%s, %i, %s) adds the remainder to the last part',
  (amount, partCount, currency, expected) => {
    expect(splitAmount(amount, partCount, currency)).toEqual(expected);
  },
);

test.each([
  ['450', 30, 'USD', '135', '315'],
  ['99.99', 50, 'USD', '50', '49.99'],
  ['1001', 33, 'JPY', '330', '671'],
  ['450', 100, 'USD', '450', '0'],
])(
  'splitByPercentage(%s, %i, %s) is %s and %s',
  (amount, percentage, currency, upfront, remainder) => {
    expect(splitByPercentage(amount, percentage, currency)).toEqual({ upfront, remainder });
  },
);

test.each([
  [['1000', '90', '450'], 'USD', '450'],
  [['600', '380', '455', '900'], 'USD', '527.5'],
  [['100', '101'], 'JPY', '101'],
])('getMedianAmount(%j, %s) is %s', (amounts, currency, expected) => {
  expect(getMedianAmount(amounts, currency)).toBe(expected);
});

test('getMedianAmount throws for an empty list', () => {
  expect(() => getMedianAmount([], 'USD')).toThrow(RangeError);
});
