import { compareAmounts, normalizeAmount } from './amounts';
import { isolateRightToLeft } from './bidi';
import { getMinorUnits } from './currencies';
import { normalizeDigits } from './integers';
import type { MoneyFormat } from './money';
import { getNumberSeparators } from './numberSeparators';
import type { Amount, GigFields } from './records';

type Budget = Pick<GigFields, 'budgetMin' | 'budgetMax' | 'currency'>;

const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter({ locale, currency }: MoneyFormat, decimalCount: number): Intl.NumberFormat {
  const key = `${locale} ${currency} ${decimalCount}`;
  let formatter = formatterCache.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    formatterCache.set(key, formatter);
  }
  return formatter;
}

/** Formats `amount` for display, such as `$1,200.50`. Integers have no decimals. */
export function formatMoney(amount: Amount, format: MoneyFormat): string {
  // A valid amount has at most 15 significant digits, all of which a double preserves.
  const value = Number(amount);
  const decimalCount = Number.isInteger(value) ? 0 : getMinorUnits(format.currency);
  return isolateRightToLeft(getFormatter(format, decimalCount).format(value));
}

/** Returns the text of an amount field. `parseAmount` maps it back to `amount`. */
export function formatAmountInput(amount: Amount, { locale, currency }: MoneyFormat): string {
  const [integer = '0', fraction] = normalizeAmount(amount).split('.');
  if (fraction === undefined) return integer;
  const { decimal } = getNumberSeparators(locale);
  return `${integer}${decimal}${fraction.padEnd(getMinorUnits(currency), '0')}`;
}

/** Returns the symbol that `formatMoney` displays, or the currency code if it displays none. */
export function getCurrencySymbol(format: MoneyFormat): string {
  const formattedZero = normalizeDigits(getFormatter(format, 0).format(0));
  return formattedZero.replace('0', '').trim() || format.currency;
}

export function formatBudget({ budgetMin, budgetMax, currency }: Budget, locale: string): string {
  if (budgetMin === null || budgetMax === null) return 'No budget yet';
  const format = { locale, currency };
  return compareAmounts(budgetMin, budgetMax) === 0
    ? formatMoney(budgetMin, format)
    : `${formatMoney(budgetMin, format)} – ${formatMoney(budgetMax, format)}`;
}
