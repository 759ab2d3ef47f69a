import { validateGig } from '../gigs/gigValidation';
import { parseInteger } from '../integers';
import type { CurrencyCode, DurationUnit, GigCategory, GigFields } from '../records';
import { formatOptionalAmount, parseOptionalAmount } from './amountInput';
import { createFormResult, type FormResult } from './formResult';
import { commitListText, type ListInput } from './listInput';

export interface GigFormValues {
  title: string;
  client: string;
  category: GigCategory;
  budgetMin: string;
  budgetMax: string;
  currency: CurrencyCode;
  durationValue: string;
  durationUnit: DurationUnit;
  isRemote: boolean;
  location: string;
  tags: ListInput;
  brief: string;
}

export function createDefaultGigFields(currency: CurrencyCode): GigFields {
  return {
    title: '',
    client: '',
    category: 'other',
    budgetMin: null,
    budgetMax: null,
    currency,
    durationValue: 1,
    durationUnit: 'weeks',
    isRemote: true,
    location: '',
    tags: [],
    brief: '',
  };
}

export function createGigFormValues(gig: GigFields, locale: string): GigFormValues {
  const format = { locale, currency: gig.currency };
  return {
    title: gig.title,
    client: gig.client,
    category: gig.category,
    budgetMin: formatOptionalAmount(gig.budgetMin, format),
    // A fixed budget is one figure, so that editing it keeps it fixed.
    budgetMax: gig.budgetMax === gig.budgetMin ? '' : formatOptionalAmount(gig.budgetMax, format),
    currency: gig.currency,
    durationValue: String(gig.durationValue),
    durationUnit: gig.durationUnit,
    isRemote: gig.isRemote,
    location: gig.location,
    tags: { items: gig.tags, text: '' },
    brief: gig.brief,
  };
}

export function parseGigForm(
  values: GigFormValues,
  locale: string,
): FormResult<GigFormValues, GigFields> {
  const format = { locale, currency: values.currency };
  const min = parseOptionalAmount(values.budgetMin, format);
  const max = parseOptionalAmount(values.budgetMax, format);
  const fields: GigFields = {
    ...values,
    title: values.title.trim(),
    client: values.client.trim(),
    budgetMin: min.amount ?? max.amount,
    budgetMax: max.amount ?? min.amount,
    durationValue: parseInteger(values.durationValue) ?? NaN,
    location: values.location.trim(),
    tags: commitListText(values.tags).items,
    brief: values.brief.trim(),
  };
  const errors = validateGig(fields);
  return createFormResult(fields, {
    ...errors,
    budgetMin: min.error ?? errors.budgetMin,
    budgetMax: max.error ?? errors.budgetMax,
  });
}
