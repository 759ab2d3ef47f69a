import type { Amount, Gig } from '../records';
import { getBudgetPosition } from './budgetPosition';

/** Offsets are multiples of this step, which bounds the dot count for any number of prices. */
const OFFSET_STEP = 2.5;

interface PriceDot {
  key: string;
  offset: number;
  isOverBudget: boolean;
}

/** An offset is a percentage of a linear axis that spans all prices and the budget. */
export interface PricePlot {
  dots: readonly PriceDot[];
  budget: { startOffset: number; endOffset: number } | undefined;
}

function createScale(amounts: readonly Amount[]): (amount: Amount) => number {
  const values = amounts.map(Number);
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return (amount) => {
    const offset = min === max ? 50 : ((Number(amount) - min) / (max - min)) * 100;
    return Math.round(offset / OFFSET_STEP) * OFFSET_STEP;
  };
}

/** `prices` must not be empty. Prices that would be drawn identically share one dot. */
export function createPricePlot(prices: readonly Amount[], gig: Gig): PricePlot {
  const { budgetMin, budgetMax } = gig;
  const hasBudget = budgetMin !== null && budgetMax !== null;
  const getOffset = createScale(hasBudget ? [...prices, budgetMin, budgetMax] : prices);

  const dotsByKey = new Map<string, PriceDot>();
  for (const price of prices) {
    const offset = getOffset(price);
    const isOverBudget = getBudgetPosition(price, gig)?.type === 'over';
    const key = `${offset} ${isOverBudget}`;
    dotsByKey.set(key, { key, offset, isOverBudget });
  }

  return {
    dots: [...dotsByKey.values()].sort((first, second) => first.offset - second.offset),
    budget: hasBudget
      ? { startOffset: getOffset(budgetMin), endOffset: getOffset(budgetMax) }
      : undefined,
  };
}
