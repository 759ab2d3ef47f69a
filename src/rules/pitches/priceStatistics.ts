import { compareAmounts, getMedianAmount } from '../amounts';
import { formatBudget, formatMoney } from '../moneyFormat';
import { formatCount } from '../englishText';
import type { Amount, CurrencyCode, Gig } from '../records';
import { getBudgetPosition } from './budgetPosition';

interface PriceStatistics {
  low: Amount;
  median: Amount;
  high: Amount;
}

/** `prices` must not be empty. */
export function getPriceStatistics(
  prices: readonly Amount[],
  currency: CurrencyCode,
): PriceStatistics {
  return {
    low: prices.reduce((low, price) => (compareAmounts(price, low) < 0 ? price : low)),
    median: getMedianAmount(prices, currency),
    high: prices.reduce((high, price) => (compareAmounts(price, high) > 0 ? price : high)),
  };
}

function formatBudgetCounts(prices: readonly Amount[], gig: Gig, locale: string): string {
  if (gig.budgetMin === null) return 'No budget yet.';
  const positions = prices.map((price) => getBudgetPosition(price, gig));
  const phrases = (['under', 'within', 'over'] as const).flatMap((type) => {
    const count = positions.filter((position) => position?.type === type).length;
    return count > 0 ? `${count} ${type}` : [];
  });
  return `Budget ${formatBudget(gig, locale)}: ${phrases.join(', ')}.`;
}

/** Returns the text equivalent of the price strip. `prices` must not be empty. */
export function formatPriceSummary(prices: readonly Amount[], gig: Gig, locale: string): string {
  const { low, median, high } = getPriceStatistics(prices, gig.currency);
  const format = { locale, currency: gig.currency };
  return [
    `${formatCount(prices.length, 'price')}:`,
    `low ${formatMoney(low, format)},`,
    `median ${formatMoney(median, format)},`,
    `high ${formatMoney(high, format)}.`,
    formatBudgetCounts(prices, gig, locale),
  ].join(' ');
}
