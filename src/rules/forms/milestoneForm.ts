import { validateMilestone } from '../agreements/agreementValidation';
import { isCalendarDate } from '../dates';
import { parseAmount, type MoneyFormat } from '../money';
import type { CalendarDate, MilestoneFields } from '../records';
import { formatOptionalAmount } from './amountInput';
import { createFormResult, type FormResult } from './formResult';

export interface MilestoneFormValues {
  title: string;
  amount: string;
  /** Empty when no date is selected. */
  dueDate: CalendarDate;
}

/** Returns blank values when `fields` is undefined. */
export function createMilestoneFormValues(
  fields: MilestoneFields | undefined,
  format: MoneyFormat,
): MilestoneFormValues {
  return {
    title: fields?.title ?? '',
    amount: formatOptionalAmount(fields?.amount ?? null, format),
    dueDate: fields?.dueDate ?? '',
  };
}

export function parseMilestoneForm(
  values: MilestoneFormValues,
  format: MoneyFormat,
): FormResult<MilestoneFormValues, MilestoneFields> {
  const amount = parseAmount(values.amount, format);
  const fields: MilestoneFields = {
    title: values.title.trim(),
    amount: amount.ok ? amount.value : '0',
    dueDate: values.dueDate,
  };
  const errors = validateMilestone(fields, format.currency);
  return createFormResult(fields, amount.ok ? errors : { ...errors, amount: amount.reason });
}

/** Returns a user-facing warning, which does not block saving. Either date may be empty. */
export function getDueDateWarning(
  dueDate: CalendarDate,
  deadline: CalendarDate,
): string | undefined {
  return isCalendarDate(deadline) && dueDate > deadline ? 'This is after the deadline.' : undefined;
}
