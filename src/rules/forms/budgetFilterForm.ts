import { validateAmountRange } from '../gigs/gigValidation';
import type { BudgetFilter, CurrencyCode } from '../records';
import { formatOptionalAmount, parseOptionalAmount } from './amountInput';
import { createFormResult, type FormResult } from './formResult';

export interface BudgetFilterValues {
  min: string;
  max: string;
  currency: CurrencyCode;
}

/** The value is null when both amounts are blank. */
export type BudgetFilterResult = FormResult<BudgetFilterValues, BudgetFilter | null>;

export function createBudgetFilterValues(
  { min, max, currency }: BudgetFilter,
  locale: string,
): BudgetFilterValues {
  const format = { locale, currency };
  return {
    min: formatOptionalAmount(min, format),
    max: formatOptionalAmount(max, format),
    currency,
  };
}

export function parseBudgetFilter(values: BudgetFilterValues, locale: string): BudgetFilterResult {
  const { currency } = values;
  const min = parseOptionalAmount(values.min, { locale, currency });
  const max = parseOptionalAmount(values.max, { locale, currency });
  const budget = { min: min.amount, max: max.amount, currency };
  const errors = validateAmountRange(budget);
  return createFormResult(budget.min === null && budget.max === null ? null : budget, {
    ...errors,
    min: min.error ?? errors.min,
    max: max.error ?? errors.max,
  });
}
