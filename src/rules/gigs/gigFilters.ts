import { CATEGORY_LABELS, GIG_STATUS_LABELS } from '../labels';
import { formatBudget, formatMoney } from '../moneyFormat';
import type { BudgetFilter, GigFilters } from '../records';

export const FILTER_FLAGS = ['needsMyReply', 'awaitingTheirReply', 'remoteOnly'] as const;

export type FilterFlag = (typeof FILTER_FLAGS)[number];

export const FILTER_FLAG_LABELS: Record<FilterFlag, string> = {
  needsMyReply: 'Needs my reply',
  awaitingTheirReply: 'Awaiting their reply',
  remoteOnly: 'Remote only',
};

interface AttributeFilter {
  label: string;
  /** The filters with this one switched off. */
  remainingFilters: GigFilters;
}

function formatBudgetFilter({ min, max, currency }: BudgetFilter, locale: string): string {
  if (min !== null && max !== null) {
    return formatBudget({ budgetMin: min, budgetMax: max, currency }, locale);
  }
  if (min !== null) return `From ${formatMoney(min, { locale, currency })}`;
  if (max !== null) return `Up to ${formatMoney(max, { locale, currency })}`;
  return `Budget in ${currency}`;
}

/** Returns the enabled filters other than `statuses` and `categories`. */
export function getAttributeFilters(filters: GigFilters, locale: string): AttributeFilter[] {
  const attributeFilters = FILTER_FLAGS.filter((flag) => filters[flag]).map((flag) => ({
    label: FILTER_FLAG_LABELS[flag],
    remainingFilters: { ...filters, [flag]: false },
  }));
  if (filters.budget) {
    attributeFilters.push({
      label: formatBudgetFilter(filters.budget, locale),
      remainingFilters: { ...filters, budget: null },
    });
  }
  return attributeFilters;
}

/** Returns one label for each enabled filter. */
export function getFilterLabels(filters: GigFilters, locale: string): string[] {
  return [
    ...filters.statuses.map((status) => GIG_STATUS_LABELS[status]),
    ...filters.categories.map((category) => CATEGORY_LABELS[category]),
    ...getAttributeFilters(filters, locale).map(({ label }) => label),
  ];
}

export function hasFilters(filters: GigFilters): boolean {
  return (
    filters.statuses.length > 0 ||
    filters.categories.length > 0 ||
    filters.budget !== null ||
    FILTER_FLAGS.some((flag) => filters[flag])
  );
}
