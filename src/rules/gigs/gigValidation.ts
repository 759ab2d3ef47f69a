import { compareAmounts } from '../amounts';
import { isCurrencyCode } from '../currencies';
import type { FieldErrors } from '../forms/formResult';
import { LIMITS } from '../limits';
import { validateAmount } from '../money';
import type { BudgetFilter, GigFields, SavedSearchFields } from '../records';
import {
  collectErrors,
  getFirstError,
  validateCurrency,
  validateInteger,
  validateText,
  validateTextList,
} from '../validation';

/** Either bound may be null. */
export function validateAmountRange({
  currency,
  min,
  max,
}: BudgetFilter): FieldErrors<BudgetFilter> {
  if (!isCurrencyCode(currency)) return { currency: validateCurrency(currency) };
  const minError = min === null ? undefined : validateAmount(min, currency);
  const maxError = max === null ? undefined : validateAmount(max, currency);
  if (minError || maxError) return { min: minError, max: maxError };
  if (min !== null && max !== null && compareAmounts(max, min) < 0) {
    return { max: 'The maximum can’t be less than the minimum.' };
  }
  return {};
}

function validateBudget({ currency, budgetMin, budgetMax }: GigFields): FieldErrors<BudgetFilter> {
  const errors = validateAmountRange({ currency, min: budgetMin, max: budgetMax });
  if (budgetMin === null && budgetMax !== null) return { ...errors, min: 'Enter a minimum.' };
  if (budgetMin !== null && budgetMax === null) return { ...errors, max: 'Enter a maximum.' };
  return errors;
}

export function validateGig(fields: GigFields): FieldErrors<GigFields> {
  const budgetErrors = validateBudget(fields);
  return collectErrors<GigFields>({
    title: validateText(fields.title, LIMITS.gigTitle, 'Enter a title.'),
    client: validateText(fields.client, LIMITS.client),
    budgetMin: budgetErrors.min,
    budgetMax: budgetErrors.max,
    currency: budgetErrors.currency,
    durationValue: validateInteger(fields.durationValue, LIMITS.durationValue),
    location: validateText(fields.location, LIMITS.location),
    tags: validateTextList(fields.tags, {
      noun: 'tag',
      itemLength: LIMITS.tag,
      itemCount: LIMITS.tagCount,
    }),
    brief: validateText(fields.brief, LIMITS.brief),
  });
}

export function validateSavedSearch(fields: SavedSearchFields): FieldErrors<SavedSearchFields> {
  const { budget } = fields.filters;
  return collectErrors<SavedSearchFields>({
    name: validateText(fields.name, LIMITS.savedSearchName, 'Enter a name for this search.'),
    query: validateText(fields.query, LIMITS.searchQuery),
    filters: budget ? getFirstError(validateAmountRange(budget)) : undefined,
  });
}
