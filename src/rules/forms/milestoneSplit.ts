import { splitAmount } from '../amounts';
import { addDays, countDaysBetween, isCalendarDate } from '../dates';
import type { MoneyFormat } from '../money';
import type { Amount, CalendarDate } from '../records';
import { formatOptionalAmount } from './amountInput';
import type { MilestoneFormValues } from './milestoneForm';

export const SPLIT_COUNTS = [2, 3] as const;

export type SplitCount = (typeof SPLIT_COUNTS)[number];

export interface SplitContext {
  /** The agreed amount. Null while its field is blank or invalid. */
  amount: Amount | null;
  /** Empty when no date is selected. */
  deadline: CalendarDate;
  today: CalendarDate;
  format: MoneyFormat;
}

const SPLIT_TITLES: Record<SplitCount, readonly string[]> = {
  2: ['First draft', 'Final delivery'],
  3: ['First draft', 'Revisions', 'Final delivery'],
};

/** Returns the date at `fraction` of the period from `today` to `deadline`, never after it. */
export function interpolateDueDate(
  fraction: number,
  { today, deadline }: SplitContext,
): CalendarDate {
  if (!isCalendarDate(deadline) || deadline <= today) return deadline;
  return addDays(today, Math.ceil(countDaysBetween(today, deadline) * fraction));
}

/** Due dates are blank, and so are the amounts while the agreed amount is missing. */
export function createSplitValues(
  splitCount: SplitCount,
  { amount, format }: SplitContext,
): MilestoneFormValues[] {
  const amounts = amount === null ? [] : splitAmount(amount, splitCount, format.currency);
  return SPLIT_TITLES[splitCount].map((title, index) => ({
    title,
    amount: formatOptionalAmount(amounts[index] ?? null, format),
    dueDate: '',
  }));
}
