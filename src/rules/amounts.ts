import { BigNumber } from 'bignumber.js';

import { getMinorUnits } from './currencies';
import type { Amount, CurrencyCode } from './records';

const UNSIGNED_DECIMAL = /^\d+(?:\.\d+)?$/;
const NORMALIZED_AMOUNT = /^(?:0|[1-9]\d*)(?:\.\d*[1-9])?$/;

export function isUnsignedDecimal(text: string): boolean {
  return UNSIGNED_DECIMAL.test(text);
}

/** Removes the leading and trailing zeros of `decimal`, which must be a valid decimal string. */
export function normalizeAmount(decimal: string): Amount {
  return NORMALIZED_AMOUNT.test(decimal) ? decimal : new BigNumber(decimal).toFixed();
}

/** Returns -1, 0 or 1. The result is exact. */
export function compareAmounts(first: Amount, second: Amount): number {
  if (first === second) return 0;
  // Conversion to a double is monotonic, so only equal doubles need the slower exact comparison.
  const difference = Number(first) - Number(second);
  if (difference !== 0) return Math.sign(difference);
  return new BigNumber(first).comparedTo(second) ?? 0;
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  return amounts.reduce((sum, amount) => sum.plus(amount), new BigNumber(0)).toFixed();
}

/** The result is negative when `subtrahend` exceeds `minuend`. */
export function subtractAmounts(minuend: Amount, subtrahend: Amount): Amount {
  return new BigNumber(minuend).minus(subtrahend).toFixed();
}

/** The result is exact: it is not rounded to the minor units of a currency. */
export function multiplyAmount(amount: Amount, factor: number): Amount {
  return new BigNumber(amount).times(factor).toFixed();
}

/** Returns `partCount` amounts that sum to `amount`. The last one includes the remainder. */
export function splitAmount(amount: Amount, partCount: number, currency: CurrencyCode): Amount[] {
  const part = new BigNumber(amount)
    .dividedBy(partCount)
    .decimalPlaces(getMinorUnits(currency), BigNumber.ROUND_DOWN)
    .toFixed();
  const leadingParts = Array.from({ length: partCount - 1 }, () => part);
  return [...leadingParts, subtractAmounts(amount, sumAmounts(leadingParts))];
}

/** `upfront` is rounded half up, and `upfront` plus `remainder` equals `amount`. */
export function splitByPercentage(
  amount: Amount,
  percentage: number,
  currency: CurrencyCode,
): { upfront: Amount; remainder: Amount } {
  const upfront = roundToMinorUnits(
    new BigNumber(amount).times(percentage).dividedBy(100),
    currency,
  );
  return { upfront, remainder: subtractAmounts(amount, upfront) };
}

/** `amounts` must not be empty. The mean of two middle values is rounded half up. */
export function getMedianAmount(amounts: readonly Amount[], currency: CurrencyCode): Amount {
  const sorted = [...amounts].sort(compareAmounts);
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  if (lower === undefined || upper === undefined) throw new RangeError('amounts must not be empty');
  return roundToMinorUnits(new BigNumber(lower).plus(upper).dividedBy(2), currency);
}

function roundToMinorUnits(value: BigNumber, currency: CurrencyCode): Amount {
  return value.decimalPlaces(getMinorUnits(currency), BigNumber.ROUND_HALF_UP).toFixed();
}
