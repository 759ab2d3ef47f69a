import { compareAmounts, subtractAmounts } from '../amounts';
import { formatMoney } from '../moneyFormat';
import type { Amount, Gig } from '../records';

type BudgetPosition = { type: 'within' } | { type: 'under' | 'over'; difference: Amount };

/** Both bounds of the budget are inclusive. Returns undefined when `gig` has no budget. */
export function getBudgetPosition(price: Amount, gig: Gig): BudgetPosition | undefined {
  const { budgetMin, budgetMax } = gig;
  if (budgetMin === null || budgetMax === null) return undefined;
  if (compareAmounts(price, budgetMin) < 0) {
    return { type: 'under', difference: subtractAmounts(budgetMin, price) };
  }
  if (compareAmounts(price, budgetMax) > 0) {
    return { type: 'over', difference: subtractAmounts(price, budgetMax) };
  }
  return { type: 'within' };
}

/** Returns `in budget`, `$20 under` or `$180 over`, or undefined when `gig` has no budget. */
export function formatBudgetPosition(price: Amount, gig: Gig, locale: string): string | undefined {
  const position = getBudgetPosition(price, gig);
  if (!position) return undefined;
  if (position.type === 'within') return 'in budget';
  return `${formatMoney(position.difference, { locale, currency: gig.currency })} ${position.type}`;
}
